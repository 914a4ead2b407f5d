import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import type { DiscoveryStatus, StrapDiscoveryState } from '../services/strapDiscovery';
import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';

export type { DiscoveryStatus };

/** Scans while the screen is focused. Unmounting clears the results and a failed pairing. */
export function useStrapDiscovery(): StrapDiscoveryState {
  const { sensorConnection, strapDiscovery } = useServices();
  useFocusEffect(strapDiscovery.startDiscovery);
  useEffect(() => {
    return () => {
      strapDiscovery.resetDiscovery();
      if (sensorConnection.store.getState().pairing?.status === 'failed') {
        sensorConnection.cancelPairing();
      }
    };
  }, [sensorConnection, strapDiscovery]);
  return useScreenStore(strapDiscovery.store);
}
