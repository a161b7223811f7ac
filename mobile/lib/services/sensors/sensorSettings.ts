import { isSameSensor, type Sensor } from '@bunchline/core/sensors/sensorTypes.ts';
import { DEFAULT_WHEEL_CIRCUMFERENCE_MM } from '@bunchline/core/sensors/wheelCircumference.ts';
import type { KeyValueStore } from '#mobile/lib/database/keyValueStore.ts';
import { createPersistedStore, type PersistedStore } from '#mobile/lib/stores/persistedStore.ts';

import type { NamedSensor } from './sensorStore.ts';

interface SensorSettings {
  pairedSensors: NamedSensor[];
  wheelCircumferenceMm: number;
}

export interface SensorSettingsStore extends PersistedStore<SensorSettings> {
  /** Replaces the paired sensor of the same type. */
  pairSensor: (sensor: NamedSensor) => void;
  forgetSensor: (sensor: Sensor) => void;
}

/** The settings belong to the phone, because iOS gives each phone its own device ids. */
export async function loadSensorSettings(
  deviceStorage: KeyValueStore,
): Promise<SensorSettingsStore> {
  const store = createPersistedStore<SensorSettings>(deviceStorage, 'sensors', {
    pairedSensors: [],
    wheelCircumferenceMm: DEFAULT_WHEEL_CIRCUMFERENCE_MM,
  });
  await store.hydration;

  function getOtherSensors(sensor: Sensor): NamedSensor[] {
    return store.getState().pairedSensors.filter((paired) => !isSameSensor(paired, sensor));
  }

  return {
    ...store,
    pairSensor(sensor) {
      // Speed and cadence often come from two devices that offer the same service.
      const retainedSensors = getOtherSensors(sensor).filter(
        ({ type }) => type !== sensor.type || type === 'speedCadence',
      );
      store.setState({ pairedSensors: [...retainedSensors, sensor] });
    },
    forgetSensor: (sensor) => store.setState({ pairedSensors: getOtherSensors(sensor) }),
  };
}
