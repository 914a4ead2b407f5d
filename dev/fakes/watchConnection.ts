import type { CueTone } from '../../src/domain/cue';
import { createEmitter } from '../../src/domain/emitter';
import type { WatchStatus } from '../../src/domain/sensor';
import type { Clock } from '../../src/ports/Clock';
import type { WatchConnection } from '../../src/ports/WatchConnection';
import { createFakeHrSource, type FakeHrSource } from './hrSource';

interface FakeWatchConnection extends WatchConnection {
  isWorkoutRunning: boolean;
  sentStatuses: Parameters<WatchConnection['sendRideStatus']>[0][];
  sentCues: CueTone[];
  setStatus(changes: Partial<WatchStatus>): void;
}

function createFakeWatchConnection(): FakeWatchConnection {
  const statusChanges = createEmitter();
  let status: WatchStatus = { isPaired: true, isAppInstalled: true, isReachable: true };

  const connection: FakeWatchConnection = {
    isWorkoutRunning: false,
    sentStatuses: [],
    sentCues: [],
    getStatus: async () => status,
    subscribeToStatusChanges: statusChanges.subscribe,
    setStatus(changes) {
      status = { ...status, ...changes };
      statusChanges.emit();
    },
    startWorkout() {
      connection.isWorkoutRunning = true;
    },
    stopWorkout() {
      connection.isWorkoutRunning = false;
    },
    sendRideStatus(rideStatus) {
      connection.sentStatuses.push(rideStatus);
    },
    sendCue(tone) {
      connection.sentCues.push(tone);
    },
  };
  return connection;
}

export interface FakeWatch {
  source: FakeHrSource;
  connection: FakeWatchConnection;
}

/** Like the watch app, it sends only during a workout, and connects with its first reading. */
export function createFakeWatch(clock: Clock): FakeWatch {
  const connection = createFakeWatchConnection();
  const source = createFakeHrSource(clock, (bpm) => connection.isWorkoutRunning && bpm !== null);
  return { source, connection };
}
