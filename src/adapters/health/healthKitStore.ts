import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { HealthStore, HealthWorkout } from '../../ports/HealthStore';
import type { Logger } from '../../ports/Logger';
import { catchStoreErrors } from './catchStoreErrors';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceCycling';
const SAMPLE_TYPES = [WORKOUT_TYPE, HEART_RATE_TYPE, DISTANCE_TYPE] as const;
type SampleType = (typeof SAMPLE_TYPES)[number];

/**
 * The library copies the workout's metadata to every sample. `HKSyncIdentifier` would therefore
 * make HealthKit treat all samples as one object.
 */
const RIDE_ID_KEY = 'RideId';

/** Matches the description of `HKError.errorNoData`, which the library passes on as text. */
const NO_DATA_ERROR_PATTERN = /com\.apple\.healthkit Code=11\b/;

type HealthKitClient = Pick<
  typeof HealthKit,
  | 'AuthorizationStatus'
  | 'authorizationStatusFor'
  | 'deleteObjects'
  | 'isHealthDataAvailable'
  | 'requestAuthorization'
  | 'saveWorkoutSample'
  | 'WorkoutActivityType'
>;

function buildSamples(workout: HealthWorkout): HealthKit.QuantitySampleForSaving[] {
  const samples = workout.heartRates.map<HealthKit.QuantitySampleForSaving>(({ bpm, epochMs }) => ({
    quantityType: HEART_RATE_TYPE,
    quantity: bpm,
    unit: 'count/min',
    startDate: new Date(epochMs),
    endDate: new Date(epochMs),
  }));
  if (workout.distanceM !== null) {
    samples.push({
      quantityType: DISTANCE_TYPE,
      quantity: workout.distanceM,
      unit: 'm',
      startDate: new Date(workout.startedAtMs),
      endDate: new Date(workout.endedAtMs),
    });
  }
  return samples;
}

export function createHealthKitStore(healthKit: HealthKitClient, logger: Logger): HealthStore {
  function isAuthorized(type: SampleType): boolean {
    return (
      healthKit.authorizationStatusFor(type) === healthKit.AuthorizationStatus.sharingAuthorized
    );
  }

  async function deleteRideObjects(type: SampleType, rideId: string): Promise<void> {
    // A filter without a value matches every ride.
    if (!rideId) throw new Error(`rideId must be a non-empty string, received "${rideId}"`);
    try {
      await healthKit.deleteObjects(type, {
        metadata: { withMetadataKey: RIDE_ID_KEY, value: rideId },
      });
    } catch (error) {
      if (!NO_DATA_ERROR_PATTERN.test(String(error))) throw error;
    }
  }

  const store: HealthStore = {
    displayName: 'Apple Health',

    async requestPermission() {
      if (!healthKit.isHealthDataAvailable()) return 'unavailable';
      // Resolves to true after a denial too.
      await healthKit.requestAuthorization({ toShare: SAMPLE_TYPES });
      return SAMPLE_TYPES.every(isAuthorized) ? 'success' : 'denied';
    },

    async saveWorkout(workout) {
      if (!healthKit.isHealthDataAvailable()) return 'unavailable';
      const samples = buildSamples(workout);
      const requiredTypes = SAMPLE_TYPES.filter(
        (type) =>
          type === WORKOUT_TYPE || samples.some(({ quantityType }) => quantityType === type),
      );
      if (!requiredTypes.every(isAuthorized)) return 'denied';

      if (!workout.isFirstAttempt) {
        for (const type of requiredTypes) await deleteRideObjects(type, workout.rideId);
      }
      await healthKit.saveWorkoutSample(
        healthKit.WorkoutActivityType.cycling,
        samples,
        new Date(workout.startedAtMs),
        new Date(workout.endedAtMs),
        { distance: workout.distanceM ?? undefined },
        { [RIDE_ID_KEY]: workout.rideId },
      );
      return 'success';
    },
  };
  return catchStoreErrors(store, logger);
}
