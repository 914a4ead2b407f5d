import assert from 'node:assert/strict';
import difference from 'lodash/difference';
import { exportProductionBundle, type Platform } from './productionBundle';
import { listFiles } from './projectFiles';
import { runCheck } from './runCheck';

const SHARED_LIBRARIES = [
  'expo-audio',
  'expo-location',
  'expo-speech',
  'expo-sqlite',
  'react-native-background-actions',
  'react-native-ble-plx',
];
const PLATFORM_LIBRARIES: Record<Platform, string[]> = {
  ios: ['@kingstinct/react-native-healthkit', 'react-native-watch-connectivity'],
  android: ['react-native-health-connect'],
};
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|e2e|scripts|node_modules\/sql\.js)\/|\.test\.tsx?$/;

export function checkProductionBundle(platform: Platform): void {
  const { modulePaths } = exportProductionBundle(platform);
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';

  function hasLibrary(packageName: string): boolean {
    return modulePaths.some((path) => path.includes(`node_modules/${packageName}/`));
  }

  runCheck(`The ${platform} bundle contains every route`, () => {
    assert.deepEqual(difference(listFiles('src/app', '.tsx'), modulePaths), []);
  });

  runCheck(`The ${platform} bundle contains its adapters`, () => {
    const expectedPaths = [
      `src/adapters/createPorts.${platform}.ts`,
      'src/adapters/sqlite/openAppDatabase.ts',
    ];
    assert.deepEqual(difference(expectedPaths, modulePaths), []);
  });

  runCheck(`The ${platform} bundle contains its device libraries`, () => {
    const expectedLibraries = [...SHARED_LIBRARIES, ...PLATFORM_LIBRARIES[platform]];
    assert.deepEqual(expectedLibraries.filter(hasLibrary), expectedLibraries);
  });

  // https://github.com/watch-connectivity/react-native-watch-connectivity/issues/135
  runCheck(`The ${platform} bundle contains no ${otherPlatform} library`, () => {
    assert.deepEqual(PLATFORM_LIBRARIES[otherPlatform].filter(hasLibrary), []);
  });

  runCheck(`The ${platform} bundle contains no development or test module`, () => {
    const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
    assert.deepEqual(developmentPaths, []);
  });
}
