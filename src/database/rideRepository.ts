import { eq } from 'drizzle-orm';
import type { Ride, RideSamples } from '../domain/ride';
import type { Database } from './database';
import { createRideQueries, type RideQueries } from './rideQueries';
import { insertSampleRows } from './sampleRows';
import { hrSamples, locationSamples, rides } from './schema';

/** Each write is one transaction, and throws without a change when it fails. */
export interface RideRepository extends RideQueries {
  insertRide(ride: Ride, samples?: RideSamples): void;
  updateRide(rideId: string, changes: Partial<Ride>, newSamples?: RideSamples): void;
  /** Also deletes the ride's samples. */
  deleteRide(rideId: string): void;
}

function insertSamples(database: Database, rideKey: number, samples: RideSamples): void {
  insertSampleRows(database, hrSamples, rideKey, samples.hrSamples);
  insertSampleRows(database, locationSamples, rideKey, samples.locationSamples);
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
