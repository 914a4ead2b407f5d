import sumBy from 'lodash/sumBy';
import type { HrSample, LocationSample, Pause, Ride, RideSamples, RideTotals } from '../ride';
import { accumulateHrSample, EMPTY_HR_ACCUMULATOR, getHrTotals } from './hrTotals';
import { advanceOdometer, isAccurateFix, startOdometer, type Odometer } from './odometer';

/** The pauses and running totals of a ride. Times are whole seconds from its start. */
export interface Recording {
  /** Returns false for a sample that is not part of the ride, as does `addLocationSample`. */
  addHrSample(sample: HrSample): boolean;
  addLocationSample(sample: LocationSample): boolean;
  /** Does nothing during a pause. */
  startPause(nowSec: number): void;
  endPause(nowSec: number): void;
  isPaused(): boolean;
  /** A pause that is still open ends at `nowSec`. */
  listPauses(nowSec: number): Pause[];
  getTotals(nowSec: number): RideTotals;
}

/** Replays `storedSamples`, so that a recovered ride continues from its stored totals. */
export function createRecording(
  ride: Pick<Ride, 'pauses' | 'zoneBands' | 'targetZoneAtRide'>,
  storedSamples: RideSamples,
): Recording {
  let closedPauses = ride.pauses;
  let closedPauseSec = sumBy(closedPauses, (pause) => pause.endSec - pause.startSec);
  let pauseStartSec: number | null = null;
  let hrAccumulator = EMPTY_HR_ACCUMULATOR;
  let odometer: Odometer | null = null;
  let lastFixSec = -1;

  function hasPauseBetween(startSec: number, endSec: number): boolean {
    if (pauseStartSec !== null && pauseStartSec < endSec) return true;
    const pause = closedPauses.findLast((closedPause) => closedPause.startSec < endSec);
    return pause !== undefined && pause.endSec > startSec;
  }

  function listPauses(nowSec: number): Pause[] {
    if (pauseStartSec === null || pauseStartSec === nowSec) return closedPauses;
    return [...closedPauses, { startSec: pauseStartSec, endSec: nowSec }];
  }

  function addHrSample(sample: HrSample): boolean {
    const lastSampleSec = hrAccumulator.lastSample?.t ?? -1;
    if (pauseStartSec !== null || sample.t <= lastSampleSec) return false;
    const followsPause = hasPauseBetween(lastSampleSec, sample.t);
    hrAccumulator = accumulateHrSample(hrAccumulator, sample, { zones: ride, followsPause });
    return true;
  }

  function addLocationSample(sample: LocationSample): boolean {
    // A fix can arrive minutes late, so its own time decides whether it was taken in a pause.
    const isInPause = hasPauseBetween(sample.t - 1, sample.t);
    if (isInPause || sample.t <= lastFixSec || !isAccurateFix(sample)) return false;
    odometer = hasPauseBetween(lastFixSec, sample.t)
      ? startOdometer(sample, odometer?.distanceM)
      : advanceOdometer(odometer, sample);
    lastFixSec = sample.t;
    return true;
  }

  storedSamples.hrSamples.forEach(addHrSample);
  storedSamples.locationSamples.forEach(addLocationSample);

  return {
    addHrSample,
    addLocationSample,
    listPauses,
    isPaused: () => pauseStartSec !== null,

    startPause(nowSec) {
      pauseStartSec ??= nowSec;
    },

    endPause(nowSec) {
      closedPauses = listPauses(nowSec);
      closedPauseSec += nowSec - (pauseStartSec ?? nowSec);
      pauseStartSec = null;
    },

    getTotals: (nowSec) => ({
      ...getHrTotals(hrAccumulator),
      movingSec: (pauseStartSec ?? nowSec) - closedPauseSec,
      distanceM: odometer?.distanceM ?? null,
    }),
  };
}
