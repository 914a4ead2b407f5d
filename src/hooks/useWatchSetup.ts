import { useEffect } from 'react';
import type { WatchSetup, WatchSetupState } from '../services/watchSetup';
import { useScreenStore } from './useScreenStore';

export type { WatchSetup };

/** Runs until unmount, so that the workout continues under the ride's permission screen. */
export function useWatchSetup({ startSetup, store }: WatchSetup): WatchSetupState {
  useEffect(() => startSetup(), [startSetup]);
  return useScreenStore(store);
}
