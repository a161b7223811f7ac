import { createStore, type StoreApi } from 'zustand';

import type { SensorReadings } from '@bunchline/core/sensors/readings.ts';
import type { Sensor } from '@bunchline/core/sensors/sensorTypes.ts';
import type { BluetoothStatus, ScanError } from '#mobile/lib/native/bluetooth.ts';

export interface NamedSensor extends Sensor {
  name: string | null;
}

interface SensorState {
  bluetoothStatus: BluetoothStatus;
  /** What the running scan has found, in order of discovery. */
  discoveredSensors: NamedSensor[];
  scanError: ScanError | null;
  /** Each unexpired reading from its selected source. */
  readings: SensorReadings;
  /** The unexpired readings of each connected sensor, by `getSensorKey`. */
  readingsBySensor: Record<string, SensorReadings>;
  batteryPctByDevice: Record<string, number | null>;
}

export type SensorStore = StoreApi<SensorState>;

export function createSensorStore(): SensorStore {
  return createStore<SensorState>(() => ({
    bluetoothStatus: 'unknown',
    discoveredSensors: [],
    scanError: null,
    readings: {},
    readingsBySensor: {},
    batteryPctByDevice: {},
  }));
}
