import { parseMeasurement } from './packets.ts';
import type { SensorReadings } from './readings.ts';
import { RevolutionRate } from './revolutionRate.ts';
import type { SensorType } from './sensorTypes.ts';

/** Turns the packets of one sensor, over one connection, into readings. */
export class SensorDecoder {
  private readonly type: SensorType;
  private readonly getWheelCircumferenceMm: () => number;
  private readonly crankRate = new RevolutionRate('crank');
  private readonly wheelRate = new RevolutionRate('wheel');

  constructor(type: SensorType, getWheelCircumferenceMm: () => number) {
    this.type = type;
    this.getWheelCircumferenceMm = getWheelCircumferenceMm;
  }

  decodePacket(packet: Uint8Array, timeMs: number): SensorReadings {
    const { powerW, hr, cad, speedMs, crank, wheel } = parseMeasurement(this.type, packet) ?? {};
    const crankRpm = crank ? this.crankRate.updateRpm(crank, timeMs) : cad;
    const wheelRpm = wheel && this.wheelRate.updateRpm(wheel, timeMs);
    return {
      // Back-pedalling gives negative power.
      powerW: powerW === undefined ? undefined : Math.max(powerW, 0),
      // Straps and trainers send 0 when they detect no pulse.
      hr: hr === 0 ? undefined : hr,
      cad: crankRpm === undefined ? undefined : Math.round(crankRpm),
      speedMs: wheelRpm === undefined ? speedMs : this.computeSpeedMs(wheelRpm),
    };
  }

  private computeSpeedMs(wheelRpm: number): number {
    return (wheelRpm / 60) * (this.getWheelCircumferenceMm() / 1000);
  }
}
