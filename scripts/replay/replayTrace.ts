import type { CueKind } from '../../src/domain/cue';
import { createPersonalTarget } from '../../src/domain/personalRange';
import type { Ride } from '../../src/domain/ride';
import { createConfiguredDevice } from '../../test/testDevice';
import { launchServices } from '../../test/testRide';
import type { ReplayArguments } from './replayArguments';
import type { TraceRow } from './trace';

const REPORTED_CUE_KINDS: CueKind[] = [
  'low',
  'high',
  'inZone',
  'warmUp',
  'signalLost',
  'signalRestored',
];

interface ReplayResult extends Pick<Ride, 'distanceM' | 'avgHr' | 'maxHr' | 'secInTarget'> {
  durationSec: number;
  cues: { tSec: number; kind: CueKind }[];
}

/** Runs `rows` through the real services and database, and reads the saved ride back. */
export async function replayTrace(
  rows: TraceRow[],
  { targetBand, cueFrequency }: Omit<ReplayArguments, 'tracePath'>,
): Promise<ReplayResult> {
  const device = await createConfiguredDevice({
    profile: { ...createPersonalTarget(targetBand, 'doctor'), cueFrequency },
  });
  const { clock, locationSource } = device;
  const { recorder, sendBpm, listCues } = launchServices(device);
  locationSource.speedMps = null;

  // Each row takes the second that ends at its `tSec`.
  const launchSec = (rows[0]?.tSec ?? 0) - 1;
  let previousSec = launchSec;
  for (const { tSec, bpm, fix } of rows) {
    const pauseSec = tSec - previousSec - 1;
    if (pauseSec > 0) {
      recorder.pauseRide();
      clock.skipTime(pauseSec * 1000);
      recorder.resumeRide();
    }
    await sendBpm(bpm, 1);
    if (previousSec === launchSec) {
      recorder.startRide();
      await device.advanceTime(0);
    }
    if (fix) locationSource.emitFixes([{ ...fix, monotonicMs: clock.getMonotonicMs() }]);
    await device.advanceTime(0);
    previousSec = tSec;
  }
  recorder.endRide();
  recorder.saveRide('');

  const [ride] = device.rideRepository.listSavedRides();
  if (!ride) throw new Error('The database has no ride after saveRide');
  const { movingSec: durationSec, distanceM, avgHr, maxHr, secInTarget } = ride;
  const cues = listCues()
    .map(([elapsedSec, kind]) => ({ tSec: launchSec + elapsedSec, kind }))
    .filter((cue) => REPORTED_CUE_KINDS.includes(cue.kind));
  return {
    durationSec,
    distanceM: distanceM === null ? null : Math.round(distanceM),
    avgHr,
    maxHr,
    secInTarget,
    cues,
  };
}
