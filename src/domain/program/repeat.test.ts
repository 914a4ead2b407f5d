import fc from 'fast-check';
import {
  buildPlannedRides,
  buildProgramProgress,
  TEST_PROGRAM_START,
} from '../../../test/programBuilders';
import { addLocalDays } from '../localDate';
import { listRepeatOptions } from './repeat';

const WEEK_2 = { startDate: '2027-04-19', endDate: '2027-04-25' };
const WEEK_5 = { startDate: '2027-05-10', endDate: '2027-05-16' };
const WEEK_6 = { startDate: '2027-05-17', endDate: '2027-05-23' };
const WEEK_7 = { startDate: '2027-05-24', endDate: '2027-05-30' };

function findOption(weekNumber: number, overrides: Parameters<typeof buildProgramProgress>[0]) {
  const options = listRepeatOptions(buildProgramProgress(overrides));
  return options.find((option) => option.plan.weekNumber === weekNumber);
}

test('lists the started weeks, latest first', () => {
  const options = listRepeatOptions(buildProgramProgress({ rides: buildPlannedRides(4) }));

  expect(options.map((option) => option.plan.weekNumber)).toEqual([5, 4, 3, 2, 1]);
});

test('lists the week in which a break began first', () => {
  const progress = buildProgramProgress({ rides: buildPlannedRides(2) });

  expect(listRepeatOptions(progress)[0].plan.weekNumber).toBe(3);
});

test('omits the current week once it is repeated', () => {
  expect(findOption(5, { repeatedWeeks: [WEEK_5] })).toBeUndefined();
});

test('extends the current week by 7 days', () => {
  expect(findOption(5, { today: '2027-05-13' })).toMatchObject({
    repeatedWeeks: [WEEK_5],
    weekEndDate: '2027-05-23',
    programEndDate: '2027-07-11',
  });
});

test('stores both weeks of a two-week break', () => {
  expect(findOption(5, { today: '2027-05-24' })).toMatchObject({
    repeatedWeeks: [WEEK_5, WEEK_6],
    weekEndDate: '2027-05-30',
    programEndDate: '2027-07-18',
  });
});

test('also stores the current week when 3 days remain for 4 rides', () => {
  expect(findOption(5, { today: '2027-05-28' })).toMatchObject({
    repeatedWeeks: [WEEK_5, WEEK_6, WEEK_7],
    weekEndDate: '2027-06-06',
  });
});

test('keeps an earlier repeated week', () => {
  expect(findOption(4, { repeatedWeeks: [WEEK_2] }).repeatedWeeks).toEqual([WEEK_2, WEEK_5]);
});

test('stores a week once when two repeats overlap', () => {
  const { repeatedWeeks } = findOption(5, { today: '2027-05-24', repeatedWeeks: [WEEK_6] });

  expect(repeatedWeeks).toEqual([WEEK_5, WEEK_6]);
});

test('makes the chosen week current on any day, also after completion', () => {
  fc.assert(
    fc.property(fc.nat(150), fc.nat(), (dayCount, optionIndex) => {
      const today = addLocalDays(TEST_PROGRAM_START, dayCount);
      const options = listRepeatOptions(buildProgramProgress({ today }));
      const { plan, repeatedWeeks } = options[optionIndex % options.length];

      expect(buildProgramProgress({ today, repeatedWeeks }).currentWeek.plan).toBe(plan);
    }),
    { seed: 1 },
  );
});
