import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Ride, RideSamples } from '../domain/ride';
import type { Database } from './database';
import { createRideQueries, type RideQueries } from './rideQueries';
import { hrSamples, locationSamples, rides } from './schema';

/** Each write is one transaction, and throws without a change when it fails. */
export interface RideRepository extends RideQueries {
  insertRide(ride: Ride, samples?: RideSamples): void;
  updateRide(rideId: string, changes: Partial<Ride>, newSamples?: RideSamples): void;
  /** Also deletes the ride's samples. */
  deleteRide(rideId: string): void;
}

/**
 * Binds all `rows` as one JSON parameter of one statement. `values(rows)` builds a parameter per
 * value in JavaScript, which takes almost three times as long for a whole ride.
 */
function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const storedRows = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const fields = sql.raw(columns.map((_, columnIndex) => `value ->> ${columnIndex}`).join(', '));
  database
    .insert(table)
    .select(sql`SELECT ${fields} FROM json_each(${JSON.stringify(storedRows)})`)
    .run();
}

function insertSamples(database: Database, rideKey: number, samples: RideSamples): void {
  const hrRows = samples.hrSamples.map((sample) => ({ rideKey, ...sample }));
  const locationRows = samples.locationSamples.map((sample) => ({ rideKey, ...sample }));
  insertRows(database, hrSamples, hrRows);
  insertRows(database, locationSamples, locationRows);
}

export function createRideRepository(database: Database): RideRepository {
  return {
    ...createRideQueries(database),

    insertRide(ride, samples) {
      database.transaction((transaction) => {
        const [row] = transaction.insert(rides).values(ride).returning({ key: rides.key }).all();
        if (row && samples) insertSamples(transaction, row.key, samples);
      });
    },

    updateRide(rideId, changes, newSamples) {
      database.transaction((transaction) => {
        const [row] = transaction
          .update(rides)
          .set(changes)
          .where(eq(rides.id, rideId))
          .returning({ key: rides.key })
          .all();
        if (!row) throw new Error(`No ride exists with rideId ${rideId}`);
        if (newSamples) insertSamples(transaction, row.key, newSamples);
      });
    },

    deleteRide(rideId) {
      database.delete(rides).where(eq(rides.id, rideId)).run();
    },
  };
}
