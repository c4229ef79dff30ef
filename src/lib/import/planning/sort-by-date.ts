import type { IsoDate, MovementType } from '../../model';
import type { ProgressCallback } from '../../progress';
import { groupByInChunks } from '../chunks';

/**
 * Orders by date, with a day's refunds after its other entries, and then by `compareEntries`. Sorting
 * each day separately takes far fewer comparisons.
 */
export async function sortByDate<Entry extends { type: MovementType; date: IsoDate | null }>(
  entries: readonly Entry[],
  onProgress: ProgressCallback,
  compareEntries: (first: Entry, second: Entry) => number = () => 0,
): Promise<Entry[]> {
  const getSortKey = ({ date, type }: Entry) => `${date}:${type === 'refund' ? 1 : 0}`;
  const groups = await groupByInChunks(entries, onProgress, getSortKey);
  return [...groups.keys()].sort().flatMap((key) => groups.get(key)?.sort(compareEntries) ?? []);
}
