import noop from 'lodash/noop';
import type { Characteristic, Subscription } from 'react-native-ble-plx';
import { applyTimeout, setTickTimeout } from '../../domain/timeout';
import type { HrConnection, HrConnectionRequest } from '../../ports/HrSource';
import type { Ports } from '../../ports/Ports';
import type { BluetoothPermission } from './bluetoothPermission';
import type { BluetoothRadio } from './bluetoothRadio';
import {
  BATTERY_LEVEL_UUID,
  BATTERY_SERVICE_UUID,
  HEART_RATE_SERVICE_UUID,
  HR_MEASUREMENT_UUID,
  parseBatteryLevel,
  parseHrMeasurement,
} from './gatt';

const CONNECT_TIMEOUT_MS = 15_000;
/** Leaves time to answer a pairing prompt, on the phone or on a watch. */
const FIRST_NOTIFICATION_TIMEOUT_MS = 45_000;
const DISCONNECT_TIMEOUT_MS = 3000;

export interface StrapConnectionDependencies extends Pick<Ports, 'clock' | 'logger'> {
  permission: BluetoothPermission;
  radio: BluetoothRadio;
  /** True where a pending attempt survives suspension, and wakes the app when it succeeds. */
  supportsPendingConnection: boolean;
}

interface StrapConnection extends HrConnection {
  /** Connects, delivers readings, and resolves once the native connection is released. */
  runUntilClosed(): Promise<void>;
}

/**
 * A sensor counts as connected from its first notification. One that accepts the connection and
 * refuses notifications is therefore a failed attempt, which the caller retries after a delay.
 */
export function createStrapConnection(
  dependencies: StrapConnectionDependencies,
  request: HrConnectionRequest,
): StrapConnection {
  const { clock, logger, permission, radio, supportsPendingConnection } = dependencies;
  const { sensorId } = request;
  const subscriptions: Subscription[] = [];
  let phase: 'queued' | 'connecting' | 'subscribing' | 'receiving' = 'queued';
  let isOpen = true;
  let resolveClosed: () => void = noop;
  const closed = new Promise<void>((resolve) => (resolveClosed = resolve));

  function cancelNativeConnection(): Promise<unknown> {
    const timeout = { clock, timeoutMs: DISCONNECT_TIMEOUT_MS, operation: 'Disconnection' };
    // The library rejects whenever the device is not connected, which is the intended state.
    return applyTimeout(radio.getClient().cancelDeviceConnection(sensorId), timeout).catch(noop);
  }

  function closeConnection(): void {
    if (!isOpen) return;
    isOpen = false;
    if (phase === 'connecting') void cancelNativeConnection();
    for (const subscription of subscriptions) subscription.remove();
    resolveClosed();
  }

  function reportDisconnection(error: unknown): void {
    if (!isOpen) return;
    closeConnection();
    if (error) logger.logError(`The connection to sensorId ${sensorId} failed`, error);
    request.onDisconnected();
  }

  async function readBatteryLevel(): Promise<void> {
    const { value } = await radio
      .getClient()
      .readCharacteristicForDevice(sensorId, BATTERY_SERVICE_UUID, BATTERY_LEVEL_UUID);
    const batteryPercent = parseBatteryLevel(value);
    if (isOpen && batteryPercent !== null) request.onBatteryLevel(batteryPercent);
  }

  function handleNotification({ value }: Characteristic): void {
    if (isOpen && phase === 'subscribing') {
      phase = 'receiving';
      request.onConnected();
      // The battery service is optional.
      readBatteryLevel().catch(noop);
    }
    const bpm = parseHrMeasurement(value);
    if (isOpen && bpm !== null) request.onReading({ bpm, monotonicMs: clock.getMonotonicMs() });
  }

  async function subscribeToMeasurements(): Promise<void> {
    const client = radio.getClient();
    const cancelTimeout = setTickTimeout(clock, FIRST_NOTIFICATION_TIMEOUT_MS, () => {
      if (phase === 'receiving') return;
      reportDisconnection(new Error(`No notification within ${FIRST_NOTIFICATION_TIMEOUT_MS} ms`));
    });
    // Registered only now, because Android also emits this event for a canceled earlier attempt.
    subscriptions.push(
      { remove: cancelTimeout },
      client.onDeviceDisconnected(sensorId, reportDisconnection),
    );

    await client.discoverAllServicesAndCharacteristicsForDevice(sensorId);
    if (!isOpen) return;
    subscriptions.push(
      client.monitorCharacteristicForDevice(
        sensorId,
        HEART_RATE_SERVICE_UUID,
        HR_MEASUREMENT_UUID,
        (error, characteristic) =>
          characteristic ? handleNotification(characteristic) : reportDisconnection(error),
      ),
    );
  }

  async function runUntilClosed(): Promise<void> {
    try {
      const isAvailable =
        (await permission.canConnect()) && (await radio.getAccess()) === 'granted';
      if (!isAvailable) reportDisconnection(null);
      if (!isOpen) return;

      phase = 'connecting';
      const staysPending = supportsPendingConnection && request.isRiding;
      const options = staysPending ? {} : { timeout: CONNECT_TIMEOUT_MS };
      await radio.getClient().connectToDevice(sensorId, options);

      phase = 'subscribing';
      if (isOpen) subscribeToMeasurements().catch(reportDisconnection);
      await closed;
    } catch (error) {
      reportDisconnection(error);
    }
    // Also after a cancellation: on Android it can overtake the start of `connectToDevice`.
    if (phase !== 'queued') await cancelNativeConnection();
  }

  return { runUntilClosed, close: closeConnection };
}
