import { createActor } from 'xstate';
import { MAX_SAMPLE_INTERVAL_SEC } from '../../domain/recording/hrTotals';
import { SIGNAL_TIMEOUT_SEC } from '../../domain/ride';
import type { HeartRate } from '../../domain/rideConditions';
import type { BpmRange } from '../../domain/zones';
import { zoneMachine } from './zoneMachine';

const SIGNAL_TIMEOUT_MS = SIGNAL_TIMEOUT_SEC * 1000;
const TREND_WINDOW_MS = 10_000;

/** Drives the zone machine with readings and deadlines. `nowMs` never decreases between calls. */
export interface HeartRateTracker {
  addReading(bpm: number, nowMs: number): void;
  advanceClock(nowMs: number): void;
  /** Starts from 'reading' again, as at the start of a ride. */
  resumeTracking(nowMs: number): void;
  getHeartRate(): HeartRate;
}

interface TrackerOptions {
  targetBand: BpmRange;
  getUpperLimitBpm: () => number | null;
  startMs: number;
}

export function createHeartRateTracker(options: TrackerOptions): HeartRateTracker {
  const actor = createActor(zoneMachine, { input: options.targetBand }).start();
  // The readings within `TREND_WINDOW_MS`, oldest first. Empty without a signal.
  let readings: { bpm: number; atMs: number }[] = [];
  let signalExpiresAtMs = options.startMs + SIGNAL_TIMEOUT_MS;

  function sendMeasurement(bpm: number, nowMs: number): void {
    actor.send({ type: 'measure', bpm, upperLimitBpm: options.getUpperLimitBpm(), nowMs });
  }

  function checkSignalTimeout(nowMs: number): void {
    if (nowMs < signalExpiresAtMs) return;
    signalExpiresAtMs = Infinity;
    readings = [];
    actor.send({ type: 'loseSignal' });
  }

  return {
    addReading(bpm, nowMs) {
      checkSignalTimeout(nowMs);
      signalExpiresAtMs = nowMs + SIGNAL_TIMEOUT_MS;
      readings = readings.filter((reading) => reading.atMs >= nowMs - TREND_WINDOW_MS);
      readings.push({ bpm, atMs: nowMs });
      sendMeasurement(bpm, nowMs);
    },

    advanceClock(nowMs) {
      checkSignalTimeout(nowMs);
      const { band, limit } = actor.getSnapshot().context;
      const reading = readings.at(-1);
      if (!reading || (band?.hasHeld && limit?.hasHeld)) return;
      // The age limit keeps one outlier before a dropout from changing the state.
      if (nowMs - reading.atMs < MAX_SAMPLE_INTERVAL_SEC * 1000) {
        sendMeasurement(reading.bpm, nowMs);
      }
    },

    resumeTracking(nowMs) {
      checkSignalTimeout(nowMs);
      if (readings.length === 0) signalExpiresAtMs = nowMs + SIGNAL_TIMEOUT_MS;
      actor.send({ type: 'resume' });
    },

    getHeartRate() {
      const oldest = readings[0];
      const latest = readings.at(-1);
      return {
        state: actor.getSnapshot().value,
        bpm: latest?.bpm ?? null,
        trendBpm: oldest && latest ? latest.bpm - oldest.bpm : 0,
      };
    },
  };
}
