import { parseArgs } from 'node:util';
import { PERSONAL_RANGE_LIMITS } from '../../src/domain/personalRange';
import type { Profile } from '../../src/domain/profile';
import type { BpmRange } from '../../src/domain/zones';

export interface ReplayArguments {
  targetBand: BpmRange;
  cueFrequency: Profile['cueFrequency'];
  tracePath: string;
}

function parseTargetBand(target: string): BpmRange {
  const match = /^\s*(\d+)\s*[-–]\s*(\d+)\s*$/.exec(target);
  const lowBpm = Number(match?.[1]);
  const highBpm = Number(match?.[2]);
  const { lowBpm: minBpm, highBpm: maxBpm } = PERSONAL_RANGE_LIMITS;
  if (minBpm <= lowBpm && lowBpm < highBpm && highBpm <= maxBpm) return { lowBpm, highBpm };
  throw new Error(
    `--target must be two increasing heart rates from ${minBpm} to ${maxBpm}, received "${target}"`,
  );
}

export function parseReplayArguments(args: string[]): ReplayArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      target: { type: 'string', default: '' },
      cues: { type: 'string', default: 'standard' },
    },
  });
  const [tracePath] = positionals;
  if (tracePath === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 trace path, received ${positionals.length}`);
  }
  if (values.cues !== 'standard' && values.cues !== 'reduced') {
    throw new Error(`--cues must be standard or reduced, received "${values.cues}"`);
  }
  return { targetBand: parseTargetBand(values.target), cueFrequency: values.cues, tracePath };
}
