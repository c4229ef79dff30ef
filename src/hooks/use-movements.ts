import { deleteBatch } from '@/db/repos/movement-changes';
import {
  countMovements,
  getMovement,
  getMovementPage,
  type MovementFilter,
} from '@/db/repos/movement-history';
import { deleteMovement, recordMovements, updateMovement } from '@/db/repos/movements';
import { getCatalog, getLineLimits } from '@/db/screens/movement-form';
import type { Id, MovementType } from '@/lib/model';

import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery, useHistoryQuery } from './use-database-query';

export function useMovementHistoryQuery(filter: MovementFilter) {
  return useHistoryQuery({
    key: ['movements', 'history', filter],
    tables: ['movements', 'shops', 'products'],
    readPage: (executor, cursor) => getMovementPage(executor, filter, cursor),
  });
}

export function useMovementCountQuery(filter: MovementFilter) {
  return useDatabaseQuery({
    key: ['movements', 'count', filter],
    tables: ['movements'],
    keepsPreviousResult: true,
    read: (executor) => countMovements(executor, filter),
  });
}

export function useEditableMovementQuery(id: Id) {
  return useDatabaseQuery({
    key: ['movements', 'editable', id],
    tables: [],
    read: (executor) => getMovement(executor, id),
  });
}

/** The form has its own key, so that it never starts from the outdated copy of a hidden Movements tab. */
export function useCatalogQuery(consumer: 'form' | 'filters') {
  return useDatabaseQuery({ key: ['catalog', consumer], tables: ['shops', 'products'], read: getCatalog });
}

export function useLineLimitsQuery(type: MovementType, shopId: Id | null) {
  return useDatabaseQuery({
    key: ['movements', 'lineLimits', type, shopId],
    // Not `movements`: the form leaves right after its own save, so a refetch would only flash a false shortage.
    tables: ['products'],
    read: (executor) => getLineLimits(executor, type, shopId),
  });
}

export function useRecordMovementsMutation() {
  return useDatabaseMutation({ tables: ['movements'], write: recordMovements });
}

export function useUpdateMovementMutation() {
  return useDatabaseMutation({ tables: ['movements'], write: updateMovement });
}

export function useDeleteMovementMutation() {
  return useDatabaseMutation({ tables: ['movements'], write: deleteMovement });
}

export function useUndoMovementsMutation() {
  return useDatabaseMutation({ tables: ['movements'], write: deleteBatch });
}
