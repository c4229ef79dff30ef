import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/form-footer';
import { Screen } from '@/components/ui/screen';
import { useFormatter } from '@/context/settings-context';
import { useInvalidateQueries } from '@/hooks/use-database-query';
import { useFormActions } from '@/hooks/use-form-actions';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { useSaveVisitMutation } from '@/hooks/use-visits';
import { indexBy } from '@/lib/collections';
import { VisitError } from '@/lib/errors';
import {
  createVisitPaymentFormSchema,
  type VisitPayment,
  type VisitPaymentFormValues,
} from '@/lib/schemas/visit-payment';
import { calculateVisitLine } from '@/lib/visits/lines';
import { isEmptyEntry, type VisitLine, type VisitSheet } from '@/lib/visits/model';
import { calculateVisitTotals } from '@/lib/visits/totals';

import { VisitLineList } from './visit-line-list';
import { VisitPaymentFields } from './visit-payment-fields';
import { VisitTotalsCard } from './visit-totals-card';

function calculateDraftLines({ shop, products, draftEntries }: VisitSheet): VisitLine[] {
  const entries = indexBy(draftEntries, (entry) => entry.productId);
  return products.flatMap((product) => {
    const entry = entries.get(product.productId);
    return entry && !isEmptyEntry(entry) ? [calculateVisitLine(shop, product, entry)] : [];
  });
}

export function VisitReview({ sheet }: { sheet: VisitSheet }) {
  const { t } = useTranslation();
  const { numberFormat } = useFormatter();
  const notifySaved = useNotifySaved();
  const invalidateQueries = useInvalidateQueries();
  const saveVisit = useSaveVisitMutation();
  const { shop, draftEntries } = sheet;
  const lines = calculateDraftLines(sheet);
  const totals = calculateVisitTotals(lines, sheet.previousRevenues);
  const offers = { visit: totals.sellerShare, full: sheet.receivableBalance + totals.sellerShare };
  const { control, handleSubmit, subscribe } = useForm<VisitPaymentFormValues, unknown, VisitPayment>({
    resolver: standardSchemaResolver(createVisitPaymentFormSchema(numberFormat, offers)),
    defaultValues: { choice: 'none', amount: '' },
  });
  const { submitForm, leaveForm, reportInvalidFields, errorMessage, isSaving } = useFormActions({
    subscribe,
  });

  async function reloadStaleSheet(error: unknown): Promise<never> {
    if (error instanceof VisitError) await invalidateQueries(['movements']);
    throw error;
  }

  async function saveAndOpenSummary({ paymentAmount }: VisitPayment): Promise<void> {
    const visitId = await saveVisit
      .mutateAsync({ shopId: shop.id, entries: draftEntries, paymentAmount })
      .catch(reloadStaleSheet);
    notifySaved(t('visits.saved'));
    leaveForm(() => {
      // The summary replaces both the review and the count sheet under it.
      router.dismissTo(`/shops/${shop.id}/visit`);
      router.replace(`/visits/${visitId}`);
    });
  }

  return (
    <Screen
      leading="back"
      title={t('visits.review.title')}
      subtitle={shop.name}
      footer={
        <FormFooter
          label={t('visits.review.save')}
          errorMessage={errorMessage}
          isSaving={isSaving}
          onSave={() => submitForm(handleSubmit(saveAndOpenSummary, reportInvalidFields))}
        />
      }
    >
      <VisitLineList
        hasInputs
        lines={lines}
        salesSource={shop.salesSource}
        header={
          <>
            <VisitTotalsCard totals={totals} salesSource={shop.salesSource} />
            <VisitPaymentFields control={control} offers={offers} />
          </>
        }
      />
    </Screen>
  );
}
