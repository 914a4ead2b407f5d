import { render, screen } from '@testing-library/react-native';
import { buildRide } from '../test/builders';
import { pressControl, settleUi, TEST_APP_PROPS, installFakeTimers } from '../test/renderApp';
import { createConfiguredDevice } from '../test/testDevice';
import { AppLauncher } from './AppLauncher';
import { createLauncher } from './services/launcher';

// The real provider renders nothing until the native view has reported its insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function renderLauncher(device, openDatabase) {
  installFakeTimers();
  render(<AppLauncher launcher={createLauncher(device, openDatabase)} {...TEST_APP_PROPS} />);
  await settleUi();
}

test('opens Home on Retry after the database failed to open', async () => {
  const device = await createConfiguredDevice();
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(device.database);
  await renderLauncher(device, openDatabase);

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Start ride' })).toBeVisible();
});

test('keeps the rides when a migration fails', async () => {
  const device = await createConfiguredDevice({ rides: [buildRide()] });
  // The first migration runs again and fails on the existing tables.
  device.client.run('DELETE FROM __drizzle_migrations');

  await renderLauncher(device, async () => device.database);

  expect(screen.getByText('We can’t open your rides')).toBeVisible();
  expect(device.rideRepository.countSavedRides()).toBe(1);
});
