import type { CueKind, CueTone } from '../domain/cue';

export interface AudioCue {
  kind: CueKind;
  tone: CueTone;
  /** Spoken after the tone. Null plays the tone alone. */
  text: string | null;
}

export interface AudioOutput {
  /** Requires the foreground. Prepares ducking and playback with the screen locked. */
  openSession(): Promise<void>;
  /** One call at a time, in an open session. Always settles, at the latest after a timeout. */
  playCue(cue: AudioCue): Promise<void>;
  /** Idempotent. Interrupts the current cue. */
  closeSession(): Promise<void>;
}
