import {
  and,
  asc,
  between,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import omit from 'lodash/omit';
import type { HrPoint } from '../domain/hrChart';
import type { DateRange, LocalDate } from '../domain/localDate';
import type { HrSample, LocationSample, Ride } from '../domain/ride';
import type { Database } from './database';
import { listHrChartPoints } from './hrChartQuery';
import { listSampleRows, type SampleTable } from './sampleRows';
import { hrSamples, locationSamples, rides } from './schema';

export interface RidePageRequest {
  /** The last ride of the previous page. */
  after?: Pick<Ride, 'id' | 'localDate' | 'startedAtMs'>;
  pageSize: number;
}

/** Only the last four methods read sample rows. */
export interface RideQueries {
  /** Finds a ride of any status. */
  findRide(rideId: string): Ride | null;
  /** Finds the ride whose status is 'recording' or 'ended'. */
  findUnsavedRide(): Ride | null;
  findFirstSavedDate(): LocalDate | null;
  countSavedRides(range?: DateRange): number;
  /** Oldest first. Without `range`, returns every saved ride. */
  listSavedRides(range?: DateRange): Ride[];
  /** Newest first. */
  listSavedRidePage(request: RidePageRequest): Ride[];
  listPendingHealthSyncRides(): Ride[];
  /** The `t` of the latest heart-rate or location sample, or 0 without samples. */
  getLastSampleSec(rideId: string): number;
  /** At most 800 samples, which include the peaks. */
  listHrChartPoints(ride: Ride): HrPoint[];
  listHrSamples(rideId: string): HrSample[];
  listLocationSamples(rideId: string): LocationSample[];
}

const RIDE_COLUMNS = omit(getTableColumns(rides), 'key');

/** Matches the index `rides_by_status_and_date`, so that no query sorts. */
const ORDER_COLUMNS = [rides.localDate, rides.startedAtMs, rides.id];
const IS_SAVED = eq(rides.status, 'saved');

function isSavedInRange(range?: DateRange): SQL | undefined {
  return and(IS_SAVED, range && between(rides.localDate, range.startDate, range.endDate));
}

export function createRideQueries(database: Database): RideQueries {
  function listRidesWhere(condition: SQL): Ride[] {
    return database.select(RIDE_COLUMNS).from(rides).where(condition).all();
  }

  function getLastSecInTable(table: SampleTable, rideId: string): number {
    const [lastSample] = database
      .select({ t: table.t })
      .from(table)
      .innerJoin(rides, eq(rides.key, table.rideKey))
      .where(eq(rides.id, rideId))
      .orderBy(desc(table.t))
      .limit(1)
      .all();
    return lastSample?.t ?? 0;
  }

  return {
    findRide: (rideId) => listRidesWhere(eq(rides.id, rideId))[0] ?? null,

    findUnsavedRide: () => listRidesWhere(inArray(rides.status, ['recording', 'ended']))[0] ?? null,

    findFirstSavedDate() {
      const [firstRide] = database
        .select({ localDate: rides.localDate })
        .from(rides)
        .where(IS_SAVED)
        .orderBy(rides.localDate)
        .limit(1)
        .all();
      return firstRide?.localDate ?? null;
    },

    countSavedRides(range) {
      const [row] = database
        .select({ rideCount: count() })
        .from(rides)
        .where(isSavedInRange(range))
        .all();
      return row?.rideCount ?? 0;
    },

    listSavedRides: (range) =>
      database
        .select(RIDE_COLUMNS)
        .from(rides)
        .where(isSavedInRange(range))
        .orderBy(...ORDER_COLUMNS.map(asc))
        .all(),

    listSavedRidePage({ after, pageSize }) {
      const isOlder =
        after && sql`${ORDER_COLUMNS} < ${[after.localDate, after.startedAtMs, after.id]}`;
      return database
        .select(RIDE_COLUMNS)
        .from(rides)
        .where(and(IS_SAVED, isOlder))
        .orderBy(...ORDER_COLUMNS.map(desc))
        .limit(pageSize)
        .all();
    },

    listPendingHealthSyncRides: () => listRidesWhere(eq(rides.healthSyncState, 'pending')),

    getLastSampleSec: (rideId) =>
      Math.max(getLastSecInTable(hrSamples, rideId), getLastSecInTable(locationSamples, rideId)),

    listHrChartPoints: (ride) => listHrChartPoints(database, ride),

    listHrSamples: (rideId) => listSampleRows(database, hrSamples, rideId),

    listLocationSamples: (rideId) => listSampleRows(database, locationSamples, rideId),
  };
}
