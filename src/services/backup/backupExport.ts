import { createStore } from 'zustand/vanilla';
import type { DeviceEventRepository } from '../../database/deviceEventRepository';
import { getBackupFileName } from '../../domain/backup/backupFile';
import type { Unsubscribe } from '../../domain/emitter';
import type { LocalDate } from '../../domain/localDate';
import { createTaskQueue } from '../../domain/taskQueue';
import type { Ports } from '../../ports/Ports';
import type { Calendar } from '../calendar';
import type { RiderProfile } from '../riderProfile';
import type { ReadonlyStore } from '../store';

/** On Android, the receiving app may open the file after the share sheet has closed. */
const SHARED_FILE_RETENTION_MS = 10 * 60_000;

export interface BackupExport {
  /** The date of the last backup. The share sheet does not report whether the rider saved it. */
  store: ReadonlyStore<LocalDate | null>;
  /** Writes a backup and opens the share sheet, unless `isCanceled` returns true after the write. */
  shareBackup(isCanceled: () => boolean): Promise<void>;
}

type Dependencies = Pick<Ports, 'backupStorage' | 'clock' | 'fileSharing' | 'logger'> & {
  calendar: Calendar;
  deviceEventRepository: DeviceEventRepository;
  riderProfile: RiderProfile;
};

/** Also deletes every file that an earlier process left in the cache. */
export function createBackupExport(dependencies: Dependencies): BackupExport {
  const { backupStorage, clock, fileSharing, logger } = dependencies;
  const { calendar, deviceEventRepository, riderProfile } = dependencies;
  const store = createStore(() => deviceEventRepository.findEventDate('backupShared'));
  const { runTask } = createTaskQueue();
  let cachedBackup: { uri: string; unsubscribeFromTicks: Unsubscribe } | null = null;

  function saveLastBackupDate(date: LocalDate): void {
    store.setState(date);
    try {
      deviceEventRepository.saveEventDate('backupShared', date);
    } catch (error) {
      // The backup itself succeeded, so the rider sees no failure.
      logger.logError(`Failed to save the backup date ${date}`, error);
    }
  }

  function logDeletionError(error: unknown): void {
    logger.logError('Failed to delete a cached file', error);
  }

  async function deleteCachedBackup(): Promise<void> {
    if (!cachedBackup) return;
    const { uri, unsubscribeFromTicks } = cachedBackup;
    cachedBackup = null;
    unsubscribeFromTicks();
    await backupStorage.deleteCachedFile(uri).catch(logDeletionError);
  }

  function scheduleDeletion(uri: string): void {
    const deleteAtMs = clock.getMonotonicMs() + SHARED_FILE_RETENTION_MS;
    const unsubscribeFromTicks = clock.subscribeToTicks(() => {
      if (clock.getMonotonicMs() >= deleteAtMs) void deleteCachedBackup();
    });
    cachedBackup = { uri, unsubscribeFromTicks };
  }

  async function shareBackup(isCanceled: () => boolean): Promise<void> {
    // The earlier backup's timer would otherwise delete the new file of the same name.
    await deleteCachedBackup();
    const today = calendar.getToday();
    const uri = await backupStorage.writeBackupFile(getBackupFileName(today));
    try {
      if (isCanceled()) return;
      await fileSharing.shareFile(uri, 'backup');
      saveLastBackupDate(today);
    } finally {
      scheduleDeletion(uri);
    }
  }

  fileSharing.deleteCachedFiles().catch(logDeletionError);
  // The profile is null only after all data was erased.
  riderProfile.store.subscribe((profile) => {
    if (!profile) store.setState(null);
  });

  return { store, shareBackup: (isCanceled) => runTask(() => shareBackup(isCanceled)) };
}
