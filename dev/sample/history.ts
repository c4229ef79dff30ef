import type { MovementType } from '@/lib/model';

import { createRandom } from '../random';
import { isRunningOut, SAMPLE_PRODUCTS, SAMPLE_SHOPS, type SampleProduct, type SampleShop } from './catalog';

export const HISTORY_DAYS = 120;
const DELIVERY_INTERVAL_DAYS = 14;
const DAILY_SALE_PROBABILITY = 0.13;
const PRODUCTION_DAYS_AGO = [88, 46, 4];

export interface PlannedMovement {
  daysAgo: number;
  type: MovementType;
  shopIndex: number | null;
  productIndex: number;
  quantity: number;
  note?: string;
}

export interface PlannedCount {
  productIndex: number;
  expectedQuantity: number;
  countedQuantity: number;
  refillQuantity: number;
}

export interface PlannedVisit {
  daysAgo: number;
  shopIndex: number;
  counts: PlannedCount[];
}

export interface SampleHistory {
  movements: PlannedMovement[];
  visits: PlannedVisit[];
}

/** Rare events, so that every movement type occurs. */
const INCIDENTS: PlannedMovement[] = [
  { daysAgo: 52, type: 'loss', shopIndex: 1, productIndex: 10, quantity: 1, note: 'Jar cracked' },
  { daysAgo: 22, type: 'return', shopIndex: 0, productIndex: 1, quantity: 2, note: 'Old label' },
  { daysAgo: 19, type: 'refund', shopIndex: 0, productIndex: 2, quantity: 1 },
  { daysAgo: 5, type: 'refund', shopIndex: 2, productIndex: 4, quantity: 1, note: 'Unwanted gift' },
  { daysAgo: 2, type: 'loss', shopIndex: 2, productIndex: 2, quantity: 1, note: 'Tester' },
  { daysAgo: 1, type: 'return', shopIndex: 1, productIndex: 23, quantity: 2 },
];

/** Appends one product's history at one shop to `movements`, and returns its count at the latest visit. */
function simulateShelf(
  shop: SampleShop,
  product: SampleProduct,
  key: { shopIndex: number; productIndex: number },
  movements: PlannedMovement[],
  random: () => number,
): PlannedCount | null {
  let quantity = 0;
  let count: PlannedCount | null = null;
  function addMovement(daysAgo: number, type: MovementType, movedQuantity: number, note?: string) {
    if (movedQuantity === 0) return;
    movements.push({ ...key, daysAgo, type, quantity: movedQuantity, note });
    quantity += type === 'restock' || type === 'refund' ? movedQuantity : -movedQuantity;
  }

  // After its latest visit, a closed shop has no sales and a reporting shop has not reported them yet.
  const stopsAtVisit = shop.input.archived || shop.input.salesSource === 'reports';
  addMovement(HISTORY_DAYS, 'restock', product.shelfQuantity);
  for (let daysAgo = HISTORY_DAYS - 1; daysAgo >= (stopsAtVisit ? shop.lastVisitDaysAgo : 0); daysAgo -= 1) {
    const isRefilled = !isRunningOut(product) || daysAgo > 2 * DELIVERY_INTERVAL_DAYS;
    if (random() < DAILY_SALE_PROBABILITY) {
      addMovement(
        daysAgo,
        'sale',
        Math.min(quantity, 1 + Math.floor((random() * product.shelfQuantity) / 5)),
      );
    }
    for (const incident of INCIDENTS) {
      if (
        incident.daysAgo === daysAgo &&
        incident.shopIndex === key.shopIndex &&
        incident.productIndex === key.productIndex
      ) {
        addMovement(daysAgo, incident.type, incident.quantity, incident.note);
      }
    }

    if (daysAgo === shop.lastVisitDaysAgo && shop.input.archived) {
      addMovement(daysAgo, 'return', quantity, 'Shop closed');
    } else if (daysAgo === shop.lastVisitDaysAgo) {
      const countedQuantity = Math.max(quantity - Math.floor(random() * 3), 0);
      const refillQuantity = isRefilled ? product.shelfQuantity - countedQuantity : 0;
      count = { productIndex: key.productIndex, expectedQuantity: quantity, countedQuantity, refillQuantity };
      quantity = countedQuantity + refillQuantity;
    } else if (
      isRefilled &&
      daysAgo > shop.lastVisitDaysAgo &&
      (daysAgo - shop.lastVisitDaysAgo) % DELIVERY_INTERVAL_DAYS === 0
    ) {
      addMovement(daysAgo, 'restock', Math.max(product.shelfQuantity - quantity, 0));
    }
  }
  return count;
}

/** Returns the same history on every call, oldest first. */
export function planSampleHistory(): SampleHistory {
  const random = createRandom(20_270_127).nextFraction;
  const movements: PlannedMovement[] = SAMPLE_PRODUCTS.flatMap((product, productIndex) =>
    (isRunningOut(product) ? [] : PRODUCTION_DAYS_AGO).map((daysAgo) => ({
      daysAgo: daysAgo + (productIndex % 9),
      type: 'adjust',
      shopIndex: null,
      productIndex,
      quantity: Math.floor(product.finalOnHand / PRODUCTION_DAYS_AGO.length),
      note: 'New batch',
    })),
  );
  const visits = SAMPLE_SHOPS.map((shop, shopIndex) => ({
    daysAgo: shop.lastVisitDaysAgo,
    shopIndex,
    counts: SAMPLE_PRODUCTS.flatMap((product, productIndex) =>
      product.shopIndexes.includes(shopIndex)
        ? (simulateShelf(shop, product, { shopIndex, productIndex }, movements, random) ?? [])
        : [],
    ),
  }));

  const compareAge = (first: { daysAgo: number }, second: { daysAgo: number }) =>
    second.daysAgo - first.daysAgo;
  return {
    movements: movements.sort(compareAge),
    visits: visits.filter((visit) => visit.counts.length > 0).sort(compareAge),
  };
}

/** Returns the starting quantity that leaves the product with its `finalOnHand` after `history`. */
export function calculateOpeningOnHand(
  product: SampleProduct,
  productIndex: number,
  history: SampleHistory,
): number {
  const counts = history.visits.flatMap((visit) => visit.counts);
  let quantity = product.finalOnHand;
  for (const count of counts) if (count.productIndex === productIndex) quantity += count.refillQuantity;
  for (const movement of history.movements) {
    if (movement.productIndex !== productIndex) continue;
    if (movement.type === 'restock') quantity += movement.quantity;
    if (movement.type === 'return' || movement.type === 'adjust') quantity -= movement.quantity;
  }
  // Returned units were delivered first, so a product whose stock all came back still needs them.
  return Math.max(quantity, product.shelfQuantity * product.shopIndexes.length);
}
