import type { Profile } from '../../domain/profile';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

interface ProfileUpdate {
  profile: Profile;
  /** Saves at once. After a failure, `profile` keeps its earlier values. */
  updateProfile: (changes: Partial<Profile>) => void;
  hasFailed: boolean;
}

export function useProfileUpdate(): ProfileUpdate {
  const { runAction, hasFailed } = useAction(useServices().riderProfile.updateProfile);
  return { profile: useProfile(), updateProfile: runAction, hasFailed };
}
