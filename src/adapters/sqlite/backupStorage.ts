import type * as DocumentPicker from 'expo-document-picker';
import type { File } from 'expo-file-system';
import { SQLITE_HEADER_BYTES } from '../../domain/backup/backupFile';
import type { BackupStorage } from '../../ports/BackupStorage';
import type { Ports } from '../../ports/Ports';
import {
  createTransferDirectory,
  deleteIfPresent,
  prepareTransferFile,
  type FileSystemClient,
} from '../files/cacheFiles';
import { createDrizzleDatabase, openAppConnection, type SqliteClient } from './connection';

const COPY_FILE_NAME = 'restore.db';

interface Dependencies extends Pick<Ports, 'createUuid'> {
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  fileSystem: FileSystemClient;
  /** iOS's picker returns a temporary copy that the app owns. Android's returns the rider's file. */
  isPickedFileTemporary: boolean;
  sqlite: SqliteClient;
}

function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice('file://'.length));
}

function readHeader(file: File): Uint8Array {
  const handle = file.open();
  try {
    return handle.readBytes(SQLITE_HEADER_BYTES);
  } finally {
    handle.close();
  }
}

export function createBackupStorage(dependencies: Dependencies): BackupStorage {
  const { createUuid, documentPicker, fileSystem, isPickedFileTemporary, sqlite } = dependencies;

  return {
    async writeBackupFile(fileName) {
      const file = prepareTransferFile(fileSystem, fileName);
      // On the app's connection, each synchronous query would block until the copy is complete.
      const connection = await openAppConnection(sqlite, { useNewConnection: true });
      try {
        await connection.runAsync('VACUUM INTO ?', toFilePath(file.uri));
        return file.uri;
      } catch (error) {
        deleteIfPresent(file);
        throw error;
      } finally {
        await connection.closeAsync();
      }
    },

    async pickFile() {
      // No type filter, so that a renamed backup can be picked. No copy before the size is known.
      const { assets } = await documentPicker.getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new fileSystem.File(asset.uri);
      // In the transfer directory, `deleteCachedFiles` also reaches a file that is never opened.
      if (isPickedFileTemporary) await file.move(prepareTransferFile(fileSystem, COPY_FILE_NAME));
      return { uri: file.uri, name: asset.name, sizeBytes: asset.size ?? file.size };
    },

    async openDatabaseCopy({ uri }) {
      // Deleting this directory also deletes SQLite's journal files.
      const directory = createTransferDirectory(fileSystem, createUuid());
      try {
        const pickedFile = new fileSystem.File(uri);
        const copy = new fileSystem.File(directory, COPY_FILE_NAME);
        await (isPickedFileTemporary ? pickedFile.move(copy) : pickedFile.copy(copy));
        const header = readHeader(copy);
        const connection = await sqlite.openDatabaseAsync(
          COPY_FILE_NAME,
          { useNewConnection: true },
          toFilePath(directory.uri),
        );
        return {
          database: createDrizzleDatabase(connection),
          header,
          sizeBytes: copy.size,
          close: () => connection.closeAsync().finally(() => deleteIfPresent(directory)),
        };
      } catch (error) {
        deleteIfPresent(directory);
        throw error;
      }
    },
  };
}
