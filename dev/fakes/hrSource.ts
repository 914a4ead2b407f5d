import type { Clock } from '../../src/ports/Clock';
import type { HrConnectionRequest, HrSource } from '../../src/ports/HrSource';

/** One value per second. Null sends no reading in that second. */
export type BpmSequence = (number | null)[];

export interface FakeHrSource extends HrSource {
  /** 'pending': attempts neither succeed nor fail, as on iOS during a ride. */
  connectionMode: 'succeed' | 'fail' | 'pending';
  batteryPercent: number | null;
  /** Monotonic time of each `openConnection` call. */
  attemptTimesMs: number[];
  /** Sends `bpm` on every tick. */
  setBpm(bpm: number | null): void;
  /** Starts at the next tick and repeats. */
  playSequence(sequence: BpmSequence): void;
  dropConnection(): void;
  isConnected(): boolean;
}

/**
 * An attempt settles on the next tick, and each tick while connected sends one reading. A tick for
 * which `isTransmitting` returns false does neither.
 */
export function createFakeHrSource(
  clock: Clock,
  isTransmitting: (bpm: number | null) => boolean = () => true,
): FakeHrSource {
  let request: HrConnectionRequest | null = null;
  let isConnected = false;
  let sequence: BpmSequence = [null];
  let sequenceIndex = 0;

  const source: FakeHrSource = {
    connectionMode: 'succeed',
    batteryPercent: null,
    attemptTimesMs: [],
    isConnected: () => isConnected,
    setBpm: (bpm) => source.playSequence([bpm]),

    playSequence(newSequence) {
      sequence = newSequence;
      sequenceIndex = 0;
    },

    dropConnection() {
      const droppedRequest = request;
      request = null;
      isConnected = false;
      droppedRequest?.onDisconnected();
    },

    openConnection(newRequest) {
      if (request) throw new Error(`The connection to sensorId ${request.sensorId} is still open`);
      request = newRequest;
      source.attemptTimesMs.push(clock.getMonotonicMs());
      return {
        close() {
          if (request !== newRequest) return;
          request = null;
          isConnected = false;
        },
      };
    },
  };

  function settleAttempt(): void {
    if (source.connectionMode === 'fail') source.dropConnection();
    if (source.connectionMode !== 'succeed') return;
    isConnected = true;
    request?.onConnected();
    if (source.batteryPercent !== null) request?.onBatteryLevel(source.batteryPercent);
  }

  clock.subscribeToTicks(() => {
    const bpm = sequence[sequenceIndex++ % sequence.length] ?? null;
    if (!isTransmitting(bpm)) return;
    if (request && !isConnected) settleAttempt();
    if (isConnected && bpm !== null) {
      request?.onReading({ bpm, monotonicMs: clock.getMonotonicMs() });
    }
  });

  return source;
}
