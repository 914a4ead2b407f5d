import { createConfiguredDevice } from '../../test/testDevice';
import { createSensorRepository } from '../database/sensorRepository';
import { createSensorConnection } from './sensorConnection';

/** The saved strap's first attempt opens at second 0 and settles at second 1. */
async function launchConnection() {
  const device = await createConfiguredDevice();
  const launchMs = device.clock.getMonotonicMs();
  const sensorRepository = createSensorRepository(device.database);
  const connection = createSensorConnection({ ...device, sensorRepository });
  return {
    device,
    connection,
    strap: device.strapSource,
    getState: connection.store.getState,
    listAttemptTimesSec: () =>
      device.strapSource.attemptTimesMs.map((timeMs) => (timeMs - launchMs) / 1000),
  };
}

async function connectStrap() {
  const context = await launchConnection();
  context.strap.setBpm(72);
  await context.device.advanceTime(1);
  return context;
}

describe('retries', () => {
  test('connects the preferred sensor at launch', async () => {
    const { getState } = await connectStrap();

    expect(getState()).toMatchObject({ sensor: { id: 'polar-h10' }, status: 'connected' });
  });

  test('makes the first attempt at once after a disconnection', async () => {
    const { device, strap, listAttemptTimesSec } = await connectStrap();
    await device.advanceTime(9);

    strap.dropConnection();

    expect(listAttemptTimesSec()).toEqual([0, 10]);
  });

  test('makes the next attempt 5 s after each failure', async () => {
    const { device, strap, listAttemptTimesSec } = await connectStrap();
    strap.connectionMode = 'fail';

    strap.dropConnection();
    await device.advanceTime(15);

    // Each attempt fails 1 s after it opens.
    expect(listAttemptTimesSec()).toEqual([0, 1, 7, 13]);
  });

  test('makes no second attempt while one is pending', async () => {
    const { device, strap, listAttemptTimesSec } = await launchConnection();
    strap.connectionMode = 'pending';

    await device.advanceTime(120);

    expect(listAttemptTimesSec()).toEqual([0]);
  });

  test('retries the first connection for a whole ride in the background', async () => {
    const { device, connection, strap, getState } = await launchConnection();
    strap.connectionMode = 'fail';
    connection.setRiding(true);
    device.appLifecycle.setInForeground(false);
    await device.advanceTime(3600);

    strap.connectionMode = 'succeed';
    await device.advanceTime(6);

    expect(getState().status).toBe('connected');
  });

  test("keeps status 'notFound' while a retry is pending", async () => {
    const { device, strap, getState } = await launchConnection();
    strap.connectionMode = 'fail';
    await device.advanceTime(1);

    strap.connectionMode = 'pending';
    await device.advanceTime(10);

    expect(getState().status).toBe('notFound');
  });

  test('retries on the first tick after a suspension longer than the delay', async () => {
    const { device, strap, listAttemptTimesSec } = await launchConnection();
    strap.connectionMode = 'fail';
    await device.advanceTime(1);

    device.clock.skipTime(60_000);
    await device.advanceTime(1);

    expect(listAttemptTimesSec()).toEqual([0, 62]);
  });

  test('sets isRiding on a reconnection during a ride', async () => {
    const { connection, strap } = await connectStrap();
    const openConnection = jest.spyOn(strap, 'openConnection');
    connection.setRiding(true);

    strap.dropConnection();

    expect(openConnection.mock.calls).toMatchObject([[{ isRiding: true }]]);
  });

  test('replaces a pending attempt with one that can time out when the ride ends', async () => {
    const { connection, strap } = await connectStrap();
    connection.setRiding(true);
    strap.dropConnection();
    const openConnection = jest.spyOn(strap, 'openConnection');

    connection.setRiding(false);

    expect(openConnection.mock.calls).toMatchObject([[{ isRiding: false }]]);
  });
});

describe('foreground and background', () => {
  test('disconnects in the background outside a ride', async () => {
    const { device, strap } = await connectStrap();

    device.appLifecycle.setInForeground(false);

    expect(strap.isConnected()).toBe(false);
  });

  test('stops retrying in the background outside a ride', async () => {
    const { device, strap, listAttemptTimesSec } = await launchConnection();
    strap.connectionMode = 'fail';
    await device.advanceTime(1);

    device.appLifecycle.setInForeground(false);
    await device.advanceTime(60);

    expect(listAttemptTimesSec()).toEqual([0]);
  });

  test('reconnects on return to the foreground', async () => {
    const { device, strap } = await connectStrap();
    device.appLifecycle.setInForeground(false);

    device.appLifecycle.setInForeground(true);
    await device.advanceTime(1);

    expect(strap.isConnected()).toBe(true);
  });

  test('stays connected in the background during a ride', async () => {
    const { device, connection, strap } = await connectStrap();

    connection.setRiding(true);
    device.appLifecycle.setInForeground(false);

    expect(strap.isConnected()).toBe(true);
  });

  test('disconnects when a ride ends in the background', async () => {
    const { device, connection, strap } = await connectStrap();
    connection.setRiding(true);
    device.appLifecycle.setInForeground(false);

    connection.setRiding(false);

    expect(strap.isConnected()).toBe(false);
  });
});

describe('measurements', () => {
  test('emits only readings from 25 to 250 bpm', async () => {
    const { device, connection, strap } = await connectStrap();
    const emittedBpms = [];
    connection.subscribeToReadings(({ bpm }) => emittedBpms.push(bpm));

    strap.playSequence([0, 24, 25, 250, 251]);
    await device.advanceTime(5);

    expect(emittedBpms).toEqual([25, 250]);
  });

  test.each([
    { durationSec: 9, expectedBpm: 72 },
    { durationSec: 10, expectedBpm: null },
  ])('has bpm $expectedBpm after $durationSec s of 0 bpm', async ({ durationSec, expectedBpm }) => {
    const { device, strap, getState } = await connectStrap();

    strap.setBpm(0);
    await device.advanceTime(durationSec);

    expect(getState().bpm).toBe(expectedBpm);
  });

  test('clears bpm and batteryPercent on a disconnection', async () => {
    const { device, strap, getState } = await launchConnection();
    strap.batteryPercent = 70;
    strap.setBpm(72);
    await device.advanceTime(1);

    strap.dropConnection();

    expect(getState()).toMatchObject({ bpm: null, batteryPercent: null });
  });
});
