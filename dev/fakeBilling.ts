import dayjs from 'dayjs';

import type { BillingService, Offer } from '@/lib/billing';
import { INACTIVE_STATUS, type PremiumStatus } from '@/lib/entitlement';
import { BillingError } from '@/lib/errors';
import type { PremiumPlan } from '@/lib/settings';

/** `declined`, `cancelled` and `pending` affect purchases only. The other modes affect every call. */
export const FAKE_BILLING_MODES = [
  'normal',
  'slow',
  'unreachable',
  'unavailable',
  'declined',
  'cancelled',
  'pending',
] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export const SLOW_BILLING_DELAY_MS = 3000;

const OFFERS: Offer[] = [
  { id: 'premium_yearly', title: 'Premium Yearly', price: '$29.99', period: 'yearly' },
  { id: 'premium_monthly', title: 'Premium Monthly', price: '$3.99', period: 'monthly' },
];

export interface FakeBilling extends BillingService {
  getMode(): FakeBillingMode;
  setMode(mode: FakeBillingMode): void;
  /** Changes what the store answers. The app learns of it at its next query. */
  setStatus(status: PremiumStatus): void;
  /** Like `setStatus`, with one period of `plan` that starts now, or with no subscription for null. */
  setPlan(plan: PremiumPlan | null): void;
  /** Sends the current status to listeners, as a store does after a renewal, refund or approval. */
  emitStatus(): void;
}

export function createFakeBilling(clock: { now(): Date }): FakeBilling {
  const listeners = new Set<(status: PremiumStatus) => void>();
  let mode: FakeBillingMode = 'normal';
  let storedStatus = INACTIVE_STATUS;

  function readStatus(): PremiumStatus {
    const isExpired = storedStatus.expiresAt !== null && new Date(storedStatus.expiresAt) < clock.now();
    return isExpired ? INACTIVE_STATUS : storedStatus;
  }

  function setPlan(plan: PremiumPlan | null): void {
    const expiry = dayjs(clock.now()).add(1, plan === 'yearly' ? 'year' : 'month');
    storedStatus = plan === null ? INACTIVE_STATUS : { active: true, plan, expiresAt: expiry.toISOString() };
  }

  async function simulateRequest(): Promise<void> {
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_BILLING_DELAY_MS));
    if (mode === 'unreachable') throw new BillingError('network');
    if (mode === 'unavailable') throw new BillingError('unavailable');
  }

  async function getStatus(): Promise<PremiumStatus> {
    await simulateRequest();
    return readStatus();
  }

  return {
    reportsExpiry: true,
    legalUrls: { terms: 'https://tallyshelf.example/terms', privacy: 'https://tallyshelf.example/privacy' },
    getStatus,
    restore: getStatus,
    async getOffers() {
      await simulateRequest();
      return OFFERS;
    },
    async purchase(packageId) {
      await simulateRequest();
      const offer = OFFERS.find(({ id }) => id === packageId);
      if (!offer) throw new BillingError('unavailable');
      if (mode === 'declined' || mode === 'cancelled') throw new BillingError(mode);
      if (mode !== 'pending') setPlan(offer.period);
      return { ...readStatus(), pending: mode === 'pending' };
    },
    addStatusListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getManagementUrl: () => 'https://store.example/subscriptions',
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    setStatus(status) {
      storedStatus = status;
    },
    setPlan,
    emitStatus: () => listeners.forEach((listener) => listener(readStatus())),
  };
}
