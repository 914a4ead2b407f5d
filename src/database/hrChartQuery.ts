import { asc, desc, sql, type SQL } from 'drizzle-orm';
import { CHART_BUCKET_COUNT, getChartBucketSec, type HrPoint } from '../domain/hrChart';
import type { Ride } from '../domain/ride';
import type { Database } from './database';
import { hrSamples, rides } from './schema';

/**
 * Returns the first, last, lowest and highest sample of each time bucket, ordered by `t`. It omits
 * the spikes that `ride.maxHr` ignores, so that the chart's peak equals that figure.
 */
export function listHrChartPoints(database: Database, ride: Ride): HrPoint[] {
  const { t, bpm, rideKey } = hrSamples;
  const bucketSec = getChartBucketSec(ride);
  const isOfRide = sql`${rideKey} = (SELECT ${rides.key} FROM ${rides} WHERE ${rides.id} = ${ride.id})`;

  // Each subquery scans one range of the primary key. GROUP BY would sort every sample instead.
  function selectSampleTime(order: SQL): SQL {
    return sql`(
      SELECT ${t} FROM ${hrSamples}
      WHERE ${isOfRide} AND ${t} >= start_sec AND ${t} < start_sec + ${bucketSec}
        AND ${bpm} <= ${ride.maxHr}
      ORDER BY ${order} LIMIT 1
    )`;
  }

  const sampleTimes = [asc(t), desc(t), asc(bpm), desc(bpm)].map(selectSampleTime);
  // CROSS JOIN makes SQLite keep `buckets` as the outer loop.
  return database.all<HrPoint>(sql`
    WITH RECURSIVE buckets(start_sec) AS (
      SELECT 0 UNION ALL SELECT start_sec + ${bucketSec} FROM buckets LIMIT ${CHART_BUCKET_COUNT}
    )
    SELECT ${t} AS t, ${bpm} AS bpm FROM buckets CROSS JOIN ${hrSamples}
    WHERE ${isOfRide} AND ${t} IN ${sampleTimes}
    ORDER BY ${t}
  `);
}
