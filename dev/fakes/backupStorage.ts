import type { SqlJsStatic } from 'sql.js';
import { SQLITE_HEADER_BYTES } from '../../src/domain/backup/backupFile';
import type { BackupStorage } from '../../src/ports/BackupStorage';
import type { FakeFileSharing } from './fileSharing';
import { openSqlJsDatabase, type SqlJsDatabase } from './sqlJsDatabase';

interface FakePickedFile {
  name: string;
  content: Uint8Array;
  /** Overrides the length of `content`, to simulate a file too large to allocate. */
  sizeBytes?: number;
}

export interface FakeBackupStorage extends BackupStorage {
  /** The document picker's next result. Null cancels. */
  fileToPick: FakePickedFile | null;
}

interface Options {
  sqlJs: SqlJsStatic;
  appDatabase: SqlJsDatabase;
  fileSharing: FakeFileSharing;
}

export function createFakeBackupStorage({
  sqlJs,
  appDatabase,
  fileSharing,
}: Options): FakeBackupStorage {
  const storage: FakeBackupStorage = {
    fileToPick: null,

    async writeBackupFile(name) {
      const { client } = openSqlJsDatabase(sqlJs, appDatabase.exportBytes());
      client.run('VACUUM');
      const content = client.export();
      client.close();
      return fileSharing.addCachedFile({ name, content });
    },

    async pickFile() {
      if (!storage.fileToPick) return null;
      const { name, content, sizeBytes = content.length } = storage.fileToPick;
      const uri = fileSharing.addCachedFile({ name: `picked/${name}`, content });
      return { uri, name, sizeBytes };
    },

    async openDatabaseCopy({ uri }) {
      const content = fileSharing.cachedFiles.get(uri)?.content;
      if (typeof content !== 'object') throw new Error(`No binary file exists at uri ${uri}`);
      // As on iOS, the picked file moves, so that the next pick can reuse its path.
      fileSharing.cachedFiles.delete(uri);
      const copyUri = fileSharing.addCachedFile({ name: 'restore.db', content });
      const { client, database } = openSqlJsDatabase(sqlJs, content);
      return {
        database,
        header: content.subarray(0, SQLITE_HEADER_BYTES),
        sizeBytes: content.length,
        async close() {
          client.close();
          fileSharing.cachedFiles.delete(copyUri);
        },
      };
    },
  };
  return storage;
}
