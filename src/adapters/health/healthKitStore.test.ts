import { createFakeLogger } from '../../../dev/fakes/device';
import { createHealthKitStub } from '../../../test/stubs/healthKit';
import { buildHealthWorkout } from '../../../test/stubs/healthWorkout';
import { createHealthKitStore } from './healthKitStore';

const WORKOUT = 'HKWorkoutTypeIdentifier';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const DISTANCE = 'HKQuantityTypeIdentifierDistanceCycling';

function createFixture() {
  const healthKit = createHealthKitStub();
  const store = createHealthKitStore(healthKit, createFakeLogger());

  function getStoredTypes(rideId = 'ride-1') {
    return healthKit.objects
      .filter(({ metadata }) => metadata.RideId === rideId)
      .map(({ type }) => type);
  }

  return { getStoredTypes, healthKit, store };
}

test.each(['requestPermission', 'saveWorkout'])(
  "%s resolves to 'unavailable' without HealthKit",
  async (methodName) => {
    const { healthKit, store } = createFixture();
    healthKit.isAvailable = false;

    expect(await store[methodName](buildHealthWorkout())).toBe('unavailable');
  },
);

test.each(['requestPermission', 'saveWorkout'])(
  "%s resolves to 'denied' when one type is denied",
  async (methodName) => {
    const { healthKit, store } = createFixture();
    healthKit.deniedTypes = [HEART_RATE];

    expect(await store[methodName](buildHealthWorkout())).toBe('denied');
  },
);

test('requests write access only', async () => {
  const { healthKit, store } = createFixture();

  expect(await store.requestPermission()).toBe('success');
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toShare: [WORKOUT, HEART_RATE, DISTANCE],
  });
});

test('writes a cycling workout with its heart rates and distance', async () => {
  const { healthKit, store } = createFixture();
  const startDate = new Date('2027-05-13T08:00:00Z');
  const endDate = new Date('2027-05-13T08:00:10Z');

  await store.saveWorkout(buildHealthWorkout());

  expect(healthKit.objects).toMatchObject([
    { type: WORKOUT, activityType: 13, startDate, endDate, totals: { distance: 50 } },
    { type: HEART_RATE, quantity: 108, unit: 'count/min', startDate },
    { type: HEART_RATE, quantity: 108, startDate: new Date('2027-05-13T08:00:05Z') },
    { type: DISTANCE, quantity: 50, unit: 'm', startDate, endDate },
  ]);
});

test('requires no distance permission for a ride without location', async () => {
  const { getStoredTypes, healthKit, store } = createFixture();
  healthKit.deniedTypes = [DISTANCE];

  await store.saveWorkout(buildHealthWorkout({ distanceM: null }));

  expect(getStoredTypes()).toEqual([WORKOUT, HEART_RATE, HEART_RATE]);
});

test("resolves to 'writeFailed' when the library rejects", async () => {
  const { healthKit, store } = createFixture();
  healthKit.isSampleWriteFailing = true;

  expect(await store.saveWorkout(buildHealthWorkout())).toBe('writeFailed');
});

describe('a later attempt', () => {
  const RETRIED_WORKOUT = buildHealthWorkout({ isFirstAttempt: false });

  test.each([
    ['complete', false],
    ['partial', true],
  ])('replaces a %s copy', async (_description, isFirstWriteFailing) => {
    const { getStoredTypes, healthKit, store } = createFixture();
    healthKit.isSampleWriteFailing = isFirstWriteFailing;
    await store.saveWorkout(buildHealthWorkout());
    healthKit.isSampleWriteFailing = false;

    await store.saveWorkout(RETRIED_WORKOUT);

    expect(getStoredTypes()).toEqual([WORKOUT, HEART_RATE, HEART_RATE, DISTANCE]);
  });

  test.each(['ride-1', undefined])('with rideId %p keeps other rides', async (rideId) => {
    const { getStoredTypes, store } = createFixture();
    await store.saveWorkout(buildHealthWorkout({ rideId: 'ride-2' }));

    await store.saveWorkout({ ...RETRIED_WORKOUT, rideId });

    expect(getStoredTypes('ride-2')).toHaveLength(4);
  });

  test('writes no duplicate when the deletion fails', async () => {
    const { getStoredTypes, healthKit, store } = createFixture();
    await store.saveWorkout(buildHealthWorkout());
    healthKit.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=6'));

    expect(await store.saveWorkout(RETRIED_WORKOUT)).toBe('writeFailed');
    expect(getStoredTypes()).toHaveLength(4);
  });
});
