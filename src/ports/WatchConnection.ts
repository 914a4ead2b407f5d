import type { CueTone } from '../domain/cue';
import type { Unsubscribe } from '../domain/emitter';
import type { ZoneState } from '../domain/ride';
import type { WatchStatus } from '../domain/sensor';

/** Controls the Apple Watch app, whose readings arrive through an `HrSource`. Sends are best effort. */
export interface WatchConnection {
  /** Every field is false until the session has activated, so callers poll. */
  getStatus(): Promise<WatchStatus>;
  subscribeToStatusChanges(listener: () => void): Unsubscribe;
  /** Launches the watch app and starts its workout session. */
  startWorkout(): void;
  stopWorkout(): void;
  sendRideStatus(status: { state: ZoneState; title: string }): void;
  sendCue(tone: CueTone): void;
}
