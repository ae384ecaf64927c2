import { attempt } from 'es-toolkit';

/** Maps items and omits those for which mapItem throws, so one malformed object costs only itself. */
export function mapValidItems<Item, Result extends object>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Result[] {
  if (!Array.isArray(items)) return [];
  return items.map((item) => attempt(() => mapItem(item))[1]).filter((result) => result !== null);
}
