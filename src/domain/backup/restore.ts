import type { DateRange } from '../localDate';
import type { Profile } from '../profile';
import type { Ride } from '../ride';
import type { BackupProblem } from './backupFile';

export interface BackupPreview {
  fileName: string;
  rideCount: number;
  /** Rides whose id is not on this phone. */
  newRideCount: number;
  /** Null without rides. */
  dateRange: DateRange | null;
  /** Null when the backup's profile is missing or damaged. */
  profile: Profile | null;
}

export interface RestoreResult {
  /** After 'stopped' or 'writeFailed', the rides added so far stay and the profile is unchanged. */
  outcome: 'completed' | 'stopped' | 'writeFailed';
  addedRideCount: number;
  damagedRideCount: number;
  isProfileRestored: boolean;
}

export type RestoreState =
  | { status: 'idle' }
  | { status: 'opening' }
  | { status: 'rejected'; problem: BackupProblem }
  | { status: 'previewing'; preview: BackupPreview }
  | { status: 'restoring'; processedRideCount: number; newRideCount: number }
  | { status: 'finished'; result: RestoreResult };

/** The next launch would write a 'pending' ride to the health store. */
export function cancelPendingHealthSync(ride: Ride): Ride {
  return ride.healthSyncState === 'pending' ? { ...ride, healthSyncState: 'off' } : ride;
}

/** Health permission belongs to a phone, so the phone's own `healthSaveOn` is kept. */
export function mergeRestoredProfile(
  backupProfile: Profile,
  phoneProfile: Profile | null,
): Profile {
  return { ...backupProfile, healthSaveOn: phoneProfile?.healthSaveOn ?? false };
}
