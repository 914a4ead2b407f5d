import { createActor } from 'xstate';
import { createStore } from 'zustand/vanilla';
import type { ActiveRide } from '../../domain/activeRide';
import { createEmitter, type Unsubscribe } from '../../domain/emitter';
import { createNewRide } from '../../domain/recording/newRide';
import { MAX_NOTE_LENGTH, normalizeNote } from '../../domain/ride';
import type { HrReading } from '../../domain/sensor';
import type { Ports } from '../../ports/Ports';
import type { RideHistory } from '../rideHistory';
import type { ReadonlyStore } from '../store';
import { rideMachine, type RideCommand } from './rideMachine';
import { createRideResources, type RideResourceDependencies } from './rideResources';
import { createRideSession, type RideSession, type RideSessionDependencies } from './rideSession';
import { createUnsavedRide, type UnsavedRide } from './unsavedRide';

/** The slowest straps send every 2 s. */
const MAX_CURRENT_READING_AGE_MS = 2000;

/** A command that the current phase does not accept does nothing. */
export interface RideRecorder {
  /** While recording, changes once per tick and when the status changes. */
  store: ReadonlyStore<ActiveRide>;
  /** Shows no permission prompt. */
  startRide(): void;
  pauseRide(): void;
  resumeRide(): void;
  endRide(): void;
  /** Records the gap as a pause. After the time limit it only sets `canContinue` to false. */
  continueRide(): void;
  setMuted(isMuted: boolean): void;
  /** Stores the note of an unsaved ride, so that a kill does not lose it. Never throws. */
  saveNoteDraft(text: string): void;
  /** Throws and keeps the ride when the write fails, as does `discardRide`. */
  saveRide(noteText: string): void;
  discardRide(): void;
  subscribeToSavedRides(listener: () => void): Unsubscribe;
}

type Dependencies = RideResourceDependencies &
  RideSessionDependencies &
  Pick<Ports, 'createUuid'> & { rideHistory: RideHistory };

export function createRideRecorder(dependencies: Dependencies): RideRecorder {
  const { appLifecycle, clock, createUuid, cuePlayer, sensorConnection } = dependencies;
  const { rideHistory, rideRepository, riderProfile } = dependencies;
  const store = createStore<ActiveRide>(() => ({ phase: 'idle' }));
  const actor = createActor(rideMachine).start();
  const resources = createRideResources(dependencies);
  const savedRides = createEmitter();
  let unsavedRide: UnsavedRide | null = null;
  let session: RideSession | null = null;
  let lastReading: HrReading | null = null;
  let isMuted = false;

  function canSendCommand(type: RideCommand): boolean {
    return actor.getSnapshot().can({ type });
  }

  /** Returns whether the current phase accepted the command. */
  function sendCommand(type: RideCommand): boolean {
    const isAccepted = canSendCommand(type);
    actor.send({ type });
    return isAccepted;
  }

  function getCurrentBpm(): number | null {
    const minMonotonicMs = clock.getMonotonicMs() - MAX_CURRENT_READING_AGE_MS;
    return lastReading && lastReading.monotonicMs >= minMonotonicMs ? lastReading.bpm : null;
  }

  function startSession(command: 'start' | 'continue', ride: UnsavedRide): void {
    session = createRideSession(dependencies, {
      unsavedRide: ride,
      resources,
      isMuted: () => isMuted,
      onSnapshot: (snapshot) => store.setState({ phase: 'recording', snapshot }, true),
    });
    // Creating the session reads the database. If that throws, the phase has not changed yet.
    sendCommand(command);
    unsavedRide = ride;
    session.startSession(getCurrentBpm());
  }

  function stopSession(): void {
    session?.stopSession();
    session = null;
  }

  function publishStoppedRide(): void {
    const phase = actor.getSnapshot().value;
    if (!unsavedRide || (phase !== 'ended' && phase !== 'interrupted')) return;
    const canContinue = unsavedRide.canContinue();
    store.setState({ phase, ride: unsavedRide.getRide(), canContinue }, true);
  }

  function closeRide(command: 'save' | 'discard'): void {
    sendCommand(command);
    stopSession();
    unsavedRide = null;
    store.setState({ phase: 'idle' }, true);
  }

  function recoverRide(): void {
    resources.releaseResources();
    const ride = rideRepository.findUnsavedRide();
    if (!ride) return;
    sendCommand('recover');
    unsavedRide = createUnsavedRide(dependencies, { ride, isStored: true });
    publishStoppedRide();
  }

  sensorConnection.subscribeToReadings((reading) => (lastReading = reading));
  appLifecycle.subscribeToForeground(publishStoppedRide);
  recoverRide();

  return {
    store,
    subscribeToSavedRides: savedRides.subscribe,

    startRide() {
      if (!canSendCommand('start')) return;
      const ride = createNewRide(riderProfile.getProfile(), {
        id: createUuid(),
        startedAtMs: clock.getEpochMs(),
        utcOffsetMin: clock.getUtcOffsetMin(),
        sensorKind: sensorConnection.store.getState().sensor?.kind ?? 'strap',
      });
      isMuted = false;
      cuePlayer.resetAssistAdvice();
      startSession('start', createUnsavedRide(dependencies, { ride, isStored: false }));
    },

    pauseRide() {
      if (sendCommand('pause')) session?.pauseSession();
    },

    resumeRide() {
      if (sendCommand('resume')) session?.resumeSession();
    },

    endRide() {
      if (!sendCommand('end')) return;
      stopSession();
      unsavedRide?.flushSamples('ended');
      publishStoppedRide();
    },

    continueRide() {
      if (canSendCommand('continue') && unsavedRide?.canContinue()) {
        unsavedRide.startPauseAtLastFlush();
        startSession('continue', unsavedRide);
      } else {
        publishStoppedRide();
      }
    },

    setMuted(value) {
      isMuted = value;
      if (isMuted) cuePlayer.dropQueuedCues();
      session?.refreshSnapshot();
    },

    saveNoteDraft(text) {
      if (!canSendCommand('save')) return;
      unsavedRide?.saveNote(normalizeNote(text.trim().slice(0, MAX_NOTE_LENGTH)));
      publishStoppedRide();
    },

    saveRide(noteText) {
      if (!canSendCommand('save')) return;
      const healthSyncState = riderProfile.getProfile().healthSaveOn ? 'pending' : 'off';
      unsavedRide?.saveRide({ note: normalizeNote(noteText), healthSyncState });
      closeRide('save');
      rideHistory.invalidateQueries();
      savedRides.emit();
    },

    discardRide() {
      if (!canSendCommand('discard')) return;
      unsavedRide?.deleteRide();
      closeRide('discard');
    },
  };
}
