import type * as HealthKit from '@kingstinct/react-native-healthkit';
import noop from 'lodash/noop';
import type * as WatchConnectivity from 'react-native-watch-connectivity';
import type { CueTone } from '../../domain/cue';
import type { ZoneState } from '../../domain/ride';
import type { Logger } from '../../ports/Logger';
import type { WatchConnection } from '../../ports/WatchConnection';

/** The messages that the app in targets/watch accepts. */
type PhoneMessage =
  | { type: 'status'; state: ZoneState; title: string }
  | { type: 'cue'; tone: CueTone }
  | { type: 'stop' };

interface Dependencies {
  healthKit: Pick<
    typeof HealthKit,
    'startWatchApp' | 'WorkoutActivityType' | 'WorkoutSessionLocationType'
  >;
  logger: Logger;
  watchConnectivity: Pick<
    typeof WatchConnectivity,
    'getIsPaired' | 'getIsWatchAppInstalled' | 'getReachability' | 'sendMessage' | 'watchEvents'
  >;
}

export function createWatchConnection({
  healthKit,
  logger,
  watchConnectivity,
}: Dependencies): WatchConnection {
  function sendMessage(message: PhoneMessage): void {
    // The reply is empty, and a send fails whenever the watch is out of range.
    watchConnectivity.sendMessage(message, noop, noop);
  }

  return {
    sendRideStatus: ({ state, title }) => sendMessage({ type: 'status', state, title }),
    sendCue: (tone) => sendMessage({ type: 'cue', tone }),
    stopWorkout: () => sendMessage({ type: 'stop' }),

    startWorkout() {
      healthKit
        .startWatchApp({
          activityType: healthKit.WorkoutActivityType.cycling,
          locationType: healthKit.WorkoutSessionLocationType.outdoor,
        })
        .catch((error) => logger.logError('Failed to launch the watch app', error));
    },

    async getStatus() {
      const [isPaired, isAppInstalled, isReachable] = await Promise.all([
        watchConnectivity.getIsPaired(),
        watchConnectivity.getIsWatchAppInstalled(),
        watchConnectivity.getReachability(),
      ]);
      return { isPaired, isAppInstalled, isReachable };
    },

    subscribeToStatusChanges(listener) {
      const { watchEvents } = watchConnectivity;
      const unsubscribers = [
        watchEvents.on('paired', listener),
        watchEvents.on('installed', listener),
        watchEvents.on('reachability', listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
