import { WEEK_PLANS } from './plan';

test('suggests 3, then 4, then 5 rides a week', () => {
  expect(WEEK_PLANS.map((plan) => plan.rideCount)).toEqual([3, 3, 3, 3, 4, 4, 4, 4, 4, 5, 5, 5]);
});

test('raises weeklyMin from 30 to 150', () => {
  expect(WEEK_PLANS.map((plan) => plan.weeklyMin)).toEqual([
    30, 39, 48, 60, 72, 80, 92, 104, 116, 130, 140, 150,
  ]);
});
