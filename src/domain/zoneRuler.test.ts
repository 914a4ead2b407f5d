import { formatTargetOffset, getRulerPosition } from './zoneRuler';
import { calculateZoneBands } from './zones';

test.each([
  [60, 0],
  [100, 0.2],
  [108, 0.3],
  [200, 1],
])('getRulerPosition maps %i bpm to %d', (bpm, expectedPosition) => {
  expect(getRulerPosition(calculateZoneBands(166), bpm)).toBe(expectedPosition);
});

test.each([
  [8, '+8 bpm'],
  [-12, '−12 bpm'],
  [0, 'On target'],
])('formatTargetOffset formats %i as %s', (offsetBpm, expectedText) => {
  expect(formatTargetOffset(offsetBpm)).toBe(expectedText);
});
