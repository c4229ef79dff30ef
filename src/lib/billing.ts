import type { PremiumStatus } from './entitlement';
import type { PremiumPlan } from './settings';

export interface Offer {
  id: string;
  title: string;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  period: PremiumPlan;
}

export interface PurchaseResult extends PremiumStatus {
  /** The store is waiting for a payment or an approval. A status event reports the outcome. */
  pending: boolean;
}

export interface LegalUrls {
  terms: string;
  privacy: string;
}

/** Every asynchronous method rejects with a BillingError. */
export interface BillingService {
  /** False when statuses have no expiry. The cached expiry is then not a renewal date. */
  readonly reportsExpiry: boolean;
  /** The pages that the stores require beside an offer. Null when the build sells nothing. */
  readonly legalUrls: LegalUrls | null;
  getOffers(): Promise<Offer[]>;
  purchase(packageId: string): Promise<PurchaseResult>;
  /** May ask the seller to sign in to the store, so it runs only on request. */
  restore(): Promise<PremiumStatus>;
  getStatus(): Promise<PremiumStatus>;
  /** Reports renewals, refunds and completed pending purchases. Returns a function that unsubscribes. */
  addStatusListener(listener: (status: PremiumStatus) => void): () => void;
  /** Returns the store's page for changing or cancelling the subscription. */
  getManagementUrl(plan: PremiumPlan | null): string;
}
