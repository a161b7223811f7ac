import type { ReadingEvent } from '@bunchline/core/sensors/readings.ts';
import type { SensorType } from '@bunchline/core/sensors/sensorTypes.ts';
import { DEFAULT_WHEEL_CIRCUMFERENCE_MM } from '@bunchline/core/sensors/wheelCircumference.ts';

const TICKS_PER_MS = 1024 / 1000;

/** Encodes readings as the sensor's measurement packet. Null means that the sensor is silent. */
type PacketEncoder = (readings: ReadingEvent) => Uint8Array | null;

function encodeUint16(value: number): number[] {
  const integer = Math.round(value);
  return [integer & 0xff, (integer >> 8) & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value), ...encodeUint16(value >> 16)];
}

/** Integrates a rate into the bytes of a revolution count and the time of its last increment. */
function createRevolutionEncoder(
  encodeCount: (count: number) => number[],
): (rpm: number, timeMs: number) => number[] {
  let revolutions = 1;
  let lastRevolutionAtMs: number | undefined;
  let previousTimeMs: number | undefined;
  return (rpm, timeMs) => {
    const revolutionsPerMs = rpm / 60_000;
    const previousCount = Math.floor(revolutions);
    revolutions += revolutionsPerMs * Math.max(timeMs - (previousTimeMs ?? timeMs), 0);
    previousTimeMs = timeMs;
    const count = Math.floor(revolutions);
    if (count > previousCount) {
      lastRevolutionAtMs = timeMs - (revolutions - count) / revolutionsPerMs;
    }
    lastRevolutionAtMs ??= timeMs;
    return [...encodeCount(count), ...encodeUint16(lastRevolutionAtMs * TICKS_PER_MS)];
  };
}

function createPowerEncoder(): PacketEncoder {
  const encodeCrank = createRevolutionEncoder(encodeUint16);
  return ({ powerW, cad, timeMs }) => {
    const crank = cad === undefined ? [] : encodeCrank(cad, timeMs);
    const flags = cad === undefined ? 0 : 1 << 5;
    return powerW === undefined
      ? null
      : Uint8Array.of(...encodeUint16(flags), ...encodeUint16(powerW), ...crank);
  };
}

function createHeartRateEncoder(): PacketEncoder {
  return ({ hr }) => (hr === undefined ? null : Uint8Array.of(0, Math.round(hr)));
}

function createSpeedCadenceEncoder(): PacketEncoder {
  const encodeWheel = createRevolutionEncoder(encodeUint32);
  const encodeCrank = createRevolutionEncoder(encodeUint16);
  return ({ speedMs, cad, timeMs }) => {
    let flags = 0;
    const fields: number[] = [];
    if (speedMs !== undefined) {
      flags |= 1 << 0;
      fields.push(...encodeWheel((speedMs * 60_000) / DEFAULT_WHEEL_CIRCUMFERENCE_MM, timeMs));
    }
    if (cad !== undefined) {
      flags |= 1 << 1;
      fields.push(...encodeCrank(cad, timeMs));
    }
    return flags === 0 ? null : Uint8Array.of(flags, ...fields);
  };
}

/** Speed in 0.01 km/h, cadence in 0.5 rpm, and power. */
function createTrainerEncoder(): PacketEncoder {
  const flags = (1 << 2) | (1 << 6);
  return ({ speedMs = 0, cad = 0, powerW }) =>
    powerW === undefined
      ? null
      : Uint8Array.from([flags, speedMs * 360, cad * 2, powerW].flatMap(encodeUint16));
}

const ENCODER_FACTORIES: Record<SensorType, () => PacketEncoder> = {
  power: createPowerEncoder,
  heartRate: createHeartRateEncoder,
  speedCadence: createSpeedCadenceEncoder,
  trainer: createTrainerEncoder,
};

/** The encoder keeps the sensor's counters, so it takes one ride's readings in order. */
export function createPacketEncoder(type: SensorType): PacketEncoder {
  return ENCODER_FACTORIES[type]();
}
