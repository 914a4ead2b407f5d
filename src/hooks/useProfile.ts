import type { Profile } from '../domain/profile';
import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';

/** For screens that the root navigator shows only after setup. */
export function useProfile(): Profile {
  const { riderProfile } = useServices();
  return useScreenStore(riderProfile.store, riderProfile.getProfile);
}
