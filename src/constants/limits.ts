export const MAX_NAME_LENGTH = 80;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;

/** Largest price, in minor units. */
export const MAX_PRICE = 99_999_999;
/** Largest payment or balance adjustment, in minor units. It settles many sales, so it exceeds MAX_PRICE. */
export const MAX_PAYMENT_AMOUNT = 999_999_999_999_999;
export const MAX_QUANTITY = 999_999;
export const MAX_CURRENCY_DECIMALS = 3;

export const BASIS_POINTS_PER_WHOLE = 10_000;
export const PERCENT_DECIMALS = 2;

/** Active records that the free plan holds. */
export const FREE_RECORD_LIMITS = { shops: 2, products: 30 } as const;

export const HISTORY_PAGE_SIZE = 50;
