import type { AudioCue, AudioOutput } from '../../src/ports/AudioOutput';
import type { Clock } from '../../src/ports/Clock';

export interface FakeAudioOutput extends AudioOutput {
  isFailing: boolean;
  isSessionOpen: boolean;
  playedCues: (AudioCue & { monotonicMs: number })[];
}

export function createFakeAudioOutput(clock: Clock): FakeAudioOutput {
  const output: FakeAudioOutput = {
    isFailing: false,
    isSessionOpen: false,
    playedCues: [],
    async openSession() {
      output.isSessionOpen = true;
    },
    async playCue(cue) {
      if (!output.isSessionOpen) throw new Error(`Cue ${cue.kind} requires an open session`);
      if (output.isFailing) throw new Error(`Simulated playback failure of cue ${cue.kind}`);
      output.playedCues.push({ ...cue, monotonicMs: clock.getMonotonicMs() });
    },
    async closeSession() {
      output.isSessionOpen = false;
    },
  };
  return output;
}
