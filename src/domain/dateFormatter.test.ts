import { createDateFormatter } from './dateFormatter';

const EVENING_EPOCH_MS = Date.parse('2027-05-13T17:02:00Z');

function createFormatter(languageTag, uses24HourClock = null) {
  return createDateFormatter({ languageTag, regionCode: null, uses24HourClock });
}

test.each([
  ['en-GB', '13 May'],
  ['en-US', 'May 13'],
  ['de-DE', '13. Mai'],
])('formats a date for %s', (languageTag, expectedText) => {
  expect(createFormatter(languageTag).formatShortDate('2027-05-13')).toBe(expectedText);
});

test('formats a time at the given utcOffsetMin', () => {
  expect(createFormatter('en-GB').formatTime(EVENING_EPOCH_MS, 120)).toBe('19:02');
});

test('prefers uses24HourClock to the convention of the locale', () => {
  expect(createFormatter('en-US', true).formatTime(EVENING_EPOCH_MS, 0)).toBe('17:02');
});
