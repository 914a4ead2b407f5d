import type { RideRepository } from '../database/rideRepository';
import { listHealthHeartRates } from '../domain/healthSync';
import type { Ride } from '../domain/ride';
import { createTaskQueue } from '../domain/taskQueue';
import { applyTimeout } from '../domain/timeout';
import type { HealthStoreResult } from '../ports/HealthStore';
import type { Ports } from '../ports/Ports';
import type { RideRecorder } from './ride/rideRecorder';
import type { RideHistory } from './rideHistory';
import type { RiderProfile } from './riderProfile';

const WRITE_TIMEOUT_MS = 60_000;

/** Writes each 'pending' ride to the health store: after a save, at launch and on foregrounding. */
export interface HealthSync {
  /** The name that riders know, such as "Apple Health". */
  displayName: string;
  /** Asks for permission, and sets `healthSaveOn` only on 'success'. Rejects when that write fails. */
  enableSaving(): Promise<HealthStoreResult>;
  /** Asks for permission and sets the ride to 'pending'. Rejects when that write fails. */
  resendRide(rideId: string): Promise<void>;
}

type Dependencies = Pick<Ports, 'appLifecycle' | 'clock' | 'healthStore' | 'logger'> & {
  rideHistory: RideHistory;
  rideRecorder: RideRecorder;
  rideRepository: RideRepository;
  riderProfile: RiderProfile;
};

export function createHealthSync(dependencies: Dependencies): HealthSync {
  const { appLifecycle, clock, healthStore, logger } = dependencies;
  const { rideHistory, rideRecorder, rideRepository, riderProfile } = dependencies;
  const queue = createTaskQueue();

  /** During any await, the ride can be deleted, or erased and restored. */
  function findPendingRide(rideId: string): Ride | null {
    const ride = rideRepository.findRide(rideId);
    return ride?.healthSyncState === 'pending' ? ride : null;
  }

  async function writeWorkout(ride: Ride): Promise<HealthStoreResult> {
    try {
      const write = healthStore.saveWorkout({
        rideId: ride.id,
        isFirstAttempt: ride.healthSyncAttemptCount === 0,
        startedAtMs: ride.startedAtMs,
        endedAtMs: ride.endedAtMs,
        distanceM: ride.distanceM,
        heartRates: listHealthHeartRates(ride, rideRepository.listHrSamples(ride.id)),
      });
      return await applyTimeout(write, {
        clock,
        timeoutMs: WRITE_TIMEOUT_MS,
        operation: 'saveWorkout',
      });
    } catch (error) {
      logger.logError(`Failed to write rideId ${ride.id} to the health store`, error);
      return 'writeFailed';
    }
  }

  async function syncRide(rideId: string): Promise<void> {
    // Lets the next screen render before the samples are read.
    await clock.yieldToEventLoop();
    const ride = findPendingRide(rideId);
    if (!ride) return;
    if (!riderProfile.store.getState()?.healthSaveOn) {
      rideHistory.updateRide(rideId, { healthSyncState: 'off' });
      return;
    }

    // Stored first, so that a retry after a kill replaces the copy that this attempt may leave.
    rideRepository.updateRide(rideId, { healthSyncAttemptCount: ride.healthSyncAttemptCount + 1 });
    const result = await writeWorkout(ride);
    if (!findPendingRide(rideId)) return;
    rideHistory.updateRide(
      rideId,
      result === 'success'
        ? { healthSyncState: 'saved' }
        : { healthSyncState: 'failed', healthSyncError: result },
    );
  }

  async function syncPendingRides(): Promise<void> {
    for (const { id } of rideRepository.listPendingHealthSyncRides()) await syncRide(id);
  }

  /** A database error leaves the rides 'pending' for the next sync. */
  function scheduleSync(): void {
    queue
      .runTask(syncPendingRides)
      .catch((error) => logger.logError('Failed to store the health sync state', error));
  }

  rideRecorder.subscribeToSavedRides(scheduleSync);
  appLifecycle.subscribeToForeground((isInForeground) => {
    if (isInForeground) scheduleSync();
  });
  scheduleSync();

  return {
    displayName: healthStore.displayName,

    async enableSaving() {
      const result = await healthStore.requestPermission();
      if (result === 'success') riderProfile.updateProfile({ healthSaveOn: true });
      return result;
    },

    async resendRide(rideId) {
      // The write itself reports a denial.
      await healthStore.requestPermission();
      const attemptCount = rideRepository.findRide(rideId)?.healthSyncAttemptCount ?? 0;
      rideHistory.updateRide(rideId, {
        healthSyncState: 'pending',
        healthSyncError: null,
        // Never a first attempt: a restored ride may have been written after its backup was made.
        healthSyncAttemptCount: Math.max(1, attemptCount),
      });
      scheduleSync();
    },
  };
}
