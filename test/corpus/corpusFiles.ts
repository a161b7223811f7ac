import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readCorpusFile(fileName: string) {
  const { CORPUS_DIRECTORY } = process.env;
  if (!CORPUS_DIRECTORY) {
    throw new Error('CORPUS_DIRECTORY must name the directory that contains expected.json');
  }
  return readFileSync(path.join(CORPUS_DIRECTORY, fileName));
}
