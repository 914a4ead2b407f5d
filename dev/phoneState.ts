import type { BluetoothAccess, LocationAccess, PermissionStatus } from '../src/domain/access';
import type { DevStorage } from './devStorage';
import type { FakePorts } from './fakes/ports';

const PHONE_STATE_KEY = 'phoneState';

/** What a real phone keeps outside the app's database across launches. */
interface PhoneState {
  epochMs: number;
  bluetoothAccess: BluetoothAccess;
  locationAccess: LocationAccess;
  notificationPermission: PermissionStatus;
}

export async function savePhoneState(ports: FakePorts, storage: DevStorage): Promise<void> {
  const state: PhoneState = {
    epochMs: ports.clock.getEpochMs(),
    bluetoothAccess: await ports.strapScanner.getAccess(),
    locationAccess: ports.locationSource.access,
    notificationPermission: ports.notifier.permission,
  };
  await storage.saveValue(PHONE_STATE_KEY, JSON.stringify(state));
}

export async function loadPhoneState(ports: FakePorts, storage: DevStorage): Promise<void> {
  const json = await storage.loadValue(PHONE_STATE_KEY);
  if (json === null) return;
  const state = JSON.parse(json) as PhoneState;
  // A reload does not undo an advanced clock.
  ports.clock.setEpochMs(Math.max(state.epochMs, ports.clock.getEpochMs()));
  ports.strapScanner.setAccess(state.bluetoothAccess);
  ports.locationSource.access = state.locationAccess;
  ports.notifier.permission = state.notificationPermission;
}

export function setPermissions(ports: FakePorts, status: PermissionStatus): void {
  ports.strapScanner.setAccess(status);
  ports.locationSource.access = status;
  ports.notifier.permission = status;
}
