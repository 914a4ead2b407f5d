import { createStore } from 'zustand/vanilla';
import type { RestoreState } from '../../domain/backup/restore';
import { createTaskQueue } from '../../domain/taskQueue';
import type { Ports } from '../../ports/Ports';
import type { RideHistory } from '../rideHistory';
import type { ReadonlyStore } from '../store';
import { mergeBackup, type BackupMergeDependencies } from './backupMerge';
import { openBackupSource, type BackupSource, type BackupSourceDependencies } from './backupSource';

/** No method rejects: each failure is a state. */
export interface BackupRestore {
  store: ReadonlyStore<RestoreState>;
  /** Opens the document picker and previews the picked file. A cancel keeps the state. */
  pickBackup(): Promise<void>;
  /** Adds the previewed rides, each in its own transaction. It never changes an existing ride. */
  restoreBackup(options: { includesProfile: boolean }): Promise<void>;
  /** Ends a running restore after the current ride. */
  stopRestore(): void;
  /** Stops, deletes the temporary copy and returns to 'idle'. */
  closeBackup(): Promise<void>;
}

type Dependencies = BackupMergeDependencies &
  BackupSourceDependencies &
  Pick<Ports, 'screenWakeLock'> & { rideHistory: RideHistory };

export function createBackupRestore(dependencies: Dependencies): BackupRestore {
  const { backupStorage, logger, rideHistory, screenWakeLock } = dependencies;
  const store = createStore<RestoreState>(() => ({ status: 'idle' }));
  // Keeps `closeBackup` from closing a copy that another call is still opening or reading.
  const { runTask } = createTaskQueue();
  let openSource: BackupSource | null = null;
  let isStopRequested = false;

  function replaceState(state: RestoreState): void {
    store.setState(state, true);
  }

  function logWakeLockError(error: unknown): void {
    logger.logError('Failed to change the screen wake lock', error);
  }

  async function closeSource(): Promise<void> {
    await openSource?.copy
      .close()
      .catch((error) => logger.logError('Failed to close the copy of the backup', error));
    openSource = null;
  }

  async function pickBackup(): Promise<void> {
    try {
      const file = await backupStorage.pickFile();
      if (!file) return;
      replaceState({ status: 'opening' });
      await closeSource();
      const result = await openBackupSource(dependencies, file);
      if ('problem' in result) {
        replaceState({ status: 'rejected', problem: result.problem });
      } else {
        openSource = result.source;
        replaceState({ status: 'previewing', preview: openSource.preview });
      }
    } catch (error) {
      logger.logError('Failed to pick or copy the backup', error);
      replaceState({ status: 'rejected', problem: 'unreadable' });
    }
  }

  async function restoreBackup(includesProfile: boolean): Promise<void> {
    if (!openSource) return;
    const { newRideCount } = openSource.preview;
    // A locked screen suspends the app, which would pause a long restore.
    await screenWakeLock.acquireLock().catch(logWakeLockError);
    const result = await mergeBackup(dependencies, openSource, {
      includesProfile,
      isStopRequested: () => isStopRequested,
      onProgress: (processedRideCount) =>
        replaceState({ status: 'restoring', processedRideCount, newRideCount }),
    });
    rideHistory.invalidateQueries();
    await screenWakeLock.releaseLock().catch(logWakeLockError);
    await closeSource();
    replaceState({ status: 'finished', result });
  }

  return {
    store,
    pickBackup: () => runTask(pickBackup),

    restoreBackup({ includesProfile }) {
      isStopRequested = false;
      return runTask(() => restoreBackup(includesProfile));
    },

    stopRestore() {
      isStopRequested = true;
    },

    closeBackup() {
      isStopRequested = true;
      return runTask(async () => {
        await closeSource();
        replaceState({ status: 'idle' });
      });
    },
  };
}
