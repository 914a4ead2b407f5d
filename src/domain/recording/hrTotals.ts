import {
  getRideTargetBand,
  type HrSample,
  type Ride,
  type RideTotals,
  type SecInZone,
  type ZoneState,
} from '../ride';
import { findZone, getOffsetFromRange } from '../zones';

/** The maximum duration that one reading adds to the totals. */
export const MAX_SAMPLE_INTERVAL_SEC = 5;
const SPIKE_THRESHOLD_BPM = 30;

type RideZones = Pick<Ride, 'zoneBands' | 'targetZoneAtRide'>;
type ZoneKey = keyof SecInZone | 'below';

export interface HrAccumulator {
  lastSample: HrSample | null;
  secondLastBpm: number | null;
  /** Excludes `lastSample`, which the next sample can still reveal as a spike. */
  confirmedMaxBpm: number;
  /** Sum of bpm × interval over `measuredSec`. */
  weightedBpmSum: number;
  measuredSec: number;
  secByZone: Record<ZoneKey, number>;
  secByState: Record<ZoneState, number>;
}

export const EMPTY_HR_ACCUMULATOR: HrAccumulator = {
  lastSample: null,
  secondLastBpm: null,
  confirmedMaxBpm: 0,
  weightedBpmSum: 0,
  measuredSec: 0,
  secByZone: { below: 0, z1: 0, z2: 0, z3: 0, z4: 0, z5: 0 },
  secByState: { none: 0, low: 0, in: 0, high: 0 },
};

function getZoneKey(zones: RideZones, bpm: number): ZoneKey {
  // Unlike the other zones, the target band includes its upper bound.
  const isInTarget = getOffsetFromRange(bpm, getRideTargetBand(zones)) === 0;
  const zone = isInTarget ? zones.targetZoneAtRide : findZone(zones.zoneBands, bpm);
  return zone === null ? 'below' : `z${zone}`;
}

/** Includes `lastSample` unless it is a spike. The first and last samples have one neighbor. */
function calculateMaxBpm(accumulator: HrAccumulator, nextBpm: number | null): number {
  const { lastSample, secondLastBpm, confirmedMaxBpm } = accumulator;
  const bpm = lastSample?.bpm ?? 0;
  const neighborBpms = [secondLastBpm, nextBpm].filter((neighborBpm) => neighborBpm !== null);
  const isSpike = neighborBpms.length > 0 && bpm > Math.max(...neighborBpms) + SPIKE_THRESHOLD_BPM;
  return isSpike ? confirmedMaxBpm : Math.max(confirmedMaxBpm, bpm);
}

/** The interval since the last sample counts toward that sample's bpm and state. */
export function accumulateHrSample(
  accumulator: HrAccumulator,
  sample: HrSample,
  { zones, followsPause }: { zones: RideZones; followsPause: boolean },
): HrAccumulator {
  const { lastSample, secByZone, secByState } = accumulator;
  if (!lastSample) return { ...accumulator, lastSample: sample };

  const intervalSec = followsPause ? 0 : Math.min(sample.t - lastSample.t, MAX_SAMPLE_INTERVAL_SEC);
  const zoneKey = getZoneKey(zones, lastSample.bpm);
  return {
    lastSample: sample,
    secondLastBpm: lastSample.bpm,
    confirmedMaxBpm: calculateMaxBpm(accumulator, sample.bpm),
    weightedBpmSum: accumulator.weightedBpmSum + lastSample.bpm * intervalSec,
    measuredSec: accumulator.measuredSec + intervalSec,
    secByZone: { ...secByZone, [zoneKey]: secByZone[zoneKey] + intervalSec },
    secByState: { ...secByState, [lastSample.state]: secByState[lastSample.state] + intervalSec },
  };
}

export function getHrTotals(
  accumulator: HrAccumulator,
): Omit<RideTotals, 'movingSec' | 'distanceM'> {
  const { lastSample, weightedBpmSum, measuredSec, secByState } = accumulator;
  const { below: secBelowZones, ...secInZone } = accumulator.secByZone;
  return {
    avgHr: measuredSec > 0 ? Math.round(weightedBpmSum / measuredSec) : (lastSample?.bpm ?? null),
    maxHr: lastSample ? calculateMaxBpm(accumulator, null) : null,
    secInZone,
    secBelowZones,
    secInTarget: secByState.in,
    secLow: secByState.low,
    secHigh: secByState.high,
  };
}
