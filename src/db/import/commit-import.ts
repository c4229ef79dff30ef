import { splitIntoChunks } from '@/lib/collections';
import { ImportError } from '@/lib/errors';
import type { ImportPlan } from '@/lib/import/plan';
import type { Id, IsoDate, MinorUnits } from '@/lib/model';
import { type ProgressCallback, scaleProgress } from '@/lib/progress';

import type { Transaction } from '../connection';
import { applyMovementChange, createBatch, deleteBatch } from '../repos/movement-changes';
import { createPayments } from '../repos/payments';
import { createProducts, updateProduct } from '../repos/products';
import { getReceivableBalances } from '../repos/receivable-balances';
import { deleteUnusedRecords } from '../repos/record-history';
import { createShops, updateShop } from '../repos/shops';
import { ROWS_PER_INSERT } from '../sql';
import type { WriteContext } from '../write';
import { getRecordsRevision } from './plan-import';
import { deleteImportProfile, saveImportProfile, saveProductMatches } from './profiles';
import { insertReportedSales } from './reported-sales';

/** What a shop owes because of an import. */
export interface ImportedBalance {
  shopId: Id;
  amount: MinorUnits;
  lastSaleDate: IsoDate;
}

export interface ImportResult {
  /** Null when the import wrote no movement and matched none. */
  batchId: Id | null;
  addedShopIds: Id[];
  addedProductIds: Id[];
  /** The shop whose report was imported. */
  reportShopId: Id | null;
  importedBalances: ImportedBalance[];
}

async function commitCatalog(
  transaction: Transaction,
  { shops, products }: ImportPlan,
  context: WriteContext,
  onProgress?: ProgressCallback,
) {
  const recordCount = products.updates.length + products.additions.length;
  for (const { id, changes } of shops.updates) await updateShop(transaction, id, changes, context);
  for (const [index, { id, changes }] of products.updates.entries()) {
    await updateProduct(transaction, id, changes, context);
    await onProgress?.(index / recordCount);
  }

  const addedProductIds: Id[] = [];
  for (const chunk of splitIntoChunks(products.additions, ROWS_PER_INSERT)) {
    addedProductIds.push(...(await createProducts(transaction, chunk, context)));
    await onProgress?.((products.updates.length + addedProductIds.length) / recordCount);
  }
  return { addedShopIds: await createShops(transaction, shops.additions, context), addedProductIds };
}

async function commitMovements(
  transaction: Transaction,
  plan: ImportPlan,
  context: WriteContext,
  onProgress?: ProgressCallback,
) {
  const { movements, reportedSales, shopId } = plan;
  if (movements.length + reportedSales.length === 0) return { batchId: null, importedBalances: [] };
  const movementShare = movements.length / (movements.length + reportedSales.length);
  const previousBalances = await getReceivableBalances(transaction);

  const batchId = await createBatch(transaction, 'import', context);
  const insert = { batchId, movements, onProgress: scaleProgress(onProgress, 0, movementShare) };
  const movementIds = await applyMovementChange(transaction, { insert }, context);
  if (shopId !== null) {
    await insertReportedSales(transaction, {
      batchId,
      shopId,
      reportedSales,
      movementIds,
      onProgress: scaleProgress(onProgress, movementShare, 1),
    });
  }

  const balances = await getReceivableBalances(transaction);
  // The plan's sales are in date order, so each shop keeps its last date.
  const lastSaleDates = new Map(
    movements.filter(({ type }) => type === 'sale').map((sale) => [sale.shopId as Id, sale.date]),
  );
  const importedBalances = [...lastSaleDates].map(([id, lastSaleDate]) => ({
    shopId: id,
    // A shop that was in credit has already paid that much.
    amount: (balances.get(id) ?? 0) - Math.max(previousBalances.get(id) ?? 0, 0),
    lastSaleDate,
  }));
  return { batchId, importedBalances: importedBalances.filter(({ amount }) => amount > 0) };
}

/** Writes exactly what `plan` previews. Refuses a plan with open questions, or one that is out of date. */
export async function commitImport(
  transaction: Transaction,
  plan: ImportPlan,
  context: WriteContext,
  onProgress?: ProgressCallback,
): Promise<ImportResult> {
  if (plan.questions.length > 0) throw new ImportError('unansweredQuestions');
  if (plan.revision !== (await getRecordsRevision(transaction))) throw new ImportError('recordsChanged');

  const catalogResult = await commitCatalog(transaction, plan, context, onProgress);
  const movementResult = await commitMovements(transaction, plan, context, onProgress);
  const { shopId, profile } = plan;
  const isReport = shopId !== null && profile !== null;
  if (isReport) {
    await saveImportProfile(transaction, shopId, profile);
    await saveProductMatches(transaction, shopId, plan.unmatchedItems);
  }
  return { ...catalogResult, ...movementResult, reportShopId: isReport ? shopId : null };
}

/** Deletes what the import added, with any payments from `markImportPaid`. Updated records stay updated. */
export async function undoImport(transaction: Transaction, result: ImportResult): Promise<void> {
  if (result.batchId !== null) await deleteBatch(transaction, result.batchId);
  await deleteUnusedRecords(transaction, 'products', result.addedProductIds);
  await deleteUnusedRecords(transaction, 'shops', result.addedShopIds);
  // The report may have been undone because it was misread, so the next one is asked about again.
  if (result.reportShopId !== null) await deleteImportProfile(transaction, result.reportShopId);
}

/** Records one payment per shop for what the import added to its balance. A second call adds nothing. */
export async function markImportPaid(
  transaction: Transaction,
  { batchId, importedBalances }: ImportResult,
  note: string,
  context: WriteContext,
): Promise<void> {
  if (await transaction.getFirst('SELECT 1 FROM payments WHERE batch_id = ?', [batchId])) return;
  const payments = importedBalances.map(({ shopId, amount, lastSaleDate }) => ({
    shopId,
    kind: 'payment' as const,
    amount,
    date: lastSaleDate,
    note,
  }));
  await createPayments(transaction, payments, context, batchId);
}
