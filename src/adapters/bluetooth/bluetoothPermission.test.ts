import { createLocationStub } from '../../../test/stubs/location';
import {
  BLOCKED,
  DENIED_ONCE,
  GRANTED,
  UNDETERMINED,
} from '../../../test/stubs/permissionResponse';
import { createAndroidRideSupportStub } from '../../../test/stubs/rideSupport';
import { createAndroidBluetoothPermission } from './bluetoothPermission';

function createFixture(apiLevel) {
  const location = createLocationStub();
  const rideSupport = createAndroidRideSupportStub();
  const permission = createAndroidBluetoothPermission({ apiLevel, location, rideSupport });
  return { location, permission, rideSupport };
}

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('on API %i, requests %j', async (apiLevel, expectedNames) => {
  const { permission, rideSupport } = createFixture(apiLevel);

  await permission.requestScanAccess();

  expect(rideSupport.requestPermissions).toHaveBeenCalledWith(expectedNames);
});

test.each([
  ['granted', GRANTED],
  ['undetermined', UNDETERMINED],
  ['denied', BLOCKED],
])("reports '%s' without a prompt", async (expectedAccess, response) => {
  const { permission, rideSupport } = createFixture(31);
  rideSupport.permission = response;

  expect(await permission.getScanAccess()).toBe(expectedAccess);
  expect(rideSupport.requestPermissions).not.toHaveBeenCalled();
});

test("reports 'denied' when the rider declines the prompt", async () => {
  const { permission, rideSupport } = createFixture(31);
  rideSupport.promptResult = DENIED_ONCE;

  expect(await permission.requestScanAccess()).toBe('denied');
});

test.each([
  [30, 'locationOff'],
  [31, 'granted'],
])("on API %i with location services off, reports '%s'", async (apiLevel, expectedAccess) => {
  const { location, permission } = createFixture(apiLevel);
  location.areServicesEnabled = false;

  expect(await permission.getScanAccess()).toBe(expectedAccess);
});

test.each([
  [30, true],
  [31, false],
])('on API %i without permission, canConnect is %p', async (apiLevel, expectedResult) => {
  const { permission, rideSupport } = createFixture(apiLevel);
  rideSupport.permission = BLOCKED;

  expect(await permission.canConnect()).toBe(expectedResult);
});
