import { createMinuteAxis } from './minuteAxis';

test.each([
  [0, [0, 10, 20]],
  [60, [0, 30, 60]],
  [61, [0, 45, 90]],
  [700, [0, 360, 720]],
])('returns round ticks for a maximum of %i minutes', (maxMinutes, expectedTicks) => {
  expect(createMinuteAxis([0, maxMinutes], 100).ticks).toEqual(expectedTicks);
});

test('maps the ticks linearly from the bottom of the plot to its top', () => {
  const { ticks, getY } = createMinuteAxis([0, 0], 100);

  expect(ticks.map((tick) => getY(tick))).toEqual([92, 50, 8]);
});
