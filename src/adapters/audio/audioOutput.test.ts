import { createFakeLogger } from '../../../dev/fakes/device';
import { createAudioStub, createSpeechStub } from '../../../test/stubs/audio';
import { createTestClock, flushPromises } from '../../../test/stubs/time';
import { createAudioOutput } from './audioOutput';

const VOICE_CUE = { kind: 'high', tone: 'high', text: 'Heart rate high' };
const TONE_CUE = { ...VOICE_CUE, text: null };

async function openFixture(speech = createSpeechStub()) {
  const audio = createAudioStub();
  const clock = createTestClock();
  const output = createAudioOutput({
    audio,
    clock,
    logger: createFakeLogger(),
    speech,
    speechLanguage: 'en',
    toneAssets: { low: 'low.wav', high: 'high.wav' },
  });
  await output.openSession();

  /** `outcome` becomes 'resolved' or the message of the rejection. */
  async function playCueUntil(cue, positionSec) {
    const playback = { outcome: 'pending' };
    output.playCue(cue).then(
      () => (playback.outcome = 'resolved'),
      (error) => (playback.outcome = error.message),
    );
    await flushPromises();
    audio.getPlayingPlayer()?.advancePlayback(positionSec);
    await flushPromises();
    return playback;
  }

  return { audio, clock, output, playCueUntil, speech };
}

test('configures ducking and background playback once per session', async () => {
  const { audio, playCueUntil } = await openFixture();

  await playCueUntil(TONE_CUE, 1.2);

  expect(audio.setAudioModeAsync.mock.calls).toEqual([
    [{ interruptionMode: 'duckOthers', playsInSilentMode: true, shouldPlayInBackground: true }],
  ]);
});

test("plays the cue's tone before any speech", async () => {
  const { audio, playCueUntil, speech } = await openFixture();

  await playCueUntil(VOICE_CUE, 1);

  expect(audio.getPlayingPlayer().source).toBe('high.wav');
  expect(speech.speak).not.toHaveBeenCalled();
});

test('speaks after the tone, while the player still holds audio focus', async () => {
  const { audio, playCueUntil, speech } = await openFixture();

  await playCueUntil(VOICE_CUE, 1.2);

  expect(speech.speak).toHaveBeenCalledWith(
    'Heart rate high',
    expect.objectContaining({ language: 'en', useApplicationAudioSession: true }),
  );
  expect(audio.getPlayingPlayer()).toBeDefined();
});

test('resolves at the end of the tone when text is null', async () => {
  const { playCueUntil, speech } = await openFixture();

  const playback = await playCueUntil(TONE_CUE, 1.2);

  expect(playback.outcome).toBe('resolved');
  expect(speech.speak).not.toHaveBeenCalled();
});

test('resets the position and volume of the player for each cue', async () => {
  const { audio, playCueUntil } = await openFixture();
  await playCueUntil(TONE_CUE, 1.2);
  audio.players.forEach((player) => (player.volume = 0.5));

  await playCueUntil(TONE_CUE, 0);

  expect(audio.getPlayingPlayer()).toMatchObject({ currentTime: 0, volume: 1 });
});

// Music stayed ducked after a sound: https://github.com/expo/expo/issues/33124
describe('deactivates the session', () => {
  test.each([
    ['onDone', 'resolved'],
    ['onStopped', 'resolved'],
    ['onError', 'Synthesis failed'],
  ])('after speech calls %s', async (callbackName, expectedOutcome) => {
    const { audio, playCueUntil, speech } = await openFixture();
    const playback = await playCueUntil(VOICE_CUE, 1.2);

    speech.endUtterance(callbackName, new Error('Synthesis failed'));
    await flushPromises();

    expect(playback.outcome).toBe(expectedOutcome);
    expect(audio.isActive).toBe(false);
  });

  test.each([
    ['the player', 0],
    ['speech', 1.2],
  ])('after %s times out', async (_description, positionSec) => {
    const { audio, clock, playCueUntil } = await openFixture();
    const playback = await playCueUntil(VOICE_CUE, positionSec);

    await clock.advanceTime(9);

    expect(playback.outcome).toBe('Cue high timed out after 9000 ms');
    expect(audio.isActive).toBe(false);
  });

  test('after play throws during a phone call', async () => {
    const { audio, playCueUntil } = await openFixture();
    audio.isCallActive = true;

    const playback = await playCueUntil(VOICE_CUE, 0);

    expect(playback.outcome).toBe('Session activation failed');
    expect(audio.isActive).toBe(false);
  });

  test('within 10 s after the system has reactivated it', async () => {
    const { audio, clock } = await openFixture();
    await clock.advanceTime(1);

    audio.isActive = true;
    await clock.advanceTime(10);

    expect(audio.isActive).toBe(false);
  });
});

test('skips the periodic deactivation during a cue', async () => {
  const { audio, clock, playCueUntil } = await openFixture();
  await clock.advanceTime(8);
  await playCueUntil(VOICE_CUE, 1.2);

  await clock.advanceTime(8);

  expect(audio.isActive).toBe(true);
});

describe('with a speech engine that never responds', () => {
  async function timeOutFirstCue() {
    const speech = createSpeechStub();
    speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
    speech.stop.mockReturnValue(new Promise(() => {}));
    const fixture = await openFixture(speech);
    await fixture.playCueUntil(VOICE_CUE, 1.2);
    await fixture.clock.advanceTime(9);
    return fixture;
  }

  test('stops the utterance after the timeout', async () => {
    const { speech } = await timeOutFirstCue();

    expect(speech.stop).toHaveBeenCalledTimes(1);
  });

  test('plays the tone of the next cue', async () => {
    const { audio, playCueUntil } = await timeOutFirstCue();

    await playCueUntil({ kind: 'low', tone: 'low', text: 'Heart rate low' }, 0);

    expect(audio.getPlayingPlayer().source).toBe('low.wav');
  });
});

describe('closeSession', () => {
  test('interrupts and resolves the current cue', async () => {
    const { output, playCueUntil, speech } = await openFixture();
    const playback = await playCueUntil(VOICE_CUE, 1.2);

    await output.closeSession();
    await flushPromises();

    expect(playback.outcome).toBe('resolved');
    expect(speech.stop).toHaveBeenCalledTimes(1);
  });

  test('releases every resource once after repeated opening and closing', async () => {
    const { audio, clock, output } = await openFixture();
    await output.openSession();

    await Promise.all([output.closeSession(), output.closeSession()]);

    expect(audio.players.map((player) => player.isReleased)).toEqual([true, true]);
    expect(clock.getTickListenerCount()).toBe(0);
  });

  test('makes a later cue reject', async () => {
    const { output } = await openFixture();

    await output.closeSession();

    await expect(output.playCue(TONE_CUE)).rejects.toThrow('Cue high requires an open session');
  });
});
