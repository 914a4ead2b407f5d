import type { Units } from './profile';
import type { BpmRange } from './zones';

export const ABSENT_VALUE = '—';
export const SPEED_UNITS: Record<Units, string> = { km: 'km/h', mi: 'mph' };

const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Rounds down, so that a goal never looks met before it is. */
export function toWholeMinutes(durationSec: number): number {
  return Math.floor(durationSec / 60);
}

/** Returns `M:SS`, or `H:MM:SS` from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = toWholeMinutes(durationSec) % 60;
  const seconds = padTwoDigits(Math.floor(durationSec) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `45 s`, `42 min` or `1 h 5 min`. */
export function formatApproximateDuration(durationSec: number): string {
  if (durationSec < 60) return `${Math.floor(durationSec)} s`;
  const minutes = toWholeMinutes(durationSec);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Returns the number without its unit. */
export function formatDistance(distanceM: number | null, units: Units): string {
  return distanceM === null ? ABSENT_VALUE : (distanceM / METERS_PER_UNIT[units]).toFixed(1);
}

/** Returns the number without its unit. */
export function formatSpeed(speedMps: number | null, units: Units): string {
  return speedMps === null ? ABSENT_VALUE : formatDistance(speedMps * 3600, units);
}

export function formatBpm(bpm: number | null): string {
  return bpm === null ? ABSENT_VALUE : String(bpm);
}

export function formatBpmRange({ lowBpm, highBpm }: BpmRange): string {
  return `${lowBpm}–${highBpm}`;
}

/** Returns `1 ride` or `2 rides`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}

/** Returns `1 minute` or `2 minutes`, rounded down. */
export function formatWholeMinutes(durationSec: number): string {
  return formatCount(toWholeMinutes(durationSec), 'minute');
}
