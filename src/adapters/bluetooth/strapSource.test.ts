import { createFakeLogger } from '../../../dev/fakes/device';
import { createBleClientStub } from '../../../test/stubs/blePlx';
import { createTestClock, flushPromises } from '../../../test/stubs/time';
import { createBluetoothRadio } from './bluetoothRadio';
import { createStrapSource } from './strapSource';

const PACKET_90_BPM = [0x00, 0x5a];

function createFixture({ hasPermission = true, supportsPendingConnection = false } = {}) {
  const client = createBleClientStub();
  const createClient = jest.fn(() => client);
  const clock = createTestClock();
  const source = createStrapSource({
    clock,
    logger: createFakeLogger(),
    permission: { canConnect: async () => hasPermission },
    radio: createBluetoothRadio(createClient),
    supportsPendingConnection,
  });

  async function openConnection({ isRiding = false } = {}) {
    const events = [];
    const { close } = source.openConnection({
      sensorId: 'strap-1',
      isRiding,
      onConnected: () => events.push('connected'),
      onReading: ({ bpm }) => events.push(`${bpm} bpm`),
      onBatteryLevel: (batteryPercent) => events.push(`${batteryPercent}%`),
      onDisconnected: () => events.push('disconnected'),
    });
    await flushPromises();
    return { close, events };
  }

  return { client, clock, createClient, openConnection };
}

test('subscribes to characteristic 2a37 of service 180d', async () => {
  const { client, openConnection } = createFixture();

  await openConnection();

  expect(client.monitorCharacteristicForDevice).toHaveBeenCalledWith(
    'strap-1',
    '180d',
    '2a37',
    expect.any(Function),
  );
});

test('reports the connection once, before the first reading', async () => {
  const { client, openConnection } = createFixture();
  const { events } = await openConnection();

  client.sendNotification(PACKET_90_BPM);
  client.sendNotification(PACKET_90_BPM);

  expect(events).toEqual(['connected', '90 bpm', '90 bpm']);
});

test('reports the connection of a strap without skin contact', async () => {
  const { client, openConnection } = createFixture();
  const { events } = await openConnection();

  client.sendNotification([0x04, 0x5a]);

  expect(events).toEqual(['connected']);
});

test('reports the battery level', async () => {
  const { client, openConnection } = createFixture();
  client.batteryBytes = [15];
  const { events } = await openConnection();

  client.sendNotification(PACKET_90_BPM);
  await flushPromises();

  expect(events).toEqual(['connected', '90 bpm', '15%']);
});

test('stays connected to a strap without a battery service', async () => {
  const { client, clock, openConnection } = createFixture();
  const { events } = await openConnection();

  client.sendNotification(PACKET_90_BPM);
  await clock.advanceTime(60);

  expect(events).toEqual(['connected', '90 bpm']);
});

test.each([
  { supportsPendingConnection: true, isRiding: true, expectedOptions: {} },
  { supportsPendingConnection: true, isRiding: false, expectedOptions: { timeout: 15_000 } },
  { supportsPendingConnection: false, isRiding: true, expectedOptions: { timeout: 15_000 } },
])(
  'connects with $expectedOptions for supportsPendingConnection $supportsPendingConnection and isRiding $isRiding',
  async ({ supportsPendingConnection, isRiding, expectedOptions }) => {
    const { client, openConnection } = createFixture({ supportsPendingConnection });

    await openConnection({ isRiding });

    expect(client.connectToDevice).toHaveBeenCalledWith('strap-1', expectedOptions);
  },
);

describe('a failed attempt', () => {
  test('does not create the client without permission', async () => {
    const { createClient, openConnection } = createFixture({ hasPermission: false });

    const { events } = await openConnection();

    expect(events).toEqual(['disconnected']);
    expect(createClient).not.toHaveBeenCalled();
  });

  test('is reported when the radio is off', async () => {
    const { client, openConnection } = createFixture();
    client.setState('PoweredOff');

    const { events } = await openConnection();

    expect(events).toEqual(['disconnected']);
  });

  test('is reported after GATT status 133', async () => {
    const { client, openConnection } = createFixture();
    client.isInRange = false;
    const { events } = await openConnection();

    client.failPendingConnection('GATT_ERROR (133)');
    await flushPromises();

    expect(events).toEqual(['disconnected']);
  });

  test('is reported without a connection when the sensor refuses notifications', async () => {
    const { client, openConnection } = createFixture();
    const { events } = await openConnection();

    client.failMonitor('Insufficient authentication');
    await flushPromises();

    expect(events).toEqual(['disconnected']);
  });

  test('releases the sensor after 45 s of service discovery', async () => {
    const { client, clock, openConnection } = createFixture();
    client.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(new Promise(() => {}));
    const { events } = await openConnection();

    await clock.advanceTime(45);

    expect(events).toEqual(['disconnected']);
    expect(client.isConnected).toBe(false);
  });
});

describe('close', () => {
  test('disconnects without a further callback', async () => {
    const { client, openConnection } = createFixture();
    const { close, events } = await openConnection();

    close();
    await flushPromises();

    expect(client.isConnected).toBe(false);
    expect(events).toEqual([]);
  });

  test('cancels a pending attempt, so that the next one starts', async () => {
    const { client, openConnection } = createFixture();
    client.isInRange = false;
    const { close } = await openConnection();

    close();
    client.isInRange = true;
    await openConnection();

    expect(client.isConnected).toBe(true);
  });

  test('releases a connection that succeeds after its cancellation', async () => {
    const { client, openConnection } = createFixture();
    let resolveConnection;
    client.connectToDevice.mockReturnValue(new Promise((resolve) => (resolveConnection = resolve)));
    const { close } = await openConnection();

    close();
    client.isConnected = true;
    resolveConnection();
    await flushPromises();

    expect(client.isConnected).toBe(false);
  });

  test('does not affect an immediate new connection to the same sensor', async () => {
    const { client, openConnection } = createFixture();
    const { close } = await openConnection();

    close();
    const { events } = await openConnection();
    client.sendNotification(PACKET_90_BPM);

    expect(events).toEqual(['connected', '90 bpm']);
  });

  test('delays the next attempt by at most 3 s when the disconnection never completes', async () => {
    const { client, clock, openConnection } = createFixture();
    client.cancelDeviceConnection = () => new Promise(() => {});
    const { close } = await openConnection();

    close();
    await openConnection();
    await clock.advanceTime(3);

    expect(client.connectToDevice).toHaveBeenCalledTimes(2);
  });
});
