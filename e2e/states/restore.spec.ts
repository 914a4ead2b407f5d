import type { FakeBackupStorage } from '../../dev/fakes/backupStorage';
import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

interface PickOptions {
  /** Erases the phone after the backup, and opens restore from Welcome. */
  isNewPhone?: boolean;
  /** Runs before the backup. */
  alteringSql?: string;
  truncatedSizeBytes?: number;
}

/** Makes a backup of 48 rides and picks it. */
async function pickBackup(
  app: AppDriver,
  { isNewPhone, alteringSql, truncatedSizeBytes }: PickOptions = {},
) {
  await app.launchConfigured({
    path: '/backup',
    profile: { upperLimitBpm: 135, programStart: '2027-04-12' },
    historyWeekCount: 12,
  });
  await app.expectText('No backup yet');
  if (alteringSql) {
    await app.runInApp(({ storage }, query) => storage.database.run(query), alteringSql);
  }
  await app.pressControl('Make a backup');
  await app.expectText('Last made 13 May 2027');
  await app.runInApp(({ ports, storage }, sizeBytes) => {
    const [{ name, content }] = ports.fileSharing.sharedFiles;
    const backupStorage = storage.filePorts.backupStorage as FakeBackupStorage;
    backupStorage.fileToPick = { name, content: content.slice(0, sizeBytes) as Uint8Array };
  }, truncatedSizeBytes);
  if (isNewPhone) await app.runInApp(({ getServices }) => getServices().dataEraser.eraseAllData());
  await app.pressControl(/^Restore from a backup/);
  await app.pressControl('Choose a file');
}

defineScreenState('restore--start', async (app) => {
  await app.launchNewInstall({ path: '/restore' });
  await app.expectText('Bring your rides to this phone');
});

defineScreenState('restore--opening', async (app) => {
  await pickBackup(app);
  await app.runInApp(({ storage }) => {
    storage.filePorts.backupStorage.openDatabaseCopy = () => new Promise(() => {});
  });
  await app.pressControl('Choose another file');
  await app.expectText('Opening your backup…');
});

defineScreenState('restore--preview', async (app) => {
  await pickBackup(app, { isNewPhone: true });
  await app.expectText('Restore 48 rides');
});

defineScreenState('restore--nothing-new', async (app) => {
  await pickBackup(app);
  await app.expectText('Every ride is already on this phone.');
});

defineScreenState('restore--damaged-profile', async (app) => {
  await pickBackup(app, { isNewPhone: true, alteringSql: 'UPDATE profiles SET target_zone = 9' });
  await app.expectText(/profile in this backup is damaged/);
});

defineScreenState('restore--progress', async (app) => {
  await pickBackup(app, { isNewPhone: true });
  await app.runInApp(({ ports }) => {
    let yieldCount = 0;
    ports.clock.yieldToEventLoop = () =>
      yieldCount++ < 19 ? Promise.resolve() : new Promise(() => {});
  });
  await app.pressControl('Restore 48 rides');
  await app.expectText('19 of 48');
});

defineScreenState('restore--result', async (app) => {
  await pickBackup(app, { isNewPhone: true });
  await app.pressControl('Restore 48 rides');
  await app.expectText('We restored your profile and 48 rides.');
});

defineScreenState('restore--damaged-rides', async (app) => {
  await pickBackup(app, {
    isNewPhone: true,
    alteringSql: 'UPDATE hr_samples SET bpm = 0 WHERE ride_key < 3',
  });
  await app.pressControl('Restore 48 rides');
  await app.expectText('Part of this backup is damaged');
});

defineScreenState('restore--write-failure', async (app) => {
  await pickBackup(app, { isNewPhone: true });
  await app.runInApp((environment) => environment.setDiskFull(true));
  await app.pressControl('Restore 48 rides');
  await app.expectText('We couldn’t finish');
});

defineScreenState('restore--truncated', async (app) => {
  await pickBackup(app, { truncatedSizeBytes: 50_000 });
  await app.expectText('This backup is incomplete');
});

defineScreenState('restore--foreign', async (app) => {
  await pickBackup(app, { alteringSql: 'PRAGMA application_id = 0' });
  await app.expectText('This isn’t a backup from this app');
});
