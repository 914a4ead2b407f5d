import type { RideSnapshot } from '../../domain/activeRide';
import { createTaskQueue, type TaskQueue } from '../../domain/taskQueue';
import type { LocationListener } from '../../ports/LocationSource';
import type { Ports } from '../../ports/Ports';

type ResourceStatus = Pick<RideSnapshot, 'locationAccess' | 'hasBackgroundError'>;

/** Location updates, the background session and the wake lock. */
export interface RideResources {
  acquireResources(onFixes: LocationListener['onFixes']): void;
  /** Runs after any pending acquisition. Also releases the resources of a killed process. */
  releaseResources(): void;
  getStatus(): ResourceStatus;
}

export type RideResourceDependencies = Pick<
  Ports,
  'appLifecycle' | 'backgroundSession' | 'locationSource' | 'logger' | 'screenWakeLock'
>;

export function createRideResources(dependencies: RideResourceDependencies): RideResources {
  const { appLifecycle, backgroundSession, locationSource, logger, screenWakeLock } = dependencies;
  const wakeLockQueue = createTaskQueue();
  // Shared, because the background session depends on whether location updates have started.
  const backgroundQueue = createTaskQueue();
  let listener: LocationListener | null = null;
  let locationAccess: ResourceStatus['locationAccess'] = null;
  let hasLocationUpdates = false;
  let runningSession: { hasLocationUpdates: boolean } | null = null;
  let hasBackgroundError = false;

  function enqueueTask(queue: TaskQueue, description: string, task: () => Promise<void>): void {
    queue.runTask(task).catch((error) => logger.logError(`Failed to ${description}`, error));
  }

  async function stopLocationUpdates(): Promise<void> {
    hasLocationUpdates = false;
    await locationSource.stopUpdates();
  }

  async function syncLocationUpdates(): Promise<void> {
    locationAccess = await locationSource.getAccess();
    if (locationAccess !== 'granted') {
      if (hasLocationUpdates) await stopLocationUpdates();
    } else if (listener && !hasLocationUpdates) {
      await locationSource.startUpdates(listener);
      hasLocationUpdates = true;
    }
  }

  async function syncBackgroundSession(): Promise<void> {
    if (!listener || runningSession?.hasLocationUpdates === hasLocationUpdates) return;
    try {
      await backgroundSession.startSession({ hasLocationUpdates });
      runningSession = { hasLocationUpdates };
    } finally {
      hasBackgroundError = runningSession === null;
    }
  }

  async function stopBackgroundSession(): Promise<void> {
    runningSession = null;
    await backgroundSession.stopSession();
  }

  /** Applies a change of the location permission, and retries each failed acquisition. */
  function syncResources(): void {
    if (!listener) return;
    enqueueTask(backgroundQueue, 'start location updates', syncLocationUpdates);
    enqueueTask(backgroundQueue, 'start the background session', syncBackgroundSession);
  }

  function acquireWakeLock(): void {
    enqueueTask(wakeLockQueue, 'acquire the wake lock', () => screenWakeLock.acquireLock());
  }

  function handleLocationError(error: unknown): void {
    logger.logError('Location updates reported an error', error);
    syncResources();
  }

  appLifecycle.subscribeToForeground((isInForeground) => {
    if (!isInForeground || !listener) return;
    // The lock is a flag of the Android activity, which may have been recreated.
    acquireWakeLock();
    syncResources();
  });

  return {
    getStatus: () => ({ locationAccess, hasBackgroundError }),

    acquireResources(onFixes) {
      listener = { onFixes, onError: handleLocationError };
      locationAccess = null;
      hasBackgroundError = false;
      acquireWakeLock();
      syncResources();
    },

    releaseResources() {
      listener = null;
      enqueueTask(wakeLockQueue, 'release the wake lock', () => screenWakeLock.releaseLock());
      enqueueTask(backgroundQueue, 'stop location updates', stopLocationUpdates);
      enqueueTask(backgroundQueue, 'stop the background session', stopBackgroundSession);
    },
  };
}
