import { createPayment } from '@/db/repos/payments';
import { saveVisit } from '@/db/repos/visits/save';
import { listVisitProducts } from '@/db/repos/visits/sheet';
import { createEmptyEntry } from '@/lib/visits/model';

import { runWrite, TODAY } from './test-database';

export async function getVisitProduct(database, { shopId, productId }) {
  const [product] = await listVisitProducts(database, shopId, [productId]);
  return product;
}

/** Saves a visit of one product and returns its id. `values` are the fields of its entry. */
export async function addVisit(database, shelf, { paymentAmount = null, today = TODAY, ...values }) {
  const entries = [{ ...createEmptyEntry(await getVisitProduct(database, shelf)), ...values }];
  return runWrite(
    database,
    (transaction, context) =>
      saveVisit(transaction, { shopId: shelf.shopId, entries, paymentAmount }, context),
    { today },
  );
}

export function addPayment(database, values) {
  const payment = { kind: 'payment', date: TODAY, note: null, ...values };
  return runWrite(database, (transaction, context) => createPayment(transaction, payment, context));
}
