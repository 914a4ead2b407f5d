import { buildFix } from '../../../test/rideBuilders';
import { createMotionTracker } from './motion';

function getMotion(fixes, nowSec = fixes.at(-1).t) {
  const tracker = createMotionTracker();
  fixes.forEach(tracker.addFix);
  return tracker.getMotion(nowSec);
}

/** One fix per second, from second 0 to second 30. */
function buildTrack({ distanceM, dropM = 0, ...overrides }) {
  return Array.from({ length: 31 }, (_, t) =>
    buildFix(t, (distanceM * t) / 30, { altitudeM: 120 - (dropM * t) / 30, ...overrides }),
  );
}

test('averages the reported speeds of the last 5 s', () => {
  const fixes = [20, 2, 3, 4, 5, 6].map((speedMps, t) => buildFix(t, t * 4, { speedMps }));

  expect(getMotion(fixes).speedMps).toBe(4);
});

test.each([null, 0])('derives the speed when every fix reports %s', (speedMps) => {
  expect(getMotion(buildTrack({ distanceM: 210, speedMps })).speedMps).toBeCloseTo(7);
});

test('keeps speed 0 during drift at a stop', () => {
  const fixes = [0, 4, -3, 5].map((northM, t) => buildFix(t, northM, { speedMps: 0 }));

  expect(getMotion(fixes).speedMps).toBe(0);
});

test.each([
  ['an inaccurate fix', buildFix(1, 5, { speedMps: 20, accuracyM: 80 })],
  ['a jump', buildFix(2, 900, { speedMps: 20 })],
])('ignores the speed of %s', (_description, fix) => {
  expect(getMotion([buildFix(0, 0), fix]).speedMps).toBe(5);
});

test.each([
  [true, 0.9],
  [false, 1],
])('sets isStopped to %s at %d m/s', (expected, speedMps) => {
  expect(getMotion([buildFix(0, 0, { speedMps })]).isStopped).toBe(expected);
});

test('keeps the speed for 9 s without a fix', () => {
  expect(getMotion([buildFix(0, 0)], 9).speedMps).toBe(5);
});

test('counts as moving on the flat, with no speed, after 10 s without a fix', () => {
  const fixes = buildTrack({ distanceM: 90, dropM: 9, speedMps: 0.7 });

  expect(getMotion(fixes, 40)).toEqual({ speedMps: null, isStopped: false, isDescending: false });
});

test.each([
  [true, { distanceM: 51, dropM: 4 }],
  [false, { distanceM: 49, dropM: 4 }],
  [false, { distanceM: 51, dropM: 3.9 }],
  [true, { distanceM: 300, dropM: 6.1 }],
  [false, { distanceM: 300, dropM: 5.9 }],
  [false, { distanceM: 300, altitudeM: null }],
])('sets isDescending to %s for %j in 30 s', (expected, track) => {
  expect(getMotion(buildTrack(track)).isDescending).toBe(expected);
});

test('ignores a drop from more than 30 s ago', () => {
  const fixes = [buildFix(-1, -5, { altitudeM: 140 }), ...buildTrack({ distanceM: 150 })];

  expect(getMotion(fixes).isDescending).toBe(false);
});
