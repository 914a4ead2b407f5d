import range from 'lodash/range';
import { buildHrSamples, buildRide } from '../../../test/builders';
import { buildFix } from '../../../test/rideBuilders';
import type { LocationSample } from '../ride';
import { splitIntoLaps } from './laps';

const PAUSED_RIDE = buildRide({
  startedAtMs: 0,
  endedAtMs: 50_000,
  pauses: [{ startSec: 10, endSec: 30 }],
});
/** 50 m, then 500 m during the pause, then 30 m. */
const FIXES = [buildFix(0, 0), buildFix(10, 50), buildFix(31, 550), buildFix(50, 580)];

function listTrackpoints(locationSamples: LocationSample[]) {
  return splitIntoLaps(PAUSED_RIDE, { hrSamples: [], locationSamples }).flatMap(
    (lap) => lap.trackpoints,
  );
}

test('calculates the heart rates of each lap from its own samples', () => {
  const hrSamples = [
    ...buildHrSamples({ durationSec: 11, bpm: 100 }),
    ...buildHrSamples({ startSec: 30, durationSec: 10, bpm: 110 }),
    ...buildHrSamples({ startSec: 40, durationSec: 11, bpm: 120 }),
  ];

  expect(splitIntoLaps(PAUSED_RIDE, { hrSamples, locationSamples: [] })).toMatchObject([
    { avgHr: 100, maxHr: 100 },
    { avgHr: 115, maxHr: 120 },
  ]);
});

test('adds no distance for travel during a pause', () => {
  const laps = splitIntoLaps(PAUSED_RIDE, { hrSamples: [], locationSamples: FIXES });

  expect(laps.map((lap) => Math.round(lap.distanceM))).toEqual([50, 30]);
});

test('accumulates the distance of trackpoints across laps', () => {
  const distancesM = listTrackpoints(FIXES).map(({ position }) => Math.round(position.distanceM));

  expect(distancesM).toEqual([0, 50, 50, 80]);
});

test('omits a fix that jumps away from the route', () => {
  const fixes = [buildFix(0, 0), buildFix(1, 5), buildFix(2, 900), buildFix(3, 15)];

  expect(listTrackpoints(fixes).map(({ t }) => t)).toEqual([0, 1, 3]);
});

test('omits a first fix at latitude 0 that the following fixes contradict', () => {
  const fixes = [buildFix(0, 0, { lat: 0 }), ...range(1, 8).map((t) => buildFix(t, 5 * t))];

  expect(listTrackpoints(fixes).map(({ t }) => t)).toEqual([5, 6, 7]);
});

test('merges heart rates and fixes in time order, without filling gaps', () => {
  const hrSamples = buildHrSamples({ startSec: 9, durationSec: 2 });
  const locationSamples = [buildFix(2, 0), buildFix(9, 35)];

  const [lap] = splitIntoLaps(PAUSED_RIDE, { hrSamples, locationSamples });

  expect(lap.trackpoints).toMatchObject([
    { t: 2, bpm: null, position: { t: 2 } },
    { t: 9, bpm: 108, position: { t: 9 } },
    { t: 10, bpm: 108, position: null },
  ]);
});
