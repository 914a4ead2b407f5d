import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl, type RenderedApp } from '../renderApp';
import { listCueKinds, renderRide } from '../rideActions';

/** Rides on the strap for 36 s, in zone from second 6. */
async function startRideInZone(platform?: 'ios') {
  const app = await renderRide({ platform });
  await app.sendBpm(108, 36);
  return app;
}

async function openSensors() {
  await pressControl(/^Sensor, /);
}

function setBluetoothPower({ device }: RenderedApp, isOn: boolean) {
  act(() => {
    device.strapScanner.setAccess(isOn ? 'granted' : 'poweredOff');
    device.strapSource.connectionMode = isOn ? 'succeed' : 'fail';
    if (!isOn) device.strapSource.dropConnection();
  });
}

describe('switching source', () => {
  test('continues the ride on another strap', async () => {
    const app = await startRideInZone();
    await openSensors();
    await app.advanceTime(1);

    await pressControl(/^TICKR 4A2F/);
    await app.advanceTime(9);
    await pressControl('Back to ride');

    expect(screen.getByRole('button', { name: 'Sensor, TICKR 4A2F' })).toBeVisible();
    expect(screen.getByLabelText('Time in zone, 0:40')).toBeVisible();
  });

  test("coaches by the watch's readings after Watch setup", async () => {
    const app = await startRideInZone('ios');
    app.device.watch.source.setBpm(130);
    await openSensors();
    await pressControl(/^Watch/);

    await pressControl('Open the watch app');
    await app.advanceTime(1);
    await pressControl('Back to ride');
    await app.advanceTime(30);

    expect(screen.getByText('High')).toBeVisible();
    expect(app.device.watch.connection.sentCues).toEqual(['high']);
  });

  test("coaches by the strap's readings while Watch setup waits", async () => {
    const app = await startRideInZone('ios');
    await openSensors();
    await pressControl(/^Watch/);

    await app.sendBpm(130, 30);

    expect(listCueKinds(app)).toEqual(['high']);
  });

  test('closes Sensors on "Back to ride"', async () => {
    await startRideInZone();
    await openSensors();

    await pressControl('Back to ride');

    expect(router.canGoBack()).toBe(false);
  });

  test('shows no "Forget sensor"', async () => {
    await startRideInZone();

    await openSensors();

    expect(screen.queryByRole('button', { name: 'Forget sensor' })).toBeNull();
  });
});

describe('Bluetooth switched off', () => {
  test('shows "No signal" after 10 s', async () => {
    const app = await startRideInZone();

    setBluetoothPower(app, false);
    await app.advanceTime(10);

    expect(screen.getByText('No signal')).toBeVisible();
  });

  test('shows the cause on Sensors', async () => {
    const app = await startRideInZone();

    setBluetoothPower(app, false);
    await openSensors();

    expect(screen.getByText(/^Bluetooth is off/)).toBeVisible();
  });

  test('restores the signal within one retry after it is switched on', async () => {
    const app = await startRideInZone();
    setBluetoothPower(app, false);
    await app.advanceTime(40);

    setBluetoothPower(app, true);
    await app.advanceTime(6);

    expect(listCueKinds(app)).toEqual(['signalLost', 'signalRestored']);
  });
});
