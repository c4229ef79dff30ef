import { HISTORY_PAGE_SIZE } from '@/constants/limits';
import { RecordNotFoundError } from '@/lib/errors';
import type { DateRange, Id, IsoDate, MinorUnits, Movement, MovementType } from '@/lib/model';

import type { SqlExecutor, SqlValue } from '../connection';
import { ID_LIST, toIdList } from '../sql';

export interface MovementEntry extends Movement {
  productName: string;
  sku: string | null;
  unit: string;
  shopName: string | null;
  /** Negative for a refund, and null for a type that has no price. */
  revenue: MinorUnits | null;
}

export interface MovementFilter {
  type?: MovementType;
  shopId?: Id;
  productId?: Id;
  range?: DateRange;
}

/** The sort key of the last row of the previous page. */
export interface HistoryCursor {
  date: IsoDate;
  id: Id;
}

export interface HistoryPage<Entry> {
  entries: Entry[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

/** Selects MovementEntry rows. Conditions refer to the movement as `movements`. */
const SELECT_MOVEMENT_ENTRIES = `
  SELECT CAST(movements.id AS TEXT) AS id, CAST(batch_id AS TEXT) AS batchId, type,
    CAST(shop_id AS TEXT) AS shopId, CAST(product_id AS TEXT) AS productId, quantity,
    unit_price AS unitPrice, unit_cost AS unitCost,
    movements.commission_basis_points AS commissionBasisPoints, date, note, revenue,
    movements.created_at AS createdAt, movements.updated_at AS updatedAt,
    products.name AS productName, products.sku, products.unit, shops.name AS shopName
  FROM movement_effects AS movements
  CROSS JOIN products ON products.id = movements.product_id
  LEFT JOIN shops ON shops.id = movements.shop_id`;

function buildCondition({ type, shopId, productId, range }: MovementFilter, cursor: HistoryCursor | null) {
  const clauses = ['TRUE'];
  const parameters: SqlValue[] = [];
  function addClause(clause: string, ...values: SqlValue[]) {
    clauses.push(clause);
    parameters.push(...values);
  }

  if (shopId) addClause('shop_id = ?', shopId);
  if (productId) addClause('product_id = ?', productId);
  // The unary plus keeps the planner on the shop or product index, which is far more selective.
  if (type) addClause(shopId || productId ? '+type = ?' : 'type = ?', type);
  if (range) addClause('date >= ?', range.from);
  // A cursor is inside the range, so it replaces the range's upper bound as the start of the seek.
  if (cursor) addClause('(date, movements.id) < (?, ?)', cursor.date, cursor.id);
  else if (range) addClause('date <= ?', range.to);
  return { condition: clauses.join(' AND '), parameters };
}

/** Builds a page from a query that fetched one row more than `pageSize`. */
function toHistoryPage<Entry extends HistoryCursor>(rows: Entry[], pageSize: number): HistoryPage<Entry> {
  const entries = rows.slice(0, pageSize);
  const lastEntry = entries.at(-1);
  const hasMore = rows.length > pageSize && lastEntry !== undefined;
  return { entries, nextCursor: hasMore ? { date: lastEntry.date, id: lastEntry.id } : null };
}

/** Returns movements newest first, starting after `cursor`. */
export async function getMovementPage(
  executor: SqlExecutor,
  filter: MovementFilter,
  cursor: HistoryCursor | null = null,
  pageSize = HISTORY_PAGE_SIZE,
): Promise<HistoryPage<MovementEntry>> {
  const { condition, parameters } = buildCondition(filter, cursor);
  const rows = await executor.getAll<MovementEntry>(
    `${SELECT_MOVEMENT_ENTRIES} WHERE ${condition} ORDER BY date DESC, movements.id DESC LIMIT ?`,
    [...parameters, pageSize + 1],
  );
  return toHistoryPage(rows, pageSize);
}

export async function countMovements(executor: SqlExecutor, filter: MovementFilter): Promise<number> {
  const { condition, parameters } = buildCondition(filter, null);
  const { movementCount } = await executor.getOne<{ movementCount: number }>(
    `SELECT count(*) AS movementCount FROM movements WHERE ${condition}`,
    parameters,
  );
  return movementCount;
}

export function listMovementsById(executor: SqlExecutor, ids: readonly Id[]): Promise<MovementEntry[]> {
  return executor.getAll(`${SELECT_MOVEMENT_ENTRIES} WHERE movements.id IN (${ID_LIST})`, [toIdList(ids)]);
}

/** Throws RecordNotFoundError for an unknown `id`. */
export async function getMovement(executor: SqlExecutor, id: Id): Promise<MovementEntry> {
  const [movement] = await listMovementsById(executor, [id]);
  if (!movement) throw new RecordNotFoundError('movements', id);
  return movement;
}
