import { readFile, writeFile } from 'node:fs/promises';

import { readBackup } from '@/db/backup/read-backup';
import { restoreBackup } from '@/db/backup/restore-backup';
import { markBackedUp, writeBackup } from '@/db/backup/write-backup';
import { exportDataSet } from '@/db/export/export-data-set';
import { countActiveRecords } from '@/db/repos/free-limits';
import { getReceivableBalances, sumReceivableBalances } from '@/db/repos/receivable-balances';
import { listSalesSubtotals } from '@/db/repos/sales';
import { getStockTotals } from '@/db/repos/stock';
import { EXPORT_DATA_SETS } from '@/lib/export/data-sets';
import { collectBytes } from '@/lib/files';
import { calculateSalesTotals } from '@/lib/money';

import { CliError, parseChoice, parseDateRange, requireArgument } from './arguments';
import { type Command, writeJson } from './command';

export const exportCommand: Command = {
  operandCount: 1,
  run({ database, operands, options, t, writeOutput }) {
    const dataSet = requireArgument(
      'The data set',
      parseChoice('The data set', operands[0], EXPORT_DATA_SETS),
    );
    return exportDataSet(database, { dataSet, range: parseDateRange(options), t, write: writeOutput });
  },
};

export const summaryCommand: Command = {
  operandCount: 0,
  async run(context) {
    const { database, options } = context;
    writeJson(context, {
      shopCount: await countActiveRecords(database, 'shops'),
      productCount: await countActiveRecords(database, 'products'),
      ...(await getStockTotals(database)),
      receivableBalance: sumReceivableBalances(await getReceivableBalances(database)),
      ...calculateSalesTotals(await listSalesSubtotals(database, parseDateRange(options))),
    });
  },
};

export const backupCommand: Command = {
  operandCount: 1,
  async run({ database, operands, options, resolvePath, writeContext: { timestamp } }) {
    const path = resolvePath(requireArgument('FILE', operands[0]));
    if (path === resolvePath(options.database ?? '')) throw new CliError('FILE must not be the database.');
    await writeFile(path, await collectBytes((write) => writeBackup(database, { timestamp, write })));
    await markBackedUp(database, timestamp);
  },
};

export const restoreCommand: Command = {
  operandCount: 1,
  async run({ database, operands, resolvePath }) {
    const bytes = await readFile(resolvePath(requireArgument('FILE', operands[0])));
    await restoreBackup(database, await readBackup(bytes));
  },
};
