import { buildConditions } from '../../../test/rideBuilders';
import { PROFILE_DEFAULTS } from '../profile';
import { createCueState, selectCue } from './cueSelection';

const REDUCED = { cueFrequency: 'reduced' };
const LOW = { state: 'low' };
const IN = { state: 'in' };
const HIGH = { state: 'high' };
const ABOVE_LIMIT = { state: 'aboveLimit' };
const NO_SIGNAL = { state: 'noSignal' };
const WARMING_UP = { state: 'low', secInTarget: 0 };
const PAUSED = { isPaused: true, isStopped: true };

/** Each key of `timeline` is the second from which its conditions hold. Returns `second kind` pairs. */
function listCues(timeline, endSec, settings = {}) {
  const cues = [];
  let state = createCueState(buildConditions());
  let overrides = {};
  for (let nowSec = 0; nowSec <= endSec; nowSec++) {
    overrides = timeline[nowSec] ?? overrides;
    const conditions = buildConditions({ ...overrides, nowSec });
    const selection = selectCue(state, conditions, { ...PROFILE_DEFAULTS, ...settings });
    state = selection.state;
    if (selection.kind) cues.push(`${nowSec} ${selection.kind}`);
  }
  return cues;
}

describe('standard frequency', () => {
  test("plays 'low' on the change and every repeatSec", () => {
    expect(listCues({ 10: LOW }, 140)).toEqual(['10 low', '70 low', '130 low']);
  });

  test("plays 'high' on the change and every repeatSec", () => {
    expect(listCues({ 0: HIGH }, 70, { repeatSec: 30 })).toEqual(['0 high', '30 high', '60 high']);
  });

  test("plays 'inZone' once on the return", () => {
    expect(listCues({ 0: HIGH, 20: IN }, 200)).toEqual(['0 high', '20 inZone']);
  });

  test("omits 'inZone' when the state that ended had no cue", () => {
    expect(listCues({ 0: HIGH, 10: { ...LOW, isStopped: true }, 20: IN }, 60)).toEqual(['0 high']);
  });

  test("delays 'low' until 30 s after the last stopped second", () => {
    expect(listCues({ 0: { ...LOW, isStopped: true }, 101: LOW }, 140)).toEqual(['130 low']);
  });

  test("delays 'low' until a descent ends", () => {
    expect(listCues({ 0: { ...LOW, isDescending: true }, 45: LOW }, 60)).toEqual(['45 low']);
  });

  test("replaces 'low' with one 'warmUp' for 5 minutes", () => {
    expect(listCues({ 5: WARMING_UP }, 310)).toEqual(['5 warmUp', '300 low']);
  });

  test("does not repeat 'warmUp' in a second low episode", () => {
    const timeline = { 0: WARMING_UP, 20: { state: 'reading' }, 25: WARMING_UP };

    expect(listCues(timeline, 100)).toEqual(['0 warmUp']);
  });

  test("plays 'inZone' after 'warmUp'", () => {
    expect(listCues({ 0: WARMING_UP, 90: IN }, 100)).toEqual(['0 warmUp', '90 inZone']);
  });

  test('plays each signal cue once', () => {
    const timeline = { 10: NO_SIGNAL, 100: { state: 'reading' }, 105: IN };

    expect(listCues(timeline, 200)).toEqual(['10 signalLost', '100 signalRestored']);
  });
});

describe('reduced frequency', () => {
  test("plays 'low' after 30 s, then after 2 and every 4 repeat intervals", () => {
    expect(listCues({ 0: LOW }, 700, REDUCED)).toEqual(['30 low', '150 low', '390 low', '630 low']);
  });

  test("repeats 'high' after 1, then every 2 repeat intervals", () => {
    expect(listCues({ 0: HIGH }, 299, REDUCED)).toEqual(['0 high', '60 high', '180 high']);
  });

  test("delays 'low' while bpm rises by 2", () => {
    const timeline = { 0: { ...LOW, trendBpm: 2 }, 50: { ...LOW, trendBpm: 1 } };

    expect(listCues(timeline, 60, REDUCED)).toEqual(['50 low']);
  });

  test("delays a repeat of 'high' while bpm falls by 2", () => {
    const timeline = { 0: { ...HIGH, trendBpm: -2 }, 80: { ...HIGH, trendBpm: -1 } };

    expect(listCues(timeline, 90, REDUCED)).toEqual(['0 high', '80 high']);
  });

  test.each([{ isStopped: true }, { isDescending: true }, { secInTarget: 0 }, { trendBpm: -9 }])(
    "does not delay the first 'high' for %j",
    (overrides) => {
      expect(listCues({ 0: { ...HIGH, ...overrides } }, 10, REDUCED)).toEqual(['0 high']);
    },
  );
});

describe('upper limit', () => {
  test("plays 'upperLimit' instead of 'high', every 30 s", () => {
    expect(listCues({ 0: ABOVE_LIMIT }, 59, REDUCED)).toEqual(['0 upperLimit', '30 upperLimit']);
  });

  test("plays 'upperLimit' right after 'high'", () => {
    expect(listCues({ 0: HIGH, 2: ABOVE_LIMIT }, 10)).toEqual(['0 high', '2 upperLimit']);
  });

  test("repeats 'high' repeatSec after the last 'upperLimit'", () => {
    expect(listCues({ 0: ABOVE_LIMIT, 20: HIGH }, 70)).toEqual(['0 upperLimit', '60 high']);
  });

  test("plays 'upperLimit' during a pause", () => {
    const timeline = { 0: PAUSED, 10: { ...PAUSED, ...ABOVE_LIMIT } };

    expect(listCues(timeline, 45)).toEqual(['0 paused', '10 upperLimit', '40 upperLimit']);
  });

  test("plays 'upperLimit' again right after a resume", () => {
    const timeline = { 0: { ...PAUSED, ...ABOVE_LIMIT }, 10: ABOVE_LIMIT };

    expect(listCues(timeline, 20).slice(-2)).toEqual(['10 resumed', '11 upperLimit']);
  });

  test("plays 'upperLimit' while muted", () => {
    expect(listCues({ 0: { ...ABOVE_LIMIT, isMuted: true } }, 10)).toEqual(['0 upperLimit']);
  });
});

describe('mute and medication', () => {
  test.each([LOW, HIGH, NO_SIGNAL, PAUSED, { secToGoal: 0 }])(
    'mutes the cue of %j',
    (overrides) => {
      expect(listCues({ 0: { ...overrides, isMuted: true } }, 100)).toEqual([]);
    },
  );

  test("plays 'high' on unmuting in that state", () => {
    expect(listCues({ 0: { ...HIGH, isMuted: true }, 20: HIGH }, 30)).toEqual(['20 high']);
  });

  test('does not announce on unmuting a goal that was met while muted', () => {
    expect(listCues({ 0: { secToGoal: 0, isMuted: true }, 20: { secToGoal: 0 } }, 30)).toEqual([]);
  });

  test("plays only 'high' when canPromptForEffort is false", () => {
    const medicated = { canPromptForEffort: false };
    const timeline = { 0: { ...WARMING_UP, ...medicated }, 400: { ...HIGH, ...medicated } };

    expect(listCues(timeline, 410)).toEqual(['400 high']);
  });
});

describe('pause', () => {
  test('announces the pause and the resume', () => {
    expect(listCues({ 10: PAUSED, 90: IN }, 100)).toEqual(['10 paused', '90 resumed']);
  });

  test.each([LOW, HIGH, NO_SIGNAL])('silences the cue of %j', (overrides) => {
    const timeline = { 0: { ...overrides, isPaused: true, speedMps: null } };

    expect(listCues(timeline, 100)).toEqual(['0 paused']);
  });

  test("omits 'signalRestored' when the signal returns during the pause", () => {
    const timeline = { 0: NO_SIGNAL, 10: PAUSED, 20: IN };

    expect(listCues(timeline, 30)).toEqual(['0 signalLost', '10 paused', '20 resumed']);
  });

  test('reminds once after 30 s of uninterrupted movement', () => {
    const timeline = { 0: { isPaused: true }, 20: PAUSED, 25: { isPaused: true } };

    expect(listCues(timeline, 200)).toEqual(['0 paused', '55 movingWhilePaused']);
  });

  test('reminds again in the next pause', () => {
    const timeline = { 0: { isPaused: true }, 40: IN, 50: { isPaused: true } };

    expect(listCues(timeline, 100)).toContain('80 movingWhilePaused');
  });
});

describe('progress', () => {
  test('announces the goal once', () => {
    expect(listCues({ 40: { secToGoal: 0 } }, 100)).toEqual(['40 goalMet']);
  });

  test('gives an update every spokenUpdateMin minutes', () => {
    expect(listCues({}, 700, { spokenUpdateMin: 5 })).toEqual(['300 update', '600 update']);
  });

  test("plays 'high' before an update that is due in the same second", () => {
    expect(listCues({ 300: HIGH }, 310, { spokenUpdateMin: 5 })).toEqual([
      '300 high',
      '301 update',
    ]);
  });
});
