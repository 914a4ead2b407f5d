import type { Profile } from '../domain/profile';
import type { Database } from './database';
import { profiles } from './schema';

export interface ProfileRepository {
  findProfile(): Profile | null;
  replaceProfile(profile: Profile): void;
}

export function createProfileRepository(database: Database): ProfileRepository {
  return {
    findProfile: () => database.select().from(profiles).all()[0] ?? null,

    replaceProfile(profile) {
      database.transaction((transaction) => {
        transaction.delete(profiles).run();
        transaction.insert(profiles).values(profile).run();
      });
    },
  };
}
