import { scaleLinear } from 'd3-scale';
import range from 'lodash/range';
import { getRideTargetBand, type Ride } from '../../domain/ride';

const BPM_MARGIN = 6;
/** Keeps labels apart at the largest text size. */
const MIN_TICK_DISTANCE = 28;
const MAX_TIME_STEP_COUNT = 4;
const TIME_STEPS_SEC = [15, 60, 120, 300, 600, 900, 1800];

interface BpmAxis {
  ticks: number[];
  getY: (bpm: number) => number;
}

/** Spans `bpms` and the target band. The ticks are zone bounds, those of the target band first. */
export function createBpmAxis(ride: Ride, bpms: number[], height: number): BpmAxis {
  const { lowBpm, highBpm } = getRideTargetBand(ride);
  const minBpm = Math.min(lowBpm, ...bpms) - BPM_MARGIN;
  const maxBpm = Math.max(highBpm, ...bpms) + BPM_MARGIN;
  const getY = scaleLinear([minBpm, maxBpm], [height, 0]);
  const zoneBounds = ride.zoneBands.flatMap((band) => [band.lowBpm, band.highBpm]);
  const ticks: number[] = [];
  for (const bpm of [highBpm, lowBpm, ...zoneBounds]) {
    const hasSpace = ticks.every((tick) => Math.abs(getY(tick) - getY(bpm)) >= MIN_TICK_DISTANCE);
    if (hasSpace && bpm > minBpm && bpm < maxBpm) ticks.push(bpm);
  }
  return { ticks, getY };
}

function getTimeUnit(stepSec: number): { symbol: string; durationSec: number } {
  if (stepSec < 60) return { symbol: 's', durationSec: 1 };
  return stepSec < 3600 ? { symbol: 'min', durationSec: 60 } : { symbol: 'h', durationSec: 3600 };
}

/** `position` runs from 0 to 1. Only the last label has the unit. */
export function listTimeTicks(durationSec: number): { position: number; label: string }[] {
  const minStepSec = durationSec / MAX_TIME_STEP_COUNT;
  const stepSec =
    TIME_STEPS_SEC.find((step) => step >= minStepSec) ?? Math.ceil(minStepSec / 3600) * 3600;
  const unit = getTimeUnit(stepSec);
  const timesSec = range(0, durationSec + 1, stepSec);
  return timesSec.map((timeSec) => {
    const value = timeSec / unit.durationSec;
    const label = timeSec === timesSec.at(-1) ? `${value} ${unit.symbol}` : String(value);
    return { position: timeSec / durationSec, label };
  });
}
