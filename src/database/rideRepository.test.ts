import { buildHrSamples, buildLocationSamples, buildRide } from '../../test/builders';
import { createTestDevice } from '../../test/testDevice';

function buildSamples(durationSec) {
  return {
    hrSamples: buildHrSamples({ durationSec }),
    locationSamples: buildLocationSamples({ durationSec }),
  };
}

test('reads a ride back unchanged', async () => {
  const { rideRepository } = await createTestDevice();
  const ride = buildRide({
    note: `'); DROP TABLE rides; -- 🚲`,
    pauses: [{ startSec: 5, endSec: 9 }],
  });

  rideRepository.insertRide(ride);

  expect(rideRepository.findRide(ride.id)).toEqual(ride);
});

test('reads samples back unchanged', async () => {
  const { rideRepository } = await createTestDevice();
  const ride = buildRide();
  const samples = buildSamples(2500);
  samples.locationSamples[1] = { ...samples.locationSamples[1], speedMps: null, altitudeM: null };

  rideRepository.insertRide(ride, samples);

  expect({
    hrSamples: rideRepository.listHrSamples(ride.id),
    locationSamples: rideRepository.listLocationSamples(ride.id),
  }).toEqual(samples);
});

test('stores an altitude of NaN as null', async () => {
  const { rideRepository } = await createTestDevice();
  const ride = buildRide();
  const samples = buildSamples(1);
  samples.locationSamples[0].altitudeM = NaN;

  rideRepository.insertRide(ride, samples);

  expect(rideRepository.listLocationSamples(ride.id)[0].altitudeM).toBeNull();
});

test('deletes the samples of a deleted ride', async () => {
  const { client, rideRepository } = await createTestDevice();
  const ride = buildRide();
  rideRepository.insertRide(ride, buildSamples(3));

  rideRepository.deleteRide(ride.id);

  expect(client.exec('SELECT t FROM hr_samples UNION SELECT t FROM location_samples')).toEqual([]);
});

test('rolls back the ride changes when a sample insert fails', async () => {
  const { rideRepository } = await createTestDevice();
  const ride = buildRide({ movingSec: 3 });
  rideRepository.insertRide(ride, buildSamples(3));

  expect(() => rideRepository.updateRide(ride.id, { movingSec: 6 }, buildSamples(3))).toThrow();

  expect(rideRepository.findRide(ride.id).movingSec).toBe(3);
});

test('stores one riding hour in at most 300 KB', async () => {
  const { exportBytes, rideRepository } = await createTestDevice();

  rideRepository.insertRide(buildRide(), buildSamples(3600));

  expect(exportBytes().length).toBeLessThanOrEqual(300_000);
});

test('lists the saved rides of a range, both ends included', async () => {
  const { rideRepository } = await createTestDevice();
  for (const localDate of ['2027-05-12', '2027-05-09', '2027-05-10', '2027-05-13']) {
    rideRepository.insertRide(buildRide({ localDate }));
  }

  const rides = rideRepository.listSavedRides({ startDate: '2027-05-10', endDate: '2027-05-12' });

  expect(rides.map((ride) => ride.localDate)).toEqual(['2027-05-10', '2027-05-12']);
});

test('omits an unsaved ride from the saved rides', async () => {
  const { rideRepository } = await createTestDevice();

  rideRepository.insertRide(buildRide({ status: 'ended' }));

  expect(rideRepository.listSavedRides()).toEqual([]);
});

test('pages through rides that share a start time without skipping one', async () => {
  const { rideRepository } = await createTestDevice();
  for (const id of ['a', 'b', 'c']) rideRepository.insertRide(buildRide({ id }));

  const firstPage = rideRepository.listSavedRidePage({ pageSize: 2 });
  const secondPage = rideRepository.listSavedRidePage({ pageSize: 2, after: firstPage[1] });

  expect([...firstPage, ...secondPage].map((ride) => ride.id)).toEqual(['c', 'b', 'a']);
});
