export type CueKind =
  | 'low'
  | 'high'
  | 'inZone'
  | 'warmUp'
  | 'upperLimit'
  | 'signalLost'
  | 'signalRestored'
  | 'paused'
  | 'resumed'
  | 'movingWhilePaused'
  | 'goalMet'
  | 'update';

/** Names a bundled sound and the vibration pattern with the same meaning. */
export type CueTone =
  'low' | 'high' | 'inZone' | 'upperLimit' | 'signalLost' | 'goalMet' | 'notice';

export interface Cue {
  kind: CueKind;
  /** Spoken by an 'update', as is `secInTarget`. */
  bpm: number | null;
  secInTarget: number;
}
