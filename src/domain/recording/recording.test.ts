import { buildHrSamples, buildRide } from '../../../test/builders';
import { buildFix } from '../../../test/rideBuilders';
import { createRecording } from './recording';

/** Zone 1 is 83–100, the target is 100–116, zone 3 is 116–133, and zone 5 ends at 166. */
function createTestRecording({ pauses = [], hrSamples = [], locationSamples = [] } = {}) {
  return createRecording(buildRide({ pauses }), { hrSamples, locationSamples });
}

function calculateHrTotals(bpmBySec) {
  const hrSamples = Object.entries(bpmBySec).map(([t, bpm]) => ({
    t: Number(t),
    bpm,
    state: 'in',
  }));
  return createTestRecording({ hrSamples }).getTotals(100);
}

function calculateDistance(locationSamples, pauses = []) {
  return createTestRecording({ locationSamples, pauses }).getTotals(100).distanceM;
}

describe('heart rate', () => {
  test('counts an interval toward the state at its start', () => {
    const hrSamples = [
      { t: 0, bpm: 90, state: 'low' },
      { t: 1, bpm: 108, state: 'in' },
      { t: 3, bpm: 130, state: 'high' },
      { t: 6, bpm: 108, state: 'in' },
    ];

    const totals = createTestRecording({ hrSamples }).getTotals(6);

    expect(totals).toMatchObject({ secLow: 1, secInTarget: 2, secHigh: 3 });
  });

  test('caps an interval at 5 s', () => {
    expect(calculateHrTotals({ 0: 108, 60: 108 }).secInTarget).toBe(5);
  });

  test.each([
    [83, 'z1'],
    [100, 'z2'],
    [116, 'z2'],
    [117, 'z3'],
    [133, 'z4'],
    [190, 'z5'],
  ])('counts %i bpm toward %s, whatever the state', (bpm, expectedZone) => {
    expect(calculateHrTotals({ 0: bpm, 2: 108 }).secInZone[expectedZone]).toBe(2);
  });

  test('counts 82 bpm as below zone 1', () => {
    expect(calculateHrTotals({ 0: 82, 2: 108 }).secBelowZones).toBe(2);
  });

  test('weights avgHr by time', () => {
    expect(calculateHrTotals({ 0: 100, 4: 120, 5: 120 }).avgHr).toBe(104);
  });

  test.each([
    [102, [100, 133, 102]],
    [132, [100, 132, 102]],
    [180, [100, 180, 180, 100]],
    [101, [220, 100, 101]],
    [101, [100, 101, 220]],
    [95, [95]],
  ])('sets maxHr to %i for the readings %j', (expectedMaxHr, bpms) => {
    expect(calculateHrTotals(bpms).maxHr).toBe(expectedMaxHr);
  });

  test('sets avgHr and maxHr to null without samples', () => {
    expect(calculateHrTotals([])).toMatchObject({ avgHr: null, maxHr: null });
  });

  test('rejects a second sample in the same second', () => {
    const hrSamples = buildHrSamples({ durationSec: 1 });

    expect(createTestRecording({ hrSamples }).addHrSample(hrSamples[0])).toBe(false);
  });
});

describe('distance', () => {
  test('is null without fixes', () => {
    expect(calculateDistance([])).toBeNull();
  });

  test.each([
    [20, 30],
    [0, 31],
    [0, 0],
    [0, -1],
  ])('is %i m when the second fix has accuracyM %i', (expectedDistanceM, accuracyM) => {
    const fixes = [buildFix(0, 0), buildFix(1, 20, { accuracyM })];

    expect(calculateDistance(fixes)).toBeCloseTo(expectedDistanceM);
  });

  test('drops a jump above 25 m/s and measures on from the last accepted fix', () => {
    expect(calculateDistance([buildFix(0, 0), buildFix(1, 26), buildFix(2, 10)])).toBeCloseTo(10);
  });

  test('makes the fifth rejected fix the reference', () => {
    const fixes = [1, 2, 3, 4, 5, 6, 7].map((t) => buildFix(t, t * 5));

    expect(calculateDistance([buildFix(0, 0, { lat: 0 }), ...fixes])).toBeCloseTo(10);
  });

  test('ignores drift under 30 m at a reported speed under 0.5 m/s', () => {
    const fixes = [0, 12, 29, 8, -10].map((northM, t) => buildFix(t, northM, { speedMps: 0.4 }));

    expect(calculateDistance(fixes)).toBe(0);
  });

  test('drops a jump after a long stop', () => {
    const stoppedFixes = [0, 60].map((t) => buildFix(t, 0, { speedMps: 0 }));

    expect(calculateDistance([...stoppedFixes, buildFix(61, 200)])).toBe(0);
  });

  test('accrues when the phone always reports speed 0', () => {
    const fixes = [0, 16, 32, 48, 64].map((northM, t) => buildFix(t, northM, { speedMps: 0 }));

    expect(calculateDistance(fixes)).toBeCloseTo(64);
  });

  test('ignores repeated fixes', () => {
    const fixes = [buildFix(0, 0), buildFix(1, 5), buildFix(2, 10)];

    expect(calculateDistance([...fixes, ...fixes])).toBeCloseTo(10);
  });

  test('excludes travel during a pause', () => {
    const fixes = [0, 10, 15, 21, 30].map((t) => buildFix(t, t * 5));

    expect(calculateDistance(fixes, [{ startSec: 10, endSec: 20 }])).toBeCloseTo(95);
  });

  test('includes a fix from before a pause that arrives during it', () => {
    const recording = createTestRecording({ locationSamples: [buildFix(0, 0)] });
    recording.startPause(10);

    recording.addLocationSample(buildFix(9, 45));

    expect(recording.getTotals(60).distanceM).toBeCloseTo(45);
  });
});

describe('pauses', () => {
  test('excludes closed and open pauses from movingSec', () => {
    const recording = createTestRecording({ pauses: [{ startSec: 10, endSec: 25 }] });

    recording.startPause(40);

    expect(recording.getTotals(100).movingSec).toBe(25);
  });

  test('does not count a sample interval that spans a pause', () => {
    const hrSamples = [10, 12].map((t) => ({ t, bpm: 108, state: 'in' }));

    const recording = createTestRecording({ hrSamples, pauses: [{ startSec: 10, endSec: 12 }] });

    expect(recording.getTotals(12).secInTarget).toBe(0);
  });

  test('rejects a heart-rate sample during a pause', () => {
    const recording = createTestRecording();

    recording.startPause(10);

    expect(recording.addHrSample({ t: 11, bpm: 108, state: 'none' })).toBe(false);
  });

  test('omits a pause that ends in the second in which it started', () => {
    const recording = createTestRecording();

    recording.startPause(10);
    recording.endPause(10);

    expect(recording.listPauses(20)).toEqual([]);
  });
});
