import { createPayment, deletePayment, getPayment, listPayments, updatePayment } from '@/db/repos/payments';
import { getReceivableBalance } from '@/db/repos/receivable-balances';
import { getShop } from '@/db/repos/shops';
import { getStatement } from '@/db/repos/statements';
import type { DateRange, Id } from '@/lib/model';
import type { PaymentInput } from '@/lib/schemas/payment';

import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';

export function usePaymentListQuery(shopId: Id) {
  return useDatabaseQuery({
    key: ['payments', shopId],
    tables: ['payments'],
    read: (executor) => listPayments(executor, shopId),
  });
}

export function useStatementQuery(shopId: Id, range: DateRange) {
  return useDatabaseQuery({
    key: ['statement', shopId, range],
    tables: ['shops', 'products', 'movements', 'payments'],
    keepsPreviousResult: true,
    read: (executor) => getStatement(executor, shopId, range),
  });
}

export function useNewPaymentQuery(shopId: Id) {
  return useDatabaseQuery({
    key: ['newPayment', shopId],
    tables: [],
    read: async (executor) => ({
      shop: await getShop(executor, shopId),
      receivableBalance: await getReceivableBalance(executor, shopId),
    }),
  });
}

export function useEditedPaymentQuery(id: Id) {
  return useDatabaseQuery({
    key: ['editedPayment', id],
    tables: [],
    read: async (executor) => {
      const payment = await getPayment(executor, id);
      return {
        payment,
        shop: await getShop(executor, payment.shopId),
        receivableBalance: await getReceivableBalance(executor, payment.shopId),
      };
    },
  });
}

export function useCreatePaymentMutation() {
  return useDatabaseMutation({
    tables: ['payments'],
    write: (transaction, input: PaymentInput, context) => createPayment(transaction, input, context),
  });
}

export function useUpdatePaymentMutation() {
  return useDatabaseMutation({
    tables: ['payments'],
    write: (transaction, { id, ...changes }: PaymentInput & { id: Id }, context) =>
      updatePayment(transaction, id, changes, context),
  });
}

export function useDeletePaymentMutation() {
  return useDatabaseMutation({ tables: ['payments'], write: deletePayment });
}
