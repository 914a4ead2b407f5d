import { createNotificationsStub } from '../../test/stubs/notifications';
import { BLOCKED, DENIED_ONCE } from '../../test/stubs/permissionResponse';
import { createTestClock } from '../../test/stubs/time';
import { ANDROID_GOAL_CHANNEL, createNotifier } from './notifier';

const NOTIFICATION = { title: 'Goal met', body: '20 minutes in zone' };

function createFixture(channel = null) {
  const clock = createTestClock();
  const notifications = createNotificationsStub(clock);
  return { clock, notifications, notifier: createNotifier(notifications, channel) };
}

test("reports 'undetermined' for the status 'denied' that Android returns before the prompt", async () => {
  const { notifications, notifier } = createFixture();
  notifications.permission = { status: 'denied', granted: false, canAskAgain: true };

  expect(await notifier.getPermission()).toBe('undetermined');
});

test("reports 'denied' when the rider declines the prompt", async () => {
  const { notifications, notifier } = createFixture();
  notifications.promptResult = DENIED_ONCE;

  expect(await notifier.requestPermission()).toBe('denied');
});

test.each([
  [null, null],
  ['daily-goal', ANDROID_GOAL_CHANNEL],
])('delivers a notification at once, on channel %p', async (expectedChannelId, channel) => {
  const { notifications, notifier } = createFixture(channel);

  await notifier.showNotification(NOTIFICATION);

  expect(notifications.getDeliveredNotifications()).toMatchObject([
    { title: 'Goal met', channelId: expectedChannelId },
  ]);
});

test('shows a banner while the app is in the foreground', async () => {
  const [handler] = createFixture().notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('shows nothing without permission', async () => {
  const { notifications, notifier } = createFixture();
  notifications.permission = BLOCKED;

  await notifier.showNotification(NOTIFICATION);

  expect(notifications.getDeliveredNotifications()).toEqual([]);
});

test('clears delivered and scheduled notifications', async () => {
  const { clock, notifications, notifier } = createFixture();
  await notifier.showNotification(NOTIFICATION);
  await notifications.scheduleNotificationAsync({
    content: NOTIFICATION,
    trigger: { seconds: 20 },
  });

  await notifier.clearNotifications();
  clock.skipTime(20_000);

  expect(notifications.getDeliveredNotifications()).toEqual([]);
});
