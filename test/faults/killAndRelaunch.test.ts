import fc from 'fast-check';
import countBy from 'lodash/countBy';
import pick from 'lodash/pick';
import { createTestDevice } from '../testDevice';
import { launchServices } from '../testRide';
import {
  ACTIVITIES,
  listKillPoints,
  RESTORED_SAMPLE_COUNT,
  segmentsArbitrary,
  type KillPoint,
} from './killPoints';

const SEED = 20270513;
const SCENARIO_COUNT = 25;
const KILLS_PER_SCENARIO = {
  riding: 6,
  paused: 3,
  summary: 2,
  saving: 2,
  healthSync: 3,
  deleting: 1,
  restoring: 3,
};
const ORPHAN_SAMPLES_SQL = `
  SELECT ride_key FROM hr_samples UNION SELECT ride_key FROM location_samples
  EXCEPT SELECT key FROM rides`;

function selectKillPoints(killPoints: KillPoint[], seed: number) {
  return ACTIVITIES.flatMap((activity) => {
    const candidates = killPoints.filter((killPoint) => killPoint.activity === activity);
    const length = KILLS_PER_SCENARIO[activity];
    const selection = fc.subarray(candidates, { minLength: length, maxLength: length });
    return fc.sample(selection, { seed, numRuns: 1, unbiased: true })[0];
  });
}

function findSnapshotAt({ snapshots }: KillPoint, epochMs: number) {
  return [...snapshots].findLast(([publishedAtMs]) => publishedAtMs <= epochMs)[1];
}

/** Relaunches, then continues, ends and saves an interrupted ride. */
async function relaunchAt(killPoint: KillPoint) {
  const device = await createTestDevice(killPoint);
  device.healthStore.savedWorkouts = killPoint.savedWorkouts;
  const { recorder, getSnapshot } = launchServices(device);
  const recoveredRide = recorder.store.getState().ride;
  recorder.continueRide();
  const continuedSnapshot = recoveredRide && getSnapshot();
  recorder.endRide();
  recorder.saveRide('');
  await device.advanceTime(0);

  const { client, healthStore, rideRepository } = device;
  const savedRides = rideRepository.listSavedRides();
  const outcome = {
    activity: killPoint.activity,
    lastSnapshot: findSnapshotAt(killPoint, killPoint.epochMs),
    flushedSnapshot: recoveredRide && findSnapshotAt(killPoint, recoveredRide.endedAtMs),
    recoveredRide,
    continuedSnapshot,
    recordedRides: savedRides.filter(({ id }) => !['old', 'a', 'b'].includes(id)),
    restoredSampleCounts: savedRides
      .filter(({ id }) => ['a', 'b'].includes(id))
      .map(({ id }) => rideRepository.listHrSamples(id).length),
    workoutCount: healthStore.savedWorkouts.length,
    orphanSamples: client.exec(ORPHAN_SAMPLES_SQL),
  };
  client.close();
  return outcome;
}

const outcomes: Awaited<ReturnType<typeof relaunchAt>>[] = [];

beforeAll(async () => {
  const scenarios = fc.sample(segmentsArbitrary, {
    seed: SEED,
    numRuns: SCENARIO_COUNT,
    unbiased: true,
  });
  for (const [scenarioIndex, segments] of scenarios.entries()) {
    const killPoints = selectKillPoints(await listKillPoints(segments), SEED + scenarioIndex);
    for (const killPoint of killPoints) outcomes.push(await relaunchAt(killPoint));
  }
});

function listRecoveries() {
  return outcomes.filter(({ recoveredRide }) => recoveredRide);
}

test('covers 500 kills across every activity', () => {
  expect(countBy(outcomes, 'activity')).toEqual({
    riding: 150,
    paused: 75,
    summary: 50,
    saving: 50,
    healthSync: 75,
    deleting: 25,
    restoring: 75,
  });
});

test('ends with exactly one copy of the recorded ride', () => {
  expect(new Set(outcomes.map(({ recordedRides }) => recordedRides.length))).toEqual(new Set([1]));
});

test('loses at most 10 s of ride time', () => {
  const lostSec = outcomes.map(
    ({ lastSnapshot, recordedRides: [ride] }) => lastSnapshot.movingSec - ride.movingSec,
  );

  expect(Math.max(...lostSec)).toBeLessThanOrEqual(10);
});

test('recovers the live durations of the last flush', () => {
  for (const { recoveredRide, flushedSnapshot } of listRecoveries()) {
    const { movingSec, secInTarget } = flushedSnapshot;
    expect(recoveredRide).toMatchObject({ movingSec, secInTarget });
  }
  expect.assertions(300);
});

test('recomputes the flushed totals from the stored samples', () => {
  for (const { recoveredRide, continuedSnapshot } of listRecoveries()) {
    expect(continuedSnapshot).toMatchObject(
      pick(recoveredRide, 'movingSec', 'secInTarget', 'distanceM'),
    );
  }
  expect.assertions(300);
});

test('leaves no sample without its ride', () => {
  expect(outcomes.flatMap(({ orphanSamples }) => orphanSamples)).toEqual([]);
});

test('leaves no restored ride without its samples', () => {
  const sampleCounts = outcomes.flatMap(({ restoredSampleCounts }) => restoredSampleCounts);

  expect(new Set(sampleCounts)).toEqual(new Set([RESTORED_SAMPLE_COUNT]));
});

test('ends with exactly one workout in the health store', () => {
  expect(new Set(outcomes.map(({ workoutCount }) => workoutCount))).toEqual(new Set([1]));
});
