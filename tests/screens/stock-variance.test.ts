import { getInput, getVisibleText, tap } from '../support/interactions';
import { addMovements } from '../support/test-database';
import { createStockedApp, reviewAndSaveVisit, typeCount } from '../support/visit-steps';
import { addVisit } from '../support/visits';

let app;

beforeEach(async () => {
  app = await createStockedApp({ shop: { salesSource: 'reports' } });
});

it('owes $280.00 with 2 unaccounted for after a count of 4 and a report of 4 sold', async () => {
  await app.launch('/shops/1/visit');
  await typeCount('4');
  await reviewAndSaveVisit();
  await addMovements(app.database, { type: 'sale', ...app.shelf, quantity: 4 });
  await app.launch('/shops/1');
  expect(getVisibleText()).toMatch(/Owes you .* \$280\.00 .* 2 units unaccounted for/);
});

it('expects 10, refills 3 and leaves 9 unaccounted for at a second visit with no report', async () => {
  await addVisit(app.database, app.shelf, { countedQuantity: 4, refillQuantity: 6 });
  await app.launch('/shops/1');
  await tap('Start visit');
  await typeCount('7');
  await tap('Refill what sold');
  expect(getVisibleText()).toContain('Expected 10');
  expect(getInput('Fig candle to refill').props.value).toBe('3');
  await reviewAndSaveVisit();
  await tap('Done');
  expect(getVisibleText()).toContain('9 units unaccounted for');
});

describe('settling', () => {
  beforeEach(async () => {
    await addVisit(app.database, app.shelf, { countedQuantity: 4 });
    await app.launch('/shops/1');
    await tap('6 units unaccounted for');
  });

  it.each([
    ['sold', '$420.00'],
    ['lost', '$0.00'],
  ])('records the rest as %s', async (outcome, expectedBalance) => {
    await tap(`Record as ${outcome}`);
    await tap(`Yes, record as ${outcome}`);
    expect(getVisibleText()).toContain(`${expectedBalance} | Add payment | Statement | Stock`);
  });

  it('can be undone', async () => {
    await tap('Record as sold');
    await tap('Yes, record as sold');
    await tap('Undo');
    expect(getVisibleText()).toContain('6 units unaccounted for');
  });
});
