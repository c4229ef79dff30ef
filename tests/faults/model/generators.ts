import { addDays } from '@/lib/dates';

import { TODAY } from '../../support/test-database';

const TYPE_WEIGHTS = [
  'restock',
  'restock',
  'restock',
  'sale',
  'sale',
  'sale',
  'return',
  'adjust',
  'adjust',
  'loss',
  'refund',
];

export function generateDate({ random }) {
  return addDays(TODAY, -random.nextInteger(0, 45));
}

/** Amounts are multiples of `amountStep` hundredths, so that fewer decimals are sometimes possible. */
export function generateAmount({ random, ledger, amountStep }) {
  return random.nextInteger(1, 300) * Math.max(1, (amountStep * 10 ** ledger.decimals) / 100);
}

export function generateMovement(state, types = TYPE_WEIGHTS) {
  const { random, ledger } = state;
  const type = random.pickItem(types);
  const isAdjustment = type === 'adjust';
  return {
    type,
    shopId: isAdjustment ? null : random.pickItem(ledger.shops).id,
    productId: random.pickItem(ledger.products).id,
    quantity: isAdjustment
      ? random.pickItem([-4, 15, 30])
      : random.nextInteger(1, type === 'restock' ? 12 : 3),
    date: generateDate(state),
    unitPrice: random.pickItem([null, generateAmount(state)]),
  };
}
