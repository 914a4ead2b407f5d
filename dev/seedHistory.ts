import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import type { RideRepository } from '../src/database/rideRepository';
import { addLocalDays, DAYS_PER_WEEK, type LocalDate } from '../src/domain/localDate';
import { getProfileTargetBand, getProfileZoneBands, type Profile } from '../src/domain/profile';
import type { HrSample, Ride, ZoneState } from '../src/domain/ride';
import { findZone, type BpmRange } from '../src/domain/zones';
import { buildBpmSequence } from './scenarios';

/** Days before today, within each week. */
const RIDE_DAY_OFFSETS = [1, 3, 5, 6];
/** Older rides get totals only, so that years of history seed quickly. */
const SAMPLED_WEEK_COUNT = 4;
const NOTES = ['River loop, Eco most of the way', null, null, 'Headwind on the way home', null];

interface SeedOptions {
  rideRepository: RideRepository;
  createUuid: () => string;
  profile: Profile;
  today: LocalDate;
  weekCount: number;
}

function getZoneState(bpm: number, { lowBpm, highBpm }: BpmRange): ZoneState {
  if (bpm < lowBpm - 3) return 'low';
  return bpm > highBpm + 3 ? 'high' : 'in';
}

function buildHrSamples(daysAgo: number, targetBand: BpmRange): HrSample[] {
  const { lowBpm, highBpm } = targetBand;
  const steadySec = Math.max(150, 400 - 4 * daysAgo) + ((daysAgo * 97) % 190);
  const sequence = buildBpmSequence({
    startBpm: lowBpm - 15,
    segments: [
      { durationSec: 240, endBpm: lowBpm + 4 },
      { durationSec: steadySec, endBpm: highBpm - 4 },
      { durationSec: 110, endBpm: highBpm + 9 + ((daysAgo * 12) % 17) },
      { durationSec: 150, endBpm: lowBpm + 5 },
      { durationSec: steadySec, endBpm: highBpm - 5 },
      { durationSec: 80, endBpm: highBpm + 8 },
      { durationSec: 90, endBpm: highBpm - 6 },
      { durationSec: steadySec, endBpm: lowBpm + 4 },
      { durationSec: 120, endBpm: lowBpm - 9 },
    ],
  });
  return sequence.flatMap((bpm, t) =>
    bpm === null ? [] : { t, bpm, state: getZoneState(bpm, targetBand) },
  );
}

function insertRide(
  { rideRepository, createUuid, profile, today }: SeedOptions,
  daysAgo: number,
): void {
  const localDate = addLocalDays(today, -daysAgo);
  const zoneBands = getProfileZoneBands(profile, today);
  const hrSamples = buildHrSamples(daysAgo, getProfileTargetBand(profile, today));
  const secByState = countBy(hrSamples, (sample) => sample.state);
  const secByZone = countBy(hrSamples, (sample) => `z${findZone(zoneBands, sample.bpm) ?? 0}`);
  const { z0 = 0, z1 = 0, z2 = 0, z3 = 0, z4 = 0, z5 = 0 } = secByZone;
  const startedAtMs = Date.parse(`${localDate}T08:30:00Z`) + ((daysAgo * 37) % 400) * 60_000;
  const ride: Ride = {
    id: createUuid(),
    status: 'saved',
    startedAtMs,
    endedAtMs: startedAtMs + hrSamples.length * 1000,
    localDate,
    utcOffsetMin: 0,
    pauses: [],
    zoneBands,
    targetZoneAtRide: profile.targetZone,
    dailyGoalMin: profile.dailyGoalMin,
    sensorKind: 'strap',
    movingSec: hrSamples.length,
    distanceM: hrSamples.length * (5.2 + (daysAgo % 5) * 0.2),
    avgHr: Math.round(meanBy(hrSamples, (sample) => sample.bpm)),
    maxHr: maxBy(hrSamples, (sample) => sample.bpm)?.bpm ?? null,
    secInZone: { z1, z2, z3, z4, z5 },
    secBelowZones: z0,
    secInTarget: secByState.in ?? 0,
    secLow: secByState.low ?? 0,
    secHigh: secByState.high ?? 0,
    note: NOTES[(daysAgo - 1) % NOTES.length] ?? null,
    healthSyncState: 'off',
    healthSyncError: null,
    healthSyncAttemptCount: 0,
  };
  const isSampled = daysAgo <= SAMPLED_WEEK_COUNT * DAYS_PER_WEEK;
  rideRepository.insertRide(ride, { hrSamples: isSampled ? hrSamples : [], locationSamples: [] });
}

/** Inserts four synthetic rides for each of the `weekCount` weeks before today. */
export function seedHistory(options: SeedOptions): void {
  for (let weekIndex = 0; weekIndex < options.weekCount; weekIndex++) {
    for (const dayOffset of RIDE_DAY_OFFSETS) {
      insertRide(options, weekIndex * DAYS_PER_WEEK + dayOffset);
    }
  }
}
