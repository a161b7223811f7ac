import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parseReplay } from '@bunchline/dev/simulation/parseReplay.ts';

import { readCorpusFile } from './corpusFiles.ts';

interface ExpectedActivity {
  replay: string;
  startedAt: string;
  /** The totals that the recording head unit computed. */
  session: Record<string, number | null>;
  /** Reference values computed from the replay by another implementation. */
  computed: {
    ascentGpsFilterM: number | null;
    powerCurveW: Record<string, number> | null;
    fixCount: number;
  };
}

const activities: ExpectedActivity[] = JSON.parse(readCorpusFile('expected.json').toString()).fit;

/** Real rides from head units, as one sample per second of timer time. */
export const replays = activities.map(({ replay, ...expected }) => ({
  ...expected,
  name: path.basename(replay, '.csv.gz'),
  loadSamples: () => parseReplay(gunzipSync(readCorpusFile(replay)).toString()),
}));

/** The absolute error of one of a saved ride's totals against the head unit's. */
export function getErrorPct({ ride, session }, field: string) {
  return Math.abs(ride[field] / session[field] - 1) * 100;
}

/** Over the rides that climb at least 100 m. */
export function getMedianAscentErrorPct(savedReplays) {
  const errorsPct = savedReplays
    .filter(({ session }) => session.ascentM >= 100)
    .map((replay) => getErrorPct(replay, 'ascentM'))
    .sort((a, b) => a - b);
  const middleIndex = (errorsPct.length - 1) / 2;
  return (errorsPct[Math.floor(middleIndex)] + errorsPct[Math.ceil(middleIndex)]) / 2;
}
