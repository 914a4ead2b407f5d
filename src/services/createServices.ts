import type { Database } from '../database/database';
import { createDeviceEventRepository } from '../database/deviceEventRepository';
import { createProfileRepository } from '../database/profileRepository';
import { createRideRepository } from '../database/rideRepository';
import { createSensorRepository } from '../database/sensorRepository';
import { createDateFormatter, type DateFormatter } from '../domain/dateFormatter';
import type { Ports } from '../ports/Ports';
import { createBackupExport, type BackupExport } from './backup/backupExport';
import { createBackupRestore, type BackupRestore } from './backup/backupRestore';
import { createCalendar, type Calendar } from './calendar';
import { createCuePlayer, type CuePlayer } from './cuePlayer';
import { createDataEraser, type DataEraser } from './dataEraser';
import { createFileExport } from './fileExport';
import { createHealthSync, type HealthSync } from './healthSync';
import { createReportExport, type ReportExport } from './reportExport';
import { createRideRecorder, type RideRecorder } from './ride/rideRecorder';
import { createRideExport, type RideExport } from './rideExport';
import { createRideHistory, type RideHistory } from './rideHistory';
import { createRidePermissions, type RidePermissions } from './ridePermissions';
import { createRiderProfile, type RiderProfile } from './riderProfile';
import { createSensorConnection, type SensorConnection } from './sensorConnection';
import { createStrapDiscovery, type StrapDiscovery } from './strapDiscovery';
import { createWatchSetup, type WatchSetup } from './watchSetup';
import { createWatchWorkout } from './watchWorkout';

export interface Dependencies extends Ports {
  database: Database;
}

export interface Services extends Pick<Ports, 'logger' | 'systemSettings'> {
  backupExport: BackupExport;
  backupRestore: BackupRestore;
  calendar: Calendar;
  cuePlayer: CuePlayer;
  dataEraser: DataEraser;
  dateFormatter: DateFormatter;
  healthSync: HealthSync;
  reportExport: ReportExport;
  rideExport: RideExport;
  rideHistory: RideHistory;
  ridePermissions: RidePermissions;
  rideRecorder: RideRecorder;
  riderProfile: RiderProfile;
  sensorConnection: SensorConnection;
  strapDiscovery: StrapDiscovery;
  /** Null on a platform without Apple Watch support. */
  watchSetup: WatchSetup | null;
}

/** `dependencies.database` must have passed `prepareDatabase`. */
export function createServices(dependencies: Dependencies): Services {
  const { database, logger, systemSettings, watch } = dependencies;
  const calendar = createCalendar(dependencies);
  const dateFormatter = createDateFormatter(systemSettings.getLocale());

  // Each factory declares the subset of `base` or `core` that it uses.
  const base = {
    ...dependencies,
    calendar,
    dateFormatter,
    deviceEventRepository: createDeviceEventRepository(database),
    fileExport: createFileExport(dependencies),
    profileRepository: createProfileRepository(database),
    rideRepository: createRideRepository(database),
    sensorRepository: createSensorRepository(database),
  };
  const rideHistory = createRideHistory(base);
  const riderProfile = createRiderProfile(base);
  const sensorConnection = createSensorConnection(base);

  const core = { ...base, rideHistory, riderProfile, sensorConnection };
  const cuePlayer = createCuePlayer(core);
  const rideRecorder = createRideRecorder({ ...core, cuePlayer });
  const watchWorkout = watch && createWatchWorkout({ ...core, cuePlayer, rideRecorder, watch });

  return {
    backupExport: createBackupExport(core),
    backupRestore: createBackupRestore(core),
    calendar,
    cuePlayer,
    dataEraser: createDataEraser({ ...core, rideRecorder }),
    dateFormatter,
    healthSync: createHealthSync({ ...core, rideRecorder }),
    logger,
    reportExport: createReportExport(base),
    rideExport: createRideExport(core),
    rideHistory,
    ridePermissions: createRidePermissions(core),
    rideRecorder,
    riderProfile,
    sensorConnection,
    strapDiscovery: createStrapDiscovery(core),
    systemSettings,
    watchSetup: watch && watchWorkout && createWatchSetup({ ...core, watch, watchWorkout }),
  };
}
