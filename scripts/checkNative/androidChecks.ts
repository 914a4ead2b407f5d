import assert from 'node:assert/strict';
import { accessSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import snakeCase from 'lodash/snakeCase';
import { FOREGROUND_SERVICE_TYPES } from '../../src/adapters/background/foregroundServiceTypes';
import { listPermissions, readDataExtractionRules, readManifest } from './androidXml';
import { runCheck } from './runCheck';

const EXPECTED_RELEASE_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
  'health.WRITE_HEART_RATE',
];

export function checkAndroidProject(projectDirectory: string): void {
  const sourceDirectory = join(projectDirectory, 'android/app/src');
  const manifest = readManifest(join(sourceDirectory, 'main/AndroidManifest.xml'));
  const rulesPath = join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml');
  const { application } = manifest;

  function assertPermission(name: string): void {
    assert.ok(listPermissions(manifest).includes(name), `Permission ${name} is absent or blocked`);
  }

  runCheck('Android release builds have the expected permissions, without INTERNET', () => {
    const releaseManifest = readManifest(join(sourceDirectory, 'release/AndroidManifest.xml'));
    assert.deepEqual(listPermissions(manifest, releaseManifest), EXPECTED_RELEASE_PERMISSIONS);
  });

  runCheck('Android debug builds keep INTERNET for Metro', () => {
    assertPermission('INTERNET');
  });

  // https://github.com/Rapsssito/react-native-background-actions/issues/270
  runCheck('Android declares the ride service with the type that the adapter starts', () => {
    assert.deepEqual(application.service, [
      {
        name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        exported: 'false',
        foregroundServiceType: FOREGROUND_SERVICE_TYPES.join('|'),
      },
    ]);
  });

  runCheck('Android has the permission for each ride service type', () => {
    for (const serviceType of FOREGROUND_SERVICE_TYPES) {
      assertPermission(`FOREGROUND_SERVICE_${snakeCase(serviceType).toUpperCase()}`);
    }
  });

  // https://github.com/expo/expo/issues/48935
  runCheck('Android has RECEIVE_BOOT_COMPLETED for location jobs', () => {
    assertPermission('RECEIVE_BOOT_COMPLETED');
  });

  // https://github.com/dotintent/react-native-ble-plx/issues/1338
  runCheck('Android location permissions have no maxSdkVersion', () => {
    const limitedPermissions = [
      ...manifest['uses-permission'],
      ...manifest['uses-permission-sdk-23'],
    ].filter(({ name, maxSdkVersion }) => name.endsWith('_LOCATION') && maxSdkVersion);
    assert.deepEqual(limitedPermissions, []);
  });

  runCheck('Android scans for Bluetooth without the location permission', () => {
    const permission = manifest['uses-permission'].find(({ name }) => name.endsWith('_SCAN'));
    assert.equal(permission?.usesPermissionFlags, 'neverForLocation');
  });

  runCheck('Android excludes all data from cloud backup', () => {
    assert.equal(application.allowBackup, 'false');
    assert.equal(application.dataExtractionRules, '@xml/data_extraction_rules');
    assert.deepEqual(
      readDataExtractionRules(rulesPath)['cloud-backup'].exclude.map(({ domain }) => domain),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  });

  runCheck('Android includes the files directory in device transfer', () => {
    const { include } = readDataExtractionRules(rulesPath)['device-transfer'];
    assert.equal(include.find(({ domain }) => domain === 'file')?.path, '.');
  });

  runCheck('Android leaves the orientation to each screen', () => {
    assert.equal(application.activity.screenOrientation, undefined);
  });

  runCheck('Android has the minSdkVersion that Health Connect requires', () => {
    const properties = readFileSync(join(projectDirectory, 'android/gradle.properties'), 'utf8');
    assert.equal(/^android\.minSdkVersion=(\d+)/m.exec(properties)?.[1], '26');
  });

  runCheck("Android has the drawable for the ride service's notification", () => {
    accessSync(join(sourceDirectory, 'main/res/drawable-xxhdpi/notification_icon.png'));
  });
}
