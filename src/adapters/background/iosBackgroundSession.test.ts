import { createFakeLogger } from '../../../dev/fakes/device';
import { createBackgroundServiceStub } from '../../../test/stubs/backgroundActions';
import { createNotificationsStub } from '../../../test/stubs/notifications';
import { BLOCKED } from '../../../test/stubs/permissionResponse';
import { createTestClock } from '../../../test/stubs/time';
import { createIosBackgroundSession } from './iosBackgroundSession';

async function startFixture({ hasLocationUpdates = false } = {}) {
  const backgroundService = createBackgroundServiceStub();
  const clock = createTestClock();
  const notifications = createNotificationsStub(clock);
  const session = createIosBackgroundSession({
    backgroundService,
    clock,
    logger: createFakeLogger(),
    notifications,
  });
  await session.startSession({ hasLocationUpdates });

  async function sendSamples(durationSec) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      session.extendSession({ isAudible: true });
      await clock.advanceTime(1);
    }
  }

  async function getTitlesAfter(durationSec) {
    await clock.advanceTime(durationSec);
    return notifications.getDeliveredNotifications().map(({ title }) => title);
  }

  return { backgroundService, getTitlesAfter, notifications, sendSamples, session };
}

test('starts no background task while location updates prevent suspension', async () => {
  const { backgroundService, sendSamples } = await startFixture({ hasLocationUpdates: true });

  await sendSamples(10);

  expect(backgroundService.start).not.toHaveBeenCalled();
});

test('renews the background task once per 5 s of samples', async () => {
  const { backgroundService, sendSamples } = await startFixture();
  backgroundService.start.mockClear();

  await sendSamples(20);

  expect(backgroundService.start).toHaveBeenCalledTimes(4);
});

test('ends the background task with the session', async () => {
  const { backgroundService, session } = await startFixture();
  session.extendSession({ isAudible: true });

  await session.stopSession();

  expect(backgroundService.isRunning()).toBe(false);
});

describe('the signal-lost notification', () => {
  test.each([true, false])('sets sound to isAudible %s', async (isAudible) => {
    const { getTitlesAfter, notifications, session } = await startFixture();
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotificationAsync');

    session.extendSession({ isAudible });
    await getTitlesAfter(1);

    expect(scheduleSpy.mock.lastCall[0].content.sound).toBe(isAudible);
  });

  test('is delivered 20 s after the last sample', async () => {
    const { getTitlesAfter, session } = await startFixture();

    session.extendSession({ isAudible: true });

    expect(await getTitlesAfter(20)).toEqual(['Heart rate signal lost']);
  });

  test('is postponed while samples arrive', async () => {
    const { getTitlesAfter, sendSamples } = await startFixture();

    await sendSamples(60);

    expect(await getTitlesAfter(10)).toEqual([]);
  });

  test.each([
    ['cancelSignalLostFallback', undefined],
    ['stopSession', undefined],
    ['startSession', { hasLocationUpdates: true }],
  ])('is canceled by %s directly after a sample', async (methodName, options) => {
    const { getTitlesAfter, session } = await startFixture();
    session.extendSession({ isAudible: true });

    session[methodName](options);

    expect(await getTitlesAfter(30)).toEqual([]);
  });

  test('is scheduled again by the first sample after a cancellation', async () => {
    const { getTitlesAfter, session } = await startFixture();
    session.extendSession({ isAudible: true });
    session.cancelSignalLostFallback();

    session.extendSession({ isAudible: true });

    expect(await getTitlesAfter(20)).toEqual(['Heart rate signal lost']);
  });

  test('is not scheduled without permission', async () => {
    const { getTitlesAfter, notifications, session } = await startFixture();
    notifications.permission = BLOCKED;

    session.extendSession({ isAudible: true });

    expect(await getTitlesAfter(20)).toEqual([]);
  });
});
