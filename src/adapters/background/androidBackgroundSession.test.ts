import { createFakeAppLifecycle } from '../../../dev/fakes/device';
import { createBackgroundServiceStub } from '../../../test/stubs/backgroundActions';
import { BLOCKED } from '../../../test/stubs/permissionResponse';
import { createAndroidRideSupportStub } from '../../../test/stubs/rideSupport';
import { createTestClock, flushPromises } from '../../../test/stubs/time';
import { createAndroidBluetoothPermission } from '../bluetooth/bluetoothPermission';
import { createAndroidBackgroundSession } from './androidBackgroundSession';

const OPTIONS = { hasLocationUpdates: true };

function createFixture() {
  const appLifecycle = createFakeAppLifecycle();
  const backgroundService = createBackgroundServiceStub();
  const clock = createTestClock();
  const rideSupport = createAndroidRideSupportStub();
  const permission = createAndroidBluetoothPermission({ apiLevel: 34, rideSupport });
  const session = createAndroidBackgroundSession({
    appLifecycle,
    backgroundService,
    clock,
    permission,
  });
  return { appLifecycle, backgroundService, clock, rideSupport, session };
}

test("starts a foreground service of type 'connectedDevice'", async () => {
  const { backgroundService, session } = createFixture();

  await session.startSession(OPTIONS);

  expect(backgroundService.start.mock.lastCall[1].foregroundServiceType).toEqual([
    'connectedDevice',
  ]);
});

test('keeps the service running', async () => {
  const { backgroundService, clock, session } = createFixture();

  await session.startSession(OPTIONS);
  await clock.advanceTime(60);

  expect(backgroundService.isRunning()).toBe(true);
});

// The service crashed without a Bluetooth grant: https://github.com/OpenTracksApp/OpenTracks/issues/1746
test('rejects without starting the service when Bluetooth permission is denied', async () => {
  const { backgroundService, rideSupport, session } = createFixture();
  rideSupport.permission = BLOCKED;

  await expect(session.startSession(OPTIONS)).rejects.toThrow('BLUETOOTH_CONNECT');
  expect(backgroundService.start).not.toHaveBeenCalled();
});

test('rejects without starting the service in the background', async () => {
  const { appLifecycle, backgroundService, session } = createFixture();
  appLifecycle.setInForeground(false);

  await expect(session.startSession(OPTIONS)).rejects.toThrow('in the background');
  expect(backgroundService.start).not.toHaveBeenCalled();
});

test('does not restart a running service', async () => {
  const { appLifecycle, backgroundService, session } = createFixture();
  await session.startSession(OPTIONS);
  appLifecycle.setInForeground(false);

  await session.startSession({ hasLocationUpdates: false });

  expect(backgroundService.start).toHaveBeenCalledTimes(1);
});

test('stops the service only after it has entered the foreground', async () => {
  const { backgroundService, session } = createFixture();
  backgroundService.isTaskDelayed = true;
  void session.startSession(OPTIONS);

  const stopResult = session.stopSession();
  await flushPromises();
  expect(backgroundService.isRunning()).toBe(true);

  backgroundService.runTask();
  await stopResult;
  expect(backgroundService.isRunning()).toBe(false);
});

test('rejects and resets the service when it does not enter the foreground within 10 s', async () => {
  const { backgroundService, clock, session } = createFixture();
  backgroundService.isTaskDelayed = true;

  const result = Promise.all([session.startSession(OPTIONS), clock.advanceTime(10)]);

  await expect(result).rejects.toThrow('Foreground service start timed out after 10000 ms');
  expect(backgroundService.isRunning()).toBe(false);
});
