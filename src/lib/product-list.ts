import { isLowStock } from './model';

export const PRODUCT_FILTERS = ['all', 'low', 'archived'] as const;
export type ProductFilter = (typeof PRODUCT_FILTERS)[number];

export const PRODUCT_SORTS = ['name', 'stock', 'price'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

interface ListedProduct {
  sellPrice: number;
  lowStockThreshold: number;
  unitsOnHand: number;
  unitsAtShops: number;
  archived: boolean;
}

export function getTotalStock(product: Pick<ListedProduct, 'unitsOnHand' | 'unitsAtShops'>): number {
  return product.unitsOnHand + product.unitsAtShops;
}

/** An archived product is not restocked, so it is never low. */
export function needsRestocking(product: Omit<ListedProduct, 'sellPrice'>): boolean {
  return !product.archived && isLowStock(getTotalStock(product), product.lowStockThreshold);
}

export function filterProducts<Product extends ListedProduct>(
  products: readonly Product[],
  filter: ProductFilter,
): Product[] {
  if (filter === 'low') return products.filter(needsRestocking);
  return products.filter((product) => product.archived === (filter === 'archived'));
}

/** Expects `products` in name order, which breaks ties. Stock sorts lowest first and price highest first. */
export function sortProducts<Product extends ListedProduct>(
  products: readonly Product[],
  sort: ProductSort,
): readonly Product[] {
  if (sort === 'name') return products;
  if (sort === 'stock')
    return [...products].sort((first, second) => getTotalStock(first) - getTotalStock(second));
  return [...products].sort((first, second) => second.sellPrice - first.sellPrice);
}
