import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../renderApp';
import { endRide, renderRide } from '../rideActions';

/** The last flush before the kill is at second 120. */
async function relaunchDuringRide(downtimeSec = 60) {
  const app = await renderRide();
  await app.sendBpm(108, 127);
  return app.killAndRelaunch({ downtimeSec });
}

test('saves the partial ride up to the last flush', async () => {
  const { device } = await relaunchDuringRide();

  await pressControl('Save ride');

  expect(device.rideRepository.listSavedRides()).toMatchObject([{ movingSec: 120, avgHr: 108 }]);
});

test('discards the partial ride after a confirmation', async () => {
  const { device } = await relaunchDuringRide();

  await pressControl('Discard');
  await pressControl('Discard ride');

  expect(screen.getByRole('button', { name: 'Start ride' })).toBeVisible();
  expect(device.client.exec('SELECT id FROM rides')).toEqual([]);
});

test('continues the ride without counting the downtime', async () => {
  const app = await relaunchDuringRide(600);

  await pressControl('Continue ride');
  await app.sendBpm(108, 30);

  expect(screen.getByLabelText('Ride time, 2:30')).toBeVisible();
});

test('does not offer to continue after 30 minutes', async () => {
  await relaunchDuringRide(1800);

  expect(screen.getByText('Your ride is still here')).toBeVisible();
  expect(screen.queryByText('Continue ride')).toBeNull();
});

test('keeps the whole ride and its note after a kill on Summary', async () => {
  const app = await renderRide();
  await app.sendBpm(108, 127);
  await endRide();
  await fillField('Note', 'River loop');

  const { device } = await app.killAndRelaunch();
  await pressControl('Save ride');

  expect(device.rideRepository.listSavedRides()).toMatchObject([
    { movingSec: 127, note: 'River loop' },
  ]);
});
