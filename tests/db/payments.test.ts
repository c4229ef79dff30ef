import { deletePayment, listPayments, updatePayment } from '@/db/repos/payments';
import { getReceivableBalance } from '@/db/repos/receivable-balances';
import { deleteShop } from '@/db/repos/shops';
import { RecordInUseError } from '@/lib/errors';

import { addShop, openTestDatabase, runWrite } from '../support/test-database';
import { addPayment } from '../support/visits';

let database;
let shopId;

beforeEach(async () => {
  database = await openTestDatabase();
  shopId = await addShop(database);
});

const addEntry = (overrides) => addPayment(database, { shopId, amount: 500, ...overrides });

it('subtracts payments from the balance and adds signed adjustments', async () => {
  await addEntry({ kind: 'adjustment', amount: 2000, note: 'Opening balance' });
  await addEntry({ kind: 'adjustment', amount: -300, note: 'Shelf fee' });
  await addEntry({ amount: 500 });
  expect(await getReceivableBalance(database, shopId)).toBe(1200);
});

it('edits a payment', async () => {
  const id = await addEntry();
  await runWrite(database, (transaction, context) => updatePayment(transaction, id, { amount: 70 }, context));
  expect(await listPayments(database, shopId)).toMatchObject([{ id, amount: 70 }]);
});

it('deletes a payment', async () => {
  const id = await addEntry();
  await runWrite(database, (transaction) => deletePayment(transaction, id));
  expect(await listPayments(database, shopId)).toEqual([]);
});

it.each([
  ['a zero amount', { amount: 0 }, 'amountOutOfRange'],
  ['a negative payment', { amount: -1 }, 'amountOutOfRange'],
  ['a future date', { date: '2027-01-29' }, 'futureDate'],
  ['an adjustment with no note', { kind: 'adjustment', note: ' ' }, 'noteRequired'],
])('rejects %s', async (_, overrides, code) => {
  await expect(addEntry(overrides)).rejects.toMatchObject({ code });
});

it('refuses to delete a shop that has a payment', async () => {
  await addEntry();
  const deletion = runWrite(database, (transaction) => deleteShop(transaction, shopId));
  await expect(deletion).rejects.toThrow(RecordInUseError);
});
