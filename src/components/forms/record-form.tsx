import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TRANSLATED_ERROR_TYPE, useErrorMessages } from '@/hooks/use-error-messages';
import { useFormActions } from '@/hooks/use-form-actions';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import type { Id } from '@/lib/model';

import { FormFooter } from './form-footer';
import { type EditedRecord, RecordActions } from './record-actions';

interface RecordFormProps<Values extends FieldValues, Input> extends PropsWithChildren {
  /** Also the name of the record's translation group and of its tab. */
  table: 'shops' | 'products';
  form: UseFormReturn<Values, unknown, Input>;
  /** Absent for a new record. */
  edited?: EditedRecord;
  saveRecord(input: Input): Promise<unknown>;
  deleteRecord(id: Id): Promise<unknown>;
  /** Returns the field that a rejected save belongs to, if any. */
  findErrorField?(error: unknown): FieldPath<Values> | null;
}

/** The screen around a shop's or a product's fields: it saves, archives and deletes. */
export function RecordForm<Values extends FieldValues, Input extends { archived: boolean }>(
  props: RecordFormProps<Values, Input>,
) {
  const { table, form, edited, saveRecord, deleteRecord, findErrorField, children } = props;
  const { t } = useTranslation();
  const notifySaved = useNotifySaved();
  const { getErrorMessage } = useErrorMessages();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, leaveForm, reportInvalidFields, isSaving, errorMessage } = useFormActions({
    hasChanges: isDirty,
    subscribe: form.subscribe,
  });

  function showErrorBesideField(error: unknown): void {
    const field = findErrorField?.(error);
    if (!field) throw error;
    form.setError(
      field,
      { type: TRANSLATED_ERROR_TYPE, message: getErrorMessage(error) },
      { shouldFocus: true },
    );
    reportInvalidFields();
  }

  function saveAndLeave(message: string, overrides?: { archived: boolean }) {
    const validateAndSave = form.handleSubmit(async (input) => {
      await saveRecord({ ...input, ...overrides });
      notifySaved(message);
      leaveForm();
    }, reportInvalidFields);
    return submitForm(() => validateAndSave().catch(showErrorBesideField));
  }

  function deleteAndLeave(id: Id) {
    return submitForm(async () => {
      await deleteRecord(id);
      notifySaved(t(`${table}.deleted`));
      leaveForm(() => router.dismissTo(`/${table}`));
    });
  }

  return (
    <Screen
      title={t(edited ? `${table}.edit` : `${table}.new`)}
      leading="close"
      footer={
        <FormFooter
          label={t(`${table}.save`)}
          errorMessage={errorMessage}
          isSaving={isSaving}
          onSave={() => saveAndLeave(t(`${table}.saved`))}
        />
      }
    >
      <ScrollContent>
        {children}
        {edited && (
          <RecordActions
            record={edited}
            onSetArchived={(archived) =>
              saveAndLeave(t(archived ? `${table}.archived` : `${table}.unarchived`), { archived })
            }
            onDelete={() => deleteAndLeave(edited.id)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
