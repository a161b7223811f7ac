import type { InfiniteData } from '@tanstack/react-query';

/** Removes the item with `id` from every page and adds `replacement` to the first. Readers sort. */
export function replacePagedItem<Page extends { items: { id: string }[] }>(
  list: InfiniteData<Page>,
  id: string,
  replacement: Page['items'][number] | null,
): InfiniteData<Page> {
  const pages = list.pages.map((page, pageIndex) => {
    const items = page.items.filter((item) => item.id !== id);
    return { ...page, items: replacement && pageIndex === 0 ? [replacement, ...items] : items };
  });
  return { ...list, pages };
}
