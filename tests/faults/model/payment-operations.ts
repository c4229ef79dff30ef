import { createPayment, deletePayment, updatePayment } from '@/db/repos/payments';

import { generateAmount, generateDate } from './generators';

// See catalog-operations.ts for what an operation returns.

export function addPayment(state) {
  const { random, ledger } = state;
  const [kind, sign] = random.pickItem([
    ['payment', 1],
    ['adjustment', 1],
    ['adjustment', -1],
  ]);
  const payment = {
    shopId: random.pickItem(ledger.shops).id,
    kind,
    amount: sign * generateAmount(state),
    date: generateDate(state),
    note: 'Note',
  };
  ledger.payments.push(payment);
  return {
    write: async (transaction, context) => (payment.id = await createPayment(transaction, payment, context)),
  };
}

export function editPayment(state) {
  const payment = state.random.pickItem(state.ledger.payments.filter(({ id }) => id));
  if (!payment) return null;
  payment.amount = generateAmount(state);
  return {
    write: (transaction, context) =>
      updatePayment(transaction, payment.id, { amount: payment.amount }, context),
  };
}

export function removePayment({ random, ledger }) {
  const payment = random.pickItem(ledger.payments.filter(({ id }) => id));
  ledger.payments = ledger.payments.filter((other) => other !== payment);
  return payment && { write: (transaction) => deletePayment(transaction, payment.id) };
}
