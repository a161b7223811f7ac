import { expect, test } from 'vitest';

import { parseHex } from '@bunchline/test/builders/packets.ts';

import { parseBatteryPct, parseMeasurement } from './packets.ts';

test('reads an 8-bit heart rate as unsigned', () => {
  expect(parseMeasurement('heartRate', parseHex('00 c1'))).toEqual({ hr: 193 });
});

test('reads a 16-bit heart rate and ignores the RR intervals after it', () => {
  expect(parseMeasurement('heartRate', parseHex('11 8c00 b701'))).toEqual({ hr: 140 });
});

test('omits the heart rate when the strap reports lost contact', () => {
  expect(parseMeasurement('heartRate', parseHex('04 8c'))).toEqual({});
});

test('reads power as a signed value', () => {
  expect(parseMeasurement('power', parseHex('0000 f6ff'))).toEqual({ powerW: -10 });
});

test('finds the wheel and crank data of a power meter after balance and torque', () => {
  expect(parseMeasurement('power', parseHex('3500 2c01 64 1000 70110100 0008 0700 0004'))).toEqual({
    powerW: 300,
    wheel: { count: 70_000, eventTicks: 2048, ticksPerSecond: 2048 },
    crank: { count: 7, eventTicks: 1024, ticksPerSecond: 1024 },
  });
});

test('reads the wheel and crank data of a combined speed and cadence sensor', () => {
  expect(parseMeasurement('speedCadence', parseHex('03 ffffffff 0008 0700 0004'))).toEqual({
    wheel: { count: 2 ** 32 - 1, eventTicks: 2048, ticksPerSecond: 1024 },
    crank: { count: 7, eventTicks: 1024, ticksPerSecond: 1024 },
  });
});

test('finds the readings of a trainer between its averages and totals', () => {
  const packet = parseHex('fe03 100e eeee b500 eeee eeeeee eeee fa00 eeee eeeeeeeeee 96');

  expect(parseMeasurement('trainer', packet)).toEqual({
    speedMs: expect.closeTo(10),
    cad: 90.5,
    powerW: 250,
    hr: 150,
  });
});

test('reads no speed from a trainer packet whose first flag is set', () => {
  expect(parseMeasurement('trainer', parseHex('4100 fa00'))).toEqual({ powerW: 250 });
});

test.each([
  ['heartRate', '01 8c00'],
  ['power', '2400 c800 0000 0a00 0004'],
  ['speedCadence', '03 01000000 0008 0700 0004'],
  ['trainer', '4402 100e b400 fa00 96'],
] as const)('rejects every truncation of a %s packet', (type, hex) => {
  const packet = parseHex(hex);

  for (let length = 0; length < packet.length; length++) {
    expect(parseMeasurement(type, packet.subarray(0, length))).toBeNull();
  }
});

test.each([
  ['00', 0],
  ['64', 100],
  ['65', null],
  ['', null],
])('reads the battery packet "%s" as %s', (hex, expectedPct) => {
  expect(parseBatteryPct(parseHex(hex))).toBe(expectedPct);
});
