import { createStore } from 'zustand/vanilla';
import type { ProfileRepository } from '../database/profileRepository';
import type { Profile } from '../domain/profile';
import type { ReadonlyStore } from './store';

/** A failed write throws and leaves the store unchanged. */
export interface RiderProfile {
  /** Null until setup is complete. */
  store: ReadonlyStore<Profile | null>;
  getProfile(): Profile;
  saveProfile(profile: Profile): void;
  updateProfile(changes: Partial<Profile>): void;
  /** Reads the profile again after the database was erased. */
  reloadProfile(): void;
}

export function createRiderProfile({
  profileRepository,
}: {
  profileRepository: ProfileRepository;
}): RiderProfile {
  const store = createStore<Profile | null>(profileRepository.findProfile);

  function getProfile(): Profile {
    const profile = store.getState();
    if (!profile) throw new Error('getProfile requires a saved profile');
    return profile;
  }

  function saveProfile(profile: Profile): void {
    profileRepository.replaceProfile(profile);
    store.setState(profile, true);
  }

  return {
    store,
    getProfile,
    saveProfile,
    updateProfile: (changes) => saveProfile({ ...getProfile(), ...changes }),
    reloadProfile: () => store.setState(profileRepository.findProfile(), true),
  };
}
