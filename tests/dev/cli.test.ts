import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runCli } from '../../dev/cli/run-cli';
import { buildDatedReport, buildSummaryReport, FIXTURE_DIRECTORY } from '../support/imports';

const SHOP = ['--shop', 'Harbor Books'];
let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'tallyshelf-cli-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

async function runCommand(...argumentList) {
  let output = '';
  let errorOutput = '';
  const exitCode = await runCli(['--database', 'books.db', ...argumentList], {
    workingDirectory: directory,
    now: new Date(2027, 0, 28, 12),
    writeOutput: (chunk) => (output += chunk),
    writeError: (text) => (errorOutput += text),
  });
  return { exitCode, output, errorOutput };
}

async function getSummary(...options) {
  return JSON.parse((await runCommand('summary', ...options)).output);
}

async function importFixtures(...kinds) {
  for (const kind of kinds) await runCommand('import', kind, join(FIXTURE_DIRECTORY, `${kind}.csv`));
}

function importReport(content, ...options) {
  writeFileSync(join(directory, 'report.csv'), content);
  return runCommand('import', 'sales', 'report.csv', ...SHOP, ...options);
}

describe('summary', () => {
  it('creates a missing database', async () => {
    expect(await getSummary()).toEqual({
      shopCount: 0,
      productCount: 0,
      unitsOnHand: 0,
      unitsAtShops: 0,
      receivableBalance: 0,
      unitsSold: 0,
      revenue: 0,
      costOfGoodsSold: 0,
      commission: 0,
      profit: 0,
    });
  });

  it('limits the sales figures, and no others, to the period', async () => {
    await importFixtures('shops', 'products', 'movements');
    expect(await getSummary('--from', '2026-11-01', '--to', '2026-11-15')).toEqual({
      shopCount: 3,
      productCount: 4,
      unitsOnHand: 337,
      unitsAtShops: 6,
      receivableBalance: 115210,
      unitsSold: 5,
      revenue: 11250,
      costOfGoodsSold: 4500,
      commission: 2250,
      profit: 4500,
    });
  });
});

describe('import', () => {
  beforeEach(() => importFixtures('shops', 'products', 'opening-stock'));

  it('prints the counts as JSON', async () => {
    const { exitCode, output } = await importReport(
      `${buildDatedReport(['2027-01-05', 3, 100])}\nTotal,,3,100`,
    );
    expect(exitCode).toBe(0);
    expect(JSON.parse(output)).toMatchObject({
      importedRowCount: 1,
      skippedRowCounts: { totals: 1 },
      revenue: 10000,
    });
  });

  const THAI_REPORT = Buffer.concat([
    Buffer.from('cad4b9a4e9d2', 'hex'),
    Buffer.from(',Qty,Date\nFig candle,1,2027-01-05'),
  ]);
  const QUESTIONS = [
    [['--date-order', 'dmy'], buildDatedReport(['03/01/2026', 1, 24]), 2400],
    [['--decimal-separator', ','], buildDatedReport(['2027-01-05', 1, '1.250']), 125000],
    [['--encoding', 'windows-874'], THAI_REPORT, 2400],
    [['--from', '2026-12-01', '--to', '2026-12-31'], buildSummaryReport(2, 48), 4800],
    [['--current-prices'], 'Date,Product,Quantity,Shelf\n2027-01-05,Fig candle,1,7', 2400],
    [
      ['--skip-invalid'],
      `${buildDatedReport(['2027-01-05', 1, 24], ['2027-01-05', 'x', 5])}\n2027-01-05,Ring,1,9`,
      2400,
    ],
  ];

  it.each(QUESTIONS)('changes nothing and asks for %s', async ([option], content) => {
    const previousSummary = await getSummary();
    expect(await importReport(content)).toEqual({
      exitCode: 1,
      output: '',
      errorOutput: expect.stringContaining(option),
    });
    expect(await getSummary()).toEqual(previousSummary);
  });

  it.each(QUESTIONS)('imports once it has %s', async (options, content, revenue) => {
    await importReport(content, ...options);
    expect((await getSummary()).revenue).toBe(revenue);
  });

  it('applies --amount-type', async () => {
    await importReport(buildDatedReport(['2027-01-05', 1, '70.00']), '--amount-type', 'payout');
    expect(await getSummary()).toMatchObject({ revenue: 10000, receivableBalance: 7000 });
  });

  it('names the row, the column and the value of an invalid cell', async () => {
    const { errorOutput } = await importReport(buildDatedReport(['2027-01-05', '1.5', 24]));
    expect(errorOutput).toContain('Row 2: Quantity “1.5”: This is not a whole number');
  });

  it('names the product that a shop sold more of than it held', async () => {
    const { errorOutput } = await importReport(buildDatedReport(['2027-01-05', 25, 600]), '--skip-invalid');
    expect(errorOutput).toContain('"Fig candle" would be 5 short at "Harbor Books"');
  });
});

describe('export, backup and restore', () => {
  beforeEach(() => importFixtures('shops', 'products', 'movements'));

  it('writes the CSV of a period to standard output', async () => {
    const { output } = await runCommand('export', 'movements', '--from', '2026-12-20', '--to', '2026-12-31');
    expect(output).toBe(
      '\uFEFFDate,Type,Shop,Product,SKU,Quantity,Unit price,Unit cost,Commission %,Note\r\n' +
        '2026-12-20,Adjust,,Oat soap,SOAP-1,-3,,2.25,,Samples\r\n',
    );
  });

  it('restores the records of a backup', async () => {
    const previousSummary = await getSummary();
    await runCommand('backup', 'books.zip');
    await importFixtures('opening-stock');
    await runCommand('restore', 'books.zip');
    expect(await getSummary()).toEqual(previousSummary);
  });

  it('changes nothing when the backup is truncated', async () => {
    const previousSummary = await getSummary();
    await runCommand('backup', 'books.zip');
    writeFileSync(join(directory, 'books.zip'), readFileSync(join(directory, 'books.zip')).subarray(0, 500));
    expect((await runCommand('restore', 'books.zip')).exitCode).toBe(1);
    expect(await getSummary()).toEqual(previousSummary);
  });
});

describe('invalid arguments', () => {
  it.each([
    [[], 'COMMAND is required'],
    [['sumary'], '"sumary"'],
    [['summary', '--form', '2027-01-01'], '--form'],
    [['summary', '--from', '01/02/2027'], 'YYYY-MM-DD'],
    [['summary', '--from', '2027-01-02', '--to', '2027-01-01'], 'is after'],
    [['summary', 'today'], 'Unexpected argument'],
    [['import', 'shops', 'missing.csv'], 'missing.csv'],
    [['import', 'sales', 'report.csv'], '--shop is required'],
    [['import', 'sales', 'report.csv', ...SHOP], 'No shop is named'],
    [['backup', 'books.db'], 'must not be the database'],
  ])('exits 1 for %j and names the cause', async (argumentList, cause) => {
    expect(await runCommand(...argumentList)).toMatchObject({
      exitCode: 1,
      errorOutput: expect.stringContaining(cause),
    });
  });
});

it('resolves paths against the directory in which npm was called', () => {
  const tsxPath = join(__dirname, '../../node_modules/tsx/dist/cli.mjs');
  const { status } = spawnSync(
    process.execPath,
    [tsxPath, 'dev/cli/main.ts', '--database', 'books.db', 'summary'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, INIT_CWD: directory },
    },
  );
  expect(status).toBe(0);
  expect(existsSync(join(directory, 'books.db'))).toBe(true);
});
