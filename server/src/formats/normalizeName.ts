/** One line of at most `maxLength` code units, without half of a surrogate pair. */
export function normalizeName(name: string, maxLength: number): string {
  return name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}
