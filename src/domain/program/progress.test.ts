import fc from 'fast-check';
import { buildRide } from '../../../test/builders';
import {
  buildPlannedRides,
  buildProgramProgress,
  buildRidesOnDates,
  TEST_PROGRAM_START,
} from '../../../test/programBuilders';
import { addLocalDays } from '../localDate';
import { calculateProgramTotals, findResumeWeekNumber, isBehindPlan } from './progress';

const WEEK_5 = { startDate: '2027-05-10', endDate: '2027-05-16' };

describe('calculateProgramProgress', () => {
  test('counts the days until a future programStart', () => {
    expect(buildProgramProgress({ today: '2027-04-09' })).toMatchObject({
      phase: 'upcoming',
      daysUntilStart: 3,
    });
  });

  test.each([
    ['2027-04-12', 1],
    ['2027-04-18', 1],
    ['2027-04-19', 2],
    ['2027-07-04', 12],
  ])('puts %s in week %i', (today, weekNumber) => {
    expect(buildProgramProgress({ today }).currentWeek.plan.weekNumber).toBe(weekNumber);
  });

  test("sets phase to 'complete' 84 days after programStart", () => {
    expect(buildProgramProgress({ today: '2027-07-05' }).phase).toBe('complete');
  });

  test('subtracts 1 from floor(dayCount / 7) + 1 for each repeated week that has ended', () => {
    const weekIndexes = fc.uniqueArray(fc.nat(20));
    fc.assert(
      fc.property(fc.nat(200), weekIndexes, (dayCount, repeatedIndexes) => {
        const today = addLocalDays(TEST_PROGRAM_START, dayCount);
        const repeatedWeeks = repeatedIndexes.map((weekIndex) => ({
          startDate: addLocalDays(TEST_PROGRAM_START, weekIndex * 7),
          endDate: addLocalDays(TEST_PROGRAM_START, weekIndex * 7 + 6),
        }));
        const endedCount = repeatedWeeks.filter((week) => week.endDate < today).length;
        const expectedNumber = Math.floor(dayCount / 7) + 1 - endedCount;

        const { currentWeek, phase } = buildProgramProgress({ today, repeatedWeeks });

        expect(currentWeek?.plan.weekNumber ?? phase).toBe(
          expectedNumber > 12 ? 'complete' : expectedNumber,
        );
      }),
      { seed: 1 },
    );
  });

  test('assigns rides by the dates of the program week, not by Monday', () => {
    const rides = buildRidesOnDates(['2027-05-11', '2027-05-12', '2027-05-18', '2027-05-19']);

    const { currentWeek } = buildProgramProgress({ programStart: '2027-05-12', rides });

    expect(currentWeek.rides.map((ride) => ride.localDate)).toEqual(['2027-05-12', '2027-05-18']);
  });

  test("rounds the sum of a week's secInTarget down to minutes", () => {
    const rides = buildRidesOnDates(['2027-05-10', '2027-05-11'], { secInTarget: 119 });

    expect(buildProgramProgress({ rides }).currentWeek.inTargetMin).toBe(3);
  });

  test.each([
    [true, 0.5],
    [false, 1],
  ])(
    'with canPromptForEffort %s, gives all rides and no minutes a completion of %d',
    (canPromptForEffort, completion) => {
      const rides = buildPlannedRides(1).map((ride) => ({ ...ride, secInTarget: 0 }));

      expect(buildProgramProgress({ rides, canPromptForEffort }).weeks[0].completion).toBe(
        completion,
      );
    },
  );
});

describe('isBehindPlan', () => {
  test.each([
    [false, '4 rides fit in the 4 remaining days', '2027-05-13', []],
    [true, '4 rides exceed the 3 remaining days', '2027-05-14', []],
    [true, 'today has a ride and 3 more exceed 2 days', '2027-05-14', ['2027-05-14']],
  ])('returns %s when %s', (expected, _, today, rideDates) => {
    const { currentWeek } = buildProgramProgress({ today, rides: buildRidesOnDates(rideDates) });

    expect(isBehindPlan(currentWeek, today)).toBe(expected);
  });

  test('returns false when fewer rides reached weeklyMin', () => {
    const { currentWeek } = buildProgramProgress({ rides: [buildRide({ secInTarget: 72 * 60 })] });

    expect(isBehindPlan(currentWeek, '2027-05-16')).toBe(false);
  });
});

describe('findResumeWeekNumber', () => {
  const inWeek7 = { today: '2027-05-24', rides: buildPlannedRides(4) };

  test('returns null when only the current week has no ride', () => {
    expect(findResumeWeekNumber(buildProgramProgress({ rides: buildPlannedRides(4) }))).toBeNull();
  });

  test('returns the first of two weeks without a ride', () => {
    expect(findResumeWeekNumber(buildProgramProgress(inWeek7))).toBe(5);
  });

  test('includes the week that the break cut short', () => {
    const rides = [...inWeek7.rides, buildRide({ localDate: '2027-05-10' })];

    expect(findResumeWeekNumber(buildProgramProgress({ ...inWeek7, rides }))).toBe(5);
  });

  test('returns null when every missed week has a ride', () => {
    const rides = [...inWeek7.rides, ...buildRidesOnDates(['2027-05-10', '2027-05-17'])];

    expect(findResumeWeekNumber(buildProgramProgress({ ...inWeek7, rides }))).toBeNull();
  });

  test('returns null once the rider has repeated a later week', () => {
    const repeatedWeeks = [{ startDate: '2027-05-17', endDate: '2027-05-23' }];

    expect(findResumeWeekNumber(buildProgramProgress({ ...inWeek7, repeatedWeeks }))).toBeNull();
  });

  test('finds a break that outlasted the program', () => {
    expect(findResumeWeekNumber(buildProgramProgress({ ...inWeek7, today: '2027-10-01' }))).toBe(5);
  });
});

describe('calculateProgramTotals', () => {
  test('sums the twelve weeks', () => {
    expect(calculateProgramTotals(buildProgramProgress({ rides: buildPlannedRides(12) }))).toEqual({
      rideCount: 47,
      inTargetMin: 1061,
      movingSec: 91_860,
      distanceM: 423_000,
    });
  });

  test('includes the rides of a repeated week', () => {
    const progress = buildProgramProgress({ rides: [buildRide()], repeatedWeeks: [WEEK_5] });

    expect(calculateProgramTotals(progress).rideCount).toBe(1);
  });

  test('sets distanceM to null when no ride has one', () => {
    const progress = buildProgramProgress({ rides: [buildRide({ distanceM: null })] });

    expect(calculateProgramTotals(progress).distanceM).toBeNull();
  });
});
