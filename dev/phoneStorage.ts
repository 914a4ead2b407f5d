import { randomUUID } from 'expo-crypto';
import * as documentPicker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as print from 'expo-print';
import * as sharing from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import keyValueStore from 'expo-sqlite/kv-store';
import { createFileSharing } from '../src/adapters/files/fileSharing';
import { createPdfRenderer } from '../src/adapters/files/pdfRenderer';
import { createBackupStorage } from '../src/adapters/sqlite/backupStorage';
import {
  createDrizzleDatabase,
  openAppConnection,
  type SqliteClient,
} from '../src/adapters/sqlite/connection';
import type { DevStorage } from './devStorage';

/** Prefixes the app database's file name, so that simulated rides never mix with real ones. */
const sqlite: SqliteClient = {
  openDatabaseAsync: (name, options, directory) =>
    openDatabaseAsync(directory === undefined ? `dev-${name}` : name, options, directory),
};

/** Hermes cannot run sql.js, so a development build uses the real database and file adapters. */
export async function openPhoneStorage(): Promise<DevStorage> {
  return {
    database: createDrizzleDatabase(await openAppConnection(sqlite)),
    filePorts: {
      backupStorage: createBackupStorage({
        createUuid: randomUUID,
        documentPicker,
        fileSystem,
        isPickedFileTemporary: false,
        sqlite,
      }),
      fileSharing: createFileSharing(fileSystem, sharing),
      pdfRenderer: createPdfRenderer(fileSystem, print),
    },
    persistDatabase: () => Promise.resolve(),
    loadValue: (key) => keyValueStore.getItem(key),
    saveValue: (key, value) => keyValueStore.setItem(key, value),
  };
}
