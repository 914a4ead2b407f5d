import { buildHrSamples, buildLocationSamples, buildRide } from '../../test/builders';
import { createConfiguredDevice, createTestDevice } from '../../test/testDevice';
import { createServices } from './createServices';

/** SQLite's header holds change counters, and no row data. */
const HEADER_SIZE_BYTES = 100;

/** Every table has a row, and the strap is connected. */
async function launchPopulatedDevice() {
  const device = await createConfiguredDevice({ profile: { id: 'profile-id' } });
  device.rideRepository.insertRide(buildRide({ note: 'River loop '.repeat(180) }), {
    hrSamples: buildHrSamples({ durationSec: 1800 }),
    locationSamples: buildLocationSamples({ durationSec: 1800 }),
  });
  const services = createServices(device);
  await services.backupExport.shareBackup(() => false);
  await device.advanceTime(1);
  return { device, ...services };
}

test('leaves the same database pages as a new install, byte for byte', async () => {
  const { device, dataEraser } = await launchPopulatedDevice();
  const newDevice = await createTestDevice();
  newDevice.client.run('VACUUM');

  await dataEraser.eraseAllData();

  const [pages, expectedPages] = [device, newDevice].map(({ exportBytes }) =>
    exportBytes().subarray(HEADER_SIZE_BYTES),
  );
  expect(Buffer.compare(pages, expectedPages)).toBe(0);
});

test('leaves no readable text in the database file when VACUUM fails', async () => {
  const { device, dataEraser } = await launchPopulatedDevice();
  // An unfinished statement makes VACUUM fail.
  device.client.prepare('SELECT name FROM sqlite_schema').step();

  await dataEraser.eraseAllData();

  expect(device.logger.loggedErrors).toMatchObject([
    { message: 'Failed to compact the erased database' },
  ]);
  expect(Buffer.from(device.exportBytes()).toString('latin1')).not.toMatch(
    /River loop|profile-id|Polar H10|2027-05-13/,
  );
});

test('deletes the cached files', async () => {
  const { device, dataEraser } = await launchPopulatedDevice();
  await device.fileSharing.writeTextFile('rides.csv', 'date');

  await dataEraser.eraseAllData();

  expect(device.fileSharing.cachedFiles.size).toBe(0);
});

test('clears the notifications', async () => {
  const { device, dataEraser } = await launchPopulatedDevice();
  await device.notifier.showNotification({ title: 'Daily goal reached', body: '20 minutes' });

  await dataEraser.eraseAllData();

  expect(device.notifier.shownNotifications).toEqual([]);
});

test('disconnects and forgets the sensor', async () => {
  const { device, dataEraser, sensorConnection } = await launchPopulatedDevice();

  await dataEraser.eraseAllData();
  await device.advanceTime(10);

  expect(sensorConnection.store.getState()).toMatchObject({ sensor: null, status: 'disconnected' });
});

test('discards a ride that starts while the erasure is running', async () => {
  const { dataEraser, rideRecorder } = await launchPopulatedDevice();

  const erasure = dataEraser.eraseAllData();
  rideRecorder.startRide();
  await erasure;

  expect(rideRecorder.store.getState()).toEqual({ phase: 'idle' });
});

test('clears the backup date', async () => {
  const { backupExport, dataEraser } = await launchPopulatedDevice();

  await dataEraser.eraseAllData();

  expect(backupExport.store.getState()).toBeNull();
});

test('deletes no row when one table cannot be cleared', async () => {
  const { device, dataEraser } = await launchPopulatedDevice();
  device.client.run(
    "CREATE TRIGGER fail BEFORE DELETE ON sensors BEGIN SELECT raise(FAIL, 'full'); END",
  );
  const expectedBytes = device.exportBytes();

  await expect(dataEraser.eraseAllData()).rejects.toThrow();

  expect(Buffer.compare(device.exportBytes(), expectedBytes)).toBe(0);
});

test('leaves foreign keys enforced', async () => {
  const { device, dataEraser } = await launchPopulatedDevice();

  await dataEraser.eraseAllData();

  expect(device.client.exec('PRAGMA foreign_keys')[0].values).toEqual([[1]]);
});
