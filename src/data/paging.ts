type Page = { items: unknown[]; totalCount: number };

/** The `getNextPageParam` of an infinite query whose page parameter is an offset. */
export function getNextOffset({ items, totalCount }: Page, _pages: unknown, offset: number) {
  return offset + items.length < totalCount ? offset + items.length : undefined;
}
