import type { ReadingEvent } from '@bunchline/core/sensors/readings.ts';
import type { SensorType } from '@bunchline/core/sensors/sensorTypes.ts';
import type { NamedSensor } from '@bunchline/mobile/lib/services/sensors/sensorStore.ts';
import type { FakeBluetooth } from '@bunchline/test/fakes/device/bluetooth.ts';

import { createPacketEncoder } from './sensorPackets.ts';

export const SIMULATED_SENSORS: Record<SensorType, NamedSensor> = {
  power: { type: 'power', deviceId: 'simulated-power', name: 'Power pedals 4821' },
  heartRate: { type: 'heartRate', deviceId: 'simulated-heart-rate', name: 'Chest strap 7C3A' },
  speedCadence: { type: 'speedCadence', deviceId: 'simulated-speed', name: 'Speed cadence 0917' },
  trainer: { type: 'trainer', deviceId: 'simulated-trainer', name: 'Direct drive 5E02' },
};

const BATTERY_LEVELS_PCT: Partial<Record<SensorType, number>> = {
  power: 82,
  heartRate: 64,
  speedCadence: 12,
};

/** Brings `sensors` into range. The returned function makes each of them send one packet. */
export function addSimulatedSensors(
  bluetooth: FakeBluetooth,
  sensors: NamedSensor[],
): (readings: ReadingEvent) => void {
  for (const { type, deviceId, name } of sensors) {
    bluetooth.addPeripheral({
      deviceId,
      name,
      types: [type],
      batteryPct: BATTERY_LEVELS_PCT[type],
    });
  }
  const encoders = new Map(sensors.map((sensor) => [sensor, createPacketEncoder(sensor.type)]));
  return (readings) => {
    for (const [sensor, encodePacket] of encoders) {
      const packet = encodePacket(readings);
      if (packet) {
        bluetooth.sendPacket(sensor, packet);
      }
    }
  };
}
