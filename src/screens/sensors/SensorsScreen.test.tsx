import { act, screen } from '@testing-library/react-native';
import { TEST_STRAP } from '../../../test/builders';
import { openPath, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';
import type { BluetoothAccess } from '../../domain/access';
import type { SensorIdentity } from '../../domain/sensor';

interface SensorsOptions {
  access?: BluetoothAccess;
  sensor?: SensorIdentity | null;
}

async function openSensors({ access = 'granted', sensor = null }: SensorsOptions = {}) {
  const device = await createConfiguredDevice({ sensor });
  device.strapScanner.setAccess(access);
  const app = await renderApp(device);
  await openPath('/sensors');
  return app;
}

describe('Bluetooth access', () => {
  test('lists straps after "Find my strap" and a granted prompt', async () => {
    const app = await openSensors({ access: 'undetermined' });

    await pressControl('Find my strap');
    await app.advanceTime(1);

    expect(screen.getByRole('button', { name: /^Polar H10/ })).toHaveTextContent(/Strong signal/);
  });

  test.each([
    ['denied', 'app'],
    ['poweredOff', 'bluetooth'],
    ['locationOff', 'location'],
  ] as const)("opens for access '%s' the settings page '%s'", async (access, expectedPage) => {
    const app = await openSensors({ access });

    await pressControl('Open phone settings');

    expect(app.device.systemSettings.openedPages).toEqual([expectedPage]);
  });

  test.each(['undetermined', 'denied', 'poweredOff', 'unsupported'] as const)(
    "shows the Watch entry for access '%s'",
    async (access) => {
      await openSensors({ access });

      expect(screen.getByRole('button', { name: /^Watch/ })).toBeVisible();
    },
  );

  test('hides the found straps when Bluetooth is switched off', async () => {
    const app = await openSensors();
    await app.advanceTime(1);

    act(() => app.device.strapScanner.setAccess('poweredOff'));

    expect(screen.queryByText('Polar H10')).toBeNull();
  });
});

describe('scan', () => {
  test('shows advice after 15 s without a strap', async () => {
    const app = await openSensors();
    app.device.strapScanner.nearbyStraps = [];

    await app.advanceTime(15);

    expect(screen.getByText('No straps found yet')).toBeVisible();
  });

  test('restarts on "Search again" after a failure', async () => {
    const app = await openSensors();
    app.device.strapScanner.isFailing = true;
    await app.advanceTime(1);
    app.device.strapScanner.isFailing = false;

    await pressControl('Search again');
    await app.advanceTime(1);

    expect(screen.getByText('Polar H10')).toBeVisible();
  });

  test.each(['Back', 'Watch'])('stops on "%s"', async (buttonName) => {
    const app = await openSensors();

    await pressControl(buttonName);

    expect(app.device.strapScanner.activeScanCount).toBe(0);
  });

  test('starts each visit without the previous results', async () => {
    const app = await openSensors();
    await app.advanceTime(1);

    await pressControl('Back');
    await openPath('/sensors');

    expect(screen.getByText('Looking for your strap')).toBeVisible();
  });
});

describe('pairing', () => {
  test('keeps the picked strap after a relaunch', async () => {
    const app = await openSensors();
    await app.advanceTime(1);

    await pressControl(/^TICKR 4A2F/);
    await app.advanceTime(1);
    await app.killAndRelaunch();

    expect(screen.getByRole('button', { name: 'TICKR 4A2F, Connecting…' })).toBeVisible();
  });

  test('connects on a second press after a failure', async () => {
    const app = await openSensors();
    await app.advanceTime(1);
    await pressControl(/^Polar H10/);
    act(() => app.device.strapSource.dropConnection());

    await pressControl(/Couldn’t connect/);
    await app.advanceTime(1);

    expect(screen.getByText('Connected')).toBeVisible();
  });

  test('does not connect after "Stop connecting"', async () => {
    const app = await openSensors();
    await app.advanceTime(1);
    await pressControl(/^Polar H10/);

    await pressControl('Stop connecting');
    await app.advanceTime(1);

    expect(app.device.strapSource.isConnected()).toBe(false);
  });

  test('warns when the strap cannot be saved', async () => {
    const app = await openSensors();
    await app.advanceTime(1);
    app.device.setDiskFull(true);

    await pressControl(/^Polar H10/);
    await app.advanceTime(1);

    expect(screen.getByText(/couldn’t save this sensor/)).toBeVisible();
  });
});

describe('preferred sensor', () => {
  test('shows the live bpm', async () => {
    const app = await openSensors({ sensor: TEST_STRAP });

    await app.sendBpm(72, 1);

    expect(screen.getByLabelText('72 beats per minute')).toBeVisible();
  });

  test('warns at a batteryPercent of 20', async () => {
    const app = await openSensors({ sensor: TEST_STRAP });
    app.device.strapSource.batteryPercent = 20;

    await app.advanceTime(1);

    expect(screen.getByText(/battery is at 20%/)).toBeVisible();
  });

  test('shows "Not found" after a failed attempt', async () => {
    const app = await openSensors({ sensor: TEST_STRAP });
    app.device.strapSource.connectionMode = 'fail';

    await app.advanceTime(1);

    expect(screen.getByText('Not found')).toBeVisible();
  });

  test('is removed after a confirmed "Forget sensor"', async () => {
    await openSensors({ sensor: TEST_STRAP });

    await pressControl('Forget sensor');
    await pressControl('Forget sensor');
    await pressControl('Back');

    expect(screen.getByText('No sensor')).toBeVisible();
  });

  test('shows an error when it cannot be deleted', async () => {
    const app = await openSensors({ sensor: TEST_STRAP });
    app.device.setDiskFull(true);

    await pressControl('Forget sensor');
    await pressControl('Forget sensor');

    expect(screen.getByText(/couldn’t forget it/)).toBeVisible();
  });
});
