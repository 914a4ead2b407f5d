import { Platform } from 'react-native';
import type { HealthSyncError } from '../domain/healthSync';
import { useAction } from './useAction';
import { useServices } from './useServices';

interface HealthStoreAction {
  label: string;
  onPress: () => void;
}

/** Returns the button that opens the system page where `error` can be fixed, or null without one. */
export function useHealthStoreAction(error: HealthSyncError | null): HealthStoreAction | null {
  const { healthSync, systemSettings } = useServices();
  const { runAction: openHealthPage } = useAction(() => systemSettings.openPage('health'));
  const storeName = healthSync.displayName;

  if (error === 'denied') return { label: `Open ${storeName}`, onPress: openHealthPage };
  // Only Android's health store can be installed.
  if (error === 'unavailable' && Platform.OS === 'android') {
    return { label: `Get ${storeName}`, onPress: openHealthPage };
  }
  return null;
}
