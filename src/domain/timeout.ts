import type { Unsubscribe } from './emitter';

/** The part of the `Clock` port that a timeout needs. */
interface TickSource {
  getMonotonicMs(): number;
  subscribeToTicks(listener: () => void): Unsubscribe;
}

/** Like `setTimeout`, but driven by ticks, so that it also fires with the screen locked. */
export function setTickTimeout(
  clock: TickSource,
  delayMs: number,
  callback: () => void,
): Unsubscribe {
  const deadlineMs = clock.getMonotonicMs() + delayMs;
  const unsubscribe = clock.subscribeToTicks(() => {
    if (clock.getMonotonicMs() < deadlineMs) return;
    unsubscribe();
    callback();
  });
  return unsubscribe;
}

/** Settles like `promise`, or rejects on the first tick after `timeoutMs`. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  { clock, timeoutMs, operation }: { clock: TickSource; timeoutMs: number; operation: string },
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = setTickTimeout(clock, timeoutMs, () =>
      reject(new Error(`${operation} timed out after ${timeoutMs} ms`)),
    );
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}
