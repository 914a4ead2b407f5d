import { createConfiguredDevice } from '../../test/testDevice';
import type { WatchStatus } from '../domain/sensor';
import { createServices } from './createServices';

async function startSetup(status: Partial<WatchStatus> = {}) {
  const device = await createConfiguredDevice({ platform: 'ios' });
  const watch = device.watch.connection;
  watch.setStatus(status);
  device.watch.source.setBpm(112);
  const services = createServices(device);
  const stopSetup = services.watchSetup.startSetup();
  await device.advanceTime(0);

  async function startWorkoutOnWatch() {
    watch.isWorkoutRunning = true;
    await device.advanceTime(1);
  }

  const { getState } = services.watchSetup.store;
  return { device, services, watch, getState, startWorkoutOnWatch, stopSetup };
}

describe('stage', () => {
  test.each([
    ['notPaired', { isPaired: false, isAppInstalled: false, isReachable: false }],
    ['notInstalled', { isAppInstalled: false, isReachable: false }],
    ['notOpen', { isReachable: false }],
    ['waiting', { isReachable: true }],
  ])("is '%s' for %j", async (expectedStage, status) => {
    const { getState } = await startSetup(status);

    expect(getState().stage).toBe(expectedStage);
  });

  test('follows a status that changes without an event', async () => {
    const { device, watch, getState } = await startSetup({ isPaired: false });
    const activatedStatus = { isPaired: true, isAppInstalled: true, isReachable: false };

    jest.spyOn(watch, 'getStatus').mockResolvedValue(activatedStatus);
    await device.advanceTime(1);

    expect(getState().stage).toBe('notOpen');
  });

  test("stays 'waiting' when the opened app becomes unreachable", async () => {
    const { device, watch, getState } = await startSetup();

    watch.setStatus({ isReachable: false });
    await device.advanceTime(1);

    expect(getState().stage).toBe('waiting');
  });

  test("stays 'waiting' while only a strap sends readings", async () => {
    const { device, getState } = await startSetup();

    device.strapSource.setBpm(72);
    await device.advanceTime(2);

    expect(getState()).toMatchObject({ stage: 'waiting', bpm: null });
  });

  test("is 'receiving' from the first message, even if the watch is reported unreachable", async () => {
    const { getState, startWorkoutOnWatch } = await startSetup({ isReachable: false });

    await startWorkoutOnWatch();

    expect(getState()).toMatchObject({ stage: 'receiving', bpm: 112 });
  });

  test("returns to 'waiting' 10 s after the last message", async () => {
    const { device, watch, getState, startWorkoutOnWatch } = await startSetup();
    await startWorkoutOnWatch();

    watch.isWorkoutRunning = false;
    await device.advanceTime(10);

    expect(getState().stage).toBe('waiting');
  });
});

describe('hasTimedOut', () => {
  test.each([
    [false, 29],
    [true, 30],
  ])('is %s after %i s in one stage', async (expectedValue, durationSec) => {
    const { device, getState } = await startSetup();

    await device.advanceTime(durationSec);

    expect(getState().hasTimedOut).toBe(expectedValue);
  });

  test('resets when the stage changes', async () => {
    const { device, watch, getState } = await startSetup({ isAppInstalled: false });
    await device.advanceTime(30);

    watch.setStatus({ isAppInstalled: true });
    await device.advanceTime(0);

    expect(getState().hasTimedOut).toBe(false);
  });
});

describe('stopping the setup', () => {
  test('stops the workout outside a ride', async () => {
    const { watch, startWorkoutOnWatch, stopSetup } = await startSetup();
    await startWorkoutOnWatch();

    stopSetup();

    expect(watch.isWorkoutRunning).toBe(false);
  });

  test('keeps the workout that a ride is using', async () => {
    const { services, watch, startWorkoutOnWatch, stopSetup } = await startSetup();
    await startWorkoutOnWatch();
    services.rideRecorder.startRide();

    stopSetup();

    expect(watch.isWorkoutRunning).toBe(true);
  });

  test('keeps the strap preferred when the watch sends afterwards', async () => {
    const { services, startWorkoutOnWatch, stopSetup } = await startSetup();

    stopSetup();
    await startWorkoutOnWatch();

    expect(services.sensorConnection.store.getState().sensor.kind).toBe('strap');
  });
});
