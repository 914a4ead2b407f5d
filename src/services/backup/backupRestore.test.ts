import {
  createBackup,
  listRideIds,
  listRidesWithSamples,
  previewBackup,
  restoreBackup,
} from '../../../test/backups';
import { buildProfile, buildRide } from '../../../test/builders';
import { createConfiguredDevice, createTestDevice } from '../../../test/testDevice';
import { createServices } from '../createServices';

const THREE_RIDES = ['a', 'b', 'c'].map((id) => buildRide({ id }));
const WITH_PROFILE = { includesProfile: true };

describe('rides', () => {
  test("adds the backup's rides to the phone's", async () => {
    const device = await createConfiguredDevice({ rides: [buildRide({ id: 'z' })] });

    await restoreBackup(device, await createBackup({ rides: THREE_RIDES }));

    expect(listRideIds(device)).toEqual(['a', 'b', 'c', 'z']);
  });

  test("keeps the phone's version of a ride with the same id", async () => {
    const ride = buildRide({ id: 'a', note: 'Edited after the backup' });
    const device = await createConfiguredDevice({ rides: [ride] });

    await restoreBackup(device, await createBackup({ rides: [buildRide({ id: 'a' })] }));

    expect(listRidesWithSamples(device)).toEqual([
      { ride, samples: { hrSamples: [], locationSamples: [] } },
    ]);
  });

  test('changes no byte of the database on a second restore', async () => {
    const device = await createConfiguredDevice();
    const backup = await createBackup({ rides: THREE_RIDES });
    const { backupRestore } = await restoreBackup(device, backup);
    const expectedBytes = device.exportBytes();

    await backupRestore.pickBackup();
    await backupRestore.restoreBackup({ includesProfile: false });

    expect(Buffer.compare(device.exportBytes(), expectedBytes)).toBe(0);
  });

  test('deletes the temporary copy', async () => {
    const device = await createTestDevice();

    await restoreBackup(device, await createBackup({ rides: THREE_RIDES }));

    expect(device.fileSharing.cachedFiles.size).toBe(0);
  });
});

describe('progress', () => {
  test('yields to the event loop with the current count before each ride', async () => {
    const device = await createTestDevice();
    const { backupRestore } = await previewBackup(
      device,
      await createBackup({ rides: THREE_RIDES }),
    );
    const processedRideCounts = [];
    device.clock.yieldToEventLoop = async () => {
      processedRideCounts.push(backupRestore.store.getState().processedRideCount);
    };

    await backupRestore.restoreBackup(WITH_PROFILE);

    expect(processedRideCounts).toEqual([0, 1, 2]);
  });

  test('holds the screen wake lock only while restoring', async () => {
    const device = await createTestDevice();
    const { backupRestore } = await previewBackup(
      device,
      await createBackup({ rides: [buildRide()] }),
    );
    await device.advanceTime(1);
    const isHeldByStatus = {};
    backupRestore.store.subscribe(({ status }) => {
      isHeldByStatus[status] = device.screenWakeLock.isHeld;
    });

    await backupRestore.restoreBackup(WITH_PROFILE);

    expect(isHeldByStatus).toEqual({ restoring: true, finished: false });
  });

  test.each(['stopRestore', 'closeBackup'])('adds no ride after %s', async (methodName) => {
    const device = await createTestDevice();
    const { backupRestore } = await previewBackup(
      device,
      await createBackup({ rides: THREE_RIDES }),
    );
    backupRestore.store.subscribe(({ processedRideCount }) => {
      if (processedRideCount === 1) backupRestore[methodName]();
    });

    await backupRestore.restoreBackup(WITH_PROFILE);

    expect(listRideIds(device)).toEqual(['a']);
  });
});

describe('profile', () => {
  test('replaces the profile when includesProfile is true', async () => {
    const profile = buildProfile({ upperLimitBpm: 135, programStart: '2027-04-12', units: 'mi' });
    const device = await createConfiguredDevice();

    const { riderProfile } = await restoreBackup(
      device,
      await createBackup({ profile }),
      WITH_PROFILE,
    );

    expect(riderProfile.getProfile()).toEqual(profile);
  });

  test('keeps the profile when includesProfile is false', async () => {
    const device = await createConfiguredDevice({ profile: { upperLimitBpm: 125 } });

    const { riderProfile } = await restoreBackup(device, await createBackup());

    expect(riderProfile.getProfile().upperLimitBpm).toBe(125);
  });

  test('leaves healthSaveOn off on a new phone', async () => {
    const backup = await createBackup({ profile: { healthSaveOn: true } });

    const { riderProfile } = await restoreBackup(await createTestDevice(), backup, WITH_PROFILE);

    expect(riderProfile.getProfile().healthSaveOn).toBe(false);
  });

  test('leaves healthSaveOn on when the phone has it on', async () => {
    const device = await createConfiguredDevice({ profile: { healthSaveOn: true } });

    const { riderProfile } = await restoreBackup(device, await createBackup(), WITH_PROFILE);

    expect(riderProfile.getProfile().healthSaveOn).toBe(true);
  });
});

describe("a 'pending' ride", () => {
  const PENDING_RIDE = buildRide({ healthSyncState: 'pending' });

  test('is not written to the health store, then or at the next launch', async () => {
    const device = await createConfiguredDevice({ profile: { healthSaveOn: true } });
    await restoreBackup(device, await createBackup({ rides: [PENDING_RIDE] }));
    await device.advanceTime(1);

    const restartedDevice = await device.killProcess();
    createServices(restartedDevice);
    await restartedDevice.advanceTime(1);

    expect(restartedDevice.healthStore.savedWorkouts).toEqual([]);
  });
});

test.each(['pending', 'off'])(
  "re-sends a ride that was '%s' in the backup without duplicating a later write",
  async (healthSyncState) => {
    const ride = buildRide({ healthSyncState });
    const device = await createConfiguredDevice({ profile: { healthSaveOn: true } });
    device.healthStore.savedWorkouts = [{ rideId: ride.id }];
    const { healthSync } = await restoreBackup(device, await createBackup({ rides: [ride] }));

    await healthSync.resendRide(ride.id);
    await device.advanceTime(1);

    expect(device.healthStore.savedWorkouts).toMatchObject([{ distanceM: 9000 }]);
  },
);
