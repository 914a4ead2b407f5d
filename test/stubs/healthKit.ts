const AuthorizationStatus = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };

/** Stands in for @kingstinct/react-native-healthkit. */
export function createHealthKitStub() {
  const stub = {
    AuthorizationStatus,
    WorkoutActivityType: { cycling: 13 },
    WorkoutSessionLocationType: { outdoor: 3 },
    deniedTypes: [],
    isAvailable: true,
    /** The workout and its samples are separate writes; this fails the second. */
    isSampleWriteFailing: false,
    objects: [],
    isHealthDataAvailable: () => stub.isAvailable,
    requestAuthorization: jest.fn(async () => true),
    startWatchApp: jest.fn(async () => true),
    authorizationStatusFor: (type) =>
      stub.deniedTypes.includes(type)
        ? AuthorizationStatus.sharingDenied
        : AuthorizationStatus.sharingAuthorized,

    deleteObjects: jest.fn(async (type, { metadata: { withMetadataKey, value } }) => {
      const matches = stub.objects.filter(
        (object) =>
          object.type === type &&
          (value === undefined || object.metadata[withMetadataKey] === value),
      );
      if (matches.length === 0) {
        throw new Error('Error Domain=com.apple.healthkit Code=11 "No data"');
      }
      stub.objects = stub.objects.filter((object) => !matches.includes(object));
      return matches.length;
    }),

    async saveWorkoutSample(activityType, samples, startDate, endDate, totals, metadata) {
      stub.objects.push({
        type: 'HKWorkoutTypeIdentifier',
        activityType,
        startDate,
        endDate,
        totals,
        metadata,
      });
      if (stub.isSampleWriteFailing) throw new Error('Error Domain=com.apple.healthkit Code=6');
      stub.objects.push(
        ...samples.map((sample) => ({ ...sample, type: sample.quantityType, metadata })),
      );
    },
  };
  return stub;
}
