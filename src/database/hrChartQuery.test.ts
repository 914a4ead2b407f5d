import { buildHrSamples, buildRide } from '../../test/builders';
import { createTestDevice } from '../../test/testDevice';
import { splitIntoSegments, type HrPoint } from '../domain/hrChart';
import type { HrSample, Ride } from '../domain/ride';

async function queryPoints(ride: Ride, hrSamples: HrSample[]) {
  const { rideRepository } = await createTestDevice();
  const otherSamples = buildHrSamples({ durationSec: 100, bpm: 60 });
  rideRepository.insertRide(buildRide(), { hrSamples: otherSamples, locationSamples: [] });
  rideRepository.insertRide(ride, { hrSamples, locationSamples: [] });
  return rideRepository.listHrChartPoints(ride);
}

test('returns every sample of a short ride, and none of another ride', async () => {
  const points = await queryPoints(buildRide({ movingSec: 2 }), buildHrSamples({ durationSec: 3 }));

  expect(points).toEqual([0, 1, 2].map((t) => ({ t, bpm: 108 })));
});

test('returns no points for a ride without samples', async () => {
  expect(await queryPoints(buildRide({ maxHr: null }), [])).toEqual([]);
});

test('omits a spike above maxHr', async () => {
  const samples = buildHrSamples({ durationSec: 3 }).with(1, { t: 1, bpm: 200, state: 'in' });

  const points = await queryPoints(buildRide({ movingSec: 2, maxHr: 108 }), samples);

  expect(points.map(({ t }) => t)).toEqual([0, 2]);
});

describe('a 10-hour ride', () => {
  const ride = buildRide({ movingSec: 36_000, maxHr: 140 });
  let points: HrPoint[];

  beforeAll(async () => {
    const samples = buildHrSamples({ durationSec: 36_001 })
      .map((sample) => ({ ...sample, bpm: 100 + (sample.t % 13) }))
      .with(20_001, { t: 20_001, bpm: 140, state: 'in' })
      .with(20_002, { t: 20_002, bpm: 70, state: 'in' })
      .filter(({ t }) => t <= 5000 || t >= 5300);
    points = await queryPoints(ride, samples);
  });

  test('has at most 800 points', () => {
    expect(points.length).toBeLessThanOrEqual(800);
  });

  test('keeps a one-second maximum', () => {
    expect(points).toContainEqual({ t: 20_001, bpm: 140 });
  });

  test('keeps a one-second minimum', () => {
    expect(points).toContainEqual({ t: 20_002, bpm: 70 });
  });

  test('keeps the exact bounds of the ride and of a gap', () => {
    const bounds = splitIntoSegments(ride, points).map(
      (segment) => `${segment[0].t}-${segment.at(-1).t}`,
    );

    expect(bounds).toEqual(['0-5000', '5300-36000']);
  });
});
