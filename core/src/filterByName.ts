/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss', æ: 'ae' };

/** Removes case and accents. */
export function foldText(text: string): string {
  const letters = text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  return [...letters].map((letter) => BASE_LETTERS[letter] ?? letter).join('');
}

/** Ignores case and accents. Names that start with `searchText` come first. */
export function filterByName<Item extends { name: string }>(
  items: Item[],
  searchText: string,
): Item[] {
  const foldedText = foldText(searchText);
  const getMatchIndex = (item: Item): number => foldText(item.name).indexOf(foldedText);
  return [
    ...items.filter((item) => getMatchIndex(item) === 0),
    ...items.filter((item) => getMatchIndex(item) > 0),
  ];
}
