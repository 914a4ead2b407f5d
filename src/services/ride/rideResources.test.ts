import { createConfiguredDevice } from '../../../test/testDevice';
import { launchServices, startTestRide } from '../../../test/testRide';

const ALL_RESOURCES = ['audio', 'background', 'location', 'wakeLock'];

async function startRideWith(configureDevice) {
  const ride = launchServices(await createConfiguredDevice());
  configureDevice(ride.device);
  ride.recorder.startRide();
  await ride.sendBpm(108, 2);
  return ride;
}

function denyLocation(device) {
  device.locationSource.access = 'denied';
}

async function returnToForeground({ device }) {
  device.appLifecycle.setInForeground(false);
  device.appLifecycle.setInForeground(true);
  await device.advanceTime(1);
}

describe('release', () => {
  test('holds every resource during a pause', async () => {
    const ride = await startTestRide();

    ride.recorder.pauseRide();
    await ride.device.advanceTime(1);

    expect(ride.listHeldResources()).toEqual(ALL_RESOURCES);
  });

  test.each(['endRide', 'discardRide'])('releases every resource on %s', async (command) => {
    const ride = await startTestRide();

    ride.recorder[command]();
    await ride.device.advanceTime(0);

    expect(ride.listHeldResources()).toEqual([]);
  });

  test.each([
    ['audioOutput', 'openSession'],
    ['backgroundSession', 'startSession'],
    ['locationSource', 'getAccess'],
    ['locationSource', 'startUpdates'],
    ['screenWakeLock', 'acquireLock'],
  ])('releases every resource when the ride ends during %s.%s', async (port, method) => {
    let resolveDelay;
    const delay = new Promise((resolve) => (resolveDelay = resolve));
    const ride = await startRideWith((device) => {
      const callMethod = device[port][method];
      device[port][method] = (argument) => delay.then(() => callMethod(argument));
    });

    ride.recorder.endRide();
    await ride.device.advanceTime(1);
    resolveDelay();
    await ride.device.advanceTime(1);

    expect(ride.listHeldResources()).toEqual([]);
  });

  test('releases the other resources when stopping location updates fails', async () => {
    const ride = await startTestRide();
    jest.spyOn(ride.device.locationSource, 'stopUpdates').mockRejectedValue(new Error('Failure'));

    ride.recorder.endRide();
    await ride.device.advanceTime(0);

    expect(ride.listHeldResources()).toEqual(['location']);
  });

  test('holds every resource when Continue follows End at once', async () => {
    const ride = await startTestRide();

    ride.recorder.endRide();
    ride.recorder.continueRide();
    await ride.device.advanceTime(0);

    expect(ride.listHeldResources()).toEqual(ALL_RESOURCES);
  });

  test('releases the resources of a killed process at launch', async () => {
    const device = await createConfiguredDevice();
    await device.locationSource.startUpdates({ onFixes() {}, onError() {} });
    await device.backgroundSession.startSession({ hasLocationUpdates: true });

    const ride = launchServices(device);
    await device.advanceTime(0);

    expect(ride.listHeldResources()).toEqual([]);
  });

  test('keeps the sensor connected in the background during the ride', async () => {
    const { device, sendBpm } = await startTestRide();
    device.appLifecycle.setInForeground(false);
    await sendBpm(108, 1);
    expect(device.strapSource.isConnected()).toBe(true);
  });

  test('disconnects the sensor when the ride ends in the background', async () => {
    const { device, recorder, sendBpm } = await startTestRide();
    device.appLifecycle.setInForeground(false);
    await sendBpm(108, 1);

    recorder.endRide();

    expect(device.strapSource.isConnected()).toBe(false);
  });
});

describe('location access', () => {
  test('records heart rate only when access is denied', async () => {
    const ride = await startRideWith(denyLocation);

    expect(ride.getSnapshot()).toMatchObject({
      locationAccess: 'denied',
      bpm: 108,
      speedMps: null,
      distanceM: null,
    });
  });

  test('reports access that is revoked during the ride', async () => {
    const ride = await startTestRide();

    ride.device.locationSource.revokeAccess();
    await ride.sendBpm(108, 1);

    expect(ride.getSnapshot().locationAccess).toBe('denied');
  });

  test('starts updates on return to the foreground after access was granted', async () => {
    const ride = await startRideWith(denyLocation);

    ride.device.locationSource.access = 'granted';
    await returnToForeground(ride);

    expect(ride.getSnapshot()).toMatchObject({ locationAccess: 'granted', speedMps: 5 });
  });
});

describe('background session', () => {
  function failBackgroundSession(device) {
    device.backgroundSession.isFailing = true;
  }

  test('sets hasBackgroundError when it does not start', async () => {
    const ride = await startRideWith(failBackgroundSession);

    expect(ride.getSnapshot().hasBackgroundError).toBe(true);
  });

  test('is retried on return to the foreground', async () => {
    const ride = await startRideWith(failBackgroundSession);

    ride.device.backgroundSession.isFailing = false;
    await returnToForeground(ride);

    expect(ride.getSnapshot().hasBackgroundError).toBe(false);
  });

  test('schedules the signal-lost fallback once location is revoked', async () => {
    const { device, sendBpm } = await startTestRide();

    device.locationSource.revokeAccess();
    await sendBpm(108, 1);

    expect(device.backgroundSession.hasSignalLostFallback).toBe(true);
  });

  test('makes the fallback silent while muted', async () => {
    const ride = await startTestRide();
    const extendSpy = jest.spyOn(ride.device.backgroundSession, 'extendSession');

    ride.recorder.setMuted(true);
    await ride.sendBpm(108, 1);

    expect(extendSpy).toHaveBeenLastCalledWith({ isAudible: false });
  });

  test('cancels the fallback when the signal-lost cue plays', async () => {
    const { device, sendBpm } = await startRideWith(denyLocation);

    await sendBpm(null, 10);

    expect(device.backgroundSession.hasSignalLostFallback).toBe(false);
  });

  test('keeps the fallback canceled during a pause', async () => {
    const { device, recorder, sendBpm } = await startRideWith(denyLocation);

    recorder.pauseRide();
    await sendBpm(108, 3);

    expect(device.backgroundSession.hasSignalLostFallback).toBe(false);
  });
});
