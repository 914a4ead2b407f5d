import type { RideRepository } from '../../database/rideRepository';
import { createRecording, type Recording } from '../../domain/recording/recording';
import {
  toRideSec,
  type HrSample,
  type LocationSample,
  type Ride,
  type RideSamples,
} from '../../domain/ride';
import type { Ports } from '../../ports/Ports';

const FLUSH_INTERVAL_SEC = 10;
const CONTINUE_TIMEOUT_MS = 30 * 60_000;

/** A ride from its start until it is saved or deleted: its time axis, its row and its write buffer. */
export interface UnsavedRide {
  /** As of the last flush, whether or not the write succeeded. */
  getRide(): Ride;
  getRecording(): Recording;
  /** Monotonic time from the start of the ride, pauses included. */
  getElapsedMs(): number;
  toElapsedMs(monotonicMs: number): number;
  /** For 30 minutes after the end, or after the last stored sample of an interrupted ride. */
  canContinue(): boolean;
  startPauseAtLastFlush(): void;
  hasStorageError(): boolean;
  addHrSample(sample: HrSample): void;
  addLocationSample(sample: LocationSample): void;
  isFlushDue(): boolean;
  /** Never throws, nor does `saveNote`: the next write includes the changes of a failed one. */
  flushSamples(status: 'recording' | 'ended'): void;
  saveNote(note: string | null): void;
  /** Throws without a change when the write fails, as does `deleteRide`. */
  saveRide(changes: Pick<Ride, 'note' | 'healthSyncState'>): void;
  deleteRide(): void;
}

type Dependencies = Pick<Ports, 'clock' | 'logger'> & {
  rideRepository: RideRepository;
};

export function createUnsavedRide(
  { clock, logger, rideRepository }: Dependencies,
  initial: { ride: Ride; isStored: boolean },
): UnsavedRide {
  let { ride, isStored } = initial;
  let buffer: RideSamples = { hrSamples: [], locationSamples: [] };
  let recording: Recording | null = null;
  let hasStorageError = false;
  // Monotonic time does not survive a restart, so the wall clock measures the time since a kill.
  const downtimeMs = isStored ? Math.max(0, clock.getEpochMs() - ride.endedAtMs) : 0;
  const originMs = Math.floor(clock.getMonotonicMs()) - downtimeMs - getLastFlushMs();
  let lastActivityMs = isStored ? rideRepository.getLastSampleSec(ride.id) * 1000 : 0;

  /** Lazy, because saving or discarding a recovered ride needs none of its samples. */
  function getRecording(): Recording {
    recording ??= createRecording(ride, {
      hrSamples: rideRepository.listHrSamples(ride.id),
      locationSamples: rideRepository.listLocationSamples(ride.id),
    });
    return recording;
  }

  function getLastFlushMs(): number {
    return ride.endedAtMs - ride.startedAtMs;
  }

  function toElapsedMs(monotonicMs: number): number {
    return Math.floor(monotonicMs) - originMs;
  }

  function getElapsedMs(): number {
    return toElapsedMs(clock.getMonotonicMs());
  }

  function writeRide(row: Ride): void {
    if (isStored) rideRepository.updateRide(row.id, row, buffer);
    else rideRepository.insertRide(row, buffer);
    isStored = true;
    buffer = { hrSamples: [], locationSamples: [] };
  }

  function updateRide(changes: Partial<Ride>): void {
    ride = { ...ride, ...changes };
    try {
      writeRide(ride);
      hasStorageError = false;
    } catch (error) {
      hasStorageError = true;
      logger.logError(`Failed to write ride ${ride.id}`, error);
    }
  }

  return {
    getRecording,
    getElapsedMs,
    toElapsedMs,
    getRide: () => ride,
    canContinue: () => getElapsedMs() - lastActivityMs < CONTINUE_TIMEOUT_MS,
    startPauseAtLastFlush: () => getRecording().startPause(toRideSec(getLastFlushMs())),
    hasStorageError: () => hasStorageError,
    isFlushDue: () => toRideSec(getElapsedMs()) >= toRideSec(getLastFlushMs()) + FLUSH_INTERVAL_SEC,
    saveNote: (note) => updateRide({ note }),
    saveRide: (changes) => writeRide({ ...ride, ...changes, status: 'saved' }),

    addHrSample(sample) {
      if (getRecording().addHrSample(sample)) buffer.hrSamples.push(sample);
    },

    addLocationSample(sample) {
      if (getRecording().addLocationSample(sample)) buffer.locationSamples.push(sample);
    },

    flushSamples(status) {
      const elapsedMs = getElapsedMs();
      lastActivityMs = elapsedMs;
      updateRide({
        ...getRecording().getTotals(toRideSec(elapsedMs)),
        pauses: getRecording().listPauses(toRideSec(elapsedMs)),
        endedAtMs: ride.startedAtMs + elapsedMs,
        status,
      });
    },

    deleteRide() {
      if (isStored) rideRepository.deleteRide(ride.id);
    },
  };
}
