/** One type for each GATT service. A device can offer several. */
export const SENSOR_TYPES = ['power', 'heartRate', 'speedCadence', 'trainer'] as const;
export type SensorType = (typeof SENSOR_TYPES)[number];

/** One service of one device. */
export interface Sensor {
  type: SensorType;
  deviceId: string;
}

export function getSensorKey({ type, deviceId }: Sensor): string {
  return `${type}/${deviceId}`;
}

export function isSameSensor(first: Sensor, second: Sensor): boolean {
  return getSensorKey(first) === getSensorKey(second);
}

/** The UUIDs are the Bluetooth SIG's 16-bit assigned numbers. */
export interface GattCharacteristic {
  serviceUuid: string;
  uuid: string;
}

export const MEASUREMENT_CHARACTERISTICS: Record<SensorType, GattCharacteristic> = {
  power: { serviceUuid: '1818', uuid: '2A63' },
  heartRate: { serviceUuid: '180D', uuid: '2A37' },
  speedCadence: { serviceUuid: '1816', uuid: '2A5B' },
  trainer: { serviceUuid: '1826', uuid: '2AD2' },
};

export const BATTERY_CHARACTERISTIC: GattCharacteristic = { serviceUuid: '180F', uuid: '2A19' };
