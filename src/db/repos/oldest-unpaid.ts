import { BASIS_POINTS_PER_WHOLE } from '@/constants/limits';
import { EARLIEST_DATE } from '@/lib/dates';
import type { Id, IsoDate, MinorUnits } from '@/lib/model';

import type { SqlExecutor } from '../connection';

// A charge is the seller's share of a sale, or a positive adjustment. Payments settle the oldest charges,
// so a balance consists of the newest ones. The query steps back in time and subtracts each step's
// charges from the balance. The last date at which something remains is that of the oldest unpaid charge.
//
// Its tables all hold positions, (debtor_id, last_date, unpaid): `unpaid` is the part of the shop's balance
// that stems from charges dated `last_date` or earlier. It is scaled by BASIS_POINTS_PER_WHOLE, so that
// commission needs no rounding.
const POSITION_COLUMNS = '(debtor_id, last_date, unpaid)';

/** A remainder below one minor unit is the rounding of the balance itself, and counts as paid. */
const IS_UNPAID = `unpaid >= ${BASIS_POINTS_PER_WHOLE}`;
/** Negative for a refund. */
const SELLER_SHARE = `revenue * (${BASIS_POINTS_PER_WHOLE} - commission_basis_points)`;

const LONG_STEP_DAYS = 16;
const EARLY_POSITION_DAYS = 90;

/** On the date of a shop's latest record, its whole balance is unpaid. The parameter is `[[id, balance], …]`. */
const SELECT_LATEST_POSITIONS = `
  SELECT value ->> 0,
    max((SELECT coalesce(max(date), '') FROM movements WHERE shop_id = value ->> 0),
        (SELECT coalesce(max(date), '') FROM payments WHERE shop_id = value ->> 0)),
    CAST(value ->> 1 AS REAL) * ${BASIS_POINTS_PER_WHOLE}
  FROM json_each(?)`;

/**
 * A shop with no payments would be stepped through its whole history. Its position near its first
 * movement needs no steps: it is the sales up to there, less all refunds.
 */
const SELECT_EARLY_POSITIONS = `
  WITH early_dates AS MATERIALIZED (
    SELECT debtor_id,
      (SELECT date(min(date), '+${EARLY_POSITION_DAYS} days') FROM movements WHERE shop_id = debtor_id) AS early_date
    FROM latest_positions WHERE NOT EXISTS (SELECT 1 FROM payments WHERE shop_id = debtor_id)
  )
  SELECT debtor_id, early_date,
    (SELECT total(max(${SELLER_SHARE}, 0)) FROM movement_effects WHERE shop_id = debtor_id AND date <= early_date) +
    (SELECT total(${SELLER_SHARE}) FROM movement_effects
     WHERE shop_id = debtor_id AND unit_price IS NOT NULL AND +type = 'refund')
  FROM early_dates`;

/** Selects each shop's earliest unpaid position. SQLite takes `unpaid` from the row that `min` selects. */
function selectEarliestUnpaid(positions: string): string {
  return `SELECT debtor_id, min(last_date) AS last_date, unpaid FROM ${positions} WHERE ${IS_UNPAID} GROUP BY debtor_id`;
}

/**
 * Selects the position `dayCount` days before each unpaid one in `positions`. A step is a sum over an index
 * range, which is several times faster than a window function over the rows.
 */
function selectPreviousPositions(positions: string, dayCount: number): string {
  const previousDate = `date(last_date, '-${dayCount} days')`;
  const isInStep = `shop_id = debtor_id AND date > ${previousDate} AND date <= last_date`;
  return `
    SELECT debtor_id, ${previousDate}, unpaid
      - (SELECT total(max(${SELLER_SHARE}, 0)) FROM movement_effects WHERE ${isInStep})
      - (SELECT total(max(amount, 0)) * ${BASIS_POINTS_PER_WHOLE} FROM payments WHERE ${isInStep} AND kind = 'adjustment')
    FROM ${positions} WHERE ${IS_UNPAID} AND last_date > '${EARLIEST_DATE}'`;
}

const SELECT_OLDEST_UNPAID_DATES = `
  WITH RECURSIVE
  latest_positions ${POSITION_COLUMNS} AS (${SELECT_LATEST_POSITIONS}),
  early_positions ${POSITION_COLUMNS} AS MATERIALIZED (${SELECT_EARLY_POSITIONS}),
  known_positions AS (SELECT * FROM latest_positions UNION ALL SELECT * FROM early_positions),
  long_steps ${POSITION_COLUMNS} AS (
    ${selectEarliestUnpaid('known_positions')} UNION ALL ${selectPreviousPositions('long_steps', LONG_STEP_DAYS)}
  ),
  daily_steps ${POSITION_COLUMNS} AS (
    ${selectEarliestUnpaid('long_steps')} UNION ALL ${selectPreviousPositions('daily_steps', 1)}
  )
  SELECT CAST(debtor_id AS TEXT) AS shopId, last_date AS date FROM (${selectEarliestUnpaid('daily_steps')})`;

/** Returns the date of each shop's oldest unpaid charge. Shops that owe nothing are absent. */
export async function getOldestUnpaidDates(
  executor: SqlExecutor,
  receivableBalances: ReadonlyMap<Id, MinorUnits>,
): Promise<Map<Id, IsoDate>> {
  const debts = [...receivableBalances]
    .filter(([, balance]) => balance > 0)
    .map(([shopId, balance]) => [Number(shopId), balance]);
  if (debts.length === 0) return new Map();

  const rows = await executor.getAll<{ shopId: Id; date: IsoDate }>(SELECT_OLDEST_UNPAID_DATES, [
    JSON.stringify(debts),
  ]);
  return new Map(rows.map(({ shopId, date }) => [shopId, date]));
}
