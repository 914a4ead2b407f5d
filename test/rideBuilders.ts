import type { LocationSample } from '../src/domain/ride';
import type { HrState, RideConditions } from '../src/domain/rideConditions';

/** On the sphere that geolib uses. */
const METERS_PER_DEGREE_LATITUDE = 111_319.49;

/** By default the rider is in the zone, past the warm-up, and moving on the flat. */
export function buildConditions({
  nowSec = 0,
  state = 'in' as HrState,
  trendBpm = 0,
  speedMps = 5 as number | null,
  isStopped = false,
  isDescending = false,
  secInTarget = 60,
  secHigh = 0,
  secToGoal = 600,
  isPaused = false,
  isMuted = false,
  canPromptForEffort = true,
} = {}): RideConditions {
  return {
    nowMs: nowSec * 1000,
    heartRate: { state, bpm: state === 'noSignal' ? null : 108, trendBpm },
    motion: { speedMps, isStopped, isDescending },
    totals: { movingSec: nowSec, distanceM: 0, secInTarget, secHigh },
    secToGoal,
    isPaused,
    isMuted,
    canPromptForEffort,
  };
}

/** An accurate fix at second `t`, `northM` meters north of a common origin. */
export function buildFix(
  t: number,
  northM: number,
  overrides: Partial<LocationSample> = {},
): LocationSample {
  const lat = 45 + northM / METERS_PER_DEGREE_LATITUDE;
  return { t, lat, lon: 0, speedMps: 5, accuracyM: 5, altitudeM: 120, ...overrides };
}
