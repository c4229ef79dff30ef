import { memoize } from '../../memoize';
import type { ProgressCallback } from '../../progress';
import { forEachInChunks } from '../chunks';
import { type ColumnMapping, type Field, NUMBER_FIELDS } from '../columns/fields';
import { type Cell, isFilledCell } from '../files/sheet';
import { toDateText } from './dates';
import type { TableRow } from './table-rows';

/** The distinct values of each date and number field. Dates have no time of day, so they are few. */
export type FieldValues = ReadonlyMap<Field, ReadonlySet<Cell>>;

export async function collectFieldValues(
  rows: readonly TableRow[],
  mapping: ColumnMapping,
  onProgress: ProgressCallback,
): Promise<FieldValues> {
  const fieldValues = new Map(['date' as const, ...NUMBER_FIELDS].map((field) => [field, new Set<Cell>()]));
  const columns = [...fieldValues].flatMap(([field, values]) =>
    (mapping[field] ?? []).map((index) => ({ field, values, index })),
  );
  const getDateText = memoize(toDateText);
  await forEachInChunks(rows, onProgress, ({ cells }) => {
    for (const { field, values, index } of columns) {
      const cell = cells[index];
      if (isFilledCell(cell)) values.add(field === 'date' ? getDateText(cell) : cell);
    }
  });
  return fieldValues;
}
