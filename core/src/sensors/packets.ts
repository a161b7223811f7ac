import { PacketReader } from './packetReader.ts';
import type { SensorReadings } from './readings.ts';
import type { SensorType } from './sensorTypes.ts';

/** A cumulative revolution count and the sensor's 16-bit clock at the last revolution. */
export interface Revolutions {
  count: number;
  eventTicks: number;
  ticksPerSecond: number;
}

/** The fields of one packet that the app uses. */
export interface Measurement extends SensorReadings {
  crank?: Revolutions;
  wheel?: Revolutions;
}

function isBitSet(flags: number, bitIndex: number): boolean {
  return (flags & (1 << bitIndex)) !== 0;
}

function readCrank(reader: PacketReader): Revolutions {
  return { count: reader.readUint16(), eventTicks: reader.readUint16(), ticksPerSecond: 1024 };
}

function readWheel(reader: PacketReader, ticksPerSecond: number): Revolutions {
  return { count: reader.readUint32(), eventTicks: reader.readUint16(), ticksPerSecond };
}

const HEART_RATE_BITS = { isUint16: 0, hasContact: 1, detectsContact: 2 };

/** Heart Rate Measurement, 0x2A37. */
function readHeartRate(reader: PacketReader): Measurement {
  const flags = reader.readUint8();
  const hr = isBitSet(flags, HEART_RATE_BITS.isUint16) ? reader.readUint16() : reader.readUint8();
  const isContactLost =
    isBitSet(flags, HEART_RATE_BITS.detectsContact) && !isBitSet(flags, HEART_RATE_BITS.hasContact);
  return isContactLost ? {} : { hr };
}

const POWER_BITS = { balance: 0, torque: 2, wheel: 4, crank: 5 };

/** Cycling Power Measurement, 0x2A63. Its wheel clock runs twice as fast as that of 0x2A5B. */
function readPower(reader: PacketReader): Measurement {
  const flags = reader.readUint16();
  const powerW = reader.readInt16();
  reader.skipBytes(isBitSet(flags, POWER_BITS.balance) ? 1 : 0);
  reader.skipBytes(isBitSet(flags, POWER_BITS.torque) ? 2 : 0);
  const wheel = isBitSet(flags, POWER_BITS.wheel) ? readWheel(reader, 2048) : undefined;
  const crank = isBitSet(flags, POWER_BITS.crank) ? readCrank(reader) : undefined;
  return { powerW, wheel, crank };
}

const SPEED_CADENCE_BITS = { wheel: 0, crank: 1 };

/** CSC Measurement, 0x2A5B. */
function readSpeedCadence(reader: PacketReader): Measurement {
  const flags = reader.readUint8();
  const wheel = isBitSet(flags, SPEED_CADENCE_BITS.wheel) ? readWheel(reader, 1024) : undefined;
  const crank = isBitSet(flags, SPEED_CADENCE_BITS.crank) ? readCrank(reader) : undefined;
  return { wheel, crank };
}

const TRAINER_BITS = {
  omitsSpeed: 0,
  averageSpeed: 1,
  cadence: 2,
  averageCadence: 3,
  distance: 4,
  resistance: 5,
  power: 6,
  averagePower: 7,
  energy: 8,
  heartRate: 9,
};
const TRAINER_SPEED_RESOLUTION_MS = 0.01 / 3.6;
const TRAINER_CADENCE_RESOLUTION_RPM = 0.5;

/** Indoor Bike Data of the Fitness Machine Service (FTMS), 0x2AD2. */
function readTrainer(reader: PacketReader): Measurement {
  const flags = reader.readUint16();
  const measurement: Measurement = {};
  if (!isBitSet(flags, TRAINER_BITS.omitsSpeed)) {
    measurement.speedMs = reader.readUint16() * TRAINER_SPEED_RESOLUTION_MS;
  }
  reader.skipBytes(isBitSet(flags, TRAINER_BITS.averageSpeed) ? 2 : 0);
  if (isBitSet(flags, TRAINER_BITS.cadence)) {
    measurement.cad = reader.readUint16() * TRAINER_CADENCE_RESOLUTION_RPM;
  }
  reader.skipBytes(isBitSet(flags, TRAINER_BITS.averageCadence) ? 2 : 0);
  reader.skipBytes(isBitSet(flags, TRAINER_BITS.distance) ? 3 : 0);
  reader.skipBytes(isBitSet(flags, TRAINER_BITS.resistance) ? 2 : 0);
  if (isBitSet(flags, TRAINER_BITS.power)) {
    measurement.powerW = reader.readInt16();
  }
  reader.skipBytes(isBitSet(flags, TRAINER_BITS.averagePower) ? 2 : 0);
  reader.skipBytes(isBitSet(flags, TRAINER_BITS.energy) ? 5 : 0);
  if (isBitSet(flags, TRAINER_BITS.heartRate)) {
    measurement.hr = reader.readUint8();
  }
  return measurement;
}

const MEASUREMENT_READERS: Record<SensorType, (reader: PacketReader) => Measurement> = {
  power: readPower,
  heartRate: readHeartRate,
  speedCadence: readSpeedCadence,
  trainer: readTrainer,
};

/** Returns null for a truncated packet. Trailing bytes are ignored. */
export function parseMeasurement(type: SensorType, packet: Uint8Array): Measurement | null {
  const reader = new PacketReader(packet);
  const measurement = MEASUREMENT_READERS[type](reader);
  return reader.isTruncated ? null : measurement;
}

/** Battery Level, 0x2A19. Returns null for an empty packet or a reserved value. */
export function parseBatteryPct([batteryPct]: Uint8Array): number | null {
  return batteryPct !== undefined && batteryPct <= 100 ? batteryPct : null;
}
