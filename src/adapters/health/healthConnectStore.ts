import type * as HealthConnect from 'react-native-health-connect';
import type { HealthStore } from '../../ports/HealthStore';
import type { Ports } from '../../ports/Ports';
import { catchStoreErrors } from './catchStoreErrors';
import { buildRecordBatches } from './healthConnectRecords';

const RECORD_TYPES: HealthConnect.RecordType[] = ['ExerciseSession', 'Distance', 'HeartRate'];

interface Dependencies extends Pick<Ports, 'clock' | 'logger'> {
  healthConnect: Pick<
    typeof HealthConnect,
    | 'getGrantedPermissions'
    | 'getSdkStatus'
    | 'initialize'
    | 'insertRecords'
    | 'requestPermission'
    | 'SdkAvailabilityStatus'
  >;
}

export function createHealthConnectStore({
  clock,
  healthConnect,
  logger,
}: Dependencies): HealthStore {
  /** Resolves to false when Health Connect is missing or outdated. */
  async function initializeClient(): Promise<boolean> {
    const sdkStatus = await healthConnect.getSdkStatus();
    if (sdkStatus !== healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return false;
    return healthConnect.initialize();
  }

  async function canWrite(recordTypes: HealthConnect.RecordType[]): Promise<boolean> {
    const permissions = await healthConnect.getGrantedPermissions();
    return recordTypes.every((requiredType) =>
      permissions.some(
        ({ accessType, recordType }) => accessType === 'write' && recordType === requiredType,
      ),
    );
  }

  const store: HealthStore = {
    displayName: 'Health Connect',

    async requestPermission() {
      if (!(await initializeClient())) return 'unavailable';
      await healthConnect.requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
      );
      return (await canWrite(RECORD_TYPES)) ? 'success' : 'denied';
    },

    async saveWorkout(workout) {
      if (!(await initializeClient())) return 'unavailable';
      const batches = buildRecordBatches(workout, clock.getEpochMs());
      if (!(await canWrite(batches.flat().map(({ recordType }) => recordType)))) return 'denied';
      for (const batch of batches) await healthConnect.insertRecords(batch);
      return 'success';
    },
  };
  return catchStoreErrors(store, logger);
}
