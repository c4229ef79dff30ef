import { BASIS_POINTS_PER_WHOLE } from '@/constants/limits';

import { groupBy, sumBy } from '../../collections';
import { ImportError, RecordNotFoundError } from '../../errors';
import type { DateRange, MovementInput, Shop } from '../../model';
import { getRememberedAmountType } from '../cells/cell-format';
import { hasUnmappedMoney } from '../cells/unmapped-money';
import { forEachInChunks, mapInChunks } from '../chunks';
import { isMapped } from '../columns/fields';
import type { PlannedChanges, ReportedSale, SalesComparison } from '../plan';
import { createPayoutConverter, prorateLineTotal, splitLineTotal } from './amounts';
import { addNotice, type PlanningContext, skipRow } from './planning-context';
import { fillPriceSnapshots } from './price-snapshots';
import { createLink, createReconciler, type Reconciliation } from './reconcile-sales';
import { resolveReportPeriod } from './report-period';
import { readReportRows, type ReportRow } from './report-rows';
import { sortByDate } from './sort-by-date';
import { projectStock, type RowUnits, UNIT_EFFECTS } from './stock-projection';

/** Its `quantity` is the row's new units. */
interface SalesEntry extends RowUnits, Omit<Reconciliation, 'newUnits'> {
  reportRow: ReportRow;
}

/** The order does not depend on the file's, so neither does the choice of rows that count as recorded. */
function compareReportRows(first: ReportRow, second: ReportRow): number {
  return (
    Number(first.productId) - Number(second.productId) ||
    first.quantity - second.quantity ||
    (first.amount ?? -1) - (second.amount ?? -1)
  );
}

function askAboutAmounts({ layout, rows, answers, questions }: PlanningContext): void {
  if (layout.mapping.amount === undefined && hasUnmappedMoney(rows, layout))
    questions.push({ type: 'column', field: 'amount' });
  else if (!answers.amountType && !getRememberedAmountType(layout)) questions.push({ type: 'amountType' });
}

/** Builds the new units' movements and their links. A link's index counts from `firstIndex`. */
async function buildMovements(
  context: PlanningContext,
  shop: Shop,
  entries: readonly SalesEntry[],
  period: DateRange,
  firstIndex: number,
) {
  const isPayout = context.cellFormat.amountType === 'payout';
  // A refund otherwise takes its sale's commission, which may not be the rate that its payout is read at.
  const commissionBasisPoints = isPayout ? shop.commissionBasisPoints : null;
  const convertPayout = createPayoutConverter(shop.commissionBasisPoints);
  const movements: MovementInput[] = [];
  const links: ReportedSale[] = [];

  await forEachInChunks(entries, context.progress.buildMovements, (entry) => {
    const { reportRow, type, shopId, productId, date } = entry;
    let parts: Pick<MovementInput, 'quantity' | 'unitPrice'>[] = [{ quantity: entry.quantity }];
    if (reportRow.amount !== null) {
      const amount = prorateLineTotal(reportRow.amount, entry.quantity, reportRow.quantity);
      const revenue = isPayout ? Math.abs(convertPayout(UNIT_EFFECTS[type].unitsSold * amount)) : amount;
      parts = splitLineTotal(revenue, entry.quantity);
    } else if (isMapped(context.layout.mapping, 'amount')) {
      addNotice(context, 'defaultPrice', reportRow.row.rowNumber);
    }

    for (const { quantity, unitPrice } of parts) {
      const movement = { index: firstIndex + movements.length };
      links.push(createLink(reportRow, period, { movement, parentId: null, unitCount: quantity }));
      movements.push({ type, shopId, productId, date, quantity, unitPrice, commissionBasisPoints });
    }
  });
  return { movements, links };
}

function compareByProduct({ records }: PlanningContext, entries: readonly SalesEntry[]): SalesComparison[] {
  const comparedEntries = entries.filter((entry) => entry.recordedUnits + entry.quantity > 0);
  const entriesByProduct = groupBy(comparedEntries, (entry) => entry.productId);
  return records.products.flatMap(({ id: productId, name: productName }) => {
    const productEntries = entriesByProduct.get(productId);
    if (!productEntries) return [];
    const sumNetUnits = (field: 'recordedUnits' | 'quantity') =>
      sumBy(productEntries, (entry) => UNIT_EFFECTS[entry.type].unitsSold * entry[field]);
    const [recordedUnits, addedUnits] = [sumNetUnits('recordedUnits'), sumNetUnits('quantity')];
    return [{ productId, productName, reportedUnits: recordedUnits + addedUnits, recordedUnits, addedUnits }];
  });
}

export async function planSales(context: PlanningContext): Promise<Partial<PlannedChanges>> {
  const { records, answers } = context;
  const shop = records.shops.find(({ id }) => id === context.shopId);
  if (!shop) throw new RecordNotFoundError('shops', context.shopId ?? '');
  if (context.cellFormat.amountType === 'payout' && shop.commissionBasisPoints === BASIS_POINTS_PER_WHOLE) {
    throw new ImportError('payoutAtFullCommission', { shop: shop.name });
  }
  askAboutAmounts(context);
  const period = resolveReportPeriod(context);

  const reportRows = await sortByDate(
    await readReportRows(context, shop),
    context.progress.sortRows,
    compareReportRows,
  );
  const recordedSales = await records.getRecordedSales(shop.id, period, context.progress.indexStoredRows);
  const isPeriodOpen = context.questions.some((question) => question.type === 'period');
  const reconcileRow = await createReconciler(
    reportRows,
    recordedSales,
    period,
    answers.ignoreRecordedSales === true || isPeriodOpen,
    context.progress.indexStoredRows,
  );
  const entries = await mapInChunks(reportRows, context.progress.findDuplicates, (reportRow): SalesEntry => {
    const { row, type, productId } = reportRow;
    const { recordedUnits, newUnits: quantity, links } = reconcileRow(reportRow);
    const date = reportRow.date ?? period.to;
    return { reportRow, row, type, productId, shopId: shop.id, date, quantity, recordedUnits, links };
  });

  const { acceptedEntries, missingStock, coveringMovements } = await projectStock(context, entries);
  for (const { row, quantity, recordedUnits } of acceptedEntries) {
    if (quantity === 0) skipRow(context, row, recordedUnits === 0 ? 'duplicate' : 'alreadyRecorded');
  }
  const newEntries = acceptedEntries.filter((entry) => entry.quantity > 0);
  const { movements, links } = await buildMovements(
    context,
    shop,
    newEntries,
    period,
    coveringMovements.length,
  );
  return {
    readyRowCount: newEntries.length,
    movements: await fillPriceSnapshots(context, [...coveringMovements, ...movements]),
    reportedSales: [...acceptedEntries.flatMap((entry) => entry.links), ...links],
    comparison: compareByProduct(context, acceptedEntries),
    missingStock,
  };
}
