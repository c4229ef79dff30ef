import { groupBy } from '../../collections';
import { hasUnitPrice, type Id, type MovementInput, requiresShop } from '../../model';
import { parseRecord } from '../../schemas/fields';
import { movementSchema } from '../../schemas/movement';
import type { TableRow } from '../cells/table-rows';
import type { PlannedChanges } from '../plan';
import type { StoredMovement } from '../stored-records';
import { splitLineTotal } from './amounts';
import { type PlanningContext, readRows, skipRow } from './planning-context';
import { forEachInChunks } from './planning-progress';
import { compareByDate, fillPriceSnapshots } from './price-snapshots';
import { createRecordMatcher, type RecordMatcher } from './record-matcher';
import { projectStock, type RowUnits } from './stock-projection';

interface HistoryEntry extends RowUnits {
  /** Two when the row's amount does not divide by its quantity. */
  movements: MovementInput[];
}

/** Beside a sale, a bare number may be the commission's amount. It is a rate only if it is the shop's. */
function readCommission(
  { reader, records }: PlanningContext,
  row: TableRow,
  shopId: Id | null,
): number | null {
  const basisPoints = reader.readCommission(row);
  if (basisPoints === null || basisPoints === 0 || reader.isMarkedAsRate(row)) return basisPoints;
  if (records.shops.some((shop) => shop.id === shopId && shop.commissionBasisPoints === basisPoints))
    return basisPoints;
  throw reader.createError(row, 'commission', 'ambiguousPercent');
}

function readEntry(context: PlanningContext, matcher: RecordMatcher, row: TableRow): HistoryEntry | null {
  const { reader } = context;
  const writtenType = reader.requireValue(row, 'type', reader.readType(row));
  const hasShop = requiresShop(writtenType);
  if (!hasShop && matcher.readShopName(row) !== null) throw reader.createError(row, 'shop', 'shopNotAllowed');
  const shopId = hasShop ? matcher.matchShop(row) : null;
  const productId = hasShop && shopId === null ? null : matcher.matchProduct(row);
  if (productId === null) return null;

  const isPriced = hasUnitPrice(writtenType);
  const signedQuantity = reader.requireValue(row, 'quantity', reader.readNumber(row, 'quantity'));
  const amount = isPriced ? reader.readNumber(row, 'amount') : null;
  const unitPrice = isPriced && amount === null ? reader.readNumber(row, 'unitPrice') : null;
  // A negative sale is a refund.
  const type = isPriced && Math.min(signedQuantity, amount ?? unitPrice ?? 0) < 0 ? 'refund' : writtenType;
  const movement = parseRecord(movementSchema, {
    type,
    shopId,
    productId,
    quantity: isPriced ? Math.abs(signedQuantity) : signedQuantity,
    date: reader.requireValue(row, 'date', reader.readDate(row)),
    note: reader.readText(row, 'note'),
    unitPrice: unitPrice === null ? null : Math.abs(unitPrice),
    unitCost: reader.readNumber(row, 'unitCost'),
    commissionBasisPoints: isPriced ? readCommission(context, row, shopId) : null,
  });

  const { quantity, date } = movement;
  const movements =
    amount === null
      ? [movement]
      : splitLineTotal(Math.abs(amount), quantity).map((part) =>
          parseRecord(movementSchema, { ...movement, ...part }),
        );
  return { row, type, shopId, productId, quantity, date, movements };
}

function serializeMovementKey({
  type,
  shopId,
  productId,
  date,
  quantity,
}: MovementInput | StoredMovement): string {
  return `${type}:${shopId}:${productId}:${date}:${quantity}`;
}

/** Each stored movement makes one row a duplicate, so identical rows beyond those all count. */
async function findDuplicates(
  { progress }: PlanningContext,
  entries: readonly HistoryEntry[],
  storedMovements: readonly StoredMovement[],
) {
  const duplicates = new Set<HistoryEntry>();
  if (storedMovements.length === 0) return duplicates;
  const unclaimedByKey = groupBy(storedMovements, serializeMovementKey);

  function claimStoredMovements({ movements }: HistoryEntry): boolean {
    const claims = movements.map((movement) => {
      const candidates = unclaimedByKey.get(serializeMovementKey(movement)) ?? [];
      const unitPrice = movement.unitPrice ?? null;
      return {
        candidates,
        stored: candidates.findLast((stored) => unitPrice === null || stored.unitPrice === unitPrice),
      };
    });
    if (claims.some(({ stored }) => stored === undefined)) return false;
    for (const { candidates, stored } of claims)
      candidates.splice(candidates.lastIndexOf(stored as StoredMovement), 1);
    return true;
  }

  // A row with no price matches any price, so it chooses last.
  const hasPrice = (entry: HistoryEntry) => entry.movements[0]?.unitPrice !== null;
  const orderedEntries = [...entries.filter(hasPrice), ...entries.filter((entry) => !hasPrice(entry))];
  await forEachInChunks(orderedEntries, progress.findDuplicates, (entry) => {
    if (claimStoredMovements(entry)) duplicates.add(entry);
  });
  return duplicates;
}

export async function planMovements(context: PlanningContext): Promise<Partial<PlannedChanges>> {
  const { records } = context;
  const matcher = createRecordMatcher(context);
  const entries = (await readRows(context, (row) => readEntry(context, matcher, row))).sort(compareByDate);
  const [from, to] = [entries[0]?.date, entries.at(-1)?.date];
  if (from === undefined || to === undefined) return {};

  const duplicates = await findDuplicates(context, entries, await records.listMovements({ from, to }));
  for (const { row } of duplicates) skipRow(context, row, 'duplicate');
  const newEntries = entries.filter((entry) => !duplicates.has(entry));
  const { acceptedEntries, missingStock, coveringMovements } = await projectStock(context, newEntries);
  const movements = [...coveringMovements, ...acceptedEntries.flatMap((entry) => entry.movements)];
  return {
    readyRowCount: acceptedEntries.length,
    missingStock,
    movements: await fillPriceSnapshots(context, movements),
  };
}
