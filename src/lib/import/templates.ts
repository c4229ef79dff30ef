import type { TFunction } from 'i18next';

import type { Translations } from '@/locales';

import { BYTE_ORDER_MARK, formatCsvRows } from '../csv';
import type { ImportKind } from './answers';
import { type Field, FIELDS_BY_KIND } from './columns/fields';

type OwnField = Field & keyof Translations['columns'];

/** The columns of each kind's blank template. */
export const TEMPLATE_FIELDS: Record<ImportKind, readonly OwnField[]> = {
  shops: FIELDS_BY_KIND.shops,
  products: FIELDS_BY_KIND.products.filter((field) => field !== 'variant'),
  'opening-stock': FIELDS_BY_KIND['opening-stock'].filter((field) => field !== 'variant'),
  movements: FIELDS_BY_KIND.movements.filter(
    (field) => field !== 'variant' && field !== 'amount' && field !== 'discount',
  ),
  sales: ['date', 'product', 'sku', 'quantity', 'amount'],
};

export function formatTemplate(kind: ImportKind, t: TFunction): string {
  return BYTE_ORDER_MARK + formatCsvRows([TEMPLATE_FIELDS[kind].map((field) => t(`columns.${field}`))]);
}
