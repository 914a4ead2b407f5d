import type { Unsubscribe } from '../domain/emitter';

export interface Clock {
  /** Wall-clock time, for dates only. It can jump in either direction. */
  getEpochMs(): number;
  /** For durations. It never decreases, and it advances while the phone sleeps. */
  getMonotonicMs(): number;
  /** Minutes east of UTC, now. */
  getUtcOffsetMin(): number;
  /** About 1 Hz, also with the screen locked during a ride. Ticks can be late or skipped. */
  subscribeToTicks(listener: () => void): Unsubscribe;
  /** Resolves after pending touches and renders. Long foreground work awaits it between steps. */
  yieldToEventLoop(): Promise<void>;
}
