import type { CueTone } from '../../src/domain/cue';

export interface Melody {
  frequenciesHz: number[];
  noteDurationSec: number;
}

// Wind noise is strongest below 500 Hz, and age-related hearing loss above 2 kHz.
const C5_HZ = 523.25;
const E5_HZ = 659.26;
const G5_HZ = 783.99;
const A5_HZ = 880;
const B5_HZ = 987.77;
const C6_HZ = 1046.5;
const E6_HZ = 1318.51;
const F6_HZ = 1396.91;

/** The pitch of `low` and `high` moves in the direction that the heart rate should. */
export const MELODIES: Record<CueTone, Melody> = {
  low: { frequenciesHz: [C5_HZ, E5_HZ, G5_HZ], noteDurationSec: 0.3 },
  high: { frequenciesHz: [E6_HZ, C6_HZ, A5_HZ, E5_HZ], noteDurationSec: 0.18 },
  inZone: { frequenciesHz: [C6_HZ, C6_HZ], noteDurationSec: 0.18 },
  upperLimit: {
    frequenciesHz: [F6_HZ, B5_HZ, F6_HZ, B5_HZ, F6_HZ, B5_HZ, F6_HZ, B5_HZ],
    noteDurationSec: 0.11,
  },
  signalLost: { frequenciesHz: [C5_HZ, C5_HZ], noteDurationSec: 0.45 },
  goalMet: { frequenciesHz: [G5_HZ, C6_HZ, E6_HZ, C6_HZ, E6_HZ, E6_HZ], noteDurationSec: 0.15 },
  notice: { frequenciesHz: [A5_HZ], noteDurationSec: 0.5 },
};
