import { clampNumber } from '@bunchline/core/clampNumber.ts';
import { getMaximum } from '@bunchline/core/statistics.ts';

/** Background noise: anything quieter is drawn as silence. */
const NOISE_FLOOR_DB = -50;

/** Maps decibels relative to full scale to a loudness between 0 and 100. */
export function convertToLoudness(levelDb: number): number {
  return Math.round(100 * clampNumber(1 - levelDb / NOISE_FLOOR_DB, 0, 1));
}

/** Stretches or shrinks `waveform` to `length` values, keeping its peaks. */
export function resampleWaveform(waveform: readonly number[], length: number): number[] {
  return Array.from({ length }, (_, index) => {
    const startIndex = Math.floor((index * waveform.length) / length);
    const endIndex = Math.floor(((index + 1) * waveform.length) / length);
    return getMaximum(waveform.slice(startIndex, Math.max(endIndex, startIndex + 1))) ?? 0;
  });
}
