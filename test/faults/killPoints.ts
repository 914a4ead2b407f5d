import fc from 'fast-check';
import type { RideSnapshot } from '../../src/domain/activeRide';
import type { HealthWorkout } from '../../src/ports/HealthStore';
import { createBackup } from '../backups';
import { buildHrSamples, buildLocationSamples, buildRide } from '../builders';
import { createConfiguredDevice, type TestDevice } from '../testDevice';
import { launchServices } from '../testRide';

export const ACTIVITIES = [
  'riding',
  'paused',
  'summary',
  'saving',
  'healthSync',
  'deleting',
  'restoring',
] as const;
export const RESTORED_SAMPLE_COUNT = 3;

/** Everything that survives a kill at one instant, and what the rider had seen by then. */
export interface KillPoint {
  activity: (typeof ACTIVITIES)[number];
  epochMs: number;
  databaseBytes: Uint8Array;
  savedWorkouts: HealthWorkout[];
  /** The last snapshot of each second, keyed by epoch time. */
  snapshots: Map<number, RideSnapshot>;
}

const segmentArbitrary = fc.record({
  bpm: fc.option(fc.integer({ min: 85, max: 135 })),
  ridingSec: fc.integer({ min: 6, max: 45 }),
  pausedSec: fc.integer({ min: 2, max: 15 }),
});
export const segmentsArbitrary = fc.array(segmentArbitrary, { minLength: 1, maxLength: 3 });

/** Calls `listener` before each statement outside a transaction. SQLite rolls back a kill inside one. */
function subscribeToStatements({ client }: TestDevice, listener: () => void) {
  const prepareStatement = client.prepare.bind(client);
  let isInTransaction = false;
  client.prepare = (source) => {
    if (!isInTransaction && !source.startsWith('PRAGMA')) listener();
    if (/^(begin|commit|rollback)$/.test(source)) isInTransaction = source === 'begin';
    return prepareStatement(source);
  };
}

/** Records and saves a ride, deletes the ride 'old', and restores the rides 'a' and 'b'. */
export async function listKillPoints(segments): Promise<KillPoint[]> {
  const device = await createConfiguredDevice({ profile: { healthSaveOn: true } });
  device.rideRepository.insertRide(buildRide({ id: 'old' }), {
    hrSamples: buildHrSamples({ durationSec: 5 }),
    locationSamples: buildLocationSamples({ durationSec: 5 }),
  });
  const rides = [buildRide({ id: 'a' }), buildRide({ id: 'b' })];
  const content = await createBackup({ rides, sampledSec: RESTORED_SAMPLE_COUNT });
  device.backupStorage.fileToPick = { name: 'rides.backup', content };

  const { recorder, sendBpm, services } = launchServices(device);
  const killPoints: KillPoint[] = [];
  const snapshots: KillPoint['snapshots'] = new Map();
  let activity: KillPoint['activity'] = 'riding';

  function addKillPoint() {
    const savedWorkouts = [...device.healthStore.savedWorkouts];
    killPoints.push({
      activity,
      epochMs: device.clock.getEpochMs(),
      databaseBytes: device.exportBytes(),
      savedWorkouts,
      snapshots,
    });
  }

  recorder.store.subscribe((state) => {
    if (state.phase === 'recording') snapshots.set(device.clock.getEpochMs(), state.snapshot);
  });
  recorder.startRide();
  device.clock.subscribeToTicks(addKillPoint);
  subscribeToStatements(device, addKillPoint);

  for (const { bpm, ridingSec, pausedSec } of segments) {
    activity = 'riding';
    recorder.resumeRide();
    await sendBpm(bpm, ridingSec);
    activity = 'paused';
    recorder.pauseRide();
    await sendBpm(bpm, pausedSec);
  }
  activity = 'summary';
  recorder.endRide();
  recorder.saveNoteDraft('River loop');
  await device.advanceTime(2);
  activity = 'saving';
  recorder.saveRide('River loop');
  addKillPoint();
  activity = 'healthSync';
  await device.advanceTime(1);
  activity = 'deleting';
  services.rideHistory.deleteRide('old');
  addKillPoint();
  activity = 'restoring';
  await services.backupRestore.pickBackup();
  await services.backupRestore.restoreBackup({ includesProfile: false });
  addKillPoint();
  return killPoints;
}
