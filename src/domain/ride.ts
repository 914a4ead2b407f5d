import type { HealthSyncError, HealthSyncState } from './healthSync';
import type { LocalDate } from './localDate';
import type { SensorKind } from './sensor';
import { getZoneBand, type Zone, type ZoneBand } from './zones';

export const MAX_NOTE_LENGTH = 2000;
export const SHORT_RIDE_SEC = 60;
export const SIGNAL_TIMEOUT_SEC = 10;

export const ZONE_STATES = ['none', 'low', 'in', 'high'] as const;
export type ZoneState = (typeof ZONE_STATES)[number];

export type SecInZone = Record<`z${Zone}`, number>;

/** Seconds from the start of the ride, on the same axis as a sample's `t`. */
export interface Pause {
  startSec: number;
  endSec: number;
}

export interface RideTotals {
  /** Time not paused. */
  movingSec: number;
  /** Null without location. */
  distanceM: number | null;
  /** Null without heart-rate samples, as is `maxHr`. */
  avgHr: number | null;
  maxHr: number | null;
  /** Follows the bpm, as does `secBelowZones`. */
  secInZone: SecInZone;
  secBelowZones: number;
  /** Follows the zone state, as do `secLow` and `secHigh`. */
  secInTarget: number;
  secLow: number;
  secHigh: number;
}

export interface Ride extends RideTotals {
  /** A UUID, unique across phones. */
  id: string;
  status: 'recording' | 'ended' | 'saved';
  startedAtMs: number;
  /** `startedAtMs` plus the monotonic duration. While recording, the time of the last flush. */
  endedAtMs: number;
  localDate: LocalDate;
  utcOffsetMin: number;
  pauses: Pause[];
  zoneBands: ZoneBand[];
  targetZoneAtRide: Zone;
  dailyGoalMin: number;
  sensorKind: SensorKind;
  note: string | null;
  healthSyncState: HealthSyncState;
  /** Non-null when `healthSyncState` is 'failed'. */
  healthSyncError: HealthSyncError | null;
  healthSyncAttemptCount: number;
}

export interface HrSample {
  /** Whole seconds from the start of the ride, pauses included. Unique within a ride. */
  t: number;
  bpm: number;
  state: ZoneState;
}

export interface LocationSample {
  /** Whole seconds from the start of the ride, pauses included. Unique within a ride. */
  t: number;
  lat: number;
  lon: number;
  speedMps: number | null;
  accuracyM: number;
  altitudeM: number | null;
}

/** Both arrays are ordered by `t`. */
export interface RideSamples {
  hrSamples: HrSample[];
  locationSamples: LocationSample[];
}

/** Converts milliseconds from the start of a ride to the axis of its samples and pauses. */
export function toRideSec(elapsedMs: number): number {
  return Math.floor(elapsedMs / 1000);
}

export function getRideTargetBand(ride: Pick<Ride, 'zoneBands' | 'targetZoneAtRide'>): ZoneBand {
  return getZoneBand(ride.zoneBands, ride.targetZoneAtRide);
}

/** Returns the note to store for typed `text`: trimmed, and null when blank. */
export function normalizeNote(text: string): string | null {
  const note = text.trim();
  if (note.length > MAX_NOTE_LENGTH) {
    throw new RangeError(
      `note must have at most ${MAX_NOTE_LENGTH} characters, received ${note.length}`,
    );
  }
  return note === '' ? null : note;
}

/** Stored integers per unit: 1e-7 degrees (about 1 cm), cm/s and dm. Part of the data format. */
export const LOCATION_SCALES = { coordinate: 1e7, speed: 100, length: 10 };

function roundToScale(value: number, scale: number): number {
  return Math.round(value * scale) / scale;
}

/** Applies the stored precision, so that live totals equal those recomputed from stored samples. */
export function roundLocationSample(sample: LocationSample): LocationSample {
  const { coordinate, speed, length } = LOCATION_SCALES;
  return {
    t: sample.t,
    lat: roundToScale(sample.lat, coordinate),
    lon: roundToScale(sample.lon, coordinate),
    speedMps: sample.speedMps === null ? null : roundToScale(sample.speedMps, speed),
    accuracyM: roundToScale(sample.accuracyM, length),
    altitudeM: sample.altitudeM === null ? null : roundToScale(sample.altitudeM, length),
  };
}
