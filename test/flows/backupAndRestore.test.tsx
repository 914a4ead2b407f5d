import { listRidesWithSamples } from '../backups';
import { buildRide } from '../builders';
import { pressControl, type RenderedApp } from '../renderApp';
import { endRide, renderRide } from '../rideActions';

/** Records a ride with location, a pause and a lost signal, after an earlier ride with a note. */
async function recordRides() {
  const app = await renderRide({
    profile: { upperLimitBpm: 140, programStart: '2027-04-12', units: 'mi' },
    rides: [buildRide({ localDate: '2027-05-11', note: '=Café, "Eco"\nmode 🚲' })],
  });
  await app.sendBpm(108, 70);
  await pressControl('Pause');
  await app.advanceTime(20);
  await pressControl('Resume');
  await app.sendBpm(125, 30);
  await app.sendBpm(null, 15);
  await endRide();
  await pressControl('Save ride');
  return app;
}

async function readRiderData({ device, services }: RenderedApp) {
  await pressControl('History', 'tab');
  await pressControl('Export');
  await pressControl('Share file');
  await pressControl('Back');
  return {
    csv: device.fileSharing.sharedFiles.pop().content,
    profile: services.riderProfile.getProfile(),
    rides: listRidesWithSamples(device),
  };
}

async function exportBackup({ device }: RenderedApp) {
  await pressControl('Settings', 'tab');
  await pressControl(/^Backup and restore/);
  await pressControl('Make a backup');
  await pressControl('Back');
  return device.fileSharing.sharedFiles.pop().content as Uint8Array;
}

async function eraseAllData() {
  await pressControl('Erase all data');
  await pressControl('Erase everything');
}

async function restoreFromWelcome({ device }: RenderedApp, content: Uint8Array) {
  device.backupStorage.fileToPick = { name: 'renamed (1).txt', content };
  await pressControl('Restore from a backup');
  await pressControl('Choose a file');
  await pressControl('Restore 2 rides');
  await pressControl('Done');
}

test('restores identical rides, samples, profile and CSV from a renamed backup after an erase', async () => {
  const app = await recordRides();
  const expectedData = await readRiderData(app);

  const backup = await exportBackup(app);
  await eraseAllData();
  await restoreFromWelcome(app, backup);

  const restoredData = await readRiderData(app);
  expect(restoredData).toEqual(expectedData);
  expect(restoredData.rides[1].samples.hrSamples).toHaveLength(100);
  expect(restoredData.rides[1].samples.locationSamples).toHaveLength(115);
});
