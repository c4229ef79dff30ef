import { applyDefaults } from './ledger';

/** Adds `movements` to the ledger as one batch, which the write then gives its `undo`. */
export function addBatch({ ledger, random }, movements, properties = {}) {
  const batch = { key: random.nextFraction(), ...properties };
  ledger.movements.push(
    ...movements.map((movement) => ({ ...applyDefaults(ledger, movement), batchKey: batch.key })),
  );
  ledger.batches.push(batch);
  return batch;
}

export function isSameRow(first, second) {
  return ['type', 'shopId', 'productId', 'date', 'quantity', 'unitPrice'].every(
    (field) => first[field] === second[field],
  );
}

/** Returns the units that the batch's visit took from an earlier sale, to that sale if it is unchanged. */
function revertCorrection(ledger, batch) {
  const correction = ledger.corrections.find(({ visitKey }) => visitKey === batch.key);
  if (!correction) return;
  ledger.corrections = ledger.corrections.filter((other) => other !== correction);
  const fields = [
    'batchKey',
    'type',
    'shopId',
    'productId',
    'date',
    'unitPrice',
    'unitCost',
    'commissionBasisPoints',
  ];
  const sale = ledger.movements.find((movement) =>
    fields.every((field) => movement[field] === correction[field]),
  );
  if (sale) sale.quantity += correction.quantity;
  else ledger.movements.push({ ...correction, id: undefined });
}

export function removeBatch(ledger, batch) {
  ledger.batches = ledger.batches.filter((other) => other !== batch);
  ledger.movements = ledger.movements.filter((movement) => movement.batchKey !== batch.key);
  ledger.payments = ledger.payments.filter((payment) => payment.batchKey !== batch.key);
  revertCorrection(ledger, batch);
}

/** Gives the ledger's new movements the ids that the database chose. */
export async function assignMovementIds({ ledger, database }) {
  const newMovements = ledger.movements.filter(({ id }) => id === undefined);
  const storedRows = await database.getAll(
    `SELECT CAST(id AS TEXT) AS id, type, CAST(shop_id AS TEXT) AS shopId, CAST(product_id AS TEXT) AS productId, date, quantity, unit_price AS unitPrice
     FROM movements ORDER BY movements.id DESC LIMIT ?`,
    [newMovements.length],
  );
  for (const row of storedRows.reverse()) {
    const movement = newMovements.find(
      (candidate) => candidate.id === undefined && isSameRow(candidate, row),
    );
    if (!movement) throw new Error(`The model expected no stored movement ${JSON.stringify(row)}`);
    movement.id = row.id;
  }
}
