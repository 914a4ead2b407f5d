import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl } from '../renderApp';
import { renderRide } from '../rideActions';

async function pairStrapAndStartRide() {
  const app = await renderRide({ sensor: null });
  await app.advanceTime(1);
  await pressControl(/^Polar H10/);
  await app.sendBpm(108, 1);
  await pressControl('Start ride');
  return app;
}

test('opens Sensors and starts no ride on "Start ride" without a sensor', async () => {
  const app = await renderRide({ sensor: null });

  expect(screen.getByRole('heading', { name: 'Sensors' })).toBeVisible();
  expect(app.services.rideRecorder.store.getState().phase).toBe('idle');
});

test('shows no "Start ride" on Sensors before a sensor has connected', async () => {
  await renderRide({ sensor: null });

  expect(screen.queryByRole('button', { name: 'Start ride' })).toBeNull();
});

test('starts the ride from Sensors once a strap has connected', async () => {
  const app = await pairStrapAndStartRide();

  await app.advanceTime(5);

  expect(screen.getByText('In zone')).toBeVisible();
});

test('leaves no screen under a ride that started from Sensors', async () => {
  await pairStrapAndStartRide();

  expect(router.canGoBack()).toBe(false);
});
