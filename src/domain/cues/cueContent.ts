import type { Cue, CueKind, CueTone } from '../cue';
import { formatWholeMinutes } from '../format';
import type { Profile } from '../profile';

export const CUE_TONES: Record<CueKind, CueTone> = {
  low: 'low',
  warmUp: 'low',
  high: 'high',
  upperLimit: 'upperLimit',
  inZone: 'inZone',
  signalLost: 'signalLost',
  signalRestored: 'notice',
  paused: 'notice',
  resumed: 'notice',
  movingWhilePaused: 'notice',
  goalMet: 'goalMet',
  update: 'notice',
};

const SENTENCES: Record<Exclude<CueKind, 'update'>, string> = {
  low: 'Heart rate low — add effort',
  warmUp: 'Heart rate low — warm up gently',
  high: 'Heart rate high — ease off',
  upperLimit: 'Heart rate over your limit — slow down and rest now',
  inZone: 'Heart rate in zone',
  signalLost: 'Heart rate signal lost',
  signalRestored: 'Heart rate signal is back',
  paused: 'Ride paused',
  resumed: 'Ride resumed',
  movingWhilePaused: 'Your ride is still paused',
  goalMet: 'Daily goal reached — well done',
};

const ASSIST_ADVICE: Partial<Record<CueKind, string>> = {
  low: 'Try less pedal assist',
  high: 'Try more pedal assist',
};

export function getCueText({ kind, bpm, secInTarget }: Cue, includesAdvice: boolean): string {
  if (kind === 'update') {
    const timeInZone = `${formatWholeMinutes(secInTarget)} in zone`;
    return bpm === null ? timeInZone : `Heart rate ${bpm}. ${timeInZone}`;
  }
  const advice = ASSIST_ADVICE[kind];
  return includesAdvice && advice ? `${SENTENCES[kind]}. ${advice}` : SENTENCES[kind];
}

export function isCueAudible(kind: CueKind, profile: Profile): boolean {
  if (kind === 'inZone' && profile.cueFrequency === 'reduced') return false;
  if (kind === 'update' && profile.audioMode === 'tone') return false;
  return profile.audioOn;
}

export function isCueHaptic(kind: CueKind, profile: Profile): boolean {
  return profile.vibrationOn && kind !== 'update';
}
