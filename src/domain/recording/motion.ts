import mean from 'lodash/mean';
import type { LocationSample } from '../ride';
import { advanceOdometer, isAccurateFix, type Odometer } from './odometer';

const FIX_TIMEOUT_SEC = 10;
const SPEED_WINDOW_SEC = 5;
const MIN_MOVING_SPEED_MPS = 1;
const DESCENT = { windowSec: 30, minDistanceM: 50, minDropM: 4, minGrade: 0.02 };

export interface Motion {
  /** Null without a recent fix. The rider then counts as moving on the flat. */
  speedMps: number | null;
  isStopped: boolean;
  isDescending: boolean;
}

/** Unlike `Recording`, it accepts fixes during pauses too. */
export interface MotionTracker {
  /** Ignores a fix that is inaccurate, or not later than the previous one. */
  addFix(fix: LocationSample): void;
  getMotion(nowSec: number): Motion;
}

interface TrackPoint extends Pick<LocationSample, 't' | 'speedMps' | 'altitudeM'> {
  /** Cumulative. */
  distanceM: number;
}

const UNKNOWN_MOTION: Motion = { speedMps: null, isStopped: false, isDescending: false };

function calculateMeanSpeed(points: TrackPoint[], endSec: number): number | null {
  const speedsMps = points
    .slice(-SPEED_WINDOW_SEC)
    .filter((point) => point.t > endSec - SPEED_WINDOW_SEC && point.speedMps !== null)
    .map((point) => point.speedMps);
  return speedsMps.length > 0 ? mean(speedsMps) : null;
}

function hasAltitude(point: TrackPoint): point is TrackPoint & { altitudeM: number } {
  return point.altitudeM !== null;
}

function isDescent(points: TrackPoint[]): boolean {
  const first = points.find(hasAltitude);
  const last = points.findLast(hasAltitude);
  if (!first || !last) return false;
  const distanceM = last.distanceM - first.distanceM;
  const minDropM = Math.max(DESCENT.minDropM, DESCENT.minGrade * distanceM);
  return distanceM >= DESCENT.minDistanceM && first.altitudeM - last.altitudeM >= minDropM;
}

export function createMotionTracker(): MotionTracker {
  let odometer: Odometer | null = null;
  let lastFixSec = -Infinity;
  // At most one per second, over the descent window.
  let points: TrackPoint[] = [];
  let motion = UNKNOWN_MOTION;
  let expiresAtSec = 0;

  return {
    addFix(fix) {
      const { t, altitudeM } = fix;
      if (t <= lastFixSec || !isAccurateFix(fix)) return;
      lastFixSec = t;
      odometer = advanceOdometer(odometer, fix);
      if (odometer.lastAcceptedFix !== fix) return;

      points = points.filter((point) => point.t >= t - DESCENT.windowSec);
      points.push({ t, altitudeM, speedMps: odometer.speedMps, distanceM: odometer.distanceM });
      const speedMps = calculateMeanSpeed(points, t);
      const isStopped = speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS;
      motion = { speedMps, isStopped, isDescending: isDescent(points) };
      expiresAtSec = t + FIX_TIMEOUT_SEC;
    },

    getMotion: (nowSec) => (nowSec < expiresAtSec ? motion : UNKNOWN_MOTION),
  };
}
