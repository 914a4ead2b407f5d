import type * as Notifications from 'expo-notifications';
import { createTaskQueue } from '../../domain/taskQueue';
import type { BackgroundSession } from '../../ports/BackgroundSession';
import type { Ports } from '../../ports/Ports';
import { startBackgroundTask, type BackgroundServiceClient } from './backgroundTask';

const RENEWAL_INTERVAL_MS = 5000;
/** Exceeds the signal timeout plus `RENEWAL_INTERVAL_MS`, so a running app cancels it in time. */
const FALLBACK_DELAY_SEC = 20;
const FALLBACK_NOTIFICATION_ID = 'signal-lost';

interface Dependencies extends Pick<Ports, 'clock' | 'logger'> {
  backgroundService: BackgroundServiceClient;
  notifications: Pick<
    typeof Notifications,
    | 'cancelScheduledNotificationAsync'
    | 'getPermissionsAsync'
    | 'SchedulableTriggerInputTypes'
    | 'scheduleNotificationAsync'
  >;
}

/**
 * Location updates prevent suspension. Without them, each sample wakes the app, which renews a
 * background task and postpones a notification that fires if the app is suspended without a signal.
 */
export function createIosBackgroundSession(dependencies: Dependencies): BackgroundSession {
  const { backgroundService, clock, logger, notifications } = dependencies;
  // A cancellation must not overtake the scheduling that precedes it.
  const queue = createTaskQueue();
  let canBeSuspended = false;
  let lastRenewalMs = -Infinity;

  async function renewSession(isAudible: boolean): Promise<void> {
    await startBackgroundTask(backgroundService);
    const { granted } = await notifications.getPermissionsAsync();
    if (!granted) return;
    // An equal identifier replaces the scheduled notification.
    await notifications.scheduleNotificationAsync({
      identifier: FALLBACK_NOTIFICATION_ID,
      content: {
        title: 'Heart rate signal lost',
        body: 'Check your strap or watch when it is safe to stop.',
        sound: isAudible,
      },
      trigger: {
        type: notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: FALLBACK_DELAY_SEC,
      },
    });
  }

  function cancelFallback(): Promise<void> {
    lastRenewalMs = -Infinity;
    return queue
      .runTask(() => notifications.cancelScheduledNotificationAsync(FALLBACK_NOTIFICATION_ID))
      .catch((error) => logger.logError('Failed to cancel the signal-lost notification', error));
  }

  return {
    async startSession({ hasLocationUpdates }) {
      canBeSuspended = !hasLocationUpdates;
      if (canBeSuspended) await queue.runTask(() => startBackgroundTask(backgroundService));
      else await cancelFallback();
    },

    extendSession({ isAudible }) {
      const nowMs = clock.getMonotonicMs();
      if (!canBeSuspended || nowMs - lastRenewalMs < RENEWAL_INTERVAL_MS) return;
      lastRenewalMs = nowMs;
      queue
        .runTask(() => renewSession(isAudible))
        .catch((error) => logger.logError('Failed to extend the background session', error));
    },

    cancelSignalLostFallback: () => void cancelFallback(),

    async stopSession() {
      canBeSuspended = false;
      void cancelFallback();
      await queue.runTask(() => backgroundService.stop());
    },
  };
}
