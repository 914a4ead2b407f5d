import isEqual from 'lodash/isEqual';
import type { RideSnapshot } from '../../domain/activeRide';
import type { Unsubscribe } from '../../domain/emitter';
import { getRideStatus, type RideConditions } from '../../domain/rideConditions';
import type { LocationFix } from '../../ports/LocationSource';
import type { Ports } from '../../ports/Ports';
import type { CuePlayer } from '../cuePlayer';
import type { RiderProfile } from '../riderProfile';
import type { SensorConnection } from '../sensorConnection';
import { createDailyGoal, type DailyGoalDependencies } from './dailyGoal';
import { createRideCoach } from './rideCoach';
import type { RideResources } from './rideResources';
import type { UnsavedRide } from './unsavedRide';

/** Readings and fixes publish a snapshot only when ticks have been missing for this long. */
const MAX_SNAPSHOT_AGE_MS = 1500;

/** Connects a ride to the device, from Start or Continue until End or Discard. */
export interface RideSession {
  /** `currentBpm` is the sensor's latest reading, or null when that is stale. */
  startSession(currentBpm: number | null): void;
  pauseSession(): void;
  resumeSession(): void;
  stopSession(): void;
  refreshSnapshot(): void;
}

export type RideSessionDependencies = DailyGoalDependencies &
  Pick<Ports, 'appLifecycle' | 'backgroundSession' | 'clock'> & {
    cuePlayer: CuePlayer;
    riderProfile: RiderProfile;
    sensorConnection: SensorConnection;
  };

interface SessionOptions {
  unsavedRide: UnsavedRide;
  resources: RideResources;
  isMuted: () => boolean;
  onSnapshot: (snapshot: RideSnapshot) => void;
}

export function createRideSession(
  dependencies: RideSessionDependencies,
  { unsavedRide, resources, isMuted, onSnapshot }: SessionOptions,
): RideSession {
  const { appLifecycle, backgroundSession, clock, cuePlayer, sensorConnection } = dependencies;
  const { getProfile } = dependencies.riderProfile;
  const { zoneBands, targetZoneAtRide } = unsavedRide.getRide();
  const dailyGoal = createDailyGoal(dependencies, unsavedRide.getRide());
  const coach = createRideCoach({ unsavedRide, dailyGoal, getProfile, isMuted });
  let subscriptions: Unsubscribe[] = [];
  let lastSnapshot: RideSnapshot | null = null;
  let snapshotExpiresAtMs = 0;
  let isStopped = false;

  function advanceClock(): RideConditions {
    const { conditions, cueKind } = coach.advanceClock();
    const { secInTarget } = conditions.totals;
    if (cueKind) cuePlayer.playCue({ kind: cueKind, bpm: conditions.heartRate.bpm, secInTarget });
    dailyGoal.notifyIfMet(secInTarget);
    if (unsavedRide.isFlushDue()) unsavedRide.flushSamples('recording');
    return conditions;
  }

  function publishSnapshot(conditions: RideConditions): void {
    const snapshot: RideSnapshot = {
      isPaused: conditions.isPaused,
      status: getRideStatus(conditions),
      bpm: conditions.heartRate.bpm,
      zoneBands,
      targetZone: targetZoneAtRide,
      movingSec: conditions.totals.movingSec,
      secInTarget: conditions.totals.secInTarget,
      secToGoal: conditions.secToGoal,
      speedMps: conditions.motion.speedMps,
      distanceM: conditions.totals.distanceM,
      isMuted: conditions.isMuted,
      hasStorageError: unsavedRide.hasStorageError(),
      hasAudioError: cuePlayer.hasAudioError(),
      ...resources.getStatus(),
    };
    snapshotExpiresAtMs = conditions.nowMs + MAX_SNAPSHOT_AGE_MS;
    if (isEqual(snapshot, lastSnapshot)) return;
    if (snapshot.status === 'noSignal' && lastSnapshot?.status !== 'noSignal') {
      backgroundSession.cancelSignalLostFallback();
    }
    lastSnapshot = snapshot;
    onSnapshot(snapshot);
  }

  function refreshSnapshot(): void {
    publishSnapshot(advanceClock());
  }

  /** A new status shows together with its cue. Every other change waits for the next tick. */
  function advanceAfterSample(): void {
    const conditions = advanceClock();
    const isNewStatus = getRideStatus(conditions) !== lastSnapshot?.status;
    if (isNewStatus || conditions.nowMs >= snapshotExpiresAtMs) publishSnapshot(conditions);
  }

  function handleReading(bpm: number): void {
    coach.addReading(bpm);
    if (!unsavedRide.getRecording().isPaused()) {
      backgroundSession.extendSession({ isAudible: getProfile().audioOn && !isMuted() });
    }
    advanceAfterSample();
  }

  function handleFixes(fixes: LocationFix[]): void {
    // Location updates stop asynchronously.
    if (isStopped) return;
    fixes.forEach(coach.addFix);
    advanceAfterSample();
  }

  function handleForegroundChange(isInForeground: boolean): void {
    if (!isInForeground) unsavedRide.flushSamples('recording');
    refreshSnapshot();
  }

  return {
    refreshSnapshot,

    startSession(currentBpm) {
      sensorConnection.setRiding(true);
      cuePlayer.openSession();
      resources.acquireResources(handleFixes);
      subscriptions = [
        clock.subscribeToTicks(refreshSnapshot),
        sensorConnection.subscribeToReadings(({ bpm }) => handleReading(bpm)),
        appLifecycle.subscribeToForeground(handleForegroundChange),
      ];
      // The time between End and Continue is a pause.
      coach.endPause();
      if (currentBpm !== null) coach.addReading(currentBpm);
      unsavedRide.flushSamples('recording');
      refreshSnapshot();
    },

    pauseSession() {
      coach.startPause();
      cuePlayer.dropQueuedCues();
      backgroundSession.cancelSignalLostFallback();
      unsavedRide.flushSamples('recording');
      refreshSnapshot();
    },

    resumeSession() {
      coach.endPause();
      refreshSnapshot();
    },

    stopSession() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resources.releaseResources();
      cuePlayer.closeSession();
      sensorConnection.setRiding(false);
    },
  };
}
