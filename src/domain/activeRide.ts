import type { LocationAccess } from './access';
import type { Ride } from './ride';
import type { RideStatus } from './rideStatus';
import type { Zone, ZoneBand } from './zones';

/** What the Ride screen shows. */
export interface RideSnapshot {
  isPaused: boolean;
  status: RideStatus;
  /** Null without a signal. */
  bpm: number | null;
  zoneBands: ZoneBand[];
  targetZone: Zone;
  movingSec: number;
  secInTarget: number;
  /** Counts the earlier rides of the ride's date. 0 once the daily goal is met. */
  secToGoal: number;
  speedMps: number | null;
  distanceM: number | null;
  /** Null until the first access check has settled. */
  locationAccess: LocationAccess | null;
  isMuted: boolean;
  /** The last write failed. Its samples are kept, and the write is retried. */
  hasStorageError: boolean;
  /** The background session did not start, so coaching needs the screen on. */
  hasBackgroundError: boolean;
  /** The audio session did not open, or the last cue failed or timed out. */
  hasAudioError: boolean;
}

export type ActiveRide =
  | { phase: 'idle' }
  | { phase: 'recording'; snapshot: RideSnapshot }
  /** 'interrupted': a launch found the ride unsaved. 'ended': the rider ended it in this process. */
  | { phase: 'ended' | 'interrupted'; ride: Ride; canContinue: boolean };
