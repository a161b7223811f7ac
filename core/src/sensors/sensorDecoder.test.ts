import { expect, test } from 'vitest';

import { buildCrankPacket, buildWheelPacket, parseHex } from '@bunchline/test/builders/packets.ts';

import { SensorDecoder } from './sensorDecoder.ts';
import type { SensorType } from './sensorTypes.ts';

/** Returns the readings of each packet, received one second apart. */
function decodePackets(type: SensorType, packets: Uint8Array[], wheelCircumferenceMm = 2105) {
  const decoder = new SensorDecoder(type, () => wheelCircumferenceMm);
  return packets.map((packet, index) => decoder.decodePacket(packet, index * 1000));
}

const decodeCadences = (packets: Uint8Array[]) =>
  decodePackets('speedCadence', packets).map(({ cad }) => cad);

const decodeSpeedsKmh = (packets: Uint8Array[]) =>
  decodePackets('speedCadence', packets).map(({ speedMs }) => speedMs && Math.round(speedMs * 3.6));

test('a power meter alone supplies power and cadence', () => {
  const packets = ['2c00 c800 0000 0a00 0004', '2c00 c800 0000 0d00 000c'].map(parseHex);

  expect(decodePackets('power', packets)).toEqual([{ powerW: 200 }, { powerW: 200, cad: 90 }]);
});

test('negative power reads 0', () => {
  expect(decodePackets('power', [parseHex('0000 f6ff')])).toEqual([{ powerW: 0 }]);
});

test('power is kept while the crank count stands still', () => {
  const packets = Array(5).fill(parseHex('2000 8c00 0a00 0004'));

  expect(decodePackets('power', packets).at(-1)).toEqual({ powerW: 140, cad: 0 });
});

test('a heart rate of 0 is missing', () => {
  expect(decodePackets('trainer', [parseHex('4102 fa00 00')])).toEqual([{ powerW: 250 }]);
});

test('cadence reads 0 once the crank count is unchanged for 3 s', () => {
  const packets = [buildCrankPacket(10, 0), ...Array(21).fill(buildCrankPacket(13, 2048))];

  expect(decodeCadences(packets)).toEqual([undefined, 90, 90, 90, ...Array(18).fill(0)]);
});

test('speed reads 0 once the wheel count is unchanged for 3 s', () => {
  const packets = [buildWheelPacket(100, 0), ...Array(21).fill(buildWheelPacket(104, 1109))];

  expect(decodeSpeedsKmh(packets)).toEqual([undefined, 28, 28, 28, ...Array(18).fill(0)]);
});

test('a single repeated packet at 50 rpm keeps the cadence', () => {
  const packets = [
    buildCrankPacket(1, 0),
    buildCrankPacket(2, 1229),
    buildCrankPacket(2, 1229),
    buildCrankPacket(3, 2458),
  ];

  expect(decodeCadences(packets)).toEqual([undefined, 50, 50, 50]);
});

test('a rollover of the crank count and event time reads normally', () => {
  const packets = [buildCrankPacket(65_534, 65_000), buildCrankPacket(1, 1512)];

  expect(decodeCadences(packets)).toEqual([undefined, 90]);
});

test('a wheel count that falls is a new baseline', () => {
  const packets = [
    buildWheelPacket(50_000, 0),
    buildWheelPacket(3, 1000),
    buildWheelPacket(7, 2109),
  ];

  expect(decodeSpeedsKmh(packets)).toEqual([undefined, undefined, 28]);
});

test('a count that changes without its event time gives no rate', () => {
  const packets = [buildCrankPacket(1, 500), buildCrankPacket(2, 500)];

  expect(decodeCadences(packets)).toEqual([undefined, undefined]);
});

test('the first revolution after the event time has wrapped is a new baseline', () => {
  const packets = [...Array(64).fill(buildCrankPacket(1, 0)), buildCrankPacket(2, 400)];

  expect(decodeCadences(packets).at(-1)).toBeUndefined();
});

test('a wheel count that stays at 0 gives no speed', () => {
  expect(decodeSpeedsKmh(Array(5).fill(buildWheelPacket(0, 272))).at(-1)).toBeUndefined();
});

test('speed follows the wheel circumference', () => {
  const packets = [buildWheelPacket(1, 0), buildWheelPacket(5, 1024)];

  expect(decodePackets('speedCadence', packets, 2300).at(-1)?.speedMs).toBeCloseTo(9.2);
});
