import assert from 'node:assert/strict';
import { join } from 'node:path';
import { PBXCopyFilesBuildPhase, XcodeProject } from '@bacons/xcode';
import { ZONE_STATES } from '../../src/domain/ride';
import { assertPurposeStrings } from './iosChecks';
import { listFiles, readPlist } from './projectFiles';
import { runCheck } from './runCheck';
import { findSwiftRawValues, findUnionMembers } from './syntaxTree';

export function checkWatchTarget(projectDirectory: string): void {
  const iosDirectory = join(projectDirectory, 'ios');
  const project = XcodeProject.open(join(iosDirectory, 'EBikeHeartRate.xcodeproj/project.pbxproj'));
  const phoneTarget = project.rootObject.getMainAppTarget('ios');
  const watchTarget = project.rootObject.getMainAppTarget('watchos');
  assert.ok(phoneTarget && watchTarget, 'The Xcode project must have an iOS and a watchOS target');
  const settings = watchTarget.getDefaultConfiguration().props.buildSettings;
  const infoPlist = readPlist(join(iosDirectory, settings.INFOPLIST_FILE));

  runCheck('The phone app embeds the watch app', () => {
    const embeddedFiles = phoneTarget.getBuildPhase(PBXCopyFilesBuildPhase)?.props.files;
    const embeddedPaths = embeddedFiles?.map((file) => file.props.fileRef.props.path);
    assert.deepEqual(embeddedPaths, ['EBikeWatch.app']);
  });

  runCheck("The watch app is the phone app's companion", () => {
    const phoneBundleId = phoneTarget.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER');
    assert.equal(settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, phoneBundleId);
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${phoneBundleId}.watchkitapp`);
  });

  runCheck("The watch app has the phone app's version and build number", () => {
    const phoneInfoPlist = readPlist(join(iosDirectory, 'EBikeHeartRate/Info.plist'));
    assert.equal(settings.MARKETING_VERSION, phoneInfoPlist.CFBundleShortVersionString);
    assert.equal(String(settings.CURRENT_PROJECT_VERSION), phoneInfoPlist.CFBundleVersion);
  });

  runCheck('The watch app has the HealthKit entitlement and no other', () => {
    const entitlements = readPlist(join(iosDirectory, String(settings.CODE_SIGN_ENTITLEMENTS)));
    assert.deepEqual(entitlements, { 'com.apple.developer.healthkit': true });
  });

  runCheck('The watch app has both Health purpose strings', () => {
    assertPurposeStrings(infoPlist, [
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
    ]);
  });

  runCheck('The watch app has the background modes for a workout with haptics', () => {
    assert.deepEqual(infoPlist.WKBackgroundModes, ['workout-processing']);
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  });

  runCheck('The watch app has an icon', () => {
    const iconDirectory = 'targets/watch/Assets.xcassets/AppIcon.appiconset';
    assert.equal(listFiles(join(projectDirectory, iconDirectory), '.png').length, 1);
  });

  runCheck('The watch app decodes every ZoneState', () => {
    assert.deepEqual(findSwiftRawValues('targets/watch', 'ZoneState'), [...ZONE_STATES].sort());
  });

  runCheck('The watch app decodes every CueTone', () => {
    assert.deepEqual(
      findSwiftRawValues('targets/watch', 'CueTone'),
      findUnionMembers('src/domain', 'CueTone'),
    );
  });
}
