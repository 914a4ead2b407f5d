import { createHeartRateTracker } from './heartRateTracker';

/** The target band is 83–100 bpm. */
function createTestTracker({ upperLimitBpm = null } = {}) {
  const tracker = createHeartRateTracker({
    targetBand: { lowBpm: 83, highBpm: 100 },
    getUpperLimitBpm: () => upperLimitBpm,
    startMs: 0,
  });
  let nowMs = 0;
  return {
    ...tracker,
    getState: () => tracker.getHeartRate().state,
    resumeTracking: () => tracker.resumeTracking(nowMs),
    /** Sends one reading per second, with `durationSec` between the first and the last. */
    holdBpm(bpm, durationSec) {
      for (let index = 0; index <= durationSec; index++) tracker.addReading(bpm, (nowMs += 1000));
    },
    advanceTime(durationSec) {
      for (let index = 0; index < durationSec; index++) tracker.advanceClock((nowMs += 1000));
    },
  };
}

describe('hysteresis', () => {
  test("keeps state 'reading', with the live bpm, until the first state has held for 5 s", () => {
    const tracker = createTestTracker();

    tracker.holdBpm(90, 4);

    expect(tracker.getHeartRate()).toMatchObject({ state: 'reading', bpm: 90 });
  });

  test.each([
    ['low', 82],
    ['in', 83],
    ['in', 100],
    ['high', 101],
  ])("sets the first state to '%s' after 5 s at %i bpm", (expectedState, bpm) => {
    const tracker = createTestTracker();

    tracker.holdBpm(bpm, 5);

    expect(tracker.getState()).toBe(expectedState);
  });

  test.each([
    ['in', 30, 103, 90],
    ['in', 30, 80, 90],
    ['in', 4, 104, 90],
    ['high', 5, 104, 90],
    ['low', 5, 79, 90],
    ['high', 4, 100, 120],
    ['in', 5, 100, 120],
    ['high', 30, 101, 120],
    ['low', 30, 82, 70],
    ['high', 5, 101, 70],
    ['low', 5, 82, 120],
  ])("has state '%s' after %i s at %i bpm, from %i", (expectedState, durationSec, bpm, fromBpm) => {
    const tracker = createTestTracker();
    tracker.holdBpm(fromBpm, 5);

    tracker.holdBpm(bpm, durationSec);

    expect(tracker.getState()).toBe(expectedState);
  });

  test('restarts the 5 s after one reading inside the band', () => {
    const tracker = createTestTracker();
    tracker.holdBpm(90, 5);

    tracker.holdBpm(110, 3);
    tracker.holdBpm(100, 0);
    tracker.holdBpm(110, 4);

    expect(tracker.getState()).toBe('in');
  });

  test('completes the 5 s on a tick between readings at 0.5 Hz', () => {
    const tracker = createTestTracker();
    for (const nowMs of [0, 2000, 4000]) tracker.addReading(120, nowMs);

    tracker.advanceClock(5000);

    expect(tracker.getState()).toBe('high');
  });

  test('keeps the state after one outlier before a dropout', () => {
    const tracker = createTestTracker();
    tracker.holdBpm(90, 5);

    tracker.holdBpm(40, 0);
    tracker.advanceTime(9);

    expect(tracker.getState()).toBe('in');
  });

  test("sets state to 'reading' on resume", () => {
    const tracker = createTestTracker();
    tracker.holdBpm(90, 20);

    tracker.resumeTracking();
    tracker.holdBpm(90, 4);

    expect(tracker.getState()).toBe('reading');
  });
});

describe('signal', () => {
  test("sets state to 'noSignal' after 10 s without a reading", () => {
    const tracker = createTestTracker();
    tracker.holdBpm(90, 5);

    tracker.advanceTime(10);

    expect(tracker.getHeartRate()).toMatchObject({ state: 'noSignal', bpm: null });
  });

  test("sets state to 'reading' after a gap in which no tick ran", () => {
    const tracker = createTestTracker();
    tracker.holdBpm(90, 5);

    tracker.addReading(90, 60_000);

    expect(tracker.getState()).toBe('reading');
  });

  test.each([
    ['reading', 9],
    ['noSignal', 10],
  ])("has state '%s' %i s after a resume without a signal", (expectedState, durationSec) => {
    const tracker = createTestTracker();
    tracker.advanceTime(60);

    tracker.resumeTracking();
    tracker.advanceTime(durationSec);

    expect(tracker.getState()).toBe(expectedState);
  });

  test('reports the change over the last 10 s as trendBpm', () => {
    const tracker = createTestTracker();

    for (let bpm = 70; bpm <= 90; bpm++) tracker.holdBpm(bpm, 0);

    expect(tracker.getHeartRate().trendBpm).toBe(10);
  });
});

describe('upper limit', () => {
  test.each([
    ['in', 30, 100],
    ['in', 4, 101],
    ['aboveLimit', 5, 101],
  ])(
    "has state '%s' after %i s at %i bpm, for a limit of 100",
    (expectedState, durationSec, bpm) => {
      const tracker = createTestTracker({ upperLimitBpm: 100 });
      tracker.holdBpm(90, 5);

      tracker.holdBpm(bpm, durationSec);

      expect(tracker.getState()).toBe(expectedState);
    },
  );

  test.each([
    ['aboveLimit', 4, 110],
    ['high', 5, 110],
    ['in', 5, 95],
  ])("has state '%s' %i s after a return to %i bpm", (expectedState, durationSec, bpm) => {
    const tracker = createTestTracker({ upperLimitBpm: 110 });
    tracker.holdBpm(120, 5);

    tracker.holdBpm(bpm, durationSec);

    expect(tracker.getState()).toBe(expectedState);
  });

  test("keeps state 'aboveLimit' on resume", () => {
    const tracker = createTestTracker({ upperLimitBpm: 110 });
    tracker.holdBpm(120, 5);

    tracker.resumeTracking();

    expect(tracker.getState()).toBe('aboveLimit');
  });
});
