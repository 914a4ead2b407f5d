import type { Device, ScanOptions } from 'react-native-ble-plx';
import type { BluetoothAccess } from '../../domain/access';
import { createEmitter, type Unsubscribe } from '../../domain/emitter';
import type { DiscoveredStrap } from '../../domain/sensor';
import { setTickTimeout } from '../../domain/timeout';
import type { Ports } from '../../ports/Ports';
import type { ScanListener, StrapScanner } from '../../ports/StrapScanner';
import type { BluetoothPermission } from './bluetoothPermission';
import type { BluetoothRadio } from './bluetoothRadio';
import { HEART_RATE_SERVICE_UUID } from './gatt';

/** Android rejects the sixth scan start within 30 s. */
export const ANDROID_MIN_SCAN_INTERVAL_MS = 7000;

const LOW_LATENCY_SCAN_MODE = 2;
/** Duplicates keep the signal strength current on iOS. */
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE };

interface Dependencies extends Pick<Ports, 'clock' | 'logger'> {
  minScanIntervalMs: number;
  permission: BluetoothPermission;
  radio: BluetoothRadio;
}

function toDiscoveredStrap({ id, localName, name, rssi }: Device): DiscoveredStrap {
  return {
    id,
    name: localName?.trim() || name?.trim() || 'Heart-rate sensor',
    // iOS reports 127 when the signal strength is unavailable.
    rssiDbm: rssi !== null && rssi < 0 ? rssi : null,
  };
}

export function createStrapScanner(dependencies: Dependencies): StrapScanner {
  const { clock, logger, minScanIntervalMs, permission, radio } = dependencies;
  const accessChanges = createEmitter<BluetoothAccess>();
  let activeScan: ScanListener | null = null;
  let cancelDelayedStart: Unsubscribe | null = null;
  let lastStartMs = -Infinity;

  async function checkRadio(scanAccess: BluetoothAccess): Promise<BluetoothAccess> {
    return scanAccess === 'granted' ? radio.getAccess() : scanAccess;
  }

  async function getAccess(): Promise<BluetoothAccess> {
    return checkRadio(await permission.getScanAccess());
  }

  function stopScan(scan: ScanListener): void {
    if (scan !== activeScan) return;
    activeScan = null;
    cancelDelayedStart?.();
    radio
      .getClient()
      .stopDeviceScan()
      .catch((error) => logger.logError('Failed to stop the Bluetooth scan', error));
  }

  async function runScan(scan: ScanListener): Promise<void> {
    function reportDevice(device: Device): void {
      if (scan === activeScan) scan.onStrapFound(toDiscoveredStrap(device));
    }

    function reportError(error: unknown): void {
      if (scan !== activeScan) return;
      stopScan(scan);
      scan.onError(error);
    }

    lastStartMs = clock.getMonotonicMs();
    try {
      const client = radio.getClient();
      await client.startDeviceScan([HEART_RATE_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
        if (device) reportDevice(device);
        else reportError(error);
      });
      // A sensor that is connected to the phone does not advertise.
      const connectedDevices = await client.connectedDevices([HEART_RATE_SERVICE_UUID]);
      connectedDevices.forEach(reportDevice);
    } catch (error) {
      reportError(error);
    }
  }

  radio.subscribeToStateChanges(() => {
    getAccess().then(accessChanges.emit, (error) =>
      logger.logError('Failed to read Bluetooth access', error),
    );
  });

  return {
    getAccess,
    requestAccess: async () => checkRadio(await permission.requestScanAccess()),
    subscribeToAccess: accessChanges.subscribe,

    startScan(listener) {
      // A second `startDeviceScan` without a stop leaks the first listener.
      if (activeScan) stopScan(activeScan);
      // The copy identifies this scan when a caller reuses its listener.
      const scan = { ...listener };
      activeScan = scan;

      const delayMs = lastStartMs + minScanIntervalMs - clock.getMonotonicMs();
      if (delayMs > 0) {
        cancelDelayedStart = setTickTimeout(clock, delayMs, () => void runScan(scan));
      } else {
        void runScan(scan);
      }

      return () => stopScan(scan);
    },
  };
}
