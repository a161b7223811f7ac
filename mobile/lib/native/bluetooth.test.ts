import { setImmediate as flushPromises } from 'node:timers/promises';

import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, fullUUID, ScanMode } from 'react-native-ble-plx';

import {
  BATTERY_CHARACTERISTIC,
  MEASUREMENT_CHARACTERISTICS,
} from '@bunchline/core/sensors/sensorTypes.ts';

import { bluetoothAdapter } from './bluetooth.ts';

// Only the native module is replaced, so the calls pass through the library's own JavaScript.
jest.mock('react-native-ble-plx', () => {
  const resolveWith = (value?: unknown) => jest.fn().mockResolvedValue(value);
  jest.requireActual('react-native').NativeModules.BlePlx = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: resolveWith('PoweredOn'),
    startDeviceScan: resolveWith(),
    stopDeviceScan: resolveWith(),
    connectedDevices: resolveWith([]),
    isDeviceConnected: resolveWith(false),
    connectToDevice: resolveWith({}),
    discoverAllServicesAndCharacteristicsForDevice: resolveWith({}),
    servicesForDevice: resolveWith([]),
    cancelDeviceConnection: resolveWith({}),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    cancelTransaction: resolveWith(),
    readCharacteristicForDevice: resolveWith({}),
  };
  return jest.requireActual('react-native-ble-plx');
});

const nativeModule = NativeModules.BlePlx;
const clientCountAfterImport = nativeModule.createClient.mock.calls.length;

function setPlatform(os: 'android' | 'ios', version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Runs a scan for power meters and trainers during which the native module emits `events`. */
async function runScan(events: unknown[] = []) {
  const onResult = jest.fn();
  const onError = jest.fn();
  const stopScan = bluetoothAdapter.startScan(['1818', '1826'], onResult, onError);
  events.forEach((event) => DeviceEventEmitter.emit('ScanEvent', event));
  await flushPromises();
  stopScan();
  return { results: onResult.mock.calls.flat(), errors: onError.mock.calls.flat() };
}

function monitorPower() {
  const onPacket = jest.fn();
  const onError = jest.fn();
  const stopMonitor = bluetoothAdapter.monitorCharacteristic(
    'pedals',
    MEASUREMENT_CHARACTERISTICS.power,
    onPacket,
    onError,
  );
  const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall[3];
  const emitRead = (error: string | null, value?: string) =>
    DeviceEventEmitter.emit('ReadEvent', [error, { value }, transactionId]);
  return { onPacket, onError, stopMonitor, emitRead };
}

const serializeError = (errorCode: BleErrorCode) => JSON.stringify({ errorCode });

test('importing the adapter creates no client, which would prompt on iOS', () => {
  expect(clientCountAfterImport).toBe(0);
});

test.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('reports the state %s as %s', async (state, expectedStatus) => {
  setPlatform('ios', 26);
  nativeModule.state.mockResolvedValueOnce(state);

  expect(await bluetoothAdapter.getStatus()).toBe(expectedStatus);
});

test.each([
  [30, 'ready'],
  [31, 'denied'],
])('without runtime permissions, Android API level %i is %s', async (apiLevel, expectedStatus) => {
  setPlatform('android', apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  expect(await bluetoothAdapter.getStatus()).toBe(expectedStatus);
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('Android API level %i is asked for %j', async (apiLevel, expectedPermissions) => {
  setPlatform('android', apiLevel);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

  await bluetoothAdapter.requestPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test('scans at low latency, filtered by service', async () => {
  await runScan();

  expect(nativeModule.startDeviceScan).toHaveBeenLastCalledWith(['1818', '1826'], {
    scanMode: ScanMode.LowLatency,
  });
});

test('a scan reports each requested service that a device advertises', async () => {
  const serviceUUIDs = ['180a', '1818', fullUUID('1826').toUpperCase()];

  const { results } = await runScan([
    [null, { id: 'trainer', name: 'Cached', localName: 'Trainer', serviceUUIDs }],
  ]);

  expect(results).toEqual([
    { deviceId: 'trainer', name: 'Trainer', serviceUuid: '1818' },
    { deviceId: 'trainer', name: 'Trainer', serviceUuid: '1826' },
  ]);
});

test('a scan reports a sensor that another app has connected', async () => {
  nativeModule.connectedDevices.mockResolvedValueOnce([{ id: 'pedals', name: 'Pedals' }]);

  const { results } = await runScan();

  expect(results).toEqual([{ deviceId: 'pedals', name: 'Pedals', serviceUuid: '1818' }]);
});

test.each([
  ['LocationServicesDisabled', 'locationRequired'],
  ['ScanStartFailed', 'scanFailed'],
] as const)('reports the scan error %s as %s', async (errorName, expectedError) => {
  const { errors } = await runScan([[serializeError(BleErrorCode[errorName]), null]]);

  expect(errors).toEqual([expectedError]);
});

test.each([
  [true, { autoConnect: false }],
  [false, { autoConnect: true }],
])('with isInRange %s, connects with the options %j', async (isInRange, expectedOptions) => {
  await bluetoothAdapter.connectDevice('pedals', { isInRange });

  expect(nativeModule.connectToDevice).toHaveBeenLastCalledWith('pedals', expectedOptions);
});

test('discovers services after connecting', async () => {
  await bluetoothAdapter.connectDevice('strap', { isInRange: true });

  expect(nativeModule.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenLastCalledWith(
    'strap',
    expect.any(String),
  );
});

test('disconnecting a device that is not connected succeeds', async () => {
  nativeModule.cancelDeviceConnection.mockRejectedValueOnce(
    new Error(serializeError(BleErrorCode.DeviceNotConnected)),
  );

  await expect(bluetoothAdapter.disconnectDevice('pedals')).resolves.toBeUndefined();
});

test('delivers a notification as bytes', () => {
  const { onPacket, emitRead } = monitorPower();

  emitRead(null, 'AADIAA==');

  expect(onPacket).toHaveBeenCalledWith(Uint8Array.of(0, 0, 200, 0));
});

test('reports the failure of a monitor', () => {
  const { onError, emitRead } = monitorPower();

  emitRead(serializeError(BleErrorCode.DeviceDisconnected));

  expect(onError).toHaveBeenCalledTimes(1);
});

test('does not report the cancellation of a stopped monitor', () => {
  const { onError, stopMonitor, emitRead } = monitorPower();

  stopMonitor();
  emitRead(serializeError(BleErrorCode.OperationCancelled));

  expect(onError).not.toHaveBeenCalled();
});

test('reads a characteristic as bytes', async () => {
  nativeModule.readCharacteristicForDevice.mockResolvedValueOnce({ value: 'Ug==' });

  expect(await bluetoothAdapter.readCharacteristic('pedals', BATTERY_CHARACTERISTIC)).toEqual(
    Uint8Array.of(82),
  );
});
