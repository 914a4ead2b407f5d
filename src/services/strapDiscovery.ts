import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import type { BluetoothAccess } from '../domain/access';
import type { Unsubscribe } from '../domain/emitter';
import {
  toNearbyStrap,
  updateScanRecord,
  type NearbyStrap,
  type ScanRecord,
} from '../domain/nearbyStrap';
import type { DiscoveredStrap } from '../domain/sensor';
import type { Ports } from '../ports/Ports';
import type { ReadonlyStore } from './store';

/** Includes the 7 s by which Android's scan limit can delay the start. */
const FIRST_RESULT_TIMEOUT_MS = 15_000;

/** 'timedOut': the scan continues, but a strap in range would have been found by now. */
export type DiscoveryStatus =
  Exclude<BluetoothAccess, 'granted'> | 'scanning' | 'timedOut' | 'failed';

export interface StrapDiscoveryState {
  /** Null until the first access check has settled. */
  status: DiscoveryStatus | null;
  /** In order of discovery. Only `resetDiscovery` removes one, so a strap keeps its index. */
  straps: NearbyStrap[];
}

export interface StrapDiscovery {
  store: ReadonlyStore<StrapDiscoveryState>;
  /** Scans whenever access is granted and the app is in the foreground. Shows no system prompt. */
  startDiscovery(): Unsubscribe;
  /** Shows the system prompt if it is unanswered, and restarts a failed scan. Never rejects. */
  requestAccess(): Promise<void>;
  resetDiscovery(): void;
}

const INITIAL_STATE: StrapDiscoveryState = { status: null, straps: [] };

type Dependencies = Pick<Ports, 'appLifecycle' | 'clock' | 'logger' | 'strapScanner'>;

export function createStrapDiscovery(dependencies: Dependencies): StrapDiscovery {
  const { appLifecycle, clock, logger, strapScanner } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  const recordsById = new Map<string, ScanRecord>();
  let scanSubscriptions: Unsubscribe[] = [];
  let isStarted = false;

  function recordStrap(strap: DiscoveredStrap): void {
    const record = recordsById.get(strap.id) ?? null;
    recordsById.set(strap.id, updateScanRecord(record, strap, clock.getMonotonicMs()));
  }

  /** Runs once per tick, because each strap advertises several times per second. */
  function publishStraps(timeoutAtMs: number): void {
    const nowMs = clock.getMonotonicMs();
    const state: StrapDiscoveryState = {
      status: nowMs >= timeoutAtMs ? 'timedOut' : 'scanning',
      straps: Array.from(recordsById.values(), (record) => toNearbyStrap(record, nowMs)),
    };
    if (!isEqual(state, store.getState())) store.setState(state);
  }

  function startScan(): void {
    if (scanSubscriptions.length > 0) return;
    const timeoutAtMs = clock.getMonotonicMs() + FIRST_RESULT_TIMEOUT_MS;
    store.setState({ status: 'scanning' });
    scanSubscriptions = [
      strapScanner.startScan({ onStrapFound: recordStrap, onError: handleError }),
      clock.subscribeToTicks(() => publishStraps(timeoutAtMs)),
    ];
  }

  function stopScan(): void {
    scanSubscriptions.forEach((unsubscribe) => unsubscribe());
    scanSubscriptions = [];
  }

  function handleError(error: unknown): void {
    logger.logError('Failed to scan for straps', error);
    stopScan();
    store.setState({ status: 'failed' });
  }

  function handleAccess(access: BluetoothAccess): void {
    if (access !== 'granted') {
      stopScan();
      store.setState({ status: access });
    } else if (isStarted && appLifecycle.isInForeground()) {
      startScan();
    }
  }

  function checkAccess(): void {
    strapScanner.getAccess().then(handleAccess, handleError);
  }

  function handleForegroundChange(isInForeground: boolean): void {
    // No event reports a permission that was changed in the phone's settings.
    if (isInForeground) checkAccess();
    else stopScan();
  }

  return {
    store,
    requestAccess: () => strapScanner.requestAccess().then(handleAccess, handleError),

    startDiscovery() {
      const unsubscribeFromAccess = strapScanner.subscribeToAccess(handleAccess);
      const unsubscribeFromForeground = appLifecycle.subscribeToForeground(handleForegroundChange);
      isStarted = true;
      checkAccess();
      return () => {
        isStarted = false;
        unsubscribeFromAccess();
        unsubscribeFromForeground();
        stopScan();
      };
    },

    resetDiscovery() {
      recordsById.clear();
      store.setState(INITIAL_STATE);
    },
  };
}
