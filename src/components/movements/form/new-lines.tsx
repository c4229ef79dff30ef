import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useErrorMessages } from '@/hooks/use-error-messages';
import { useOpenNewRecord } from '@/hooks/use-open-new-record';
import type { Id } from '@/lib/model';

import { createLine, type MovementControl } from './form-values';
import type { LineContext } from './line-context';
import { MovementLine } from './movement-line';
import { ProductPicker } from './product-picker';

function MissingLinesError({ control }: { control: MovementControl }) {
  const { getFieldMessage } = useErrorMessages();
  const { errors } = useFormState({ control, name: 'lines' });
  return <FieldError message={getFieldMessage(errors.lines?.root ?? errors.lines)} />;
}

/** The product lines of a new save, and the way to add more. */
export function NewLines({ control, context }: { control: MovementControl; context: LineContext }) {
  const { t } = useTranslation();
  const openNewProduct = useOpenNewRecord('products');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const direction = useWatch({ control, name: 'direction' });
  const checksAvailability = context.type !== 'adjust' || direction === 'remove';
  const hasProducts = [...context.productsById.values()].some((product) => !product.archived);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function addLines(productIds: Id[]): void {
    setIsPickerOpen(false);
    append(productIds.map(createLine), { shouldFocus: false });
  }

  return (
    <Section title={t('common.tabs.products')}>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map((field, index) => {
            const product = context.productsById.get(field.productId);
            return (
              product && (
                <MovementLine
                  key={field.id}
                  control={control}
                  index={index}
                  product={product}
                  context={context}
                  checksAvailability={checksAvailability}
                  onRemove={remove}
                />
              )
            );
          })}
        </RowGroup>
      )}
      <Button
        label={t(hasProducts ? 'movements.form.addProducts' : 'products.add')}
        icon="add"
        variant="secondary"
        onPress={hasProducts ? openPicker : openNewProduct}
      />
      {fields.length === 0 && <MissingLinesError control={control} />}
      {isPickerOpen && (
        <ProductPicker
          context={context}
          excludedIds={fields.map((field) => field.productId)}
          onClose={addLines}
        />
      )}
    </Section>
  );
}
