import { fireEvent } from '@testing-library/react-native';

import { buildDatedReport, buildSummaryReport, getTotals } from '../support/imports';
import {
  chooseOption,
  countInteractions,
  getControl,
  getVisibleText,
  pickDate,
  pickFile,
  settleApp,
  tap,
} from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addProduct, addStockedShelf, dumpDatabase } from '../support/test-database';

const REPORT_URL = '/import?kind=sales&shopId=1';
let app;
let shelf;

const chooseFile = (content) => pickFile(app, 'Choose a file', content);

async function confirmAmounts(option = 'Total for the row') {
  await chooseOption('What is “Amount”?', option);
}

beforeEach(async () => {
  app = await createTestApp();
  shelf = await addStockedShelf(app.database, {
    date: '2025-01-01',
    shop: { commissionBasisPoints: 3000 },
  });
  await app.launch(REPORT_URL);
});

it('needs a shop before the file is picked', async () => {
  await app.launch('/import?kind=sales');
  await chooseFile(buildSummaryReport(1, 5));
  expect(getVisibleText()).toContain('Choose a shop');
});

it('cannot be imported while a question is open', async () => {
  await chooseFile(buildDatedReport(['2027-01-05', 1, 70]));
  expect(getControl('Import 1 sale')).toBeDisabled();
});

it('previews the totals of the chosen amount type', async () => {
  await chooseFile(buildDatedReport(['2027-01-05', 1, 70]));
  await confirmAmounts('Your payout');
  expect(getVisibleText()).toMatch(/Sales \| \$100\.00 \| Commission \| .\$30\.00 \| Your share \| \$70\.00/);
});

it('asks which day an ambiguous date is', async () => {
  await chooseFile(buildDatedReport(['03/01/2026', 1, 70]));
  await confirmAmounts();
  await chooseOption('Which day is 03/01/2026?', 'Month, day, year');
  await tap('Import 1 sale');
  expect((await dumpDatabase(app.database)).movements.at(-1).date).toBe('2026-03-01');
});

it('asks what an ambiguous amount is', async () => {
  await chooseFile(buildDatedReport(['2027-01-05', 1, '1.250']));
  await confirmAmounts();
  await chooseOption('How much is 1.250?', 'Decimal comma');
  await tap('Import 1 sale');
  expect((await getTotals(app.database)).revenue).toBe(125000);
});

it('takes the period of an undated report from the date fields', async () => {
  await chooseFile(buildSummaryReport(2, 48));
  await confirmAmounts();
  await pickDate('To', '2026-12-20');
  await tap('Use these dates');
  await tap('Import 1 sale');
  expect((await dumpDatabase(app.database)).movements.at(-1).date).toBe('2026-12-20');
});

describe('with an invalid row', () => {
  beforeEach(async () => {
    await chooseFile(buildDatedReport(['2027-01-05', 1, 70], ['2027-01-06', '1.5', 70]));
    await confirmAmounts();
    await tap('1 row cannot be read');
  });

  it('lists the row by number', () => {
    expect(getVisibleText()).toContain('Row 3 | Quantity “1.5”: This is not a whole number');
  });

  it('skips the row on request', async () => {
    await tap('Skip this row');
    expect(getControl('Import 1 sale')).toBeEnabled();
  });
});

it('offers to add the missing delivery', async () => {
  await chooseFile(buildDatedReport(['2027-01-05', 15, 1500]));
  await confirmAmounts();
  await chooseOption('More sold or returned than the shop held', 'Add the missing stock');
  await tap('Import 1 sale');
  expect(await getTotals(app.database)).toMatchObject({ unitsSold: 15, unitsAtShops: 0, unitsOnHand: 5 });
});

describe('with recorded sales in its period', () => {
  beforeEach(async () => {
    await addMovements(app.database, { type: 'sale', ...shelf, quantity: 5, date: '2027-01-08' });
    await chooseFile(buildDatedReport(['2027-01-05', 3, 300], ['2027-01-12', 3, 300]));
    await confirmAmounts();
  });

  it('shows the comparison', () => {
    expect(getVisibleText()).toContain('Fig candle | Report 6 · already recorded 5 | +1');
  });

  it('adds the excess', async () => {
    await tap('Import 1 sale');
    expect((await getTotals(app.database)).unitsSold).toBe(6);
  });
});

it('matches a product that is created from the preview', async () => {
  await chooseFile('Date,Product,Quantity,Amount\n2027-01-05,Oat soap,1,7');
  await chooseOption('“Oat soap”', 'New product');
  await addProduct(app.database, { name: 'Oat soap' });
  await tap('Close');
  expect(getVisibleText()).not.toContain('no product has this name');
});

it('marks the imported sales as paid', async () => {
  await chooseFile(buildDatedReport(['2027-01-05', 1, 100]));
  await confirmAmounts();
  await tap('Import 1 sale');
  await tap('Mark as paid');
  expect(getVisibleText()).toContain('$70.00 is recorded as paid');
  expect((await getTotals(app.database)).receivableBalance).toBe(0);
});

it('imports once on a double tap', async () => {
  await chooseFile(buildDatedReport(['2027-01-05', 1, 100]));
  await confirmAmounts();
  const button = getControl('Import 1 sale');
  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();
  expect((await getTotals(app.database)).unitsSold).toBe(1);
});

it('keeps the preview and says so when the write fails', async () => {
  await chooseFile(buildDatedReport(['2027-01-05', 1, 100]));
  await confirmAmounts();
  app.services.sqlite.setMode('failWrites');
  await tap('Import 1 sale');
  expect(getVisibleText()).toMatch(/Check the import.*nothing was changed/);
});

it('plans again instead of committing when the records changed meanwhile', async () => {
  await chooseFile(buildDatedReport(['2027-01-05', 2, 200]));
  await confirmAmounts();
  await addMovements(app.database, { type: 'sale', ...shelf, quantity: 1, date: '2027-01-05' });
  await tap('Import 1 sale');
  expect(getVisibleText()).toMatch(/already recorded 1.*Your records changed/);
});

it('asks before discarding matches made by hand', async () => {
  await chooseFile('Date,Product,Quantity,Amount\n2027-01-05,Candle no. 4,1,7');
  await chooseOption('“Candle no. 4”', 'Fig candle');
  await tap('Back');
  expect(getVisibleText()).toContain('Leave this import?');
});

it('takes at most 5 taps from the shop next month', async () => {
  const buildReport = (quantity) =>
    `Product,Quantity,Amount\nCandle no. 4,${quantity},${quantity * 70}\nBrass ring,1,9`;
  await chooseFile(buildReport(1));
  await confirmAmounts('Your payout');
  await chooseOption('“Candle no. 4”', 'Fig candle');
  await tap('Skip all unmatched');
  await tap('Use these dates');
  await tap('Import 1 sale');

  app.services.clock.setNow(new Date(2027, 1, 3, 12));
  await app.launch('/shops/1');
  const tapCount = await countInteractions(async () => {
    await tap(/^Import/);
    await chooseFile(buildReport(2));
    await tap('Skip all unmatched');
    await tap('Use these dates');
    await tap('Import 1 sale');
  });
  expect(tapCount).toBeLessThanOrEqual(5);
  expect(await getTotals(app.database)).toMatchObject({ unitsSold: 3, revenue: 30000 });
});
