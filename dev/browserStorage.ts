import { getDocumentAsync } from 'expo-document-picker';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { DevStorage } from './devStorage';
import { createFakeBackupStorage, type FakeBackupStorage } from './fakes/backupStorage';
import type { FakeFile } from './fakes/fileSharing';
import type { FakePorts } from './fakes/ports';
import { openSqlJsDatabase } from './fakes/sqlJsDatabase';

const DATABASE_KEY = 'database';

function downloadFile({ name, content }: FakeFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart]));
  // The fake PDF renderer writes HTML.
  link.download = name.replace(/\.pdf$/, '.html');
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Replaces the share sheet with a download, and the document picker with a file dialog. */
function addFileDialogs(
  { fileSharing, pdfRenderer }: FakePorts,
  backupStorage: FakeBackupStorage,
): DevStorage['filePorts'] {
  return {
    pdfRenderer,
    fileSharing: {
      ...fileSharing,
      async shareFile(uri, format) {
        await fileSharing.shareFile(uri, format);
        fileSharing.sharedFiles.splice(0).forEach(downloadFile);
      },
    },
    backupStorage: {
      ...backupStorage,
      async pickFile() {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        backupStorage.fileToPick = file
          ? { name: file.name, content: new Uint8Array(await file.arrayBuffer()) }
          : null;
        return backupStorage.pickFile();
      },
    },
  };
}

export async function openBrowserStorage(ports: FakePorts): Promise<DevStorage> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const appDatabase = openSqlJsDatabase(sqlJs, await get<Uint8Array>(DATABASE_KEY));
  const { fileSharing, pdfRenderer } = ports;
  const backupStorage = createFakeBackupStorage({ sqlJs, appDatabase, fileSharing });

  return {
    database: appDatabase.database,
    filePorts: globalThis.devOptions?.automation
      ? { backupStorage, fileSharing, pdfRenderer }
      : addFileDialogs(ports, backupStorage),
    loadValue: async (key) => (await get<string>(key)) ?? null,
    saveValue: set,
    async persistDatabase() {
      // Each export reopens the connection, which resets this counter.
      const changeCount = appDatabase.client.exec('SELECT total_changes()')[0]?.values[0]?.[0];
      if (changeCount !== 0) await set(DATABASE_KEY, appDatabase.exportBytes());
    },
  };
}
