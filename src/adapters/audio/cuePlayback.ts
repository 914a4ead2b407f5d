import type * as Audio from 'expo-audio';
import type * as Speech from 'expo-speech';
import noop from 'lodash/noop';
import { applyTimeout } from '../../domain/timeout';
import type { AudioCue } from '../../ports/AudioOutput';
import type { Ports } from '../../ports/Ports';
import { TONE_END_SEC } from './toneTiming';

/** Allows 2 s for the tone and 7 s for speech, whose failure iOS never reports. */
const CUE_TIMEOUT_MS = 9000;

export interface CuePlaybackDependencies extends Pick<Ports, 'clock' | 'logger'> {
  audio: Pick<typeof Audio, 'createAudioPlayer' | 'setAudioModeAsync' | 'setIsAudioActiveAsync'>;
  speech: Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;
  speechLanguage: string;
}

export interface CuePlayback {
  /** Settles after the player and the speech have been stopped. An interruption resolves it. */
  completion: Promise<void>;
  interrupt(): void;
}

export function startCuePlayback(
  { audio, clock, logger, speech, speechLanguage }: CuePlaybackDependencies,
  player: Audio.AudioPlayer,
  cue: AudioCue,
): CuePlayback {
  let statusSubscription: { remove(): void } | null = null;
  let isSpeaking = false;
  let isStopped = false;
  let interrupt: () => void = noop;
  const interruption = new Promise<void>((resolve) => (interrupt = resolve));

  function playTone(): Promise<void> {
    return new Promise((resolve) => {
      statusSubscription = player.addListener('playbackStatusUpdate', ({ currentTime }) => {
        if (currentTime >= TONE_END_SEC) resolve();
      });
      // An audio interruption halves the volume and may not restore it.
      player.volume = 1;
      player.play();
    });
  }

  async function speakText(text: string): Promise<void> {
    isSpeaking = true;
    await new Promise<void>((resolve, reject) => {
      speech.speak(text, {
        language: speechLanguage,
        useApplicationAudioSession: true,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
    isSpeaking = false;
  }

  async function playToneAndSpeech(): Promise<void> {
    await audio.setIsAudioActiveAsync(true);
    // iOS defaults to an infinite seek tolerance.
    const toleranceMs = 0;
    if (!isStopped) await player.seekTo(0, toleranceMs, toleranceMs);
    if (!isStopped) await playTone();
    if (!isStopped && cue.text !== null) await speakText(cue.text);
  }

  function stopPlayback(): void {
    isStopped = true;
    statusSubscription?.remove();
    if (isSpeaking) speech.stop().catch((error) => logger.logError('Failed to stop speech', error));
    player.pause();
  }

  const completion = applyTimeout(Promise.race([playToneAndSpeech(), interruption]), {
    clock,
    timeoutMs: CUE_TIMEOUT_MS,
    operation: `Cue ${cue.kind}`,
  }).finally(stopPlayback);

  return { completion, interrupt };
}
