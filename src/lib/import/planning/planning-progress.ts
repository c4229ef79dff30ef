import { splitIntoChunks } from '../../collections';
import { type ProgressCallback, scaleProgress } from '../../progress';

const ITEMS_PER_CHUNK = 2000;

export type PlanningProgress = ReturnType<typeof splitPlanningProgress>;

/** Gives each step of planning its share of the whole. A kind of import may omit steps. */
export function splitPlanningProgress(onProgress: ProgressCallback | undefined) {
  return {
    classifyRows: scaleProgress(onProgress, 0, 0.1),
    readRows: scaleProgress(onProgress, 0.1, 0.6),
    findDuplicates: scaleProgress(onProgress, 0.6, 0.7),
    projectStock: scaleProgress(onProgress, 0.7, 0.8),
    buildMovements: scaleProgress(onProgress, 0.8, 0.9),
    fillPrices: scaleProgress(onProgress, 0.9, 1),
  };
}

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
