import { createFakeLogger } from '../../../dev/fakes/device';
import { createHealthConnectStub } from '../../../test/stubs/healthConnect';
import { buildHealthWorkout } from '../../../test/stubs/healthWorkout';
import { createTestClock } from '../../../test/stubs/time';
import { createHealthConnectStore } from './healthConnectStore';

function createFixture() {
  const healthConnect = createHealthConnectStub();
  const store = createHealthConnectStore({
    clock: createTestClock(),
    healthConnect,
    logger: createFakeLogger(),
  });
  return { healthConnect, store };
}

describe.each(['requestPermission', 'saveWorkout'])('%s', (methodName) => {
  test.each([1, 2])("resolves to 'unavailable' for SDK status %i", async (sdkStatus) => {
    const { healthConnect, store } = createFixture();
    healthConnect.sdkStatus = sdkStatus;

    expect(await store[methodName](buildHealthWorkout())).toBe('unavailable');
  });

  test("resolves to 'denied' when one record type is not writable", async () => {
    const { healthConnect, store } = createFixture();
    healthConnect.writableTypes = ['ExerciseSession', 'Distance'];

    expect(await store[methodName](buildHealthWorkout())).toBe('denied');
  });
});

test('requests write access only', async () => {
  const { healthConnect, store } = createFixture();

  expect(await store.requestPermission()).toBe('success');
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([
    { accessType: 'write', recordType: 'ExerciseSession' },
    { accessType: 'write', recordType: 'Distance' },
    { accessType: 'write', recordType: 'HeartRate' },
  ]);
});

test.each([
  ['ExerciseSession', { exerciseType: 8, endTime: '2027-05-13T08:00:05.000Z' }],
  ['Distance', { distance: { value: 50, unit: 'meters' } }],
  ['HeartRate', { samples: [{ time: '2027-05-13T08:00:00.000Z', beatsPerMinute: 108 }] }],
])('writes the %s record of a ride with one sample', async (recordType, expectedFields) => {
  const { healthConnect, store } = createFixture();

  await store.saveWorkout(buildHealthWorkout({ durationSec: 5 }));

  expect(healthConnect.getRecords(recordType)).toMatchObject([
    { startTime: '2027-05-13T08:00:00.000Z', ...expectedFields },
  ]);
});

test('writes only the session of a ride without distance and heart rates', async () => {
  const { healthConnect, store } = createFixture();
  healthConnect.writableTypes = ['ExerciseSession'];

  expect(await store.saveWorkout(buildHealthWorkout({ distanceM: null, heartRates: [] }))).toBe(
    'success',
  );
});

test("resolves to 'writeFailed' when the library rejects", async () => {
  const { healthConnect, store } = createFixture();
  healthConnect.isWriteFailing = true;

  expect(await store.saveWorkout(buildHealthWorkout())).toBe('writeFailed');
});

// A reused clientRecordId overwrote other records: https://github.com/oliexdev/openScale-sync/issues/23
test('stores each record once when two rides are sent twice', async () => {
  const { healthConnect, store } = createFixture();

  for (const rideId of ['ride-1', 'ride-2', 'ride-1', 'ride-2']) {
    await store.saveWorkout(buildHealthWorkout({ rideId, durationSec: 1500 }));
  }

  const sampleCounts = healthConnect.getRecords('HeartRate').map(({ samples }) => samples.length);
  expect(sampleCounts).toEqual([120, 120, 60, 120, 120, 60]);
  expect(healthConnect.getRecords('ExerciseSession')).toHaveLength(2);
  expect(healthConnect.getRecords('Distance')).toHaveLength(2);
});
