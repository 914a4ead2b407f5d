import type { HrSample, Ride } from './ride';

export type HealthSyncState = 'off' | 'pending' | 'saved' | 'failed';

/** 'unavailable': the phone has no health store, or Health Connect is missing or outdated. */
export type HealthSyncError = 'denied' | 'unavailable' | 'writeFailed';

const HEALTH_SAMPLE_INTERVAL_SEC = 5;

/** Returns readings at least 5 s apart, all within the ride. `samples` are ordered by `t`. */
export function listHealthHeartRates(
  { startedAtMs, endedAtMs }: Pick<Ride, 'startedAtMs' | 'endedAtMs'>,
  samples: HrSample[],
): { epochMs: number; bpm: number }[] {
  const heartRates = [];
  let nextSampleSec = 0;
  for (const { t, bpm } of samples) {
    const epochMs = startedAtMs + t * 1000;
    if (t < nextSampleSec || epochMs > endedAtMs) continue;
    heartRates.push({ epochMs, bpm });
    nextSampleSec = t + HEALTH_SAMPLE_INTERVAL_SEC;
  }
  return heartRates;
}
