import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/form-footer';
import { RecordActions } from '@/components/forms/record-actions';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter } from '@/context/settings-context';
import type { EditableProduct } from '@/db/screens/products';
import { TRANSLATED_ERROR_TYPE, useErrorMessages } from '@/hooks/use-error-messages';
import { useFormActions } from '@/hooks/use-form-actions';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { useDeleteProductMutation, useSaveProductMutation } from '@/hooks/use-products';
import { DuplicateSkuError, InsufficientStockError } from '@/lib/errors';
import type { Formatter } from '@/lib/formatter';
import { DEFAULT_UNIT, type Product, type ProductInput } from '@/lib/model';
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

/** Returns the field that a rejected save belongs to, if any. */
function findErrorField(error: unknown): keyof ProductFormValues | null {
  if (error instanceof DuplicateSkuError) return 'sku';
  return error instanceof InsufficientStockError ? 'openingOnHand' : null;
}

/** Creates a product, or edits `edited`. */
export function ProductForm({ edited }: { edited?: EditableProduct }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const notifySaved = useNotifySaved();
  const { getErrorMessage } = useErrorMessages();
  const { mutateAsync: saveProduct } = useSaveProductMutation(edited?.product.id);
  const { mutateAsync: deleteProduct } = useDeleteProductMutation();
  const { control, handleSubmit, setError, subscribe, formState } = useForm({
    resolver: standardSchemaResolver(createProductFormSchema(formatter.numberFormat)),
    defaultValues: toFormValues(edited?.product, formatter),
  });
  const { submitForm, leaveForm, reportInvalidFields, isSaving, errorMessage } = useFormActions({
    hasChanges: formState.isDirty,
    subscribe,
  });

  function showErrorBesideField(error: unknown): void {
    const field = findErrorField(error);
    if (field === null) throw error;
    setError(field, { type: TRANSLATED_ERROR_TYPE, message: getErrorMessage(error) }, { shouldFocus: true });
    reportInvalidFields();
  }

  function saveForm(message: string, overrides?: Partial<ProductInput>) {
    const validateAndSave = handleSubmit(async (product) => {
      await saveProduct({ ...product, ...overrides });
      notifySaved(message);
      leaveForm();
    }, reportInvalidFields);
    return submitForm(() => validateAndSave().catch(showErrorBesideField));
  }

  function deleteRecord({ product }: EditableProduct) {
    return submitForm(async () => {
      await deleteProduct(product.id);
      notifySaved(t('products.deleted'));
      leaveForm(() => router.dismissTo('/products'));
    });
  }

  function getArchiveWarning({ unitCount }: EditableProduct): string | null {
    return unitCount === 0
      ? null
      : `${t('products.archiveWithStock', { count: unitCount })} ${t('common.record.staysInTotals')}`;
  }

  return (
    <Screen
      title={t(edited ? 'products.edit' : 'products.new')}
      leading="close"
      footer={
        <FormFooter
          label={t('products.save')}
          errorMessage={errorMessage}
          isSaving={isSaving}
          onSave={() => saveForm(t('products.saved'))}
        />
      }
    >
      <ScrollContent>
        <ProductFields control={control} isNew={!edited} />
        {edited && (
          <RecordActions
            name={edited.product.name}
            isArchived={edited.product.archived}
            hasHistory={edited.hasHistory}
            archiveWarning={getArchiveWarning(edited)}
            onSetArchived={(archived) =>
              saveForm(t(archived ? 'products.archived' : 'products.unarchived'), { archived })
            }
            onDelete={() => deleteRecord(edited)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
