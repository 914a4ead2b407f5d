import { TEST_EPOCH_MS } from '../../../test/builders';
import { createConfiguredDevice } from '../../../test/testDevice';
import { launchServices, startTestRide } from '../../../test/testRide';

function countStoredSamples({ device: { rideRepository } }) {
  return rideRepository.listHrSamples(rideRepository.findUnsavedRide().id).length;
}

async function startRideOnFullDisk() {
  const ride = launchServices(await createConfiguredDevice());
  ride.device.setDiskFull(true);
  ride.recorder.startRide();
  return ride;
}

describe('flush', () => {
  test('stores the samples every 10 s', async () => {
    const ride = await startTestRide();

    await ride.sendBpm(108, 29);

    expect(countStoredSamples(ride)).toBe(20);
  });

  test.each([
    ['pause', ({ recorder }) => recorder.pauseRide()],
    ['end', ({ recorder }) => recorder.endRide()],
    ['backgrounding', ({ device }) => device.appLifecycle.setInForeground(false)],
  ])('stores the samples on %s', async (_event, triggerEvent) => {
    const ride = await startTestRide();
    await ride.sendBpm(108, 7);

    triggerEvent(ride);

    expect(countStoredSamples(ride)).toBe(7);
  });

  test('uses 6 transactions per riding minute', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(108, 1);
    const transactionSpy = jest.spyOn(ride.device.database, 'transaction');

    await ride.sendBpm(108, 60);

    expect(transactionSpy).toHaveBeenCalledTimes(6);
  });
});

describe('full disk', () => {
  test('sets hasStorageError when the insert at the start fails', async () => {
    const ride = await startRideOnFullDisk();

    expect(ride.getSnapshot().hasStorageError).toBe(true);
  });

  test('keeps coaching', async () => {
    const ride = await startRideOnFullDisk();

    await ride.sendBpm(130, 30);

    expect(ride.listCues()).toEqual([[6, 'high']]);
  });

  async function recoverFromFullDisk() {
    const ride = await startRideOnFullDisk();
    await ride.sendBpm(108, 25);
    ride.device.setDiskFull(false);
    await ride.sendBpm(108, 5);
    return ride;
  }

  test('stores every buffered sample once a write succeeds', async () => {
    const ride = await recoverFromFullDisk();

    expect(countStoredSamples(ride)).toBe(30);
  });

  test('clears hasStorageError once a write succeeds', async () => {
    const ride = await recoverFromFullDisk();

    expect(ride.getSnapshot().hasStorageError).toBe(false);
  });

  test('saves a ride of which no write had succeeded', async () => {
    const { device, recorder, sendBpm } = await startRideOnFullDisk();
    await sendBpm(108, 25);
    recorder.endRide();

    device.setDiskFull(false);
    recorder.saveRide('');

    expect(device.rideRepository.listSavedRides()).toMatchObject([{ movingSec: 25, avgHr: 108 }]);
  });

  test('discards a ride of which no write had succeeded', async () => {
    const { recorder } = await startRideOnFullDisk();

    recorder.discardRide();

    expect(recorder.store.getState()).toEqual({ phase: 'idle' });
  });
});

describe('time', () => {
  test('ignores a change of the wall clock and the time zone', async () => {
    const ride = await startTestRide();

    ride.device.clock.setEpochMs(TEST_EPOCH_MS - 86_400_000);
    ride.device.clock.setUtcOffsetMin(-480);
    await ride.sendBpm(108, 20);
    ride.recorder.endRide();

    expect(ride.getStoppedRide()).toMatchObject({
      movingSec: 20,
      endedAtMs: TEST_EPOCH_MS + 20_000,
      localDate: '2027-05-13',
      utcOffsetMin: 0,
    });
  });

  test('counts the time of skipped ticks', async () => {
    const ride = await startTestRide();

    ride.device.clock.skipTime(59_000);
    await ride.sendBpm(108, 1);

    expect(ride.getSnapshot().movingSec).toBe(60);
  });
});

describe('recovery', () => {
  async function interruptRide({ downtimeSec }) {
    const ride = await startTestRide();
    await ride.sendBpm(108, 39);
    return ride.relaunchProcess({ downtimeSec });
  }

  test('offers the ride with the totals of its last flush', async () => {
    const { recorder } = await interruptRide({ downtimeSec: 0 });

    expect(recorder.store.getState()).toMatchObject({
      phase: 'interrupted',
      ride: { movingSec: 30, secInTarget: 24, avgHr: 108 },
    });
  });

  test.each([
    [true, 1799],
    [false, 1800],
  ])('sets canContinue to %s %i s after the last stored sample', async (canContinue, ageSec) => {
    const { recorder } = await interruptRide({ downtimeSec: ageSec - 9 });

    expect(recorder.store.getState()).toMatchObject({ canContinue });
  });

  test('sets canContinue to false after a kill 30 minutes into a pause', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(108, 10);
    ride.recorder.pauseRide();
    await ride.sendBpm(108, 1800);

    const { recorder } = await ride.relaunchProcess();

    expect(recorder.store.getState()).toMatchObject({ canContinue: false });
  });

  test('sets canContinue to true after 30 minutes with only location samples', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(null, 1800);

    const { recorder } = await ride.relaunchProcess();

    expect(recorder.store.getState()).toMatchObject({ canContinue: true });
  });

  test('continues the totals, with the gap as a pause', async () => {
    const ride = await interruptRide({ downtimeSec: 61 });

    ride.recorder.continueRide();
    await ride.sendBpm(108, 20);
    ride.recorder.endRide();

    expect(ride.getStoppedRide()).toMatchObject({
      movingSec: 50,
      secInTarget: 38,
      pauses: [{ startSec: 30, endSec: 100 }],
    });
  });

  test('continues after the wall clock was set back', async () => {
    const ride = await interruptRide({ downtimeSec: -3600 });

    ride.recorder.continueRide();
    await ride.sendBpm(108, 10);

    expect(countStoredSamples(ride)).toBe(40);
  });

  test('saves the ride without the downtime', async () => {
    const { device, recorder } = await interruptRide({ downtimeSec: 7200 });

    recorder.saveRide('');

    expect(device.rideRepository.listSavedRides()).toMatchObject([
      { movingSec: 30, endedAtMs: TEST_EPOCH_MS + 30_000, pauses: [] },
    ]);
  });

  test('keeps the whole ride and its note after a kill on Summary', async () => {
    const ride = await startTestRide();
    await ride.sendBpm(108, 39);
    ride.recorder.endRide();
    ride.recorder.saveNoteDraft('Windy');

    const relaunched = await ride.relaunchProcess();

    expect(relaunched.getStoppedRide()).toMatchObject({ movingSec: 39, note: 'Windy' });
  });
});
