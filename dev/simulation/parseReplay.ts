// The browser build needs no Node modules, so it also runs on a phone.
import { parse } from 'csv-parse/browser/esm/sync';

import { type RideSample, saveRideRequestSchema } from '@bunchline/core/contract/rides.ts';

/**
 * Parses a replay: CSV with the header `t,lat,lon,altM,speedMs,powerW,hr,cad` and a row for each
 * second of timer time. An empty cell is a missing reading, and a gap in `t` is a pause.
 * Implausible readings are kept, since dropping them is the job of the code under test.
 */
export function parseReplay(csvText: string): RideSample[] {
  const rows = parse<Record<string, string>>(csvText, {
    bom: true,
    columns: true,
    skip_empty_lines: true,
    trim: true,
  });
  const samples = rows.map((row) => {
    const cells = Object.entries(row).filter(([, cell]) => cell !== '');
    const readings = Object.fromEntries(cells.map(([column, cell]) => [column, Number(cell)]));
    return { ...readings, t: Number(row.t) };
  });
  saveRideRequestSchema.shape.samples.parse(samples);
  return samples;
}
