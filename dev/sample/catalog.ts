import { DEFAULT_UNIT, type ProductInput, type ShopInput } from '@/lib/model';

// Every name, address and phone number here is fictional.

export interface SampleShop {
  input: ShopInput;
  /** Days before today of the latest delivery, which is a counted visit. */
  lastVisitDaysAgo: number;
  /** Days before today of the latest sale that has been paid for. 0 is paid up. */
  paidThroughDaysAgo: number;
}

export interface SampleProduct {
  input: Omit<ProductInput, 'openingOnHand'>;
  /** On-hand stock today. */
  finalOnHand: number;
  /** The quantity that a delivery fills a shelf up to. */
  shelfQuantity: number;
  /** Indexes into SAMPLE_SHOPS. */
  shopIndexes: number[];
}

type ShopRow = [
  name: string,
  contact: string,
  street: string,
  city: string,
  commissionPercent: number,
  lastVisitDaysAgo: number,
  paidThroughDaysAgo: number,
];

const SHOP_ROWS: ShopRow[] = [
  ['Juniper & Co', 'Maya', '214 Alder Lane', 'Portland', 30, 14, 35],
  ['Harbor Books', 'Theo', '8 Pier Road', 'Astoria', 25, 9, 24],
  ['Mill Café', 'Rosa', '51 Millrace Way', 'Eugene', 20, 3, 12],
  ['North Market', 'Sam', '900 Ponderosa Drive', 'Bend', 35, 6, 27],
  ['Corner Pantry', 'Iris', '17 Orchard Street', 'Salem', 30, 11, 0],
  ['The Greenhouse', 'Noor', '430 Fern Avenue', 'Portland', 40, 1, 0],
  ['Old Town Gifts', 'Lee', '3 Canal Row', 'Ashland', 30, 76, 0],
];
const REPORTING_SHOP_NAME = 'North Market';
const ARCHIVED_SHOP_NAME = 'Old Town Gifts';

export const SAMPLE_SHOPS: SampleShop[] = SHOP_ROWS.map(
  (
    [name, contactName, addressLine1, city, commissionPercent, lastVisitDaysAgo, paidThroughDaysAgo],
    index,
  ) => ({
    input: {
      name,
      contactName,
      phone: `503-555-01${10 + index}`,
      email: `${contactName.toLowerCase()}@example.com`,
      addressLine1,
      addressLine2: null,
      city,
      commissionBasisPoints: commissionPercent * 100,
      salesSource: name === REPORTING_SHOP_NAME ? 'reports' : 'counts',
      notes: index === 0 ? 'Deliveries before 11, through the side door.' : null,
      archived: name === ARCHIVED_SHOP_NAME,
    },
    lastVisitDaysAgo,
    paidThroughDaysAgo,
  }),
);

type ProductRow = [
  name: string,
  sku: string,
  costPrice: number,
  sellPrice: number,
  finalOnHand: number,
  shelfQuantity: number,
  shopIndexes: number[],
];

const PRODUCT_ROWS: ProductRow[] = [
  ['Fig candle', 'CND-01', 820, 2400, 3, 6, [0, 1]],
  ['Cedar mist', 'MST-02', 510, 1600, 18, 9, [0, 1, 3, 5]],
  ['Lip balm', 'BLM-03', 140, 600, 80, 24, [0, 1, 2, 3, 4, 5, 6]],
  ['Oat soap', 'SOP-01', 260, 900, 0, 10, [0, 4]],
  ['Tea sampler', 'TEA-04', 480, 1300, 25, 12, [0, 1, 2, 4]],
  ['Wax melts', 'WAX-02', 220, 800, 40, 18, [0, 3, 5, 6]],
  ['Wick trimmer', 'ACC-01', 450, 1200, 14, 6, [0, 3, 5]],
  ['Gift box', 'BOX-01', 1650, 4200, 12, 4, [0, 1, 3, 5]],
  ['Yuzu candle', 'CND-05', 820, 2400, 16, 8, [0, 2, 3, 5]],
  ['Amber candle', 'CND-02', 860, 2600, 20, 8, [0, 1, 4, 6]],
  ['Pine candle', 'CND-03', 820, 2400, 15, 8, [1, 3, 5]],
  ['Travel tin', 'CND-04', 390, 1200, 30, 12, [0, 1, 2, 4]],
  ['Charcoal soap', 'SOP-02', 280, 950, 24, 12, [2, 3, 4]],
  ['Lavender soap', 'SOP-03', 260, 900, 28, 12, [0, 2, 5, 6]],
  ['Honey soap', 'SOP-04', 300, 1000, 22, 10, [1, 2, 4]],
  ['Bath salts', 'BTH-01', 420, 1500, 14, 8, [3, 4, 5]],
  ['Hand cream', 'BLM-01', 460, 1400, 19, 10, [2, 3, 5]],
  ['Beard oil', 'OIL-01', 590, 1800, 2, 5, [3]],
  ['Reed diffuser', 'DIF-01', 1100, 3200, 12, 5, [1, 3, 5]],
  ['Linen spray', 'MST-01', 490, 1500, 13, 8, [4, 5]],
  ['Match jar', 'ACC-02', 310, 1000, 21, 10, [1, 2, 4]],
  ['Soap dish', 'ACC-03', 520, 1400, 12, 6, [2, 4, 5]],
  ['Beeswax tapers', 'CND-06', 560, 1600, 17, 10, [1, 2, 3]],
  ['Incense cones', 'INC-01', 240, 850, 26, 12, [1, 3, 5]],
  ['Pumpkin candle', 'CND-09', 820, 2200, 0, 8, [6]],
];
const ARCHIVED_PRODUCT_NAME = 'Pumpkin candle';
const LOW_STOCK_THRESHOLD = 10;

export const SAMPLE_PRODUCTS: SampleProduct[] = PRODUCT_ROWS.map(
  ([name, sku, costPrice, sellPrice, finalOnHand, shelfQuantity, shopIndexes]) => ({
    input: {
      name,
      sku,
      unit: DEFAULT_UNIT,
      costPrice,
      sellPrice,
      lowStockThreshold: LOW_STOCK_THRESHOLD,
      notes: null,
      archived: name === ARCHIVED_PRODUCT_NAME,
    },
    finalOnHand,
    shelfQuantity,
    shopIndexes,
  }),
);

/** A product that is running out: it gets no more deliveries and no new production. */
export function isRunningOut(product: SampleProduct): boolean {
  return product.finalOnHand < LOW_STOCK_THRESHOLD;
}
