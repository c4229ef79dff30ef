import type { ImportKind } from '../answers';
import type { Field } from './fields';

/** What differs from an ordinary sheet in one vendor's export. */
export interface VendorFormat {
  vendor: string;
  kind: ImportKind;
  /** Headers that together identify the export. */
  signature: readonly string[];
  /** Replaces the general aliases. Every listed header is mapped, and a final `*` matches any ending. */
  columns: Partial<Record<Field, readonly string[]>>;
  /** Rows that share this column's value are variants of one product, whose name is given once. */
  groupHeader?: string;
  /** Variant names that mean "no variant". */
  defaultVariants?: readonly string[];
  /** Quantities are written like `1.000`, so their separator is never a thousands separator. */
  hasDecimalQuantities?: boolean;
  /** A row nets sales and refunds, so a quantity and an amount of opposite signs fit neither. */
  hasNetRows?: boolean;
}

export const VENDOR_FORMATS: readonly VendorFormat[] = [
  {
    vendor: 'Square',
    kind: 'sales',
    signature: ['Item', 'Qty', 'Price Point Name'],
    columns: { variant: ['Price Point Name'], shop: ['Location'] },
    defaultVariants: ['Regular', 'Regular Price'],
  },
  {
    vendor: 'Square',
    kind: 'sales',
    signature: ['Item Name', 'Item Variation', 'Items Sold'],
    columns: { variant: ['Item Variation'] },
    defaultVariants: ['Regular', 'Regular Price'],
    hasNetRows: true,
  },
  {
    vendor: 'Square',
    kind: 'products',
    signature: ['Item Name', 'Variation Name'],
    columns: {
      sellPrice: ['Price', 'Price *'],
      costPrice: ['Default Unit Cost'],
      openingOnHand: ['Current Quantity *'],
      lowStockThreshold: ['Stock Alert Count *'],
    },
    defaultVariants: ['Regular', 'Regular Price'],
  },
  {
    vendor: 'Shopify',
    kind: 'products',
    signature: ['Handle', 'Title', 'Variant Price'],
    columns: {
      variant: ['Option1 Value', 'Option2 Value', 'Option3 Value'],
      sku: ['Variant SKU'],
      sellPrice: ['Variant Price'],
      openingOnHand: ['Variant Inventory Qty'],
    },
    groupHeader: 'Handle',
    defaultVariants: ['Default Title'],
  },
  {
    vendor: 'Shopify',
    kind: 'sales',
    signature: ['Product title', 'Net items sold'],
    columns: { variant: ['Product variant title'], sku: ['Product variant SKU'] },
    defaultVariants: ['Default Title'],
    hasNetRows: true,
  },
  {
    vendor: 'Loyverse',
    kind: 'sales',
    signature: ['Receipt number', 'Receipt type', 'Item'],
    columns: {},
    hasDecimalQuantities: true,
  },
  {
    vendor: 'Loyverse',
    kind: 'products',
    signature: ['Handle', 'Name', 'Option 1 value'],
    columns: {
      variant: ['Option 1 value', 'Option 2 value', 'Option 3 value'],
      sellPrice: ['Price', 'Price [*', 'Default price'],
      openingOnHand: ['In stock', 'In stock [*'],
      lowStockThreshold: ['Low stock', 'Low stock [*'],
    },
    groupHeader: 'Handle',
    hasDecimalQuantities: true,
  },
];
