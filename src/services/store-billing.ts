import type { BillingService, Offer, PurchaseResult } from '@/lib/billing';
import { INACTIVE_STATUS, type PremiumStatus } from '@/lib/entitlement';
import { BillingError } from '@/lib/errors';
import type { PremiumPlan } from '@/lib/settings';

import type { StoreBillingModule, StoreOffer, StorePurchase } from '../../modules/store-billing';
import type { StoreConfig } from './release-config';

type StoreBilling = Omit<BillingService, 'reportsExpiry' | 'legalUrls' | 'getManagementUrl'>;

const PLANS: readonly PremiumPlan[] = ['yearly', 'monthly'];

// The PLAY_ numbers are values of BillingClient.BillingResponseCode.
const REASONS_BY_CODE: Record<string, BillingError['reason']> = {
  'PLAY_-2': 'unavailable', // FEATURE_NOT_SUPPORTED
  'PLAY_-1': 'network', // SERVICE_DISCONNECTED
  PLAY_1: 'cancelled', // USER_CANCELED
  PLAY_2: 'network', // SERVICE_UNAVAILABLE
  PLAY_3: 'declined', // BILLING_UNAVAILABLE
  PLAY_4: 'unavailable', // ITEM_UNAVAILABLE
  PLAY_7: 'alreadyOwned', // ITEM_ALREADY_OWNED
  PLAY_12: 'network', // NETWORK_ERROR
  STOREKIT_userCancelled: 'cancelled',
  STOREKIT_networkError: 'network',
  STOREKIT_notAvailableInStorefront: 'unavailable',
  STOREKIT_productUnavailable: 'unavailable',
  STOREKIT_purchaseNotAllowed: 'declined',
};

function throwBillingError(error: { code?: string }): never {
  throw new BillingError(REASONS_BY_CODE[error.code ?? ''] ?? 'storeFailed', {}, { cause: error });
}

/** Makes every billing decision. `store` only forwards calls to StoreKit or Google Play. */
export function createStoreBilling(store: StoreBillingModule, config: StoreConfig): StoreBilling {
  const productIds = PLANS.map((plan) => config.productIds[plan]);

  async function listBaseOffers(): Promise<StoreOffer[]> {
    const offers = await store.queryOffers(productIds).catch(throwBillingError);
    return offers.filter((offer) => offer.isBasePlan);
  }

  /** Also acknowledges what is paid for, since Google Play refunds it after three days otherwise. */
  async function loadPurchases(): Promise<StorePurchase[]> {
    const allPurchases = await store.queryPurchases(config.playPublicKey).catch(throwBillingError);
    const purchases = allPurchases.filter(({ productId }) => productIds.includes(productId));
    const unacknowledged = purchases.filter(
      ({ isVerified, isAcknowledged, state }) => isVerified && !isAcknowledged && state !== 'pending',
    );
    // A failed acknowledgement must not withhold Premium. The next query repeats it.
    await Promise.allSettled(unacknowledged.map(({ token }) => store.acknowledgePurchase(token)));
    return purchases;
  }

  function toStatus(purchases: readonly StorePurchase[]): PremiumStatus {
    const paidPurchases = purchases.filter(({ state }) => state === 'purchased');
    for (const plan of PLANS) {
      const purchase = paidPurchases.find(
        ({ productId, isVerified }) => isVerified && productId === config.productIds[plan],
      );
      if (!purchase) continue;
      const expiresAt = purchase.expiresAtMs ? new Date(purchase.expiresAtMs).toISOString() : null;
      return { active: true, plan, expiresAt };
    }
    // A failed verification is an error, so it neither grants Premium nor revokes it.
    if (paidPurchases.length > 0) throw new BillingError('unverified');
    return INACTIVE_STATUS;
  }

  async function getStatus(): Promise<PremiumStatus> {
    return toStatus(await loadPurchases());
  }

  async function getOffers(): Promise<Offer[]> {
    const storeOffers = await listBaseOffers();
    const offers = PLANS.flatMap((period) => {
      const offer = storeOffers.find(({ productId }) => productId === config.productIds[period]);
      return offer ? [{ id: offer.productId, title: offer.title, price: offer.price, period }] : [];
    });
    if (offers.length === 0) throw new BillingError('unavailable');
    return offers;
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    const offer = (await listBaseOffers()).find((baseOffer) => baseOffer.productId === productId);
    if (!offer) throw new BillingError('unavailable');
    // Without this, Google Play would bill both plans.
    const replaced = (await loadPurchases()).find(
      (owned) => owned.state === 'purchased' && owned.productId !== productId,
    );
    const outcome = await store
      .launchPurchase({
        productId,
        offerToken: offer.offerToken ?? null,
        replacedPurchase: replaced ? { token: replaced.token, productId: replaced.productId } : null,
      })
      .catch(throwBillingError);

    const status = await getStatus();
    // A completed purchase that the store does not list yet arrives with a later status.
    return { ...status, pending: outcome === 'pending' || !status.active };
  }

  return {
    getOffers,
    purchase,
    getStatus,
    async restore() {
      await store.syncPurchases().catch(throwBillingError);
      return getStatus();
    },
    addStatusListener(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => {
        // After a failure, the refresh at the next foreground reads the same change.
        getStatus().then(listener, () => undefined);
      });
      return () => subscription.remove();
    },
  };
}
