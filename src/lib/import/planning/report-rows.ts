import { MAX_PRICE, MAX_QUANTITY } from '@/constants/limits';

import { hasUnitPrice, type Id, type IsoDate, type MinorUnits, type Shop } from '../../model';
import { isCancelledStatus, isRefundedStatus } from '../cells/keywords';
import type { RowReader } from '../cells/row-reader';
import type { TableRow } from '../cells/table-rows';
import { isMapped } from '../columns/fields';
import { isBeforeDiscount, isUnitPriceHeader } from '../columns/header-meanings';
import { getMappedHeaderKey } from '../columns/recognize-columns';
import { isFilledCell } from '../files/sheet';
import { calculateRevenueFromPayout, prorateLineTotal } from './amounts';
import { subtractDiscount } from './discounts';
import { type PlanningContext, readRows, skipRow } from './planning-context';
import { createRecordMatcher } from './record-matcher';

/** One row of a shop's sales report. */
export interface ReportRow {
  row: TableRow;
  type: 'sale' | 'refund';
  productId: Id;
  /** Null in an undated report. */
  date: IsoDate | null;
  /** Positive. */
  quantity: number;
  /** The unsigned total or payout of the line, after its discount. Null when the file gives none. */
  amount: MinorUnits | null;
}

function hasNoRevenue({ reader, cellFormat }: PlanningContext, row: TableRow): boolean {
  return cellFormat.amountType === 'unit-price' || reader.isEmptyOrZero(row, 'amount');
}

/** A list of all products has zero or nothing beside those that did not sell. A dated row needs a quantity. */
function isUnsoldProduct(context: PlanningContext, row: TableRow): boolean {
  const { reader } = context;
  if (!reader.isEmptyOrZero(row, 'quantity') || !reader.isEmptyOrZero(row, 'refundedQuantity')) return false;
  const lacksQuantity = reader.readText(row, 'date') !== null && reader.readText(row, 'quantity') === null;
  return hasNoRevenue(context, row) && !lacksQuantity;
}

/** Returns the signed quantity, net of a summary's refunded units. */
function readQuantity(reader: RowReader, row: TableRow): number {
  const soldQuantity = reader.requireValue(row, 'quantity', reader.readNumber(row, 'quantity'));
  return soldQuantity - Math.abs(reader.readNumber(row, 'refundedQuantity') ?? 0);
}

function readType(context: PlanningContext, row: TableRow, quantity: number, amount: number | null) {
  const { reader, layout } = context;
  const writtenType = reader.readType(row) ?? 'sale';
  const isNegative = quantity < 0 || (amount ?? 0) < 0;
  // In a shop's report, a return that takes money back is a customer's.
  if (!hasUnitPrice(writtenType) && !(writtenType === 'return' && (amount ?? 0) < 0)) {
    throw reader.createError(row, 'type', 'notASale');
  }
  const isNetRow = layout.format?.hasNetRows === true || isMapped(layout.mapping, 'refundedQuantity');
  if (isNetRow && quantity * (amount ?? 0) < 0) throw reader.createError(row, 'amount', 'oppositeSigns');
  if (writtenType !== 'sale' || isNegative) return 'refund';
  // A positive row with this status is ambiguous: it is either the refunded sale or the refund.
  const status = reader.readText(row, 'status');
  if (status !== null && isRefundedStatus(status)) throw reader.createError(row, 'status', 'refundedSale');
  return 'sale';
}

/** `quantity` is net of refunded units, so gross sales lose those units' share too. */
function calculateLineTotal(
  { reader, layout, cellFormat }: PlanningContext,
  row: TableRow,
  cellAmount: MinorUnits,
  quantity: number,
): MinorUnits {
  if (cellFormat.amountType === 'unit-price') return cellAmount * quantity;
  const refundedQuantity = Math.abs(reader.readNumber(row, 'refundedQuantity') ?? 0);
  const includesRefunds =
    refundedQuantity > 0 && isBeforeDiscount(getMappedHeaderKey(layout.headerKeys, layout.mapping, 'amount'));
  return includesRefunds ? prorateLineTotal(cellAmount, quantity, quantity + refundedQuantity) : cellAmount;
}

function readLineAmount(
  context: PlanningContext,
  shop: Shop,
  row: TableRow,
  cellAmount: number,
  quantity: number,
) {
  const { reader, cellFormat } = context;
  const amountBeforeDiscount = calculateLineTotal(context, row, Math.abs(cellAmount), quantity);
  const amount = subtractDiscount(reader, row, amountBeforeDiscount);
  // The running total's rounding may add one minor unit to a payout's revenue.
  const maxRevenue =
    cellFormat.amountType === 'payout'
      ? calculateRevenueFromPayout(amount, shop.commissionBasisPoints) + 1
      : amount;
  if (maxRevenue > MAX_PRICE * quantity) throw reader.createError(row, 'amount', 'priceOutOfRange');
  return amount;
}

export function readReportRows(context: PlanningContext, shop: Shop): Promise<ReportRow[]> {
  const { reader, layout } = context;
  const matcher = createRecordMatcher(context);
  const isDated = isMapped(layout.mapping, 'date');
  const priceIndex = isMapped(layout.mapping, 'amount') ? layout.headerKeys.findIndex(isUnitPriceHeader) : -1;

  return readRows(context, (row): ReportRow | null => {
    const status = reader.readText(row, 'status');
    if (status !== null && isCancelledStatus(status)) return skipRow(context, row, 'cancelled');
    if (isUnsoldProduct(context, row)) return skipRow(context, row, 'noUnits');
    if (matcher.isForOtherShop(row)) throw reader.createError(row, 'shop', 'otherShop');
    const productId = matcher.matchProduct(row);
    if (productId === null) return null;

    const signedQuantity = readQuantity(reader, row);
    if (signedQuantity === 0 && hasNoRevenue(context, row)) return skipRow(context, row, 'noUnits');
    const quantity = Math.abs(signedQuantity);
    if (quantity === 0) throw reader.createError(row, 'amount', 'amountWithoutUnits');
    if (quantity > MAX_QUANTITY) throw reader.createError(row, 'quantity', 'quantityOutOfRange');
    const cellAmount = reader.readNumber(row, 'amount');
    // The shop's current price must not replace a price that the row states.
    if (cellAmount === null && isFilledCell(row.cells[priceIndex]))
      throw reader.createError(row, 'amount', 'emptyCell');
    return {
      row,
      type: readType(context, row, signedQuantity, cellAmount),
      productId,
      date: isDated ? reader.requireValue(row, 'date', reader.readDate(row)) : null,
      quantity,
      amount: cellAmount === null ? null : readLineAmount(context, shop, row, cellAmount, quantity),
    };
  });
}
