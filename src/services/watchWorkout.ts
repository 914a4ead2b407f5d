import type { Unsubscribe } from '../domain/emitter';
import { RIDE_STATUS_DISPLAYS, type RideStatus } from '../domain/rideStatus';
import type { Ports, WatchPorts } from '../ports/Ports';
import type { CuePlayer } from './cuePlayer';
import type { RideRecorder } from './ride/rideRecorder';
import type { SensorConnection } from './sensorConnection';

/** The watch app hides a status after 12 s, and ends its workout after 10 minutes without one. */
const STATUS_INTERVAL_MS = 5000;

/** Runs the watch's workout while a ride is recorded from the watch, and mirrors the ride to it. */
export interface WatchWorkout {
  /** Stops a workout that was started on the watch or in setup, unless a ride is using it. */
  stopUnusedWorkout(): void;
}

type Dependencies = Pick<Ports, 'clock'> & {
  cuePlayer: CuePlayer;
  rideRecorder: RideRecorder;
  sensorConnection: SensorConnection;
  watch: WatchPorts;
};

export function createWatchWorkout(dependencies: Dependencies): WatchWorkout {
  const { clock, cuePlayer, rideRecorder, sensorConnection } = dependencies;
  const { connection } = dependencies.watch;
  /** Null unless a ride is using the workout. */
  let subscriptions: Unsubscribe[] | null = null;
  let sentStatus: RideStatus | null = null;
  let resendAtMs = 0;

  function isWatchPreferred(): boolean {
    return sensorConnection.store.getState().sensor?.kind === 'watch';
  }

  function sendStatusIfDue(): void {
    const ride = rideRecorder.store.getState();
    if (ride.phase !== 'recording') return;
    const nowMs = clock.getMonotonicMs();
    if (ride.snapshot.status === sentStatus && nowMs < resendAtMs) return;
    sentStatus = ride.snapshot.status;
    resendAtMs = nowMs + STATUS_INTERVAL_MS;
    const { state, title } = RIDE_STATUS_DISPLAYS[sentStatus];
    connection.sendRideStatus({ state, title });
  }

  function startWorkout(): void {
    sentStatus = null;
    subscriptions = [
      // The snapshot does not change during a pause, so the repetition needs its own tick.
      clock.subscribeToTicks(sendStatusIfDue),
      cuePlayer.subscribeToVibrations(connection.sendCue),
    ];
    connection.startWorkout();
  }

  function stopWorkout(): void {
    subscriptions?.forEach((unsubscribe) => unsubscribe());
    subscriptions = null;
    connection.stopWorkout();
  }

  function updateWorkout(): void {
    if (rideRecorder.store.getState().phase === 'recording' && isWatchPreferred()) {
      if (!subscriptions) startWorkout();
      sendStatusIfDue();
    } else if (subscriptions) {
      stopWorkout();
    }
  }

  sensorConnection.store.subscribe(updateWorkout);
  rideRecorder.store.subscribe(({ phase }) => {
    // Also ends the workout of a killed process, and repeats a stop message that was lost.
    if (phase === 'idle' && isWatchPreferred()) stopWorkout();
    else updateWorkout();
  });

  return {
    stopUnusedWorkout() {
      if (!subscriptions) stopWorkout();
    },
  };
}
