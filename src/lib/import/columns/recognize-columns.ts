import type { ImportKind } from '../answers';
import { type ColumnMapping, type Field, FIELDS_BY_KIND } from './fields';
import { listHeaderAliases, toAliasKey } from './header-aliases';
import { toHeaderKey } from './header-key';
import { hasConflictingUnit } from './header-meanings';
import { VENDOR_FORMATS, type VendorFormat } from './vendor-formats';

export interface RecognizedColumns {
  mapping: ColumnMapping;
  format: VendorFormat | null;
  /** Fields that several columns name equally well. They are left unmapped. */
  ambiguousFields: Field[];
}

function findIndexes(headerKeys: readonly string[], isMatch: (headerKey: string) => boolean): number[] {
  return headerKeys.flatMap((headerKey, index) => (isMatch(headerKey) ? [index] : []));
}

function findVendorColumns(headerKeys: readonly string[], patterns: readonly string[]): number[] {
  const indexes = patterns.flatMap((pattern) => {
    const patternKey = toHeaderKey(pattern);
    const isPrefix = pattern.endsWith('*');
    return findIndexes(headerKeys, (key) => (isPrefix ? key.startsWith(patternKey) : key === patternKey));
  });
  return [...new Set(indexes)];
}

/** Returns the columns under the best alias of `field` that the file has. */
export function findAliasedColumns(kind: ImportKind, field: Field, headerKeys: readonly string[]): number[] {
  const unitlessKeys = headerKeys.map((key) => (hasConflictingUnit(field, key) ? '' : toAliasKey(key)));
  for (const alias of listHeaderAliases(kind, field)) {
    const keys = headerKeys.includes(alias) ? headerKeys : unitlessKeys;
    if (keys.includes(alias)) return findIndexes(keys, (key) => key === alias);
  }
  return [];
}

export function getMappedHeaderKey(
  headerKeys: readonly string[],
  mapping: ColumnMapping,
  field: Field,
): string {
  return headerKeys[mapping[field]?.[0] ?? -1] ?? '';
}

export function recognizeColumns(kind: ImportKind, headerKeys: readonly string[]): RecognizedColumns {
  const format =
    VENDOR_FORMATS.find(
      (candidate) =>
        candidate.kind === kind &&
        candidate.signature.every((header) => headerKeys.includes(toHeaderKey(header))),
    ) ?? null;

  const mapping: ColumnMapping = {};
  const ambiguousFields: Field[] = [];
  const unmappedKeys = [...headerKeys];
  for (const field of FIELDS_BY_KIND[kind]) {
    const patterns = format?.columns[field];
    const indexes = patterns
      ? findVendorColumns(headerKeys, patterns)
      : findAliasedColumns(kind, field, unmappedKeys);
    for (const index of indexes) unmappedKeys[index] = '';
    if (!patterns && indexes.length > 1) ambiguousFields.push(field);
    else if (indexes.length > 0) mapping[field] = indexes;
  }
  return { mapping, format, ambiguousFields };
}
