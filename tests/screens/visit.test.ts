import { getReceivableBalance } from '@/db/repos/receivable-balances';

import { getInput, getVisibleText, queryControls, tap, typeInto } from '../support/interactions';
import { addMovements, addProduct, getShelfQuantity } from '../support/test-database';
import { createStockedApp, reviewAndSaveVisit, typeCount, typeRefill } from '../support/visit-steps';
import { addVisit } from '../support/visits';

let app;

beforeEach(async () => {
  app = await createStockedApp();
});

const openVisit = () => app.launch('/shops/1/visit');
const getBalance = () => getReceivableBalance(app.database, '1');
const getStock = () => getShelfQuantity(app.database, app.shelf);

describe('counting', () => {
  it('shows units, sales, commission and the share while typing', async () => {
    await openVisit();
    await typeCount('7');
    expect(getVisibleText()).toContain('3 sold · 0 refilled | $300.00 less $90.00 commission | $210.00');
  });

  it('caps "Refill what sold" by on-hand stock', async () => {
    await addMovements(app.database, { type: 'adjust', productId: app.shelf.productId, quantity: -8 });
    await openVisit();
    await typeCount('4');
    await tap('Refill what sold');
    expect(getInput('Fig candle to refill').props.value).toBe('2');
  });

  it('keeps a typed refill when refilling what sold', async () => {
    await openVisit();
    await typeCount('4');
    await typeRefill('9');
    await tap('Refill what sold');
    expect(getInput('Fig candle to refill').props.value).toBe('9');
  });

  it('updates its own refill when refilling what sold after a recount', async () => {
    await openVisit();
    await typeCount('4');
    await tap('Refill what sold');
    await typeCount('8');
    await tap('Refill what sold');
    expect(getInput('Fig candle to refill').props.value).toBe('2');
  });

  it("applies the losses, returns and price from a row's menu", async () => {
    await openVisit();
    await typeCount('4');
    await tap('More for Fig candle');
    await typeInto('Taken back', '3');
    await typeInto('Lost or damaged', '1');
    await typeInto('Price for this visit', '80');
    await tap('Done');
    await reviewAndSaveVisit();
    expect([await getStock(), await getBalance()]).toEqual([1, 28000]);
  });

  it.each([
    ['a count that is not a whole number', () => typeCount('1.5'), 'Enter a whole number'],
    ['a refill above on-hand stock', () => typeRefill('11'), 'You have 10 on hand to refill with'],
    ['an unexplained surplus', () => typeCount('12'), '2 more than expected'],
    ['an untouched sheet', () => undefined, 'Count or refill at least one product first.'],
  ])('does not review %s', async (_, enterValues, expectedMessage) => {
    await openVisit();
    await enterValues();
    await tap('Review visit');
    expect(app.getPathname()).toBe('/shops/1/visit');
    expect(getVisibleText()).toContain(expectedMessage);
  });

  it("reduces the previous visit's sale when a surplus is a miscount", async () => {
    await addVisit(app.database, app.shelf, { countedQuantity: 6, today: '2027-01-14' });
    await openVisit();
    await typeCount('7');
    await tap('Choose a reason');
    await tap('I miscounted last time');
    await tap('Done');
    await reviewAndSaveVisit();
    expect([await getStock(), await getBalance()]).toEqual([7, 21000]);
  });

  it('adds a product from the picker', async () => {
    const productId = await addProduct(app.database, { name: 'Oat soap' });
    await openVisit();
    await tap('Add products');
    await tap('Oat soap');
    await tap('Add 1 product');
    await typeRefill('5', 'Oat soap');
    await reviewAndSaveVisit();
    expect(await getShelfQuantity(app.database, { shopId: '1', productId })).toBe(5);
  });

  it('keeps a product on the sheet once it is filled in from a search', async () => {
    await addProduct(app.database, { name: 'Oat soap' });
    await openVisit();
    await tap('Search products');
    await typeInto('Search name or SKU', 'oat');
    await typeRefill('5', 'Oat soap');
    await tap('Show the whole shelf');
    expect(getInput('Oat soap to refill').props.value).toBe('5');
  });
});

describe('saving', () => {
  async function makePaidVisit() {
    await app.launch('/shops/1');
    await tap('Start visit');
    await typeCount('7');
    await typeRefill('5');
    await tap('Review visit');
    await tap('Paid in full: $210.00');
    await tap('Save visit');
  }

  it('writes the sale, the refill and the payment', async () => {
    await makePaidVisit();
    expect([await getStock(), await getBalance()]).toEqual([12, 0]);
  });

  it('opens a summary with no cost or profit', async () => {
    await makePaidVisit();
    expect(getVisibleText()).toContain('Your share | $210.00 | Paid at this visit | $210.00');
    expect(getVisibleText()).not.toMatch(/cost|profit|\$150\.00|\$60\.00/i);
  });

  it('returns from the summary to the shop', async () => {
    await makePaidVisit();
    await tap('Done');
    expect(app.getPathname()).toBe('/shops/1');
  });

  it('takes a part payment', async () => {
    await openVisit();
    await typeCount('7');
    await tap('Review visit');
    await tap('Another amount');
    await typeInto('Amount received', '50,5');
    await tap('Save visit');
    expect(getVisibleText()).toContain('Total owed today | $159.50');
  });

  it('undoes the whole visit from its summary', async () => {
    await makePaidVisit();
    await tap('Undo this visit');
    await tap('Undo');
    expect([app.getPathname(), await getStock(), await getBalance()]).toEqual(['/shops/1', 10, 0]);
  });

  it('reopens a summary from the list of past visits', async () => {
    await addVisit(app.database, app.shelf, { countedQuantity: 6 });
    await app.launch('/shops/1');
    await tap('History');
    await tap('Past visits');
    await tap('Today');
    expect(getVisibleText()).toContain('Counted 6 | 4 sold');
  });

  it('keeps the counts when the save fails', async () => {
    await openVisit();
    await typeCount('7');
    await tap('Review visit');
    app.services.sqlite.setMode('failWrites');
    await tap('Save visit');
    expect(getVisibleText()).toContain('out of storage');
    await tap('Back');
    expect(getInput('Fig candle on the shelf').props.value).toBe('7');
  });
});

describe('the draft', () => {
  beforeEach(async () => {
    await openVisit();
    await typeCount('0');
  });

  const deliverMore = () => addMovements(app.database, { type: 'restock', ...app.shelf, quantity: 5 });

  it('resumes from Home after the app is killed', async () => {
    await app.launch('/');
    await tap('Finish your visit to Shop A');
    expect(getInput('Fig candle on the shelf').props.value).toBe('0');
  });

  it('is offered on Shop detail', async () => {
    await app.launch('/shops/1');
    expect(queryControls('Resume visit')).toHaveLength(1);
  });

  it('is not reviewed while a count predates a stock change', async () => {
    await deliverMore();
    await openVisit();
    await tap('Review visit');
    expect(getVisibleText()).toContain('Expected stock changed from 10 to 15 after you counted');
  });

  it('saves a stale count once it is confirmed', async () => {
    await deliverMore();
    await openVisit();
    await tap('The shelf has this many now');
    await reviewAndSaveVisit();
    expect(await getStock()).toBe(0);
  });

  it('marks the row when stock changes during the review', async () => {
    await tap('Review visit');
    await deliverMore();
    await tap('Save visit');
    await tap('Back');
    expect(getVisibleText()).toContain('Expected stock changed from 10 to 15');
  });

  it('is removed by discarding the visit', async () => {
    await tap('Discard this visit');
    await tap('Discard');
    await openVisit();
    expect(getInput('Fig candle on the shelf').props.value).toBe('');
  });

  it('warns when it cannot be stored', async () => {
    app.services.sqlite.setMode('failWrites');
    await typeCount('3');
    expect(getVisibleText()).toContain('Your counts could not be stored');
  });
});
