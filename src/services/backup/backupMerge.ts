import { readBackupRide, type BackupRide } from '../../database/backupReader';
import type { RideRepository } from '../../database/rideRepository';
import {
  cancelPendingHealthSync,
  mergeRestoredProfile,
  type RestoreResult,
} from '../../domain/backup/restore';
import type { Ports } from '../../ports/Ports';
import type { RiderProfile } from '../riderProfile';
import type { BackupSource } from './backupSource';

export type BackupMergeDependencies = Pick<Ports, 'clock' | 'logger'> & {
  rideRepository: RideRepository;
  riderProfile: RiderProfile;
};

interface MergeOptions {
  includesProfile: boolean;
  isStopRequested: () => boolean;
  onProgress: (processedRideCount: number) => void;
}

/** Holds one ride in memory at a time. A damaged ride is skipped, so that the others are not lost. */
export async function mergeBackup(
  { clock, logger, rideRepository, riderProfile }: BackupMergeDependencies,
  { copy, newRideIds, preview }: BackupSource,
  { includesProfile, isStopRequested, onProgress }: MergeOptions,
): Promise<RestoreResult> {
  const changes = { addedRideCount: 0, damagedRideCount: 0, isProfileRestored: false };

  function findValidRide(rideId: string): BackupRide | null {
    try {
      return readBackupRide(copy.database, rideId);
    } catch (error) {
      logger.logError(`Failed to read ride ${rideId} from the backup`, error);
      return null;
    }
  }

  function mergeRide(rideId: string): void {
    const backupRide = findValidRide(rideId);
    if (!backupRide) {
      changes.damagedRideCount++;
    } else if (!rideRepository.findRide(backupRide.ride.id)) {
      rideRepository.insertRide(cancelPendingHealthSync(backupRide.ride), backupRide.samples);
      changes.addedRideCount++;
    }
  }

  try {
    for (const [rideIndex, rideId] of newRideIds.entries()) {
      onProgress(rideIndex);
      await clock.yieldToEventLoop();
      if (isStopRequested()) return { ...changes, outcome: 'stopped' };
      mergeRide(rideId);
    }
    // Last, so that a new phone still opens on Welcome, which offers restore, after an interruption.
    if (includesProfile && preview.profile) {
      riderProfile.saveProfile(
        mergeRestoredProfile(preview.profile, riderProfile.store.getState()),
      );
      changes.isProfileRestored = true;
    }
    return { ...changes, outcome: 'completed' };
  } catch (error) {
    logger.logError('Failed to write a restored ride or profile', error);
    return { ...changes, outcome: 'writeFailed' };
  }
}
