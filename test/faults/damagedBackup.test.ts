import fc from 'fast-check';
import {
  createBackup,
  listRideIds,
  listRidesWithSamples,
  previewBackup,
  restoreBackup,
} from '../backups';
import { buildRide } from '../builders';
import { createConfiguredDevice, createTestDevice } from '../testDevice';

const PAGE_SIZE_BYTES = 4096;
/** Ride 'b' has key 2. */
const RIDES = ['a', 'b', 'c'].map((id) => buildRide({ id }));

test.each([
  `rides SET pauses = '[{"startSec":' WHERE key = 2`,
  `rides SET pauses = '[{"startSec":9,"endSec":5}]' WHERE key = 2`,
  `rides SET zone_bands = '[]' WHERE key = 2`,
  `rides SET zone_bands = replace(zone_bands, '"zone":2', '"zone":1') WHERE key = 2`,
  `rides SET sec_in_zone = '{"z1":300}' WHERE key = 2`,
  `rides SET target_zone_at_ride = 6 WHERE key = 2`,
  `rides SET local_date = '2027-02-30' WHERE key = 2`,
  `rides SET ended_at_ms = 9e15 WHERE key = 2`,
  `rides SET moving_sec = 'text' WHERE key = 2`,
  `rides SET note = x'00ff' WHERE key = 2`,
  `rides SET id = '../settings' WHERE key = 2`,
  `hr_samples SET state = 4 WHERE ride_key = 2`,
  `hr_samples SET bpm = 0 WHERE ride_key = 2`,
  `hr_samples SET t = t + 9e12 WHERE ride_key = 2`,
  `location_samples SET lat_e7 = 91e7 WHERE ride_key = 2`,
])('skips only the damaged ride after UPDATE %s', async (update) => {
  const device = await createConfiguredDevice();

  await restoreBackup(
    device,
    await createBackup({ rides: RIDES, alteringSql: `UPDATE ${update}` }),
  );

  expect(listRideIds(device)).toEqual(['a', 'c']);
});

test('skips a ride with 1,000,001 heart-rate samples', async () => {
  const device = await createConfiguredDevice();
  const alteringSql = `
    WITH RECURSIVE times(t) AS (SELECT 0 UNION ALL SELECT t + 1 FROM times WHERE t < 1000000)
    INSERT INTO hr_samples SELECT 2, t, 108, 2 FROM times`;

  await restoreBackup(device, await createBackup({ rides: RIDES, sampledSec: 0, alteringSql }));

  expect(listRideIds(device)).toEqual(['a', 'c']);
});

test.each([
  `repeated_weeks = '{'`,
  `repeated_weeks = '[null]'`,
  `zone_method = 'custom'`,
  `birth_year = 2020`,
  `upper_limit_bpm = 115`,
  `program_start = 'soon'`,
  `units = 'm'`,
  `repeat_sec = 0`,
])('offers the rides without a profile that has %s', async (assignment) => {
  const backup = await createBackup({
    rides: RIDES,
    alteringSql: `UPDATE profiles SET ${assignment}`,
  });

  const { backupRestore } = await previewBackup(await createTestDevice(), backup);

  expect(backupRestore.store.getState().preview).toMatchObject({ newRideCount: 3, profile: null });
});

test('restores only whole rides, whichever page is zeroed', async () => {
  const backup = await createBackup({ rides: RIDES, sampledSec: 300 });
  const intactDevice = await createTestDevice();
  await restoreBackup(intactDevice, backup);
  const wholeRides = listRidesWithSamples(intactDevice);

  for (let offset = 0; offset < backup.length; offset += PAGE_SIZE_BYTES) {
    const device = await createTestDevice();

    await restoreBackup(device, backup.slice().fill(0, offset, offset + PAGE_SIZE_BYTES));

    expect(wholeRides).toEqual(expect.arrayContaining(listRidesWithSamples(device)));
  }
});

describe('after random byte changes', () => {
  const PHONE_RIDE = buildRide();

  /** Calls `assertProperty` after restoring each of the seeded damaged files. */
  async function checkProperty(assertProperty) {
    const backup = await createBackup({ profile: { id: 'profile' }, rides: RIDES, sampledSec: 20 });
    // Most of a small database is padding.
    const usedOffsets = [...backup.keys()].filter((offset) => backup[offset] !== 0);
    const byteChange = fc.tuple(fc.noBias(fc.constantFrom(...usedOffsets)), fc.nat(255));
    const byteChanges = fc.array(byteChange, { minLength: 1, maxLength: 3 });

    const property = fc.asyncProperty(byteChanges, async (changes) => {
      const device = await createConfiguredDevice({ rides: [PHONE_RIDE] });
      const damagedBackup = backup.slice();
      for (const [offset, value] of changes) damagedBackup[offset] = value;
      const services = await restoreBackup(device, damagedBackup, { includesProfile: true });
      await assertProperty(services, device.rideRepository.listSavedRides());
      device.client.close();
    });
    await fc.assert(property, { seed: 20270513, numRuns: 100 });
  }

  test('completes or names a problem of the file', () =>
    checkProperty(({ backupRestore }) => {
      const { problem, result } = backupRestore.store.getState();
      expect(problem ?? result.outcome).toMatch(/^(completed|damaged|foreign|newer|truncated)$/);
    }));

  test("keeps the phone's ride unchanged", () =>
    checkProperty((_services, savedRides) => {
      expect(savedRides).toContainEqual(PHONE_RIDE);
    }));

  test('adds only rides that can be exported as TCX', () =>
    checkProperty(async ({ rideExport }, savedRides) => {
      for (const ride of savedRides) {
        await expect(rideExport.shareTcx(ride)).resolves.toBeUndefined();
      }
    }));
});
