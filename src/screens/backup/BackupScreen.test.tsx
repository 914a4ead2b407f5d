import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, settleUi } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';

async function openBackup() {
  const { device } = await renderApp(await createConfiguredDevice());
  await pressControl('Settings', 'tab');
  await pressControl(/^Backup and restore/);
  return device;
}

/** Returns the function that lets the write finish. */
function delayBackupWrite({ backupStorage }) {
  const { writeBackupFile } = backupStorage;
  let finishWrite;
  const delay = new Promise((resolve) => (finishWrite = resolve));
  backupStorage.writeBackupFile = (fileName) => delay.then(() => writeBackupFile(fileName));
  return finishWrite;
}

test('shows the date of the last backup in Settings', async () => {
  await openBackup();

  await pressControl('Make a backup');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /^Backup and restore/ })).toHaveTextContent(
    /Last made 13 May 2027/,
  );
});

test('shares one file for two presses during the write', async () => {
  const device = await openBackup();
  const finishWrite = delayBackupWrite(device);

  await pressControl('Make a backup');
  await pressControl('Making backup…');
  finishWrite();
  await settleUi();

  expect(device.fileSharing.sharedFiles).toHaveLength(1);
});

test('opens no share sheet after the screen was closed', async () => {
  const device = await openBackup();
  const finishWrite = delayBackupWrite(device);

  await pressControl('Make a backup');
  await pressControl('Back');
  finishWrite();
  await settleUi();

  expect(device.fileSharing.sharedFiles).toEqual([]);
});

test('shows a message when the file cannot be written', async () => {
  const device = await openBackup();
  device.fileSharing.isFailing = true;

  await pressControl('Make a backup');

  expect(screen.getByText(/^We couldn’t make the backup/)).toBeVisible();
});
