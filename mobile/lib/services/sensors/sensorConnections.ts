import type { ReadingEvent } from '@bunchline/core/sensors/readings.ts';
import { SensorAggregator } from '@bunchline/core/sensors/sensorAggregator.ts';
import { getSensorKey, type Sensor } from '@bunchline/core/sensors/sensorTypes.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';

import { DeviceConnection, type ConnectionDependencies } from './deviceConnection.ts';
import type { SensorSettingsStore } from './sensorSettings.ts';
import type { SensorStore } from './sensorStore.ts';

type ReadingListener = (event: ReadingEvent) => void;

export interface SensorConnections {
  /** Connects `sensors` and disconnects all others. */
  setSensors: (sensors: Sensor[]) => void;
  /** Retries failed connections and expires silent readings. */
  checkDeadlines: (timeMs: number) => void;
  /** `listener` is called synchronously for each packet. Silence and drops emit nothing. */
  subscribeToReadings: (listener: ReadingListener) => Unsubscribe;
}

/** Keeps one connection per device, and publishes what the sensors send to `store`. */
export function createSensorConnections(
  { bluetooth, clock }: Pick<ConnectionDependencies, 'bluetooth' | 'clock'>,
  store: SensorStore,
  settings: SensorSettingsStore,
): SensorConnections {
  const aggregator = new SensorAggregator(() => settings.getState().wheelCircumferenceMm);
  const connections = new Map<string, DeviceConnection>();
  const connectedSensors = new Map<string, Sensor>();
  const listeners = new Set<ReadingListener>();

  function publishReadings(timeMs: number): void {
    store.setState({
      readings: aggregator.getSelectedReadings(timeMs),
      readingsBySensor: Object.fromEntries(
        [...connectedSensors].map(([key, sensor]) => [
          key,
          aggregator.getSensorReadings(sensor, timeMs),
        ]),
      ),
    });
  }

  function checkDeadlines(timeMs: number): void {
    connections.forEach((connection) => connection.connectIfDue(timeMs));
    publishReadings(timeMs);
  }

  const connectionDependencies: ConnectionDependencies = {
    bluetooth,
    clock,
    isInRange: (deviceId) =>
      store.getState().discoveredSensors.some((sensor) => sensor.deviceId === deviceId),
    onConnected(sensor) {
      connectedSensors.set(getSensorKey(sensor), sensor);
      publishReadings(clock.getTimeMs());
    },
    onDisconnected(sensor) {
      connectedSensors.delete(getSensorKey(sensor));
      aggregator.removeSensor(sensor);
      publishReadings(clock.getTimeMs());
    },
    onPacket(sensor, packet) {
      const event = aggregator.addPacket(sensor, packet, clock.getTimeMs());
      checkDeadlines(event.timeMs);
      listeners.forEach((listener) => listener(event));
    },
    onBatteryLevel(deviceId, batteryPct) {
      store.setState(({ batteryPctByDevice }) => ({
        batteryPctByDevice: { ...batteryPctByDevice, [deviceId]: batteryPct },
      }));
    },
  };

  return {
    setSensors(sensors) {
      for (const { deviceId } of sensors) {
        if (!connections.has(deviceId)) {
          connections.set(deviceId, new DeviceConnection(deviceId, connectionDependencies));
        }
      }
      for (const [deviceId, connection] of connections) {
        const deviceSensors = sensors.filter((sensor) => sensor.deviceId === deviceId);
        connection.setSensorTypes(deviceSensors.map(({ type }) => type));
      }
    },
    checkDeadlines,
    subscribeToReadings(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
