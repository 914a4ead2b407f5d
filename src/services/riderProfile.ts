import { createStore } from 'zustand/vanilla';
import type { ProfileRepository } from '../database/profileRepository';
import {
  getProfileTargetBand,
  getRegionUnits,
  isUpperLimitUnderTarget,
  PROFILE_DEFAULTS,
  type Profile,
  type SetupSettings,
} from '../domain/profile';
import type { Ports } from '../ports/Ports';
import type { Calendar } from './calendar';
import type { ReadonlyStore } from './store';

/** A failed write throws and leaves the store unchanged. */
export interface RiderProfile {
  /** Null until setup is complete. */
  store: ReadonlyStore<Profile | null>;
  getProfile(): Profile;
  /** Saves the first profile, with the units of the phone's region. */
  completeSetup(settings: SetupSettings): void;
  /** Throws when `upperLimitBpm` is under the top of the target band, as does `updateProfile`. */
  saveProfile(profile: Profile): void;
  updateProfile(changes: Partial<Profile>): void;
  /** Reads the profile again after the database was erased. */
  reloadProfile(): void;
}

interface Dependencies extends Pick<Ports, 'createUuid' | 'systemSettings'> {
  calendar: Calendar;
  profileRepository: ProfileRepository;
}

export function createRiderProfile(dependencies: Dependencies): RiderProfile {
  const { calendar, createUuid, profileRepository, systemSettings } = dependencies;
  const store = createStore<Profile | null>(profileRepository.findProfile);

  function getProfile(): Profile {
    const profile = store.getState();
    if (!profile) throw new Error('getProfile requires a saved profile');
    return profile;
  }

  function saveProfile(profile: Profile): void {
    const today = calendar.getToday();
    if (isUpperLimitUnderTarget(profile, today)) {
      const { highBpm } = getProfileTargetBand(profile, today);
      throw new RangeError(
        `upperLimitBpm must be at least the target's highBpm of ${highBpm}, received ${profile.upperLimitBpm}`,
      );
    }
    profileRepository.replaceProfile(profile);
    store.setState(profile, true);
  }

  function completeSetup(settings: SetupSettings): void {
    saveProfile({
      ...PROFILE_DEFAULTS,
      ...settings,
      id: createUuid(),
      units: getRegionUnits(systemSettings.getLocale().regionCode),
      disclaimerAccepted: true,
    });
  }

  return {
    store,
    getProfile,
    completeSetup,
    saveProfile,
    updateProfile: (changes) => saveProfile({ ...getProfile(), ...changes }),
    reloadProfile: () => store.setState(profileRepository.findProfile(), true),
  };
}
