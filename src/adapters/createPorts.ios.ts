import * as healthKit from '@kingstinct/react-native-healthkit';
import { requireNativeModule } from 'expo';
import * as localization from 'expo-localization';
import * as notifications from 'expo-notifications';
import { Linking, Vibration } from 'react-native';
import backgroundService from 'react-native-background-actions';
import { BleManager } from 'react-native-ble-plx';
import * as watchConnectivity from 'react-native-watch-connectivity';
import type { Ports } from '../ports/Ports';
import { createIosBackgroundSession } from './background/iosBackgroundSession';
import { createIosBluetoothPermission } from './bluetooth/bluetoothPermission';
import { createBluetoothRadio } from './bluetooth/bluetoothRadio';
import { createStrapScanner } from './bluetooth/strapScanner';
import { createStrapSource } from './bluetooth/strapSource';
import { createIosClock } from './clock';
import { createCommonPorts } from './createCommonPorts';
import { createIosHapticOutput } from './hapticOutput';
import { createHealthKitStore } from './health/healthKitStore';
import { createNotifier } from './notifier';
import { RIDE_SUPPORT_MODULE_NAME, type IosRideSupport } from './rideSupport';
import { createIosSystemSettings } from './systemSettings';
import { createWatchConnection } from './watch/watchConnection';
import { createWatchSource } from './watch/watchSource';

export function createPorts(): Ports {
  const rideSupport = requireNativeModule<IosRideSupport>(RIDE_SUPPORT_MODULE_NAME);
  const commonPorts = createCommonPorts({
    clock: createIosClock(rideSupport),
    isPickedFileTemporary: true,
    locationBatchIntervalMs: 0,
    speechLanguage: 'en-US',
  });
  const { clock, logger } = commonPorts;
  const radio = createBluetoothRadio(() => new BleManager());
  const permission = createIosBluetoothPermission(rideSupport, radio);
  const bluetooth = { clock, logger, permission, radio };

  return {
    ...commonPorts,
    backgroundSession: createIosBackgroundSession({
      backgroundService,
      clock,
      logger,
      notifications,
    }),
    hapticOutput: createIosHapticOutput(Vibration),
    healthStore: createHealthKitStore(healthKit, logger),
    notifier: createNotifier(notifications, null),
    strapScanner: createStrapScanner({ ...bluetooth, minScanIntervalMs: 0 }),
    strapSource: createStrapSource({ ...bluetooth, supportsPendingConnection: true }),
    systemSettings: createIosSystemSettings({ linking: Linking, localization, logger }),
    watch: {
      source: createWatchSource(watchConnectivity, clock),
      connection: createWatchConnection({ healthKit, logger, watchConnectivity }),
    },
  };
}
