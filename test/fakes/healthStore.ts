import type { HealthStore, HealthStoreResult, HealthWorkout } from '../../src/ports/HealthStore';

export interface FakeHealthStore extends HealthStore {
  /** The result of every call. */
  result: HealthStoreResult;
  /** `saveWorkout` never settles. */
  isUnresponsive: boolean;
  savedWorkouts: HealthWorkout[];
}

export function createFakeHealthStore(displayName: string): FakeHealthStore {
  const store: FakeHealthStore = {
    displayName,
    result: 'success',
    isUnresponsive: false,
    savedWorkouts: [],
    requestPermission: async () => store.result,

    async saveWorkout(workout) {
      if (store.isUnresponsive) return new Promise(() => {});
      if (store.result !== 'success') return store.result;
      // As on HealthKit, a first attempt does not look for an earlier copy.
      if (!workout.isFirstAttempt) {
        store.savedWorkouts = store.savedWorkouts.filter(({ rideId }) => rideId !== workout.rideId);
      }
      store.savedWorkouts.push(workout);
      return 'success';
    },
  };
  return store;
}
