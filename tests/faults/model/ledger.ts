// A deliberately simple model of the books. It shares no code with the app.

export function createLedger() {
  return {
    decimals: 2,
    shops: [],
    products: [],
    shopPrices: {},
    movements: [],
    payments: [],
    batches: [],
    corrections: [],
  };
}

function sumBy(rows, getValue) {
  return rows.reduce((total, row) => total + getValue(row), 0);
}

function sumQuantity(movements, ...types) {
  return sumBy(movements, (movement) => (types.includes(movement.type) ? movement.quantity : 0));
}

function listShelfMovements(ledger, shopId, productId) {
  return ledger.movements.filter(
    (movement) => movement.shopId === shopId && movement.productId === productId,
  );
}

export function getShelfChange(movements) {
  return sumQuantity(movements, 'restock', 'refund') - sumQuantity(movements, 'sale', 'return', 'loss');
}

export function getShelfQuantity(ledger, shopId, productId) {
  return getShelfChange(listShelfMovements(ledger, shopId, productId));
}

export function getOnHandQuantity(ledger, product) {
  const movements = ledger.movements.filter((movement) => movement.productId === product.id);
  return (
    product.openingOnHand + sumQuantity(movements, 'adjust', 'return') - sumQuantity(movements, 'restock')
  );
}

export function isValidLedger(ledger) {
  return ledger.products.every(
    (product) =>
      getOnHandQuantity(ledger, product) >= 0 &&
      ledger.shops.every((shop) => {
        const movements = listShelfMovements(ledger, shop.id, product.id);
        return (
          getShelfQuantity(ledger, shop.id, product.id) >= 0 &&
          sumQuantity(movements, 'refund') <= sumQuantity(movements, 'sale')
        );
      }),
  );
}

/** Rounds half away from zero. Exact, since the model's amounts are small. */
export function roundQuotient(numerator, denominator) {
  return Math.sign(numerator) * Math.floor((2 * Math.abs(numerator) + denominator) / (2 * denominator)) + 0;
}

function getShopSales(ledger, shopId, { from, to }) {
  const movements = ledger.movements.filter(
    (movement) => movement.shopId === shopId && movement.date >= from && movement.date <= to,
  );
  const sumNetSales = (getUnitValue) =>
    sumBy(
      movements,
      (movement) =>
        ({ sale: 1, refund: -1 })[movement.type] * movement.quantity * getUnitValue(movement) || 0,
    );
  return {
    unitsSold: sumNetSales(() => 1),
    revenue: sumNetSales((movement) => movement.unitPrice),
    costOfGoodsSold: sumNetSales((movement) => movement.unitCost),
    commission: roundQuotient(
      sumNetSales((movement) => movement.unitPrice * movement.commissionBasisPoints),
      10_000,
    ),
    lostStockCost: sumBy(movements, (movement) =>
      movement.type === 'loss' ? movement.quantity * movement.unitCost : 0,
    ),
  };
}

export function getReportTotals(ledger, range) {
  const shopSales = ledger.shops.map((shop) => getShopSales(ledger, shop.id, range));
  const fields = ['unitsSold', 'revenue', 'costOfGoodsSold', 'commission', 'lostStockCost'];
  const totals = Object.fromEntries(
    fields.map((field) => [field, sumBy(shopSales, (sales) => sales[field])]),
  );
  return { ...totals, profit: totals.revenue - totals.costOfGoodsSold - totals.commission };
}

export function getBalance(ledger, shopId) {
  const { revenue, commission } = getShopSales(ledger, shopId, { from: '0000', to: '9999' });
  const payments = ledger.payments.filter((payment) => payment.shopId === shopId);
  return (
    revenue - commission + sumBy(payments, ({ kind, amount }) => (kind === 'payment' ? -amount : amount))
  );
}

/** Spends everything that the shop has been credited on its charges, oldest first. Amounts are in basis points. */
export function getOldestUnpaidDate(ledger, shopId) {
  const charges = [
    ...ledger.movements
      .filter((movement) => movement.shopId === shopId && movement.type === 'sale')
      .map((sale) => ({
        date: sale.date,
        amount: sale.quantity * sale.unitPrice * (10_000 - sale.commissionBasisPoints),
      })),
    ...ledger.payments
      .filter((payment) => payment.shopId === shopId && payment.kind === 'adjustment' && payment.amount > 0)
      .map(({ date, amount }) => ({ date, amount: amount * 10_000 })),
  ].sort((first, second) => first.date.localeCompare(second.date));

  let credit = sumBy(charges, ({ amount }) => amount) - getBalance(ledger, shopId) * 10_000;
  for (const { date, amount } of charges) {
    credit -= amount;
    if (credit <= -10_000) return date;
  }
  return null;
}

/** Fills the snapshots that `movement` omits, from the ledger as it was before the save. */
export function applyDefaults(ledger, movement) {
  const { type, shopId, productId } = movement;
  const product = ledger.products.find(({ id }) => id === productId);
  const latestSale = listShelfMovements(ledger, shopId, productId)
    .filter((stored) => stored.type === 'sale')
    .sort((first, second) => first.date.localeCompare(second.date) || first.id - second.id)
    .at(-1);
  const defaults = (type === 'refund' && latestSale) || {
    unitPrice: ledger.shopPrices[`${shopId}:${productId}`] ?? product.sellPrice,
    unitCost: product.costPrice,
    commissionBasisPoints: ledger.shops.find(({ id }) => id === shopId)?.commissionBasisPoints,
  };
  const isPriced = type === 'sale' || type === 'refund';
  return {
    ...movement,
    unitCost: movement.unitCost ?? defaults.unitCost,
    unitPrice: isPriced ? (movement.unitPrice ?? defaults.unitPrice) : null,
    commissionBasisPoints: isPriced
      ? (movement.commissionBasisPoints ?? defaults.commissionBasisPoints)
      : null,
  };
}
