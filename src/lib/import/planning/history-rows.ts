import { z } from 'zod/v3';

import { memoize } from '../../memoize';
import { hasUnitPrice, type Id, type MovementInput, requiresShop } from '../../model';
import {
  commissionField,
  noteField,
  parseRecord,
  priceField,
  quantityField,
  type SchemaOf,
} from '../../schemas/fields';
import type { TableRow } from '../cells/table-rows';
import type { Field } from '../columns/fields';
import { splitLineTotal } from './amounts';
import { subtractDiscount } from './discounts';
import { type PlanningContext, readRows } from './planning-context';
import { createRecordMatcher, type RecordMatcher } from './record-matcher';
import type { RowUnits } from './stock-projection';

/** One row of a movements file. */
export interface HistoryEntry extends RowUnits {
  /** Two when the row's amount does not divide by its quantity. */
  movements: MovementInput[];
}

/** Returns a function that returns a valid value, or throws a ValidationError that names `field`. */
function createFieldParser<Value>(field: Field, schema: SchemaOf<Value>) {
  const recordSchema = z.object({ [field]: schema });
  return memoize((value: Value) => parseRecord(recordSchema, { [field]: value })[field] as Value);
}

/** Applies the form's rules once per distinct value, not per row. The commit validates whole movements. */
function createFieldParsers() {
  return {
    parseQuantity: createFieldParser('quantity', quantityField),
    parseNote: createFieldParser('note', noteField),
    parseUnitPrice: createFieldParser('unitPrice', priceField.nullable()),
    parseAmountPerUnit: createFieldParser('amount', priceField),
    parseUnitCost: createFieldParser('unitCost', priceField.nullable()),
    parseCommission: createFieldParser('commission', commissionField.nullable()),
  };
}

/** Beside a sale, a bare number may be the commission's amount. It is a rate only if it is the shop's. */
function readCommission(
  { reader, records }: PlanningContext,
  row: TableRow,
  shopId: Id | null,
): number | null {
  const basisPoints = reader.readCommission(row);
  if (basisPoints === null || basisPoints === 0 || reader.isMarkedAsRate(row, 'commission'))
    return basisPoints;
  if (records.shops.some((shop) => shop.id === shopId && shop.commissionBasisPoints === basisPoints))
    return basisPoints;
  throw reader.createError(row, 'commission', 'ambiguousPercent');
}

/** Returns the signed revenue of one unit or of the whole row, whichever the row gives. */
function readPrice({ reader, cellFormat }: PlanningContext, row: TableRow) {
  const amount = reader.readNumber(row, 'amount');
  if (amount === null) return { amount, unitPrice: reader.readNumber(row, 'unitPrice') };
  if (cellFormat.amountType === 'payout') throw reader.createError(row, 'amount', 'payoutInHistory');
  return cellFormat.amountType === 'unit-price'
    ? { amount: null, unitPrice: amount }
    : { amount, unitPrice: null };
}

function readEntry(
  context: PlanningContext,
  matcher: RecordMatcher,
  parsers: ReturnType<typeof createFieldParsers>,
  row: TableRow,
): HistoryEntry | null {
  const { reader } = context;
  const writtenType = reader.requireValue(row, 'type', reader.readType(row));
  const hasShop = requiresShop(writtenType);
  if (!hasShop && matcher.readShopName(row) !== null) throw reader.createError(row, 'shop', 'shopNotAllowed');
  const shopId = hasShop ? matcher.matchShop(row) : null;
  const productId = hasShop && shopId === null ? null : matcher.matchProduct(row);
  if (productId === null) return null;

  const isPriced = hasUnitPrice(writtenType);
  const signedQuantity = reader.requireValue(row, 'quantity', reader.readNumber(row, 'quantity'));
  const { amount, unitPrice } = isPriced ? readPrice(context, row) : { amount: null, unitPrice: null };
  // A negative sale is a refund.
  const type = isPriced && Math.min(signedQuantity, amount ?? unitPrice ?? 0) < 0 ? 'refund' : writtenType;
  const quantity = isPriced ? Math.abs(signedQuantity) : signedQuantity;
  parsers.parseQuantity(type === 'adjust' ? Math.abs(quantity) : quantity);
  const date = reader.requireValue(row, 'date', reader.readDate(row));
  const movement = {
    type,
    shopId,
    productId,
    quantity,
    date,
    note: parsers.parseNote(reader.readText(row, 'note')),
    unitPrice: parsers.parseUnitPrice(unitPrice === null ? null : Math.abs(unitPrice)),
    unitCost: parsers.parseUnitCost(reader.readNumber(row, 'unitCost')),
    commissionBasisPoints: isPriced ? parsers.parseCommission(readCommission(context, row, shopId)) : null,
  };

  const hasDiscount = unitPrice !== null && reader.readText(row, 'discount') !== null;
  const lineTotal = hasDiscount ? unitPrice * quantity : amount;
  const movements =
    lineTotal === null
      ? [movement]
      : splitLineTotal(subtractDiscount(reader, row, Math.abs(lineTotal)), quantity).map((part) => ({
          ...movement,
          quantity: part.quantity,
          unitPrice: parsers.parseAmountPerUnit(part.unitPrice),
        }));
  return { row, type, shopId, productId, quantity, date, movements };
}

export function readHistoryRows(context: PlanningContext): Promise<HistoryEntry[]> {
  const matcher = createRecordMatcher(context);
  const parsers = createFieldParsers();
  return readRows(context, (row) => readEntry(context, matcher, parsers, row));
}
