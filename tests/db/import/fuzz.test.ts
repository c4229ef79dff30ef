import fc from 'fast-check';

import { loadImportFile, planImport } from '@/db/import/plan-import';
import { isValidDate } from '@/lib/dates';
import { ImportError } from '@/lib/errors';
import { DATE_ORDERS, IMPORT_KINDS } from '@/lib/import/answers';
import { parseDateCell } from '@/lib/import/cells/dates';
import { parseNumberCell } from '@/lib/import/cells/numbers';
import { toHeaderKey } from '@/lib/import/columns/header-key';
import { recognizeColumns } from '@/lib/import/columns/recognize-columns';

import { commitPlan, DECEMBER, openStockedDatabase, readFixture } from '../../support/imports';
import { WRITE_CONTEXT } from '../../support/test-database';

const SEED = 2027;
const NUMBER_TOKENS = ['0', '1', '12', '31', '000', '2026', '2569', '999999999', '๕', '５'];
const SYMBOL_TOKENS = ['.', ',', '-', '/', ':', ' ', '(', ')', '%', '$', '฿'];
const SYNTAX_TOKENS = ['e', 'Jan', 'ม.ค.', '年', '"', "'", '\n', ';', '\t'];
const KEYWORD_TOKENS = ['Name', 'Price', 'Qty', 'Date', 'Sale', 'Refund', 'Total', '__proto__'];
const TOKENS = [...NUMBER_TOKENS, ...SYMBOL_TOKENS, ...SYNTAX_TOKENS, ...KEYWORD_TOKENS];
const tokenText = fc.array(fc.constantFrom(...TOKENS), { maxLength: 7 }).map((tokens) => tokens.join(''));
const cell = fc.oneof({ arbitrary: tokenText, weight: 6 }, fc.string({ unit: 'binary' }), fc.double());

it('parses any amount to a whole number or a typed failure', () => {
  const property = fc.property(cell, fc.nat(3), fc.constantFrom('.', ','), (value, decimals, separator) => {
    const result = parseNumberCell(value, 'amount', decimals, separator);
    return result.ok
      ? Number.isInteger(result.value)
      : ['empty', 'malformed', 'tooManyDecimals'].includes(result.reason);
  });
  fc.assert(property, { seed: SEED, numRuns: 20_000 });
});

it('parses any date to a valid date or null', () => {
  const property = fc.property(cell, fc.constantFrom(...DATE_ORDERS), (value, order) => {
    const date = parseDateCell(value, order);
    return date === null || isValidDate(date);
  });
  fc.assert(property, { seed: SEED, numRuns: 20_000 });
});

it('maps any header row to distinct columns of that row', () => {
  const property = fc.property(fc.array(cell), fc.constantFrom(...IMPORT_KINDS), (headers, kind) => {
    const indexes = Object.values(recognizeColumns(kind, headers.map(toHeaderKey)).mapping).flat();
    return new Set(indexes).size === indexes.length && indexes.every((index) => index in headers);
  });
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

it('either commits a damaged file’s plan or fails with an ImportError or a question', async () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), tokenText), { minLength: 1, maxLength: 3 });
  const answers = {
    skipInvalid: true,
    skipUnmatched: true,
    addMissingStock: true,
    updateExisting: true,
    amountType: 'from-header',
    period: DECEMBER,
  };
  const database = await openStockedDatabase();
  let commitCount = 0;

  const property = fc.asyncProperty(fc.constantFrom(...IMPORT_KINDS), edits, async (kind, textEdits) => {
    const text = textEdits.reduce(
      (content, [position, length, insertion]) => {
        const start = position % content.length;
        return content.slice(0, start) + insertion + content.slice(start + length);
      },
      readFixture(`${kind}.csv`),
    );
    const result = await loadImportFile(database, new TextEncoder().encode(text)).catch((error) => {
      expect(error).toBeInstanceOf(ImportError);
    });
    if (!result) return;
    const plan = await planImport(database, { kind, file: result.file, shopId: '1', answers }, WRITE_CONTEXT);
    if (plan.questions.length > 0) return;
    await commitPlan(database, plan);
    commitCount += 1;
  });
  await fc.assert(property, { seed: SEED, numRuns: 600 });
  expect(commitCount).toBeGreaterThan(300);
});
