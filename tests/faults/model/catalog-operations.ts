import { changeCurrency } from '@/db/repos/currency';
import { createProduct, deleteProduct, updateProduct } from '@/db/repos/products';
import { setShopPrice } from '@/db/repos/shop-prices';
import { createShop, updateShop } from '@/db/repos/shops';

import { buildProduct, buildShop, TODAY } from '../../support/test-database';
import { generateAmount } from './generators';
import { getBalance, roundQuotient } from './ledger';

// An operation changes `state.ledger`, a copy, as it expects the app to change the database. It returns
// the app's write, and `isRefused` when a rule other than the stock rules should reject it.

export function addShop({ random, ledger }) {
  const shop = buildShop({
    name: `Shop ${random.nextInteger(1, 1e9)}`,
    commissionBasisPoints: random.nextInteger(0, 10_000),
    salesSource: random.pickItem(['counts', 'counts', 'reports']),
  });
  ledger.shops.push(shop);
  return { write: async (transaction, context) => (shop.id = await createShop(transaction, shop, context)) };
}

export function addProduct(state) {
  const product = buildProduct({
    name: `Product ${state.random.nextInteger(1, 1e9)}`,
    costPrice: generateAmount(state),
    sellPrice: generateAmount(state),
    openingOnHand: state.random.nextInteger(0, 60),
  });
  state.ledger.products.push(product);
  return {
    write: async (transaction, context) => (product.id = await createProduct(transaction, product, context)),
  };
}

export function editShop({ random, ledger }) {
  const shop = random.pickItem(ledger.shops);
  const changes = random.pickItem([
    { archived: !shop.archived },
    { commissionBasisPoints: random.nextInteger(0, 10_000) },
  ]);
  Object.assign(shop, changes);
  return { write: (transaction, context) => updateShop(transaction, shop.id, changes, context) };
}

export function editProduct(state) {
  const { random, ledger } = state;
  const product = random.pickItem(ledger.products);
  const changes = random.pickItem([
    { archived: !product.archived },
    { costPrice: generateAmount(state), sellPrice: generateAmount(state) },
    { openingOnHand: random.nextInteger(0, 60) },
  ]);
  Object.assign(product, changes);
  return { write: (transaction, context) => updateProduct(transaction, product.id, changes, context) };
}

export function removeProduct({ random, ledger }) {
  if (ledger.products.length === 1) return null;
  const { id } = random.pickItem(ledger.products);
  ledger.products = ledger.products.filter((product) => product.id !== id);
  ledger.corrections = ledger.corrections.filter(({ productId }) => productId !== id);
  for (const shop of ledger.shops) delete ledger.shopPrices[`${shop.id}:${id}`];
  return {
    isRefused: ledger.movements.some((movement) => movement.productId === id),
    write: (transaction) => deleteProduct(transaction, id),
  };
}

export function editShopPrice(state) {
  const { random, ledger } = state;
  const price = {
    shopId: random.pickItem(ledger.shops).id,
    productId: random.pickItem(ledger.products).id,
    sellPrice: generateAmount(state),
  };
  ledger.shopPrices[`${price.shopId}:${price.productId}`] = price.sellPrice;
  return { write: (transaction) => setShopPrice(transaction, price) };
}

export function changeDecimals({ random, ledger }) {
  const decimals = random.nextInteger(0, 3);
  const multiplier = 10 ** Math.max(decimals - ledger.decimals, 0);
  const divisor = 10 ** Math.max(ledger.decimals - decimals, 0);
  const expectedBalances = ledger.shops.map(({ id }) => [
    id,
    roundQuotient(getBalance(ledger, id) * multiplier, divisor),
  ]);
  ledger.decimals = decimals;
  ledger.payments = ledger.payments.filter(
    (payment) => !payment.isRounding || payment.amount % divisor === 0,
  );

  let isRefused = false;
  function rescaleFields(record, fields) {
    for (const field of fields.filter((name) => record[name] !== null)) {
      record[field] = (record[field] * multiplier) / divisor;
      isRefused ||= !Number.isInteger(record[field]) || (field !== 'amount' && record[field] > 99_999_999);
    }
  }
  ledger.products.forEach((product) => rescaleFields(product, ['costPrice', 'sellPrice']));
  [...ledger.movements, ...ledger.corrections].forEach((movement) =>
    rescaleFields(movement, ['unitPrice', 'unitCost']),
  );
  ledger.payments.forEach((payment) => rescaleFields(payment, ['amount']));
  rescaleFields(ledger.shopPrices, Object.keys(ledger.shopPrices));
  for (const [shopId, balance] of expectedBalances) {
    ledger.payments.push({
      shopId,
      kind: 'adjustment',
      amount: balance - getBalance(ledger, shopId),
      date: TODAY,
      isRounding: true,
    });
  }

  const change = {
    currency: { currencySymbol: '$', currencyDecimals: decimals },
    language: 'en',
    formatDay: String,
  };
  return { isRefused, write: (transaction, context) => changeCurrency(transaction, change, context) };
}
