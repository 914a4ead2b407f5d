import type { Ports } from '../../src/ports/Ports';
import { createFakeHealthStore, type FakeHealthStore } from '../../test/fakes/healthStore';
import { createFakeAudioOutput, type FakeAudioOutput } from './audioOutput';
import { createFakeClock, type FakeClock, type FakeClockOptions } from './clock';
import {
  createFakeAppLifecycle,
  createFakeBackgroundSession,
  createFakeHapticOutput,
  createFakeLogger,
  createFakeNotifier,
  createFakeScreenWakeLock,
  createFakeSystemSettings,
  type FakeAppLifecycle,
  type FakeBackgroundSession,
  type FakeHapticOutput,
  type FakeLogger,
  type FakeNotifier,
  type FakeScreenWakeLock,
  type FakeSystemSettings,
} from './device';
import { createFakeFileSharing, createFakePdfRenderer, type FakeFileSharing } from './fileSharing';
import { createFakeHrSource, type FakeHrSource } from './hrSource';
import { createFakeLocationSource, type FakeLocationSource } from './locationSource';
import { createFakeStrapScanner, type FakeStrapScanner } from './strapScanner';
import { createFakeWatch, type FakeWatch } from './watchConnection';

/** `backupStorage` is created with the database that it copies. */
export interface FakePorts extends Omit<Ports, 'backupStorage'> {
  appLifecycle: FakeAppLifecycle;
  audioOutput: FakeAudioOutput;
  backgroundSession: FakeBackgroundSession;
  clock: FakeClock;
  fileSharing: FakeFileSharing;
  hapticOutput: FakeHapticOutput;
  healthStore: FakeHealthStore;
  locationSource: FakeLocationSource;
  logger: FakeLogger;
  notifier: FakeNotifier;
  screenWakeLock: FakeScreenWakeLock;
  strapScanner: FakeStrapScanner;
  strapSource: FakeHrSource;
  systemSettings: FakeSystemSettings;
  watch: FakeWatch | null;
}

export interface FakePortOptions extends FakeClockOptions {
  platform: 'ios' | 'android';
  createUuid: () => string;
}

/** Starts like a new install: no permission has been requested, and no sensor sends readings. */
export function createFakePorts({
  platform,
  createUuid,
  ...clockOptions
}: FakePortOptions): FakePorts {
  const clock = createFakeClock(clockOptions);
  const fileSharing = createFakeFileSharing();
  const isIos = platform === 'ios';
  return {
    appLifecycle: createFakeAppLifecycle(),
    audioOutput: createFakeAudioOutput(clock),
    backgroundSession: createFakeBackgroundSession(),
    clock,
    createUuid,
    fileSharing,
    hapticOutput: createFakeHapticOutput(),
    healthStore: createFakeHealthStore(isIos ? 'Apple Health' : 'Health Connect'),
    logger: createFakeLogger(),
    notifier: createFakeNotifier(),
    pdfRenderer: createFakePdfRenderer(fileSharing),
    screenWakeLock: createFakeScreenWakeLock(),
    strapScanner: createFakeStrapScanner(clock),
    strapSource: createFakeHrSource(clock),
    systemSettings: createFakeSystemSettings(),
    watch: isIos ? createFakeWatch(clock) : null,
    // Last, so that the reading of each tick precedes its fix.
    locationSource: createFakeLocationSource(clock),
  };
}
