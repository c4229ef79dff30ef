import type { TFunction } from 'i18next';

import type { LineLimits } from '@/db/screens/movement-form';
import { parseTypedDecimal } from '@/lib/decimal';
import type { Formatter } from '@/lib/formatter';
import type { Id, MinorUnits, MovementType, PriceSnapshot, Product, Shop } from '@/lib/model';
import type { MovementFormValues } from '@/lib/schemas/movement-form';

/** What every line of the form depends on. It does not change while a line is typed in. */
export interface LineContext {
  type: MovementType;
  shop: Shop | undefined;
  productsById: ReadonlyMap<Id, Product>;
  /** Undefined while it loads, and when the type needs a shop and none is chosen. */
  limits: LineLimits | undefined;
}

export function getAvailableQuantity({ limits }: LineContext, productId: Id): number | undefined {
  return limits && (limits.availableQuantities.get(productId) ?? 0);
}

export function describeAvailability(context: LineContext, productId: Id, t: TFunction): string | undefined {
  const count = getAvailableQuantity(context, productId);
  if (count === undefined) return undefined;
  if (context.type === 'restock' || context.type === 'adjust')
    return t('movements.available.onHand', { count });
  return t(context.type === 'refund' ? 'movements.available.sold' : 'movements.available.atShop', { count });
}

/** Returns what a save uses for each value that the seller has not typed. */
export function getDefaultPrices(
  { limits, productsById, shop }: LineContext,
  productId: Id,
): Record<keyof PriceSnapshot, number> {
  const prices = limits?.defaultPrices.get(productId);
  const product = productsById.get(productId);
  return {
    unitPrice: prices?.unitPrice ?? product?.sellPrice ?? 0,
    unitCost: prices?.unitCost ?? product?.costPrice ?? 0,
    commissionBasisPoints: prices?.commissionBasisPoints ?? shop?.commissionBasisPoints ?? 0,
  };
}

/** Reads a line while it is being typed. Invalid text counts as zero here, and blocks the save. */
export function previewLine(
  line: MovementFormValues['lines'][number],
  context: LineContext,
  { numberFormat }: Formatter,
): { quantity: number; amount: MinorUnits } {
  function parseOrZero(text: string, decimals: number): number {
    const result = parseTypedDecimal(text, decimals, numberFormat.regionSeparator);
    return result.ok ? result.value : 0;
  }
  const quantity = parseOrZero(line.quantity, 0);
  const unitPrice =
    line.unitPrice === null
      ? getDefaultPrices(context, line.productId).unitPrice
      : parseOrZero(line.unitPrice, numberFormat.currencyDecimals);
  const amount = quantity * unitPrice;
  return Number.isSafeInteger(amount) && Number.isSafeInteger(quantity)
    ? { quantity, amount }
    : { quantity: 0, amount: 0 };
}
