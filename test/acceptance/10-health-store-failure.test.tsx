import { screen } from '@testing-library/react-native';
import { pressControl } from '../renderApp';
import { endRide, renderRide } from '../rideActions';

const RIDE_ROW_NAME = /9:00 · 2 min/;

async function saveRideWithPermissionRevoked() {
  const app = await renderRide({ profile: { healthSaveOn: true } });
  app.device.healthStore.result = 'denied';
  await app.sendBpm(108, 120);
  await endRide();
  await pressControl('Save ride');
  return app.device;
}

test("saves the ride locally with healthSyncState 'failed'", async () => {
  const { rideRepository } = await saveRideWithPermissionRevoked();

  expect(rideRepository.listSavedRides()).toMatchObject([
    { movingSec: 120, healthSyncState: 'failed' },
  ]);
});

test('shows the failure in History', async () => {
  const { healthStore } = await saveRideWithPermissionRevoked();

  expect(screen.getByText(`Not saved to ${healthStore.displayName}`)).toBeVisible();
});

test('shows the retry control in Ride detail', async () => {
  await saveRideWithPermissionRevoked();

  await pressControl(RIDE_ROW_NAME);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('succeeds on a retry after the permission is granted', async () => {
  const { healthStore } = await saveRideWithPermissionRevoked();
  await pressControl(RIDE_ROW_NAME);
  healthStore.result = 'success';

  await pressControl('Try again');

  expect(screen.getByText(`Saved to ${healthStore.displayName}`)).toBeVisible();
});
