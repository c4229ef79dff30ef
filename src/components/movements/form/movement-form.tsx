import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter } from '@/context/settings-context';
import type { MovementEntry } from '@/db/repos/movement-history';
import type { Catalog } from '@/db/screens/movement-form';
import { useMovementDeletion } from '@/hooks/use-movement-deletion';
import { useFormActions } from '@/hooks/use-form-actions';
import { useLineLimitsQuery } from '@/hooks/use-movements';
import { useSaveMovements } from '@/hooks/use-save-movements';
import { indexBy } from '@/lib/collections';
import { type Id, requiresShop } from '@/lib/model';
import {
  createMovementFormSchema,
  type MovementFormOutput,
  type MovementFormValues,
} from '@/lib/schemas/movement-form';

import { excludeArchived } from '../catalog-options';
import { EditedLine } from './edited-line';
import type { MovementControl } from './form-values';
import { HeaderFields } from './header-fields';
import type { LineContext } from './line-context';
import { MovementTotal } from './movement-total';
import { NewLines } from './new-lines';

function useLineContext(control: MovementControl, catalog: Catalog): LineContext {
  const type = useWatch({ control, name: 'type' });
  const shopId = useWatch({ control, name: 'shopId' });
  const shop = requiresShop(type) ? catalog.shops.find(({ id }) => id === shopId) : undefined;
  const { data: limits } = useLineLimitsQuery(type, shop?.id ?? null);
  const awaitsShop = requiresShop(type) && type !== 'restock' && shop === undefined;
  return {
    type,
    shop,
    productsById: indexBy(catalog.products, ({ id }) => id),
    limits: awaitsShop ? undefined : limits,
  };
}

interface MovementFormProps {
  catalog: Catalog;
  initialValues: MovementFormValues;
  edited?: MovementEntry;
}

/** Records a batch of movements, or edits `edited`. */
export function MovementForm({ catalog, initialValues, edited }: MovementFormProps) {
  const { t } = useTranslation();
  const { numberFormat } = useFormatter();
  const saveMovements = useSaveMovements(edited?.id);
  const { confirmDeletion, deleteMovement } = useMovementDeletion();
  const { control, handleSubmit, setValue, subscribe, formState } = useForm<
    MovementFormValues,
    unknown,
    MovementFormOutput
  >({
    defaultValues: initialValues,
    resolver: (values, ...options) =>
      standardSchemaResolver(createMovementFormSchema(values.type, numberFormat))(values, ...options),
  });
  const context = useLineContext(control, catalog);
  const { submitForm, leaveForm, reportInvalidFields, isSaving, errorMessage } = useFormActions({
    hasChanges: formState.isDirty,
    subscribe,
  });

  function saveForm() {
    return submitForm(
      handleSubmit(async (values) => {
        if (await saveMovements(values)) leaveForm();
      }, reportInvalidFields),
    );
  }

  async function deleteRecord(movement: MovementEntry) {
    if (!(await confirmDeletion(movement))) return;
    await submitForm(async () => {
      await deleteMovement(movement);
      leaveForm();
    });
  }

  // Another shop starts from its own commission. The stored one gets its snapshot back.
  function resetCommission(shopId: Id): void {
    setValue(
      'commissionBasisPoints',
      shopId === initialValues.shopId ? initialValues.commissionBasisPoints : null,
    );
  }

  const saveButton = { label: t(`movements.save.${context.type}`), isLoading: isSaving, onPress: saveForm };
  return (
    <Screen
      title={t(edited ? 'movements.edit' : 'movements.record')}
      leading="close"
      footer={
        <>
          {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
          <MovementTotal control={control} context={context} button={saveButton} />
        </>
      }
    >
      <ScrollContent>
        <HeaderFields
          control={control}
          shops={excludeArchived(catalog.shops, edited?.shopId)}
          onShopChange={resetCommission}
        />
        {edited ? (
          <EditedLine control={control} setValue={setValue} movement={edited} context={context} />
        ) : (
          <NewLines control={control} context={context} />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t('common.note')}
          isLabelHidden
          placeholder={t('common.note')}
          isLast
        />
        {edited && (
          <Button
            label={t('common.delete')}
            icon="trash-outline"
            variant="dangerSecondary"
            onPress={() => deleteRecord(edited)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
