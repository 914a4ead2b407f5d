import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../renderApp';
import { endRide } from '../rideActions';
import { createConfiguredDevice } from '../testDevice';

async function recordRideAfterDenyingLocation() {
  const app = await renderApp(await createConfiguredDevice());
  app.device.locationSource.access = 'undetermined';
  app.device.locationSource.promptResult = 'denied';
  await pressControl('Start ride');
  await pressControl('Continue');
  await app.sendBpm(108, 120);
  return app;
}

test('shows a dash for speed and distance during the ride', async () => {
  await recordRideAfterDenyingLocation();

  expect(screen.getByLabelText(/^Speed/)).toHaveTextContent('Speed—');
  expect(screen.getByLabelText(/^Distance/)).toHaveTextContent('Distance—');
});

test('shows a dash for distance on Summary', async () => {
  await recordRideAfterDenyingLocation();

  await endRide();

  expect(screen.getByLabelText(/^Distance/)).toHaveTextContent('Distance—');
});

test('saves the ride with heart rate and without distance', async () => {
  const { device } = await recordRideAfterDenyingLocation();
  await endRide();

  await pressControl('Save ride');

  expect(device.rideRepository.listSavedRides()).toMatchObject([{ avgHr: 108, distanceM: null }]);
});
