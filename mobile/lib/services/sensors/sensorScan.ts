import {
  isSameSensor,
  MEASUREMENT_CHARACTERISTICS,
  SENSOR_TYPES,
} from '@bunchline/core/sensors/sensorTypes.ts';
import type { BluetoothAdapter, ScanResult } from '#mobile/lib/native/bluetooth.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';

import type { SensorStore } from './sensorStore.ts';

const SENSOR_TYPES_BY_SERVICE = new Map(
  SENSOR_TYPES.map((type) => [MEASUREMENT_CHARACTERISTICS[type].serviceUuid, type]),
);

/** Lists the sensors in range as `discoveredSensors` until the scan is stopped. */
export function startSensorScan(bluetooth: BluetoothAdapter, store: SensorStore): Unsubscribe {
  function addResult({ deviceId, name, serviceUuid }: ScanResult): void {
    const type = SENSOR_TYPES_BY_SERVICE.get(serviceUuid);
    const { discoveredSensors } = store.getState();
    if (!type) {
      return;
    }
    const sensor = { type, deviceId, name };
    const listedSensor = discoveredSensors.find((listed) => isSameSensor(listed, sensor));
    // A device's name can arrive in a later advertisement than its services.
    if (!listedSensor || (name && !listedSensor.name)) {
      store.setState({
        discoveredSensors: [
          ...discoveredSensors.filter((listed) => listed !== listedSensor),
          sensor,
        ],
      });
    }
  }

  const stopScan = bluetooth.startScan(
    [...SENSOR_TYPES_BY_SERVICE.keys()],
    addResult,
    (scanError) => store.setState({ scanError }),
  );
  return () => {
    stopScan();
    store.setState({ discoveredSensors: [], scanError: null });
  };
}
