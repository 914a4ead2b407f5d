import { createEmitter } from '../../src/domain/emitter';
import type { Clock } from '../../src/ports/Clock';

export interface FakeClock extends Clock {
  /** Advances both time sources by one second and notifies the tick listeners. */
  emitTick(): void;
  /** Advances both time sources without a tick, as while the process is suspended or killed. */
  skipTime(durationMs: number): void;
  /** Changes the wall clock only. */
  setEpochMs(epochMs: number): void;
  setUtcOffsetMin(utcOffsetMin: number): void;
  getTickListenerCount(): number;
}

export interface FakeClockOptions {
  epochMs: number;
  utcOffsetMin: number;
  yieldToEventLoop?: Clock['yieldToEventLoop'];
}

export function createFakeClock(options: FakeClockOptions): FakeClock {
  const ticks = createEmitter();
  let { epochMs, utcOffsetMin } = options;
  // An arbitrary origin exposes code that assumes 0 or mixes the two time sources.
  let monotonicMs = 7_654_321;

  function skipTime(durationMs: number): void {
    epochMs += durationMs;
    monotonicMs += durationMs;
  }

  return {
    getEpochMs: () => epochMs,
    getMonotonicMs: () => monotonicMs,
    getUtcOffsetMin: () => utcOffsetMin,
    subscribeToTicks: ticks.subscribe,
    yieldToEventLoop: options.yieldToEventLoop ?? (() => Promise.resolve()),
    getTickListenerCount: ticks.getListenerCount,
    skipTime,
    emitTick() {
      skipTime(1000);
      ticks.emit();
    },
    setEpochMs(value) {
      epochMs = value;
    },
    setUtcOffsetMin(value) {
      utcOffsetMin = value;
    },
  };
}
