import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SALES_SOURCES, type ShopInput } from '@/lib/model';
import type { ShopFormValues } from '@/lib/schemas/shop';

interface ShopFieldsProps {
  control: Control<ShopFormValues, unknown, ShopInput>;
  isNew: boolean;
}

export function ShopFields({ control, isNew }: ShopFieldsProps) {
  const { t } = useTranslation();
  const { field: salesSource } = useController({ control, name: 'salesSource' });
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          kind="name"
          label={t('shops.fields.name')}
          autoFocus={isNew}
        />
        <FormTextField
          control={control}
          name="commissionBasisPoints"
          kind="decimal"
          label={t('shops.fields.commission')}
          hint={t(isNew ? 'shops.fields.commissionHint' : 'shops.fields.commissionEditHint')}
          placeholder="0"
          suffix="%"
        />
      </Card>
      <Section title={t('shops.sections.contact')}>
        <Card>
          <FormTextField
            control={control}
            name="contactName"
            kind="name"
            label={t('shops.fields.contactName')}
          />
          <FormTextField control={control} name="phone" kind="phone" label={t('shops.fields.phone')} />
          <FormTextField control={control} name="email" kind="email" label={t('shops.fields.email')} />
          <FormTextField
            control={control}
            name="addressLine1"
            kind="name"
            label={t('shops.fields.addressLine1')}
          />
          <FormTextField
            control={control}
            name="addressLine2"
            kind="name"
            label={t('shops.fields.addressLine2')}
          />
          <FormTextField control={control} name="city" kind="name" label={t('shops.fields.city')} />
          <FormTextField control={control} name="notes" kind="multiline" label={t('shops.fields.notes')} />
        </Card>
      </Section>
      <Section title={t('shops.sections.salesSource')}>
        <RowGroup>
          {SALES_SOURCES.map((value) => (
            <OptionRow
              key={value}
              option={{
                value,
                label: t(`shops.salesSource.${value}`),
                description: t(`shops.salesSourceHint.${value}`),
              }}
              isSelected={salesSource.value === value}
              onPress={() => salesSource.onChange(value)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
