import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsClient, SqlJsStatic } from 'sql.js';
import { configureConnection, type Database } from '../../src/database/database';

/** SQLite in memory, with access to the bytes that a phone would have on disk. */
export interface SqlJsDatabase {
  database: Database;
  client: SqlJsClient;
  exportBytes(): Uint8Array;
}

export function openSqlJsDatabase(sqlJs: SqlJsStatic, bytes?: Uint8Array): SqlJsDatabase {
  // sql.js writes into the array that it is given.
  const client = new sqlJs.Database(bytes && new Uint8Array(bytes));
  const database = drizzle(client);
  return {
    database,
    client,
    exportBytes() {
      const exportedBytes = client.export();
      // `export` reopens the connection.
      configureConnection(database);
      return exportedBytes;
    },
  };
}
