import { groupBy, sumBy } from '@/lib/collections';
import type { Id, MinorUnits } from '@/lib/model';
import { calculateSellerShare, type RevenueAtRate } from '@/lib/money';

import type { SqlExecutor } from '../connection';

/** A `payments` row's effect on the receivable balance. */
export const PAYMENT_BALANCE_CHANGE = "iif(kind = 'payment', -amount, amount)";

/**
 * Returns revenue − commission − payments + adjustments by shop id, for one shop or for all. A negative
 * balance is credit. Shops with no sales and no payments are absent.
 */
export async function getReceivableBalances(
  executor: SqlExecutor,
  shopId?: Id,
): Promise<Map<Id, MinorUnits>> {
  const shopCondition = shopId === undefined ? 'TRUE' : 'shop_id = ?';
  const parameters = shopId === undefined ? [] : [shopId];
  const revenues = await executor.getAll<RevenueAtRate & { shopId: Id }>(
    `SELECT CAST(shop_id AS TEXT) AS shopId, commission_basis_points AS commissionBasisPoints, sum(revenue) AS revenue
     FROM movement_effects WHERE unit_price IS NOT NULL AND ${shopCondition}
     GROUP BY shop_id, commission_basis_points`,
    parameters,
  );
  const paymentTotals = await executor.getAll<{ shopId: Id; balanceChange: MinorUnits }>(
    `SELECT CAST(shop_id AS TEXT) AS shopId, sum(${PAYMENT_BALANCE_CHANGE}) AS balanceChange
     FROM payments WHERE ${shopCondition} GROUP BY shop_id`,
    parameters,
  );

  const balances = new Map(paymentTotals.map((total) => [total.shopId, total.balanceChange]));
  for (const [id, shopRevenues] of groupBy(revenues, (revenue) => revenue.shopId)) {
    balances.set(id, (balances.get(id) ?? 0) + calculateSellerShare(shopRevenues));
  }
  return balances;
}

export async function getReceivableBalance(executor: SqlExecutor, shopId: Id): Promise<MinorUnits> {
  return (await getReceivableBalances(executor, shopId)).get(shopId) ?? 0;
}

/** Sums the debts only, so that one shop's credit does not hide another shop's debt. */
export function sumReceivableBalances(balances: ReadonlyMap<Id, MinorUnits>): MinorUnits {
  return sumBy([...balances.values()], (balance) => Math.max(balance, 0));
}
