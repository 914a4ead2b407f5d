import { buildRide } from '../../test/builders';
import { calculateDailyTotal } from './dailyTotal';

const CURRENT_GOAL = { today: '2027-05-13', dailyGoalMin: 30 };

test.each([
  ['today', '2027-05-13', 1800],
  ['a past date', '2027-05-12', 900],
])('sets goalSec of %s (%s) to %i after the goal changed', (_description, date, expectedSec) => {
  const rides = [10, 15].map((dailyGoalMin) => buildRide({ localDate: date, dailyGoalMin }));

  expect(calculateDailyTotal(date, rides, CURRENT_GOAL).goalSec).toBe(expectedSec);
});

test.each([
  [false, 599],
  [true, 600],
])('sets met to %s when a second ride adds %i s to 1,200 s', (expected, secInTarget) => {
  const rides = [buildRide({ secInTarget: 1200 }), buildRide({ secInTarget })];

  expect(calculateDailyTotal('2027-05-13', rides, CURRENT_GOAL).met).toBe(expected);
});
