import { randomUUID } from 'expo-crypto';
import { Dimensions, Platform } from 'react-native';
import { prepareDatabase, type Database } from '../src/database/database';
import { createProfileRepository } from '../src/database/profileRepository';
import { createRideRepository } from '../src/database/rideRepository';
import { createSensorRepository } from '../src/database/sensorRepository';
import { getLocalDate } from '../src/domain/localDate';
import type { Services } from '../src/services/createServices';
import { createLauncher, type Launcher } from '../src/services/launcher';
import type { DevOptions, DevSeed } from './devOptions';
import type { DevStorage } from './devStorage';
import { createFakePorts, type FakePorts } from './fakes/ports';
import { loadPhoneState, savePhoneState, setPermissions } from './phoneState';
import { buildBpmSequence, SCENARIOS } from './scenarios';
import { seedHistory } from './seedHistory';

const PERSIST_INTERVAL_MS = 250;

/** What the dev panel and the browser tests control. */
export interface DevEnvironment {
  ports: FakePorts;
  storage: DevStorage;
  launcher: Launcher;
  getServices(): Services;
  advanceTime(durationSec: number): Promise<void>;
  /** Does nothing before a profile exists. */
  seedHistory(weekCount: number): void;
  setDiskFull(isFull: boolean): void;
  /** A browser always reports 1. The value applies from the next resize, and enlarges no text. */
  setReportedFontScale(fontScale: number): void;
  persistState(): Promise<void>;
}

declare global {
  var devEnvironment: DevEnvironment | undefined;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function seedWeeks({ clock, createUuid }: FakePorts, database: Database, weekCount: number): void {
  const profile = createProfileRepository(database).findProfile();
  if (!profile) return;
  const today = getLocalDate(clock.getEpochMs(), clock.getUtcOffsetMin());
  seedHistory({
    rideRepository: createRideRepository(database),
    createUuid,
    profile,
    today,
    weekCount,
  });
}

async function applySeed(ports: FakePorts, database: Database, seed: DevSeed): Promise<void> {
  await prepareDatabase(database);
  const profileRepository = createProfileRepository(database);
  if (profileRepository.findProfile()) return;
  profileRepository.replaceProfile(seed.profile);
  if (seed.sensor) {
    createSensorRepository(database).savePreferredSensor(seed.sensor, ports.clock.getEpochMs());
  }
  for (const { ride, samples } of seed.rides) {
    createRideRepository(database).insertRide(ride, samples);
  }
  seedWeeks(ports, database, seed.historyWeekCount);
  setPermissions(ports, 'granted');
}

async function openStorage(ports: FakePorts): Promise<DevStorage> {
  if (Platform.OS === 'web') {
    const { openBrowserStorage } = await import('./browserStorage');
    return openBrowserStorage(ports);
  }
  const { openPhoneStorage } = await import('./phoneStorage');
  return openPhoneStorage();
}

function startSimulation({ clock, strapSource, watch }: FakePorts): void {
  const sequence = buildBpmSequence(SCENARIOS['Everyday ride']);
  strapSource.playSequence(sequence);
  watch?.source.playSequence(sequence);
  setInterval(clock.emitTick, 1000);
}

export async function createDevEnvironment(options: DevOptions): Promise<DevEnvironment> {
  const { automation, seed } = options;
  const ports = createFakePorts({
    platform: options.platform ?? (Platform.OS === 'android' ? 'android' : 'ios'),
    epochMs: automation?.epochMs ?? Date.now(),
    utcOffsetMin: automation ? 0 : -new Date().getTimezoneOffset(),
    createUuid: randomUUID,
    yieldToEventLoop,
  });
  ports.strapSource.batteryPercent = 70;
  if (!automation) ports.logger.logError = console.error;

  const storage = await openStorage(ports);
  const { database } = storage;
  await loadPhoneState(ports, storage);
  if (seed) await applySeed(ports, database, seed);

  let launchCount = 0;
  const launcher = createLauncher({ ...ports, ...storage.filePorts }, async () => {
    launchCount++;
    if (options.databaseMode === 'failOnce' && launchCount === 1) {
      throw new Error('Simulated database failure');
    }
    return options.databaseMode === 'pending' ? new Promise<never>(() => {}) : database;
  });

  const environment: DevEnvironment = {
    ports,
    storage,
    launcher,

    getServices() {
      const launch = launcher.store.getState();
      if (launch.status !== 'ready') {
        throw new Error(`status must be 'ready', received '${launch.status}'`);
      }
      return launch.services;
    },

    async advanceTime(durationSec) {
      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
        // Browsers delay nested timers by 4 ms, so a long advance yields only every 30 ticks.
        if (elapsedSec % 30 === 0) await yieldToEventLoop();
        ports.clock.emitTick();
      }
      await yieldToEventLoop();
    },

    seedHistory(weekCount) {
      seedWeeks(ports, database, weekCount);
      environment.getServices().rideHistory.invalidateQueries();
    },

    setDiskFull(isFull) {
      // Persisting reopens the browser's connection, which would reset the pragma later.
      void storage.persistDatabase();
      database.run(`PRAGMA query_only = ${isFull}`);
    },

    setReportedFontScale(fontScale) {
      Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
    },

    async persistState() {
      await Promise.all([storage.persistDatabase(), savePhoneState(ports, storage)]);
    },
  };

  setInterval(() => void environment.persistState(), PERSIST_INTERVAL_MS);
  if (!automation) startSimulation(ports);
  globalThis.devEnvironment = environment;
  return environment;
}
