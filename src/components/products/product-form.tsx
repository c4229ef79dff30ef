import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecordForm } from '@/components/forms/record-form';
import { useFormatter } from '@/context/settings-context';
import type { EditableProduct } from '@/db/screens/products';
import { useDeleteProductMutation, useSaveProductMutation } from '@/hooks/use-products';
import { DuplicateSkuError, InsufficientStockError } from '@/lib/errors';
import type { Formatter } from '@/lib/formatter';
import { DEFAULT_UNIT, type Product } from '@/lib/model';
import { createProductFormSchema, type ProductFormValues } from '@/lib/schemas/product';

import { ProductFields } from './product-fields';

function toFormValues(product: Product | undefined, { formatAmountInput }: Formatter): ProductFormValues {
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    unit: product && product.unit !== DEFAULT_UNIT ? product.unit : '',
    costPrice: product ? formatAmountInput(product.costPrice) : '',
    sellPrice: product ? formatAmountInput(product.sellPrice) : '',
    openingOnHand: String(product?.openingOnHand ?? ''),
    lowStockThreshold: String(product?.lowStockThreshold ?? ''),
    notes: product?.notes ?? '',
    archived: product?.archived ?? false,
  };
}

function findErrorField(error: unknown): keyof ProductFormValues | null {
  if (error instanceof DuplicateSkuError) return 'sku';
  return error instanceof InsufficientStockError ? 'openingOnHand' : null;
}

/** Creates a product, or edits `edited`. */
export function ProductForm({ edited }: { edited?: EditableProduct }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { mutateAsync: saveProduct } = useSaveProductMutation(edited?.product.id);
  const { mutateAsync: deleteProduct } = useDeleteProductMutation();
  const form = useForm({
    resolver: standardSchemaResolver(createProductFormSchema(formatter.numberFormat)),
    defaultValues: toFormValues(edited?.product, formatter),
  });

  function getArchiveWarning({ unitCount }: EditableProduct): string | null {
    if (unitCount === 0) return null;
    return `${t('products.archiveWithStock', { count: unitCount })} ${t('common.record.staysInTotals')}`;
  }

  return (
    <RecordForm
      table="products"
      form={form}
      edited={
        edited && {
          ...edited.product,
          hasHistory: edited.hasHistory,
          archiveWarning: getArchiveWarning(edited),
        }
      }
      saveRecord={saveProduct}
      deleteRecord={deleteProduct}
      findErrorField={findErrorField}
    >
      <ProductFields control={form.control} isNew={!edited} />
    </RecordForm>
  );
}
