import sortBy from 'lodash/sortBy';
import { advanceOdometer, isJump, type Odometer } from '../recording/odometer';
import { createRecording } from '../recording/recording';
import type { HrSample, LocationSample, Ride, RideSamples } from '../ride';
import { listActiveSpans, type TimeSpan } from '../rideTimeline';

interface Position extends LocationSample {
  /** From the start of the ride. */
  distanceM: number;
}

export interface Trackpoint {
  t: number;
  bpm: number | null;
  position: Position | null;
}

/** The part of a ride between two pauses. */
export interface Lap extends TimeSpan, Pick<Ride, 'avgHr' | 'maxHr'> {
  distanceM: number;
  trackpoints: Trackpoint[];
}

/** Omits the fixes that the odometer rejects. */
function listPositions(fixes: LocationSample[], startDistanceM: number): Position[] {
  const positions: Position[] = [];
  let odometer: Odometer | null = null;
  for (const fix of fixes) {
    odometer = advanceOdometer(odometer, fix);
    if (odometer.lastAcceptedFix === fix) {
      positions.push({ ...fix, distanceM: startDistanceM + odometer.distanceM });
    }
  }
  // The odometer accepts any first fix, also one that the following fixes contradict.
  const [first, second] = positions;
  return first && second && isJump(first, second) ? positions.slice(1) : positions;
}

/** Returns one trackpoint for each second with a heart rate, a position or both. */
function mergeTrackpoints(hrSamples: HrSample[], positions: Position[]): Trackpoint[] {
  const bpmBySec = new Map(hrSamples.map(({ t, bpm }) => [t, bpm]));
  const positionBySec = new Map(positions.map((position) => [position.t, position]));
  const timesSec = new Set([...bpmBySec.keys(), ...positionBySec.keys()]);
  return sortBy([...timesSec]).map((t) => ({
    t,
    bpm: bpmBySec.get(t) ?? null,
    position: positionBySec.get(t) ?? null,
  }));
}

/** The durations and distances of the laps add up to those of the ride. */
export function splitIntoLaps(ride: Ride, samples: RideSamples): Lap[] {
  const laps: Lap[] = [];
  let startDistanceM = 0;
  for (const span of listActiveSpans(ride)) {
    const isInSpan = ({ t }: { t: number }): boolean => t >= span.startSec && t <= span.endSec;
    const hrSamples = samples.hrSamples.filter(isInSpan);
    const positions = listPositions(samples.locationSamples.filter(isInSpan), startDistanceM);
    const endDistanceM = positions.at(-1)?.distanceM ?? startDistanceM;
    const recording = createRecording(ride, { hrSamples, locationSamples: [] });
    const { avgHr, maxHr } = recording.getTotals(span.endSec);
    const trackpoints = mergeTrackpoints(hrSamples, positions);
    laps.push({ ...span, avgHr, maxHr, distanceM: endDistanceM - startDistanceM, trackpoints });
    startDistanceM = endDistanceM;
  }
  return laps;
}
