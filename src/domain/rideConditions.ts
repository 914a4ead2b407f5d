import type { Motion } from './recording/motion';
import type { RideTotals, ZoneState } from './ride';
import type { RideStatus } from './rideStatus';

const MAX_WARM_UP_SEC = 300;

/** The heart rate after hysteresis, regardless of pauses. */
export type HrState = 'reading' | 'noSignal' | 'low' | 'in' | 'high' | 'aboveLimit';

export interface HeartRate {
  state: HrState;
  /** Null without a signal. */
  bpm: number | null;
  /** The change over the last 10 s. */
  trendBpm: number;
}

/** One instant of a ride. The screen and the cues both derive from it, so they never disagree. */
export interface RideConditions {
  /** From the start of the ride, pauses included. */
  nowMs: number;
  heartRate: HeartRate;
  motion: Motion;
  totals: Pick<RideTotals, 'movingSec' | 'distanceM' | 'secInTarget' | 'secHigh'>;
  secToGoal: number;
  isPaused: boolean;
  isMuted: boolean;
  canPromptForEffort: boolean;
}

/** Only the upper limit applies during a pause. */
export function getZoneState(hrState: HrState, isPaused: boolean): ZoneState {
  if (hrState === 'aboveLimit') return 'high';
  if (isPaused || hrState === 'reading' || hrState === 'noSignal') return 'none';
  return hrState;
}

export function isWarmingUp({ totals }: RideConditions): boolean {
  return totals.secInTarget + totals.secHigh === 0 && totals.movingSec < MAX_WARM_UP_SEC;
}

function getLowStatus(conditions: RideConditions): RideStatus {
  if (!conditions.canPromptForEffort) return 'lowNeutral';
  if (conditions.motion.isStopped) return 'stopped';
  if (isWarmingUp(conditions)) return 'warmingUp';
  return conditions.motion.isDescending ? 'lowNeutral' : 'low';
}

export function getRideStatus(conditions: RideConditions): RideStatus {
  const { state } = conditions.heartRate;
  if (conditions.isPaused && state !== 'aboveLimit') return 'paused';
  if (state === 'low') return getLowStatus(conditions);
  return state === 'in' ? 'inZone' : state;
}
