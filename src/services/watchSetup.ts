import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../domain/emitter';
import { WATCH_SENSOR, type WatchStatus } from '../domain/sensor';
import { getWatchSetupStage, type WatchSetupStage } from '../domain/watchSetupStage';
import type { Ports, WatchPorts } from '../ports/Ports';
import type { SensorConnection } from './sensorConnection';
import type { ReadonlyStore } from './store';
import type { WatchWorkout } from './watchWorkout';

const STAGE_TIMEOUT_MS = 30_000;

export interface WatchSetupState {
  /** Null until the first status request has settled. */
  stage: WatchSetupStage | null;
  /** `stage` has not changed for `STAGE_TIMEOUT_MS`. */
  hasTimedOut: boolean;
  /** The watch's bpm, never that of a connected strap. */
  bpm: number | null;
}

export interface WatchSetup {
  store: ReadonlyStore<WatchSetupState>;
  /**
   * Polls the watch, whose first message makes it the preferred sensor. Unsubscribing stops the
   * watch's workout unless a ride is using it.
   */
  startSetup(): Unsubscribe;
  /** Opens the watch app and starts its workout, as its Start button does. */
  launchWatchApp(): void;
}

const INITIAL_STATE: WatchSetupState = { stage: null, hasTimedOut: false, bpm: null };

type Dependencies = Pick<Ports, 'clock' | 'logger'> & {
  sensorConnection: SensorConnection;
  watch: WatchPorts;
  watchWorkout: WatchWorkout;
};

export function createWatchSetup(dependencies: Dependencies): WatchSetup {
  const { clock, logger, sensorConnection, watchWorkout } = dependencies;
  const { connection } = dependencies.watch;
  const store = createStore(() => INITIAL_STATE);
  let status: WatchStatus = { isPaired: false, isAppInstalled: false, isReachable: false };
  let timeoutAtMs = Infinity;
  let isStarted = false;

  function publishState(): void {
    const { sensor, bpm: sensorBpm } = sensorConnection.store.getState();
    const bpm = sensor?.kind === 'watch' ? sensorBpm : null;
    const previousState = store.getState();
    const stage = getWatchSetupStage({ ...status, bpm }, previousState.stage);
    const nowMs = clock.getMonotonicMs();
    if (stage !== previousState.stage) timeoutAtMs = nowMs + STAGE_TIMEOUT_MS;
    const state = { stage, hasTimedOut: nowMs >= timeoutAtMs, bpm };
    if (!shallow(previousState, state)) store.setState(state);
  }

  async function pollStatus(): Promise<void> {
    try {
      status = await connection.getStatus();
    } catch (error) {
      logger.logError('Failed to read the watch status', error);
    }
    if (isStarted) publishState();
  }

  return {
    store,
    launchWatchApp: connection.startWorkout,

    startSetup() {
      const unsubscribeFromTicks = clock.subscribeToTicks(() => void pollStatus());
      const unsubscribeFromStatus = connection.subscribeToStatusChanges(() => void pollStatus());
      isStarted = true;
      sensorConnection.pairSensor(WATCH_SENSOR);
      void pollStatus();
      return () => {
        isStarted = false;
        unsubscribeFromTicks();
        unsubscribeFromStatus();
        sensorConnection.cancelPairing();
        watchWorkout.stopUnusedWorkout();
        store.setState(INITIAL_STATE);
      };
    },
  };
}
