import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { getReceivableBalance } from '@/db/repos/receivable-balances';
import { getVisitSummary } from '@/db/repos/visits/summary';
import * as visitStoreHooks from '@/hooks/use-visit-store';

import { countInteractions, getInput, settleApp, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addProduct, addShop } from '../support/test-database';
import { typeCount } from '../support/visit-steps';

const getProductName = (index) => `Product ${String(index).padStart(3, '0')}`;

async function createAppWithShelf(productCount) {
  const app = await createTestApp();
  const shopId = await addShop(app.database);
  for (let index = 0; index < productCount; index += 1) {
    const productId = await addProduct(app.database, { name: getProductName(index), openingOnHand: 50 });
    await addMovements(app.database, { type: 'restock', shopId, productId, quantity: 20 });
  }
  return app;
}

async function scrollToRow(index) {
  await act(() =>
    screen
      .UNSAFE_getAllByType(ScrollView)
      .at(-1)
      .props.onScroll({ nativeEvent: { contentOffset: { x: 0, y: index * 64 } } }),
  );
  await settleApp();
}

afterEach(() => jest.restoreAllMocks());

it('counts, refills and settles 15 changed products of 40 in at most 50 taps and keystrokes', async () => {
  const app = await createAppWithShelf(40);
  await app.launch('/shops/1');
  const interactionCount = await countInteractions(async () => {
    await tap('Start visit');
    // Two-digit counts on rows that are not adjacent are the slowest case.
    for (let index = 0; index < 30; index += 2) {
      await scrollToRow(index);
      await typeCount('17', getProductName(index));
    }
    await tap('Refill what sold');
    await tap('Review visit');
    await tap(/^Paid in full/);
    await tap('Save visit');
  });

  expect((await getVisitSummary(app.database, '1')).totals).toMatchObject({
    soldQuantity: 45,
    refillQuantity: 45,
  });
  expect(await getReceivableBalance(app.database, '1')).toBe(0);
  expect(interactionCount).toBeLessThanOrEqual(50);
});

it('renders no other row when a cell is typed in', async () => {
  const useVisitRow = jest.spyOn(visitStoreHooks, 'useVisitRow');
  await (await createAppWithShelf(5)).launch('/shops/1/visit');
  useVisitRow.mockClear();
  await typeCount('3', getProductName(1));
  expect(new Set(useVisitRow.mock.calls.map(([, product]) => product.name))).toEqual(
    new Set([getProductName(1)]),
  );
});

it('mounts at most 40 rows of a long shelf', async () => {
  await (await createAppWithShelf(200)).launch('/shops/1/visit');
  expect(screen.getAllByLabelText(/on the shelf$/).length).toBeLessThanOrEqual(40);
});

it('moves to the same column of the next row with the return key', async () => {
  await (await createAppWithShelf(3)).launch('/shops/1/visit');
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
  fireEvent(getInput(`${getProductName(0)} to refill`), 'submitEditing');
  expect(focusInput.mock.contexts.map((input) => input.props['aria-label'])).toEqual([
    `${getProductName(1)} to refill`,
  ]);
});
