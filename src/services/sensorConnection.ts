import { createStore } from 'zustand/vanilla';
import type { SensorRepository } from '../database/sensorRepository';
import { createEmitter, type Unsubscribe } from '../domain/emitter';
import { SIGNAL_TIMEOUT_SEC } from '../domain/ride';
import { isValidBpm, type HrReading, type SensorIdentity } from '../domain/sensor';
import type { HrConnection } from '../ports/HrSource';
import type { Ports } from '../ports/Ports';
import type { ReadonlyStore } from './store';

const RETRY_DELAY_MS = 5000;
const NO_MEASUREMENTS = { bpm: null, batteryPercent: null };

export interface SensorConnectionState {
  /** The preferred sensor, which every field but `pairing` describes. */
  sensor: SensorIdentity | null;
  /** 'notFound': the last attempt failed, and retries continue. */
  status: 'disconnected' | 'connecting' | 'connected' | 'notFound';
  /** Null after `SIGNAL_TIMEOUT_SEC` without a valid reading. */
  bpm: number | null;
  batteryPercent: number | null;
  /** The last write of `sensor` failed. The connection is usable, and the next one writes again. */
  hasStorageError: boolean;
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
  /** Throws and keeps the sensor when the write fails. */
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
    ...NO_MEASUREMENTS,
    sensor: sensorRepository.findPreferredSensor(),
    status: 'disconnected',
    hasStorageError: false,
    pairing: null,
  }));
  let preferredConnection: HrConnection | null = null;
  let pairingConnection: HrConnection | null = null;
  let unsubscribeFromTicks: Unsubscribe | null = null;
  let retryAtMs = Infinity;
  let bpmExpiresAtMs = Infinity;
  let isRiding = false;

  /** A source holds one connection, so a pairing attempt displaces a sensor of the same kind. */
  function isSourcePairing({ kind }: SensorIdentity): boolean {
    const { pairing } = store.getState();
    return pairing?.status === 'connecting' && pairing.sensor.kind === kind;
  }

  function getRequiredSensor(): SensorIdentity | null {
    const { sensor } = store.getState();
    const isRequired = isRiding || appLifecycle.isInForeground();
    return sensor && isRequired && !isSourcePairing(sensor) ? sensor : null;
  }

  function openConnection(sensor: SensorIdentity): HrConnection | null {
    const source = sensor.kind === 'watch' ? watch?.source : strapSource;
    if (!source) return null;
    return source.openConnection({
      sensorId: sensor.id,
      // A pairing attempt needs its timeout, so that a ride returns to the preferred sensor.
      isRiding: isRiding && !isSourcePairing(sensor),
      onConnected: () => handleConnected(sensor),
      onReading: handleReading,
      onBatteryLevel: (batteryPercent) => store.setState({ batteryPercent }),
      onDisconnected: () => handleDisconnected(sensor),
    });
  }

  function setPreferredConnection(connection: HrConnection | null): void {
    preferredConnection?.close();
    unsubscribeFromTicks?.();
    preferredConnection = connection;
    unsubscribeFromTicks = connection && clock.subscribeToTicks(handleTick);
    retryAtMs = Infinity;
  }

  function restartConnection(status: 'connecting' | 'notFound' = 'connecting'): void {
    setPreferredConnection(null);
    const sensor = getRequiredSensor();
    if (sensor) setPreferredConnection(openConnection(sensor));
    store.setState({ ...NO_MEASUREMENTS, status: preferredConnection ? status : 'disconnected' });
  }

  /** Connects or disconnects only when the need for a connection has changed. */
  function updateConnection(): void {
    if ((preferredConnection === null) !== (getRequiredSensor() === null)) restartConnection();
  }

  function setPairing(pairing: SensorConnectionState['pairing']): void {
    pairingConnection?.close();
    store.setState({ pairing });
    updateConnection();
    pairingConnection = pairing?.status === 'connecting' ? openConnection(pairing.sensor) : null;
  }

  function saveSensor(sensor: SensorIdentity): void {
    try {
      sensorRepository.savePreferredSensor(sensor, clock.getEpochMs());
      store.setState({ hasStorageError: false });
    } catch (error) {
      logger.logError(`Failed to save sensorId ${sensor.id}`, error);
      store.setState({ hasStorageError: true });
    }
  }

  function handleConnected(sensor: SensorIdentity): void {
    if (isSourcePairing(sensor)) {
      setPreferredConnection(pairingConnection);
      pairingConnection = null;
      store.setState({ ...NO_MEASUREMENTS, sensor, status: 'connected', pairing: null });
      // Pairing continues in the background, where a system prompt can put the app.
      updateConnection();
    } else {
      store.setState({ status: 'connected' });
    }
    saveSensor(sensor);
  }

  function handleReading(reading: HrReading): void {
    if (!isValidBpm(reading.bpm)) return;
    bpmExpiresAtMs = reading.monotonicMs + SIGNAL_TIMEOUT_SEC * 1000;
    store.setState({ bpm: reading.bpm });
    readings.emit(reading);
  }

  function handleDisconnected(sensor: SensorIdentity): void {
    if (isSourcePairing(sensor)) {
      setPairing({ sensor, status: 'failed' });
    } else if (store.getState().status === 'connected') {
      restartConnection();
    } else {
      retryAtMs = clock.getMonotonicMs() + RETRY_DELAY_MS;
      store.setState({ status: 'notFound' });
    }
  }

  function handleTick(): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs >= bpmExpiresAtMs) {
      bpmExpiresAtMs = Infinity;
      store.setState({ bpm: null });
    }
    if (nowMs >= retryAtMs) restartConnection('notFound');
  }

  appLifecycle.subscribeToForeground(updateConnection);
  updateConnection();

  return {
    store,
    subscribeToReadings: readings.subscribe,
    cancelPairing: () => setPairing(null),

    pairSensor(sensor) {
      const { sensor: preferredSensor, pairing } = store.getState();
      if (pairing?.status === 'connecting' && pairing.sensor.id === sensor.id) return;
      setPairing(sensor.id === preferredSensor?.id ? null : { sensor, status: 'connecting' });
    },

    forgetSensor() {
      const { sensor } = store.getState();
      if (sensor) sensorRepository.deleteSensor(sensor.id);
      store.setState({ sensor: null, hasStorageError: false });
      setPairing(null);
    },

    setRiding(value) {
      isRiding = value;
      const { status } = store.getState();
      // An attempt from the ride may have no timeout, and would never report a failure.
      if (!isRiding && status === 'connecting') restartConnection();
      else updateConnection();
    },
  };
}
