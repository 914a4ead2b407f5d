/** Stands in for react-native-health-connect. */
export function createHealthConnectStub() {
  const recordsByClientId = new Map();
  let isInitialized = false;

  async function getGrantedPermissions() {
    if (!isInitialized) throw new Error('Health Connect client is not initialized');
    return stub.writableTypes.map((recordType) => ({ accessType: 'write', recordType }));
  }

  async function storeRecords(records) {
    if (stub.isWriteFailing) throw new Error('Rate limited');
    for (const record of records) {
      if (record.startTime >= record.endTime) throw new Error('startTime must be before endTime');
      const { clientRecordId, clientRecordVersion } = record.metadata;
      const storedVersion =
        recordsByClientId.get(clientRecordId)?.metadata.clientRecordVersion ?? 0;
      if (clientRecordVersion >= storedVersion) recordsByClientId.set(clientRecordId, record);
    }
  }

  const stub = {
    SdkAvailabilityStatus: {
      SDK_UNAVAILABLE: 1,
      SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
      SDK_AVAILABLE: 3,
    },
    isWriteFailing: false,
    sdkStatus: 3,
    writableTypes: ['ExerciseSession', 'Distance', 'HeartRate'],
    getGrantedPermissions,
    getSdkStatus: async () => stub.sdkStatus,
    initialize: async () => (isInitialized = true),
    openHealthConnectSettings: jest.fn(),
    requestPermission: jest.fn(getGrantedPermissions),

    insertRecords(records) {
      const recordTypes = new Set(records.map(({ recordType }) => recordType));
      if (recordTypes.size !== 1) {
        throw new Error(`records must have 1 type, received ${recordTypes.size}`);
      }
      return storeRecords(records);
    },

    getRecords: (type) =>
      [...recordsByClientId.values()].filter(({ recordType }) => recordType === type),
  };
  return stub;
}
