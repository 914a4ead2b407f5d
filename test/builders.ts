import { randomUUID } from 'node:crypto';
import { PROFILE_DEFAULTS, type Profile } from '../src/domain/profile';
import type { HrSample, LocationSample, Ride } from '../src/domain/ride';
import type { SensorIdentity } from '../src/domain/sensor';
import { calculateZoneBands } from '../src/domain/zones';

/** Thursday 13 May 2027, 09:00 UTC. */
export const TEST_EPOCH_MS = Date.parse('2027-05-13T09:00:00Z');

export const TEST_STRAP: SensorIdentity = { id: 'polar-h10', kind: 'strap', name: 'Polar H10' };

/** Aged 60 in 2027: the maximum is 166 bpm, zone 1 is 83–100, and the target, zone 2, is 100–116. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...PROFILE_DEFAULTS,
    id: randomUUID(),
    birthYear: 1967,
    units: 'km',
    disclaimerAccepted: true,
    ...overrides,
  };
}

/** A saved ride of 30 minutes, 20 of them in target, that starts at 08:00 UTC on `localDate`. */
export function buildRide(overrides: Partial<Ride> = {}): Ride {
  const { localDate = '2027-05-13', movingSec = 1800 } = overrides;
  const { startedAtMs = Date.parse(`${localDate}T08:00:00Z`) } = overrides;
  return {
    id: randomUUID(),
    status: 'saved',
    startedAtMs,
    endedAtMs: startedAtMs + movingSec * 1000,
    localDate,
    utcOffsetMin: 0,
    pauses: [],
    zoneBands: calculateZoneBands(166),
    targetZoneAtRide: 2,
    dailyGoalMin: 20,
    sensorKind: 'strap',
    movingSec,
    distanceM: 9000,
    avgHr: 108,
    maxHr: 128,
    secInZone: { z1: 300, z2: 1200, z3: 300, z4: 0, z5: 0 },
    secBelowZones: 0,
    secInTarget: 1200,
    secLow: 300,
    secHigh: 300,
    note: null,
    healthSyncState: 'off',
    healthSyncError: null,
    healthSyncAttemptCount: 0,
    ...overrides,
  };
}

interface SampleSpan {
  startSec?: number;
  durationSec: number;
}

/** One sample per second. */
export function buildHrSamples({
  startSec = 0,
  durationSec,
  ...overrides
}: SampleSpan & Partial<HrSample>): HrSample[] {
  return Array.from({ length: durationSec }, (_, index) => ({
    t: startSec + index,
    bpm: 108,
    state: 'in',
    ...overrides,
  }));
}

/** One sample per second, moving north at about 5 m/s. */
export function buildLocationSamples({ startSec = 0, durationSec }: SampleSpan): LocationSample[] {
  return Array.from({ length: durationSec }, (_, index) => ({
    t: startSec + index,
    lat: (450_000_000 + (startSec + index) * 450) / 1e7,
    lon: 7.5,
    speedMps: 5,
    accuracyM: 5,
    altitudeM: 120,
  }));
}
