import type * as Location from 'expo-location';
import type { BluetoothAccess, PermissionStatus } from '../../domain/access';
import { toPermissionStatus, toPromptResult } from '../permissionStatus';
import type { AndroidRideSupport, IosRideSupport } from '../rideSupport';
import type { BluetoothRadio } from './bluetoothRadio';

const ANDROID_12_API_LEVEL = 31;
const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';
const CONNECT_PERMISSION = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

/** A result of 'granted' does not imply that the radio is on. */
export interface BluetoothPermission {
  /** Shows no system prompt. */
  getScanAccess(): Promise<BluetoothAccess>;
  requestScanAccess(): Promise<BluetoothAccess>;
  /** Shows no system prompt. */
  canConnect(): Promise<boolean>;
}

export function createIosBluetoothPermission(
  rideSupport: IosRideSupport,
  radio: BluetoothRadio,
): BluetoothPermission {
  return {
    getScanAccess: () => Promise.resolve(rideSupport.getBluetoothPermission()),
    requestScanAccess: radio.getAccess,
    canConnect: () => Promise.resolve(rideSupport.getBluetoothPermission() === 'granted'),
  };
}

interface AndroidDependencies {
  apiLevel: number;
  location: Pick<typeof Location, 'hasServicesEnabledAsync'>;
  rideSupport: AndroidRideSupport;
}

export function createAndroidBluetoothPermission({
  apiLevel,
  location,
  rideSupport,
}: AndroidDependencies): BluetoothPermission {
  // Before Android 12, scanning requires location, and connecting requires no runtime permission.
  const isBeforeAndroid12 = apiLevel < ANDROID_12_API_LEVEL;
  const permissionNames = isBeforeAndroid12
    ? [LOCATION_PERMISSION]
    : [SCAN_PERMISSION, CONNECT_PERMISSION];

  async function checkLocationServices(status: PermissionStatus): Promise<BluetoothAccess> {
    if (status !== 'granted' || !isBeforeAndroid12) return status;
    return (await location.hasServicesEnabledAsync()) ? 'granted' : 'locationOff';
  }

  return {
    async getScanAccess() {
      const response = await rideSupport.getPermissions(permissionNames);
      return checkLocationServices(toPermissionStatus(response));
    },

    async requestScanAccess() {
      const response = await rideSupport.requestPermissions(permissionNames);
      return checkLocationServices(toPromptResult(response));
    },

    async canConnect() {
      return isBeforeAndroid12 || (await rideSupport.getPermissions([CONNECT_PERMISSION])).granted;
    },
  };
}
