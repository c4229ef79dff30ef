export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The last item wins when keys repeat. */
export function indexBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item> {
  return new Map(items.map((item) => [getKey(item), item]));
}

export function uniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  return [...indexBy(items, getKey).values()];
}

export function* splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += chunkSize) {
    yield items.slice(start, start + chunkSize);
  }
}

/** The first item wins a tie. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(values.reduce((maximum, value) => Math.max(maximum, value), -Infinity))];
}
