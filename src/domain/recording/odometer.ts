import { getDistance } from 'geolib';
import type { LocationSample } from '../ride';

const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 25;
const MAX_REJECTED_FIX_COUNT = 5;
const DRIFT_SPEED_MPS = 0.5;
const DRIFT_RADIUS_M = 30;
const DISTANCE_RESOLUTION_M = 0.001;

export interface Odometer {
  distanceM: number;
  /** At `lastAcceptedFix`: reported, or derived from the positions. */
  speedMps: number | null;
  /** Jumps are measured from this fix. */
  lastAcceptedFix: LocationSample;
  /** Distance is measured from this fix. It does not follow the drift at a stop. */
  referenceFix: LocationSample;
  /** Consecutive jumps since `lastAcceptedFix`. */
  rejectedFixCount: number;
  /** The phone reported a standstill while it moved beyond the drift radius. */
  isReportedSpeedStuck: boolean;
}

export function isAccurateFix({ accuracyM }: LocationSample): boolean {
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

function measureSegment(
  from: LocationSample,
  to: LocationSample,
): { distanceM: number; speedMps: number } {
  const distanceM = getDistance(from, to, DISTANCE_RESOLUTION_M);
  return { distanceM, speedMps: distanceM / (to.t - from.t) };
}

/** `from` is the earlier fix. */
export function isJump(from: LocationSample, to: LocationSample): boolean {
  return measureSegment(from, to).speedMps > MAX_SPEED_MPS;
}

/** Makes `fix` the reference without adding the distance to it. */
export function startOdometer(fix: LocationSample, distanceM = 0): Odometer {
  return {
    distanceM,
    speedMps: fix.speedMps,
    lastAcceptedFix: fix,
    referenceFix: fix,
    rejectedFixCount: 0,
    isReportedSpeedStuck: false,
  };
}

/** `fix` must be accurate, and later than every earlier fix. */
export function advanceOdometer(odometer: Odometer | null, fix: LocationSample): Odometer {
  if (!odometer) return startOdometer(fix);

  const { lastAcceptedFix, referenceFix } = odometer;
  const step = measureSegment(lastAcceptedFix, fix);
  if (step.speedMps > MAX_SPEED_MPS) {
    const rejectedFixCount = odometer.rejectedFixCount + 1;
    // Consecutive jumps indicate that `lastAcceptedFix` is the outlier.
    return rejectedFixCount < MAX_REJECTED_FIX_COUNT
      ? { ...odometer, rejectedFixCount }
      : startOdometer(fix, odometer.distanceM);
  }

  const travel = referenceFix === lastAcceptedFix ? step : measureSegment(referenceFix, fix);
  const reportsStandstill = fix.speedMps !== null && fix.speedMps < DRIFT_SPEED_MPS;
  const isDrift = reportsStandstill && travel.distanceM < DRIFT_RADIUS_M;
  const isReportedSpeedStuck = isDrift ? odometer.isReportedSpeedStuck : reportsStandstill;
  // Drift inflates `step`, and `travel` lags behind a stop, so the lower speed is the better one.
  const derivedSpeedMps = Math.min(step.speedMps, travel.speedMps);
  return {
    distanceM: odometer.distanceM + (isDrift ? 0 : travel.distanceM),
    speedMps: isReportedSpeedStuck ? derivedSpeedMps : (fix.speedMps ?? derivedSpeedMps),
    lastAcceptedFix: fix,
    referenceFix: isDrift ? referenceFix : fix,
    rejectedFixCount: 0,
    isReportedSpeedStuck,
  };
}
