import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildCrankPacket, buildWheelPacket, parseHex } from '@bunchline/test/builders/packets.ts';

import { SensorAggregator } from './sensorAggregator.ts';
import { SENSOR_TYPES, type Sensor } from './sensorTypes.ts';

const powerMeter: Sensor = { type: 'power', deviceId: 'pedals' };
const trainer: Sensor = { type: 'trainer', deviceId: 'trainer' };
const POWER_200_W = parseHex('0000 c800');
const TRAINER_90_RPM_250_W = parseHex('4500 b400 fa00');
const TRAINER_36_KMH = parseHex('0000 100e');

const createAggregator = () => new SensorAggregator(() => 2000);

test('a trainer supplies only the readings that the power meter lacks', () => {
  const aggregator = createAggregator();
  aggregator.addPacket(powerMeter, POWER_200_W, 0);

  const event = aggregator.addPacket(trainer, TRAINER_90_RPM_250_W, 500);

  expect(event).toStrictEqual({ timeMs: 500, cad: 90 });
});

test('a power meter takes over from the trainer with its first packet', () => {
  const aggregator = createAggregator();
  aggregator.addPacket(trainer, TRAINER_90_RPM_250_W, 0);

  aggregator.addPacket(powerMeter, POWER_200_W, 500);

  expect(aggregator.getSelectedReadings(500)).toEqual({ powerW: 200, cad: 90 });
});

test('the trainer takes over from a power meter that is silent for 3 s', () => {
  const aggregator = createAggregator();
  aggregator.addPacket(powerMeter, POWER_200_W, 0);

  expect(aggregator.addPacket(trainer, TRAINER_90_RPM_250_W, 3000).powerW).toBe(250);
});

test('a sensor that is not selected still has its own readings', () => {
  const aggregator = createAggregator();
  aggregator.addPacket(powerMeter, POWER_200_W, 0);
  aggregator.addPacket(trainer, TRAINER_90_RPM_250_W, 0);

  expect(aggregator.getSensorReadings(trainer, 0)).toEqual({ powerW: 250, cad: 90 });
});

test('readings split across packets are merged', () => {
  const aggregator = createAggregator();
  aggregator.addPacket(trainer, TRAINER_90_RPM_250_W, 0);
  aggregator.addPacket(trainer, TRAINER_36_KMH, 100);

  expect(aggregator.getSelectedReadings(100)).toEqual({
    powerW: 250,
    cad: 90,
    speedMs: expect.closeTo(10),
  });
});

test('separate speed and cadence sensors supply one reading each', () => {
  const aggregator = createAggregator();
  const speedSensor: Sensor = { type: 'speedCadence', deviceId: 'hub' };
  const cadenceSensor: Sensor = { type: 'speedCadence', deviceId: 'crank' };
  aggregator.addPacket(speedSensor, buildWheelPacket(1, 0), 0);
  aggregator.addPacket(cadenceSensor, buildCrankPacket(1, 0), 0);
  aggregator.addPacket(speedSensor, buildWheelPacket(5, 1024), 1000);
  aggregator.addPacket(cadenceSensor, buildCrankPacket(2, 1024), 1000);

  expect(aggregator.getSelectedReadings(1000)).toEqual({ speedMs: 8, cad: 60 });
});

test('a reading is missing after 3 s of silence', () => {
  const aggregator = createAggregator();
  aggregator.addPacket(powerMeter, POWER_200_W, 0);

  expect(aggregator.getSelectedReadings(2999)).toEqual({ powerW: 200 });
  expect(aggregator.getSelectedReadings(3000)).toEqual({});
});

test('a reading is missing after the clock is set back', () => {
  const aggregator = createAggregator();
  aggregator.addPacket(powerMeter, POWER_200_W, 60_000);

  expect(aggregator.getSelectedReadings(0)).toEqual({});
});

test('the readings of a removed sensor are missing at once', () => {
  const aggregator = createAggregator();
  aggregator.addPacket(powerMeter, POWER_200_W, 0);

  aggregator.removeSensor(powerMeter);

  expect(aggregator.getSelectedReadings(0)).toEqual({});
});

test('random packets never throw and give only finite, non-negative readings', () => {
  const notificationArbitrary = fc.record({
    type: fc.constantFrom(...SENSOR_TYPES),
    packet: fc.uint8Array({ maxLength: 34, size: 'max' }),
    timeMs: fc.nat(100_000),
  });

  fc.assert(
    fc.property(
      fc.array(notificationArbitrary, { maxLength: 100, size: 'max' }),
      (notifications) => {
        const aggregator = createAggregator();
        for (const { type, packet, timeMs } of notifications) {
          const event = aggregator.addPacket({ type, deviceId: 'device' }, packet, timeMs);
          for (const value of Object.values(event)) {
            expect(value).toBeGreaterThanOrEqual(0);
            expect(value).toBeLessThan(Infinity);
          }
        }
      },
    ),
  );
});
