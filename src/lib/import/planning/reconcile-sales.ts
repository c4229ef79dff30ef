import { groupBy, sumBy } from '../../collections';
import type { DateRange, Id, MinorUnits } from '../../model';
import type { ReportedSale } from '../plan';
import type { RecordedSales, RecordedUnits, ReportedUnits } from '../stored-records';
import type { ReportRow } from './report-rows';

/** A report's row, with its units divided into duplicates, units already recorded, and new units. */
export interface ReconciledRow {
  reportRow: ReportRow;
  recordedUnits: number;
  newUnits: number;
  /** Links the recorded units to their movements, so that no later report claims them for other sales. */
  links: ReportedSale[];
}

type Candidate = RecordedUnits | ReportedUnits;

function isReported(candidate: Candidate): candidate is ReportedUnits {
  return 'id' in candidate;
}

function containsRange(outer: DateRange, inner: DateRange): boolean {
  return outer.from <= inner.from && inner.to <= outer.to;
}

function serializeProductKey({ type, productId }: { type: string; productId: Id }): string {
  return `${type}:${productId}`;
}

function serializeRowKey(
  row: ReportRow | ReportedUnits,
  date: string | null,
  quantity: number | null,
  amount: MinorUnits | null,
) {
  return `${serializeProductKey(row)}:${date}:${quantity}:${amount}`;
}

/** Returns the fields that every link of `row` shares. */
export function describeReportedRow(row: ReportRow, period: DateRange) {
  const { type, productId, date, quantity, amount } = row;
  return date === null
    ? { type, productId, period, rowQuantity: null, rowAmount: null }
    : { type, productId, period: { from: date, to: date }, rowQuantity: quantity, rowAmount: amount };
}

/** Returns a function that claims, and counts, a dated row's units that were imported with an equal row. */
function createDuplicateCounter(reported: readonly ReportedUnits[]) {
  const unitsByRowKey = new Map<string, number>();
  for (const units of reported) {
    const key = serializeRowKey(units, units.from, units.rowQuantity, units.rowAmount);
    unitsByRowKey.set(key, (unitsByRowKey.get(key) ?? 0) + units.unitCount);
  }
  return (row: ReportRow): number => {
    const key = serializeRowKey(row, row.date, row.quantity, row.amount);
    const importedUnits = unitsByRowKey.get(key) ?? 0;
    const duplicateUnits = Math.min(row.quantity, importedUnits);
    if (duplicateUnits > 0) unitsByRowKey.set(key, importedUnits - duplicateUnits);
    return duplicateUnits;
  };
}

/** Lists the recorded units that the report may describe, the most certain first, by type and product. */
function groupCandidates({ reported, unreported }: RecordedSales, period: DateRange, isDated: boolean) {
  // Between two dated rows, only equality decides.
  const comparable = isDated ? reported.filter((units) => units.rowQuantity === null) : reported;
  const candidates: Candidate[] = [
    ...comparable.filter((units) => containsRange(period, units)),
    ...unreported,
    ...comparable.filter((units) => !containsRange(period, units)),
  ];
  return groupBy(
    candidates.map((candidate) => ({ ...candidate })),
    serializeProductKey,
  );
}

function claimUnits(row: ReportRow, maxUnits: number, candidates: readonly Candidate[], period: DateRange) {
  const description = describeReportedRow(row, period);
  const { from, to } = description.period;
  const links: ReportedSale[] = [];
  let recordedUnits = 0;

  for (const candidate of candidates) {
    if (recordedUnits === maxUnits) break;
    const parent = isReported(candidate) ? candidate : null;
    const unitCount = Math.min(candidate.availableUnits, maxUnits - recordedUnits);
    if (unitCount <= 0 || (parent && (parent.to < from || to < parent.from))) continue;
    candidate.availableUnits -= unitCount;
    recordedUnits += unitCount;

    // An undated report says nothing new about units that are already known to be in its period.
    if (parent && row.date === null && containsRange(period, parent)) continue;
    const overlap = parent && {
      from: parent.from > from ? parent.from : from,
      to: parent.to < to ? parent.to : to,
    };
    links.push({
      ...description,
      period: overlap ?? description.period,
      movement: { id: candidate.movementId },
      parentId: parent?.id ?? null,
      unitCount,
    });
  }
  return { recordedUnits, links };
}

/** A summary's sales are net of refunds, so recorded refunds cancel recorded sales before the comparison. */
function cancelRefundedUnits(
  candidatesByKey: Map<string, Candidate[]>,
  rows: readonly ReportRow[],
  period: DateRange,
) {
  const reportedKeys = new Set(rows.map(serializeProductKey));
  for (const row of new Map(rows.map((reportRow) => [reportRow.productId, reportRow])).values()) {
    const refundKey = serializeProductKey({ type: 'refund', productId: row.productId });
    if (reportedKeys.has(refundKey)) continue;
    const refundedUnits = sumBy(candidatesByKey.get(refundKey) ?? [], (units) => units.availableUnits);
    claimUnits(row, refundedUnits, candidatesByKey.get(serializeProductKey(row)) ?? [], period);
  }
}

/**
 * Finds the units of a report that are not in the books yet. A dated row that equals an imported one is a
 * duplicate. The other rows are compared, in units per product, with the recorded sales, unless
 * `ignoreRecordedSales` is set.
 */
export function reconcileSales(
  rows: readonly ReportRow[],
  recordedSales: RecordedSales,
  period: DateRange,
  ignoreRecordedSales: boolean,
): ReconciledRow[] {
  const isDated = rows.some((row) => row.date !== null);
  const countDuplicateUnits = createDuplicateCounter(isDated ? recordedSales.reported : []);
  const candidatesByKey = groupCandidates(
    ignoreRecordedSales ? { reported: [], unreported: [] } : recordedSales,
    period,
    isDated,
  );
  if (!isDated) cancelRefundedUnits(candidatesByKey, rows, period);

  return rows.map((reportRow) => {
    const openUnits = reportRow.quantity - countDuplicateUnits(reportRow);
    const candidates = candidatesByKey.get(serializeProductKey(reportRow)) ?? [];
    const { recordedUnits, links } = claimUnits(reportRow, openUnits, candidates, period);
    while (candidates[0] && candidates[0].availableUnits <= 0) candidates.shift();
    return { reportRow, recordedUnits, newUnits: openUnits - recordedUnits, links };
  });
}
