import type { Unsubscribe } from '../domain/emitter';
import { setTickTimeout } from '../domain/timeout';
import type { FileFormat } from '../ports/FileSharing';
import type { Ports } from '../ports/Ports';

/** On Android, the receiving app may open the file after the share sheet has closed. */
const SHARED_FILE_RETENTION_MS = 10 * 60_000;

interface ExportRequest {
  fileName: string;
  format: FileFormat;
  /** Writes the file to the cache and returns its URI. */
  writeFile: (fileName: string) => Promise<string>;
  /** Called after the write. True deletes the file without sharing it. */
  isCanceled?: () => boolean;
}

/** Owns the lifetime of every exported file, since each holds heart rates and some hold routes. */
export interface FileExport {
  /** Resolves when the share sheet closes. Rejects when writing or sharing fails. */
  exportFile(request: ExportRequest): Promise<'shared' | 'canceled'>;
}

type Dependencies = Pick<Ports, 'clock' | 'fileSharing' | 'logger'>;

/** Also deletes every file that an earlier process left in the cache. */
export function createFileExport({ clock, fileSharing, logger }: Dependencies): FileExport {
  const cancelDeletionByFileName = new Map<string, Unsubscribe>();

  function logDeletionError(error: unknown): void {
    logger.logError('Failed to delete a cached file', error);
  }

  function deleteFile(uri: string): void {
    fileSharing.deleteCachedFile(uri).catch(logDeletionError);
  }

  fileSharing.deleteCachedFiles().catch(logDeletionError);

  return {
    async exportFile({ fileName, format, writeFile, isCanceled }) {
      // The write replaces an earlier file of this name, whose timeout would delete the new one.
      cancelDeletionByFileName.get(fileName)?.();
      const uri = await writeFile(fileName);
      if (isCanceled?.()) {
        deleteFile(uri);
        return 'canceled';
      }
      try {
        await fileSharing.shareFile(uri, format);
        return 'shared';
      } finally {
        const cancelDeletion = setTickTimeout(clock, SHARED_FILE_RETENTION_MS, () =>
          deleteFile(uri),
        );
        cancelDeletionByFileName.set(fileName, cancelDeletion);
      }
    },
  };
}
