import { buildRide } from '../../../test/builders';
import { createBpmAxis, listTimeTicks } from './heartRateAxes';

test('includes the target band when every bpm is below it', () => {
  expect(createBpmAxis(buildRide(), [80, 85], 200).ticks).toEqual([116, 100, 83]);
});

test('omits a tick whose label would overlap another', () => {
  expect(createBpmAxis(buildRide(), [60, 170], 120).ticks).toEqual([116, 83, 149]);
});

test.each([
  [1, ['0 s']],
  [40, ['0', '15', '30 s']],
  [2700, ['0', '15', '30', '45 min']],
  [7200, ['0', '30', '60', '90', '120 min']],
  [86_400, ['0', '6', '12', '18', '24 h']],
])('labels the time axis of a ride of %i s', (durationSec, expectedLabels) => {
  expect(listTimeTicks(durationSec).map(({ label }) => label)).toEqual(expectedLabels);
});
