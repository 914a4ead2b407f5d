import { formatApproximateDuration, formatDistance, formatDuration, formatSpeed } from './format';

test.each([
  [0, '0:00'],
  [600, '10:00'],
  [3599, '59:59'],
  [36_005, '10:00:05'],
])('formatDuration formats %i s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [45, '45 s'],
  [2579, '42 min'],
  [3900, '1 h 5 min'],
])('formatApproximateDuration formats %i s as %s', (durationSec, expectedText) => {
  expect(formatApproximateDuration(durationSec)).toBe(expectedText);
});

test('formatDistance converts to miles', () => {
  expect(formatDistance(16_093, 'mi')).toBe('10.0');
});

test('formatDistance returns a dash for an absent distance', () => {
  expect(formatDistance(null, 'km')).toBe('—');
});

test('formatSpeed converts m/s to km/h', () => {
  expect(formatSpeed(5, 'km')).toBe('18.0');
});
