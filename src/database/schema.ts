import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Profile } from '../domain/profile';
import type { Ride } from '../domain/ride';
import type { SensorKind } from '../domain/sensor';
import type { Zone, ZoneBand } from '../domain/zones';
import { coordinate, length, speed, zoneState } from './columnTypes';

/** Holds at most one row. */
export const profiles = sqliteTable('profiles', {
  id: text('id').primaryKey(),
  birthYear: integer('birth_year').notNull(),
  restingHr: integer('resting_hr'),
  maxHrOverride: integer('max_hr_override'),
  takesHrMedication: integer('takes_hr_medication', { mode: 'boolean' }).notNull(),
  zoneMethod: text('zone_method').$type<Profile['zoneMethod']>().notNull(),
  customZoneBands: text('custom_zone_bands', { mode: 'json' }).$type<ZoneBand[]>(),
  customZoneSource: text('custom_zone_source').$type<Profile['customZoneSource']>(),
  targetZone: integer('target_zone').$type<Zone>().notNull(),
  upperLimitBpm: integer('upper_limit_bpm'),
  dailyGoalMin: integer('daily_goal_min').notNull(),
  programStart: text('program_start'),
  repeatedWeeks: text('repeated_weeks', { mode: 'json' })
    .$type<Profile['repeatedWeeks']>()
    .notNull(),
  units: text('units').$type<Profile['units']>().notNull(),
  audioOn: integer('audio_on', { mode: 'boolean' }).notNull(),
  audioMode: text('audio_mode').$type<Profile['audioMode']>().notNull(),
  repeatSec: integer('repeat_sec').notNull(),
  cueFrequency: text('cue_frequency').$type<Profile['cueFrequency']>().notNull(),
  vibrationOn: integer('vibration_on', { mode: 'boolean' }).notNull(),
  spokenUpdateMin: integer('spoken_update_min').$type<Profile['spokenUpdateMin']>(),
  healthSaveOn: integer('health_save_on', { mode: 'boolean' }).notNull(),
  disclaimerAccepted: integer('disclaimer_accepted', { mode: 'boolean' }).notNull(),
});

/** The latest local date of each event that concerns this phone alone. */
export const deviceEvents = sqliteTable('device_events', {
  name: text('name')
    .$type<'backupShared' | 'goalNotified' | 'ridePermissionsExplained'>()
    .primaryKey(),
  localDate: text('local_date').notNull(),
});

export const sensors = sqliteTable('sensors', {
  id: text('id').primaryKey(),
  kind: text('kind').$type<SensorKind>().notNull(),
  name: text('name').notNull(),
  lastConnectedAtMs: integer('last_connected_at_ms').notNull(),
  preferred: integer('preferred', { mode: 'boolean' }).notNull(),
});

export const rides = sqliteTable(
  'rides',
  {
    /** Local to this database. Sample rows reference it because it is smaller than `id`. */
    key: integer('key').primaryKey(),
    id: text('id').notNull().unique(),
    status: text('status').$type<Ride['status']>().notNull(),
    startedAtMs: integer('started_at_ms').notNull(),
    endedAtMs: integer('ended_at_ms').notNull(),
    localDate: text('local_date').notNull(),
    utcOffsetMin: integer('utc_offset_min').notNull(),
    pauses: text('pauses', { mode: 'json' }).$type<Ride['pauses']>().notNull(),
    zoneBands: text('zone_bands', { mode: 'json' }).$type<ZoneBand[]>().notNull(),
    targetZoneAtRide: integer('target_zone_at_ride').$type<Zone>().notNull(),
    dailyGoalMin: integer('daily_goal_min').notNull(),
    sensorKind: text('sensor_kind').$type<SensorKind>().notNull(),
    movingSec: integer('moving_sec').notNull(),
    distanceM: real('distance_m'),
    avgHr: integer('avg_hr'),
    maxHr: integer('max_hr'),
    secInZone: text('sec_in_zone', { mode: 'json' }).$type<Ride['secInZone']>().notNull(),
    secBelowZones: integer('sec_below_zones').notNull(),
    secInTarget: integer('sec_in_target').notNull(),
    secLow: integer('sec_low').notNull(),
    secHigh: integer('sec_high').notNull(),
    note: text('note'),
    healthSyncState: text('health_sync_state').$type<Ride['healthSyncState']>().notNull(),
    healthSyncError: text('health_sync_error').$type<Ride['healthSyncError']>(),
    healthSyncAttemptCount: integer('health_sync_attempt_count').notNull(),
  },
  (table) => [
    index('rides_by_status_and_date').on(
      table.status,
      table.localDate,
      table.startedAtMs,
      table.id,
    ),
    index('rides_by_health_sync_state').on(table.healthSyncState),
  ],
);

// The migration creates both sample tables WITHOUT ROWID, which drizzle-kit cannot express. A
// migration that recreates one of them must keep that clause.
export const hrSamples = sqliteTable(
  'hr_samples',
  {
    rideKey: integer('ride_key')
      .notNull()
      .references(() => rides.key, { onDelete: 'cascade' }),
    t: integer('t').notNull(),
    bpm: integer('bpm').notNull(),
    state: zoneState('state').notNull(),
  },
  (table) => [primaryKey({ columns: [table.rideKey, table.t] })],
);

export const locationSamples = sqliteTable(
  'location_samples',
  {
    rideKey: integer('ride_key')
      .notNull()
      .references(() => rides.key, { onDelete: 'cascade' }),
    t: integer('t').notNull(),
    lat: coordinate('lat_e7').notNull(),
    lon: coordinate('lon_e7').notNull(),
    speedMps: speed('speed_cm_per_sec'),
    accuracyM: length('accuracy_dm').notNull(),
    altitudeM: length('altitude_dm'),
  },
  (table) => [primaryKey({ columns: [table.rideKey, table.t] })],
);
