import { createEmitter, type Unsubscribe } from '../domain/emitter';
import type { Clock } from '../ports/Clock';
import type { AndroidRideSupport, SystemTime } from './rideSupport';

const TICK_INTERVAL_MS = 1000;

/** Runs one ticker, and only while a listener exists. */
function createClock(
  systemTime: SystemTime,
  startTicker: (onTick: () => void) => Unsubscribe,
): Clock {
  const ticks = createEmitter();
  let stopTicker: Unsubscribe | null = null;

  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => systemTime.getMonotonicMs(),
    getUtcOffsetMin: () => systemTime.getUtcOffsetMin(),
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),

    subscribeToTicks(listener) {
      const unsubscribe = ticks.subscribe(listener);
      stopTicker ??= startTicker(() => ticks.emit());
      return () => {
        unsubscribe();
        if (ticks.getListenerCount() > 0) return;
        stopTicker?.();
        stopTicker = null;
      };
    },
  };
}

export function createIosClock(systemTime: SystemTime): Clock {
  return createClock(systemTime, (onTick) => {
    const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  });
}

/** Android drives JavaScript timers from display frames, which can stop in the background. */
export function createAndroidClock(rideSupport: AndroidRideSupport): Clock {
  return createClock(rideSupport, (onTick) => {
    const subscription = rideSupport.addListener('onTick', onTick);
    rideSupport.startTicker(TICK_INTERVAL_MS);
    return () => {
      rideSupport.stopTicker();
      subscription.remove();
    };
  });
}
