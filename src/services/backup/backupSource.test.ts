import { createBackup, previewBackup } from '../../../test/backups';
import { buildProfile, buildRide } from '../../../test/builders';
import { createConfiguredDevice, createTestDevice } from '../../../test/testDevice';

async function createTruncatedBackup(endIndex) {
  return (await createBackup()).slice(0, endIndex);
}

test('previews the ride counts, date range and profile', async () => {
  const profile = buildProfile({ upperLimitBpm: 135, programStart: '2027-04-12' });
  const rides = ['2027-05-11', '2026-12-31', '2027-02-01'].map((localDate) =>
    buildRide({ localDate }),
  );
  const device = await createConfiguredDevice({ rides: [rides[0]] });

  const { backupRestore } = await previewBackup(device, await createBackup({ profile, rides }));

  expect(backupRestore.store.getState().preview).toEqual({
    fileName: 'rides.backup',
    rideCount: 3,
    newRideCount: 2,
    dateRange: { startDate: '2026-12-31', endDate: '2027-05-11' },
    profile,
  });
});

test('omits an unsaved ride', async () => {
  const backup = await createBackup({ rides: [buildRide({ status: 'recording' })] });

  const { backupRestore } = await previewBackup(await createTestDevice(), backup);

  expect(backupRestore.store.getState().preview.rideCount).toBe(0);
});

test('writes nothing for a preview', async () => {
  const device = await createConfiguredDevice();
  const expectedBytes = device.exportBytes();

  await previewBackup(device, await createBackup({ rides: [buildRide()] }));

  expect(Buffer.compare(device.exportBytes(), expectedBytes)).toBe(0);
});

test('keeps the preview when the picker is canceled', async () => {
  const device = await createTestDevice();
  const { backupRestore } = await previewBackup(device, await createBackup());
  device.backupStorage.fileToPick = null;

  await backupRestore.pickBackup();

  expect(backupRestore.store.getState().status).toBe('previewing');
});

test('deletes a copy that is closed while it opens', async () => {
  const device = await createTestDevice();
  const { backupRestore } = await previewBackup(device, await createBackup());

  await Promise.all([backupRestore.pickBackup(), backupRestore.closeBackup()]);

  expect(device.fileSharing.cachedFiles.size).toBe(0);
});

test('accepts a sizeBytes of exactly 2 GB', async () => {
  const { backupRestore } = await previewBackup(
    await createTestDevice(),
    await createBackup(),
    2e9,
  );

  expect(backupRestore.store.getState().status).toBe('previewing');
});

test("reports 'unreadable' when the file cannot be copied", async () => {
  const device = await createTestDevice();
  device.fileSharing.isFailing = true;

  const { backupRestore } = await previewBackup(device, await createBackup());

  expect(backupRestore.store.getState()).toEqual({ status: 'rejected', problem: 'unreadable' });
});

describe.each([
  { file: 'a file of 0 bytes', problem: 'empty', createContent: () => new Uint8Array() },
  { file: 'a CSV export', problem: 'foreign', createContent: () => Buffer.from('date,start\r\n') },
  {
    file: 'a file over 2 GB',
    problem: 'oversized',
    createContent: createBackup,
    sizeBytes: 2e9 + 1,
  },
  {
    file: 'a backup cut in its header',
    problem: 'truncated',
    createContent: () => createTruncatedBackup(10),
  },
  {
    file: 'a backup cut after 2 pages',
    problem: 'truncated',
    createContent: () => createTruncatedBackup(8192),
  },
  {
    file: 'a backup without its last byte',
    problem: 'truncated',
    createContent: () => createTruncatedBackup(-1),
  },
  {
    file: "another app's database",
    problem: 'foreign',
    createContent: () => createBackup({ alteringSql: 'PRAGMA application_id = 0' }),
  },
  {
    file: 'a backup with a later migration',
    problem: 'newer',
    createContent: () =>
      createBackup({ alteringSql: "INSERT INTO __drizzle_migrations VALUES (NULL, '', 9e12)" }),
  },
  {
    file: 'a backup without a format version',
    problem: 'damaged',
    createContent: () => createBackup({ alteringSql: 'DELETE FROM __drizzle_migrations' }),
  },
  {
    file: 'a backup with zeros after its header',
    problem: 'damaged',
    createContent: async () => (await createBackup()).fill(0, 100),
  },
  {
    file: 'a backup with a view',
    problem: 'damaged',
    createContent: () => createBackup({ alteringSql: 'CREATE VIEW extra AS SELECT 1' }),
  },
])('$file', ({ problem, createContent, sizeBytes }) => {
  test(`is rejected as '${problem}'`, async () => {
    const device = await createTestDevice();

    const { backupRestore } = await previewBackup(device, await createContent(), sizeBytes);

    expect(backupRestore.store.getState()).toEqual({ status: 'rejected', problem });
  });

  test('leaves no temporary copy', async () => {
    const device = await createTestDevice();

    await previewBackup(device, await createContent(), sizeBytes);

    expect(device.fileSharing.cachedFiles.size).toBe(0);
  });
});
