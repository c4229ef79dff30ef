import { readImportFile, type ReadFileResult } from '@/lib/import/files/read-file';
import type { ImportPlan, ImportRequest } from '@/lib/import/plan';
import { buildImportPlan } from '@/lib/import/planning/build-plan';
import type { StoredMovement, StoredRecords } from '@/lib/import/stored-records';
import type { Id } from '@/lib/model';
import type { ProgressCallback } from '@/lib/progress';

import type { SqlExecutor } from '../connection';
import { applyPriceDefaults } from '../repos/price-defaults';
import { listProducts } from '../repos/products';
import { getSettings } from '../repos/settings';
import { listShops } from '../repos/shops';
import { listStockLevels } from '../repos/stock-validation';
import type { WriteContext } from '../write';
import { getImportProfile, getProductMatches } from './profiles';
import { getRecordedSales } from './reported-sales';

type PlanContext = Pick<WriteContext, 'today' | 'isPremium'>;

const SELECT_MOVEMENTS = `
  SELECT type, CAST(shop_id AS TEXT) AS shopId, CAST(product_id AS TEXT) AS productId, date, quantity,
    unit_price AS unitPrice
  FROM movements WHERE date BETWEEN ? AND ?`;

/** Returns a value that changes when records are added or a save is undone, or amounts are rescaled. */
export async function getRecordsRevision(executor: SqlExecutor): Promise<string> {
  const { revision } = await executor.getOne<{ revision: string }>(
    `SELECT (SELECT total(seq) FROM sqlite_sequence) || ':' || (SELECT count(*) FROM batches) || ':' ||
       currency_decimals AS revision
     FROM settings`,
  );
  return revision;
}

async function loadStoredRecords(
  executor: SqlExecutor,
  request: ImportRequest,
  context: PlanContext,
): Promise<StoredRecords> {
  const reportShopId = request.kind === 'sales' ? request.shopId : undefined;
  return {
    revision: await getRecordsRevision(executor),
    today: context.today,
    isPremium: context.isPremium,
    currencyDecimals: (await getSettings(executor)).currencyDecimals,
    shops: await listShops(executor),
    products: await listProducts(executor),
    profile: reportShopId === undefined ? null : await getImportProfile(executor, reportShopId),
    productMatches: reportShopId === undefined ? new Map() : await getProductMatches(executor, reportShopId),
    listMovements: ({ from, to }) => executor.getAll<StoredMovement>(SELECT_MOVEMENTS, [from, to]),
    getRecordedSales: (shopId, period, onProgress) => getRecordedSales(executor, shopId, period, onProgress),
    listStockLevels: (keys) => listStockLevels(executor, keys),
    listDefaultPrices: (keys) => applyPriceDefaults(executor, keys),
  };
}

interface LoadFileOptions {
  shopId?: Id;
  encoding?: string;
  onProgress?: ProgressCallback;
}

/** Reads a file. If it is not UTF-8, the encoding chosen for the shop's last report answers the question. */
export async function loadImportFile(
  executor: SqlExecutor,
  bytes: Uint8Array,
  { shopId, encoding, onProgress }: LoadFileOptions = {},
): Promise<ReadFileResult> {
  const result = await readImportFile(bytes, { encoding, onProgress });
  if (result.status === 'read' || shopId === undefined || encoding !== undefined) return result;
  const rememberedEncoding = (await getImportProfile(executor, shopId))?.encoding;
  return rememberedEncoding ? readImportFile(bytes, { encoding: rememberedEncoding, onProgress }) : result;
}

/** Previews an import against the current records. Run it inside `database.read` or a transaction. */
export async function planImport(
  executor: SqlExecutor,
  request: ImportRequest,
  context: PlanContext,
  onProgress?: ProgressCallback,
): Promise<ImportPlan> {
  return buildImportPlan(request, await loadStoredRecords(executor, request, context), onProgress);
}
