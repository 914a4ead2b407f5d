import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPlist } from './projectFiles';
import { runCheck } from './runCheck';

/** The libraries' default strings end without a period, so this also rejects those. */
export function assertPurposeStrings(infoPlist: Record<string, unknown>, keys: string[]): void {
  for (const key of keys) {
    const value = String(infoPlist[key]);
    assert.match(value, /\.$/, `${key} must be a sentence for riders, received "${value}"`);
  }
}

export function checkIosProject(projectDirectory: string): void {
  const appDirectory = join(projectDirectory, 'ios/EBikeHeartRate');
  const infoPlist = readPlist(join(appDirectory, 'Info.plist'));

  // https://github.com/expo/expo/issues/46664
  runCheck('iOS adopts the scene life cycle', () => {
    const appDelegate = readFileSync(join(appDirectory, 'AppDelegate.swift'), 'utf8');
    assert.ok(infoPlist.UIApplicationSceneManifest, 'UIApplicationSceneManifest is absent');
    assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  });

  runCheck('iOS has only the audio, Bluetooth and location background modes', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio', 'bluetooth-central', 'location']);
  });

  runCheck('iOS has a purpose string for Bluetooth, location and Health', () => {
    assertPurposeStrings(infoPlist, [
      'NSBluetoothAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
    ]);
  });

  // https://github.com/expo/expo/issues/49319
  runCheck('iOS keeps the motion and microphone purpose strings', () => {
    assertPurposeStrings(infoPlist, ['NSMotionUsageDescription', 'NSMicrophoneUsageDescription']);
  });

  runCheck('iOS has the HealthKit entitlement and no other', () => {
    const entitlements = readPlist(join(appDirectory, 'EBikeHeartRate.entitlements'));
    assert.deepEqual(entitlements, { 'com.apple.developer.healthkit': true });
  });

  runCheck('iOS allows every orientation except upside-down', () => {
    assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  runCheck('iOS declares no tracking and no collected data', () => {
    const privacyManifest = readPlist(join(appDirectory, 'PrivacyInfo.xcprivacy'));
    assert.equal(privacyManifest.NSPrivacyTracking, false);
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  });
}
