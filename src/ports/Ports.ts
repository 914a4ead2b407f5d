import type { AppLifecycle } from './AppLifecycle';
import type { AudioOutput } from './AudioOutput';
import type { BackgroundSession } from './BackgroundSession';
import type { BackupStorage } from './BackupStorage';
import type { Clock } from './Clock';
import type { FileSharing } from './FileSharing';
import type { HapticOutput } from './HapticOutput';
import type { HealthStore } from './HealthStore';
import type { HrSource } from './HrSource';
import type { LocationSource } from './LocationSource';
import type { Logger } from './Logger';
import type { Notifier } from './Notifier';
import type { PdfRenderer } from './PdfRenderer';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { StrapScanner } from './StrapScanner';
import type { SystemSettings } from './SystemSettings';
import type { WatchConnection } from './WatchConnection';

export interface WatchPorts {
  source: HrSource;
  connection: WatchConnection;
}

export interface Ports {
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  backgroundSession: BackgroundSession;
  backupStorage: BackupStorage;
  clock: Clock;
  createUuid: () => string;
  fileSharing: FileSharing;
  hapticOutput: HapticOutput;
  healthStore: HealthStore;
  locationSource: LocationSource;
  logger: Logger;
  notifier: Notifier;
  pdfRenderer: PdfRenderer;
  screenWakeLock: ScreenWakeLock;
  strapScanner: StrapScanner;
  strapSource: HrSource;
  systemSettings: SystemSettings;
  /** Null on a platform without Apple Watch support. */
  watch: WatchPorts | null;
}
