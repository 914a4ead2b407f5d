import type { WatchStatus } from './sensor';

/** 'waiting' covers both Start and the permission prompt, which the phone cannot observe. */
export type WatchSetupStage = 'notPaired' | 'notInstalled' | 'notOpen' | 'waiting' | 'receiving';

interface WatchObservation extends WatchStatus {
  bpm: number | null;
}

export function getWatchSetupStage(
  { isPaired, isAppInstalled, isReachable, bpm }: WatchObservation,
  previousStage: WatchSetupStage | null,
): WatchSetupStage {
  if (bpm !== null) return 'receiving';
  if (!isPaired) return 'notPaired';
  if (!isAppInstalled) return 'notInstalled';
  // An open watch app becomes unreachable whenever its display dims.
  const wasOpened = previousStage === 'waiting' || previousStage === 'receiving';
  return isReachable || wasOpened ? 'waiting' : 'notOpen';
}
