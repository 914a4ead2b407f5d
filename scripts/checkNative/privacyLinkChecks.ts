import assert from 'node:assert/strict';
import { accessSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import appConfig from '../../app.config';
import { readManifest } from './androidXml';
import { runCheck } from './runCheck';

const SOURCE_DIRECTORY = 'modules/ride-support/android/src/main';
const ACTIVITY_PATH = join(
  SOURCE_DIRECTORY,
  'java/expo/modules/ridesupport/PrivacyLinkActivity.kt',
);

/** Health Connect shows no permission prompt for an app that does not handle its privacy link. */
export function checkPrivacyLink(): void {
  const { application } = readManifest(join(SOURCE_DIRECTORY, 'AndroidManifest.xml'));
  const { activity, 'activity-alias': alias } = application;

  runCheck("An activity handles Health Connect's privacy link up to Android 13", () => {
    assert.equal(
      activity['intent-filter'][0]?.action.name,
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    );
  });

  runCheck('An alias of that activity handles the privacy link from Android 14', () => {
    assert.equal(alias?.targetActivity, activity.name);
    assert.equal(
      alias['intent-filter'][0]?.action.name,
      'android.intent.action.VIEW_PERMISSION_USAGE',
    );
  });

  runCheck("The privacy link opens a route under the app's scheme", () => {
    const [, scheme, route] = /"(\w+):\/\/(.+)"/.exec(readFileSync(ACTIVITY_PATH, 'utf8')) ?? [];
    assert.equal(scheme, appConfig.scheme);
    accessSync(`src/app/${route}.tsx`);
  });
}
