import type { IsoTimestamp } from './model';
import type { PremiumPlan, Settings } from './settings';

export const PREMIUM_REASONS = ['shops', 'products', 'reports', 'export', 'backup', 'upgrade'] as const;
/** What the seller was doing when the Paywall opened. */
export type PremiumReason = (typeof PREMIUM_REASONS)[number];

/** The store's answer. `expiresAt` is null when the store gives no expiry, as Google Play does not. */
export interface PremiumStatus {
  active: boolean;
  plan: PremiumPlan | null;
  expiresAt: IsoTimestamp | null;
}

export const INACTIVE_STATUS: PremiumStatus = { active: false, plan: null, expiresAt: null };

export type CachedPremiumStatus = Pick<
  Settings,
  'premiumActive' | 'premiumPlan' | 'premiumExpiresAt' | 'premiumCheckedAt'
>;

type CachedExpiry = Pick<Settings, 'premiumActive' | 'premiumExpiresAt'>;

/** `grace` is the time after expiry during which the cached status is still trusted. */
export type Entitlement = 'free' | 'active' | 'grace' | 'lapsed';

const DAY_MS = 24 * 60 * 60 * 1000;
const GRACE_PERIOD_MS = 3 * DAY_MS;
const UNDATED_STATUS_LIFETIME_MS = 30 * DAY_MS;

export function getGracePeriodEnd(expiresAt: IsoTimestamp): Date {
  return new Date(Date.parse(expiresAt) + GRACE_PERIOD_MS);
}

export function getEntitlement({ premiumActive, premiumExpiresAt }: CachedExpiry, now: Date): Entitlement {
  if (premiumExpiresAt === null) return 'free';
  if (!premiumActive || now > getGracePeriodEnd(premiumExpiresAt)) return 'lapsed';
  return now > new Date(premiumExpiresAt) ? 'grace' : 'active';
}

export function hasPremium(settings: CachedExpiry, now: Date): boolean {
  const entitlement = getEntitlement(settings, now);
  return entitlement === 'active' || entitlement === 'grace';
}

/** Returns the settings that record `status`. An inactive status keeps the last plan and expiry. */
export function toCachedStatus(status: PremiumStatus, now: Date): Partial<CachedPremiumStatus> {
  const premiumCheckedAt = now.toISOString();
  if (!status.active) return { premiumActive: false, premiumCheckedAt };

  // While it retries a failed renewal, the App Store reports an active status with a past expiry.
  const expiresAtMs =
    status.expiresAt === null
      ? now.getTime() + UNDATED_STATUS_LIFETIME_MS
      : Math.max(Date.parse(status.expiresAt), now.getTime());
  return {
    premiumActive: true,
    premiumPlan: status.plan,
    premiumExpiresAt: new Date(expiresAtMs).toISOString(),
    premiumCheckedAt,
  };
}
