import { createFakeLogger } from '../../../dev/fakes/device';
import { createHealthKitStub } from '../../../test/stubs/healthKit';
import { flushPromises } from '../../../test/stubs/time';
import { createWatchConnectivityStub } from '../../../test/stubs/watchConnectivity';
import { createWatchConnection } from './watchConnection';

function createFixture() {
  const dependencies = {
    healthKit: createHealthKitStub(),
    logger: createFakeLogger(),
    watchConnectivity: createWatchConnectivityStub(),
  };
  return { ...dependencies, connection: createWatchConnection(dependencies) };
}

test.each([
  [
    'sendRideStatus',
    { state: 'in', title: 'In zone' },
    { type: 'status', state: 'in', title: 'In zone' },
  ],
  ['sendCue', 'high', { type: 'cue', tone: 'high' }],
  ['stopWorkout', undefined, { type: 'stop' }],
])('%s(%j) sends %j', (methodName, argument, expectedMessage) => {
  const { connection, watchConnectivity } = createFixture();

  connection[methodName](argument);

  expect(watchConnectivity.deliveredMessages).toEqual([expectedMessage]);
});

test('logs nothing for a send to an unreachable watch', () => {
  const { connection, logger, watchConnectivity } = createFixture();
  const warnSpy = jest.spyOn(console, 'warn');
  watchConnectivity.isReachable = false;

  connection.sendCue('high');

  expect(logger.loggedErrors).toEqual([]);
  expect(warnSpy).not.toHaveBeenCalled();
});

test('launches the watch app with an outdoor cycling workout', () => {
  const { connection, healthKit } = createFixture();

  connection.startWorkout();

  expect(healthKit.startWatchApp).toHaveBeenCalledWith({ activityType: 13, locationType: 3 });
});

test('logs a failed launch', async () => {
  const { connection, healthKit, logger } = createFixture();
  healthKit.startWatchApp.mockRejectedValue(new Error('Unable to launch watch app'));

  connection.startWorkout();
  await flushPromises();

  expect(logger.loggedErrors).toMatchObject([{ message: 'Failed to launch the watch app' }]);
});

test('reads the pairing, installation and reachability status', async () => {
  const { connection } = createFixture();

  expect(await connection.getStatus()).toEqual({
    isPaired: true,
    isAppInstalled: false,
    isReachable: true,
  });
});

test.each(['paired', 'installed', 'reachability'])(
  "reports event '%s' until unsubscribed",
  (eventName) => {
    const { connection, watchConnectivity } = createFixture();
    const listener = jest.fn();
    const unsubscribe = connection.subscribeToStatusChanges(listener);

    watchConnectivity.events.emit(eventName, true);
    unsubscribe();
    watchConnectivity.events.emit(eventName, false);

    expect(listener).toHaveBeenCalledTimes(1);
  },
);
