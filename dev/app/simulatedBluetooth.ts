import type { BluetoothAdapter } from '@bunchline/mobile/lib/native/bluetooth.ts';
import { createFakeBluetooth } from '@bunchline/test/fakes/device/bluetooth.ts';
import type { RidePlayer } from '#dev/simulation/ridePlayer.ts';
import { addSimulatedSensors, SIMULATED_SENSORS } from '#dev/simulation/simulatedSensors.ts';

/** One sensor of each type is in range, and sends the readings that `player` plays. */
export function createSimulatedBluetooth(player: Pick<RidePlayer, 'subscribe'>): BluetoothAdapter {
  const bluetooth = createFakeBluetooth();
  const sendReadings = addSimulatedSensors(bluetooth, Object.values(SIMULATED_SENSORS));
  player.subscribe((sample, timeMs) => sendReadings({ ...sample, timeMs }));
  return bluetooth;
}
