import type { Profile } from '../src/domain/profile';
import type { Ride } from '../src/domain/ride';
import { createServices } from '../src/services/createServices';
import { buildHrSamples, buildLocationSamples } from './builders';
import { createConfiguredDevice, type TestDevice } from './testDevice';

interface BackupOptions {
  profile?: Partial<Profile>;
  rides?: Ride[];
  /** Seconds of heart-rate and location samples in each ride. */
  sampledSec?: number;
  /** Runs last, to write what the app never would. */
  alteringSql?: string;
}

/** Returns the bytes of a backup that was made on another phone. */
export async function createBackup(options: BackupOptions = {}) {
  const { profile, rides = [], sampledSec: durationSec = 3, alteringSql } = options;
  const device = await createConfiguredDevice({ profile });
  for (const ride of rides) {
    device.rideRepository.insertRide(ride, {
      hrSamples: buildHrSamples({ durationSec }),
      locationSamples: buildLocationSamples({ durationSec }),
    });
  }
  if (alteringSql) device.client.run(alteringSql);
  const uri = await device.backupStorage.writeBackupFile('rides.backup');
  return device.fileSharing.cachedFiles.get(uri).content as Uint8Array;
}

/** Launches the services on `device` and picks a file with `content`. */
export async function previewBackup(device: TestDevice, content: Uint8Array, sizeBytes?: number) {
  const services = createServices(device);
  device.backupStorage.fileToPick = { name: 'rides.backup', content, sizeBytes };
  await services.backupRestore.pickBackup();
  return services;
}

export async function restoreBackup(
  device: TestDevice,
  content: Uint8Array,
  options = { includesProfile: false },
) {
  const services = await previewBackup(device, content);
  await services.backupRestore.restoreBackup(options);
  return services;
}

export function readRideWithSamples({ rideRepository }: TestDevice, ride: Ride) {
  return {
    ride,
    samples: {
      hrSamples: rideRepository.listHrSamples(ride.id),
      locationSamples: rideRepository.listLocationSamples(ride.id),
    },
  };
}

export function listRidesWithSamples(device: TestDevice) {
  return device.rideRepository.listSavedRides().map((ride) => readRideWithSamples(device, ride));
}

export function listRideIds(device: TestDevice) {
  return device.rideRepository.listSavedRides().map((ride) => ride.id);
}
