import { useToday } from '@/context/settings-context';
import { getShop } from '@/db/repos/shops';
import { listVisits, undoVisit } from '@/db/repos/visits/records';
import { saveVisit } from '@/db/repos/visits/save';
import { getVisitSheet } from '@/db/repos/visits/sheet';
import { listStockVariances, settleStockVariances } from '@/db/repos/visits/stock-variances';
import { getVisitSummary } from '@/db/repos/visits/summary';
import type { Id } from '@/lib/model';

import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';

/** It does not follow `visitDrafts`, which the screen itself writes on every keystroke. */
export function useVisitSheetQuery(shopId: Id) {
  const today = useToday();
  return useDatabaseQuery({
    key: ['visitSheet', shopId],
    tables: ['movements'],
    read: (executor) => getVisitSheet(executor, shopId, today),
  });
}

export function useVisitReviewQuery(shopId: Id) {
  const today = useToday();
  return useDatabaseQuery({
    key: ['visitReview', shopId],
    tables: [],
    read: (executor) => getVisitSheet(executor, shopId, today, { isDraftOnly: true }),
  });
}

export function useVisitSummaryQuery(id: Id) {
  return useDatabaseQuery({
    key: ['visitSummary', id],
    tables: ['shops', 'products', 'movements', 'payments', 'visits'],
    read: (executor) => getVisitSummary(executor, id),
  });
}

export function useVisitListQuery(shopId: Id) {
  return useDatabaseQuery({
    key: ['visits', shopId],
    tables: ['shops', 'visits'],
    read: async (executor) => ({
      shop: await getShop(executor, shopId),
      visits: await listVisits(executor, shopId),
    }),
  });
}

export function useStockVarianceListQuery(shopId: Id) {
  return useDatabaseQuery({
    key: ['stockVariances', shopId],
    tables: ['shops', 'products', 'shopPrices', 'movements', 'visits'],
    read: async (executor) => ({
      shop: await getShop(executor, shopId),
      variances: await listStockVariances(executor, shopId),
    }),
  });
}

export function useSaveVisitMutation() {
  return useDatabaseMutation({
    tables: ['movements', 'payments', 'visits', 'visitDrafts'],
    write: saveVisit,
  });
}

export function useUndoVisitMutation() {
  return useDatabaseMutation({ tables: ['movements', 'payments', 'visits'], write: undoVisit });
}

export function useSettleVariancesMutation() {
  return useDatabaseMutation({ tables: ['movements'], write: settleStockVariances });
}
