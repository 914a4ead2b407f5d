import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';
import type { Database } from './database';
import { rides, type hrSamples, type locationSamples } from './schema';

// A riding hour has about 30,000 sample values. This file converts them with the columns' own
// codecs, because drizzle's generic row mapping and parameter building take several times as long.

const MAX_ROWS_PER_STATEMENT = 1000;

export type SampleTable = typeof hrSamples | typeof locationSamples;
type Sample<Table extends SampleTable> = Omit<Table['$inferSelect'], 'rideKey'>;

/** In table order, without the first column, `rideKey`. */
function listSampleFields(table: SampleTable): { name: string; column: SQLiteColumn }[] {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  return Object.entries(columns)
    .slice(1)
    .map(([name, column]) => ({ name, column }));
}

/** Ordered by `t`. */
export function listSampleRows<Table extends SampleTable>(
  database: Database,
  table: Table,
  rideId: string,
): Sample<Table>[] {
  const fields = listSampleFields(table);
  const rows = database
    .select(Object.fromEntries(fields.map(({ name, column }) => [name, column])))
    .from<SampleTable>(table)
    .innerJoin(rides, eq(rides.key, table.rideKey))
    .where(eq(rides.id, rideId))
    .orderBy(table.t)
    .values();

  return rows.map((row: unknown[]) => {
    const sample: Record<string, unknown> = {};
    fields.forEach(({ name, column }, index) => {
      sample[name] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
    });
    return sample as Sample<Table>;
  });
}

/** Returns only a number or NULL, so the literal needs no escaping. SQLite binds NaN as NULL too. */
function formatLiteral(column: SQLiteColumn, value: unknown): string {
  const storedValue = value === null ? null : column.mapToDriverValue(value);
  return Number.isFinite(storedValue) ? String(storedValue) : 'NULL';
}

export function insertSampleRows<Table extends SampleTable>(
  database: Database,
  table: Table,
  rideKey: number,
  samples: Sample<Table>[],
): void {
  const fields = listSampleFields(table);
  const rows = samples.map((sample: Record<string, unknown>) => {
    const literals = fields.map(({ name, column }) => formatLiteral(column, sample[name]));
    return `(${rideKey},${literals.join()})`;
  });

  for (const statementRows of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    database
      .insert(table)
      .select(sql.raw(`VALUES ${statementRows.join()}`))
      .run();
  }
}
