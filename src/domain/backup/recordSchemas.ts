import { z } from 'zod';
import type { LocalDate } from '../localDate';
import {
  calculateAge,
  isUpperLimitUnderTarget,
  MAX_HR_OVERRIDE_LIMITS,
  MIN_AGE,
  type Profile,
} from '../profile';
import { MAX_DAILY_GOAL_MIN, MIN_DAILY_GOAL_MIN } from '../profileForms/goalForm';
import { MAX_NOTE_LENGTH, ZONE_STATES, type Ride, type RideSamples } from '../ride';
import { isValidBpm } from '../sensor';
import { ZONES } from '../zones';

// A rejected ride is not restored, so a ride's bounds exclude only what the app cannot have written.
const MAX_RIDE_SEC = 10 * 365 * 24 * 3600;
const MAX_EPOCH_MS = Date.UTC(2200, 0);
const MAX_UTC_OFFSET_MIN = 18 * 60;
/** Above the form's limit, because a saved profile keeps aging. */
const MAX_AGE = 120;

const bpmSchema = z.int().refine(isValidBpm);
const rideSecSchema = z.number().min(0).max(MAX_RIDE_SEC);
const epochMsSchema = z.number().min(0).max(MAX_EPOCH_MS);
const localDateSchema = z.iso.date().refine((date) => date >= '1970' && date < '2200');
const dailyGoalMinSchema = z.int().min(MIN_DAILY_GOAL_MIN).max(MAX_DAILY_GOAL_MIN);
const zoneSchema = z.literal(ZONES);

const zoneBandsSchema = z
  .array(z.object({ zone: zoneSchema, lowBpm: bpmSchema, highBpm: bpmSchema }))
  .length(ZONES.length)
  .refine((bands) =>
    bands.every((band, index) => band.zone === ZONES[index] && band.lowBpm < band.highBpm),
  );

const pauseSchema = z
  .object({ startSec: rideSecSchema, endSec: rideSecSchema })
  .refine((pause) => pause.startSec <= pause.endSec);

export const rideSchema: z.ZodType<Ride> = z
  .object({
    // The id becomes a route segment and a health store record id.
    id: z.string().regex(/^[\w-]{1,64}$/),
    status: z.literal('saved'),
    startedAtMs: epochMsSchema,
    endedAtMs: epochMsSchema,
    localDate: localDateSchema,
    utcOffsetMin: z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
    pauses: z.array(pauseSchema),
    zoneBands: zoneBandsSchema,
    targetZoneAtRide: zoneSchema,
    dailyGoalMin: dailyGoalMinSchema,
    sensorKind: z.enum(['strap', 'watch']),
    movingSec: rideSecSchema,
    distanceM: z.number().min(0).nullable(),
    avgHr: bpmSchema.nullable(),
    maxHr: bpmSchema.nullable(),
    secInZone: z.record(z.enum(['z1', 'z2', 'z3', 'z4', 'z5']), rideSecSchema),
    secBelowZones: rideSecSchema,
    secInTarget: rideSecSchema,
    secLow: rideSecSchema,
    secHigh: rideSecSchema,
    note: z.string().max(MAX_NOTE_LENGTH).nullable(),
    healthSyncState: z.enum(['off', 'pending', 'saved', 'failed']),
    healthSyncError: z.enum(['denied', 'unavailable', 'writeFailed']).nullable(),
    healthSyncAttemptCount: z.int().min(0),
  })
  .refine((ride) => ride.startedAtMs <= ride.endedAtMs);

function hasIncreasingTimes(samples: { t: number }[]): boolean {
  return samples.every((sample, index) => sample.t > (samples[index - 1]?.t ?? -1));
}

const hrSampleSchema = z.object({ t: rideSecSchema, bpm: bpmSchema, state: z.enum(ZONE_STATES) });

const locationSampleSchema = z.object({
  t: rideSecSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  speedMps: z.number().nullable(),
  accuracyM: z.number(),
  altitudeM: z.number().nullable(),
});

export const rideSamplesSchema: z.ZodType<RideSamples> = z.object({
  hrSamples: z.array(hrSampleSchema).refine(hasIncreasingTimes),
  locationSamples: z.array(locationSampleSchema).refine(hasIncreasingTimes),
});

const profileSchema: z.ZodType<Profile> = z
  .object({
    id: z.string(),
    birthYear: z.int(),
    restingHr: bpmSchema.nullable(),
    maxHrOverride: z
      .int()
      .min(MAX_HR_OVERRIDE_LIMITS.lowBpm)
      .max(MAX_HR_OVERRIDE_LIMITS.highBpm)
      .nullable(),
    takesHrMedication: z.boolean(),
    zoneMethod: z.enum(['age', 'custom']),
    customZoneBands: zoneBandsSchema.nullable(),
    customZoneSource: z.enum(['rider', 'doctor', 'talkTest']).nullable(),
    targetZone: zoneSchema,
    upperLimitBpm: bpmSchema.nullable(),
    dailyGoalMin: dailyGoalMinSchema,
    programStart: localDateSchema.nullable(),
    repeatedWeeks: z.array(z.object({ startDate: localDateSchema, endDate: localDateSchema })),
    units: z.enum(['km', 'mi']),
    audioOn: z.boolean(),
    audioMode: z.enum(['voice', 'tone']),
    repeatSec: z.int().min(10).max(600),
    cueFrequency: z.enum(['standard', 'reduced']),
    vibrationOn: z.boolean(),
    spokenUpdateMin: z.literal([5, 10]).nullable(),
    healthSaveOn: z.boolean(),
    disclaimerAccepted: z.boolean(),
  })
  .refine((profile) => profile.zoneMethod === 'age' || profile.customZoneBands !== null);

/** Throws unless `record` is a profile that is valid on `today`. */
export function parseProfile(record: unknown, today: LocalDate): Profile {
  const profile = profileSchema.parse(record);
  const age = calculateAge(profile.birthYear, today);
  if (age < MIN_AGE || age > MAX_AGE) {
    throw new RangeError(`age must be from ${MIN_AGE} to ${MAX_AGE}, received ${age}`);
  }
  if (isUpperLimitUnderTarget(profile, today)) {
    throw new RangeError(
      `upperLimitBpm ${profile.upperLimitBpm} is under the target band's highBpm`,
    );
  }
  return profile;
}

export function isValidLocalDate(value: unknown): value is LocalDate {
  return localDateSchema.safeParse(value).success;
}
