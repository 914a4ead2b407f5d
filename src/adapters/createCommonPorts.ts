import * as audio from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import * as documentPicker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as keepAwake from 'expo-keep-awake';
import * as location from 'expo-location';
import * as print from 'expo-print';
import * as sharing from 'expo-sharing';
import * as speech from 'expo-speech';
import * as sqlite from 'expo-sqlite';
import * as taskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import type { Clock } from '../ports/Clock';
import type { Ports } from '../ports/Ports';
import { createAppLifecycle } from './appLifecycle';
import { createAudioOutput } from './audio/audioOutput';
import { TONE_ASSETS } from './audio/toneAssets';
import { createFileSharing } from './files/fileSharing';
import { createPdfRenderer } from './files/pdfRenderer';
import { createLocationSource } from './location/locationSource';
import { createLogger } from './logger';
import { createScreenWakeLock } from './screenWakeLock';
import { createBackupStorage } from './sqlite/backupStorage';

interface PlatformOptions {
  clock: Clock;
  isPickedFileTemporary: boolean;
  locationBatchIntervalMs: number;
  speechLanguage: string;
}

type CommonPorts = Omit<
  Ports,
  | 'backgroundSession'
  | 'hapticOutput'
  | 'healthStore'
  | 'notifier'
  | 'strapScanner'
  | 'strapSource'
  | 'systemSettings'
  | 'watch'
>;

export function createCommonPorts(options: PlatformOptions): CommonPorts {
  const { clock, isPickedFileTemporary, locationBatchIntervalMs, speechLanguage } = options;
  const logger = createLogger();

  return {
    appLifecycle: createAppLifecycle(AppState),
    audioOutput: createAudioOutput({
      audio,
      clock,
      logger,
      speech,
      speechLanguage,
      toneAssets: TONE_ASSETS,
    }),
    backupStorage: createBackupStorage({
      createUuid: randomUUID,
      documentPicker,
      fileSystem,
      isPickedFileTemporary,
      sqlite,
    }),
    clock,
    createUuid: randomUUID,
    fileSharing: createFileSharing(fileSystem, sharing),
    locationSource: createLocationSource({
      batchIntervalMs: locationBatchIntervalMs,
      clock,
      location,
      taskManager,
    }),
    logger,
    pdfRenderer: createPdfRenderer(fileSystem, print),
    screenWakeLock: createScreenWakeLock(keepAwake),
  };
}
