import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { requireNativeModule } from 'expo';
import * as sqlite from 'expo-sqlite';
import { Platform } from 'react-native';
import { createLogger } from '../logger';
import { RIDE_SUPPORT_MODULE_NAME, type IosRideSupport } from '../rideSupport';
import { createDrizzleDatabase, openAppConnection } from './connection';

/** A repeated call reuses the native connection, so it is safe after a failure. */
export async function openAppDatabase(): Promise<BaseSQLiteDatabase<'sync', unknown>> {
  const connection = await openAppConnection(sqlite);
  // On Android, the manifest excludes the database from cloud backups.
  if (Platform.OS === 'ios') {
    // A failure must not block access to the rides, and the next launch retries.
    await requireNativeModule<IosRideSupport>(RIDE_SUPPORT_MODULE_NAME)
      .excludeFromBackup(sqlite.defaultDatabaseDirectory as string)
      .catch((error) =>
        createLogger().logError('Failed to exclude the database from iCloud', error),
      );
  }
  return createDrizzleDatabase(connection);
}
