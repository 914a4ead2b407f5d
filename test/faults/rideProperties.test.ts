import fc from 'fast-check';
import sum from 'lodash/sum';
import { createRecording } from '../../src/domain/recording/recording';
import { toRideSec } from '../../src/domain/ride';
import { createConfiguredDevice } from '../testDevice';
import { launchServices } from '../testRide';
import { runStep, stepsArbitrary } from './rideSteps';

const profileArbitrary = fc.record({
  cueFrequency: fc.constantFrom('standard', 'reduced'),
  upperLimitBpm: fc.constantFrom(null, 116, 135),
  takesHrMedication: fc.boolean(),
});

/** Calls `assertProperty` with an idle recorder and random steps, for each of the seeded runs. */
function checkProperty(assertProperty) {
  const property = fc.asyncProperty(profileArbitrary, stepsArbitrary, async (profile, steps) => {
    const device = await createConfiguredDevice({ profile });
    await assertProperty(launchServices(device), steps);
    device.client.close();
  });
  return fc.assert(property, { seed: 20270513, numRuns: 30 });
}

/** Starts a ride, runs `steps`, saves the ride and returns it as stored. */
async function recordRide(ride, steps, inspectStep = () => {}) {
  ride.recorder.startRide();
  for (const step of steps) {
    await runStep(ride, step);
    await inspectStep(step);
  }
  ride.device.setDiskFull(false);
  ride.recorder.endRide();
  ride.recorder.saveRide('');
  await ride.device.advanceTime(0);
  return ride.device.rideRepository.listSavedRides()[0];
}

test('saves exactly one ride, without an exception', () =>
  checkProperty(async (ride, steps) => {
    await recordRide(ride, steps);

    expect(ride.device.rideRepository.countSavedRides()).toBe(1);
  }));

test('keeps the totals by state and by zone within the ride time', () =>
  checkProperty(async (ride, steps) => {
    const saved = await recordRide(ride, steps);

    const stateTotalSec = saved.secLow + saved.secInTarget + saved.secHigh;
    const zoneTotalSec = saved.secBelowZones + sum(Object.values(saved.secInZone));
    expect(Math.max(stateTotalSec, zoneTotalSec)).toBeLessThanOrEqual(saved.movingSec);
  }));

test('divides the time from start to end into ride time and pauses', () =>
  checkProperty(async (ride, steps) => {
    const { startedAtMs, endedAtMs, movingSec, pauses } = await recordRide(ride, steps);

    const pausedSec = sum(pauses.map((pause) => pause.endSec - pause.startSec));
    expect(movingSec + pausedSec).toBe(toRideSec(endedAtMs - startedAtMs));
  }));

test('reproduces the live totals from the stored samples', () =>
  checkProperty(async (ride, steps) => {
    const saved = await recordRide(ride, steps);

    const totals = createRecording(saved, {
      hrSamples: ride.device.rideRepository.listHrSamples(saved.id),
      locationSamples: ride.device.rideRepository.listLocationSamples(saved.id),
    }).getTotals(toRideSec(saved.endedAtMs - saved.startedAtMs));

    expect(saved).toMatchObject(totals);
  }));

test('plays no zone or signal cue while paused', () =>
  checkProperty(async (ride, steps) => {
    const allowedKinds = ['paused', 'movingWhilePaused', 'upperLimit'];
    const kindsWhilePaused = [];

    await recordRide(ride, steps, async () => {
      await ride.device.advanceTime(0);
      const kinds = ride.device.audioOutput.playedCues.splice(0).map((cue) => cue.kind);
      if (ride.recorder.store.getState().snapshot?.isPaused) kindsWhilePaused.push(...kinds);
    });

    expect(kindsWhilePaused.filter((kind) => !allowedKinds.includes(kind))).toEqual([]);
  }));

test("ends each 5 s of riding above the band's margin with a high cue as the last cue", () =>
  checkProperty(async (ride, steps) => {
    const lastKinds = [];
    const readings = [];
    ride.services.sensorConnection.subscribeToReadings((reading) => readings.push(reading));

    await recordRide(ride, steps, ({ bpm }) => {
      const isRiding = ride.recorder.store.getState().snapshot?.isPaused === false;
      const isHighEpisode = readings.splice(0).length > 5 && bpm > 119;
      if (isRiding && isHighEpisode) lastKinds.push(ride.listCues().at(-1)?.[1] ?? 'none');
    });

    expect(lastKinds.filter((kind) => kind !== 'high' && kind !== 'upperLimit')).toEqual([]);
  }));

test('releases every resource and tick subscription', () =>
  checkProperty(async (ride, steps) => {
    const idleListenerCount = ride.device.clock.getTickListenerCount();

    await recordRide(ride, [...steps, { type: 'setInForeground', value: true }]);

    expect(ride.listHeldResources()).toEqual([]);
    expect(ride.device.clock.getTickListenerCount()).toBe(idleListenerCount);
  }));
