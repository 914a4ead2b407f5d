import type { ZoneState } from './ride';

/**
 * The zone state, refined by its circumstances. 'lowNeutral' is the state 'low' when advice to add
 * effort would be wrong: on a descent, or when `canPromptForEffort` is false.
 */
export type RideStatus =
  | 'reading'
  | 'noSignal'
  | 'paused'
  | 'inZone'
  | 'high'
  | 'aboveLimit'
  | 'low'
  | 'lowNeutral'
  | 'warmingUp'
  | 'stopped';

export interface RideStatusDisplay {
  /** Selects the background color. */
  state: ZoneState;
  title: string;
  advice: string;
}

/** Shared by the Ride screen and the watch. */
export const RIDE_STATUS_DISPLAYS: Record<RideStatus, RideStatusDisplay> = {
  reading: { state: 'none', title: 'Reading', advice: 'Just a moment' },
  noSignal: { state: 'none', title: 'No signal', advice: 'Your ride is still recording' },
  paused: { state: 'none', title: 'Paused', advice: 'Take your time' },
  inZone: { state: 'in', title: 'In zone', advice: 'Keep it steady' },
  high: { state: 'high', title: 'High', advice: 'Ease off or add assist' },
  aboveLimit: { state: 'high', title: 'Over limit', advice: 'Slow down and rest now' },
  low: { state: 'low', title: 'Low', advice: 'Add effort or lower assist' },
  lowNeutral: { state: 'low', title: 'Low', advice: 'Ride at your own pace' },
  warmingUp: { state: 'low', title: 'Low', advice: 'Warming up' },
  stopped: { state: 'low', title: 'Low', advice: 'Stopped · still recording' },
};
