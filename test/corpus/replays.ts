import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parseReplay } from '@bunchline/dev/simulation/parseReplay.ts';

function readCorpusFile(fileName: string) {
  const { CORPUS_DIRECTORY } = process.env;
  if (!CORPUS_DIRECTORY) {
    throw new Error('CORPUS_DIRECTORY must name the directory that contains expected.json');
  }
  return readFileSync(path.join(CORPUS_DIRECTORY, fileName));
}

interface ExpectedActivity {
  replay: string;
  startedAt: string;
  /** The totals that the recording head unit computed. */
  session: Record<string, number | null>;
  /** Reference values computed from the replay by another implementation. */
  computed: { npW: number | null; powerCurveW: Record<string, number> | null; fixCount: number };
}

const activities: ExpectedActivity[] = JSON.parse(readCorpusFile('expected.json').toString()).fit;

/** Real rides from head units, as one sample per second of timer time. */
export const replays = activities.map(({ replay, ...expected }) => ({
  ...expected,
  name: path.basename(replay, '.csv.gz'),
  loadSamples: () => parseReplay(gunzipSync(readCorpusFile(replay)).toString()),
}));
