import { buildRide } from '../../test/builders';
import {
  calculateIntervalTotals,
  calculateRangeTotal,
  getPeriodRange,
  sumZoneDurations,
} from './history';

describe('getPeriodRange', () => {
  test.each([
    ['day', '2027-05-13', 0, '2027-05-10', '2027-05-16'],
    ['day', '2027-05-16', 0, '2027-05-10', '2027-05-16'],
    ['day', '2027-05-17', 0, '2027-05-17', '2027-05-23'],
    ['day', '2027-05-13', -1, '2027-05-03', '2027-05-09'],
    ['day', '2027-01-01', 0, '2026-12-28', '2027-01-03'],
    ['week', '2027-05-13', 0, '2027-03-22', '2027-05-16'],
    ['week', '2027-05-13', -1, '2027-01-25', '2027-03-21'],
  ] as const)(
    'by %s on %s at offset %i, returns %s to %s',
    (interval, today, periodOffset, startDate, endDate) => {
      expect(getPeriodRange(interval, today, periodOffset)).toEqual({ startDate, endDate });
    },
  );
});

test('sumZoneDurations starts with the time below zone 1', () => {
  const rides = [
    buildRide({ secBelowZones: 7, secInZone: { z1: 1, z2: 2, z3: 3, z4: 4, z5: 5 } }),
    buildRide({ secBelowZones: 70, secInZone: { z1: 10, z2: 20, z3: 30, z4: 40, z5: 50 } }),
  ];

  expect(sumZoneDurations(rides)).toEqual([
    { zone: null, durationSec: 77 },
    { zone: 1, durationSec: 11 },
    { zone: 2, durationSec: 22 },
    { zone: 3, durationSec: 33 },
    { zone: 4, durationSec: 44 },
    { zone: 5, durationSec: 55 },
  ]);
});

test('calculateRangeTotal counts the rides on both ends of the range, and none beyond', () => {
  const rides = ['2027-05-09', '2027-05-10', '2027-05-16', '2027-05-17'].map((localDate) =>
    buildRide({ localDate, secInTarget: 600 }),
  );

  const total = calculateRangeTotal({ startDate: '2027-05-10', endDate: '2027-05-16' }, rides);

  expect(total).toMatchObject({ rideCount: 2, secInTarget: 1200 });
});

describe('calculateIntervalTotals', () => {
  function listRideCounts(interval: 'day' | 'week', today: string, rideDates: string[]) {
    const rides = rideDates.map((localDate) => buildRide({ localDate }));
    const totals = calculateIntervalTotals(interval, getPeriodRange(interval, today, 0), rides);
    return totals.map((total) => total.rideCount);
  }

  test('returns a total for each day, also without rides', () => {
    expect(listRideCounts('day', '2027-05-13', ['2027-05-10', '2027-05-12', '2027-05-12'])).toEqual(
      [1, 0, 2, 0, 0, 0, 0],
    );
  });

  test('starts each week on Monday across New Year', () => {
    const rideDates = ['2026-12-27', '2026-12-28', '2027-01-01', '2027-01-03', '2027-01-04'];

    expect(listRideCounts('week', '2027-01-04', rideDates)).toEqual([0, 0, 0, 0, 0, 1, 3, 1]);
  });

  test('keeps the week bounds across the daylight saving changes of the US and Europe', () => {
    const rideDates = ['2027-03-14', '2027-03-15', '2027-03-28', '2027-03-29'];

    expect(listRideCounts('week', '2027-03-29', rideDates)).toEqual([0, 0, 0, 0, 1, 1, 1, 1]);
  });
});
