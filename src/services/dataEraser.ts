import type { Database } from '../database/database';
import { compactDatabase, deleteAllRows } from '../database/erasure';
import type { Ports } from '../ports/Ports';
import type { RideRecorder } from './ride/rideRecorder';
import type { RideHistory } from './rideHistory';
import type { RiderProfile } from './riderProfile';
import type { SensorConnection } from './sensorConnection';

export interface DataEraser {
  /** Returns the app to a new install. When it rejects, no row has been deleted. */
  eraseAllData(): Promise<void>;
}

type Dependencies = Pick<Ports, 'clock' | 'fileSharing' | 'logger' | 'notifier'> & {
  database: Database;
  rideHistory: RideHistory;
  rideRecorder: RideRecorder;
  riderProfile: RiderProfile;
  sensorConnection: SensorConnection;
};

export function createDataEraser(dependencies: Dependencies): DataEraser {
  const { clock, database, fileSharing, logger, notifier } = dependencies;
  const { rideHistory, rideRecorder, riderProfile, sensorConnection } = dependencies;

  return {
    async eraseAllData() {
      // The rows go last: without a profile, no screen could offer a retry of these steps.
      await fileSharing.deleteCachedFiles();
      await notifier.clearNotifications();
      await clock.yieldToEventLoop();
      deleteAllRows(database);
      try {
        compactDatabase(database);
      } catch (error) {
        // The pages are already overwritten, so only the file's size remains.
        logger.logError('Failed to compact the erased database', error);
      }
      // A ride can start during the awaits above, and cannot run without a profile.
      rideRecorder.discardRide();
      sensorConnection.forgetSensor();
      rideHistory.invalidateQueries();
      riderProfile.reloadProfile();
    },
  };
}
