/** At four bytes a character, this stays below the 255 bytes that file systems allow. */
const MAX_CHARACTER_COUNT = 60;
const FALLBACK_NAME = 'Bunchline';

/** Keeps letters and digits of any script, and the punctuation that is safe in paths and URIs. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title
    .normalize()
    .replace(/\uFE0F/g, '')
    .replace(/[^\p{L}\p{M}\p{N}_.,+&()'’-]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const name = [...safeTitle]
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(/[. ]+$/, '');
  return `${name || FALLBACK_NAME}.${extension}`;
}
