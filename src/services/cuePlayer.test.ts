import { createConfiguredDevice } from '../../test/testDevice';
import { createServices } from './createServices';

async function createTestPlayer(profile = {}) {
  const device = await createConfiguredDevice({ profile });
  const { cuePlayer } = createServices(device);
  return {
    ...cuePlayer,
    device,
    listPlayed: (field) => device.audioOutput.playedCues.map((cue) => cue[field]),
    /** The cues after the first arrive while the first is playing. */
    async playCues(...kinds) {
      cuePlayer.openSession();
      for (const kind of kinds) cuePlayer.playCue({ kind, bpm: 108, secInTarget: 0 });
      await device.advanceTime(0);
    },
  };
}

describe('settings', () => {
  test('plays a tone without text in tone mode', async () => {
    const player = await createTestPlayer({ audioMode: 'tone' });

    await player.playCues('high');

    expect(player.device.audioOutput.playedCues).toMatchObject([{ tone: 'high', text: null }]);
  });

  test.each([
    ['high', {}, { soundCount: 1, vibrationCount: 1 }],
    ['upperLimit', { audioOn: false }, { soundCount: 0, vibrationCount: 1 }],
    ['high', { vibrationOn: false }, { soundCount: 1, vibrationCount: 0 }],
    ['inZone', { cueFrequency: 'reduced' }, { soundCount: 0, vibrationCount: 1 }],
    ['update', {}, { soundCount: 1, vibrationCount: 0 }],
    ['update', { audioMode: 'tone' }, { soundCount: 0, vibrationCount: 0 }],
  ])("outputs '%s' with the settings %j as %j", async (kind, profile, expectedCounts) => {
    const player = await createTestPlayer(profile);

    await player.playCues(kind);

    expect({
      soundCount: player.device.audioOutput.playedCues.length,
      vibrationCount: player.device.hapticOutput.playedPatterns.length,
    }).toEqual(expectedCounts);
  });

  test("adds pedal-assist advice to the first spoken 'low' and 'high' only", async () => {
    const player = await createTestPlayer();

    for (const kind of ['low', 'high', 'low', 'high']) await player.playCues(kind);

    expect(player.listPlayed('text')).toEqual([
      'Heart rate low — add effort. Try less pedal assist',
      'Heart rate high — ease off. Try more pedal assist',
      'Heart rate low — add effort',
      'Heart rate high — ease off',
    ]);
  });
});

describe('queue', () => {
  test('replaces a queued cue with a newer one', async () => {
    const player = await createTestPlayer();

    await player.playCues('resumed', 'low', 'inZone');

    expect(player.listPlayed('kind')).toEqual(['resumed', 'inZone']);
  });

  test('keeps a queued cue with a higher priority than the newer one', async () => {
    const player = await createTestPlayer();

    await player.playCues('resumed', 'upperLimit', 'high', 'goalMet');

    expect(player.listPlayed('kind')).toEqual(['resumed', 'upperLimit', 'high', 'goalMet']);
  });

  test.each(['update', 'goalMet'])(
    "does not replace a queued 'signalLost' with '%s'",
    async (kind) => {
      const player = await createTestPlayer();

      await player.playCues('low', 'signalLost', kind);

      expect(player.listPlayed('kind')).toEqual(['low', 'signalLost', kind]);
    },
  );

  test('starts no sound while one is playing', async () => {
    const player = await createTestPlayer();
    player.device.audioOutput.playCue = jest.fn(() => new Promise(() => {}));

    await player.playCues('low', 'high');

    expect(player.device.audioOutput.playCue).toHaveBeenCalledTimes(1);
  });

  test('vibrates while the speech engine is unresponsive', async () => {
    const player = await createTestPlayer();
    player.device.audioOutput.playCue = () => new Promise(() => {});

    await player.playCues('low', 'high');

    expect(player.device.hapticOutput.playedPatterns).toEqual(['low', 'high']);
  });

  test('drops the cues that have not started when the session closes', async () => {
    const player = await createTestPlayer();

    const playback = player.playCues('low', 'high');
    player.closeSession();
    await playback;

    expect(player.listPlayed('kind')).toEqual([]);
  });
});

describe('failure', () => {
  test('sets hasAudioError until a cue succeeds', async () => {
    const player = await createTestPlayer();
    const errorStates = [];

    for (const isFailing of [true, false]) {
      player.device.audioOutput.isFailing = isFailing;
      await player.playCues('high');
      errorStates.push(player.hasAudioError());
    }

    expect(errorStates).toEqual([true, false]);
  });

  test('opens the session again before a cue when the first attempt failed', async () => {
    const player = await createTestPlayer();
    jest.spyOn(player.device.audioOutput, 'openSession').mockRejectedValueOnce(new Error('Busy'));

    await player.playCues('high');

    expect(player.listPlayed('kind')).toEqual(['high']);
  });
});

describe('previewCue', () => {
  test('speaks the cue without pedal-assist advice', async () => {
    const { device, previewCue } = await createTestPlayer();

    await previewCue('high');

    expect(device.audioOutput.playedCues).toMatchObject([{ text: 'Heart rate high — ease off' }]);
  });

  test('vibrates the pattern of the cue', async () => {
    const { device, previewCue } = await createTestPlayer();

    await previewCue('high');

    expect(device.hapticOutput.playedPatterns).toEqual(['high']);
  });

  test('rejects and closes the session when the sound fails', async () => {
    const { device, previewCue } = await createTestPlayer();
    device.audioOutput.isFailing = true;

    await expect(previewCue('high')).rejects.toThrow('Simulated playback failure');

    expect(device.audioOutput.isSessionOpen).toBe(false);
  });

  test('leaves the session open for a ride that starts during the preview', async () => {
    const { device, openSession, previewCue } = await createTestPlayer();

    const preview = previewCue('high');
    openSession();
    await preview;

    expect(device.audioOutput.isSessionOpen).toBe(true);
  });
});
