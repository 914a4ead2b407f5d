import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/**
 * react-native-ble-plx declares location with `maxSdkVersion="30"` and expo-location without it,
 * a conflict that Google Play rejects. `tools:node="replace"` keeps the manifest merger from
 * copying the attribute back from a library's manifest.
 */
const withAndroidLocationOnEverySdk: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-permission-sdk-23'] = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'replace' },
    }));
    return modConfig;
  });

export default withAndroidLocationOnEverySdk;
