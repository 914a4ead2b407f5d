import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DatabaseCopy {
  /** Queries throw when the file is not a SQLite database. */
  database: BaseSQLiteDatabase<'sync', unknown>;
  /** The first 100 bytes, or fewer for a shorter file. */
  header: Uint8Array;
  sizeBytes: number;
  /** Closes the connection and deletes the copy. */
  close(): Promise<void>;
}

export interface BackupStorage {
  /** Writes a vacuumed copy of the app's database to the cache, off the JavaScript thread. Returns its URI. */
  writeBackupFile(fileName: string): Promise<string>;
  /** Resolves to null on cancel. On iOS it leaves a cached copy, until that is opened or deleted. */
  pickFile(): Promise<PickedFile | null>;
  /** Once per picked file. Opens a private copy: migrating it never changes the rider's file. */
  openDatabaseCopy(file: PickedFile): Promise<DatabaseCopy>;
}
