import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';
import type { LocationAccess, PermissionStatus } from '../../domain/access';
import { createTaskQueue } from '../../domain/taskQueue';
import type { LocationListener, LocationSource } from '../../ports/LocationSource';
import type { Ports } from '../../ports/Ports';
import { toPermissionStatus, toPromptResult } from '../permissionStatus';
import { toLocationFixes } from './locationFixes';

/** Android schedules a job for each batch, and applies a quota to jobs. */
export const ANDROID_BATCH_INTERVAL_MS = 5000;

const TASK_NAME = 'ride-location';
/** `kCLErrorLocationUnknown`: iOS has no fix at present and keeps trying. */
const TRANSIENT_ERROR_CODE = 0;

type TaskBody = TaskManager.TaskManagerTaskBody<{ locations: Location.LocationObject[] }>;

interface Dependencies extends Pick<Ports, 'clock'> {
  /** Applies in the background only. */
  batchIntervalMs: number;
  location: Pick<
    typeof Location,
    | 'Accuracy'
    | 'ActivityType'
    | 'getForegroundPermissionsAsync'
    | 'hasServicesEnabledAsync'
    | 'hasStartedLocationUpdatesAsync'
    | 'requestForegroundPermissionsAsync'
    | 'startLocationUpdatesAsync'
    | 'stopLocationUpdatesAsync'
  >;
  taskManager: Pick<typeof TaskManager, 'defineTask'>;
}

/** Defines the location task, so the call must happen while the bundle loads. */
export function createLocationSource(dependencies: Dependencies): LocationSource {
  const { batchIntervalMs, clock, location, taskManager } = dependencies;
  const queue = createTaskQueue();
  let listener: LocationListener | null = null;
  let previousTimestamps = new Set<number>();

  async function resolveAccess(
    status: PermissionStatus,
    { android, ios }: Location.LocationPermissionResponse,
  ): Promise<LocationAccess> {
    if (status === 'undetermined') return status;
    // Precedes the denial check, because iOS reports a denial while location services are off.
    if (!(await location.hasServicesEnabledAsync())) return 'servicesOff';
    if (status === 'denied') return status;
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
      ? 'approximate'
      : 'granted';
  }

  function registerTask(): Promise<void> {
    return location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: location.Accuracy.BestForNavigation,
      activityType: location.ActivityType.Fitness,
      timeInterval: 1000,
      distanceInterval: 0,
      deferredUpdatesInterval: batchIntervalMs,
      // The native default is true, and paused updates do not resume.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // With a foreground service, Android requires no background location permission.
      foregroundService: {
        notificationTitle: 'Measuring speed and distance',
        notificationBody: 'Your location stays on this phone.',
      },
    });
  }

  function stopUpdates(): Promise<void> {
    listener = null;
    return queue.runTask(async () => {
      const isRegistered = await location.hasStartedLocationUpdatesAsync(TASK_NAME);
      if (isRegistered) await location.stopLocationUpdatesAsync(TASK_NAME);
    });
  }

  function reportLocations(locations: Location.LocationObject[]): void {
    // Android can deliver its last known fix again.
    const newLocations = locations.filter(({ timestamp }) => !previousTimestamps.has(timestamp));
    previousTimestamps = new Set(locations.map(({ timestamp }) => timestamp));
    const fixes = toLocationFixes(newLocations, clock);
    if (fixes.length > 0) listener?.onFixes(fixes);
  }

  taskManager.defineTask(TASK_NAME, async ({ data, error }: TaskBody) => {
    // A registration outlives the process that made it.
    if (!listener) await stopUpdates();
    else if (!error) reportLocations(data.locations);
    else if (error.code !== TRANSIENT_ERROR_CODE) listener.onError(error);
  });

  return {
    stopUpdates,

    async getAccess() {
      const response = await location.getForegroundPermissionsAsync();
      return resolveAccess(toPermissionStatus(response), response);
    },

    async requestAccess() {
      const response = await location.requestForegroundPermissionsAsync();
      return resolveAccess(toPromptResult(response), response);
    },

    startUpdates(newListener) {
      listener = newListener;
      return queue.runTask(registerTask);
    },
  };
}
