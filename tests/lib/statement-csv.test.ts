import Papa from 'papaparse';

import { getStatement } from '@/db/repos/statements';
import { createCellFormatter } from '@/lib/export/csv-table';
import { formatStatementCsv } from '@/lib/export/statement-csv';
import { createI18n } from '@/lib/i18n';

import { addMovements, addStockedShelf, openTestDatabase, TODAY } from '../support/test-database';
import { addPayment } from '../support/visits';

let rows;

beforeAll(async () => {
  const database = await openTestDatabase();
  const shelf = await addStockedShelf(database, { product: { name: '=1+1' } });
  await addMovements(database, { type: 'sale', ...shelf, quantity: 3 });
  await addPayment(database, { shopId: shelf.shopId, amount: 10000 });
  await addPayment(database, { shopId: shelf.shopId, kind: 'adjustment', amount: -500, note: 'Shelf fee' });
  const statement = await getStatement(database, shelf.shopId, { from: '2027-01-01', to: TODAY });
  const csv = formatStatementCsv(statement, createCellFormatter(createI18n('en').t, 2));
  rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
});

it('lists signed amounts from the opening to the closing balance', () => {
  expect(rows.filter((row) => row.Amount).map((row) => [row.Type, row.Amount])).toEqual([
    ['Opening balance', '0.00'],
    ['Sales', '300.00'],
    ['Refunds', '0.00'],
    ['Commission', '-60.00'],
    ['Adjustment', '-5.00'],
    ['Payment', '-100.00'],
    ['Rounding', '0.00'],
    ['Closing balance', '135.00'],
  ]);
});

it("lists each product's stock and sales amount", () => {
  expect(rows.at(-1)).toMatchObject({
    Delivered: '12',
    Sold: '3',
    'Closing stock': '9',
    'Sales amount': '300.00',
  });
});

it('keeps a product name that looks like a formula as text', () => {
  expect(rows.at(-1).Product).toBe("'=1+1");
});
