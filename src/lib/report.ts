import { groupBy, sumBy } from './collections';
import type { Id, IsoDate, MinorUnits } from './model';
import { calculatePercentage, calculateSalesTotals, type SalesSubtotal, type SalesTotals } from './money';

export const TOP_PRODUCT_COUNT = 10;

/** What happened to a shop's stock in a period, apart from sales. */
export interface StockActivity {
  unitsRestocked: number;
  lostStockCost: MinorUnits;
}

export interface ReportTotals extends SalesTotals, StockActivity {
  profitAfterLosses: MinorUnits;
  /** Null when nothing was restocked in the period. */
  sellThroughPercent: number | null;
}

export interface ReportShop {
  shopId: Id;
  name: string;
  archived: boolean;
}

export interface ShopPerformance extends ReportShop, ReportTotals {}

export interface ProductSales extends Pick<SalesTotals, 'unitsSold' | 'revenue'> {
  productId: Id;
  name: string;
  sku: string | null;
  unit: string;
}

export interface DailyRevenue {
  date: IsoDate;
  revenue: MinorUnits;
}

/** Sales figures are net of refunds. */
export interface Report {
  totals: ReportTotals;
  /** The shops with a sale, refund, restock or loss in the period, by revenue. */
  shops: ShopPerformance[];
  /** By revenue. */
  products: ProductSales[];
  /** In date order. Days with no sale and no refund are absent. */
  days: DailyRevenue[];
}

export type ShopStockActivity = StockActivity & { shopId: Id };

export function calculateReportTotals(
  subtotals: readonly SalesSubtotal[],
  activities: readonly StockActivity[],
): ReportTotals {
  const salesTotals = calculateSalesTotals(subtotals);
  const unitsRestocked = sumBy(activities, (activity) => activity.unitsRestocked);
  const lostStockCost = sumBy(activities, (activity) => activity.lostStockCost);
  return {
    ...salesTotals,
    unitsRestocked,
    lostStockCost,
    profitAfterLosses: salesTotals.profit - lostStockCost,
    sellThroughPercent: calculatePercentage(salesTotals.unitsSold, unitsRestocked),
  };
}

/** Shops with equal revenue keep their order in `shops`. */
export function rankShops(
  shops: readonly ReportShop[],
  subtotals: readonly SalesSubtotal[],
  activities: readonly ShopStockActivity[],
): ShopPerformance[] {
  const subtotalsByShop = groupBy(subtotals, ({ shopId }) => shopId);
  const activitiesByShop = groupBy(activities, ({ shopId }) => shopId);
  return shops
    .filter(({ shopId }) => subtotalsByShop.has(shopId) || activitiesByShop.has(shopId))
    .map((shop) => ({
      ...shop,
      ...calculateReportTotals(
        subtotalsByShop.get(shop.shopId) ?? [],
        activitiesByShop.get(shop.shopId) ?? [],
      ),
    }))
    .sort((first, second) => second.revenue - first.revenue);
}
