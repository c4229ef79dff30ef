import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SheetContent } from '@/components/ui/sheet-content';
import { useFormatter } from '@/context/settings-context';
import { useVisitRow } from '@/hooks/use-visit-store';
import { createEntryOptionsFormSchema } from '@/lib/schemas/visit';
import { calculateSurplus } from '@/lib/visits/lines';
import { SURPLUS_REASONS, type VisitProduct } from '@/lib/visits/model';
import type { VisitStore } from '@/lib/visits/store';

interface EntryOptionsSheetProps {
  store: VisitStore;
  product: VisitProduct;
  onClose(): void;
}

/** A row's menu: the reason for a surplus, returned and lost units, and a price for this visit. */
export function EntryOptionsSheet({ store, product, onClose }: EntryOptionsSheetProps) {
  const { t } = useTranslation();
  const { numberFormat, formatAmountInput, formatMoney } = useFormatter();
  const { entry } = useVisitRow(store, product);
  const [surplusReason, setSurplusReason] = useState(entry.surplusReason);
  const surplus = calculateSurplus(product, entry);
  const hasPrice = store.sheet.shop.salesSource === 'counts';
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(createEntryOptionsFormSchema(numberFormat)),
    defaultValues: {
      returnedQuantity: String(entry.returnedQuantity || ''),
      lostQuantity: String(entry.lostQuantity || ''),
      unitPrice: formatAmountInput(entry.unitPrice ?? product.sellPrice),
    },
  });

  const applyAndClose = handleSubmit((values) => {
    const unitPrice = values.unitPrice === product.sellPrice ? null : values.unitPrice;
    store.updateRow(product, (row) => ({
      ...row,
      entry: { ...row.entry, ...values, unitPrice, surplusReason },
    }));
    onClose();
  });

  // Closing the sheet in any way keeps what was typed, like the cells behind it.
  return (
    <Sheet
      title={product.name}
      onClose={applyAndClose}
      footer={<Button label={t('common.done')} onPress={applyAndClose} />}
    >
      <SheetContent>
        {surplus > 0 && (
          <Section title={t('visits.surplus.title', { surplus })}>
            <RowGroup>
              {SURPLUS_REASONS.map((reason) => (
                <OptionRow
                  key={reason}
                  option={{
                    value: reason,
                    label: t(`visits.surplus.${reason}.label`),
                    description: t(`visits.surplus.${reason}.description`),
                  }}
                  isSelected={reason === surplusReason}
                  onPress={() => setSurplusReason(reason)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Columns>
          <FormTextField
            control={control}
            name="returnedQuantity"
            kind="integer"
            placeholder="0"
            label={t('visits.options.returned')}
            hint={t('visits.options.returnedHint')}
          />
          <FormTextField
            control={control}
            name="lostQuantity"
            isLast={!hasPrice}
            kind="integer"
            placeholder="0"
            label={t('visits.options.lost')}
            hint={t('visits.options.lostHint')}
          />
        </Columns>
        {hasPrice && (
          <FormAmountField
            control={control}
            name="unitPrice"
            isLast
            label={t('visits.options.price')}
            hint={t('visits.options.priceHint', { price: formatMoney(product.sellPrice) })}
          />
        )}
      </SheetContent>
    </Sheet>
  );
}
