import { BASIS_POINTS_PER_WHOLE } from '@/constants/limits';

import type { MinorUnits } from '../../model';
import type { RowReader } from '../cells/row-reader';
import type { TableRow } from '../cells/table-rows';
import { prorateLineTotal } from './amounts';

/** Returns `lineTotal`, which is unsigned, less the row's discount: an amount or a percentage. */
export function subtractDiscount(reader: RowReader, row: TableRow, lineTotal: MinorUnits): MinorUnits {
  const discount = reader.isMarkedAsRate(row, 'discount')
    ? prorateLineTotal(lineTotal, reader.readDiscountRate(row), BASIS_POINTS_PER_WHOLE)
    : Math.abs(reader.readNumber(row, 'discount') ?? 0);
  if (discount > lineTotal) throw reader.createError(row, 'discount', 'priceOutOfRange');
  return lineTotal - discount;
}
