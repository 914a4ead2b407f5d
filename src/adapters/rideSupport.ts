import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../domain/access';

/** The native module in modules/ride-support. */
export const RIDE_SUPPORT_MODULE_NAME = 'RideSupport';

export interface SystemTime {
  /** Advances while the phone sleeps, which `performance.now()` does on neither platform. */
  getMonotonicMs(): number;
  /** Follows a change of time zone at once, whereas Hermes caches the offset. */
  getUtcOffsetMin(): number;
}

export interface IosRideSupport extends SystemTime {
  /** Creates no central manager, and therefore shows no prompt. */
  getBluetoothPermission(): PermissionStatus;
  excludeFromBackup(directoryPath: string): Promise<void>;
}

export interface AndroidRideSupport extends SystemTime {
  addListener(eventName: 'onTick', listener: () => void): { remove(): void };
  startTicker(intervalMs: number): void;
  stopTicker(): void;
  /** `timingsMs` alternates between off and on, starting with off. */
  playVibration(timingsMs: number[]): void;
  /** Unlike `PermissionsAndroid.check`, reports whether the prompt can still be shown. */
  getPermissions(names: string[]): Promise<PermissionResponse>;
  requestPermissions(names: string[]): Promise<PermissionResponse>;
}
