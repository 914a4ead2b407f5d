import noop from 'lodash/noop';
import { createTaskQueue } from '../../domain/taskQueue';
import { applyTimeout } from '../../domain/timeout';
import type { BackgroundSession } from '../../ports/BackgroundSession';
import type { Ports } from '../../ports/Ports';
import type { BluetoothPermission } from '../bluetooth/bluetoothPermission';
import { startBackgroundTask, type BackgroundServiceClient } from './backgroundTask';

/** The library reports no error when Android refuses to move the service to the foreground. */
const START_TIMEOUT_MS = 10_000;

interface Dependencies extends Pick<Ports, 'appLifecycle' | 'clock'> {
  backgroundService: BackgroundServiceClient;
  permission: BluetoothPermission;
}

/**
 * Runs a foreground service, which holds a partial wake lock. A service that Android restarts after
 * a kill finds no registered task and stops itself.
 */
export function createAndroidBackgroundSession(dependencies: Dependencies): BackgroundSession {
  const { appLifecycle, backgroundService, clock, permission } = dependencies;
  // Android terminates an app that stops the service before it has entered the foreground.
  const queue = createTaskQueue();

  async function startService(): Promise<void> {
    if (backgroundService.isRunning()) return;
    // Without the permission, the service throws a SecurityException that JavaScript cannot catch.
    if (!(await permission.canConnect())) {
      throw new Error('The foreground service requires the BLUETOOTH_CONNECT permission');
    }
    if (!appLifecycle.isInForeground()) {
      throw new Error('The foreground service cannot start while the app is in the background');
    }
    try {
      await applyTimeout(startBackgroundTask(backgroundService), {
        clock,
        timeoutMs: START_TIMEOUT_MS,
        operation: 'Foreground service start',
      });
    } catch (error) {
      await backgroundService.stop();
      throw error;
    }
  }

  return {
    startSession: () => queue.runTask(startService),
    stopSession: () => queue.runTask(() => backgroundService.stop()),
    // The process is not suspended while the service runs.
    extendSession: noop,
    cancelSignalLostFallback: noop,
  };
}
