import { sql } from 'drizzle-orm';
import { configureConnection, type Database } from './database';
import * as schema from './schema';

/** One transaction. `secure_delete` overwrites every page that it frees. */
export function deleteAllRows(database: Database): void {
  // Without foreign keys, SQLite clears a table by page instead of by row.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  try {
    database.transaction((transaction) => {
      for (const table of Object.values(schema)) transaction.delete(table).run();
    });
  } finally {
    configureConnection(database);
  }
}

/** Returns the free pages to the file system. */
export function compactDatabase(database: Database): void {
  database.run(sql`VACUUM`);
}
