import { buildRide } from '../../../test/builders';
import { buildPlannedRides, buildProgramProgress } from '../../../test/programBuilders';
import { describeCurrentWeek, describeRoutine, getProgramTitle, getWeekAdvice } from './messages';
import { WEEK_PLANS } from './plan';

test.each([
  ['2027-04-02', 'Starts in 10 days'],
  ['2027-04-11', 'Starts in 1 day'],
  ['2027-04-12', 'Week 1 of 12'],
  ['2027-07-05', 'Program complete'],
])("titles the program on %s '%s'", (today, expectedTitle) => {
  expect(getProgramTitle(buildProgramProgress({ today }))).toBe(expectedTitle);
});

test.each([
  [true, [1, 8]],
  [false, []],
])('with canPromptForEffort %s, advises reaching the zone in weeks %j', (canPrompt, expected) => {
  const plans = WEEK_PLANS.filter((plan) =>
    /zone|lower|less assist|harder|effort/.test(getWeekAdvice(plan, canPrompt)),
  );

  expect(plans.map((plan) => plan.weekNumber)).toEqual(expected);
});

test.each([
  [4, 18, 'That’s week 5 done. Enjoy your rest!'],
  [4, 5, 'Your rides are done, and that builds the habit.'],
  [2, 36, 'You have your minutes. Ride again if you like.'],
  [3, 18, '1 ride to go, with 2 days left.'],
  [1, 18, 'A lighter week. No need to catch up.'],
])("describes %i rides of %i min on day 6 of week 5 as '%s'", (rideCount, perRideMin, expected) => {
  const rides = Array.from({ length: rideCount }, () =>
    buildRide({ secInTarget: perRideMin * 60 }),
  );

  expect(describeCurrentWeek(buildProgramProgress({ rides }).currentWeek, '2027-05-15')).toBe(
    expected,
  );
});

test('bases the routine on the latest weeks with rides', () => {
  const progress = buildProgramProgress({ today: '2027-07-05', rides: buildPlannedRides(9) });

  expect(describeRoutine(progress)).toContain('about 4 rides a week');
});
