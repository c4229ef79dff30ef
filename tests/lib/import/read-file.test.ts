import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';

import { BYTES_PER_MEGABYTE } from '@/lib/bytes';
import { OperationCancelledError } from '@/lib/errors';
import { encodeChunk } from '@/lib/files';
import { detectLayout } from '@/lib/import/columns/layout';
import { readImportFile } from '@/lib/import/files/read-file';
import {
  MAX_CSV_ROWS,
  MAX_IMPORT_FILE_MEGABYTES,
  MAX_UNPACKED_XLSX_MEGABYTES,
  MAX_XLSX_ROWS,
} from '@/lib/import/limits';

const GBK_BYTES = Buffer.from('c9ccc6b7', 'hex');
const THAI_BYTES = Buffer.from('cad4b9a4e9d2', 'hex');

const readRows = async (content, options) =>
  (await readImportFile(encodeChunk(content), options)).file.sheets[0].rows;
const expectFailure = (content, reason, options) =>
  expect(readImportFile(encodeChunk(content), options)).rejects.toMatchObject({ reason });

describe('encodings', () => {
  it.each([
    [GBK_BYTES, 'gb18030', '商品'],
    [THAI_BYTES, 'windows-874', 'สินค้า'],
  ])('asks, with a sample under each choice (%#)', async (bytes, encoding, sample) => {
    const { status, choices } = await readImportFile(bytes);
    expect(status).toBe('needsEncoding');
    expect(choices).toContainEqual({ encoding, sample });
    expect(choices.map((choice) => choice.encoding)).toEqual(
      expect.arrayContaining(['gb18030', 'windows-874']),
    );
  });

  it('decodes with the chosen encoding', async () => {
    expect(await readRows(GBK_BYTES, { encoding: 'gbk' })).toEqual([['商品']]);
  });

  it('lets a byte order mark override the chosen encoding', async () => {
    expect(await readRows('\uFEFF商品', { encoding: 'windows-874' })).toEqual([['商品']]);
  });

  it('offers UTF-16 for a file that lacks its byte order mark', async () => {
    const { choices } = await readImportFile(Buffer.from('Name\nShop A', 'utf16le'));
    expect(choices).toEqual([{ encoding: 'utf-16le', sample: 'Name\nShop A' }]);
  });

  it('refuses an unknown encoding', () => expectFailure('Name', 'unknownEncoding', { encoding: 'klingon' }));
});

describe('CSV', () => {
  const LONG_ROWS = Array.from({ length: 20_000 }, (_, index) => [
    `Row ${index}`,
    `line one\r\n"two", ${index}`,
  ]);
  const LONG_TEXT = LONG_ROWS.map(([name, note]) => `${name},"${note.replaceAll('"', '""')}"`).join('\r\n');

  it('reads quoted multi-line cells across chunks', async () => {
    expect(await readRows(LONG_TEXT)).toEqual(LONG_ROWS);
  });

  it('can be cancelled between chunks', async () => {
    const onProgress = () => Promise.reject(new OperationCancelledError());
    await expect(readRows(LONG_TEXT, { onProgress })).rejects.toThrow(OperationCancelledError);
  });

  it('names the row of a quote that is not closed', async () => {
    await expect(readRows('Name,Price\nMug,5\n"Bowl,6\nCup,7')).rejects.toMatchObject({
      reason: 'unbalancedQuote',
      details: { rowNumber: 3 },
    });
  });

  it('keeps an inch mark inside a cell', async () => {
    expect(await readRows('5" pot,12')).toEqual([['5" pot', '12']]);
  });
});

describe('XLSX', () => {
  it('applies percent and zero-padded number formats', async () => {
    const columns = [{ key: 'rate', numFmt: '0%' }, { key: 'sku', numFmt: '0000' }, { key: 'sum' }];
    const workbook = await writeXlsx({
      sheets: [{ name: 'A', columns, data: [{ rate: 0.07, sku: 17, sum: 0.1 + 0.2 }] }],
    });
    expect((await readRows(workbook)).at(-1)).toEqual(['7%', '0017', 0.3]);
  });

  it.each([
    [100 / 3, '#,##0.00', 33.33],
    [-1.005, '"$"0.00', -1.01],
    [1 / 3, '0.00%', '33.33%'],
    [12.5, '0', 12.5],
    [812345678, '000-000-0000', '0812345678'],
  ])('reads %d in the format %s as %s', async (value, numFmt, expectedCell) => {
    const workbook = await writeXlsx({
      sheets: [{ name: 'A', columns: [{ key: 'value', numFmt }], data: [{ value }] }],
    });
    expect((await readRows(workbook)).at(-1)).toEqual([expectedCell]);
  });

  it('chooses the visible sheet that has the expected columns', async () => {
    const table = [
      ['Name', 'Price'],
      ['Mug', 5],
    ];
    const sheets = [
      { name: 'Old', rows: table, hidden: true },
      { name: 'Cover', rows: [['Catalog']] },
      { name: 'Data', rows: table },
    ];
    const { file } = await readImportFile(await writeXlsx({ sheets }));
    expect(file.sheets[detectLayout('products', file, {}, null).sheetIndex].name).toBe('Data');
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', '', 'emptyFile'],
    ['a file of empty rows', ',,\n\n , ,', 'emptyFile'],
    ['a PDF', '%PDF-1.7', 'unsupportedFile'],
    ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'unsupportedFile'],
    ['an XLS workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacyWorkbook'],
    ['another ZIP archive', zipSync({ 'a.txt': new Uint8Array(3) }), 'unreadableWorkbook'],
    ['invalid UTF-8 after a byte order mark', Buffer.from('efbbbf41ff', 'hex'), 'damagedText'],
  ])('refuses %s', (_, content, reason) => expectFailure(content, reason));

  it('refuses a truncated workbook', async () => {
    const workbook = await writeXlsx({ sheets: [{ name: 'A', rows: [['Name']] }] });
    await expectFailure(workbook.slice(0, -100), 'unreadableWorkbook');
  });

  it('refuses a file over the size limit', () =>
    expectFailure(new Uint8Array(MAX_IMPORT_FILE_MEGABYTES * BYTES_PER_MEGABYTE + 1), 'fileTooLarge'));

  it('refuses a CSV file over the row limit', () =>
    expectFailure('a\n'.repeat(MAX_CSV_ROWS + 1), 'tooManyRows'));

  it('refuses a sheet over the row limit', async () => {
    const rows = Array.from({ length: MAX_XLSX_ROWS + 1 }, () => [1]);
    await expectFailure(await writeXlsx({ sheets: [{ name: 'A', rows }] }), 'tooManyWorkbookRows');
  });

  it('refuses a workbook that unpacks past the limit', async () => {
    const archive = zipSync({
      'sheet.xml': new Uint8Array(MAX_UNPACKED_XLSX_MEGABYTES * BYTES_PER_MEGABYTE + 1),
    });
    await expectFailure(archive, 'workbookTooLarge');
  });
});
