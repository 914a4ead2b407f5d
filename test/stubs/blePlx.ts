import { createEmitter } from '../../src/domain/emitter';

function toCharacteristic(bytes) {
  return { value: Buffer.from(bytes).toString('base64') };
}

/** Stands in for react-native-ble-plx's `BleManager`, with one sensor. */
export function createBleClientStub() {
  const stateChanges = createEmitter();
  const disconnections = createEmitter();
  const scanListeners = [];
  let monitorListener = null;
  let pendingConnection = null;

  function failMonitor(message) {
    const listener = monitorListener;
    monitorListener = null;
    // The library reports this through a rejected promise.
    void Promise.resolve().then(() => listener?.(new Error(message), null));
  }

  function assertConnected() {
    if (!stub.isConnected) throw new Error('Device is not connected');
  }

  const stub = {
    state: 'PoweredOn',
    /** While false, a connection attempt stays pending. */
    isInRange: true,
    isConnected: false,
    /** Null: the sensor has no battery service. */
    batteryBytes: null,
    systemConnectedDevices: [],

    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) void Promise.resolve().then(() => listener(stub.state));
      return { remove: stateChanges.subscribe(listener) };
    },

    // A stop removes only the listener of the latest start.
    startDeviceScan: jest.fn(
      async (_uuids, _options, listener) => void scanListeners.push(listener),
    ),
    stopDeviceScan: async () => void scanListeners.pop(),
    connectedDevices: async () => stub.systemConnectedDevices,

    connectToDevice: jest.fn(async () => {
      if (!stub.isInRange) {
        await new Promise((resolve, reject) => (pendingConnection = { resolve, reject }));
      }
      stub.isConnected = true;
    }),

    async cancelDeviceConnection() {
      pendingConnection?.reject(new Error('Operation was cancelled'));
      assertConnected();
      await Promise.resolve();
      stub.dropConnection();
    },

    onDeviceDisconnected: (_deviceId, listener) => ({
      remove: disconnections.subscribe(() => listener(null)),
    }),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => assertConnected()),

    monitorCharacteristicForDevice: jest.fn((_deviceId, _serviceUuid, _uuid, listener) => {
      monitorListener = listener;
      return { remove: () => failMonitor('Operation was cancelled') };
    }),

    async readCharacteristicForDevice() {
      assertConnected();
      if (!stub.batteryBytes) throw new Error('Service 180f not found');
      return toCharacteristic(stub.batteryBytes);
    },

    // Test controls
    failMonitor,
    failPendingConnection: (message) => pendingConnection.reject(new Error(message)),
    sendNotification: (bytes) => monitorListener?.(null, toCharacteristic(bytes)),
    sendAdvertisement: (device) => scanListeners.forEach((listener) => listener(null, device)),
    failScan: (error) => [...scanListeners].forEach((listener) => listener(error, null)),
    getScanListenerCount: () => scanListeners.length,

    /** The library reports one drop twice: to the monitor and as a disconnection event. */
    dropConnection() {
      stub.isConnected = false;
      failMonitor('Device was disconnected');
      disconnections.emit();
    },

    setState(state) {
      stub.state = state;
      stateChanges.emit(state);
      if (state !== 'PoweredOn' && stub.isConnected) stub.dropConnection();
    },
  };
  return stub;
}
