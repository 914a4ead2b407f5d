import { GRANTED } from './permissionResponse';

/** Stands in for expo-location and expo-task-manager. */
export function createLocationStub() {
  let taskExecutor = null;

  const stub = {
    Accuracy: { BestForNavigation: 6 },
    ActivityType: { Fitness: 3 },
    areServicesEnabled: true,
    permission: GRANTED,
    promptResult: GRANTED,
    /** Null while the task is not registered. */
    taskOptions: null,
    defineTask: (_taskName, executor) => (taskExecutor = executor),
    getForegroundPermissionsAsync: async () => stub.permission,
    requestForegroundPermissionsAsync: async () => (stub.permission = stub.promptResult),
    hasServicesEnabledAsync: async () => stub.areServicesEnabled,
    hasStartedLocationUpdatesAsync: async () => stub.taskOptions !== null,

    async startLocationUpdatesAsync(_taskName, options) {
      if (!stub.permission.granted) throw new Error('Not authorized to use location services');
      stub.taskOptions = options;
    },

    async stopLocationUpdatesAsync(taskName) {
      if (!stub.taskOptions) throw new Error(`Task '${taskName}' not found`);
      stub.taskOptions = null;
    },

    sendLocations: (locations) => taskExecutor({ data: { locations }, error: null }),
    sendError: (error) => taskExecutor({ data: {}, error }),
  };
  return stub;
}
