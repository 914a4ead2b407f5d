import { randomUUID } from 'node:crypto';
import { GRANTED } from './permissionResponse';

/** Stands in for expo-notifications. */
export function createNotificationsStub(clock) {
  const channelIds = new Set();
  const requests = new Map();

  function deleteRequests(predicate) {
    for (const [identifier, request] of requests) {
      if (predicate(request, identifier)) requests.delete(identifier);
    }
  }

  function isDelivered({ deliveryMs }) {
    return deliveryMs <= clock.getMonotonicMs();
  }

  const stub = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    permission: GRANTED,
    promptResult: GRANTED,
    getPermissionsAsync: async () => stub.permission,
    requestPermissionsAsync: async () => (stub.permission = stub.promptResult),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (channelId) => void channelIds.add(channelId),
    dismissAllNotificationsAsync: async () => deleteRequests(isDelivered),
    cancelAllScheduledNotificationsAsync: async () =>
      deleteRequests((request) => !isDelivered(request)),
    cancelScheduledNotificationAsync: async (canceledIdentifier) =>
      deleteRequests(
        (request, identifier) => identifier === canceledIdentifier && !isDelivered(request),
      ),

    async scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
      requests.set(identifier, {
        title: content.title,
        // Android substitutes a fallback channel for one that does not exist.
        channelId: channelIds.has(trigger?.channelId) ? trigger.channelId : null,
        deliveryMs: clock.getMonotonicMs() + (trigger?.seconds ?? 0) * 1000,
      });
    },

    getDeliveredNotifications: () => [...requests.values()].filter(isDelivered),
  };
  return stub;
}
