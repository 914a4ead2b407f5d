import { createConfiguredDevice, createTestDevice } from '../../test/testDevice';
import { createServices } from './createServices';

test('requests location and notifications on a new install', async () => {
  const device = await createTestDevice();

  await createServices(device).ridePermissions.requestPermissions();

  expect([device.locationSource.access, device.notifier.permission]).toEqual([
    'granted',
    'granted',
  ]);
});

test('has no pending prompt after a denial', async () => {
  const device = await createConfiguredDevice();
  device.locationSource.access = 'denied';

  expect(await createServices(device).ridePermissions.hasPendingPrompt()).toBe(false);
});

test('offers the notification prompt only once', async () => {
  const device = await createTestDevice();
  device.notifier.promptResult = 'undetermined';
  const { ridePermissions } = createServices(device);

  await ridePermissions.requestPermissions();

  expect(await ridePermissions.hasPendingPrompt()).toBe(false);
});

test('resolves when a permission request rejects', async () => {
  const device = await createTestDevice();
  device.locationSource.requestAccess = () => Promise.reject(new Error('No activity'));

  await expect(
    createServices(device).ridePermissions.requestPermissions(),
  ).resolves.toBeUndefined();
});
