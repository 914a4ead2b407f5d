import { getProgramRange, getStartDateRange, listScheduledWeeks } from './schedule';

test('starts each week on the weekday of programStart', () => {
  const weeks = listScheduledWeeks({ programStart: '2026-12-24', repeatedWeeks: [] });

  expect(weeks[1]).toMatchObject({ startDate: '2026-12-31', endDate: '2027-01-06' });
});

test('gives the week after a repeated week the same number', () => {
  const weeks = listScheduledWeeks({
    programStart: '2027-04-12',
    repeatedWeeks: [{ startDate: '2027-04-19', endDate: '2027-04-25' }],
  });

  expect(weeks.map((week) => week.plan.weekNumber)).toEqual([
    1, 2, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12,
  ]);
});

test('spans 84 days without repeated weeks', () => {
  expect(getProgramRange({ programStart: '2027-04-12', repeatedWeeks: [] })).toEqual({
    startDate: '2027-04-12',
    endDate: '2027-07-04',
  });
});

test('ends 7 days later when week 12 is repeated', () => {
  const repeatedWeeks = [{ startDate: '2027-06-28', endDate: '2027-07-04' }];

  expect(getProgramRange({ programStart: '2027-04-12', repeatedWeeks }).endDate).toBe('2027-07-11');
});

test('allows a start from 83 days ago to 365 days ahead', () => {
  expect(getStartDateRange('2027-05-13')).toEqual({
    startDate: '2027-02-19',
    endDate: '2028-05-12',
  });
});
