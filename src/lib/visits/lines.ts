import type { RevenueAtRate } from '../money';
import type { SalePrice, VisitEntry, VisitLine, VisitProduct, VisitShop } from './model';

/** Why an entry cannot be saved. Each is a key of the `visits.problems` translations. */
export type EntryProblem =
  | 'staleCount'
  | 'lossExceedsShelf'
  | 'returnExceedsShelf'
  | 'unexplainedSurplus'
  | 'correctionExceedsSale'
  | 'refundExceedsSales'
  | 'deliveryExceedsOnHand'
  | 'refillExceedsOnHand';

/** Positive when the count finds more units than expected, and negative when units have left the shelf. */
function calculateCountDifference(product: VisitProduct, entry: VisitEntry): number {
  if (entry.countedQuantity === null) return 0;
  return entry.countedQuantity + entry.lostQuantity - product.expectedQuantity;
}

export function calculateSurplus(product: VisitProduct, entry: VisitEntry): number {
  return Math.max(calculateCountDifference(product, entry), 0);
}

function calculateRevenue(quantity: number, price: SalePrice | null): RevenueAtRate[] {
  if (quantity === 0 || price === null) return [];
  return [{ revenue: quantity * price.unitPrice, commissionBasisPoints: price.commissionBasisPoints }];
}

export function calculateVisitLine(shop: VisitShop, product: VisitProduct, entry: VisitEntry): VisitLine {
  const soldQuantity = Math.max(-calculateCountDifference(product, entry), 0);
  const surplus = calculateSurplus(product, entry);
  const refundedQuantity = entry.surplusReason === 'refund' ? surplus : 0;
  // Units that the book stock still holds were never written as sold, so they need no correction.
  const stockVariance = product.bookQuantity - product.expectedQuantity;
  const correctedQuantity = entry.surplusReason === 'miscount' ? Math.max(surplus - stockVariance, 0) : 0;
  const salePrice = {
    unitPrice: entry.unitPrice ?? product.sellPrice,
    commissionBasisPoints: shop.commissionBasisPoints,
  };

  return {
    productId: product.productId,
    productName: product.name,
    countedQuantity: entry.countedQuantity,
    soldQuantity,
    refillQuantity: entry.refillQuantity,
    returnedQuantity: entry.returnedQuantity,
    lostQuantity: entry.lostQuantity,
    deliveredQuantity: entry.surplusReason === 'delivery' ? surplus : 0,
    refundedQuantity,
    correctedQuantity,
    revenues: [
      ...calculateRevenue(soldQuantity, shop.salesSource === 'counts' ? salePrice : null),
      ...calculateRevenue(-refundedQuantity, product.refundPrice),
      ...calculateRevenue(-correctedQuantity, product.countedSale),
    ],
  };
}

/** Returns the on-hand stock that is left for a refill. It is negative after an impossible delivery. */
export function calculateRefillLimit(product: VisitProduct, line: VisitLine): number {
  return product.onHandQuantity + line.returnedQuantity - line.deliveredQuantity;
}

export function findEntryProblem(
  shop: VisitShop,
  product: VisitProduct,
  entry: VisitEntry,
): EntryProblem | null {
  const line = calculateVisitLine(shop, product, entry);
  const shelfQuantity = entry.countedQuantity ?? product.expectedQuantity - entry.lostQuantity;
  const refillLimit = calculateRefillLimit(product, line);

  if (entry.countedQuantity !== null && entry.expectedQuantity !== product.expectedQuantity)
    return 'staleCount';
  if (shelfQuantity < 0) return 'lossExceedsShelf';
  if (entry.returnedQuantity > shelfQuantity) return 'returnExceedsShelf';
  if (calculateSurplus(product, entry) > 0 && entry.surplusReason === null) return 'unexplainedSurplus';
  if (line.correctedQuantity > (product.countedSale?.quantity ?? 0)) return 'correctionExceedsSale';
  if (line.refundedQuantity + line.correctedQuantity > product.unitsSold) return 'refundExceedsSales';
  if (refillLimit < 0) return 'deliveryExceedsOnHand';
  if (entry.refillQuantity > refillLimit) return 'refillExceedsOnHand';
  return null;
}

/** Returns the units sold, capped by on-hand stock. */
export function suggestRefillQuantity(shop: VisitShop, product: VisitProduct, entry: VisitEntry): number {
  const line = calculateVisitLine(shop, product, entry);
  return Math.min(line.soldQuantity, Math.max(calculateRefillLimit(product, line), 0));
}
