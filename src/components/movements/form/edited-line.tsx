import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/context/settings-context';
import { hasUnitPrice, type Id, type Movement } from '@/lib/model';

import { excludeArchived, toProductOption } from '../catalog-options';
import { createEditValues, type MovementFormApi } from './form-values';
import { getDefaultPrices, type LineContext } from './line-context';
import { MovementLine } from './movement-line';

interface EditedLineProps extends Pick<MovementFormApi, 'control' | 'setValue'> {
  movement: Movement;
  context: LineContext;
}

/** The one line of a stored movement, with the snapshots that the seller may correct. */
export function EditedLine({ control, setValue, movement, context }: EditedLineProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field: productId } = useController({ control, name: 'lines.0.productId' });
  const product = context.productsById.get(productId.value);
  const defaults = getDefaultPrices(context, productId.value);

  function changeProduct(id: Id): void {
    if (id === productId.value) return;
    // Another product starts from its own price and cost. The stored one gets its snapshots back.
    const stored = id === movement.productId ? createEditValues(movement, formatter) : null;
    productId.onChange(id);
    setValue('lines.0.unitPrice', stored?.lines[0]?.unitPrice ?? null);
    setValue('unitCost', stored?.unitCost ?? null);
  }

  return (
    <>
      <Select
        label={t('movements.filters.productId')}
        isLabelHidden
        icon="cube-outline"
        options={excludeArchived([...context.productsById.values()], movement.productId).map(toProductOption)}
        value={productId.value}
        onChange={changeProduct}
      />
      <RowGroup>
        {product && (
          <MovementLine
            control={control}
            index={0}
            product={product}
            context={context}
            checksAvailability={false}
          />
        )}
      </RowGroup>
      <Section title={t('movements.form.snapshots')}>
        <Card>
          <Columns>
            <FormAmountField
              control={control}
              name="unitCost"
              label={t('movements.form.unitCost')}
              nullText={formatter.formatAmountInput(defaults.unitCost)}
            />
            {hasUnitPrice(context.type) && (
              <FormTextField
                control={control}
                name="commissionBasisPoints"
                kind="decimal"
                label={t('shops.fields.commission')}
                suffix="%"
                nullText={formatter.formatPercentInput(defaults.commissionBasisPoints)}
              />
            )}
          </Columns>
          <Text variant="caption" color="secondaryText">
            {t('movements.form.snapshotsHint')}
          </Text>
        </Card>
      </Section>
    </>
  );
}
