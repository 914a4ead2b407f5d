import { getLocalDate } from '../localDate';
import { getProfileZoneBands, type Profile } from '../profile';
import type { Ride } from '../ride';
import { EMPTY_HR_ACCUMULATOR, getHrTotals } from './hrTotals';

/** Copies the zones and the goal from `profile`, so that later settings never change the ride. */
export function createNewRide(
  profile: Profile,
  start: Pick<Ride, 'id' | 'startedAtMs' | 'utcOffsetMin' | 'sensorKind'>,
): Ride {
  const localDate = getLocalDate(start.startedAtMs, start.utcOffsetMin);
  return {
    ...start,
    ...getHrTotals(EMPTY_HR_ACCUMULATOR),
    status: 'recording',
    endedAtMs: start.startedAtMs,
    localDate,
    pauses: [],
    zoneBands: getProfileZoneBands(profile, localDate),
    targetZoneAtRide: profile.targetZone,
    dailyGoalMin: profile.dailyGoalMin,
    movingSec: 0,
    distanceM: null,
    note: null,
    healthSyncState: 'off',
    healthSyncError: null,
    healthSyncAttemptCount: 0,
  };
}
