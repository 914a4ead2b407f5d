import type { BluetoothAccess } from '../domain/access';
import type { Unsubscribe } from '../domain/emitter';
import type { DiscoveredStrap } from '../domain/sensor';

export interface ScanListener {
  /** Can be called repeatedly for one strap. */
  onStrapFound(strap: DiscoveredStrap): void;
  /** The scan has stopped. */
  onError(error: unknown): void;
}

export interface StrapScanner {
  /** Shows no system prompt. */
  getAccess(): Promise<BluetoothAccess>;
  requestAccess(): Promise<BluetoothAccess>;
  /** Reports changes of the radio's state once `getAccess` or `requestAccess` has found permission. */
  subscribeToAccess(listener: (access: BluetoothAccess) => void): Unsubscribe;
  /** Scans for heart-rate sensors until unsubscribed or replaced by another scan. Requires access. */
  startScan(listener: ScanListener): Unsubscribe;
}
