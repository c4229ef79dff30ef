import { BASIS_POINTS_PER_WHOLE } from '@/constants/limits';
import { EARLIEST_DATE } from '@/lib/dates';
import type { Id, IsoDate, MinorUnits } from '@/lib/model';

import type { SqlExecutor } from '../connection';

const COARSE_STEP_DAYS = 16;
const EARLY_START_DAYS = 90;

// Amounts are scaled by BASIS_POINTS_PER_WHOLE, so that commission needs no rounding. A remainder below
// one minor unit is the rounding of the balance itself, and counts as paid.
const IS_UNPAID = `unpaid >= ${BASIS_POINTS_PER_WHOLE}`;

const SCALED_SHARE = `revenue * (${BASIS_POINTS_PER_WHOLE} - commission_basis_points)`;

/**
 * Builds a recursive table `name` that steps back from each row of `start`, `dayCount` days at a time, and
 * `${name}_end`, each shop's earliest step that is still unpaid. A row's `unpaid` is the part of the
 * balance that stems from sales and positive adjustments dated `last_date` or earlier.
 */
function buildBackwardWalk(name: string, start: string, dayCount: number): string {
  const previousDate = `date(last_date, '-${dayCount} days')`;
  const isInStep = `shop_id = ${name}.debtor_id AND date > ${previousDate} AND date <= last_date`;
  return `
    ${name} (debtor_id, last_date, unpaid) AS (
      SELECT * FROM ${start}
      UNION ALL
      SELECT debtor_id, ${previousDate}, unpaid
        - (SELECT total(max(${SCALED_SHARE}, 0))
           FROM movement_effects WHERE ${isInStep})
        - (SELECT total(max(amount, 0)) * ${BASIS_POINTS_PER_WHOLE}
           FROM payments WHERE ${isInStep} AND kind = 'adjustment')
      FROM ${name} WHERE ${IS_UNPAID} AND last_date > '${EARLIEST_DATE}'
    ),
    ${name}_end (debtor_id, last_date, unpaid) AS (
      SELECT debtor_id, min(last_date), unpaid FROM ${name} WHERE ${IS_UNPAID} GROUP BY debtor_id
    )`;
}

// Each step is an index range sum, which is several times faster than a window function over the rows.
// A shop with no payments would be walked through its whole history, so its walk starts near its first
// movement instead, from the sales up to there less all its refunds.
const SELECT_OLDEST_UNPAID_DATES = `
  WITH RECURSIVE
    debts AS (
      SELECT value ->> 0 AS debtor_id,
        max((SELECT coalesce(max(date), '') FROM movements WHERE shop_id = value ->> 0),
          (SELECT coalesce(max(date), '') FROM payments WHERE shop_id = value ->> 0)),
        CAST(value ->> 1 AS REAL) * ${BASIS_POINTS_PER_WHOLE}
      FROM json_each(?)
    ),
    early_dates AS MATERIALIZED (
      SELECT debtor_id,
        (SELECT date(min(date), '+${EARLY_START_DAYS} days') FROM movements WHERE shop_id = debtor_id) AS last_date
      FROM debts WHERE NOT EXISTS (SELECT 1 FROM payments WHERE shop_id = debtor_id)
    ),
    early_debts AS MATERIALIZED (
      SELECT debtor_id, last_date,
        (SELECT total(max(${SCALED_SHARE}, 0)) FROM movement_effects
          WHERE shop_id = debtor_id AND date <= last_date) +
        (SELECT total(${SCALED_SHARE}) FROM movement_effects
          WHERE shop_id = debtor_id AND unit_price IS NOT NULL AND +type = 'refund') AS unpaid
      FROM early_dates
    ),
    starts AS (
      SELECT debtor_id, min(last_date), unpaid
      FROM (SELECT * FROM early_debts UNION ALL SELECT * FROM debts) WHERE ${IS_UNPAID} GROUP BY debtor_id
    ),
    ${buildBackwardWalk('coarse_walk', 'starts', COARSE_STEP_DAYS)},
    ${buildBackwardWalk('daily_walk', 'coarse_walk_end', 1)}
  SELECT CAST(debtor_id AS TEXT) AS shopId, last_date AS date FROM daily_walk_end`;

/**
 * Returns the date of each shop's oldest unpaid sale or positive adjustment. Payments settle the oldest
 * first, so the balance consists of the newest ones. Shops that owe nothing are absent.
 */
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
