import { useScreenStore } from '../../hooks/useScreenStore';
import { useServices } from '../../hooks/useServices';

/** False when restore was opened from Welcome. */
export function useHasProfile(): boolean {
  return useScreenStore(useServices().riderProfile.store, (profile) => profile !== null);
}
