import { createEmitter } from '../../src/domain/emitter';

function createPlayerStub(audio, source) {
  const statusUpdates = createEmitter();

  function assertNotReleased() {
    if (player.isReleased) throw new Error('Cannot use shared object that was already released');
  }

  const player = {
    source,
    currentTime: 0,
    isReleased: false,
    playing: false,
    volume: 1,
    addListener: (_eventName, listener) => ({ remove: statusUpdates.subscribe(listener) }),
    seekTo: async (positionSec) => void (player.currentTime = positionSec),
    remove: assertNotReleased,
    release: () => (player.isReleased = true),

    play() {
      assertNotReleased();
      if (audio.isCallActive) throw new Error('Session activation failed');
      // Android ignores `play` while audio is inactive.
      player.playing = audio.isActive;
    },

    pause() {
      assertNotReleased();
      player.playing = false;
    },

    advancePlayback(durationSec) {
      player.currentTime += durationSec;
      statusUpdates.emit({ currentTime: player.currentTime });
    },
  };
  return player;
}

/** Stands in for expo-audio. Other audio is ducked while `isActive` is true. */
export function createAudioStub() {
  const audio = {
    isActive: false,
    isCallActive: false,
    players: [],
    setAudioModeAsync: jest.fn(async () => {}),
    setIsAudioActiveAsync: async (isActive) => void (audio.isActive = isActive),
    getPlayingPlayer: () => audio.players.find((player) => player.playing),

    createAudioPlayer(source) {
      audio.players.push(createPlayerStub(audio, source));
      return audio.players.at(-1);
    },
  };
  return audio;
}

/** Stands in for expo-speech. An utterance ends only when the test calls `endUtterance`. */
export function createSpeechStub() {
  const speech = {
    getAvailableVoicesAsync: jest.fn(async () => []),
    speak: jest.fn(),
    stop: jest.fn(async () => {}),

    endUtterance(callbackName, error?) {
      const [, options] = speech.speak.mock.lastCall;
      options[callbackName](error);
    },
  };
  return speech;
}
