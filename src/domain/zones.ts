export const ZONES = [1, 2, 3, 4, 5] as const;
export type Zone = (typeof ZONES)[number];

export interface BpmRange {
  lowBpm: number;
  highBpm: number;
}

export interface ZoneBand extends BpmRange {
  zone: Zone;
}

export const ZONE_NAMES: Record<Zone, string> = {
  1: 'Very easy',
  2: 'Easy',
  3: 'Moderate',
  4: 'Hard',
  5: 'Very hard',
};

export const CUSTOM_ZONE_LIMITS: BpmRange = { lowBpm: 40, highBpm: 220 };

/** `boundsBpm` holds the start of each zone, then the end of zone 5. */
export function createZoneBands(boundsBpm: number[]): ZoneBand[] {
  return ZONES.map((zone) => {
    const [lowBpm, highBpm] = boundsBpm.slice(zone - 1);
    if (lowBpm === undefined || highBpm === undefined) {
      throw new RangeError(`boundsBpm must have 6 elements, received ${boundsBpm.length}`);
    }
    return { zone, lowBpm, highBpm };
  });
}

/** The inverse of `createZoneBands`. */
export function listZoneBounds(zoneBands: ZoneBand[]): number[] {
  return [...zoneBands.map((band) => band.lowBpm), getZoneBand(zoneBands, 5).highBpm];
}

/** Zone 1 spans 50–60% of `maxHr`, and each further zone the next 10%. */
export function calculateZoneBands(maxHr: number): ZoneBand[] {
  return ZONES.map((zone) => ({
    zone,
    lowBpm: Math.round((maxHr * (40 + 10 * zone)) / 100),
    highBpm: Math.round((maxHr * (50 + 10 * zone)) / 100),
  }));
}

export function getZoneBand(zoneBands: ZoneBand[], zone: Zone): ZoneBand {
  const zoneBand = zoneBands.find((band) => band.zone === zone);
  if (!zoneBand) throw new RangeError(`zoneBands has no band for zone ${zone}`);
  return zoneBand;
}

/** A shared bound belongs to the higher zone. Above zone 5 is zone 5; under zone 1 is null. */
export function findZone(zoneBands: ZoneBand[], bpm: number): Zone | null {
  return zoneBands.findLast((band) => bpm >= band.lowBpm)?.zone ?? null;
}

/** Positive above the range, negative under it, and 0 inside it, both bounds included. */
export function getOffsetFromRange(bpm: number, { lowBpm, highBpm }: BpmRange): number {
  if (bpm > highBpm) return bpm - highBpm;
  if (bpm < lowBpm) return bpm - lowBpm;
  return 0;
}
