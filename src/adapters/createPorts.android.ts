import { requireNativeModule } from 'expo';
import * as localization from 'expo-localization';
import * as location from 'expo-location';
import * as notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import backgroundService from 'react-native-background-actions';
import { BleManager } from 'react-native-ble-plx';
import * as healthConnect from 'react-native-health-connect';
import type { Ports } from '../ports/Ports';
import { createAndroidBackgroundSession } from './background/androidBackgroundSession';
import { createAndroidBluetoothPermission } from './bluetooth/bluetoothPermission';
import { createBluetoothRadio } from './bluetooth/bluetoothRadio';
import { ANDROID_MIN_SCAN_INTERVAL_MS, createStrapScanner } from './bluetooth/strapScanner';
import { createStrapSource } from './bluetooth/strapSource';
import { createAndroidClock } from './clock';
import { createCommonPorts } from './createCommonPorts';
import { createAndroidHapticOutput } from './hapticOutput';
import { createHealthConnectStore } from './health/healthConnectStore';
import { ANDROID_BATCH_INTERVAL_MS } from './location/locationSource';
import { ANDROID_GOAL_CHANNEL, createNotifier } from './notifier';
import { RIDE_SUPPORT_MODULE_NAME, type AndroidRideSupport } from './rideSupport';
import { createAndroidSystemSettings } from './systemSettings';

export function createPorts(): Ports {
  const rideSupport = requireNativeModule<AndroidRideSupport>(RIDE_SUPPORT_MODULE_NAME);
  const commonPorts = createCommonPorts({
    clock: createAndroidClock(rideSupport),
    isPickedFileTemporary: false,
    locationBatchIntervalMs: ANDROID_BATCH_INTERVAL_MS,
    // expo-speech passes this to `Locale(language)`, which accepts no region.
    speechLanguage: 'en',
  });
  const { appLifecycle, clock, logger } = commonPorts;
  const radio = createBluetoothRadio(() => new BleManager());
  const apiLevel = Number(Platform.Version);
  const permission = createAndroidBluetoothPermission({ apiLevel, location, rideSupport });
  const bluetooth = { clock, logger, permission, radio };

  return {
    ...commonPorts,
    backgroundSession: createAndroidBackgroundSession({
      appLifecycle,
      backgroundService,
      clock,
      permission,
    }),
    hapticOutput: createAndroidHapticOutput(rideSupport),
    healthStore: createHealthConnectStore({ clock, healthConnect, logger }),
    notifier: createNotifier(notifications, ANDROID_GOAL_CHANNEL),
    strapScanner: createStrapScanner({
      ...bluetooth,
      minScanIntervalMs: ANDROID_MIN_SCAN_INTERVAL_MS,
    }),
    strapSource: createStrapSource({ ...bluetooth, supportsPendingConnection: false }),
    systemSettings: createAndroidSystemSettings({
      healthConnect,
      linking: Linking,
      localization,
      logger,
    }),
    watch: null,
  };
}
