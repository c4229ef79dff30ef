import { ALL_TIME } from '@/lib/dates';
import { RecordNotFoundError } from '@/lib/errors';
import type { DateRange, Id, IsoDate } from '@/lib/model';
import { parseRecord } from '@/lib/schemas/fields';
import { type Payment, type PaymentInput, paymentSchema } from '@/lib/schemas/payment';

import type { SqlExecutor, Transaction } from '../connection';
import { type ColumnValues, insertRows, updateRow } from '../sql';
import type { WriteContext } from '../write';
import { assertNotFutureDate } from './movement-changes';

const SELECT_PAYMENTS = `
  SELECT CAST(id AS TEXT) AS id, CAST(shop_id AS TEXT) AS shopId, kind, amount, date, note FROM payments`;

function toColumnValues(input: PaymentInput, context: WriteContext, storedDate?: IsoDate): ColumnValues {
  const payment = parseRecord(paymentSchema, input);
  assertNotFutureDate(payment.date, context, storedDate);
  return {
    shop_id: payment.shopId,
    kind: payment.kind,
    amount: payment.amount,
    date: payment.date,
    note: payment.note,
    updated_at: context.timestamp,
  };
}

/** Lists a shop's payments and adjustments, newest first. */
export function listPayments(
  executor: SqlExecutor,
  shopId: Id,
  range: DateRange = ALL_TIME,
): Promise<Payment[]> {
  return executor.getAll(
    `${SELECT_PAYMENTS} WHERE shop_id = ? AND date BETWEEN ? AND ? ORDER BY date DESC, payments.id DESC`,
    [shopId, range.from, range.to],
  );
}

/** Throws RecordNotFoundError for an unknown `id`. */
export async function getPayment(executor: SqlExecutor, id: Id): Promise<Payment> {
  const payment = await executor.getFirst<Payment>(`${SELECT_PAYMENTS} WHERE payments.id = ?`, [id]);
  if (!payment) throw new RecordNotFoundError('payments', id);
  return payment;
}

/** Payments with a `batchId` are deleted when that batch is undone. */
export function createPayments(
  transaction: Transaction,
  inputs: readonly PaymentInput[],
  context: WriteContext,
  batchId: Id | null = null,
): Promise<Id[]> {
  const rows = inputs.map((input) => ({
    ...toColumnValues(input, context),
    batch_id: batchId,
    created_at: context.timestamp,
  }));
  return insertRows(transaction, 'payments', rows);
}

export async function createPayment(
  transaction: Transaction,
  input: PaymentInput,
  context: WriteContext,
  batchId: Id | null = null,
): Promise<Id> {
  const [id] = await createPayments(transaction, [input], context, batchId);
  return id as Id;
}

export async function updatePayment(
  transaction: Transaction,
  id: Id,
  changes: Partial<PaymentInput>,
  context: WriteContext,
): Promise<void> {
  const stored = await getPayment(transaction, id);
  const row = toColumnValues({ ...stored, ...changes }, context, stored.date);
  await updateRow(transaction, 'payments', id, row);
}

export async function deletePayment(transaction: Transaction, id: Id): Promise<void> {
  const { changes } = await transaction.run('DELETE FROM payments WHERE id = ?', [id]);
  if (changes === 0) throw new RecordNotFoundError('payments', id);
}
