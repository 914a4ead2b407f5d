import { buildRide, TEST_EPOCH_MS } from '../../test/builders';
import { createConfiguredDevice, type TestDevice } from '../../test/testDevice';
import { launchServices, startTestRide, type TestRide } from '../../test/testRide';
import type { Ride } from '../domain/ride';
import type { HealthStoreResult } from '../ports/HealthStore';

const RIDE_ID = 'ride-1';
const SAVING_ON = { healthSaveOn: true };

async function createDevice(ride: Partial<Ride> = {}, profile = SAVING_ON) {
  const rides = [buildRide({ id: RIDE_ID, healthSyncState: 'pending', ...ride })];
  return createConfiguredDevice({ profile, rides });
}

async function launchAndSync(device: TestDevice) {
  const app = launchServices(device);
  await device.advanceTime(0);
  return app;
}

/** Launches with a write in progress, which `finishWrite` settles. */
async function launchDuringWrite() {
  const device = await createDevice();
  let resolveWrite: (result: HealthStoreResult) => void;
  jest
    .spyOn(device.healthStore, 'saveWorkout')
    .mockReturnValueOnce(new Promise((resolve) => (resolveWrite = resolve)));

  async function finishWrite() {
    resolveWrite('success');
    await device.advanceTime(0);
  }

  return { ...(await launchAndSync(device)), finishWrite };
}

async function recordAndSaveRide(app: TestRide) {
  await app.sendBpm(108, 12);
  app.recorder.endRide();
  app.recorder.saveRide('');
  await app.device.advanceTime(0);
}

function listSyncStates({ rideRepository }: TestDevice) {
  return rideRepository.listSavedRides().map((ride) => ride.healthSyncState);
}

describe('saving a ride', () => {
  test('writes its times and heart rates', async () => {
    const app = await startTestRide({ profile: SAVING_ON });

    await recordAndSaveRide(app);

    expect(app.device.healthStore.savedWorkouts).toMatchObject([
      {
        isFirstAttempt: true,
        startedAtMs: TEST_EPOCH_MS,
        endedAtMs: TEST_EPOCH_MS + 12_000,
        heartRates: [1000, 6000, 11_000].map((offsetMs) => ({
          epochMs: TEST_EPOCH_MS + offsetMs,
          bpm: 108,
        })),
      },
    ]);
  });

  test('writes nothing while healthSaveOn is false', async () => {
    const app = await startTestRide();

    await recordAndSaveRide(app);

    expect(app.device.healthStore.savedWorkouts).toEqual([]);
  });

  test('does not wait for an unresponsive store', async () => {
    const app = await startTestRide({ profile: SAVING_ON });
    app.device.healthStore.isUnresponsive = true;

    await recordAndSaveRide(app);

    expect(listSyncStates(app.device)).toEqual(['pending']);
  });
});

describe('launch', () => {
  test("sets a 'pending' ride to 'saved'", async () => {
    const { device } = await launchAndSync(await createDevice());

    expect(listSyncStates(device)).toEqual(['saved']);
  });

  test.each([9000, null])('writes a distanceM of %p', async (distanceM) => {
    const { device } = await launchAndSync(await createDevice({ distanceM }));

    expect(device.healthStore.savedWorkouts).toMatchObject([{ rideId: RIDE_ID, distanceM }]);
  });

  test.each(['off', 'saved', 'failed'] as const)(
    "does not write a ride whose state is '%s'",
    async (healthSyncState) => {
      const { device } = await launchAndSync(await createDevice({ healthSyncState }));

      expect(device.healthStore.savedWorkouts).toEqual([]);
    },
  );

  test("sets a 'pending' ride to 'off' while healthSaveOn is false", async () => {
    const { device } = await launchAndSync(await createDevice({}, { healthSaveOn: false }));

    expect(listSyncStates(device)).toEqual(['off']);
  });

  test('replaces the copy of a write that a kill interrupted', async () => {
    const app = await launchDuringWrite();
    const [[interruptedWorkout]] = jest.mocked(app.device.healthStore.saveWorkout).mock.calls;
    app.device.healthStore.savedWorkouts.push(interruptedWorkout);

    const { device } = await launchAndSync(await app.device.killProcess());

    expect(device.healthStore.savedWorkouts).toMatchObject([{ isFirstAttempt: false }]);
  });
});

describe('failures', () => {
  test.each(['denied', 'unavailable', 'writeFailed'] as const)(
    "stores 'failed' with the reason '%s'",
    async (healthSyncError) => {
      const device = await createDevice();
      device.healthStore.result = healthSyncError;

      await launchAndSync(device);

      expect(device.rideRepository.findRide(RIDE_ID)).toMatchObject({
        healthSyncState: 'failed',
        healthSyncError,
      });
    },
  );

  test('times out after 60 s and continues with the next ride', async () => {
    const { device, services } = await launchDuringWrite();
    device.rideRepository.insertRide(buildRide({ id: 'ride-2' }));
    await services.healthSync.resendRide('ride-2');

    await device.advanceTime(60);

    expect(listSyncStates(device)).toEqual(['failed', 'saved']);
  });

  test('logs no error when the ride is deleted during the write', async () => {
    const { device, services, finishWrite } = await launchDuringWrite();
    services.rideHistory.deleteRide(RIDE_ID);

    await finishWrite();

    expect(device.logger.loggedErrors).toEqual([]);
  });

  test('logs no error when all data is erased during the write', async () => {
    const { device, services, finishWrite } = await launchDuringWrite();
    await services.dataEraser.eraseAllData();

    await finishWrite();

    expect(device.logger.loggedErrors).toEqual([]);
  });

  test('leaves a ride unchanged that was erased and restored during the write', async () => {
    const { device, finishWrite } = await launchDuringWrite();
    device.rideRepository.deleteRide(RIDE_ID);
    device.rideRepository.insertRide(buildRide({ id: RIDE_ID, healthSyncState: 'off' }));

    await finishWrite();

    expect(listSyncStates(device)).toEqual(['off']);
  });

  test('writes nothing while the attempt count cannot be stored', async () => {
    const device = await createDevice();
    device.setDiskFull(true);

    await launchAndSync(device);

    expect(device.healthStore.savedWorkouts).toEqual([]);
  });

  test('retries on foregrounding when the result could not be stored', async () => {
    const { device, finishWrite } = await launchDuringWrite();
    device.setDiskFull(true);
    await finishWrite();
    device.setDiskFull(false);

    device.appLifecycle.setInForeground(true);
    await device.advanceTime(0);

    expect(listSyncStates(device)).toEqual(['saved']);
  });
});

describe('resendRide', () => {
  test('replaces the earlier copy', async () => {
    const { device, services } = await launchAndSync(await createDevice());

    await services.healthSync.resendRide(RIDE_ID);
    await device.advanceTime(0);

    expect(device.healthStore.savedWorkouts).toMatchObject([{ isFirstAttempt: false }]);
  });

  test('clears healthSyncError', async () => {
    const device = await createDevice({ healthSyncState: 'failed', healthSyncError: 'denied' });

    await launchServices(device).services.healthSync.resendRide(RIDE_ID);
    await device.advanceTime(0);

    expect(device.rideRepository.findRide(RIDE_ID)).toMatchObject({
      healthSyncState: 'saved',
      healthSyncError: null,
    });
  });
});

describe('enableSaving', () => {
  test.each([
    ['success', true],
    ['denied', false],
    ['unavailable', false],
  ] as const)("after the result '%s', healthSaveOn is %p", async (result, expectedValue) => {
    const { device, services } = launchServices(await createConfiguredDevice());
    device.healthStore.result = result;

    await expect(services.healthSync.enableSaving()).resolves.toBe(result);

    expect(services.riderProfile.getProfile().healthSaveOn).toBe(expectedValue);
  });
});
