import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useDatabase } from '@/context/database-context';
import { replaceVisitDraft } from '@/db/repos/visits/drafts';
import type { VisitEntry, VisitProduct, VisitSheet } from '@/lib/visits/model';
import { createVisitStore, type VisitStore } from '@/lib/visits/store';

import { useInvalidateQueries } from './use-database-query';

/** Creates the store of a visit and writes its draft after every change, so that a killed app loses nothing. */
export function useVisitStore(sheet: VisitSheet) {
  const database = useDatabase();
  const invalidateQueries = useInvalidateQueries();
  const [store] = useState(() => createVisitStore(sheet));
  const [hasDraftFailed, setHasDraftFailed] = useState(false);

  async function writeDraft(entries: readonly VisitEntry[]): Promise<void> {
    await database.transaction((transaction) => replaceVisitDraft(transaction, sheet.shop.id, entries));
    await invalidateQueries(['visitDrafts']);
  }

  const writeCurrentDraft = useEffectEvent(() => {
    writeDraft(store.listDraftEntries()).then(
      () => setHasDraftFailed(false),
      () => setHasDraftFailed(true),
    );
  });
  useEffect(() => store.subscribe(() => writeCurrentDraft()), [store]);

  return { store, writeDraft, hasDraftFailed };
}

export function useVisitRow(store: VisitStore, product: VisitProduct) {
  return useSyncExternalStore(store.subscribe, () => store.getRow(product));
}

/** Changes on every keystroke. */
export function useListedRows(store: VisitStore) {
  return useSyncExternalStore(store.subscribe, store.getListedRows);
}

/** Changes only when a product joins the sheet. */
export function useListedProducts(store: VisitStore) {
  return useSyncExternalStore(store.subscribe, store.getListedProducts);
}
