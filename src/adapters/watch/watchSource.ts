import type * as WatchConnectivity from 'react-native-watch-connectivity';
import type { Clock } from '../../ports/Clock';
import type { HrConnectionRequest, HrSource } from '../../ports/HrSource';
import { parseWatchMessage } from './watchMessage';

const MAX_MESSAGE_AGE_MS = 5000;

/**
 * An attempt stays pending until the first valid message and never reports a disconnection:
 * reachability is unreliable during a workout, so only the age of the last sample shows signal loss.
 */
export function createWatchSource(
  { watchEvents }: Pick<typeof WatchConnectivity, 'watchEvents'>,
  clock: Clock,
): HrSource {
  let activeRequest: HrConnectionRequest | null = null;
  let isConnected = false;
  let lastSentAtEpochMs = -Infinity;

  function isRecent(epochMs: number): boolean {
    return Math.abs(clock.getEpochMs() - epochMs) <= MAX_MESSAGE_AGE_MS;
  }

  function handleMessage(message: unknown): void {
    const reading = parseWatchMessage(message);
    if (!activeRequest || !reading || !isRecent(reading.sentAtEpochMs)) return;
    // After the wall clock is set back, `lastSentAtEpochMs` lies in the future and is disregarded.
    if (reading.sentAtEpochMs <= lastSentAtEpochMs && isRecent(lastSentAtEpochMs)) return;
    lastSentAtEpochMs = reading.sentAtEpochMs;

    const request = activeRequest;
    if (!isConnected) {
      isConnected = true;
      request.onConnected();
    }
    // `onConnected` can close the connection.
    if (request !== activeRequest) return;
    const ageMs = Math.max(0, clock.getEpochMs() - reading.sentAtEpochMs);
    request.onReading({ bpm: reading.bpm, monotonicMs: clock.getMonotonicMs() - ageMs });
  }

  // Permanent, because the library buffers messages without limit while it has no listener.
  watchEvents.on('message', handleMessage);

  return {
    openConnection(request) {
      activeRequest = request;
      isConnected = false;
      return {
        close() {
          if (activeRequest === request) activeRequest = null;
        },
      };
    },
  };
}
