import { strToU8 } from 'fflate';

import { commitImport, undoImport } from '@/db/import/commit-import';
import { loadImportFile, planImport } from '@/db/import/plan-import';

import { addBatch, isSameRow } from './batches';
import { generateAmount, generateMovement } from './generators';

// See catalog-operations.ts for what an operation returns.

const findName = (records, id) => records.find((record) => record.id === id)?.name ?? '';
const formatAmount = ({ decimals }, amount) => (amount / 10 ** decimals).toFixed(decimals);

async function importLines(transaction, context, lines, { answers, ...request }) {
  const { file } = await loadImportFile(transaction, strToU8(lines.join('\n')));
  const plan = await planImport(
    transaction,
    { ...request, file, answers: { decimalSeparator: '.', ...answers } },
    context,
  );
  return commitImport(transaction, plan, context);
}

/** Imports one new row together with one that is already stored, which must not count again. */
export function importHistory(state) {
  const { random, ledger } = state;
  const generated = generateMovement(state, ['restock', 'sale', 'return']);
  const row = { ...generated, unitPrice: generated.type === 'sale' ? generateAmount(state) : null };
  if (ledger.movements.some((movement) => isSameRow(movement, row))) return null;

  const lines = [row, ...random.pickItems(ledger.movements, 1)].map(
    ({ date, type, shopId, productId, quantity, unitPrice }) =>
      [
        date,
        type,
        findName(ledger.shops, shopId),
        findName(ledger.products, productId),
        quantity,
        unitPrice && formatAmount(ledger, unitPrice),
      ].join(),
  );
  const batch = addBatch(state, [row]);
  return {
    async write(transaction, context) {
      const header = 'Date,Type,Shop,Product,Quantity,Unit price';
      const result = await importLines(transaction, context, [header, ...lines], { kind: 'movements' });
      batch.undo = (undoTransaction) => undoImport(undoTransaction, result);
    },
  };
}

/** Imports a one-row sales report in full, and then the same report again, which must add nothing. */
export function importReport(state) {
  const { ledger } = state;
  const sale = generateMovement(state, ['sale']);
  const { shopId, productId, date, quantity } = sale;
  const reportKey = `${shopId}:${productId}:${date}`;
  if (ledger.batches.some((batch) => batch.reportKey === reportKey)) return null;

  const lineTotal = generateAmount(state) * quantity + state.random.pickItem([0, 0, 0, 1]);
  const [unitPrice, remainder] = [Math.floor(lineTotal / quantity), lineTotal % quantity];
  const parts = [
    { ...sale, quantity: quantity - remainder, unitPrice },
    { ...sale, quantity: remainder, unitPrice: unitPrice + 1 },
  ];
  const batch = addBatch(
    state,
    parts.filter((part) => part.quantity > 0),
    { reportKey },
  );
  const lines = [
    'Date,Product,Quantity,Amount',
    [date, findName(ledger.products, productId), quantity, formatAmount(ledger, lineTotal)].join(),
  ];
  return {
    async write(transaction, context) {
      const importOnce = (ignoreRecordedSales) =>
        importLines(transaction, context, lines, {
          kind: 'sales',
          shopId,
          answers: { amountType: 'line-total', ignoreRecordedSales },
        });
      const result = await importOnce(true);
      await importOnce(false);
      batch.undo = (undoTransaction) => undoImport(undoTransaction, result);
    },
  };
}
