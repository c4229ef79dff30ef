import { splitIntoChunks } from '../collections';
import type { ProgressCallback } from '../progress';

const ITEMS_PER_CHUNK = 2000;

/** Awaits `onProgress` after each chunk, so that the screen responds during a pass over a large file. */
export async function forEachInChunks<Item>(
  items: readonly Item[],
  onProgress: ProgressCallback,
  processItem: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const chunk of splitIntoChunks(items, ITEMS_PER_CHUNK)) {
    for (const item of chunk) processItem(item, index++);
    await onProgress(index / items.length);
  }
}

export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  onProgress: ProgressCallback,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInChunks(items, onProgress, (item) => results.push(mapItem(item)));
  return results;
}

export async function groupByInChunks<Item>(
  items: readonly Item[],
  onProgress: ProgressCallback,
  getKey: (item: Item) => string,
): Promise<Map<string, [Item, ...Item[]]>> {
  const groups = new Map<string, [Item, ...Item[]]>();
  await forEachInChunks(items, onProgress, (item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** The first item wins when keys repeat. */
export async function uniqueByInChunks<Item>(
  items: readonly Item[],
  onProgress: ProgressCallback,
  getKey: (item: Item) => string,
): Promise<Item[]> {
  const groups = await groupByInChunks(items, onProgress, getKey);
  return Array.from(groups.values(), ([firstItem]) => firstItem);
}
