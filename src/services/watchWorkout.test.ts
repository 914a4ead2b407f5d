import { TEST_STRAP } from '../../test/builders';
import { startTestRide } from '../../test/testRide';
import { WATCH_SENSOR } from '../domain/sensor';

async function startRide(sensor = WATCH_SENSOR) {
  const ride = await startTestRide({ platform: 'ios', sensor });
  const { connection, source } = ride.device.watch;

  async function sendWatchBpm(bpm: number | null, durationSec: number) {
    source.setBpm(bpm);
    await ride.device.advanceTime(durationSec);
  }

  return { ...ride, watch: connection, sendWatchBpm };
}

describe('workout', () => {
  test('starts with a ride on the watch', async () => {
    const { watch } = await startRide();

    expect(watch.isWorkoutRunning).toBe(true);
  });

  test('keeps running during a pause', async () => {
    const { recorder, watch } = await startRide();

    recorder.pauseRide();

    expect(watch.isWorkoutRunning).toBe(true);
  });

  test('stops when the ride ends', async () => {
    const { recorder, watch } = await startRide();

    recorder.endRide();

    expect(watch.isWorkoutRunning).toBe(false);
  });

  test('starts again when the ride continues', async () => {
    const { recorder, watch } = await startRide();
    recorder.endRide();

    recorder.continueRide();

    expect(watch.isWorkoutRunning).toBe(true);
  });

  test('stops when the rider switches to a strap', async () => {
    const { services, watch, sendBpm } = await startRide();

    services.sensorConnection.pairSensor(TEST_STRAP);
    await sendBpm(108, 1);

    expect(watch.isWorkoutRunning).toBe(false);
  });

  test.each(['saveRide', 'discardRide'])('stops on %s after a process kill', async (command) => {
    const ride = await startRide();
    await ride.sendWatchBpm(108, 70);
    const { device, recorder } = await ride.relaunchProcess();
    device.watch.connection.isWorkoutRunning = true;

    recorder[command]('');

    expect(device.watch.connection.isWorkoutRunning).toBe(false);
  });
});

describe('messages', () => {
  test('sends a new status without waiting for the interval', async () => {
    const { recorder, watch } = await startRide();

    recorder.pauseRide();

    expect(watch.sentStatuses).toEqual([
      { state: 'none', title: 'Reading' },
      { state: 'none', title: 'Paused' },
    ]);
  });

  test('repeats an unchanged status every 5 s', async () => {
    const { recorder, watch, sendWatchBpm } = await startRide();
    recorder.pauseRide();
    watch.sentStatuses = [];

    await sendWatchBpm(null, 60);

    expect(watch.sentStatuses).toHaveLength(12);
  });

  test('forwards each cue', async () => {
    const { watch, sendWatchBpm } = await startRide();

    await sendWatchBpm(130, 10);
    await sendWatchBpm(108, 10);

    expect(watch.sentCues).toEqual(['high', 'inZone']);
  });

  test('sends nothing during a ride on a strap', async () => {
    const { watch, sendBpm } = await startRide(TEST_STRAP);

    await sendBpm(130, 10);

    expect(watch).toMatchObject({ isWorkoutRunning: false, sentStatuses: [], sentCues: [] });
  });

  test('sends nothing after a switch to a strap', async () => {
    const { services, watch, sendBpm } = await startRide();
    services.sensorConnection.pairSensor(TEST_STRAP);
    watch.sentStatuses = [];

    await sendBpm(130, 10);

    expect(watch).toMatchObject({ sentStatuses: [], sentCues: [] });
  });

  test.each([
    [9, 'inZone'],
    [10, 'noSignal'],
  ])(
    "%i s after the last message the ride has status '%s'",
    async (durationSec, expectedStatus) => {
      const { getSnapshot, sendWatchBpm } = await startRide();
      await sendWatchBpm(108, 8);

      await sendWatchBpm(null, durationSec);

      expect(getSnapshot().status).toBe(expectedStatus);
    },
  );
});
