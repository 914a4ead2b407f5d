import { createFakeLogger } from '../../../dev/fakes/device';
import { createBleClientStub } from '../../../test/stubs/blePlx';
import { createTestClock, flushPromises } from '../../../test/stubs/time';
import { createIosBluetoothPermission } from './bluetoothPermission';
import { createBluetoothRadio } from './bluetoothRadio';
import { ANDROID_MIN_SCAN_INTERVAL_MS, createStrapScanner } from './strapScanner';

const DEVICE = { id: 'strap-1', localName: 'Polar H10', name: null, rssi: -60 };

function createFixture({ permissionStatus = 'granted', minScanIntervalMs = 0 } = {}) {
  const client = createBleClientStub();
  const createClient = jest.fn(() => client);
  const clock = createTestClock();
  const radio = createBluetoothRadio(createClient);
  const scanner = createStrapScanner({
    clock,
    logger: createFakeLogger(),
    minScanIntervalMs,
    permission: createIosBluetoothPermission(
      { getBluetoothPermission: () => permissionStatus },
      radio,
    ),
    radio,
  });
  const listener = { onStrapFound: jest.fn(), onError: jest.fn() };
  return { client, clock, createClient, listener, scanner };
}

describe('access', () => {
  test('is read and observed without creating the client, which would prompt on iOS', async () => {
    const { createClient, scanner } = createFixture({ permissionStatus: 'undetermined' });

    scanner.subscribeToAccess(jest.fn());

    expect(await scanner.getAccess()).toBe('undetermined');
    expect(createClient).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'PoweredOn'],
    ['denied', 'Unauthorized'],
    ['poweredOff', 'PoweredOff'],
    ['unsupported', 'Unsupported'],
  ])("is '%s' when the iOS prompt ends in state %s", async (expectedAccess, state) => {
    const { client, scanner } = createFixture({ permissionStatus: 'undetermined' });
    client.setState('Unknown');

    const access = scanner.requestAccess();
    await flushPromises();
    client.setState(state);

    expect(await access).toBe(expectedAccess);
  });

  test('is reported when the radio is switched off', async () => {
    const { client, scanner } = createFixture();
    const onAccess = jest.fn();
    scanner.subscribeToAccess(onAccess);
    await scanner.getAccess();

    client.setState('PoweredOff');
    await flushPromises();

    expect(onAccess.mock.calls).toEqual([['poweredOff']]);
  });
});

describe('startScan', () => {
  test('filters by the Heart Rate service', () => {
    const { client, listener, scanner } = createFixture();

    scanner.startScan(listener);

    expect(client.startDeviceScan.mock.lastCall[0]).toEqual(['180d']);
  });

  test.each([
    ['a named sensor', {}, { id: 'strap-1', name: 'Polar H10', rssiDbm: -60 }],
    ['a sensor without a name', { localName: null }, { name: 'Heart-rate sensor' }],
    ['an unavailable signal strength', { rssi: 127 }, { rssiDbm: null }],
  ])('reports %s', (_description, overrides, expectedStrap) => {
    const { client, listener, scanner } = createFixture();
    scanner.startScan(listener);

    client.sendAdvertisement({ ...DEVICE, ...overrides });

    expect(listener.onStrapFound).toHaveBeenCalledWith(expect.objectContaining(expectedStrap));
  });

  test('reports a sensor that is already connected to the phone', async () => {
    const { client, listener, scanner } = createFixture();
    client.systemConnectedDevices = [{ id: 'strap-2', localName: null, name: 'TICKR', rssi: null }];

    scanner.startScan(listener);
    await flushPromises();

    expect(listener.onStrapFound).toHaveBeenCalledWith({
      id: 'strap-2',
      name: 'TICKR',
      rssiDbm: null,
    });
  });

  test('stops after reporting an error', () => {
    const { client, listener, scanner } = createFixture();
    const error = new Error('BluetoothLE is powered off');
    scanner.startScan(listener);

    client.failScan(error);

    expect(listener.onError.mock.calls).toEqual([[error]]);
    expect(client.getScanListenerCount()).toBe(0);
  });

  test('leaves no listener after a second scan has replaced the first and stopped', () => {
    const { client, listener, scanner } = createFixture();
    scanner.startScan(listener);
    const stopSecondScan = scanner.startScan(listener);

    stopSecondScan();

    expect(client.getScanListenerCount()).toBe(0);
  });

  test('keeps scanning when a replaced scan is stopped', () => {
    const { client, listener, scanner } = createFixture();
    const stopFirstScan = scanner.startScan(listener);
    scanner.startScan(listener);

    stopFirstScan();

    expect(client.getScanListenerCount()).toBe(1);
  });

  test.each([
    [6, 1],
    [7, 2],
  ])(
    'on Android, %i s after two requests has started %i scans',
    async (elapsedSec, expectedCount) => {
      const { client, clock, listener, scanner } = createFixture({
        minScanIntervalMs: ANDROID_MIN_SCAN_INTERVAL_MS,
      });
      scanner.startScan(listener);
      scanner.startScan(listener);

      await clock.advanceTime(elapsedSec);

      expect(client.startDeviceScan).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('never starts a delayed scan that was stopped', async () => {
    const { client, clock, listener, scanner } = createFixture({ minScanIntervalMs: 7000 });
    scanner.startScan(listener);
    const stopDelayedScan = scanner.startScan(listener);

    stopDelayedScan();
    await clock.advanceTime(7);

    expect(client.startDeviceScan).toHaveBeenCalledTimes(1);
  });
});
