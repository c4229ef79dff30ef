import { FREE_RECORD_LIMITS } from '@/constants/limits';

/** The placeholders of the translations that state the free plan's limits. */
export const LIMIT_VALUES = {
  shopLimit: FREE_RECORD_LIMITS.shops,
  productLimit: FREE_RECORD_LIMITS.products,
};
