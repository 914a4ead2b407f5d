import fc from 'fast-check';
import { TEST_STRAP } from '../../test/builders';
import { createConfiguredDevice } from '../../test/testDevice';
import { createSensorRepository } from '../database/sensorRepository';
import { WATCH_SENSOR, type SensorIdentity } from '../domain/sensor';
import { createSensorConnection } from './sensorConnection';

const OTHER_STRAP: SensorIdentity = { id: 'tickr', kind: 'strap', name: 'TICKR' };

async function connectStrap() {
  const device = await createConfiguredDevice({ platform: 'ios' });
  const sensorRepository = createSensorRepository(device.database);
  const connection = createSensorConnection({ ...device, sensorRepository });
  device.strapSource.batteryPercent = 70;
  device.strapSource.setBpm(72);
  await device.advanceTime(1);

  async function switchToWatch() {
    connection.pairSensor(WATCH_SENSOR);
    device.watch.connection.startWorkout();
    device.watch.source.setBpm(112);
    await device.advanceTime(1);
  }

  const { getState } = connection.store;
  return {
    device,
    connection,
    sensorRepository,
    strap: device.strapSource,
    getState,
    switchToWatch,
  };
}

describe('pairing a strap', () => {
  test('saves the strap as preferred once it connects', async () => {
    const { device, connection, sensorRepository } = await connectStrap();

    connection.pairSensor(OTHER_STRAP);
    await device.advanceTime(1);

    expect(sensorRepository.findPreferredSensor()).toMatchObject(OTHER_STRAP);
  });

  test('reconnects the new strap after a disconnection', async () => {
    const { device, connection, strap } = await connectStrap();
    connection.pairSensor(OTHER_STRAP);
    await device.advanceTime(1);
    const openConnection = jest.spyOn(strap, 'openConnection');

    strap.dropConnection();

    expect(openConnection.mock.calls).toMatchObject([[{ sensorId: 'tickr' }]]);
  });

  test('returns to the preferred strap after a failure', async () => {
    const { device, connection, strap, getState } = await connectStrap();

    connection.pairSensor(OTHER_STRAP);
    strap.dropConnection();
    await device.advanceTime(1);

    expect(getState()).toMatchObject({
      sensor: TEST_STRAP,
      status: 'connected',
      pairing: { sensor: OTHER_STRAP, status: 'failed' },
    });
  });

  test('returns to the preferred strap after cancelPairing', async () => {
    const { device, connection, getState } = await connectStrap();
    connection.pairSensor(OTHER_STRAP);

    connection.cancelPairing();
    await device.advanceTime(1);

    expect(getState()).toMatchObject({ sensor: TEST_STRAP, status: 'connected', pairing: null });
  });

  test('requests an attempt that can time out during a ride', async () => {
    const { connection, strap } = await connectStrap();
    const openConnection = jest.spyOn(strap, 'openConnection');
    connection.setRiding(true);

    connection.pairSensor(OTHER_STRAP);

    expect(openConnection.mock.calls).toMatchObject([[{ sensorId: 'tickr', isRiding: false }]]);
  });

  test('ignores a second call for the strap that is connecting', async () => {
    const { connection, strap } = await connectStrap();
    const openConnection = jest.spyOn(strap, 'openConnection');

    connection.pairSensor(OTHER_STRAP);
    connection.pairSensor(OTHER_STRAP);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  test('keeps the connection when the strap is already preferred', async () => {
    const { connection, strap } = await connectStrap();

    connection.pairSensor(TEST_STRAP);

    expect(strap.isConnected()).toBe(true);
  });

  test('completes in the background and then disconnects', async () => {
    const { device, connection, getState } = await connectStrap();

    connection.pairSensor(OTHER_STRAP);
    device.appLifecycle.setInForeground(false);
    await device.advanceTime(1);

    expect(getState()).toMatchObject({ sensor: OTHER_STRAP, status: 'disconnected' });
  });

  test('delivers readings and sets hasStorageError when the write fails', async () => {
    const { device, connection, getState } = await connectStrap();
    device.setDiskFull(true);

    connection.pairSensor(OTHER_STRAP);
    await device.advanceTime(1);

    expect(getState()).toMatchObject({ sensor: OTHER_STRAP, bpm: 72, hasStorageError: true });
  });
});

describe('pairing the watch', () => {
  test("delivers the strap's readings until the watch sends", async () => {
    const { device, connection, strap, getState } = await connectStrap();

    connection.pairSensor(WATCH_SENSOR);
    strap.setBpm(90);
    await device.advanceTime(60);

    expect(getState()).toMatchObject({ sensor: TEST_STRAP, bpm: 90 });
  });

  test("replaces the strap's measurements on the first message", async () => {
    const { getState, switchToWatch } = await connectStrap();

    await switchToWatch();

    expect(getState()).toMatchObject({ sensor: WATCH_SENSOR, bpm: 112, batteryPercent: null });
  });

  test('disconnects the strap on the first message', async () => {
    const { strap, switchToWatch } = await connectStrap();

    await switchToWatch();

    expect(strap.isConnected()).toBe(false);
  });
});

describe('forgetSensor', () => {
  test('deletes the preferred sensor', async () => {
    const { connection, sensorRepository } = await connectStrap();

    connection.forgetSensor();

    expect(sensorRepository.findPreferredSensor()).toBeNull();
  });

  test('disconnects without a retry', async () => {
    const { device, connection, strap } = await connectStrap();

    connection.forgetSensor();
    await device.advanceTime(10);

    expect(strap.isConnected()).toBe(false);
  });

  test('cancels a pairing attempt', async () => {
    const { device, connection, getState } = await connectStrap();
    connection.pairSensor(OTHER_STRAP);

    connection.forgetSensor();
    await device.advanceTime(1);

    expect(getState()).toMatchObject({ sensor: null, status: 'disconnected', pairing: null });
  });

  test('throws and keeps the sensor when the write fails', async () => {
    const { device, connection, getState } = await connectStrap();
    device.setDiskFull(true);

    expect(connection.forgetSensor).toThrow(/readonly/);
    expect(getState()).toMatchObject({ sensor: TEST_STRAP, status: 'connected' });
  });
});

test('holds exactly the preferred connection after any sequence of events', async () => {
  const handlersByEvent = {
    pairSavedStrap: ({ connection }) => connection.pairSensor(TEST_STRAP),
    pairOtherStrap: ({ connection }) => connection.pairSensor(OTHER_STRAP),
    pairWatch: ({ connection }) => connection.pairSensor(WATCH_SENSOR),
    cancelPairing: ({ connection }) => connection.cancelPairing(),
    forgetSensor: ({ connection }) => connection.forgetSensor(),
    startRide: ({ connection }) => connection.setRiding(true),
    endRide: ({ connection }) => connection.setRiding(false),
    dropStrap: ({ strap }) => strap.dropConnection(),
    enterBackground: ({ device }) => device.appLifecycle.setInForeground(false),
    enterForeground: ({ device }) => device.appLifecycle.setInForeground(true),
    emitTick: ({ device }) => device.clock.emitTick(),
  };
  const eventSequences = fc.array(fc.constantFrom(...Object.keys(handlersByEvent)), {
    minLength: 20,
  });

  await fc.assert(
    fc.asyncProperty(eventSequences, async (events) => {
      const context = await connectStrap();
      const { device, strap, getState } = context;
      device.watch.connection.startWorkout();
      device.watch.source.setBpm(112);

      for (const event of [...events, 'enterForeground']) handlersByEvent[event](context);
      await device.advanceTime(6);

      const preferredKind = getState().sensor?.kind;
      expect(strap.isConnected()).toBe(preferredKind === 'strap');
      expect(device.watch.source.isConnected()).toBe(preferredKind === 'watch');
    }),
    { seed: 1, numRuns: 100 },
  );
});
