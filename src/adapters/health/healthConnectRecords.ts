import chunk from 'lodash/chunk';
import type { HealthConnectRecord, Metadata } from 'react-native-health-connect';
import type { HealthWorkout } from '../../ports/HealthStore';

const EXERCISE_TYPE_BIKING = 8;
const RECORDING_METHOD_ACTIVELY_RECORDED = 1;
/** Ten minutes at one sample per 5 s. */
const SAMPLES_PER_RECORD = 120;

function toIsoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/**
 * Returns one non-empty batch per record type, as `insertRecords` requires. A record replaces a
 * stored one with the same client id and a lower `version`.
 */
export function buildRecordBatches(
  workout: HealthWorkout,
  version: number,
): HealthConnectRecord[][] {
  const { distanceM, endedAtMs, heartRates, rideId, startedAtMs } = workout;
  const rideInterval = { startTime: toIsoTime(startedAtMs), endTime: toIsoTime(endedAtMs) };

  function buildMetadata(idSuffix: string): Metadata {
    return {
      clientRecordId: `${rideId}-${idSuffix}`,
      clientRecordVersion: version,
      recordingMethod: RECORDING_METHOD_ACTIVELY_RECORDED,
    };
  }

  function buildHeartRateRecord(
    samples: HealthWorkout['heartRates'],
    chunkIndex: number,
  ): HealthConnectRecord {
    const timesMs = samples.map(({ epochMs }) => epochMs);
    return {
      recordType: 'HeartRate',
      startTime: toIsoTime(Math.min(...timesMs)),
      // `endTime` must be later than `startTime`, also for a single sample.
      endTime: toIsoTime(Math.max(...timesMs) + 1),
      samples: samples.map(({ bpm, epochMs }) => ({
        time: toIsoTime(epochMs),
        beatsPerMinute: bpm,
      })),
      metadata: buildMetadata(`hr-${chunkIndex}`),
    };
  }

  const sessionRecord: HealthConnectRecord = {
    ...rideInterval,
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPE_BIKING,
    metadata: buildMetadata('session'),
  };
  const batches: HealthConnectRecord[][] = [[sessionRecord]];
  if (distanceM !== null) {
    const distanceRecord: HealthConnectRecord = {
      ...rideInterval,
      recordType: 'Distance',
      distance: { value: distanceM, unit: 'meters' },
      metadata: buildMetadata('distance'),
    };
    batches.push([distanceRecord]);
  }
  if (heartRates.length > 0) {
    batches.push(chunk(heartRates, SAMPLES_PER_RECORD).map(buildHeartRateRecord));
  }
  return batches;
}
