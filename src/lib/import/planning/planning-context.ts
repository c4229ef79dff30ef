import { ValidationError } from '../../errors';
import type { FieldValues } from '../cells/field-values';
import { InvalidRowError, type RowReader } from '../cells/row-reader';
import type { TableRow } from '../cells/table-rows';
import { forEachInChunks } from '../chunks';
import { type Field, FIELDS_BY_KIND } from '../columns/fields';
import type { TableLayout } from '../columns/layout';
import type {
  CellFormat,
  ImportQuestion,
  ImportRequest,
  NoticeType,
  SkippedRow,
  SkipReason,
  UnmatchedItem,
} from '../plan';
import type { StoredRecords } from '../stored-records';
import type { PlanningProgress } from './planning-progress';

/** The input of every kind's planner, and the lists to which it appends. */
export interface PlanningContext extends ImportRequest {
  records: StoredRecords;
  layout: TableLayout;
  cellFormat: CellFormat;
  rows: readonly TableRow[];
  fieldValues: FieldValues;
  reader: RowReader;
  progress: PlanningProgress;
  questions: ImportQuestion[];
  skippedRows: SkippedRow[];
  unmatchedItems: UnmatchedItem[];
  notices: Map<NoticeType, number[]>;
}

/** The import fields of the record fields that have another name. */
const FIELDS_BY_RECORD_FIELD: Record<string, Field> = {
  contactName: 'contact',
  addressLine1: 'address1',
  addressLine2: 'address2',
  commissionBasisPoints: 'commission',
  shopId: 'shop',
};

/** Returns null, so that a row's reader can return the call. */
export function skipRow(
  context: PlanningContext,
  { rowNumber }: { rowNumber: number },
  reason: SkipReason,
): null {
  context.skippedRows.push({ rowNumber, reason });
  return null;
}

export function rejectRow(
  context: PlanningContext,
  { rowNumber }: { rowNumber: number },
  error: InvalidRowError,
): void {
  context.skippedRows.push({ rowNumber, reason: 'invalid', problem: error.problem });
}

export function addNotice(context: PlanningContext, type: NoticeType, rowNumber: number): void {
  const rowNumbers = context.notices.get(type);
  if (rowNumbers) rowNumbers.push(rowNumber);
  else context.notices.set(type, [rowNumber]);
}

function toInvalidRowError(context: PlanningContext, row: TableRow, error: unknown): InvalidRowError {
  if (error instanceof InvalidRowError) return error;
  if (!(error instanceof ValidationError)) throw error;
  const fieldName = FIELDS_BY_RECORD_FIELD[error.field] ?? error.field;
  const field = FIELDS_BY_KIND[context.kind].find((candidate) => candidate === fieldName) ?? 'amount';
  return context.reader.createError(row, field, error.code);
}

/** Reads every data row. `readRow` returns null for a row that it skipped, and throws for an invalid one. */
export async function readRows<Entry>(
  context: PlanningContext,
  readRow: (row: TableRow) => Entry | null,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  await forEachInChunks(context.rows, context.progress.readRows, (row) => {
    try {
      const entry = readRow(row);
      if (entry !== null) entries.push(entry);
    } catch (error) {
      rejectRow(context, row, toInvalidRowError(context, row, error));
    }
  });
  return entries;
}
