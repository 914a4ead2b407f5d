import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import difference from 'lodash/difference';
import { listFiles, readJson } from './projectFiles';
import { runCheck } from './runCheck';
import { runCommand } from './runCommand';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const SPEECH_MODULE_PATH =
  'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt';

type LinkedLibraries = Record<string, { platforms: { ios?: { podspecPath: string } } }>;

function runAutolinking(command: string, platform: string): unknown {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('npx', args));
}

function resolveLibraries(platform: string): LinkedLibraries {
  const config = runAutolinking('react-native-config', platform);
  return (config as { dependencies: LinkedLibraries }).dependencies;
}

function resolveExpoModuleNames(platform: string): string[] {
  const { modules } = runAutolinking('resolve', platform) as { modules: { packageName: string }[] };
  return modules.map(({ packageName }) => packageName);
}

export function checkLinking(codegenDirectory: string): void {
  // https://github.com/dotintent/react-native-ble-plx/issues/1303
  runCheck('The lockfile has react-native-ble-plx 3.5.1', () => {
    const lockfile = readJson('package-lock.json') as {
      packages: Record<string, { version: string }>;
    };
    assert.equal(lockfile.packages['node_modules/react-native-ble-plx']?.version, '3.5.1');
  });

  // https://github.com/watch-connectivity/react-native-watch-connectivity/issues/135
  runCheck('Android autolinking omits the watch library', () => {
    assert.equal(resolveLibraries('android')['react-native-watch-connectivity'], undefined);
  });

  // https://github.com/watch-connectivity/react-native-watch-connectivity/issues/134
  runCheck('iOS autolinking resolves the patched watch podspec', () => {
    const library = resolveLibraries('ios')['react-native-watch-connectivity'];
    const podspecPath = library?.platforms.ios?.podspecPath ?? '';
    assert.equal(basename(podspecPath), 'RNWatchConnectivity.podspec');
  });

  runCheck('Android compiles expo-speech with the patch that keeps its engine running', () => {
    const { configuration } = runAutolinking('resolve', 'android') as { configuration?: unknown };
    assert.deepEqual(configuration, { buildFromSource: ['expo-speech'] });
    assert.doesNotMatch(readFileSync(SPEECH_MODULE_PATH, 'utf8'), /OnActivityDestroys/);
  });

  for (const platform of ['apple', 'android']) {
    runCheck(`Autolinking for ${platform} finds every local module`, () => {
      const localModuleNames = readdirSync('modules').filter((name) => !name.startsWith('.'));
      assert.deepEqual(difference(localModuleNames, resolveExpoModuleNames(platform)), []);
    });

    runCheck(`Autolinking for ${platform} finds no duplicate native package`, () => {
      const { duplicates } = runAutolinking('verify', platform) as { duplicates: unknown[] };
      assert.deepEqual(duplicates, []);
    });
  }

  runCheck('Codegen generates the watch and Health Connect specs', () => {
    runCommand('node', [CODEGEN_SCRIPT, '-p', '.', '-t', 'all', '-o', codegenDirectory]);
    const headerNames = listFiles(codegenDirectory, '.h').map((path) => basename(path));
    const expectedNames = ['WatchConnectivitySpec.h', 'RNHealthConnectSpec.h'];
    assert.deepEqual(difference(expectedNames, headerNames), []);
  });
}
