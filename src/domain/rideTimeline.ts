import { getWallClockTime } from './localDate';
import { toRideSec, type Ride } from './ride';

/** Seconds from the start of the ride. */
export interface TimeSpan {
  startSec: number;
  endSec: number;
}

/** Includes the pauses. */
export function getRideElapsedSec(ride: Ride): number {
  return toRideSec(ride.endedAtMs - ride.startedAtMs);
}

/** Returns the spans between the pauses, or one empty span for a ride without moving time. */
export function listActiveSpans(ride: Ride): TimeSpan[] {
  const startsSec = [0, ...ride.pauses.map((pause) => pause.endSec)];
  const spans = startsSec
    .map((startSec, index) => ({
      startSec,
      endSec: ride.pauses[index]?.startSec ?? getRideElapsedSec(ride),
    }))
    .filter(({ startSec, endSec }) => endSec > startSec);
  return spans.length > 0 ? spans : [{ startSec: 0, endSec: 0 }];
}

/** Returns `HH:MM:SS` in the time zone where the ride started. */
export function getLocalStartTime(ride: Ride): string {
  const isoTime = getWallClockTime(ride.startedAtMs, ride.utcOffsetMin).toISOString();
  return isoTime.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:MM:SS'.length);
}
