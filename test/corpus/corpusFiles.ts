import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readCorpusFile(fileName: string) {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory) {
    throw new Error('CORPUS_DIRECTORY must name the directory that contains expected.json');
  }
  return readFileSync(path.join(corpusDirectory, fileName));
}
