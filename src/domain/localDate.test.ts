import {
  addLocalDays,
  countDaysBetween,
  getLocalDate,
  getWeekRange,
  listDatesInRange,
} from './localDate';

test.each([
  [0, '2027-05-13'],
  [120, '2027-05-14'],
  [-600, '2027-05-13'],
])('getLocalDate applies utcOffsetMin %i', (utcOffsetMin, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-05-13T23:30:00Z'), utcOffsetMin)).toBe(expectedDate);
});

test('getWeekRange starts on Monday across New Year', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});

test('addLocalDays includes a leap day', () => {
  expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier endDate', () => {
  expect(countDaysBetween('2027-03-30', '2027-03-27')).toBe(-3);
});

test('listDatesInRange includes both ends', () => {
  expect(listDatesInRange({ startDate: '2027-01-31', endDate: '2027-02-02' })).toEqual([
    '2027-01-31',
    '2027-02-01',
    '2027-02-02',
  ]);
});
