import { createStore } from 'zustand/vanilla';
import type { SensorRepository } from '../database/sensorRepository';
import { createEmitter, type Unsubscribe } from '../domain/emitter';
import { SIGNAL_TIMEOUT_SEC } from '../domain/ride';
import { isValidBpm, type HrReading, type SensorIdentity } from '../domain/sensor';
import type { HrConnection } from '../ports/HrSource';
import type { Ports } from '../ports/Ports';
import type { ReadonlyStore } from './store';

const RETRY_DELAY_MS = 5000;

export interface SensorConnectionState {
  /** The preferred sensor. */
  sensor: SensorIdentity | null;
  /** 'notFound': the last attempt failed, and retries continue. */
  status: 'disconnected' | 'connecting' | 'connected' | 'notFound';
  /** Null after `SIGNAL_TIMEOUT_SEC` without a valid reading. */
  bpm: number | null;
  batteryPercent: number | null;
  /** The sensor that the rider picked, until it connects and becomes `sensor`. */
  pairing: { sensor: SensorIdentity; status: 'connecting' | 'failed' } | null;
}

export interface SensorConnection {
  store: ReadonlyStore<SensorConnectionState>;
  /** Emits valid readings only. */
  subscribeToReadings(listener: (reading: HrReading) => void): Unsubscribe;
  /** Makes one attempt. A failure returns to the preferred sensor. */
  pairSensor(sensor: SensorIdentity): void;
  cancelPairing(): void;
  forgetSensor(): void;
  /** During a ride the sensor also stays connected in the background. */
  setRiding(isRiding: boolean): void;
}

type Dependencies = Pick<Ports, 'appLifecycle' | 'clock' | 'logger' | 'strapSource' | 'watch'> & {
  sensorRepository: SensorRepository;
};

export function createSensorConnection(dependencies: Dependencies): SensorConnection {
  const { appLifecycle, clock, logger, sensorRepository, strapSource, watch } = dependencies;
  const readings = createEmitter<HrReading>();
  const store = createStore<SensorConnectionState>(() => ({
    sensor: sensorRepository.findPreferredSensor(),
    status: 'disconnected',
    bpm: null,
    batteryPercent: null,
    pairing: null,
  }));
  let connection: HrConnection | null = null;
  let unsubscribeFromTicks: Unsubscribe | null = null;
  let retryAtMs = Infinity;
  let bpmExpiresAtMs = Infinity;
  let isRiding = false;

  function closeConnection(): void {
    connection?.close();
    connection = null;
    unsubscribeFromTicks?.();
    unsubscribeFromTicks = null;
    retryAtMs = Infinity;
  }

  function getRequiredSensor(): SensorIdentity | null {
    const { pairing, sensor } = store.getState();
    // A system pairing prompt can take the app out of the foreground.
    if (pairing?.status === 'connecting') return pairing.sensor;
    return isRiding || appLifecycle.isInForeground() ? sensor : null;
  }

  function openConnection(status: 'connecting' | 'notFound' = 'connecting'): void {
    closeConnection();
    const sensor = getRequiredSensor();
    const source = sensor?.kind === 'watch' ? watch?.source : strapSource;
    if (!sensor || !source) {
      store.setState({ status: 'disconnected', bpm: null, batteryPercent: null });
      return;
    }
    store.setState({ status, bpm: null, batteryPercent: null });
    unsubscribeFromTicks = clock.subscribeToTicks(handleTick);
    connection = source.openConnection({
      sensorId: sensor.id,
      isRiding,
      onConnected: () => handleConnected(sensor),
      onReading: handleReading,
      onBatteryLevel: (batteryPercent) => store.setState({ batteryPercent }),
      onDisconnected: handleDisconnected,
    });
  }

  function handleConnected(sensor: SensorIdentity): void {
    store.setState({ sensor, status: 'connected', pairing: null });
    try {
      sensorRepository.savePreferredSensor(sensor, clock.getEpochMs());
    } catch (error) {
      // The connection stays usable, and the next connection saves the sensor again.
      logger.logError(`Failed to save sensor ${sensor.id}`, error);
    }
  }

  function handleReading(reading: HrReading): void {
    if (!isValidBpm(reading.bpm)) return;
    bpmExpiresAtMs = reading.monotonicMs + SIGNAL_TIMEOUT_SEC * 1000;
    store.setState({ bpm: reading.bpm });
    readings.emit(reading);
  }

  function handleDisconnected(): void {
    connection = null;
    const { pairing, status } = store.getState();
    if (pairing?.status === 'connecting') {
      store.setState({ pairing: { ...pairing, status: 'failed' } });
      openConnection();
    } else if (status === 'connected') {
      openConnection();
    } else {
      store.setState({ status: 'notFound' });
      retryAtMs = clock.getMonotonicMs() + RETRY_DELAY_MS;
    }
  }

  function handleTick(): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs >= bpmExpiresAtMs) {
      bpmExpiresAtMs = Infinity;
      store.setState({ bpm: null });
    }
    if (nowMs >= retryAtMs) openConnection('notFound');
  }

  /** Connects or disconnects only when the need for a connection has changed. */
  function updateConnection(): void {
    const isActive = store.getState().status !== 'disconnected';
    if (isActive !== (getRequiredSensor() !== null)) openConnection();
  }

  appLifecycle.subscribeToForeground(updateConnection);
  updateConnection();

  return {
    store,
    subscribeToReadings: readings.subscribe,

    pairSensor(sensor) {
      store.setState({ pairing: { sensor, status: 'connecting' } });
      openConnection();
    },

    cancelPairing() {
      const wasConnecting = store.getState().pairing?.status === 'connecting';
      store.setState({ pairing: null });
      if (wasConnecting) openConnection();
    },

    forgetSensor() {
      const { sensor } = store.getState();
      if (sensor) sensorRepository.deleteSensor(sensor.id);
      store.setState({ sensor: null, pairing: null });
      openConnection();
    },

    setRiding(value) {
      isRiding = value;
      updateConnection();
    },
  };
}
