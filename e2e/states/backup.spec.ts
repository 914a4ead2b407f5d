import { defineScreenState } from '../screenState';

const LAUNCH_OPTIONS = { path: '/backup', historyWeekCount: 12 };

defineScreenState('backup--none', async (app) => {
  await app.launchConfigured(LAUNCH_OPTIONS);
  await app.expectText('No backup yet');
});

defineScreenState('backup--progress', async (app) => {
  await app.launchConfigured(LAUNCH_OPTIONS);
  await app.runInApp(({ storage }) => {
    storage.filePorts.backupStorage.writeBackupFile = () => new Promise(() => {});
  });
  await app.pressControl('Make a backup');
  await app.expectText('Making backup…');
});

defineScreenState('backup--made', async (app) => {
  await app.launchConfigured(LAUNCH_OPTIONS);
  await app.pressControl('Make a backup');
  await app.expectText('Last made 13 May 2027');
});

defineScreenState('backup--failure', async (app) => {
  await app.launchConfigured(LAUNCH_OPTIONS);
  await app.runInApp(({ ports }) => (ports.fileSharing.isFailing = true));
  await app.pressControl('Make a backup');
  await app.expectText(/couldn’t make the backup/);
});
