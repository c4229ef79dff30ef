import { groupBy, splitIntoChunks } from '../../collections';
import type { MovementInput } from '../../model';
import { scaleProgress } from '../../progress';
import { forEachInChunks } from '../chunks';
import type { StoredMovement } from '../stored-records';
import type { HistoryEntry } from './history-rows';
import type { PlanningContext } from './planning-context';

/** Bounds the number of stored movements that one query returns. */
const DATES_PER_QUERY = 30;

function serializeMovementKey({
  type,
  shopId,
  productId,
  date,
  quantity,
}: MovementInput | StoredMovement): string {
  return `${type}:${shopId}:${productId}:${date}:${quantity}`;
}

/** Returns a function that claims the stored movements that equal an entry's, if all of them are unclaimed. */
function createMovementClaimer(storedMovements: readonly StoredMovement[]) {
  const unclaimedByKey = groupBy(storedMovements, serializeMovementKey);
  return ({ movements }: HistoryEntry): boolean => {
    const claims = movements.map((movement) => {
      const candidates = unclaimedByKey.get(serializeMovementKey(movement)) ?? [];
      const unitPrice = movement.unitPrice ?? null;
      return {
        candidates,
        stored: candidates.findLast((stored) => unitPrice === null || stored.unitPrice === unitPrice),
      };
    });
    if (claims.some(({ stored }) => stored === undefined)) return false;
    for (const { candidates, stored } of claims) {
      candidates.splice(candidates.lastIndexOf(stored as StoredMovement), 1);
    }
    return true;
  };
}

function hasPrice(entry: HistoryEntry): boolean {
  return entry.movements[0]?.unitPrice !== null;
}

/**
 * Each stored movement makes one row a duplicate, so identical rows beyond those all count. `entries` must
 * be sorted by date.
 */
export async function findDuplicateEntries(
  { records, progress }: PlanningContext,
  entries: readonly HistoryEntry[],
): Promise<Set<HistoryEntry>> {
  const duplicates = new Set<HistoryEntry>();
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  const dateChunks = [...splitIntoChunks([...entriesByDate.keys()], DATES_PER_QUERY)];

  for (const [index, dates] of dateChunks.entries()) {
    const [from = '', to = ''] = [dates[0], dates.at(-1)];
    const storedMovements = await records.listMovements({ from, to });
    if (storedMovements.length === 0) continue;
    const claimMovements = createMovementClaimer(storedMovements);
    const chunkEntries = dates.flatMap((date) => entriesByDate.get(date) ?? []);
    // A row with no price matches any price, so it is compared last.
    const orderedEntries = [
      ...chunkEntries.filter(hasPrice),
      ...chunkEntries.filter((entry) => !hasPrice(entry)),
    ];
    const onProgress = scaleProgress(
      progress.findDuplicates,
      index / dateChunks.length,
      (index + 1) / dateChunks.length,
    );
    await forEachInChunks(orderedEntries, onProgress, (entry) => {
      if (claimMovements(entry)) duplicates.add(entry);
    });
  }
  return duplicates;
}
