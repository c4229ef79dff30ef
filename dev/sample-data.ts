import type { Database, Transaction } from '@/db/connection';
import { applyMovementChange, createBatch } from '@/db/repos/movement-changes';
import { createPayments } from '@/db/repos/payments';
import { createProducts } from '@/db/repos/products';
import { setShopPrice } from '@/db/repos/shop-prices';
import { createShops } from '@/db/repos/shops';
import { listPeriodRevenues } from '@/db/repos/statements';
import { saveVisit } from '@/db/repos/visits/save';
import { type WriteContext, writeRecords } from '@/db/write';
import { addDays, EARLIEST_DATE } from '@/lib/dates';
import type { Id } from '@/lib/model';
import { calculateSellerShare } from '@/lib/money';
import type { PaymentInput } from '@/lib/schemas/payment';
import { toNetRevenue } from '@/lib/statement';

import { SAMPLE_PRODUCTS, SAMPLE_SHOPS, type SampleShop } from './sample/catalog';
import {
  calculateOpeningOnHand,
  HISTORY_DAYS,
  planSampleHistory,
  type SampleHistory,
} from './sample/history';

const PAYMENT_INTERVAL_DAYS = 30;
const PAYMENT_DELAY_DAYS = 8;

interface SampleIds {
  shopIds: Id[];
  productIds: Id[];
}

/** The sample exceeds the free plan's limits, so it is written as Premium whatever the plan. */
function getPastContext(context: WriteContext, daysAgo: number): WriteContext {
  const today = addDays(context.today, -daysAgo);
  return { today, timestamp: `${today}T12:00:00.000Z`, isPremium: true };
}

/** Writes the visits in order, each after the movements that precede it. */
async function writeHistory(
  transaction: Transaction,
  history: SampleHistory,
  { shopIds, productIds }: SampleIds,
  context: WriteContext,
): Promise<void> {
  let writtenThroughDaysAgo = Infinity;
  async function writeMovementsThrough(lastDaysAgo: number) {
    const movements = history.movements
      .filter(({ daysAgo }) => daysAgo < writtenThroughDaysAgo && daysAgo >= lastDaysAgo)
      .map(({ daysAgo, shopIndex, productIndex, ...movement }) => ({
        ...movement,
        shopId: shopIndex === null ? null : (shopIds[shopIndex] as Id),
        productId: productIds[productIndex] as Id,
        date: addDays(context.today, -daysAgo),
      }));
    const batchId = await createBatch(transaction, 'form', context);
    await applyMovementChange(transaction, { insert: { batchId, movements } }, context);
    writtenThroughDaysAgo = lastDaysAgo;
  }

  for (const { daysAgo, shopIndex, counts } of history.visits) {
    await writeMovementsThrough(daysAgo);
    const entries = counts.map(({ productIndex, ...count }) => ({
      ...count,
      productId: productIds[productIndex] as Id,
      returnedQuantity: 0,
      lostQuantity: 0,
      unitPrice: null,
      surplusReason: null,
    }));
    const visit = { shopId: shopIds[shopIndex] as Id, entries, paymentAmount: null };
    await saveVisit(transaction, visit, getPastContext(context, daysAgo));
  }
  await writeMovementsThrough(0);
}

/** Each payment settles the sales up to a date, some days after that date. */
async function planPayments(
  transaction: Transaction,
  shop: SampleShop,
  shopId: Id,
  context: WriteContext,
): Promise<PaymentInput[]> {
  const payments: PaymentInput[] = [];
  let paidAmount = 0;
  for (const intervalCount of [3, 2, 1, 0]) {
    const daysAgo = shop.paidThroughDaysAgo + intervalCount * PAYMENT_INTERVAL_DAYS;
    const range = { from: EARLIEST_DATE, to: addDays(context.today, -daysAgo) };
    const revenues = await listPeriodRevenues(transaction, shopId, range);
    const amount = calculateSellerShare(revenues.map(toNetRevenue)) - paidAmount;
    if (amount <= 0) continue;
    const date = addDays(context.today, -Math.max(daysAgo - PAYMENT_DELAY_DAYS, 0));
    payments.push({
      shopId,
      kind: 'payment',
      amount,
      date,
      note: intervalCount % 2 ? 'Cash' : 'Bank transfer',
    });
    paidAmount += amount;
  }
  return payments;
}

/** Fills an empty database with a fictional candle and soap business, dated relative to `context.today`. */
export function loadSampleData(database: Database, context: WriteContext): Promise<void> {
  const history = planSampleHistory();
  const firstDayContext = getPastContext(context, HISTORY_DAYS);
  const shops = SAMPLE_SHOPS.map((shop) => shop.input);
  const products = SAMPLE_PRODUCTS.map((product, index) => ({
    ...product.input,
    openingOnHand: calculateOpeningOnHand(product, index, history),
  }));

  return writeRecords(database, context, async (transaction) => {
    const shopIds = await createShops(transaction, shops, firstDayContext);
    const productIds = await createProducts(transaction, products, firstDayContext);
    const shopId = shopIds[0] as Id;
    await setShopPrice(transaction, { shopId, productId: productIds[0] as Id, sellPrice: 2600 });
    await writeHistory(transaction, history, { shopIds, productIds }, context);

    const payments: PaymentInput[] = [
      { shopId, kind: 'adjustment', amount: -1000, date: addDays(context.today, -7), note: 'Shelf fee' },
    ];
    for (const [index, shop] of SAMPLE_SHOPS.entries()) {
      payments.push(...(await planPayments(transaction, shop, shopIds[index] as Id, context)));
    }
    await createPayments(transaction, payments, context);
  });
}
