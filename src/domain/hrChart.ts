import minBy from 'lodash/minBy';
import { SIGNAL_TIMEOUT_SEC, type HrSample, type Ride } from './ride';
import { getRideElapsedSec } from './rideTimeline';

/** A bucket keeps its first, last, lowest and highest sample, so a chart has at most 800 points. */
export const CHART_BUCKET_COUNT = 200;

export type HrPoint = Pick<HrSample, 't' | 'bpm'>;

/** Points that one unbroken line connects. */
export type HrSegment = HrPoint[];

export type HrReadout = ({ kind: 'sample' } & HrPoint) | { kind: 'paused' | 'noSignal'; t: number };

export function getChartBucketSec(ride: Ride): number {
  return Math.floor(getRideElapsedSec(ride) / CHART_BUCKET_COUNT) + 1;
}

function hasGapBetween(ride: Ride, previous: HrPoint, next: HrPoint): boolean {
  const bucketSec = getChartBucketSec(ride);
  // Within one bucket, downsampling may have omitted samples between the two points.
  const areConsecutiveSamples = Math.floor(previous.t / bucketSec) < Math.floor(next.t / bucketSec);
  if (areConsecutiveSamples && next.t - previous.t > SIGNAL_TIMEOUT_SEC) return true;
  return ride.pauses.some((pause) => pause.startSec < next.t && pause.endSec > previous.t);
}

/** Splits the downsampled `points` of `ride` at each pause and each loss of signal. */
export function splitIntoSegments(ride: Ride, points: HrPoint[]): HrSegment[] {
  const segments: HrSegment[] = [];
  for (const point of points) {
    const segment = segments.at(-1) ?? [];
    const previous = segment.at(-1);
    if (previous && !hasGapBetween(ride, previous, point)) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Returns the point nearest to `rideSec`, or the reason why the line has a gap there. */
export function getHrReadout(ride: Ride, segments: HrSegment[], rideSec: number): HrReadout {
  if (ride.pauses.some((pause) => pause.startSec < rideSec && rideSec <= pause.endSec)) {
    return { kind: 'paused', t: rideSec };
  }
  const nearest = minBy(segments.flat(), ({ t }) => Math.abs(t - rideSec));
  const maxDistanceSec = Math.max(SIGNAL_TIMEOUT_SEC, getChartBucketSec(ride)) / 2;
  return nearest && Math.abs(nearest.t - rideSec) <= maxDistanceSec
    ? { kind: 'sample', ...nearest }
    : { kind: 'noSignal', t: rideSec };
}
