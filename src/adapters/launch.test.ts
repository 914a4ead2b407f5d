import { createFileSystemStub } from '../../test/stubs/fileSystem';
import { createNotificationsStub } from '../../test/stubs/notifications';
import {
  createAndroidRideSupportStub,
  createIosRideSupportStub,
} from '../../test/stubs/rideSupport';
import { createSqliteStub } from '../../test/stubs/sqlite';
import { createTestClock, flushPromises } from '../../test/stubs/time';

const IS_IOS = process.env.EXPO_OS === 'ios';
const DATABASE_DIRECTORY = '/Documents/SQLite';

function createNativeModuleStub(methods) {
  return { addListener: jest.fn(), removeListeners: jest.fn(), ...methods };
}

/** Loads index.tsx on a new installation. A library without a mock here runs its own JavaScript. */
async function launchApp(rideSupportOverrides = {}) {
  jest.resetModules();
  const createClient = jest.fn();
  const registerRootComponent = jest.fn();
  const rideSupport = {
    ...(IS_IOS ? createIosRideSupportStub() : createAndroidRideSupportStub()),
    ...rideSupportOverrides,
  };
  const sqlite = await createSqliteStub(createFileSystemStub());

  Object.assign(jest.requireActual('react-native').NativeModules, {
    BlePlx: createNativeModuleStub({ createClient }),
    RNBackgroundActions: createNativeModuleStub({ stop: async () => {} }),
    WatchConnectivity: createNativeModuleStub({}),
  });
  jest.doMock('expo', () => {
    const expo = jest.requireActual('expo');
    return {
      ...expo,
      isRunningInExpoGo: () => false,
      registerRootComponent,
      requireNativeModule: (name) =>
        name === 'RideSupport' ? rideSupport : expo.requireNativeModule(name),
    };
  });
  jest.doMock('expo-notifications', () => createNotificationsStub(createTestClock()));
  jest.doMock('expo-sqlite', () => ({ ...sqlite, defaultDatabaseDirectory: DATABASE_DIRECTORY }));
  jest.doMock('../AppLauncher', () => ({ AppLauncher: () => null }));
  // These cannot load without their native objects or without Metro.
  for (const moduleName of [
    '@expo/metro-runtime',
    '@kingstinct/react-native-healthkit',
    '@react-native-community/datetimepicker',
    'expo-audio',
    '../routes',
  ]) {
    jest.doMock(moduleName, () => ({}));
  }

  jest.requireActual('../../index');
  const isTaskDefinedAtLoad = jest
    .requireActual('expo-task-manager')
    .isTaskDefined('ride-location');
  await flushPromises();

  const [renderRoot] = registerRootComponent.mock.lastCall;
  const { status } = renderRoot().props.launcher.store.getState();
  return { createClient, isTaskDefinedAtLoad, status };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

test("reaches status 'ready' without logging an error", async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  const { status } = await launchApp();

  expect(logError).not.toHaveBeenCalled();
  expect(status).toBe('ready');
});

test('defines the location task while the bundle loads', async () => {
  const { isTaskDefinedAtLoad } = await launchApp();

  expect(isTaskDefinedAtLoad).toBe(true);
});

test('creates no Bluetooth client, which would show the iOS permission prompt', async () => {
  const { createClient } = await launchApp();

  expect(createClient).not.toHaveBeenCalled();
});

test('excludes the database directory from backup on iOS only', async () => {
  const excludeFromBackup = jest.fn(async () => {});

  await launchApp({ excludeFromBackup });

  expect(excludeFromBackup.mock.calls).toEqual(IS_IOS ? [['/Documents/SQLite']] : []);
});

test("reaches status 'ready' when the exclusion from backup fails", async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const excludeFromBackup = jest.fn().mockRejectedValue(new Error('Permission denied'));

  const { status } = await launchApp({ excludeFromBackup });

  expect(status).toBe('ready');
});
