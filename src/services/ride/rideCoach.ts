import isEqual from 'lodash/isEqual';
import type { CueKind } from '../../domain/cue';
import { createCueState, selectCue } from '../../domain/cues/cueSelection';
import { canPromptForEffort, type Profile } from '../../domain/profile';
import { createMotionTracker } from '../../domain/recording/motion';
import { getRideTargetBand, roundLocationSample, toRideSec } from '../../domain/ride';
import { getZoneState, type RideConditions } from '../../domain/rideConditions';
import type { LocationFix } from '../../ports/LocationSource';
import type { DailyGoal } from './dailyGoal';
import { createHeartRateTracker } from './heartRateTracker';
import type { UnsavedRide } from './unsavedRide';

/** Turns readings and fixes into samples, conditions and cues. It performs no I/O. */
export interface RideCoach {
  addReading(bpm: number): void;
  addFix(fix: LocationFix): void;
  startPause(): void;
  endPause(): void;
  /** Checks every deadline. `cueKind` is the cue that is due, and counts as played. */
  advanceClock(): { conditions: RideConditions; cueKind: CueKind | null };
}

interface CoachOptions {
  unsavedRide: UnsavedRide;
  dailyGoal: DailyGoal;
  getProfile: () => Profile;
  isMuted: () => boolean;
}

export function createRideCoach(options: CoachOptions): RideCoach {
  const { unsavedRide, dailyGoal, getProfile, isMuted } = options;
  const { getElapsedMs } = unsavedRide;
  const ride = unsavedRide.getRide();
  const recording = unsavedRide.getRecording();
  const motionTracker = createMotionTracker();
  const heartRateTracker = createHeartRateTracker({
    targetBand: getRideTargetBand(ride),
    getUpperLimitBpm: () => getProfile().upperLimitBpm,
    startMs: getElapsedMs(),
  });
  // A personal range that was entered after the start is not the range of this ride.
  const hasCustomBands = isEqual(ride.zoneBands, getProfile().customZoneBands);
  const zoneMethod = hasCustomBands ? getProfile().zoneMethod : 'age';
  let cueState = createCueState(getConditions(getElapsedMs()));

  function getConditions(nowMs: number): RideConditions {
    const totals = recording.getTotals(toRideSec(nowMs));
    const { takesHrMedication } = getProfile();
    return {
      nowMs,
      heartRate: heartRateTracker.getHeartRate(),
      motion: motionTracker.getMotion(toRideSec(nowMs)),
      totals,
      secToGoal: dailyGoal.getSecToGoal(totals.secInTarget),
      isPaused: recording.isPaused(),
      isMuted: isMuted(),
      canPromptForEffort: canPromptForEffort({ takesHrMedication, zoneMethod }),
    };
  }

  return {
    addReading(bpm) {
      const nowMs = getElapsedMs();
      heartRateTracker.addReading(bpm, nowMs);
      const state = getZoneState(heartRateTracker.getHeartRate().state, recording.isPaused());
      unsavedRide.addHrSample({ t: toRideSec(nowMs), bpm, state });
    },

    addFix({ monotonicMs, ...position }) {
      // A change of the wall clock can date a fix in the future, where it would block later fixes.
      const takenAtMs = Math.min(unsavedRide.toElapsedMs(monotonicMs), getElapsedMs());
      if (takenAtMs < 0) return;
      const sample = roundLocationSample({ ...position, t: toRideSec(takenAtMs) });
      motionTracker.addFix(sample);
      unsavedRide.addLocationSample(sample);
    },

    startPause: () => recording.startPause(toRideSec(getElapsedMs())),

    endPause() {
      const nowMs = getElapsedMs();
      recording.endPause(toRideSec(nowMs));
      heartRateTracker.resumeTracking(nowMs);
    },

    advanceClock() {
      const nowMs = getElapsedMs();
      heartRateTracker.advanceClock(nowMs);
      const conditions = getConditions(nowMs);
      const { state, kind } = selectCue(cueState, conditions, getProfile());
      cueState = state;
      return { conditions, cueKind: kind };
    },
  };
}
