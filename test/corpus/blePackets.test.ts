import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { parseBatteryPct, parseMeasurement } from '@bunchline/core/sensors/packets.ts';
import { computeRpm } from '@bunchline/core/sensors/revolutionRate.ts';
import { SensorDecoder } from '@bunchline/core/sensors/sensorDecoder.ts';
import {
  BATTERY_CHARACTERISTIC,
  MEASUREMENT_CHARACTERISTICS,
  SENSOR_TYPES,
  type SensorType,
} from '@bunchline/core/sensors/sensorTypes.ts';
import { parseHex } from '#test/builders/packets.ts';

type Fields = Record<string, number | string | null | undefined>;

interface Vector {
  name: string;
  characteristic: string;
  packetsHex: string[];
  receivedAtMs?: number[];
  expected: Fields[];
}

const vectors: Vector[] = JSON.parse(
  readFileSync(path.join(process.env.CORPUS_DIRECTORY!, 'ble-vectors.json'), 'utf8'),
);

const findVectors = (uuid: string) => vectors.filter((vector) => vector.characteristic === uuid);

/** The fields that the app uses, under the corpus's names, for each packet of `vector`. */
function decodeVector(type: SensorType, vector: Vector): Fields[] {
  const decoder = new SensorDecoder(type, () => 2105);
  const packets = vector.packetsHex.map(parseHex);
  const measurements = packets.map((packet) => parseMeasurement(type, packet));
  return measurements.map((measurement, index) => {
    const { powerW, cad, speedMs, crank, wheel } = measurement ?? {};
    const previous = measurements[index - 1];
    const readings = decoder.decodePacket(packets[index], vector.receivedAtMs?.[index] ?? 0);
    return {
      error: measurement ? undefined : 'truncated',
      powerW,
      heartRateBpm: readings.hr,
      cadenceRpm: cad,
      speedKmh: speedMs && speedMs * 3.6,
      crankRevolutions: crank?.count,
      crankEventTicks: crank?.eventTicks,
      crankRpm: crank && previous?.crank && computeRpm('crank', previous.crank, crank),
      wheelRevolutions: wheel?.count,
      wheelEventTicks: wheel?.eventTicks,
      wheelRpm: wheel && previous?.wheel && computeRpm('wheel', previous.wheel, wheel),
      ...('displayedCadenceRpm' in vector.expected[index] && { displayedCadenceRpm: readings.cad }),
    };
  });
}

function expectFieldsToMatch(actualFields: Fields, expectedFields: Fields) {
  for (const [name, actual] of Object.entries(actualFields)) {
    const expected = expectedFields[name] ?? undefined;
    expect(actual, name).toEqual(
      typeof expected === 'number' ? expect.closeTo(expected) : expected,
    );
  }
}

describe.each(SENSOR_TYPES)('%s packets', (type) => {
  test.each(findVectors(MEASUREMENT_CHARACTERISTICS[type].uuid))('decodes $name', (vector) => {
    decodeVector(type, vector).forEach((fields, index) => {
      const expected = vector.expected[index];
      // The app treats 0 bpm as missing.
      expectFieldsToMatch(fields, { ...expected, heartRateBpm: expected.heartRateBpm || null });
    });
  });
});

test.each(findVectors(BATTERY_CHARACTERISTIC.uuid))('decodes $name', ({ packetsHex, expected }) => {
  expect(packetsHex.map(parseHex).map(parseBatteryPct)).toEqual(
    expected.map(({ batteryPercent }) => batteryPercent ?? null),
  );
});
