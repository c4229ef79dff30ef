import { readFile, stat } from 'node:fs/promises';

import { commitImport } from '@/db/import/commit-import';
import { loadImportFile, planImport } from '@/db/import/plan-import';
import { getSettings } from '@/db/repos/settings';
import { listShops } from '@/db/repos/shops';
import { writeRecords } from '@/db/write';
import { groupBy } from '@/lib/collections';
import { AMOUNT_TYPES, DATE_ORDERS, IMPORT_KINDS, type ImportAnswers } from '@/lib/import/answers';
import { assertImportFileSize } from '@/lib/import/files/read-file';
import type { ImportFile } from '@/lib/import/files/sheet';
import type { ImportPlan } from '@/lib/import/plan';
import { createNameIndex } from '@/lib/import/planning/catalog-index';
import type { Id } from '@/lib/model';

import { CliError, type CliOptions, parseChoice, parseDateRange, requireArgument } from './arguments';
import { type Command, type CommandContext, writeJson } from './command';
import { describeEncodingChoices, describeQuestions } from './questions';

function parseAnswers(options: CliOptions): ImportAnswers {
  if ((options.from === undefined) !== (options.to === undefined)) {
    throw new CliError('A report’s period needs both --from and --to.');
  }
  return {
    period: options.from === undefined ? undefined : parseDateRange(options),
    dateOrder: parseChoice('--date-order', options['date-order'], DATE_ORDERS),
    decimalSeparator: parseChoice('--decimal-separator', options['decimal-separator'], ['.', ',']),
    amountType: parseChoice('--amount-type', options['amount-type'], AMOUNT_TYPES) ?? 'from-header',
    columns: options['current-prices'] ? { amount: [], unitPrice: [], discount: [] } : undefined,
    skipInvalid: options['skip-invalid'],
    skipUnmatched: options['skip-invalid'],
  };
}

async function findShopId({ database }: CommandContext, name: string): Promise<Id> {
  const [shop, otherShop] = createNameIndex(await listShops(database))(name);
  if (!shop || otherShop) throw new CliError(`${shop ? 'Several shops are' : 'No shop is'} named "${name}".`);
  return shop.id;
}

async function loadFile(
  { database, options }: CommandContext,
  path: string,
  shopId?: Id,
): Promise<ImportFile> {
  assertImportFileSize((await stat(path)).size);
  const result = await loadImportFile(database, await readFile(path), { shopId, encoding: options.encoding });
  if (result.status === 'needsEncoding')
    throw new CliError(describeEncodingChoices(options.encoding, result.choices));
  return result.file;
}

function summarizePlan(plan: ImportPlan, { sheets }: ImportFile) {
  const { unitsSold, revenue } = plan.totals;
  const countRows = (rowsByKey: Map<string, unknown[]>) =>
    Object.fromEntries([...rowsByKey].map(([key, rows]) => [key, rows.length]));
  return {
    ...(sheets.length > 1 && { sheet: sheets[plan.layout.sheetIndex]?.name }),
    importedRowCount: plan.readyRowCount,
    skippedRowCount: plan.skippedRows.length,
    skippedRowCounts: countRows(groupBy(plan.skippedRows, (row) => row.reason)),
    noticeRowCounts: countRows(plan.notices),
    movementCount: plan.movements.length,
    unitsSold,
    revenue,
  };
}

export const importCommand: Command = {
  operandCount: 2,
  async run(context) {
    const { database, writeContext, operands, options, t } = context;
    const kind = requireArgument(
      'The kind of import',
      parseChoice('The kind of import', operands[0], IMPORT_KINDS),
    );
    const path = context.resolvePath(requireArgument('FILE', operands[1]));
    const answers = parseAnswers(options);
    const shopName = kind === 'sales' ? requireArgument('--shop', options.shop) : options.shop;
    const shopId = shopName === undefined ? undefined : await findShopId(context, shopName);
    const file = await loadFile(context, path, shopId);

    const plan = await writeRecords(database, writeContext, async (transaction) => {
      const preview = await planImport(transaction, { kind, file, shopId, answers }, writeContext);
      if (preview.questions.length > 0)
        throw new CliError(describeQuestions(preview, t, await getSettings(transaction)));
      await commitImport(transaction, preview, writeContext);
      return preview;
    });
    writeJson(context, summarizePlan(plan, file));
  },
};
