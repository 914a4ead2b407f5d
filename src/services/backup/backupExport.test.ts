import { buildRide } from '../../../test/builders';
import { createConfiguredDevice } from '../../../test/testDevice';
import { createServices } from '../createServices';

async function shareBackup(device, { isCanceled = false } = {}) {
  const { backupExport } = createServices(device);
  await backupExport.shareBackup(() => isCanceled);
  return backupExport;
}

test("shares one file that is named by today's date", async () => {
  const device = await createConfiguredDevice();

  await shareBackup(device);

  expect(device.fileSharing.sharedFiles.map((file) => file.name)).toEqual([
    'e-bike-heart-rate-20270513.backup',
  ]);
});

test('holds the notes of saved rides and not of a deleted ride', async () => {
  const rides = [buildRide({ note: 'note-kept' }), buildRide({ note: 'note-gone' })];
  const device = await createConfiguredDevice({ rides });
  device.rideRepository.deleteRide(rides[1].id);

  await shareBackup(device);

  const backupText = Buffer.from(device.fileSharing.sharedFiles[0].content).toString('latin1');
  expect(backupText.match(/note-\w{4}/g)).toEqual(['note-kept']);
});

test('keeps the backup date across a relaunch', async () => {
  const device = await createConfiguredDevice();
  await shareBackup(device);

  const { backupExport } = createServices(await device.killProcess({ downtimeSec: 86_400 }));

  expect(backupExport.store.getState()).toBe('2027-05-13');
});

test('stores no backup date when the file cannot be written', async () => {
  const device = await createConfiguredDevice();
  const { backupExport } = createServices(device);
  device.fileSharing.isFailing = true;

  await expect(backupExport.shareBackup(() => false)).rejects.toThrow('Simulated write failure');

  expect(backupExport.store.getState()).toBeNull();
});

test('opens no share sheet when isCanceled returns true', async () => {
  const device = await createConfiguredDevice();

  await shareBackup(device, { isCanceled: true });

  expect(device.fileSharing.sharedFiles).toEqual([]);
});
