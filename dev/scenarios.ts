import type { BpmSequence } from './fakes/hrSource';

/** Heart rate moves linearly to `endBpm`. Null sends no readings. */
interface Segment {
  durationSec: number;
  endBpm: number | null;
}

export interface Scenario {
  startBpm: number;
  segments: Segment[];
}

/** Written for a target of 100–116 bpm: zone 2 at age 60. */
export const SCENARIOS = {
  'Everyday ride': {
    startBpm: 84,
    segments: [
      { durationSec: 70, endBpm: 104 },
      { durationSec: 150, endBpm: 111 },
      { durationSec: 40, endBpm: 127 },
      { durationSec: 50, endBpm: 112 },
      { durationSec: 200, endBpm: 104 },
      { durationSec: 60, endBpm: 84 },
    ],
  },
  'Steep hill': {
    startBpm: 108,
    segments: [
      { durationSec: 15, endBpm: 110 },
      { durationSec: 60, endBpm: 152 },
      { durationSec: 90, endBpm: 108 },
    ],
  },
  'Too much assist': { startBpm: 88, segments: [{ durationSec: 120, endBpm: 88 }] },
  'Loose strap': {
    startBpm: 108,
    segments: [
      { durationSec: 25, endBpm: 108 },
      { durationSec: 20, endBpm: null },
    ],
  },
} satisfies Record<string, Scenario>;

/** Adds a deterministic variation of about 2 bpm. */
export function buildBpmSequence({ startBpm, segments }: Scenario): BpmSequence {
  const sequence: BpmSequence = [];
  let segmentStartBpm = startBpm;
  for (const { durationSec, endBpm } of segments) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      const variationBpm = Math.sin(sequence.length / 7) + 1.5 * Math.sin(sequence.length / 23);
      const changeBpm = (((endBpm ?? 0) - segmentStartBpm) * elapsedSec) / durationSec;
      sequence.push(
        endBpm === null ? null : Math.round(segmentStartBpm + changeBpm + variationBpm),
      );
    }
    segmentStartBpm = endBpm ?? segmentStartBpm;
  }
  return sequence;
}
