import {
  createBackup,
  listRideIds,
  listRidesWithSamples,
  previewBackup,
  restoreBackup,
} from '../backups';
import { buildHrSamples, buildLocationSamples, buildRide } from '../builders';
import { createTestDevice } from '../testDevice';

const RIDES = ['a', 'b', 'c'].map((id) => buildRide({ id }));
const SAMPLED_SEC = 1800;
const WHOLE_FIRST_RIDE = {
  ride: RIDES[0],
  samples: {
    hrSamples: buildHrSamples({ durationSec: SAMPLED_SEC }),
    locationSamples: buildLocationSamples({ durationSec: SAMPLED_SEC }),
  },
};
const WITH_PROFILE = { includesProfile: true };

function createThreeRideBackup() {
  return createBackup({ rides: RIDES, sampledSec: SAMPLED_SEC });
}

/** An empty database has 15 pages and each ride adds about 19, so the second ride does not fit. */
async function createNearlyFullDevice() {
  const device = await createTestDevice();
  device.client.run('PRAGMA max_page_count = 45');
  return device;
}

async function killAfterFirstRide() {
  const device = await createTestDevice();
  const { backupRestore } = await previewBackup(device, await createThreeRideBackup());
  let restartedDevice;
  backupRestore.store.subscribe(({ processedRideCount }) => {
    if (processedRideCount === 1) restartedDevice = device.killProcess();
  });
  await backupRestore.restoreBackup(WITH_PROFILE);
  return restartedDevice;
}

test('leaves only whole rides when the disk fills during a ride', async () => {
  const device = await createNearlyFullDevice();

  await restoreBackup(device, await createThreeRideBackup());

  expect(listRidesWithSamples(device)).toEqual([WHOLE_FIRST_RIDE]);
});

test("reports 'writeFailed' and the added rides when the disk fills", async () => {
  const device = await createNearlyFullDevice();

  const { backupRestore } = await restoreBackup(
    device,
    await createThreeRideBackup(),
    WITH_PROFILE,
  );

  expect(backupRestore.store.getState().result).toEqual({
    outcome: 'writeFailed',
    addedRideCount: 1,
    damagedRideCount: 0,
    isProfileRestored: false,
  });
});

test('leaves only whole rides after a kill', async () => {
  const restartedDevice = await killAfterFirstRide();

  expect(listRidesWithSamples(restartedDevice)).toEqual([WHOLE_FIRST_RIDE]);
});

test('adds the remaining rides when the restore is repeated after a kill', async () => {
  const restartedDevice = await killAfterFirstRide();

  await restoreBackup(restartedDevice, await createThreeRideBackup());

  expect(listRideIds(restartedDevice)).toEqual(['a', 'b', 'c']);
});
