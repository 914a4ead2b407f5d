import type { AudioPlayer, AudioPlayerOptions } from 'expo-audio';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import type { CueTone } from '../../domain/cue';
import type { Unsubscribe } from '../../domain/emitter';
import type { AudioOutput } from '../../ports/AudioOutput';
import { startCuePlayback, type CuePlayback, type CuePlaybackDependencies } from './cuePlayback';

/** The end of a phone call can reactivate the session, which would keep other audio ducked. */
const IDLE_DEACTIVATION_INTERVAL_MS = 10_000;

const PLAYER_OPTIONS: AudioPlayerOptions = {
  updateInterval: 250,
  // Otherwise iOS deactivates the session when the player ends, which interrupts speech.
  keepAudioSessionActive: true,
};

interface Dependencies extends CuePlaybackDependencies {
  toneAssets: Record<CueTone, number>;
}

interface Session {
  players: Record<CueTone, AudioPlayer>;
  unsubscribeFromTicks: Unsubscribe;
}

export function createAudioOutput(dependencies: Dependencies): AudioOutput {
  const { audio, clock, logger, speech, toneAssets } = dependencies;
  let session: Session | null = null;
  let playback: CuePlayback | null = null;
  let lastDeactivationMs = -Infinity;

  function deactivateAudio(): void {
    lastDeactivationMs = clock.getMonotonicMs();
    // iOS rejects while output is still draining; the next idle deactivation retries.
    audio.setIsAudioActiveAsync(false).catch(noop);
  }

  function deactivateIdleAudio(): void {
    const elapsedMs = clock.getMonotonicMs() - lastDeactivationMs;
    if (!playback && elapsedMs >= IDLE_DEACTIVATION_INTERVAL_MS) deactivateAudio();
  }

  return {
    async openSession() {
      session ??= {
        players: mapValues(toneAssets, (asset) => audio.createAudioPlayer(asset, PLAYER_OPTIONS)),
        unsubscribeFromTicks: clock.subscribeToTicks(deactivateIdleAudio),
      };
      // Initializes Android's speech engine. Not awaited: tones play even if it never responds.
      speech
        .getAvailableVoicesAsync()
        .catch((error) => logger.logError('Failed to initialize the speech engine', error));
      await audio.setAudioModeAsync({
        interruptionMode: 'duckOthers',
        playsInSilentMode: true,
        shouldPlayInBackground: true,
      });
    },

    async playCue(cue) {
      if (!session) throw new Error(`Cue ${cue.kind} requires an open session`);
      playback = startCuePlayback(dependencies, session.players[cue.tone], cue);
      try {
        await playback.completion;
      } finally {
        playback = null;
        deactivateAudio();
      }
    },

    async closeSession() {
      if (!session) return;
      const { players, unsubscribeFromTicks } = session;
      session = null;
      unsubscribeFromTicks();
      playback?.interrupt();
      // The caller of `playCue` receives the rejection.
      await playback?.completion.catch(noop);
      for (const player of Object.values(players)) {
        // `remove` only unregisters the player; `release` frees it.
        player.remove();
        player.release();
      }
      deactivateAudio();
    },
  };
}
