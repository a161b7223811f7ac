import type { SensorType } from '@bunchline/core/sensors/sensorTypes.ts';
import {
  addSimulatedSensors,
  SIMULATED_SENSORS,
} from '@bunchline/dev/simulation/simulatedSensors.ts';
import type { SensorService } from '@bunchline/mobile/lib/services/sensors/sensorService.ts';
import type { FakeBluetooth } from '#test/fakes/device/bluetooth.ts';

/**
 * Pairs simulated sensors and waits until they are connected. The returned function makes them
 * send readings as Bluetooth packets, which the app receives at its own clock's time.
 */
export async function pairTestSensors(
  service: SensorService,
  bluetooth: FakeBluetooth,
  types: SensorType[] = ['power', 'heartRate', 'speedCadence'],
) {
  const sensors = types.map((type) => SIMULATED_SENSORS[type]);
  const sendReadings = addSimulatedSensors(bluetooth, sensors);
  const releaseConnections = service.acquireConnections();
  sensors.forEach(service.settings.pairSensor);
  while (Object.keys(service.store.getState().readingsBySensor).length < sensors.length) {
    await new Promise((resolve) => service.store.subscribe(resolve));
  }
  releaseConnections();
  return sendReadings;
}
