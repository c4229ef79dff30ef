import fc from 'fast-check';

import { getAlertOverview } from '@/db/repos/alerts';
import { replaceVisitDraft } from '@/db/repos/visits/drafts';
import { addDays } from '@/lib/dates';
import { createEmptyEntry } from '@/lib/visits/model';

import {
  addMovements,
  addProduct,
  addShop,
  addStockedShelf,
  openTestDatabase,
  TODAY,
} from '../support/test-database';
import { addPayment, addVisit, getVisitProduct } from '../support/visits';

let database;
let shelf;

async function resetDatabase(shop = {}) {
  database = await openTestDatabase();
  shelf = await addStockedShelf(database, {
    date: '2025-01-01',
    shop: { commissionBasisPoints: 3000, ...shop },
  });
}

beforeEach(() => resetDatabase());

const getOverview = (overrides) =>
  getAlertOverview(database, { today: TODAY, isPremium: false, ...overrides });
const listAlerts = async (overrides) => (await getOverview(overrides)).alerts;
const addSale = (daysAgo, overrides) =>
  addMovements(database, {
    type: 'sale',
    ...shelf,
    quantity: 1,
    date: addDays(TODAY, -daysAgo),
    ...overrides,
  });
const addShopPayment = (amount, overrides) =>
  addPayment(database, { shopId: shelf.shopId, amount, ...overrides });

describe('the oldest unpaid sale', () => {
  it('is the first one that the payments do not cover', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(400), { minLength: 1, maxLength: 12 }),
        fc.integer({ min: 1, max: 84000 }),
        async (ages, paidAmount) => {
          await resetDatabase();
          for (const daysAgo of ages) await addSale(daysAgo);
          await addShopPayment(paidAmount);
          const expectedAge = [...ages].sort((first, second) => second - first)[
            Math.floor(paidAmount / 7000)
          ];
          expect((await getOverview()).oldestUnpaidDate).toBe(
            expectedAge === undefined ? null : addDays(TODAY, -expectedAge),
          );
        },
      ),
      { numRuns: 40 },
    ));

  it('is not a sale whose rounded share was paid', async () => {
    await addSale(60, { unitPrice: 645 });
    await addShopPayment(451);
    await addSale(2, { unitPrice: 645 });
    expect((await getOverview()).oldestUnpaidDate).toBe('2027-01-26');
  });

  it('is a sale with one minor unit left to pay', async () => {
    await addSale(60);
    await addSale(2);
    await addShopPayment(6999);
    expect((await getOverview()).oldestUnpaidDate).toBe('2026-11-29');
  });

  it.each([
    [0, '2025-12-24'],
    [1, '2026-01-03'],
    [2, '2026-10-20'],
  ])('is found for a shop with no payments and %i refunds', async (refundCount, expectedDate) => {
    for (const daysAgo of [400, 390, 100, 5]) await addSale(daysAgo);
    for (let index = 0; index < refundCount; index += 1) await addSale(1, { type: 'refund' });
    expect((await getOverview()).oldestUnpaidDate).toBe(expectedDate);
  });

  it('can be an opening balance', async () => {
    await addShopPayment(500, { kind: 'adjustment', note: 'Opening balance', date: '2026-03-01' });
    await addSale(2);
    expect((await getOverview()).oldestUnpaidDate).toBe('2026-03-01');
  });
});

it("does not let one shop's credit hide another shop's debt", async () => {
  await addSale(0);
  await addShopPayment(9000, { shopId: await addShop(database, { name: 'Shop B' }) });
  expect((await getOverview()).receivableTotal).toBe(7000);
});

it('does not report a sale that is unpaid for exactly 30 days', async () => {
  await addSale(30);
  expect(await listAlerts()).toEqual([]);
});

it('reports a sale that is unpaid for 31 days', async () => {
  await addSale(31);
  expect(await listAlerts()).toMatchObject([{ kind: 'overdueBalance', balance: 7000, unpaidDayCount: 31 }]);
});

it('reports active products at or below their threshold', async () => {
  await addProduct(database, { name: 'At threshold', openingOnHand: 5, lowStockThreshold: 5 });
  await addProduct(database, { name: 'Above threshold', openingOnHand: 6, lowStockThreshold: 5 });
  await addProduct(database, { name: 'Archived', openingOnHand: 0, archived: true });
  expect(await listAlerts()).toEqual([{ kind: 'lowStock', productNames: ['At threshold'] }]);
});

it('reports a shelf that a recent sale emptied', async () => {
  await addSale(3, { quantity: 12 });
  expect(await listAlerts()).toMatchObject([{ kind: 'soldOut', productNames: ['Fig candle'] }]);
});

it('does not report a shelf that a return emptied', async () => {
  await addVisit(database, shelf, { countedQuantity: 5, returnedQuantity: 5 });
  expect(await listAlerts()).toEqual([]);
});

it('reports a shelf counted as empty before the shop has reported its sales', async () => {
  await resetDatabase({ salesSource: 'reports' });
  await addVisit(database, shelf, { countedQuantity: 0 });
  expect(await listAlerts()).toMatchObject([{ kind: 'soldOut', productNames: ['Fig candle'] }]);
});

it("does not report a reporting shop's shelf that a return emptied", async () => {
  await resetDatabase({ salesSource: 'reports' });
  await addVisit(database, shelf, { countedQuantity: 5, returnedQuantity: 5 });
  expect(await listAlerts()).toEqual([]);
});

it('reports an unfinished visit', async () => {
  const entry = { ...createEmptyEntry(await getVisitProduct(database, shelf)), countedQuantity: 3 };
  await database.transaction((transaction) => replaceVisitDraft(transaction, shelf.shopId, [entry]));
  expect(await listAlerts()).toMatchObject([{ kind: 'unfinishedVisit', countedProductCount: 1 }]);
});

it.each([
  ['reminds a Premium seller after 31 days', true, 31, 1],
  ['does not remind a Premium seller after 28 days', true, 28, 0],
  ['does not remind a free seller', false, 31, 0],
])('%s of changes with no backup', async (_, isPremium, dayCount, expectedCount) => {
  const alerts = await listAlerts({ isPremium, today: addDays(TODAY, dayCount) });
  expect(alerts.filter((alert) => alert.kind === 'backupDue')).toHaveLength(expectedCount);
});
