import { tap, typeInto } from './interactions';
import { createTestApp } from './test-app';
import { addStockedShelf } from './test-database';

/** Returns an app whose shop 1, on 30% commission, holds 10 Fig candles at $100.00, with 10 more on hand. */
export async function createStockedApp({ shop = {}, ...appOptions } = {}) {
  const app = await createTestApp(appOptions);
  const shelf = await addStockedShelf(app.database, {
    quantity: 10,
    date: '2026-11-01',
    shop: { commissionBasisPoints: 3000, ...shop },
  });
  return { ...app, shelf };
}

export const typeCount = (text, product = 'Fig candle') => typeInto(`${product} on the shelf`, text);
export const typeRefill = (text, product = 'Fig candle') => typeInto(`${product} to refill`, text);

export async function reviewAndSaveVisit() {
  await tap('Review visit');
  await tap('Save visit');
}
