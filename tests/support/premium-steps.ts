import { act } from '@testing-library/react-native';

import { getSettings } from '@/db/repos/settings';

import { settleApp } from './interactions';
import { addShop } from './test-database';

export async function isPremiumCached(app) {
  return (await getSettings(app.database)).premiumActive;
}

export async function addShops(database, count) {
  for (let index = 1; index <= count; index += 1) await addShop(database, { name: `Shop ${index}` });
}

/** Sends the store's event for a change to `plan`. */
export async function emitPlan(app, plan) {
  app.services.billing.setPlan(plan);
  act(() => app.services.billing.emitStatus());
  await settleApp();
}
