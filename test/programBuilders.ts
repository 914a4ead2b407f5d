import { addLocalDays } from '../src/domain/localDate';
import { WEEK_PLANS } from '../src/domain/program/plan';
import { calculateProgramProgress, type ProgramInput } from '../src/domain/program/progress';
import type { Enrollment } from '../src/domain/program/schedule';
import type { Ride } from '../src/domain/ride';
import { buildRide } from './builders';

/** A Monday. The test date, Thursday 13 May 2027, is day 4 of week 5. */
export const TEST_PROGRAM_START = '2027-04-12';

/** Days from the start of a week, in the order in which the plan adds rides. */
const RIDE_DAY_OFFSETS = [0, 2, 5, 4, 6];

/** Rides that meet the plan exactly in each of the first `weekCount` weeks. */
export function buildPlannedRides(weekCount: number, programStart = TEST_PROGRAM_START) {
  return WEEK_PLANS.slice(0, weekCount).flatMap(({ rideCount, perRideMin }, weekIndex) =>
    RIDE_DAY_OFFSETS.slice(0, rideCount).map((dayOffset) =>
      buildRide({
        localDate: addLocalDays(programStart, weekIndex * 7 + dayOffset),
        movingSec: (perRideMin + 10) * 60,
        secInTarget: perRideMin * 60,
      }),
    ),
  );
}

export function buildRidesOnDates(localDates: string[], overrides: Partial<Ride> = {}) {
  return localDates.map((localDate) => buildRide({ ...overrides, localDate }));
}

export function buildProgramProgress({
  programStart = TEST_PROGRAM_START,
  repeatedWeeks = [],
  ...overrides
}: Partial<Enrollment & Omit<ProgramInput, 'enrollment'>> = {}) {
  return calculateProgramProgress({
    enrollment: { programStart, repeatedWeeks },
    rides: [],
    today: '2027-05-13',
    canPromptForEffort: true,
    ...overrides,
  });
}
