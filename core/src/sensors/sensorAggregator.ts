import {
  isReadingExpired,
  READING_NAMES,
  type ReadingEvent,
  type ReadingName,
  type SensorReadings,
} from './readings.ts';
import { SensorDecoder } from './sensorDecoder.ts';
import { getSensorKey, type Sensor, type SensorType } from './sensorTypes.ts';

/** The preferred source comes first. On a trainer, the wheel with the speed sensor may not turn. */
const SOURCE_PRIORITIES: Record<ReadingName, SensorType[]> = {
  powerW: ['power', 'trainer'],
  hr: ['heartRate', 'trainer'],
  cad: ['speedCadence', 'power', 'trainer'],
  speedMs: ['trainer', 'speedCadence', 'power'],
};

interface Source {
  type: SensorType;
  decoder: SensorDecoder;
  lastReadings: Partial<Record<ReadingName, { value: number; receivedAtMs: number }>>;
}

function getCurrentValue(
  source: Source | undefined,
  name: ReadingName,
  timeMs: number,
): number | undefined {
  const reading = source?.lastReadings[name];
  return reading && !isReadingExpired(reading.receivedAtMs, timeMs) ? reading.value : undefined;
}

function collectReadings(getValue: (name: ReadingName) => number | undefined): SensorReadings {
  const readings: SensorReadings = {};
  for (const name of READING_NAMES) {
    const value = getValue(name);
    if (value !== undefined) {
      readings[name] = value;
    }
  }
  return readings;
}

/** Decodes the packets of all connected sensors and selects one source for each reading. */
export class SensorAggregator {
  private readonly getWheelCircumferenceMm: () => number;
  private readonly sources = new Map<string, Source>();

  constructor(getWheelCircumferenceMm: () => number) {
    this.getWheelCircumferenceMm = getWheelCircumferenceMm;
  }

  /** Returns those readings of `packet` for which `sensor` is the selected source. */
  addPacket(sensor: Sensor, packet: Uint8Array, timeMs: number): ReadingEvent {
    const source = this.sources.get(getSensorKey(sensor)) ?? this.addSource(sensor);
    const readings = source.decoder.decodePacket(packet, timeMs);
    const event: ReadingEvent = { timeMs };
    for (const name of READING_NAMES) {
      const value = readings[name];
      if (value !== undefined) {
        source.lastReadings[name] = { value, receivedAtMs: timeMs };
        if (this.selectSource(name, timeMs) === source) {
          event[name] = value;
        }
      }
    }
    return event;
  }

  /** Drops the readings and counters of a disconnected sensor. */
  removeSensor(sensor: Sensor): void {
    this.sources.delete(getSensorKey(sensor));
  }

  /** Each unexpired reading from its selected source. */
  getSelectedReadings(timeMs: number): SensorReadings {
    return collectReadings((name) =>
      getCurrentValue(this.selectSource(name, timeMs), name, timeMs),
    );
  }

  /** The unexpired readings of one sensor, selected or not. */
  getSensorReadings(sensor: Sensor, timeMs: number): SensorReadings {
    const source = this.sources.get(getSensorKey(sensor));
    return collectReadings((name) => getCurrentValue(source, name, timeMs));
  }

  private addSource(sensor: Sensor): Source {
    const decoder = new SensorDecoder(sensor.type, this.getWheelCircumferenceMm);
    const source = { type: sensor.type, decoder, lastReadings: {} };
    this.sources.set(getSensorKey(sensor), source);
    return source;
  }

  private selectSource(name: ReadingName, timeMs: number): Source | undefined {
    for (const type of SOURCE_PRIORITIES[name]) {
      for (const source of this.sources.values()) {
        if (source.type === type && getCurrentValue(source, name, timeMs) !== undefined) {
          return source;
        }
      }
    }
    return undefined;
  }
}
