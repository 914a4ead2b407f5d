import packageLock from '../../package-lock.json';
import { TEST_EPOCH_MS } from '../../test/builders';
import { createBleClientStub } from '../../test/stubs/blePlx';
import { createAndroidRideSupportStub } from '../../test/stubs/rideSupport';
import { flushPromises } from '../../test/stubs/time';
import { createConfiguredDevice } from '../../test/testDevice';
import { hrSamples } from '../database/schema';
import { createServices } from '../services/createServices';
import { createAndroidBluetoothPermission } from './bluetooth/bluetoothPermission';
import { createBluetoothRadio } from './bluetooth/bluetoothRadio';
import { createStrapSource } from './bluetooth/strapSource';
import { createAndroidClock } from './clock';

const IN_ZONE_PACKET = [0x00, 108];

beforeEach(() => jest.useFakeTimers({ now: TEST_EPOCH_MS }));
afterEach(() => jest.useRealTimers());

/**
 * Runs the services on Android's clock and strap adapters, and rides 10 s in zone with the screen
 * locked. No JavaScript timer ever fires: only native ticks and notifications arrive.
 */
async function startLockedRide() {
  const device = await createConfiguredDevice({ platform: 'android' });
  const client = createBleClientStub();
  const rideSupport = createAndroidRideSupportStub();
  const clock = createAndroidClock(rideSupport);
  const strapSource = createStrapSource({
    clock,
    logger: device.logger,
    permission: createAndroidBluetoothPermission({ apiLevel: 34, rideSupport }),
    radio: createBluetoothRadio(() => client),
    supportsPendingConnection: false,
  });

  async function advanceRide(durationSec, packet = null) {
    await flushPromises();
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      rideSupport.advanceOneSecond();
      if (packet) client.sendNotification(packet);
      await flushPromises();
    }
  }

  createServices({ ...device, clock, strapSource }).rideRecorder.startRide();
  await flushPromises();
  device.appLifecycle.setInForeground(false);
  await advanceRide(10, IN_ZONE_PACKET);
  client.connectToDevice.mockClear();

  return {
    advanceRide,
    client,
    countStoredSamples: () => device.database.select().from(hrSamples).all().length,
    listCueKinds: () => device.audioOutput.playedCues.map(({ kind }) => kind),
  };
}

// Timers stopped on Samsung despite a headless task: https://github.com/react/react-native/issues/56324
describe('without JavaScript timers', () => {
  test('plays the signal-lost cue after 10 s without a sample', async () => {
    const { advanceRide, listCueKinds } = await startLockedRide();

    await advanceRide(10);

    expect(listCueKinds()).toEqual(['signalLost']);
  });

  test('retries 5 s after a failed reconnection', async () => {
    const { advanceRide, client } = await startLockedRide();
    client.connectToDevice.mockRejectedValueOnce(new Error('GATT_ERROR (133)'));

    client.dropConnection();
    await advanceRide(5);

    expect(client.connectToDevice).toHaveBeenCalledTimes(2);
    expect(client.isConnected).toBe(true);
  });

  test('stores 30 samples in 30 s', async () => {
    const { advanceRide, countStoredSamples } = await startLockedRide();
    const initialCount = countStoredSamples();

    await advanceRide(30, IN_ZONE_PACKET);

    expect(countStoredSamples() - initialCount).toBe(30);
  });

  test('restores the signal after Bluetooth is switched off and on', async () => {
    const { advanceRide, client, listCueKinds } = await startLockedRide();

    client.setState('PoweredOff');
    await advanceRide(20);
    client.setState('PoweredOn');
    await advanceRide(6, IN_ZONE_PACKET);

    expect(listCueKinds()).toEqual(['signalLost', 'signalRestored']);
  });
});

// Android crashed on such a disconnect: https://github.com/dotintent/react-native-ble-plx/issues/1303
describe('a disconnect while monitoring', () => {
  test('is handled by react-native-ble-plx 3.5.1, which contains the native fix', () => {
    expect(packageLock.packages['node_modules/react-native-ble-plx'].version).toBe('3.5.1');
  });

  test('causes one reconnection for the monitor error and the disconnection event', async () => {
    const { advanceRide, client } = await startLockedRide();

    client.dropConnection();
    await advanceRide(20, IN_ZONE_PACKET);

    expect(client.connectToDevice).toHaveBeenCalledTimes(1);
  });
});

// A removed sensor kept sending: https://github.com/polarofficial/polar-ble-sdk/issues/131
test.each([
  ['0 bpm', [0x00, 0x00]],
  ['90 bpm without skin contact', [0x04, 0x5a]],
])('plays the signal-lost cue and no low cue after 10 s of %s', async (_description, packet) => {
  const { advanceRide, listCueKinds } = await startLockedRide();

  await advanceRide(10, packet);

  expect(listCueKinds()).toEqual(['signalLost']);
});
