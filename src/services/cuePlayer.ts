import type { Cue, CueKind, CueTone } from '../domain/cue';
import { CUE_TONES, getCueText, isCueAudible, isCueHaptic } from '../domain/cues/cueContent';
import { createEmitter, type Unsubscribe } from '../domain/emitter';
import { createTaskQueue } from '../domain/taskQueue';
import type { AudioCue } from '../ports/AudioOutput';
import type { Ports } from '../ports/Ports';
import type { RiderProfile } from './riderProfile';

const PREVIEW_VALUES = { bpm: 108, secInTarget: 720 };
/** Every other kind has priority 0. */
const PRIORITIES: Partial<Record<CueKind, number>> = {
  upperLimit: 2,
  high: 1,
  goalMet: -1,
  update: -2,
};

export interface CuePlayer {
  /** Keeps the audio output open for a ride. A failure is retried before each cue. */
  openSession(): void;
  /** Interrupts the current cue and drops the queued ones. */
  closeSession(): void;
  /** Vibrates at once. The sound is queued, and replaces queued cues of equal or lower priority. */
  playCue(cue: Cue): void;
  /** Keeps a queued 'upperLimit', which neither a pause nor muting silences. */
  dropQueuedCues(): void;
  /** The next spoken 'low' and 'high' cues include the pedal-assist advice. */
  resetAssistAdvice(): void;
  hasAudioError(): boolean;
  subscribeToVibrations(listener: (tone: CueTone) => void): Unsubscribe;
  /** Plays and vibrates by the rider's settings. Rejects when the sound fails. */
  previewCue(kind: CueKind): Promise<void>;
}

type Dependencies = Pick<Ports, 'audioOutput' | 'hapticOutput' | 'logger'> & {
  riderProfile: RiderProfile;
};

function getPriority({ kind }: Cue): number {
  return PRIORITIES[kind] ?? 0;
}

export function createCuePlayer(dependencies: Dependencies): CuePlayer {
  const { audioOutput, hapticOutput, logger, riderProfile } = dependencies;
  const vibrations = createEmitter<CueTone>();
  // Orders opening, closing and previews. Ride cues play outside it, so that closing interrupts them.
  const { runTask } = createTaskQueue();
  const spokenKinds = new Set<CueKind>();
  let queuedCues: Cue[] = [];
  let isRiding = false;
  let isOutputOpen = false;
  let isPlaying = false;
  let hasAudioError = false;

  async function openOutput(): Promise<void> {
    if (!isOutputOpen) await audioOutput.openSession();
    isOutputOpen = true;
  }

  async function closeOutput(): Promise<void> {
    isOutputOpen = false;
    await audioOutput.closeSession();
  }

  function reportError(message: string, error: unknown): void {
    hasAudioError = true;
    logger.logError(message, error);
  }

  function createAudioCue(cue: Cue, includesAdvice: boolean): AudioCue {
    const isSpoken = riderProfile.getProfile().audioMode === 'voice';
    const text = isSpoken ? getCueText(cue, includesAdvice) : null;
    return { kind: cue.kind, tone: CUE_TONES[cue.kind], text };
  }

  async function playSound(cue: Cue): Promise<void> {
    try {
      await runTask(openOutput);
      if (!isRiding) return;
      const audioCue = createAudioCue(cue, !spokenKinds.has(cue.kind));
      await audioOutput.playCue(audioCue);
      if (audioCue.text !== null) spokenKinds.add(cue.kind);
      hasAudioError = false;
    } catch (error) {
      reportError(`Failed to play cue ${cue.kind}`, error);
    }
  }

  async function playQueuedCues(): Promise<void> {
    isPlaying = true;
    for (let cue = queuedCues.shift(); cue; cue = queuedCues.shift()) await playSound(cue);
    isPlaying = false;
  }

  async function playPreview(kind: CueKind): Promise<void> {
    const profile = riderProfile.getProfile();
    if (isCueHaptic(kind, profile)) hapticOutput.playPattern(CUE_TONES[kind]);
    // A cue of a running ride takes precedence.
    if (!isCueAudible(kind, profile) || isPlaying) return;
    try {
      await openOutput();
      await audioOutput.playCue(createAudioCue({ kind, ...PREVIEW_VALUES }, false));
    } finally {
      if (!isRiding) await closeOutput();
    }
  }

  return {
    hasAudioError: () => hasAudioError,
    previewCue: (kind) => runTask(() => playPreview(kind)),
    resetAssistAdvice: () => spokenKinds.clear(),
    subscribeToVibrations: vibrations.subscribe,

    openSession() {
      isRiding = true;
      hasAudioError = false;
      runTask(openOutput).catch((error) => reportError('Failed to open the audio session', error));
    },

    closeSession() {
      isRiding = false;
      queuedCues = [];
      runTask(closeOutput).catch((error) =>
        logger.logError('Failed to close the audio session', error),
      );
    },

    playCue(cue) {
      const profile = riderProfile.getProfile();
      if (isCueHaptic(cue.kind, profile)) {
        hapticOutput.playPattern(CUE_TONES[cue.kind]);
        vibrations.emit(CUE_TONES[cue.kind]);
      }
      if (!isCueAudible(cue.kind, profile)) return;
      queuedCues = [...queuedCues.filter((queued) => getPriority(queued) > getPriority(cue)), cue];
      if (!isPlaying) void playQueuedCues();
    },

    dropQueuedCues() {
      queuedCues = queuedCues.filter((cue) => cue.kind === 'upperLimit');
    },
  };
}
