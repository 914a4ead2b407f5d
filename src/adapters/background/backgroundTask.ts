import type BackgroundService from 'react-native-background-actions';
import { FOREGROUND_SERVICE_TYPES } from './foregroundServiceTypes';

export type BackgroundServiceClient = Pick<
  typeof BackgroundService,
  'isRunning' | 'start' | 'stop'
>;

/** Without `linkingURI`, a tap on Android's notification returns to the screen that was open. */
const TASK_OPTIONS = {
  taskName: 'ride',
  taskTitle: 'Ride in progress',
  taskDesc: 'Your heart rate is being recorded.',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: '#0B5D3B',
  foregroundServiceType: [...FOREGROUND_SERVICE_TYPES],
};

/**
 * Resolves when the task runs. On Android that is after the service has entered the foreground,
 * whereas `start` resolves before.
 */
export function startBackgroundTask(backgroundService: BackgroundServiceClient): Promise<void> {
  return new Promise((resolve, reject) => {
    function runTask(): Promise<void> {
      resolve();
      // The library stops the service when this promise resolves.
      return new Promise(() => {});
    }
    backgroundService.start(runTask, TASK_OPTIONS).catch(reject);
  });
}
