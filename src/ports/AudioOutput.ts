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
  /**
   * One call at a time, in an open session. Rejects when the tone or the speech fails or times out,
   * and resolves when `closeSession` interrupts it.
   */
  playCue(cue: AudioCue): Promise<void>;
  /** Idempotent. Interrupts the current cue. */
  closeSession(): Promise<void>;
}
