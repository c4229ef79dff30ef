import type { ImportAnswers, ImportKind } from '../answers';
import type { ColumnMapping } from './fields';
import { inferAmountType, isCommissionOrTaxHeader, isNetAmountHeader } from './header-meanings';
import { findAliasedColumns, getMappedHeaderKey } from './recognize-columns';

/**
 * Chooses among a sheet's several amount columns. A sheet calculates from left to right, so its revenue
 * comes after a discount column, and before a commission or tax column.
 */
export function chooseAmountColumn(
  kind: ImportKind,
  headerKeys: readonly string[],
  mapping: ColumnMapping,
  answeredType: ImportAnswers['amountType'],
): readonly number[] | undefined {
  function findColumn(isEligible: (headerKey: string, index: number) => boolean) {
    const eligibleKeys = headerKeys.map((key, index) => (isEligible(key, index) ? key : ''));
    const indexes = findAliasedColumns(kind, 'amount', eligibleKeys);
    return indexes.length === 1 ? indexes : undefined;
  }

  const isNet = isNetAmountHeader(getMappedHeaderKey(headerKeys, mapping, 'amount'));
  const discountIndex = isNet ? -1 : (mapping.discount?.[0] ?? -1);
  const deductionIndex = headerKeys.findIndex(isCommissionOrTaxHeader);
  const isBeforeDeduction = (index: number) => deductionIndex === -1 || index < deductionIndex;
  const isLineTotal = (key: string) => inferAmountType(key) === 'line-total';

  return (
    findColumn((key) => !isLineTotal(key) && inferAmountType(key) === answeredType) ??
    findColumn((key, index) => isLineTotal(key) && index > discountIndex && isBeforeDeduction(index)) ??
    findColumn((key, index) => (isLineTotal(key) || isNet) && isBeforeDeduction(index)) ??
    mapping.amount
  );
}
