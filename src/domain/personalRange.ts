import type { LocalDate } from './localDate';
import {
  canPromptForEffort,
  getProfileTargetBand,
  type Profile,
  type TargetSettings,
} from './profile';
import type { RideTotals } from './ride';
import { createZoneBands, CUSTOM_ZONE_LIMITS, type BpmRange, type ZoneBand } from './zones';

/** Leaves room inside `CUSTOM_ZONE_LIMITS` for one zone under the range and three above it. */
export const PERSONAL_RANGE_LIMITS: BpmRange = { lowBpm: 50, highBpm: 200 };
export const PERSONAL_RANGE_ZONE = 2;

const OTHER_ZONE_WIDTH_BPM = 15;
const TALK_TEST_HALF_WIDTH_BPM = 8;
/** The average of a shorter ride reflects only the warm-up. */
const MIN_TALK_TEST_SEC = 5 * 60;

/** Returns five contiguous bands, with `range` as `PERSONAL_RANGE_ZONE`. */
export function createBandsAroundRange({ lowBpm, highBpm }: BpmRange): ZoneBand[] {
  const maxUpperWidthBpm = Math.floor((CUSTOM_ZONE_LIMITS.highBpm - highBpm) / 3);
  const upperWidthBpm = Math.min(OTHER_ZONE_WIDTH_BPM, maxUpperWidthBpm);
  return createZoneBands([
    Math.max(lowBpm - OTHER_ZONE_WIDTH_BPM, CUSTOM_ZONE_LIMITS.lowBpm),
    lowBpm,
    highBpm,
    highBpm + upperWidthBpm,
    highBpm + 2 * upperWidthBpm,
    highBpm + 3 * upperWidthBpm,
  ]);
}

/** `range` must lie within `PERSONAL_RANGE_LIMITS`. */
export function createPersonalTarget(
  range: BpmRange,
  source: 'doctor' | 'talkTest',
): TargetSettings {
  return {
    zoneMethod: 'custom',
    customZoneBands: createBandsAroundRange(range),
    customZoneSource: source,
    targetZone: PERSONAL_RANGE_ZONE,
  };
}

/**
 * Returns a range around the ride's average for a medicated rider with age-based zones who spent
 * most of the ride under the target, and otherwise null. Both bounds are under the target's.
 */
export function suggestTalkTestRange(
  ride: RideTotals,
  profile: Profile,
  today: LocalDate,
): BpmRange | null {
  if (canPromptForEffort(profile) || ride.avgHr === null) return null;

  const measuredSec = ride.secLow + ride.secInTarget + ride.secHigh;
  if (measuredSec < MIN_TALK_TEST_SEC || ride.secLow <= measuredSec / 2) return null;

  const lowBpm = ride.avgHr - TALK_TEST_HALF_WIDTH_BPM;
  const highBpm = ride.avgHr + TALK_TEST_HALF_WIDTH_BPM;
  const targetBand = getProfileTargetBand(profile, today);
  const lowersTarget = lowBpm < targetBand.lowBpm && highBpm < targetBand.highBpm;
  return lowersTarget && lowBpm >= PERSONAL_RANGE_LIMITS.lowBpm ? { lowBpm, highBpm } : null;
}
