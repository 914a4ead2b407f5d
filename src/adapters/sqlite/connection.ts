import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type * as SQLite from 'expo-sqlite';

const APP_DATABASE_NAME = 'rides.db';
/** A write waits this long for the read lock of a running backup, and a backup for a write. */
const BUSY_TIMEOUT_MS = 5000;

export type SqliteClient = Pick<typeof SQLite, 'openDatabaseAsync'>;

type Cursor = SQLite.SQLiteExecuteSyncResult<unknown>;
type QueryResult = Pick<Cursor, 'changes' | 'getAllSync' | 'getFirstSync' | 'lastInsertRowId'>;

/**
 * Keeps SQLite's default rollback journal, which is deleted at each commit. A write-ahead log would
 * retain the pages of deleted rides.
 */
export async function openAppConnection(
  sqlite: SqliteClient,
  options: SQLite.SQLiteOpenOptions = {},
): Promise<SQLite.SQLiteDatabase> {
  const connection = await sqlite.openDatabaseAsync(APP_DATABASE_NAME, options);
  await connection.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return connection;
}

/**
 * drizzle prepares a statement per query and never finalizes it, and expo-sqlite finalizes only on
 * close. Each statement would leak, and one with unread rows would hold a lock and fail `VACUUM`.
 * drizzle therefore gets a client whose statements exist only for the duration of one execution.
 */
export function createDrizzleDatabase(
  connection: SQLite.SQLiteDatabase,
): BaseSQLiteDatabase<'sync', unknown> {
  function runQuery(
    source: string,
    executeStatement: (statement: SQLite.SQLiteStatement) => Cursor,
  ): QueryResult {
    const statement = connection.prepareSync(source);
    try {
      const cursor = executeStatement(statement);
      const rows = cursor.getAllSync();
      return {
        changes: cursor.changes,
        lastInsertRowId: cursor.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0],
      };
    } finally {
      statement.finalizeSync();
    }
  }

  const client = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLite.SQLiteBindParams) =>
        runQuery(source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLite.SQLiteBindParams) =>
        runQuery(source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
  // drizzle's session calls no other method of the client.
  return drizzle(client as SQLite.SQLiteDatabase);
}
