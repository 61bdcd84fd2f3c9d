/** Concatenates pages. An item that a new row pushed onto the next page appears once. */
export function flattenPages<Item>(
  pages: readonly { items: readonly Item[] }[],
  getId: (item: Item) => string,
): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [getId(item), item])).values()];
}
