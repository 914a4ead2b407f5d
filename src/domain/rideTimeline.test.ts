import { buildRide } from '../../test/builders';
import { listActiveSpans } from './rideTimeline';

function listSpans(pauses: [number, number][]) {
  const ride = buildRide({
    startedAtMs: 0,
    endedAtMs: 100_000,
    pauses: pauses.map(([startSec, endSec]) => ({ startSec, endSec })),
  });
  return listActiveSpans(ride).map(({ startSec, endSec }) => `${startSec}-${endSec}`);
}

test('returns the whole ride without pauses', () => {
  expect(listSpans([])).toEqual(['0-100']);
});

test('splits the ride at a pause', () => {
  expect(listSpans([[20, 30]])).toEqual(['0-20', '30-100']);
});

test('returns no span after a pause that ends the ride', () => {
  expect(listSpans([[80, 100]])).toEqual(['0-80']);
});

test('returns one empty span for a ride that was paused throughout', () => {
  expect(listSpans([[0, 100]])).toEqual(['0-0']);
});
