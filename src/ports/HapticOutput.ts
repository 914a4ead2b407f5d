import type { CueTone } from '../domain/cue';

export interface HapticOutput {
  playPattern(tone: CueTone): void;
}
