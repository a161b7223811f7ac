import {
  MEASUREMENT_CHARACTERISTICS,
  type Sensor,
  type SensorType,
} from '@bunchline/core/sensors/sensorTypes.ts';
import type {
  BluetoothAdapter,
  BluetoothStatus,
  ScanError,
  ScanResult,
} from '@bunchline/mobile/lib/native/bluetooth.ts';
import type { Unsubscribe } from '@bunchline/mobile/lib/native/subscription.ts';

export interface FakePeripheral {
  deviceId: string;
  name: string | null;
  types: SensorType[];
  batteryPct?: number;
  /** Connection attempts fail, as when the sensor is connected to a bike computer. */
  rejectsConnections?: boolean;
}

export interface FakeBluetooth extends BluetoothAdapter {
  /** The device id of each `connectDevice` call. */
  connectionAttempts: string[];
  setStatus: (status: BluetoothStatus) => void;
  /** Brings a peripheral into range, which completes a pending connection to it. */
  addPeripheral: (peripheral: FakePeripheral) => void;
  /** Takes a peripheral out of range, which drops its connection. */
  removePeripheral: (deviceId: string) => void;
  /** Delivers `packet` synchronously, if the app monitors `sensor`. */
  sendPacket: (sensor: Sensor, packet: Uint8Array) => void;
  failScan: (error: ScanError) => void;
  isConnected: (deviceId: string) => boolean;
  isScanning: () => boolean;
  /** Drops the app's connections and listeners without calling them. */
  endProcess: () => void;
}

interface Monitor {
  deviceId: string;
  uuid: string;
  onPacket: (packet: Uint8Array) => void;
  onError: () => void;
}

function addSubscriber<Subscriber>(
  subscribers: Set<Subscriber>,
  subscriber: Subscriber,
): Unsubscribe {
  subscribers.add(subscriber);
  return () => subscribers.delete(subscriber);
}

export function createFakeBluetooth(): FakeBluetooth {
  const peripherals = new Map<string, FakePeripheral>();
  const connectedDeviceIds = new Set<string>();
  const pendingConnections = new Map<
    string,
    { resolve: () => void; reject: (error: Error) => void }
  >();
  const statusListeners = new Set<() => void>();
  const disconnectionListeners = new Set<{ deviceId: string; listener: () => void }>();
  const monitors = new Set<Monitor>();
  const scans = new Set<{
    onResult: (result: ScanResult) => void;
    onError: (error: ScanError) => void;
  }>();
  const connectionAttempts: string[] = [];
  let status: BluetoothStatus = 'ready';

  function advertisePeripheral({ deviceId, name, types }: FakePeripheral): void {
    for (const type of types) {
      const { serviceUuid } = MEASUREMENT_CHARACTERISTICS[type];
      scans.forEach(({ onResult }) => onResult({ deviceId, name, serviceUuid }));
    }
  }

  function settleConnection(deviceId: string): void {
    const peripheral = peripherals.get(deviceId);
    const pendingConnection = pendingConnections.get(deviceId);
    if (status !== 'ready' || peripheral?.rejectsConnections) {
      dropConnection(deviceId);
    } else if (peripheral && pendingConnection) {
      pendingConnections.delete(deviceId);
      connectedDeviceIds.add(deviceId);
      pendingConnection.resolve();
    }
  }

  function dropConnection(deviceId: string): void {
    pendingConnections.get(deviceId)?.reject(new Error(`Connection to ${deviceId} failed`));
    pendingConnections.delete(deviceId);
    if (!connectedDeviceIds.delete(deviceId)) {
      return;
    }
    for (const monitor of monitors) {
      if (monitor.deviceId === deviceId) {
        monitors.delete(monitor);
        monitor.onError();
      }
    }
    for (const subscriber of disconnectionListeners) {
      if (subscriber.deviceId === deviceId) {
        subscriber.listener();
      }
    }
  }

  return {
    hasPermission: async () => status !== 'denied',
    requestPermission: async () => {},
    getStatus: async () => status,
    subscribeToStatusChanges: (listener) => addSubscriber(statusListeners, listener),
    startScan(_serviceUuids, onResult, onError) {
      const stopScan = addSubscriber(scans, { onResult, onError });
      peripherals.forEach(advertisePeripheral);
      return stopScan;
    },
    connectDevice: (deviceId) =>
      new Promise((resolve, reject) => {
        connectionAttempts.push(deviceId);
        pendingConnections.set(deviceId, { resolve, reject });
        settleConnection(deviceId);
      }),
    disconnectDevice: async (deviceId) => dropConnection(deviceId),
    subscribeToDisconnection: (deviceId, listener) =>
      addSubscriber(disconnectionListeners, { deviceId, listener }),
    monitorCharacteristic: (deviceId, { uuid }, onPacket, onError) =>
      addSubscriber(monitors, { deviceId, uuid, onPacket, onError }),
    async readCharacteristic(deviceId) {
      const batteryPct = peripherals.get(deviceId)?.batteryPct;
      if (batteryPct === undefined) {
        throw new Error(`${deviceId} has no battery service`);
      }
      return Uint8Array.of(batteryPct);
    },

    connectionAttempts,
    setStatus(nextStatus) {
      status = nextStatus;
      if (status !== 'ready') {
        [...connectedDeviceIds, ...pendingConnections.keys()].forEach(dropConnection);
      }
      statusListeners.forEach((listener) => listener());
    },
    addPeripheral(peripheral) {
      peripherals.set(peripheral.deviceId, peripheral);
      advertisePeripheral(peripheral);
      settleConnection(peripheral.deviceId);
    },
    removePeripheral(deviceId) {
      peripherals.delete(deviceId);
      dropConnection(deviceId);
    },
    sendPacket({ type, deviceId }, packet) {
      for (const monitor of monitors) {
        if (
          monitor.deviceId === deviceId &&
          monitor.uuid === MEASUREMENT_CHARACTERISTICS[type].uuid
        ) {
          monitor.onPacket(packet);
        }
      }
    },
    failScan: (error) => scans.forEach(({ onError }) => onError(error)),
    isConnected: (deviceId) => connectedDeviceIds.has(deviceId),
    isScanning: () => scans.size > 0,
    endProcess() {
      [
        connectedDeviceIds,
        pendingConnections,
        statusListeners,
        disconnectionListeners,
        monitors,
        scans,
      ].forEach((collection) => collection.clear());
    },
  };
}
