import { count, eq, sql } from 'drizzle-orm';
import type { BackupProblem } from '../domain/backup/backupFile';
import { parseProfile, rideSamplesSchema, rideSchema } from '../domain/backup/recordSchemas';
import type { LocalDate } from '../domain/localDate';
import type { Profile } from '../domain/profile';
import type { Ride, RideSamples } from '../domain/ride';
import { prepareDatabase, type Database } from './database';
import migrations from './migrations/migrations';
import { createProfileRepository } from './profileRepository';
import { createRideQueries } from './rideQueries';
import { hrSamples, locationSamples, rides } from './schema';

export interface BackupRide {
  ride: Ride;
  samples: RideSamples;
}

/** A format version is the timestamp of the last migration that was applied. */
const FORMAT_VERSIONS = migrations.journal.entries.map((entry) => entry.when);

/** Per ride and table: over 11 days at 1 Hz. More could exhaust the phone's memory. */
const MAX_SAMPLE_COUNT = 1_000_000;

function getFormatVersion(database: Database): number {
  const [row] = database.values(sql`SELECT max(created_at) FROM __drizzle_migrations`);
  return Number(row?.[0]);
}

/** The app creates no view or trigger. Either would run the file's own SQL, which may never end. */
function hasViewOrTrigger(database: Database): boolean {
  const query = sql`SELECT name FROM sqlite_schema WHERE type NOT IN ('table', 'index')`;
  return database.values(query).length > 0;
}

/** Migrates the private copy of a backup to the current format. Rejects when it is unreadable. */
export async function migrateBackup(backup: Database): Promise<BackupProblem | null> {
  // Reports a damaged page when it is loaded, not as arbitrary values.
  backup.run(sql`PRAGMA cell_size_check = ON`);
  if (hasViewOrTrigger(backup)) return 'damaged';
  const formatVersion = getFormatVersion(backup);
  if (formatVersion > Math.max(...FORMAT_VERSIONS)) return 'newer';
  if (!FORMAT_VERSIONS.includes(formatVersion)) return 'damaged';
  await prepareDatabase(backup);
  return null;
}

/** Oldest first. It reads only an index, and does not validate the values. */
export function listSavedRideEntries(database: Database): Pick<Ride, 'id' | 'localDate'>[] {
  return database
    .select({ id: rides.id, localDate: rides.localDate })
    .from(rides)
    .where(eq(rides.status, 'saved'))
    .orderBy(rides.localDate)
    .all();
}

function assertSampleCounts(backup: Database, rideId: string): void {
  for (const table of [hrSamples, locationSamples]) {
    const [row] = backup
      .select({ sampleCount: count() })
      .from(table)
      .innerJoin(rides, eq(rides.key, table.rideKey))
      .where(eq(rides.id, rideId))
      .all();
    if (row && row.sampleCount > MAX_SAMPLE_COUNT) {
      throw new RangeError(
        `sampleCount must be at most ${MAX_SAMPLE_COUNT}, received ${row.sampleCount}`,
      );
    }
  }
}

/** Throws when the ride or one of its samples is damaged. */
export function readBackupRide(backup: Database, rideId: string): BackupRide {
  assertSampleCounts(backup, rideId);
  const queries = createRideQueries(backup);
  return {
    ride: rideSchema.parse(queries.findRide(rideId)),
    samples: rideSamplesSchema.parse({
      hrSamples: queries.listHrSamples(rideId),
      locationSamples: queries.listLocationSamples(rideId),
    }),
  };
}

/** Throws when the profile is missing or damaged. */
export function readBackupProfile(backup: Database, today: LocalDate): Profile {
  return parseProfile(createProfileRepository(backup).findProfile(), today);
}
