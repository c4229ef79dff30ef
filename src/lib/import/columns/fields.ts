import type { ImportKind } from '../answers';

/** The fields that each kind of import reads, in the order that the screen lists them. */
export const FIELDS_BY_KIND = {
  shops: [
    'name',
    'contact',
    'phone',
    'email',
    'address1',
    'address2',
    'city',
    'commission',
    'notes',
    'archived',
  ],
  products: [
    'name',
    'variant',
    'sku',
    'unit',
    'costPrice',
    'sellPrice',
    'openingOnHand',
    'lowStockThreshold',
    'notes',
    'archived',
  ],
  'opening-stock': ['shop', 'product', 'variant', 'sku', 'quantity'],
  movements: [
    'date',
    'type',
    'shop',
    'product',
    'variant',
    'sku',
    'quantity',
    'unitPrice',
    'amount',
    'discount',
    'unitCost',
    'commission',
    'note',
  ],
  sales: [
    'product',
    'variant',
    'sku',
    'quantity',
    'refundedQuantity',
    'amount',
    'discount',
    'date',
    'type',
    'status',
    'shop',
  ],
} as const satisfies Record<ImportKind, readonly string[]>;

export type Field = (typeof FIELDS_BY_KIND)[ImportKind][number];

/**
 * Column indexes by field. Several columns are joined for `variant`, summed for `openingOnHand`, and
 * otherwise tried in order until one has a value.
 */
export type ColumnMapping = Partial<Record<Field, readonly number[]>>;

/** A requirement is met by any one of its fields. */
const REQUIRED_FIELDS: Record<ImportKind, readonly (readonly [Field, ...Field[]])[]> = {
  shops: [['name']],
  products: [['name'], ['sellPrice']],
  'opening-stock': [['product', 'sku'], ['quantity']],
  movements: [['date'], ['type'], ['product', 'sku'], ['quantity']],
  sales: [['product', 'sku'], ['quantity']],
};

export const QUANTITY_FIELDS: readonly Field[] = [
  'openingOnHand',
  'lowStockThreshold',
  'quantity',
  'refundedQuantity',
];

export const NUMBER_FIELDS: readonly Field[] = [
  'commission',
  'costPrice',
  'sellPrice',
  ...QUANTITY_FIELDS,
  'unitPrice',
  'unitCost',
  'amount',
  'discount',
];

export function isMapped(mapping: ColumnMapping, field: Field): boolean {
  return (mapping[field]?.length ?? 0) > 0;
}

export function listMissingFields(kind: ImportKind, mapping: ColumnMapping): Field[] {
  return REQUIRED_FIELDS[kind]
    .filter((fields) => !fields.some((field) => isMapped(mapping, field)))
    .map(([field]) => field);
}
