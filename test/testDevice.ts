import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { createFakeBackupStorage, type FakeBackupStorage } from '../dev/fakes/backupStorage';
import { createFakePorts, type FakePorts } from '../dev/fakes/ports';
import { openSqlJsDatabase, type SqlJsDatabase } from '../dev/fakes/sqlJsDatabase';
import { prepareDatabase } from '../src/database/database';
import { createProfileRepository } from '../src/database/profileRepository';
import { createRideRepository, type RideRepository } from '../src/database/rideRepository';
import { createSensorRepository } from '../src/database/sensorRepository';
import type { Profile } from '../src/domain/profile';
import type { Ride } from '../src/domain/ride';
import type { SensorIdentity } from '../src/domain/sensor';
import { buildProfile, TEST_EPOCH_MS, TEST_STRAP } from './builders';
import { emitTicks } from './stubs/time';

/** The fake ports and the database of one phone. Pass it to `createServices` or `renderApp`. */
export interface TestDevice extends FakePorts, SqlJsDatabase {
  backupStorage: FakeBackupStorage;
  rideRepository: RideRepository;
  /** Emits one tick per second, and lets pending promises settle around each. */
  advanceTime(durationSec: number): Promise<void>;
  /** Makes every database write fail. */
  setDiskFull(isFull: boolean): void;
  /** Returns the device as a new process finds it: the same stored data, permissions and wall clock. */
  killProcess(options?: { downtimeSec: number }): Promise<TestDevice>;
}

export interface TestDeviceOptions {
  platform?: 'ios' | 'android';
  epochMs?: number;
  utcOffsetMin?: number;
  databaseBytes?: Uint8Array;
}

/** A new install. */
export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const { epochMs = TEST_EPOCH_MS, utcOffsetMin = 0 } = options;
  // jest-expo sets EXPO_OS to the platform of the preset.
  const { platform = process.env.EXPO_OS === 'android' ? 'android' : 'ios' } = options;
  const sqlJs = await initSqlJs();
  const appDatabase = openSqlJsDatabase(sqlJs, options.databaseBytes);
  await prepareDatabase(appDatabase.database);
  const ports = createFakePorts({ platform, epochMs, utcOffsetMin, createUuid: randomUUID });

  return {
    ...ports,
    ...appDatabase,
    backupStorage: createFakeBackupStorage({ sqlJs, appDatabase, fileSharing: ports.fileSharing }),
    rideRepository: createRideRepository(appDatabase.database),
    advanceTime: (durationSec) => emitTicks(ports.clock, durationSec),

    setDiskFull(isFull) {
      appDatabase.client.run(`PRAGMA query_only = ${isFull}`);
    },

    async killProcess({ downtimeSec } = { downtimeSec: 0 }) {
      const device = await createTestDevice({
        platform,
        epochMs: ports.clock.getEpochMs() + downtimeSec * 1000,
        utcOffsetMin: ports.clock.getUtcOffsetMin(),
        databaseBytes: appDatabase.exportBytes(),
      });
      device.strapScanner.setAccess(await ports.strapScanner.getAccess());
      device.locationSource.access = ports.locationSource.access;
      device.notifier.permission = ports.notifier.permission;
      device.healthStore.savedWorkouts = [...ports.healthStore.savedWorkouts];
      return device;
    },
  };
}

export interface ConfiguredDeviceOptions extends TestDeviceOptions {
  profile?: Partial<Profile>;
  sensor?: SensorIdentity | null;
  rides?: Ride[];
}

/** A device after setup: a saved profile, a paired strap and every permission granted. */
export async function createConfiguredDevice(
  options: ConfiguredDeviceOptions = {},
): Promise<TestDevice> {
  const { profile, sensor = TEST_STRAP, rides = [] } = options;
  const device = await createTestDevice(options);
  createProfileRepository(device.database).replaceProfile(buildProfile(profile));
  if (sensor) {
    createSensorRepository(device.database).savePreferredSensor(sensor, device.clock.getEpochMs());
  }
  for (const ride of rides) device.rideRepository.insertRide(ride);
  device.strapScanner.setAccess('granted');
  device.locationSource.access = 'granted';
  device.notifier.permission = 'granted';
  return device;
}
