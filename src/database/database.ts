import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import migrations from './migrations/migrations';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Pragmas last only as long as the connection. */
export function configureConnection(database: Database): void {
  database.run(sql`PRAGMA foreign_keys = ON`);
  // Overwrites deleted rows, so that a deleted ride cannot be read from the file. The pragma returns
  // a row, and `all` steps the statement to its end.
  database.all(sql`PRAGMA secure_delete = ON`);
}

/** Applies pending migrations in one transaction. A failure leaves the data unchanged. */
export async function prepareDatabase(database: Database): Promise<void> {
  // With foreign keys on, a migration that recreates `rides` would cascade to every sample.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // The migrator uses only the dialect and session, which every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  configureConnection(database);
}
