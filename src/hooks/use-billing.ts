import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { getSettings } from '@/db/repos/settings';
import type { PurchaseResult } from '@/lib/billing';
import { type PremiumStatus, toCachedStatus } from '@/lib/entitlement';
import { BillingError } from '@/lib/errors';
import type { ConnectivityService } from '@/services/connectivity';

import { useUpdateSettingsMutation } from './use-database-mutation';

/** Offline, a store may answer from an outdated cache instead of failing. */
async function assertOnline(connectivity: ConnectivityService): Promise<void> {
  if (!(await connectivity.isOnline())) throw new BillingError('network');
}

function ignoreCancellation(error: unknown): null {
  if (error instanceof BillingError && error.reason === 'cancelled') return null;
  throw error;
}

export function useOffersQuery() {
  const { billing, connectivity } = useServices();
  return useQuery({
    queryKey: ['offers'],
    queryFn: async () => {
      await assertOnline(connectivity);
      return billing.getOffers();
    },
  });
}

/** Each request caches the store's answer. One that rejects leaves the cached status as it is. */
export function useBilling() {
  const { billing, clock, connectivity } = useServices();
  const database = useDatabase();
  const { mutateAsync: saveSettings } = useUpdateSettingsMutation();

  function saveStatus(status: PremiumStatus): Promise<void> {
    return saveSettings(toCachedStatus(status, clock.now()));
  }

  async function refreshStatus(): Promise<void> {
    await assertOnline(connectivity);
    const { premiumCheckedAt } = await getSettings(database);
    const status = await billing.getStatus();
    // A purchase can complete while this query is in flight, and the older answer must not undo it.
    const isOutdated = (await getSettings(database)).premiumCheckedAt !== premiumCheckedAt;
    if (!isOutdated) await saveStatus(status);
  }

  /** Resolves to null when the seller cancels the store's sign-in. */
  async function restorePurchases(): Promise<PremiumStatus | null> {
    await assertOnline(connectivity);
    const status = await billing.restore().catch(ignoreCancellation);
    if (status) await saveStatus(status);
    return status;
  }

  /** Resolves to null when the seller cancels the payment. */
  async function purchaseOffer(offerId: string): Promise<PurchaseResult | null> {
    await assertOnline(connectivity);
    const result = await billing.purchase(offerId).catch(ignoreCancellation);
    if (result?.active) await saveStatus(result);
    return result;
  }

  return { saveStatus, refreshStatus, restorePurchases, purchaseOffer };
}
