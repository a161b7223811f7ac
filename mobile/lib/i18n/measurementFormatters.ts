import type { Units } from '@bunchline/core/contract/users.ts';
import {
  convertToDisplayUnit,
  DISPLAY_UNITS,
  type DisplayUnit,
} from '@bunchline/core/units/conversions.ts';
import type { en } from '#mobile/locales/en/index.ts';

import { i18n } from './index.ts';

/** `text` joins the other two: "42.2", "km" and "42.2 km". */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

type UnitName = keyof typeof en.format.units;

/** A missing value is formatted as "—". */
type OptionalNumber = number | null | undefined;

export interface MeasurementFormatters {
  formatNumber: (value: OptionalNumber, fractionDigits?: number) => string;
  /** "+3", "0" or "−3". */
  formatSignedNumber: (value: number) => string;
  formatDistance: (distanceM: OptionalNumber, fractionDigits?: number) => Measurement;
  /** Metres or feet: also suits short distances. */
  formatElevation: (elevationM: OptionalNumber) => Measurement;
  formatSpeed: (speedMs: OptionalNumber) => Measurement;
  formatWeight: (weightKg: OptionalNumber) => Measurement;
  formatPower: (powerW: OptionalNumber) => Measurement;
  formatHeartRate: (heartRateBpm: OptionalNumber) => Measurement;
  formatCadence: (cadenceRpm: OptionalNumber) => Measurement;
  /** "4:05" or "1:04:05". */
  formatClock: (durationS: number) => string;
  /** "45 s", "1 min 30 s", "52 min" or "1 h 20 min". */
  formatDuration: (durationS: number) => string;
}

/** From this duration on, `formatDuration` rounds to whole minutes. */
const MIN_ROUNDED_DURATION_S = 600;

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormatsByFractionDigits = new Map<number, Intl.NumberFormat>();

function getNumberFormat(fractionDigits: number): Intl.NumberFormat {
  const numberFormat =
    numberFormatsByFractionDigits.get(fractionDigits) ??
    new Intl.NumberFormat(i18n.language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormatsByFractionDigits.set(fractionDigits, numberFormat);
  return numberFormat;
}

function formatNumber(value: OptionalNumber, fractionDigits = 0): string {
  if (typeof value !== 'number') {
    return i18n.t('format:missingValue');
  }
  // The sign comes from the rounded value, so that -0.2 is not shown as "−0".
  const roundedValue = Number(value.toFixed(fractionDigits));
  const sign = roundedValue < 0 ? '−' : '';
  return sign + getNumberFormat(fractionDigits).format(Math.abs(roundedValue));
}

function formatSignedNumber(value: number): string {
  return (Math.round(value) > 0 ? '+' : '') + formatNumber(value);
}

function formatMeasurement(
  amount: OptionalNumber,
  unitName: UnitName,
  fractionDigits = 0,
): Measurement {
  const value = formatNumber(amount, fractionDigits);
  const unit = i18n.t(`format:units.${unitName}`);
  const text = typeof amount === 'number' ? i18n.t('format:measurement', { value, unit }) : value;
  return { value, unit, text };
}

function formatConverted(
  storedValue: OptionalNumber,
  unit: DisplayUnit,
  fractionDigits: number,
): Measurement {
  const amount = typeof storedValue === 'number' ? convertToDisplayUnit(storedValue, unit) : null;
  return formatMeasurement(amount, unit, fractionDigits);
}

function splitDuration(durationS: number): Record<'hours' | 'minutes' | 'seconds', number> {
  return {
    hours: Math.floor(durationS / 3600),
    minutes: Math.floor(durationS / 60) % 60,
    seconds: Math.floor(durationS) % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatClock(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.max(0, durationS));
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

function formatDuration(durationS: number): string {
  const stepS = durationS < MIN_ROUNDED_DURATION_S ? 1 : 60;
  const amounts = splitDuration(Math.round(durationS / stepS) * stepS);
  const parts = (['hours', 'minutes', 'seconds'] as const)
    .filter((unitName) => amounts[unitName] > 0)
    .map((unitName) => formatMeasurement(amounts[unitName], unitName).text);
  return parts.length > 0 ? parts.join(' ') : formatMeasurement(0, 'minutes').text;
}

export function createMeasurementFormatters(units: Units): MeasurementFormatters {
  const { distance, elevation, speed, weight } = DISPLAY_UNITS[units];
  return {
    formatNumber,
    formatSignedNumber,
    formatDistance: (distanceM, fractionDigits = 1) =>
      formatConverted(distanceM, distance, fractionDigits),
    formatElevation: (elevationM) => formatConverted(elevationM, elevation, 0),
    formatSpeed: (speedMs) => formatConverted(speedMs, speed, 1),
    formatWeight: (weightKg) => formatConverted(weightKg, weight, 1),
    formatPower: (powerW) => formatMeasurement(powerW, 'watts'),
    formatHeartRate: (heartRateBpm) => formatMeasurement(heartRateBpm, 'beatsPerMinute'),
    formatCadence: (cadenceRpm) => formatMeasurement(cadenceRpm, 'revolutionsPerMinute'),
    formatClock,
    formatDuration,
  };
}
