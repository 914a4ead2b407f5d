import { buildFix } from '../../../test/rideBuilders';
import { createConfiguredDevice } from '../../../test/testDevice';
import { launchServices, startTestRide } from '../../../test/testRide';
import { calculateZoneBands } from '../../domain/zones';

describe('snapshot', () => {
  test('changes once per riding second', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(108, 10);
    const listener = jest.fn();
    ride.recorder.store.subscribe(listener);

    await ride.sendBpm(108, 30);

    expect(listener).toHaveBeenCalledTimes(30);
  });

  test.each([
    ['reading', 9],
    ['noSignal', 10],
  ])("has status '%s' after %i s when the sensor never connects", async (expected, durationSec) => {
    const ride = await startTestRide();
    ride.device.strapSource.connectionMode = 'pending';

    await ride.sendBpm(108, durationSec);

    expect(ride.getSnapshot().status).toBe(expected);
  });

  test('counts 600 s in target for 10 minutes in the band and 5 above it', async () => {
    const ride = await startTestRide();

    await ride.sendBpm(108, 600);
    await ride.sendBpm(130, 300);

    expect(ride.getSnapshot().secInTarget).toBe(600);
  });

  test.each([
    ['reading', 4],
    ['inZone', 5],
  ])("has status '%s' %i s after a resume", async (expectedStatus, durationSec) => {
    const ride = await startTestRide();
    ride.recorder.pauseRide();
    await ride.sendBpm(108, 20);

    ride.recorder.resumeRide();
    await ride.sendBpm(108, durationSec);

    expect(ride.getSnapshot().status).toBe(expectedStatus);
  });
});

describe('settings', () => {
  test('applies a cue setting that changes during the ride', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(130, 10);

    ride.services.riderProfile.updateProfile({ repeatSec: 30 });
    await ride.sendBpm(130, 30);

    expect(ride.listCues().at(-1)).toEqual([36, 'high']);
  });

  test('keeps the target band when the profile changes during the ride', async () => {
    const ride = await startTestRide();

    ride.services.riderProfile.updateProfile({ targetZone: 4 });
    await ride.sendBpm(108, 10);

    expect(ride.getSnapshot().status).toBe('inZone');
  });

  test('gives no effort cue to a medicated rider whose ride has age-based zones', async () => {
    const ride = await startTestRide({ profile: { takesHrMedication: true } });
    ride.recorder.endRide();
    const customZoneBands = calculateZoneBands(140);
    ride.services.riderProfile.updateProfile({ zoneMethod: 'custom', customZoneBands });

    ride.recorder.continueRide();
    await ride.sendBpm(70, 30);

    expect(ride.listCues()).toEqual([[0, 'resumed']]);
  });

  test('gives effort cues to a medicated rider with a personal range', async () => {
    const customZoneBands = calculateZoneBands(140);
    const ride = await startTestRide({
      profile: { takesHrMedication: true, zoneMethod: 'custom', customZoneBands },
    });

    await ride.sendBpm(70, 30);

    expect(ride.listCues()).toEqual([[6, 'warmUp']]);
  });

  test("emits only 'upperLimit' to vibration listeners while muted", async () => {
    const ride = await startTestRide({ profile: { upperLimitBpm: 135 } });
    const tones = [];
    ride.services.cuePlayer.subscribeToVibrations((tone) => tones.push(tone));

    ride.recorder.setMuted(true);
    await ride.sendBpm(130, 10);
    await ride.sendBpm(140, 10);

    expect(tones).toEqual(['upperLimit']);
  });

  test('gives the pedal-assist advice again in the next ride', async () => {
    const { device, recorder, sendBpm } = await startTestRide();
    await sendBpm(130, 10);
    recorder.discardRide();

    recorder.startRide();
    await sendBpm(130, 10);

    expect(device.audioOutput.playedCues[1].text).toContain('pedal assist');
  });
});

describe.each([
  { action: 'a pause', silenceCues: (recorder) => recorder.pauseRide(), expectedKinds: ['paused'] },
  { action: 'muting', silenceCues: (recorder) => recorder.setMuted(true), expectedKinds: [] },
])('$action', ({ silenceCues, expectedKinds }) => {
  /** Queues the cue for `bpm` behind a 'warmUp' cue that ends only after `silenceCues`. */
  async function listCuesAfterSilencing(bpm) {
    const ride = await startTestRide({ profile: { upperLimitBpm: 135 } });
    let finishPlayback;
    const playback = new Promise((resolve) => (finishPlayback = resolve));
    jest.spyOn(ride.device.audioOutput, 'playCue').mockReturnValueOnce(playback);
    await ride.sendBpm(70, 6);
    await ride.sendBpm(bpm, 6);

    silenceCues(ride.recorder);
    finishPlayback();
    await ride.device.advanceTime(0);
    return ride.listCues().map(([, kind]) => kind);
  }

  test("drops a queued 'high' cue", async () => {
    expect(await listCuesAfterSilencing(130)).toEqual(expectedKinds);
  });

  test("keeps a queued 'upperLimit' cue", async () => {
    expect(await listCuesAfterSilencing(140)).toEqual(['upperLimit', ...expectedKinds]);
  });
});

describe('fixes', () => {
  /** Three steps of 25 m, between positions that are rounded to 1e-7 degrees. */
  const EXPECTED_BATCH_DISTANCE_M = 75.006;

  /** `emitFixes` takes the seconds, from the start, of fixes that move north at 5 m/s. */
  async function startRideWithoutFixes() {
    const ride = await startTestRide();
    const { clock, locationSource } = ride.device;
    const startMs = clock.getMonotonicMs();
    locationSource.speedMps = null;
    function emitFixes(...timesSec) {
      locationSource.emitFixes(
        timesSec.map((t) => ({ ...buildFix(t, t * 5), monotonicMs: startMs + t * 1000 })),
      );
    }
    return { ...ride, emitFixes };
  }

  test('splits a late batch at the pause that it spans', async () => {
    const ride = await startRideWithoutFixes();
    await ride.sendBpm(108, 10);
    ride.recorder.pauseRide();
    await ride.sendBpm(108, 10);
    ride.recorder.resumeRide();
    await ride.sendBpm(108, 10);

    ride.emitFixes(0, 5, 10, 15, 20, 25, 30);
    await ride.sendBpm(108, 1);

    expect(ride.getSnapshot().distanceM).toBeCloseTo(EXPECTED_BATCH_DISTANCE_M);
  });

  test('gives the distance of that batch when its fixes arrive singly', async () => {
    const ride = await startRideWithoutFixes();

    for (const t of [0, 5, 10, 15, 20, 25, 30]) {
      ride.emitFixes(t);
      if (t === 10) ride.recorder.pauseRide();
      if (t === 20) ride.recorder.resumeRide();
      await ride.sendBpm(108, 5);
    }

    expect(ride.getSnapshot().distanceM).toBeCloseTo(EXPECTED_BATCH_DISTANCE_M);
  });

  test('ignores a fix from before the start', async () => {
    const ride = await startRideWithoutFixes();

    ride.emitFixes(-2);
    await ride.sendBpm(108, 1);

    expect(ride.getSnapshot()).toMatchObject({ distanceM: null, speedMps: null });
  });

  test('checks the deadlines on a fix when no tick arrives', async () => {
    const ride = await startRideWithoutFixes();

    ride.device.clock.skipTime(10_000);
    ride.emitFixes(10);

    expect(ride.getSnapshot().status).toBe('noSignal');
  });
});

describe('readings at 4 Hz with jitter, and no ticks', () => {
  async function startRideWithFastStrap() {
    const device = await createConfiguredDevice();
    const connectionSpy = jest.spyOn(device.strapSource, 'openConnection');
    const ride = launchServices(device);
    ride.recorder.startRide();
    await device.advanceTime(0);
    const [request] = connectionSpy.mock.lastCall;
    request.onConnected();
    async function sendReadings(durationSec) {
      for (let index = 0; index < durationSec * 4; index++) {
        device.clock.skipTime(index % 2 === 0 ? 200 : 300);
        request.onReading({ bpm: 130, monotonicMs: device.clock.getMonotonicMs() });
        await device.advanceTime(0);
      }
    }
    return { ...ride, sendReadings };
  }

  test("plays 'high' 5 s after the first reading", async () => {
    const ride = await startRideWithFastStrap();

    await ride.sendReadings(10);

    expect(ride.listCues()).toEqual([[5.2, 'high']]);
  });

  test('counts each second once', async () => {
    const ride = await startRideWithFastStrap();

    await ride.sendReadings(10);

    expect(ride.device.rideRepository.findUnsavedRide().secInZone.z3).toBe(10);
  });

  test('publishes a snapshot every 1.5 s', async () => {
    const ride = await startRideWithFastStrap();
    const listener = jest.fn();
    ride.recorder.store.subscribe(listener);

    await ride.sendReadings(3);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
