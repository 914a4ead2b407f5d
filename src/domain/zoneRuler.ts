import clamp from 'lodash/clamp';
import { findZone, getZoneBand, ZONES, type ZoneBand } from './zones';

/** Returns 0 at the bottom of zone 1 and 1 at the top of zone 5. Each zone has the same length. */
export function getRulerPosition(zoneBands: ZoneBand[], bpm: number): number {
  const { zone, lowBpm, highBpm } = getZoneBand(zoneBands, findZone(zoneBands, bpm) ?? 1);
  const positionInZone = clamp((bpm - lowBpm) / (highBpm - lowBpm), 0, 1);
  return (zone - 1 + positionInZone) / ZONES.length;
}

export function formatTargetOffset(offsetBpm: number): string {
  if (offsetBpm === 0) return 'On target';
  return offsetBpm > 0 ? `+${offsetBpm} bpm` : `−${-offsetBpm} bpm`;
}
