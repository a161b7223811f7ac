import type { Revolutions } from './packets.ts';
import { isReadingExpired } from './readings.ts';

const TICK_MODULUS = 2 ** 16;
/** The longest time between a revolution and the packet that reports it. */
const MAX_PACKET_DELAY_MS = 2000;

/** A rate above `maxRpm` means that the sensor reset its counter. */
const COUNTERS = {
  crank: { countModulus: 2 ** 16, maxRpm: 250 },
  wheel: { countModulus: 2 ** 32, maxRpm: 1500 },
};
type CounterName = keyof typeof COUNTERS;

function subtractModulo(current: number, previous: number, modulus: number): number {
  return (current - previous + modulus) % modulus;
}

/** The rate between two counter values, or undefined if the counter stood still or was reset. */
export function computeRpm(
  counterName: CounterName,
  previous: Revolutions,
  current: Revolutions,
): number | undefined {
  const { countModulus, maxRpm } = COUNTERS[counterName];
  const revolutionCount = subtractModulo(current.count, previous.count, countModulus);
  const tickCount = subtractModulo(current.eventTicks, previous.eventTicks, TICK_MODULUS);
  if (revolutionCount === 0 || tickCount === 0) {
    return undefined;
  }
  const rpm = (60 * revolutionCount * current.ticksPerSecond) / tickCount;
  return rpm <= maxRpm ? rpm : undefined;
}

/** Follows one crank or wheel counter over one connection. */
export class RevolutionRate {
  private readonly counterName: CounterName;
  private lastChange?: { revolutions: Revolutions; timeMs: number; rpm: number | undefined };

  constructor(counterName: CounterName) {
    this.counterName = counterName;
  }

  /** Returns the rate after a packet received at `timeMs`, or undefined while it is unknown. */
  updateRpm(revolutions: Revolutions, timeMs: number): number | undefined {
    const { lastChange } = this;
    if (lastChange?.revolutions.count !== revolutions.count) {
      const rpm = this.computeRpmSinceLastChange(revolutions, timeMs);
      this.lastChange = { revolutions, timeMs, rpm };
      return rpm;
    }
    // Some sensors send both counters and leave the one that they do not measure at 0.
    if (revolutions.count === 0) {
      return undefined;
    }
    // A count repeats between slow revolutions too, so the rate is held until it expires.
    return isReadingExpired(lastChange.timeMs, timeMs) ? 0 : lastChange.rpm;
  }

  private computeRpmSinceLastChange(revolutions: Revolutions, timeMs: number): number | undefined {
    const { lastChange } = this;
    // Once the sensor's clock may have wrapped completely, the tick difference is ambiguous.
    const wrapPeriodMs = (1000 * TICK_MODULUS) / revolutions.ticksPerSecond;
    if (!lastChange || Math.abs(timeMs - lastChange.timeMs) >= wrapPeriodMs - MAX_PACKET_DELAY_MS) {
      return undefined;
    }
    return computeRpm(this.counterName, lastChange.revolutions, revolutions);
  }
}
