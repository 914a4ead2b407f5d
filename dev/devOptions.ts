import type { Profile } from '../src/domain/profile';
import type { Ride, RideSamples } from '../src/domain/ride';
import type { SensorIdentity } from '../src/domain/sensor';

/** The state of a phone after setup, with every permission granted. */
export interface DevSeed {
  profile: Profile;
  sensor: SensorIdentity | null;
  historyWeekCount: number;
  rides: { ride: Ride; samples?: RideSamples }[];
}

/** A browser test sets `globalThis.devOptions` before the page loads. */
export interface DevOptions {
  /** Hides the panel, stops the clock at `epochMs` and opens no download or file dialog. */
  automation?: { epochMs: number };
  platform?: 'ios' | 'android';
  /** Applied only to a database without a profile. */
  seed?: DevSeed;
  /** 'failOnce' fails the first launch. 'pending' never opens. */
  databaseMode?: 'failOnce' | 'pending';
}

declare global {
  var devOptions: DevOptions | undefined;
}
