import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/form-footer';
import { RecordActions } from '@/components/forms/record-actions';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter } from '@/context/settings-context';
import type { EditableShop } from '@/db/screens/shops';
import { useFormActions } from '@/hooks/use-form-actions';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { useDeleteShopMutation, useSaveShopMutation } from '@/hooks/use-shops';
import type { Formatter } from '@/lib/formatter';
import type { Shop, ShopInput } from '@/lib/model';
import { createShopFormSchema, type ShopFormValues } from '@/lib/schemas/shop';
import { joinParts } from '@/lib/text';

import { ShopFields } from './shop-fields';

function toFormValues(shop: Shop | undefined, formatter: Formatter): ShopFormValues {
  return {
    name: shop?.name ?? '',
    commissionBasisPoints: shop ? formatter.formatPercentInput(shop.commissionBasisPoints) : '',
    contactName: shop?.contactName ?? '',
    phone: shop?.phone ?? '',
    email: shop?.email ?? '',
    addressLine1: shop?.addressLine1 ?? '',
    addressLine2: shop?.addressLine2 ?? '',
    city: shop?.city ?? '',
    notes: shop?.notes ?? '',
    salesSource: shop?.salesSource ?? 'counts',
    archived: shop?.archived ?? false,
  };
}

/** Creates a shop, or edits `edited`. */
export function ShopForm({ edited }: { edited?: EditableShop }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const notifySaved = useNotifySaved();
  const { mutateAsync: saveShop } = useSaveShopMutation(edited?.shop.id);
  const { mutateAsync: deleteShop } = useDeleteShopMutation();
  const { control, handleSubmit, subscribe, formState } = useForm({
    resolver: standardSchemaResolver(createShopFormSchema(formatter.numberFormat)),
    defaultValues: toFormValues(edited?.shop, formatter),
  });
  const { submitForm, leaveForm, reportInvalidFields, isSaving, errorMessage } = useFormActions({
    hasChanges: formState.isDirty,
    subscribe,
  });

  function saveForm(message: string, overrides?: Partial<ShopInput>) {
    return submitForm(
      handleSubmit(async (shop) => {
        await saveShop({ ...shop, ...overrides });
        notifySaved(message);
        leaveForm();
      }, reportInvalidFields),
    );
  }

  function deleteRecord({ shop }: EditableShop) {
    return submitForm(async () => {
      await deleteShop(shop.id);
      notifySaved(t('shops.deleted'));
      leaveForm(() => router.dismissTo('/shops'));
    });
  }

  function getArchiveWarning({ unitCount, receivableBalance }: EditableShop): string | null {
    if (unitCount === 0 && receivableBalance <= 0) return null;
    const stock = unitCount > 0 && t('shops.archive.holdsStock', { count: unitCount });
    const debt =
      receivableBalance > 0 && t('shops.archive.owes', { amount: formatter.formatMoney(receivableBalance) });
    return joinParts([stock, debt, t('common.record.staysInTotals')], ' ');
  }

  return (
    <Screen
      title={t(edited ? 'shops.edit' : 'shops.new')}
      leading="close"
      footer={
        <FormFooter
          label={t('shops.save')}
          errorMessage={errorMessage}
          isSaving={isSaving}
          onSave={() => saveForm(t('shops.saved'))}
        />
      }
    >
      <ScrollContent>
        <ShopFields control={control} isNew={!edited} />
        {edited && (
          <RecordActions
            name={edited.shop.name}
            isArchived={edited.shop.archived}
            hasHistory={edited.hasHistory}
            archiveWarning={getArchiveWarning(edited)}
            onSetArchived={(archived) =>
              saveForm(t(archived ? 'shops.archived' : 'shops.unarchived'), { archived })
            }
            onDelete={() => deleteRecord(edited)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
