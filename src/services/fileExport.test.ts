import { buildRide } from '../../test/builders';
import { buildTestReport } from '../../test/reportBuilders';
import { createConfiguredDevice } from '../../test/testDevice';
import { createServices } from './createServices';

describe.each([
  ['CSV', ({ rideExport }) => rideExport.shareCsv()],
  ['TCX', ({ rideExport }) => rideExport.shareTcx(buildRide())],
  ['PDF', ({ reportExport }) => reportExport.shareReport(buildTestReport())],
  ['backup', ({ backupExport }) => backupExport.shareBackup(() => false)],
])('a shared %s file', (_format, shareFile) => {
  test.each([
    ['is cached', 599, 1],
    ['is deleted', 600, 0],
  ])('%s after %i s', async (_description, elapsedSec, expectedFileCount) => {
    const device = await createConfiguredDevice();
    await shareFile(createServices(device));

    await device.advanceTime(elapsedSec);

    expect(device.fileSharing.cachedFiles.size).toBe(expectedFileCount);
  });
});

test('restarts the retention time for a second file of the same name', async () => {
  const device = await createConfiguredDevice();
  const { backupExport } = createServices(device);
  await backupExport.shareBackup(() => false);
  await device.advanceTime(599);

  await backupExport.shareBackup(() => false);
  await device.advanceTime(1);

  expect(device.fileSharing.cachedFiles.size).toBe(1);
});

test('retains a shared backup during the export of another file', async () => {
  const device = await createConfiguredDevice();
  const { backupExport, rideExport } = createServices(device);
  await backupExport.shareBackup(() => false);

  await rideExport.shareCsv();

  expect(device.fileSharing.cachedFiles.size).toBe(2);
});

test('deletes the file of a canceled export immediately', async () => {
  const device = await createConfiguredDevice();

  await createServices(device).backupExport.shareBackup(() => true);

  expect(device.fileSharing.cachedFiles.size).toBe(0);
});

test('deletes the cached files of an earlier process at launch', async () => {
  const device = await createConfiguredDevice();
  await device.backupStorage.writeBackupFile('earlier.backup');

  createServices(device);

  expect(device.fileSharing.cachedFiles.size).toBe(0);
});
