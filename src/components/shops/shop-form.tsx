import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecordForm } from '@/components/forms/record-form';
import { useFormatter } from '@/context/settings-context';
import type { EditableShop } from '@/db/screens/shops';
import { useDeleteShopMutation, useSaveShopMutation } from '@/hooks/use-shops';
import type { Formatter } from '@/lib/formatter';
import type { Shop } from '@/lib/model';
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
  const { mutateAsync: saveShop } = useSaveShopMutation(edited?.shop.id);
  const { mutateAsync: deleteShop } = useDeleteShopMutation();
  const form = useForm({
    resolver: standardSchemaResolver(createShopFormSchema(formatter.numberFormat)),
    defaultValues: toFormValues(edited?.shop, formatter),
  });

  function getArchiveWarning({ unitCount, receivableBalance }: EditableShop): string | null {
    if (unitCount === 0 && receivableBalance <= 0) return null;
    const stock = unitCount > 0 && t('shops.archive.holdsStock', { count: unitCount });
    const debt =
      receivableBalance > 0 && t('shops.archive.owes', { amount: formatter.formatMoney(receivableBalance) });
    return joinParts([stock, debt, t('common.record.staysInTotals')], ' ');
  }

  return (
    <RecordForm
      table="shops"
      form={form}
      edited={
        edited && { ...edited.shop, hasHistory: edited.hasHistory, archiveWarning: getArchiveWarning(edited) }
      }
      saveRecord={saveShop}
      deleteRecord={deleteShop}
    >
      <ShopFields control={form.control} isNew={!edited} />
    </RecordForm>
  );
}
