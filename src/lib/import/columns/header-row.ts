import { findMaxBy } from '../../collections';
import type { ImportKind, ImportProfile } from '../answers';
import { type Cell, isFilledCell, type Sheet } from '../files/sheet';
import { HEADER_SEARCH_ROWS } from '../limits';
import { toHeaderKey } from './header-key';
import { resolveProfileColumns } from './profile-columns';
import { recognizeColumns } from './recognize-columns';

/** Returns the number of recognized columns. A row with none scores below 1, by its number of text cells. */
function scoreHeaderRow(kind: ImportKind, row: readonly Cell[], profile: ImportProfile | null): number {
  const headerKeys = row.map(toHeaderKey);
  const { mapping, ambiguousFields } = recognizeColumns(kind, headerKeys);
  const fieldCount =
    Object.keys({ ...mapping, ...resolveProfileColumns(profile, headerKeys) }).length +
    ambiguousFields.length;
  if (fieldCount > 0) return fieldCount;
  const textCellCount = row.filter((cell) => isFilledCell(cell) && !/\d/.test(String(cell))).length;
  return row.some(isFilledCell) ? textCellCount / (textCellCount + 1) : -1;
}

export function findHeaderRow(kind: ImportKind, { rows }: Sheet, profile: ImportProfile | null) {
  const firstIndex = rows.findIndex((row) => row.some(isFilledCell));
  const candidates = rows
    .slice(firstIndex, firstIndex + HEADER_SEARCH_ROWS)
    .map((row, offset) => ({ index: firstIndex + offset, score: scoreHeaderRow(kind, row, profile) }));
  return findMaxBy(candidates, ({ score }) => score) ?? { index: 0, score: 0 };
}
