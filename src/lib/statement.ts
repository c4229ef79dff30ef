import { sumBy } from './collections';
import type { DateRange, Id, MinorUnits } from './model';
import { calculateCommission, calculateSellerShare, type RevenueAtRate } from './money';
import { calculateBalanceChange, type Payment, type PaymentKind } from './schemas/payment';

/** A shop's revenue at one commission rate, before and within a period. */
export interface PeriodRevenue {
  commissionBasisPoints: number;
  openingRevenue: MinorUnits;
  sales: MinorUnits;
  refunds: MinorUnits;
}

/** The money rows of a statement, in display order. */
export const BALANCE_ROWS = [
  'openingBalance',
  'sales',
  'refunds',
  'commission',
  'adjustments',
  'payments',
  'rounding',
  'closingBalance',
] as const;
export type BalanceRow = (typeof BALANCE_ROWS)[number];

/** Each amount is signed by its effect on the balance, so the rows before `closingBalance` sum to it. */
export interface StatementBalances extends Record<BalanceRow, MinorUnits> {
  /** Null unless the whole period has a single rate. */
  commissionBasisPoints: number | null;
}

/** The quantity columns of a statement, in display order. */
export const QUANTITY_COLUMNS = [
  'openingQuantity',
  'deliveredQuantity',
  'soldQuantity',
  'returnedQuantity',
  'lostQuantity',
  'closingQuantity',
] as const;
export type QuantityColumn = (typeof QUANTITY_COLUMNS)[number];

/** `soldQuantity` and `salesAmount` are net of refunds. */
export interface StatementLine extends Record<QuantityColumn, number> {
  productId: Id;
  productName: string;
  sku: string | null;
  salesAmount: MinorUnits;
}

/** It has no cost or profit, since it is for the shop. */
export interface Statement {
  shopName: string;
  range: DateRange;
  balances: StatementBalances;
  lines: StatementLine[];
  payments: Payment[];
}

export function toNetRevenue({ sales, refunds, commissionBasisPoints }: PeriodRevenue): RevenueAtRate {
  return { revenue: sales - refunds, commissionBasisPoints };
}

/**
 * Both balances round the commission of all history up to their date, so one period's closing balance is
 * the next one's opening balance. The period's own commission is rounded separately, and `rounding` is
 * the difference. `earlierBalanceChange` is the net effect of payments and adjustments before the period.
 */
export function calculateStatementBalances(
  revenues: readonly PeriodRevenue[],
  periodPayments: readonly Payment[],
  earlierBalanceChange: MinorUnits,
): StatementBalances {
  const sumPayments = (kind: PaymentKind) =>
    sumBy(periodPayments, (payment) => (payment.kind === kind ? calculateBalanceChange(payment) : 0));
  const openingRevenues = revenues.map(({ openingRevenue, commissionBasisPoints }) => ({
    revenue: openingRevenue,
    commissionBasisPoints,
  }));
  const periodRevenues = revenues.filter(({ sales, refunds }) => sales + refunds > 0).map(toNetRevenue);
  const openingShare = calculateSellerShare(openingRevenues);
  const closingShare = calculateSellerShare([...openingRevenues, ...periodRevenues]);
  const adjustments = sumPayments('adjustment');
  const payments = sumPayments('payment');
  const [firstRevenue, secondRevenue] = periodRevenues;

  return {
    openingBalance: openingShare + earlierBalanceChange,
    sales: sumBy(revenues, ({ sales }) => sales),
    refunds: sumBy(revenues, ({ refunds }) => -refunds),
    // Subtracting from 0 avoids negative zero.
    commission: 0 - calculateCommission(periodRevenues),
    adjustments,
    payments,
    rounding: closingShare - openingShare - calculateSellerShare(periodRevenues),
    closingBalance: closingShare + earlierBalanceChange + adjustments + payments,
    commissionBasisPoints: firstRevenue && !secondRevenue ? firstRevenue.commissionBasisPoints : null,
  };
}
