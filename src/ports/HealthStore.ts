import type { HealthSyncError } from '../domain/healthSync';

export interface HealthWorkout {
  rideId: string;
  /** False when an earlier attempt may have left a whole or partial copy. */
  isFirstAttempt: boolean;
  startedAtMs: number;
  endedAtMs: number;
  distanceM: number | null;
  /** Ordered by time, at most one per 5 s, all between `startedAtMs` and `endedAtMs`. */
  heartRates: { epochMs: number; bpm: number }[];
}

export type HealthStoreResult = 'success' | HealthSyncError;

/** Neither method rejects. */
export interface HealthStore {
  /** The name that riders know, such as "Apple Health". */
  displayName: string;
  requestPermission(): Promise<HealthStoreResult>;
  /** Replaces any earlier copy with the same `rideId`. Shows no system prompt. */
  saveWorkout(workout: HealthWorkout): Promise<HealthStoreResult>;
}
