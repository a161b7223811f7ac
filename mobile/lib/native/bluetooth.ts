import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  fullUUID,
  ScanMode,
  State,
  type BleError,
  type Device,
} from 'react-native-ble-plx';

import type { GattCharacteristic } from '@bunchline/core/sensors/sensorTypes.ts';

import type { Unsubscribe } from './subscription.ts';

export type BluetoothStatus = 'unknown' | 'ready' | 'off' | 'denied' | 'unsupported';

/** Android 11 and earlier scan only while location is allowed and switched on. */
export type ScanError = 'locationRequired' | 'scanFailed';

/** One service of a device in range. The same result can be reported many times. */
export interface ScanResult {
  deviceId: string;
  name: string | null;
  serviceUuid: string;
}

/** On iOS the first call of any method except `hasPermission` shows the permission prompt. */
export interface BluetoothAdapter {
  /** Whether Android's runtime permissions are granted. iOS reports a refusal as a status. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<void>;
  getStatus: () => Promise<BluetoothStatus>;
  subscribeToStatusChanges: (listener: () => void) => Unsubscribe;
  startScan: (
    serviceUuids: string[],
    onResult: (result: ScanResult) => void,
    onError: (error: ScanError) => void,
  ) => Unsubscribe;
  /** Resolves once services are discovered. Unless `isInRange`, it waits with no timeout. */
  connectDevice: (deviceId: string, options: { isInRange: boolean }) => Promise<void>;
  /** Also cancels a pending `connectDevice`, which then rejects. */
  disconnectDevice: (deviceId: string) => Promise<void>;
  subscribeToDisconnection: (deviceId: string, listener: () => void) => Unsubscribe;
  monitorCharacteristic: (
    deviceId: string,
    characteristic: GattCharacteristic,
    onPacket: (packet: Uint8Array) => void,
    onError: () => void,
  ) => Unsubscribe;
  readCharacteristic: (deviceId: string, characteristic: GattCharacteristic) => Promise<Uint8Array>;
}

const STATUSES: Record<State, BluetoothStatus> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const ANDROID_12_API_LEVEL = 31;
const CONNECT_PERMISSION = 'android.permission.BLUETOOTH_CONNECT';

function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', CONNECT_PERMISSION]
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** The constructor returns a singleton. Its first call prompts on iOS, so it is not made at launch. */
function getManager(): BleManager {
  return new BleManager();
}

function convertToScanError({ errorCode }: BleError): ScanError {
  // A scan reports a missing location permission as BluetoothUnauthorized.
  return errorCode === BleErrorCode.LocationServicesDisabled ||
    errorCode === BleErrorCode.BluetoothUnauthorized
    ? 'locationRequired'
    : 'scanFailed';
}

function convertToScanResult({ id, localName, name }: Device, serviceUuid: string): ScanResult {
  return { deviceId: id, name: localName ?? name, serviceUuid };
}

export const bluetoothAdapter: BluetoothAdapter = {
  hasPermission: async () =>
    !getRuntimePermissions().includes(CONNECT_PERMISSION) ||
    (await PermissionsAndroid.check(CONNECT_PERMISSION)),

  async requestPermission() {
    if (Platform.OS === 'android') {
      await PermissionsAndroid.requestMultiple(getRuntimePermissions());
    }
  },

  getStatus: async () =>
    (await bluetoothAdapter.hasPermission()) ? STATUSES[await getManager().state()] : 'denied',

  subscribeToStatusChanges(listener) {
    const subscription = getManager().onStateChange(listener);
    return () => subscription.remove();
  },

  startScan(serviceUuids, onResult, onError) {
    const manager = getManager();
    const handleError = (error: BleError): void => onError(convertToScanError(error));
    manager
      .startDeviceScan(serviceUuids, { scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) {
          handleError(error);
        } else if (device) {
          const advertisedUuids = device.serviceUUIDs?.map(fullUUID) ?? [];
          serviceUuids
            .filter((uuid) => advertisedUuids.includes(fullUUID(uuid)))
            .forEach((uuid) => onResult(convertToScanResult(device, uuid)));
        }
      })
      .catch(handleError);
    // A sensor that another app has connected stops advertising, but iOS shares the connection.
    for (const uuid of serviceUuids) {
      manager
        .connectedDevices([uuid])
        .then((devices) => devices.forEach((device) => onResult(convertToScanResult(device, uuid))))
        .catch(handleError);
    }
    return () => void manager.stopDeviceScan();
  },

  async connectDevice(deviceId, { isInRange }) {
    // On Android a direct connection is faster, but for an absent device it fails only after 30 s.
    await getManager().connectToDevice(deviceId, { autoConnect: !isInRange });
    await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
  },

  async disconnectDevice(deviceId) {
    try {
      await getManager().cancelDeviceConnection(deviceId);
    } catch {
      // It rejects when the device is not connected, even if it cancelled a pending connection.
    }
  },

  subscribeToDisconnection(deviceId, listener) {
    const subscription = getManager().onDeviceDisconnected(deviceId, listener);
    return () => subscription.remove();
  },

  monitorCharacteristic(deviceId, { serviceUuid, uuid }, onPacket, onError) {
    // Removal is asynchronous, and ends by calling the listener with a cancellation error.
    let isSubscribed = true;
    const subscription = getManager().monitorCharacteristicForDevice(
      deviceId,
      serviceUuid,
      uuid,
      (error, characteristic) => {
        if (!isSubscribed) {
          return;
        }
        if (error) {
          onError();
        } else {
          onPacket(toByteArray(characteristic?.value ?? ''));
        }
      },
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  async readCharacteristic(deviceId, { serviceUuid, uuid }) {
    const { value } = await getManager().readCharacteristicForDevice(deviceId, serviceUuid, uuid);
    return toByteArray(value ?? '');
  },
};
