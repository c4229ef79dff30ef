import fc from 'fast-check';

import { getReceivableBalance } from '@/db/repos/receivable-balances';
import { getStatement } from '@/db/repos/statements';
import { sumBy } from '@/lib/collections';
import { addDays } from '@/lib/dates';
import { AppError } from '@/lib/errors';
import { BALANCE_ROWS } from '@/lib/statement';

import { addMovements, addProduct, addStockedShelf, openTestDatabase, TODAY } from '../support/test-database';
import { addPayment } from '../support/visits';

const FIRST_DATE = '2027-01-01';
const dateArbitrary = fc.integer({ min: 0, max: 26 }).map((dayCount) => addDays(FIRST_DATE, dayCount));
const historyArbitrary = fc.record({
  movements: fc.array(
    fc.record({
      type: fc.constantFrom('restock', 'sale', 'sale', 'refund', 'return', 'loss'),
      productIndex: fc.nat(1),
      quantity: fc.integer({ min: 1, max: 5 }),
      unitPrice: fc.nat(2000),
      commissionBasisPoints: fc.constantFrom(0, 1250, 3000, 3333),
      date: dateArbitrary,
    }),
    { maxLength: 25, size: 'max' },
  ),
  payments: fc.array(
    fc.record({
      kind: fc.constantFrom('payment', 'adjustment'),
      amount: fc.integer({ min: -900, max: 900 }),
      date: dateArbitrary,
    }),
    { maxLength: 5 },
  ),
  lastDateOfFirstPeriod: dateArbitrary,
});

function ignoreRefusal(error) {
  if (!(error instanceof AppError)) throw error;
}

/** Checks `verify` against the two consecutive statements of random histories. */
function checkStatements(verify) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async ({ movements, payments, lastDateOfFirstPeriod }) => {
      const database = await openTestDatabase();
      const { shopId, productId } = await addStockedShelf(database, { date: '2026-12-01' });
      const productIds = [productId, await addProduct(database, { name: 'Oat soap' })];
      for (const { productIndex, ...movement } of movements) {
        await addMovements(database, { ...movement, shopId, productId: productIds[productIndex] }).catch(
          ignoreRefusal,
        );
      }
      for (const payment of payments)
        await addPayment(database, { ...payment, shopId, note: 'Note' }).catch(ignoreRefusal);
      verify(
        await getStatement(database, shopId, { from: FIRST_DATE, to: lastDateOfFirstPeriod }),
        await getStatement(database, shopId, { from: addDays(lastDateOfFirstPeriod, 1), to: TODAY }),
        await getReceivableBalance(database, shopId),
      );
      await database.close();
    }),
    { numRuns: 40 },
  );
}

it('reconciles every product in units', () =>
  checkStatements((first, second) => {
    for (const line of [...first.lines, ...second.lines]) {
      const outgoingQuantity = line.soldQuantity + line.returnedQuantity + line.lostQuantity;
      expect(line.openingQuantity + line.deliveredQuantity - outgoingQuantity).toBe(line.closingQuantity);
    }
  }));

it('reconciles the money rows to the closing balance', () =>
  checkStatements((first, second) => {
    for (const { balances } of [first, second]) {
      expect(sumBy(BALANCE_ROWS.slice(0, -1), (row) => balances[row])).toBe(balances.closingBalance);
      expect(Math.abs(balances.rounding)).toBeLessThanOrEqual(1);
    }
  }));

it("sums the products' amounts to sales less refunds", () =>
  checkStatements((_, { lines, balances }) => {
    expect(sumBy(lines, (line) => line.salesAmount)).toBe(balances.sales + balances.refunds);
  }));

it('opens a period with the closing figures of the one before', () =>
  checkStatements((first, second) => {
    const listStock = (lines, column) =>
      lines.filter((line) => line[column] !== 0).map((line) => [line.productId, line[column]]);
    expect(second.balances.openingBalance).toBe(first.balances.closingBalance);
    expect(listStock(second.lines, 'openingQuantity')).toEqual(listStock(first.lines, 'closingQuantity'));
  }));

it('closes the latest period with the current balance', () =>
  checkStatements((_, second, balance) => expect(second.balances.closingBalance).toBe(balance)));

it('gives a rounding difference its own row', async () => {
  const database = await openTestDatabase();
  const shelf = await addStockedShelf(database, {
    shop: { commissionBasisPoints: 3000 },
    product: { sellPrice: 645 },
  });
  await addMovements(
    database,
    { type: 'sale', ...shelf, quantity: 1, date: '2026-12-31' },
    { type: 'sale', ...shelf, quantity: 1 },
  );
  const { balances } = await getStatement(database, shelf.shopId, { from: FIRST_DATE, to: TODAY });
  expect(balances).toMatchObject({
    openingBalance: 451,
    sales: 645,
    commission: -194,
    rounding: 1,
    closingBalance: 903,
  });
});
