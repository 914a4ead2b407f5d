import type { BluetoothAccess } from '../../src/domain/access';
import { createEmitter } from '../../src/domain/emitter';
import type { DiscoveredStrap } from '../../src/domain/sensor';
import type { Clock } from '../../src/ports/Clock';
import type { StrapScanner } from '../../src/ports/StrapScanner';

export interface FakeStrapScanner extends StrapScanner {
  /** The answer to the system prompt. */
  promptResult: BluetoothAccess;
  /** Reported on each tick of a scan. */
  nearbyStraps: DiscoveredStrap[];
  isFailing: boolean;
  activeScanCount: number;
  setAccess(access: BluetoothAccess): void;
}

export function createFakeStrapScanner(clock: Clock): FakeStrapScanner {
  const accessChanges = createEmitter<BluetoothAccess>();
  let access: BluetoothAccess = 'undetermined';

  const scanner: FakeStrapScanner = {
    promptResult: 'granted',
    nearbyStraps: [
      { id: 'polar-h10', name: 'Polar H10', rssiDbm: -52 },
      { id: 'tickr-4a2f', name: 'TICKR 4A2F', rssiDbm: -68 },
      { id: 'hrm-dual-5531', name: 'HRM-Dual 5531', rssiDbm: -91 },
    ],
    isFailing: false,
    activeScanCount: 0,
    getAccess: async () => access,
    subscribeToAccess: accessChanges.subscribe,

    setAccess(value) {
      access = value;
      accessChanges.emit(value);
    },

    async requestAccess() {
      if (access === 'undetermined') access = scanner.promptResult;
      return access;
    },

    startScan(listener) {
      scanner.activeScanCount++;
      const unsubscribeFromTicks = clock.subscribeToTicks(() => {
        if (scanner.isFailing || access !== 'granted') {
          unsubscribeFromTicks();
          listener.onError(new Error(`Simulated scan failure with access ${access}`));
          return;
        }
        for (const strap of scanner.nearbyStraps) listener.onStrapFound(strap);
      });
      return () => {
        scanner.activeScanCount--;
        unsubscribeFromTicks();
      };
    },
  };
  return scanner;
}
