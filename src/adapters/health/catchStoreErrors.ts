import type { HealthStore } from '../../ports/HealthStore';
import type { Logger } from '../../ports/Logger';

/** Returns a store that logs each rejection of `store` and resolves to an error code instead. */
export function catchStoreErrors(store: HealthStore, logger: Logger): HealthStore {
  const { displayName } = store;
  return {
    displayName,

    requestPermission: () =>
      store.requestPermission().catch((error) => {
        logger.logError(`Failed to request permission from ${displayName}`, error);
        return 'unavailable';
      }),

    saveWorkout: (workout) =>
      store.saveWorkout(workout).catch((error) => {
        logger.logError(`Failed to write rideId ${workout.rideId} to ${displayName}`, error);
        return 'writeFailed';
      }),
  };
}
