import { createEmitter } from '../../src/domain/emitter';
import { GRANTED } from './permissionResponse';

/** Stands in for the Kotlin side of modules/ride-support. */
export function createAndroidRideSupportStub() {
  const ticks = createEmitter();
  let monotonicMs = 5_000_000;

  const stub = {
    isTickerRunning: false,
    permission: GRANTED,
    promptResult: GRANTED,
    getMonotonicMs: () => monotonicMs,
    getUtcOffsetMin: () => 120,
    addListener: (_eventName, listener) => ({ remove: ticks.subscribe(listener) }),
    startTicker: jest.fn(() => (stub.isTickerRunning = true)),
    stopTicker: () => (stub.isTickerRunning = false),
    playVibration: jest.fn(),
    getPermissions: async () => stub.permission,
    requestPermissions: jest.fn(async () => (stub.permission = stub.promptResult)),

    advanceOneSecond() {
      monotonicMs += 1000;
      if (stub.isTickerRunning) ticks.emit();
    },
  };
  return stub;
}

/** Stands in for the Swift side of modules/ride-support. */
export function createIosRideSupportStub() {
  return {
    getMonotonicMs: () => 5_000_000,
    getUtcOffsetMin: () => 120,
    getBluetoothPermission: () => 'undetermined',
    excludeFromBackup: async () => {},
  };
}
