/** How often each key occurs, in the order of first occurrence. */
export function tally(keys: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** The first of the items whose key is commonest. */
export function commonest<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item | undefined {
  const keys = items.map(keyOf);
  const counts = tally(keys);
  const most = Math.max(...counts.values());
  return items[keys.findIndex((key) => counts.get(key) === most)];
}
