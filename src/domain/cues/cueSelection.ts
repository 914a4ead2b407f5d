import type { CueKind } from '../cue';
import type { Profile } from '../profile';
import type { ZoneState } from '../ride';
import { getZoneState, isWarmingUp, type RideConditions } from '../rideConditions';

const UPPER_LIMIT_REPEAT_MS = 30_000;
const DELAY_AFTER_STOP_MS = 30_000;
const MOVING_WHILE_PAUSED_MS = 30_000;
const REDUCED_LOW_DELAY_MS = 30_000;
const REDUCED_TREND_BPM = 2;

/** Multiples of `repeatSec` before the first repeat of a cue, and before each later one. */
const REPEAT_FACTORS = {
  standard: { low: { first: 1, later: 1 }, high: { first: 1, later: 1 } },
  reduced: { low: { first: 2, later: 4 }, high: { first: 1, later: 2 } },
};

type CueSettings = Pick<Profile, 'cueFrequency' | 'repeatSec' | 'spokenUpdateMin'>;

/** An uninterrupted period in one zone state. */
interface Episode {
  zoneState: ZoneState;
  startMs: number;
  cueCount: number;
  lastCue: { kind: CueKind; atMs: number } | null;
  followsCuedEpisode: boolean;
}

export interface CueState {
  episode: Episode;
  lastStoppedAtMs: number;
  /** Null unless the rider is moving during a pause. */
  movingWhilePausedSinceMs: number | null;
  /** Ride time of the last spoken update. */
  lastUpdateSec: number;
  isPauseAnnounced: boolean;
  isPauseReminderPlayed: boolean;
  isSignalLossAnnounced: boolean;
  isWarmUpAnnounced: boolean;
  isGoalAnnounced: boolean;
}

function startEpisode(zoneState: ZoneState, startMs: number, followsCuedEpisode: boolean): Episode {
  return { zoneState, startMs, cueCount: 0, lastCue: null, followsCuedEpisode };
}

/** A pause or a met goal in the initial `conditions` is not announced. */
export function createCueState(conditions: RideConditions): CueState {
  return {
    episode: startEpisode('none', conditions.nowMs, false),
    lastStoppedAtMs: -Infinity,
    movingWhilePausedSinceMs: null,
    lastUpdateSec: conditions.totals.movingSec,
    isPauseAnnounced: conditions.isPaused,
    isPauseReminderPlayed: false,
    isSignalLossAnnounced: false,
    isWarmUpAnnounced: false,
    isGoalAnnounced: conditions.secToGoal === 0,
  };
}

/** Returns at most one cue. Another that is due at the same time follows on the next call. */
export function selectCue(
  previousState: CueState,
  conditions: RideConditions,
  settings: CueSettings,
): { state: CueState; kind: CueKind | null } {
  const state = applyConditions(previousState, conditions);
  const kind =
    selectPauseCue(state, conditions) ??
    selectSignalCue(state, conditions) ??
    selectZoneCue(state, conditions, settings) ??
    selectProgressCue(state, conditions, settings);
  if (kind === null) return { state, kind };

  const isSilenced = conditions.isMuted && kind !== 'upperLimit';
  return { state: recordCue(state, kind, conditions), kind: isSilenced ? null : kind };
}

function applyConditions(state: CueState, conditions: RideConditions): CueState {
  const { nowMs, heartRate, motion, isPaused } = conditions;
  const { episode } = state;
  const zoneState = getZoneState(heartRate.state, isPaused);
  const isSameEpisode = zoneState === episode.zoneState;
  const isMovingPaused = isPaused && motion.speedMps !== null && !motion.isStopped;
  return {
    ...state,
    episode: isSameEpisode ? episode : startEpisode(zoneState, nowMs, episode.cueCount > 0),
    lastStoppedAtMs: motion.isStopped ? nowMs : state.lastStoppedAtMs,
    movingWhilePausedSinceMs: isMovingPaused ? (state.movingWhilePausedSinceMs ?? nowMs) : null,
  };
}

function selectPauseCue(state: CueState, { nowMs, isPaused }: RideConditions): CueKind | null {
  if (isPaused !== state.isPauseAnnounced) return isPaused ? 'paused' : 'resumed';
  const movingMs = nowMs - (state.movingWhilePausedSinceMs ?? nowMs);
  const isReminderDue = movingMs >= MOVING_WHILE_PAUSED_MS && !state.isPauseReminderPlayed;
  return isReminderDue ? 'movingWhilePaused' : null;
}

function selectSignalCue(state: CueState, { heartRate, isPaused }: RideConditions): CueKind | null {
  const isSignalLost = heartRate.state === 'noSignal';
  if (isPaused || isSignalLost === state.isSignalLossAnnounced) return null;
  return isSignalLost ? 'signalLost' : 'signalRestored';
}

function selectZoneCue(
  state: CueState,
  conditions: RideConditions,
  settings: CueSettings,
): CueKind | null {
  const { episode } = state;
  if (conditions.heartRate.state === 'aboveLimit') {
    return isUpperLimitCueDue(episode, conditions) ? 'upperLimit' : null;
  }
  if (episode.zoneState === 'in') {
    return episode.followsCuedEpisode && episode.cueCount === 0 ? 'inZone' : null;
  }
  // These cues stay due while muted, so that unmuting tells a rider who is out of the zone.
  if (conditions.isMuted) return null;
  if (episode.zoneState === 'high' && isHighCueDue(episode, conditions, settings)) return 'high';
  if (episode.zoneState === 'low' && isLowCueDue(state, conditions, settings)) {
    return isWarmingUp(conditions) ? 'warmUp' : 'low';
  }
  return null;
}

function isUpperLimitCueDue({ lastCue }: Episode, { nowMs }: RideConditions): boolean {
  return lastCue?.kind !== 'upperLimit' || nowMs - lastCue.atMs >= UPPER_LIMIT_REPEAT_MS;
}

function isHighCueDue(
  episode: Episode,
  { nowMs, heartRate }: RideConditions,
  settings: CueSettings,
): boolean {
  if (episode.cueCount === 0) return true;
  const isFalling = heartRate.trendBpm <= -REDUCED_TREND_BPM;
  if (settings.cueFrequency === 'reduced' && isFalling) return false;
  return nowMs >= getNextCueTimeMs(episode, 'high', settings);
}

function isLowCueDue(state: CueState, conditions: RideConditions, settings: CueSettings): boolean {
  const { nowMs, heartRate, motion } = conditions;
  const { episode } = state;
  if (!conditions.canPromptForEffort) return false;
  if (isWarmingUp(conditions) && state.isWarmUpAnnounced) return false;
  if (motion.isDescending || nowMs - state.lastStoppedAtMs < DELAY_AFTER_STOP_MS) return false;
  if (settings.cueFrequency === 'reduced') {
    const isRising = heartRate.trendBpm >= REDUCED_TREND_BPM;
    if (isRising || nowMs - episode.startMs < REDUCED_LOW_DELAY_MS) return false;
  }
  return nowMs >= getNextCueTimeMs(episode, 'low', settings);
}

function getNextCueTimeMs(episode: Episode, kind: 'low' | 'high', settings: CueSettings): number {
  if (!episode.lastCue) return episode.startMs;
  const { first, later } = REPEAT_FACTORS[settings.cueFrequency][kind];
  return (
    episode.lastCue.atMs + (episode.cueCount === 1 ? first : later) * settings.repeatSec * 1000
  );
}

function selectProgressCue(
  state: CueState,
  { secToGoal, totals, isPaused }: RideConditions,
  { spokenUpdateMin }: CueSettings,
): CueKind | null {
  if (secToGoal === 0 && !state.isGoalAnnounced) return 'goalMet';
  if (spokenUpdateMin === null || isPaused) return null;
  const latestDueSec = totals.movingSec - (totals.movingSec % (spokenUpdateMin * 60));
  return latestDueSec > state.lastUpdateSec ? 'update' : null;
}

function recordCue(state: CueState, kind: CueKind, { nowMs, totals }: RideConditions): CueState {
  const { cueCount } = state.episode;
  const episode = { ...state.episode, cueCount: cueCount + 1, lastCue: { kind, atMs: nowMs } };
  switch (kind) {
    case 'low':
    case 'high':
    case 'upperLimit':
    case 'inZone':
      return { ...state, episode };
    case 'warmUp':
      return { ...state, episode, isWarmUpAnnounced: true };
    case 'signalLost':
    case 'signalRestored':
      return { ...state, isSignalLossAnnounced: kind === 'signalLost' };
    case 'paused':
      return { ...state, isPauseAnnounced: true, isSignalLossAnnounced: false };
    case 'resumed':
      return {
        ...state,
        episode: startEpisode('none', nowMs, false),
        isPauseAnnounced: false,
        isPauseReminderPlayed: false,
      };
    case 'movingWhilePaused':
      return { ...state, isPauseReminderPlayed: true };
    case 'goalMet':
      return { ...state, isGoalAnnounced: true };
    case 'update':
      return { ...state, lastUpdateSec: totals.movingSec };
  }
}
