import differenceBy from 'lodash/differenceBy';
import {
  listSavedRideEntries,
  migrateBackup,
  readBackupProfile,
} from '../../database/backupReader';
import type { Database } from '../../database/database';
import {
  findHeaderProblem,
  MAX_BACKUP_SIZE_BYTES,
  type BackupProblem,
} from '../../domain/backup/backupFile';
import { isValidLocalDate } from '../../domain/backup/recordSchemas';
import type { BackupPreview } from '../../domain/backup/restore';
import type { Profile } from '../../domain/profile';
import type { DatabaseCopy, PickedFile } from '../../ports/BackupStorage';
import type { Ports } from '../../ports/Ports';
import type { Calendar } from '../calendar';

/** An open backup in the current format. The caller closes `copy`. */
export interface BackupSource {
  copy: DatabaseCopy;
  preview: BackupPreview;
  newRideIds: string[];
}

export type BackupSourceDependencies = Pick<Ports, 'backupStorage' | 'fileSharing' | 'logger'> & {
  calendar: Calendar;
  database: Database;
};

type OpenResult = { source: BackupSource } | { problem: BackupProblem };

function findValidProfile(
  { calendar, logger }: BackupSourceDependencies,
  copy: DatabaseCopy,
): Profile | null {
  try {
    return readBackupProfile(copy.database, calendar.getToday());
  } catch (error) {
    logger.logError('Failed to read the profile of the backup', error);
    return null;
  }
}

function readSource(
  dependencies: BackupSourceDependencies,
  copy: DatabaseCopy,
  fileName: string,
): BackupSource {
  const entries = listSavedRideEntries(copy.database);
  const newEntries = differenceBy(entries, listSavedRideEntries(dependencies.database), 'id');
  const dates = entries.map((entry) => entry.localDate).filter(isValidLocalDate);
  const [startDate, endDate] = [dates.at(0), dates.at(-1)];
  return {
    copy,
    newRideIds: newEntries.map((entry) => entry.id),
    preview: {
      fileName,
      rideCount: entries.length,
      newRideCount: newEntries.length,
      dateRange: startDate && endDate ? { startDate, endDate } : null,
      profile: findValidProfile(dependencies, copy),
    },
  };
}

async function inspectCopy(
  dependencies: BackupSourceDependencies,
  copy: DatabaseCopy,
  fileName: string,
): Promise<OpenResult> {
  try {
    const problem =
      findHeaderProblem(copy.header, copy.sizeBytes) ?? (await migrateBackup(copy.database));
    return problem ? { problem } : { source: readSource(dependencies, copy, fileName) };
  } catch (error) {
    dependencies.logger.logError('Failed to read the backup', error);
    return { problem: 'damaged' };
  }
}

/** A file with a problem leaves no copy. Rejects when the file cannot be copied. */
export async function openBackupSource(
  dependencies: BackupSourceDependencies,
  file: PickedFile,
): Promise<OpenResult> {
  const { backupStorage, fileSharing } = dependencies;
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    await fileSharing.deleteCachedFile(file.uri);
    return { problem: 'oversized' };
  }
  const copy = await backupStorage.openDatabaseCopy(file);
  const result = await inspectCopy(dependencies, copy, file.name);
  if ('problem' in result) await copy.close();
  return result;
}
