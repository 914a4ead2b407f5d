import type { PermissionStatus } from '../../src/domain/access';
import type { CueTone } from '../../src/domain/cue';
import type { LocaleSettings } from '../../src/domain/dateFormatter';
import { createEmitter } from '../../src/domain/emitter';
import type { AppLifecycle } from '../../src/ports/AppLifecycle';
import type { BackgroundSession } from '../../src/ports/BackgroundSession';
import type { HapticOutput } from '../../src/ports/HapticOutput';
import type { Logger } from '../../src/ports/Logger';
import type { LocalNotification, Notifier } from '../../src/ports/Notifier';
import type { ScreenWakeLock } from '../../src/ports/ScreenWakeLock';
import type { SettingsPage, SystemSettings } from '../../src/ports/SystemSettings';

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregroundChanges = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribeToForeground: foregroundChanges.subscribe,
    setInForeground(value) {
      isInForeground = value;
      foregroundChanges.emit(value);
    },
  };
}

export interface FakeBackgroundSession extends BackgroundSession {
  isFailing: boolean;
  isRunning: boolean;
  hasSignalLostFallback: boolean;
}

export function createFakeBackgroundSession(): FakeBackgroundSession {
  let needsFallback = false;
  const session: FakeBackgroundSession = {
    isFailing: false,
    isRunning: false,
    hasSignalLostFallback: false,
    async startSession({ hasLocationUpdates }) {
      if (session.isFailing) throw new Error('Simulated failure of the background session');
      session.isRunning = true;
      needsFallback = !hasLocationUpdates;
    },
    extendSession() {
      session.hasSignalLostFallback = session.isRunning && needsFallback;
    },
    cancelSignalLostFallback() {
      session.hasSignalLostFallback = false;
    },
    async stopSession() {
      session.isRunning = false;
      session.hasSignalLostFallback = false;
    },
  };
  return session;
}

export interface FakeHapticOutput extends HapticOutput {
  playedPatterns: CueTone[];
}

export function createFakeHapticOutput(): FakeHapticOutput {
  const playedPatterns: CueTone[] = [];
  return { playedPatterns, playPattern: (tone) => playedPatterns.push(tone) };
}

export interface FakeLogger extends Logger {
  loggedErrors: { message: string; cause: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const loggedErrors: FakeLogger['loggedErrors'] = [];
  return { loggedErrors, logError: (message, cause) => loggedErrors.push({ message, cause }) };
}

export interface FakeNotifier extends Notifier {
  permission: PermissionStatus;
  /** The answer to the system prompt. */
  promptResult: PermissionStatus;
  shownNotifications: LocalNotification[];
}

export function createFakeNotifier(): FakeNotifier {
  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptResult: 'granted',
    shownNotifications: [],
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptResult;
      return notifier.permission;
    },
    async showNotification(notification) {
      if (notifier.permission === 'granted') notifier.shownNotifications.push(notification);
    },
    async clearNotifications() {
      notifier.shownNotifications = [];
    },
  };
  return notifier;
}

export interface FakeScreenWakeLock extends ScreenWakeLock {
  isHeld: boolean;
}

export function createFakeScreenWakeLock(): FakeScreenWakeLock {
  const wakeLock: FakeScreenWakeLock = {
    isHeld: false,
    async acquireLock() {
      wakeLock.isHeld = true;
    },
    async releaseLock() {
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}

export interface FakeSystemSettings extends SystemSettings {
  /** Read once, when the services are created. */
  locale: LocaleSettings;
  openedPages: SettingsPage[];
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const settings: FakeSystemSettings = {
    locale: { languageTag: 'en-GB', regionCode: 'IE', uses24HourClock: null },
    openedPages: [],
    getLocale: () => settings.locale,
    async openPage(page) {
      settings.openedPages.push(page);
    },
  };
  return settings;
}
