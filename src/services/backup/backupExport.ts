import { createStore } from 'zustand/vanilla';
import type { DeviceEventRepository } from '../../database/deviceEventRepository';
import { getBackupFileName } from '../../domain/backup/backupFile';
import type { LocalDate } from '../../domain/localDate';
import { createTaskQueue } from '../../domain/taskQueue';
import type { Ports } from '../../ports/Ports';
import type { Calendar } from '../calendar';
import type { FileExport } from '../fileExport';
import type { RiderProfile } from '../riderProfile';
import type { ReadonlyStore } from '../store';

export interface BackupExport {
  /** The date of the last backup. The share sheet does not report whether the rider saved it. */
  store: ReadonlyStore<LocalDate | null>;
  /** Writes a backup and opens the share sheet, unless `isCanceled` returns true after the write. */
  shareBackup(isCanceled: () => boolean): Promise<void>;
}

type Dependencies = Pick<Ports, 'backupStorage' | 'logger'> & {
  calendar: Calendar;
  deviceEventRepository: DeviceEventRepository;
  fileExport: FileExport;
  riderProfile: RiderProfile;
};

export function createBackupExport(dependencies: Dependencies): BackupExport {
  const { backupStorage, logger } = dependencies;
  const { calendar, deviceEventRepository, fileExport, riderProfile } = dependencies;
  const store = createStore(() => deviceEventRepository.findEventDate('backupShared'));
  const { runTask } = createTaskQueue();

  function saveLastBackupDate(date: LocalDate): void {
    store.setState(date);
    try {
      deviceEventRepository.saveEventDate('backupShared', date);
    } catch (error) {
      // The backup itself succeeded, so the rider sees no failure.
      logger.logError(`Failed to save the backup date ${date}`, error);
    }
  }

  async function shareBackup(isCanceled: () => boolean): Promise<void> {
    const today = calendar.getToday();
    const outcome = await fileExport.exportFile({
      fileName: getBackupFileName(today),
      format: 'backup',
      writeFile: backupStorage.writeBackupFile,
      isCanceled,
    });
    if (outcome === 'shared') saveLastBackupDate(today);
  }

  // The profile is null only after all data was erased.
  riderProfile.store.subscribe((profile) => {
    if (!profile) store.setState(null);
  });

  return { store, shareBackup: (isCanceled) => runTask(() => shareBackup(isCanceled)) };
}
