import type * as Sharing from 'expo-sharing';
import type { FileFormat, FileSharing } from '../../ports/FileSharing';
import {
  deleteCachedFiles,
  deleteTransferFile,
  prepareTransferFile,
  type FileSystemClient,
} from './cacheFiles';

/** For Android. iOS derives the type from the file name's extension. */
const MIME_TYPES: Record<FileFormat, string> = {
  backup: 'application/octet-stream',
  csv: 'text/csv',
  pdf: 'application/pdf',
  tcx: 'application/vnd.garmin.tcx+xml',
};

export function createFileSharing(
  fileSystem: FileSystemClient,
  sharing: Pick<typeof Sharing, 'shareAsync'>,
): FileSharing {
  function writeTextFile(fileName: string, content: string): string {
    const file = prepareTransferFile(fileSystem, fileName);
    file.create();
    file.write(content);
    return file.uri;
  }

  // The file system calls are synchronous; `then` turns their exceptions into rejections.
  return {
    writeTextFile: (fileName, content) =>
      Promise.resolve().then(() => writeTextFile(fileName, content)),
    deleteCachedFile: (uri) => Promise.resolve().then(() => deleteTransferFile(fileSystem, uri)),
    deleteCachedFiles: () => Promise.resolve().then(() => deleteCachedFiles(fileSystem)),
    shareFile: (uri, format) => sharing.shareAsync(uri, { mimeType: MIME_TYPES[format] }),
  };
}
