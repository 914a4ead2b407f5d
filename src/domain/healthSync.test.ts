import { buildHrSamples } from '../../test/builders';
import { listHealthHeartRates } from './healthSync';

const RIDE = { startedAtMs: 1_000_000, endedAtMs: 1_012_000 };

function listTimesMs(timesSec: number[]) {
  const samples = timesSec.flatMap((startSec) => buildHrSamples({ startSec, durationSec: 1 }));
  return listHealthHeartRates(RIDE, samples).map(({ epochMs }) => epochMs);
}

test('keeps one sample per 5 s', () => {
  expect(listHealthHeartRates(RIDE, buildHrSamples({ durationSec: 12, bpm: 104 }))).toEqual([
    { epochMs: 1_000_000, bpm: 104 },
    { epochMs: 1_005_000, bpm: 104 },
    { epochMs: 1_010_000, bpm: 104 },
  ]);
});

test('measures the interval from the last kept sample', () => {
  expect(listTimesMs([4, 5, 8, 9])).toEqual([1_004_000, 1_009_000]);
});

test('omits a sample after endedAtMs', () => {
  expect(listTimesMs([0, 13])).toEqual([1_000_000]);
});
