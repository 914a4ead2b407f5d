import { createConfiguredDevice } from '../../../test/testDevice';
import { launchServices, startTestRide } from '../../../test/testRide';
import { calculateZoneBands } from '../../domain/zones';

async function endTestRide(options) {
  const ride = await startTestRide(options);
  await ride.sendBpm(108, 20);
  ride.recorder.endRide();
  return ride;
}

describe('startRide', () => {
  test('inserts the ride with its own date, zones and goal', async () => {
    const epochMs = Date.parse('2027-05-13T23:30:00Z');

    const { device } = await startTestRide({ epochMs, utcOffsetMin: 120 });

    expect(device.rideRepository.findUnsavedRide()).toMatchObject({
      status: 'recording',
      startedAtMs: epochMs,
      localDate: '2027-05-14',
      utcOffsetMin: 120,
      zoneBands: calculateZoneBands(166),
      targetZoneAtRide: 2,
      dailyGoalMin: 20,
    });
  });

  test('sets the first state 5 s after the start when the strap is already sending', async () => {
    const ride = launchServices(await createConfiguredDevice());
    await ride.sendBpm(130, 1);

    ride.recorder.startRide();
    await ride.sendBpm(130, 5);

    expect(ride.getSnapshot().status).toBe('high');
  });

  test('ignores a reading from 3 s before the start', async () => {
    const ride = launchServices(await createConfiguredDevice());
    await ride.sendBpm(130, 1);
    await ride.sendBpm(null, 3);

    ride.recorder.startRide();

    expect(ride.getSnapshot()).toMatchObject({ status: 'reading', bpm: null });
  });

  test('keeps the running ride on a second call', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(108, 3);

    ride.recorder.startRide();

    expect(ride.getSnapshot().movingSec).toBe(3);
  });

  test('starts unmuted after a muted ride', async () => {
    const ride = await startTestRide();
    ride.recorder.setMuted(true);
    ride.recorder.discardRide();

    ride.recorder.startRide();

    expect(ride.getSnapshot().isMuted).toBe(false);
  });
});

describe('pauseRide', () => {
  test('records one pause when pause and resume are each called twice', async () => {
    const ride = await startTestRide();

    for (const command of ['pauseRide', 'pauseRide', 'resumeRide', 'resumeRide', 'endRide']) {
      await ride.sendBpm(108, 3);
      ride.recorder[command]();
    }

    expect(ride.getStoppedRide().pauses).toEqual([{ startSec: 3, endSec: 9 }]);
  });

  test('closes the pause when the ride ends in it', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(108, 3);
    ride.recorder.pauseRide();
    await ride.sendBpm(108, 4);

    ride.recorder.endRide();

    expect(ride.getStoppedRide().pauses).toEqual([{ startSec: 3, endSec: 7 }]);
  });
});

describe('continueRide', () => {
  test('records the time on Summary as a pause', async () => {
    const ride = await endTestRide();
    await ride.sendBpm(108, 15);

    ride.recorder.continueRide();
    await ride.sendBpm(108, 10);
    ride.recorder.endRide();

    expect(ride.getStoppedRide()).toMatchObject({
      movingSec: 30,
      pauses: [{ startSec: 20, endSec: 35 }],
    });
  });

  test("plays 'resumed'", async () => {
    const ride = await endTestRide();

    ride.recorder.continueRide();
    await ride.sendBpm(108, 10);

    expect(ride.listCues()).toEqual([[20, 'resumed']]);
  });

  test('accepts a ride that ended 30 minutes into a pause', async () => {
    const ride = await startTestRide();
    ride.recorder.pauseRide();
    ride.device.clock.skipTime(30 * 60_000);
    ride.recorder.endRide();

    ride.recorder.continueRide();

    expect(ride.recorder.store.getState().phase).toBe('recording');
  });

  test('does nothing 30 minutes after the end', async () => {
    const ride = await endTestRide();
    ride.device.clock.skipTime(30 * 60_000);

    ride.recorder.continueRide();

    expect(ride.recorder.store.getState()).toMatchObject({ phase: 'ended', canContinue: false });
  });
});

describe('saveRide', () => {
  test('saves the ride with its trimmed note', async () => {
    const { device, recorder } = await endTestRide();

    recorder.saveRide('  Windy ');

    expect(device.rideRepository.listSavedRides()).toMatchObject([
      { movingSec: 20, note: 'Windy', healthSyncState: 'off' },
    ]);
  });

  test("sets healthSyncState to 'pending' when health saving is on", async () => {
    const { device, recorder } = await endTestRide({ profile: { healthSaveOn: true } });

    recorder.saveRide('');

    expect(device.rideRepository.listSavedRides()).toMatchObject([{ healthSyncState: 'pending' }]);
  });

  test('notifies the history and the listeners once when called twice', async () => {
    const { recorder, services } = await endTestRide();
    const events = [];
    services.rideHistory.store.subscribe(() => events.push('history'));
    recorder.subscribeToSavedRides(() => events.push('saved'));

    recorder.saveRide('');
    recorder.saveRide('');

    expect(events).toEqual(['history', 'saved']);
  });

  test('throws and keeps the ride when the write fails', async () => {
    const { device, recorder } = await endTestRide();
    device.setDiskFull(true);

    expect(() => recorder.saveRide('')).toThrow();

    expect(recorder.store.getState()).toMatchObject({ phase: 'ended', ride: { status: 'ended' } });
  });

  test('does nothing while recording', async () => {
    const { device, recorder } = await startTestRide();

    recorder.saveRide('');

    expect(device.rideRepository.listSavedRides()).toEqual([]);
  });
});

describe('saveNoteDraft', () => {
  test('keeps the draft in memory when the write fails', async () => {
    const ride = await endTestRide();
    ride.device.setDiskFull(true);

    ride.recorder.saveNoteDraft('Windy');

    expect(ride.getStoppedRide().note).toBe('Windy');
  });

  test('stores the first 2,000 characters of a longer draft', async () => {
    const ride = await endTestRide();

    ride.recorder.saveNoteDraft('a'.repeat(2001));

    expect(ride.getStoppedRide().note).toHaveLength(2000);
  });
});

describe('discardRide', () => {
  test('deletes a recording ride, and no later flush inserts it again', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(108, 15);

    ride.recorder.discardRide();
    await ride.sendBpm(108, 15);

    expect(ride.device.rideRepository.findUnsavedRide()).toBeNull();
  });

  test('throws and keeps the ride when the write fails', async () => {
    const { device, recorder } = await endTestRide();
    device.setDiskFull(true);

    expect(recorder.discardRide).toThrow();

    expect(recorder.store.getState().phase).toBe('ended');
  });
});
