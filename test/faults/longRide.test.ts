import { startTestRide } from '../testRide';

test('saves a ride that was left running for 24 hours', async () => {
  const { device, recorder, sendBpm } = await startTestRide();
  await sendBpm(108, 2 * 3600);
  device.locationSource.speedMps = 0;
  await sendBpm(null, 22 * 3600);

  recorder.endRide();
  recorder.saveRide('');

  // In zone from second 6 to the last sample, at second 7,200.
  expect(device.rideRepository.listSavedRides()).toMatchObject([
    { localDate: '2027-05-13', movingSec: 86_400, secInTarget: 7194, avgHr: 108 },
  ]);
});
