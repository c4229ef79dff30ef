import type { ImportProfile } from '../answers';
import type { ColumnMapping, Field } from './fields';

/**
 * Returns the profile's mapping, or null if `headerKeys` lack one of its columns. A field that the seller
 * left unmapped stays so only until the file gains a column, since that column may hold the field.
 */
export function resolveProfileColumns(
  profile: ImportProfile | null,
  headerKeys: string[],
): ColumnMapping | null {
  if (!profile) return null;
  const { ignored = [], ...keysByField } = profile.headerKeys;
  const knownKeys = [...ignored, ...Object.values(keysByField).flat()];
  const hasNewColumn = headerKeys.some((key) => !knownKeys.includes(key));
  const entries = Object.entries(keysByField)
    .filter(([, keys]) => keys.length > 0 || !hasNewColumn)
    .map(([field, keys]) => [field, keys.map((key) => headerKeys.indexOf(key))] as const);
  const isResolved = entries.every(([, indexes]) => !indexes.includes(-1));
  return isResolved && entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Returns the mapping by header key, or an empty one if a mapped column has no header of its own. */
export function toProfileHeaderKeys(
  mapping: ColumnMapping,
  headerKeys: string[],
): ImportProfile['headerKeys'] {
  const entries = Object.entries(mapping) as [Field, readonly number[]][];
  const mappedIndexes = Object.values(mapping).flat();
  const hasOwnHeader = (index: number) =>
    headerKeys[index] !== '' && headerKeys.filter((key) => key === headerKeys[index]).length === 1;
  if (!mappedIndexes.every(hasOwnHeader)) return {};
  return {
    ...Object.fromEntries(
      entries.map(([field, indexes]) => [field, indexes.map((index) => headerKeys[index] ?? '')]),
    ),
    ignored: headerKeys.filter((_, index) => !mappedIndexes.includes(index)),
  };
}
