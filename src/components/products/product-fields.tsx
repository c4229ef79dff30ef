import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/context/settings-context';
import type { ProductInput } from '@/lib/model';
import type { ProductFormValues } from '@/lib/schemas/product';
import { createTypedAmountField } from '@/lib/schemas/typed-fields';

type ProductControl = Control<ProductFormValues, unknown, ProductInput>;

/** Shows the margin as the prices are typed. A price below cost is a warning and still saves. */
function MarginPreview({ control }: { control: ProductControl }) {
  const { t } = useTranslation();
  const { numberFormat, formatMoney } = useFormatter();
  const typedPrices = useWatch({ control, name: ['costPrice', 'sellPrice'] });
  const [costPrice, sellPrice] = typedPrices.map(
    (text) => createTypedAmountField(numberFormat).safeParse(text).data,
  );

  if (costPrice === undefined || sellPrice === undefined) return null;
  if (sellPrice < costPrice) return <Notice kind="warning" message={t('products.belowCost')} />;
  return (
    <Text variant="caption" color="secondaryText">
      {t('products.marginPreview', { amount: formatMoney(sellPrice - costPrice) })}
    </Text>
  );
}

export function ProductFields({ control, isNew }: { control: ProductControl; isNew: boolean }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  return (
    <>
      <Card>
        <FormTextField control={control} name="name" label={t('products.fields.name')} autoFocus={isNew} />
        <Columns>
          <FormTextField control={control} name="sku" kind="code" label={t('products.fields.sku')} />
          <FormTextField
            control={control}
            name="unit"
            kind="code"
            label={t('products.fields.unit')}
            placeholder={t('common.defaultUnit', { count: 2 })}
          />
        </Columns>
      </Card>
      <Section title={t('products.sections.price')}>
        <Card>
          <Columns>
            <FormAmountField
              control={control}
              name="costPrice"
              label={t('products.fields.costPrice')}
              placeholder={formatAmountInput(0)}
            />
            <FormAmountField control={control} name="sellPrice" label={t('products.fields.sellPrice')} />
          </Columns>
          <MarginPreview control={control} />
        </Card>
      </Section>
      <Section title={t('products.sections.stock')}>
        <Card>
          <FormTextField
            control={control}
            name="openingOnHand"
            kind="integer"
            label={t('products.fields.openingOnHand')}
            hint={t(isNew ? 'products.fields.openingOnHandHint' : 'products.fields.openingOnHandEditHint')}
            placeholder="0"
          />
          <FormTextField
            control={control}
            name="lowStockThreshold"
            kind="integer"
            label={t('products.fields.lowStockThreshold')}
            hint={t('products.fields.lowStockThresholdHint')}
            placeholder="0"
          />
          <FormTextField control={control} name="notes" kind="multiline" label={t('products.fields.notes')} />
        </Card>
      </Section>
    </>
  );
}
