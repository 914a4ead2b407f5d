import { join } from 'node:path';
import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  },
};

/** Removes network access from release builds. `blockedPermissions` would also disconnect Metro. */
const withAndroidOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

export default withAndroidOfflineRelease;
