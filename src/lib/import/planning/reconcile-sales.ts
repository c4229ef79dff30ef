import { groupBy, sumBy } from '../../collections';
import type { DateRange, Id, MinorUnits } from '../../model';
import type { ProgressCallback } from '../../progress';
import { forEachInChunks } from '../chunks';
import type { ReportedSale } from '../plan';
import type { RecordedSales, ReportedUnits, RecordedUnits } from '../stored-records';
import type { ReportRow } from './report-rows';

/** A row's units that are neither recorded nor new are duplicates. */
export interface Reconciliation {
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

function overlapsRange(first: DateRange, second: DateRange): boolean {
  return first.from <= second.to && second.from <= first.to;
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

/** `period` is the report's. A dated row narrows it to its own day. */
export function createLink(
  row: ReportRow,
  period: DateRange,
  { movement, parentId, unitCount }: Pick<ReportedSale, 'movement' | 'parentId' | 'unitCount'>,
): ReportedSale {
  const { type, productId, date } = row;
  return {
    movement,
    parentId,
    type,
    productId,
    period: date === null ? period : { from: date, to: date },
    rowQuantity: date === null ? null : row.quantity,
    rowAmount: date === null ? null : row.amount,
    unitCount,
  };
}

/** Returns a function that claims, and counts, a dated row's units that were imported with an equal row. */
async function createDuplicateCounter(reported: readonly ReportedUnits[], onProgress: ProgressCallback) {
  const unitsByRowKey = new Map<string, number>();
  await forEachInChunks(reported, onProgress, (units) => {
    const key = serializeRowKey(units, units.from, units.rowQuantity, units.rowAmount);
    unitsByRowKey.set(key, (unitsByRowKey.get(key) ?? 0) + units.unitCount);
  });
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
  const [from, to] = [row.date ?? period.from, row.date ?? period.to];
  const links: ReportedSale[] = [];
  let recordedUnits = 0;

  for (const candidate of candidates) {
    if (recordedUnits === maxUnits) break;
    const parent = isReported(candidate) ? candidate : null;
    const unitCount = Math.min(candidate.availableUnits, maxUnits - recordedUnits);
    if (unitCount <= 0 || (parent && !overlapsRange(parent, { from, to }))) continue;
    candidate.availableUnits -= unitCount;
    recordedUnits += unitCount;

    // An undated report says nothing new about units that are already known to be in its period.
    if (parent && row.date === null && containsRange(period, parent)) continue;
    const overlap = parent && {
      from: parent.from > from ? parent.from : from,
      to: parent.to < to ? parent.to : to,
    };
    const movement = { id: candidate.movementId };
    links.push(createLink(row, overlap ?? period, { movement, parentId: parent?.id ?? null, unitCount }));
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
 * Returns a function that finds the units of each of `rows`, in order, that are not recorded yet. A
 * dated row that equals an imported one is a duplicate. The other rows are compared, in units per
 * product, with the recorded sales, unless `ignoreRecordedSales` is set.
 */
export async function createReconciler(
  rows: readonly ReportRow[],
  recordedSales: RecordedSales,
  period: DateRange,
  ignoreRecordedSales: boolean,
  onProgress: ProgressCallback,
): Promise<(row: ReportRow) => Reconciliation> {
  const isDated = rows.some((row) => row.date !== null);
  const countDuplicateUnits = await createDuplicateCounter(isDated ? recordedSales.reported : [], onProgress);
  const candidatesByKey = groupCandidates(
    ignoreRecordedSales ? { reported: [], unreported: [] } : recordedSales,
    period,
    isDated,
  );
  if (!isDated) cancelRefundedUnits(candidatesByKey, rows, period);

  return (row) => {
    const openUnits = row.quantity - countDuplicateUnits(row);
    const candidates = candidatesByKey.get(serializeProductKey(row)) ?? [];
    const { recordedUnits, links } = claimUnits(row, openUnits, candidates, period);
    while (candidates[0] && candidates[0].availableUnits <= 0) candidates.shift();
    return { recordedUnits, newUnits: openUnits - recordedUnits, links };
  };
}
