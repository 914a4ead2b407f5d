import once from 'lodash/once';
import type { BleManager, State } from 'react-native-ble-plx';
import type { BluetoothAccess } from '../../domain/access';
import { createEmitter, type Unsubscribe } from '../../domain/emitter';

/** Null: the state is not known yet. */
const ACCESS_BY_STATE: Record<`${State}`, BluetoothAccess | null> = {
  PoweredOn: 'granted',
  PoweredOff: 'poweredOff',
  // Android also reports this while the radio switches on or off.
  Resetting: 'poweredOff',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
  Unknown: null,
};

export interface BluetoothRadio {
  /** The first call creates the client, which on iOS shows the permission prompt. */
  getClient(): BleManager;
  /** Calls `getClient`. Stays pending while the iOS prompt is open. */
  getAccess(): Promise<BluetoothAccess>;
  /** Does not create the client, and reports nothing until it exists. */
  subscribeToStateChanges(listener: () => void): Unsubscribe;
}

export function createBluetoothRadio(createClient: () => BleManager): BluetoothRadio {
  const stateChanges = createEmitter();

  const getClient = once(() => {
    const client = createClient();
    client.onStateChange(() => stateChanges.emit());
    return client;
  });

  return {
    getClient,
    subscribeToStateChanges: stateChanges.subscribe,

    getAccess: () =>
      new Promise((resolve) => {
        const emitCurrentState = true;
        const subscription = getClient().onStateChange((state) => {
          const access = ACCESS_BY_STATE[state];
          if (access === null) return;
          subscription.remove();
          resolve(access);
        }, emitCurrentState);
      }),
  };
}
