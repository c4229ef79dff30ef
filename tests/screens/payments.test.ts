import { chooseOption, getInput, getVisibleText, tap, typeInto } from '../support/interactions';
import { addMovements } from '../support/test-database';
import { createStockedApp } from '../support/visit-steps';
import { addPayment } from '../support/visits';

let app;

/** The shop owes $210.00 for a sale 34 days ago. */
async function createAppWithDebt(options) {
  app = await createStockedApp(options);
  await addMovements(app.database, { type: 'sale', ...app.shelf, quantity: 3, date: '2026-12-25' });
}

beforeEach(() => createAppWithDebt());

describe('a new payment', () => {
  beforeEach(async () => {
    await app.launch('/shops/1');
    await tap('Add payment');
  });

  it('defaults to the full amount', async () => {
    await tap('Save');
    expect(getVisibleText()).toContain('Paid up | $0.00');
  });

  it('leaves the rest owed, with its age, when it is partial', async () => {
    await typeInto('Amount received', '60');
    await tap('Save');
    expect(getVisibleText()).toContain('Owes you | Oldest unpaid: 34 days | $150.00');
  });

  it('shows an overpayment as credit', async () => {
    await typeInto('Amount received', '250');
    await tap('Save');
    expect(getVisibleText()).toMatch(/In credit .* \$40\.00/);
  });

  it('can be undone', async () => {
    await tap('Save');
    await tap('Undo');
    expect(getVisibleText()).toContain('34 days | $210.00');
  });

  it('rejects an amount of zero', async () => {
    await typeInto('Amount received', '0');
    await tap('Save');
    expect(getVisibleText()).toContain('Enter an amount above zero');
  });

  it('drops the default amount when it becomes an adjustment', async () => {
    await tap('Adjustment');
    expect(getInput('Amount').props.value).toBe('');
  });
});

describe('an adjustment', () => {
  beforeEach(async () => {
    await app.launch('/shops/1');
    await tap('Payments');
    await tap('Adjust the balance');
    await typeInto('Amount', '10');
  });

  it.each([
    ['Owes more', '$220.00'],
    ['Owes less', '$200.00'],
  ])('applies "%s"', async (direction, expectedBalance) => {
    await tap(direction);
    await typeInto('Reason', 'Shelf fee');
    await tap('Save');
    expect(getVisibleText()).toContain(`34 days | ${expectedBalance}`);
  });

  it('reports a missing reason together with a missing amount', async () => {
    await typeInto('Amount', '');
    await tap('Save');
    expect(getVisibleText()).toMatch(/Enter an amount .* Say what this is for/);
  });

  it('needs a reason', async () => {
    await tap('Save');
    expect(getVisibleText()).toContain('Say what this is for');
  });
});

describe('a stored payment', () => {
  beforeEach(async () => {
    await addPayment(app.database, { shopId: '1', amount: 5000, note: 'Cash' });
    await app.launch('/shops/1');
    await tap('Payments');
    await tap('Cash');
  });

  it('is edited', async () => {
    await typeInto('Amount received', '110');
    await tap('Save');
    expect(getVisibleText()).toContain('34 days | $100.00');
  });

  it('is deleted', async () => {
    await tap('Delete payment');
    await tap('Delete');
    expect(getVisibleText()).toContain('No payments yet');
  });
});

describe('the statement', () => {
  it('shows any period on the free plan', async () => {
    await app.launch('/shops/1/statement');
    await chooseOption('Period', 'Last month');
    expect(getVisibleText()).toContain(
      'Sales | $300.00 | Commission (30%) | −$90.00 | Payments received | $0.00 | Owed on 31 December 2026 | $210.00',
    );
  });

  it('shares a CSV file with Premium', async () => {
    await createAppWithDebt({ isPremium: true });
    await app.launch('/shops/1/statement');
    await tap('Export as CSV');
    const [file] = app.services.files.sharedFiles;
    expect(file.name).toBe('Tallyshelf_Statement_Shop-A_2027-01-01_2027-01-28.csv');
    expect(Buffer.from(file.bytes).toString()).toContain('Closing balance,,210.00');
  });

  it('opens the Paywall for a CSV file on the free plan', async () => {
    await app.launch('/shops/1/statement');
    await tap('Export as CSV');
    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('a shop price', () => {
  beforeEach(async () => {
    await app.launch('/shops/1');
    await tap('Shop prices');
    await tap('Fig candle');
    await typeInto('Price at this shop', '120');
    await tap('Save');
  });

  it("values the shop's stock", async () => {
    await tap('Back');
    expect(getVisibleText()).toContain('$840.00');
  });

  it('returns to the standard price', async () => {
    await tap('Fig candle');
    await tap('Use the standard price');
    expect(getVisibleText()).toContain('Fig candle | $100.00');
  });
});
