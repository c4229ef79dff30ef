import { router } from 'expo-router';

import { FREE_RECORD_LIMITS } from '@/constants/limits';
import { useDatabase } from '@/context/database-context';
import { countActiveRecords, type LimitedTable } from '@/db/repos/free-limits';

import { useActionRunner } from './use-action-runner';
import { usePremium } from './use-premium';

/** Returns a function that opens the form for a new shop or product, by way of the Paywall at the free limit. */
export function useOpenNewRecord(table: LimitedTable): () => void {
  const database = useDatabase();
  const { requirePremium } = usePremium();
  const { runAction } = useActionRunner();
  return () =>
    runAction(async () => {
      const isWithinLimit = (await countActiveRecords(database, table)) < FREE_RECORD_LIMITS[table];
      if (isWithinLimit || (await requirePremium(table))) router.navigate(`/${table}/new`);
    });
}
