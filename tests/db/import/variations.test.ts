import { writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';

import { openStockedDatabase, previewImport, readFixture } from '../../support/imports';
import { openTestDatabase } from '../../support/test-database';

const toCsv = (rows, options) => Papa.unparse(rows, { newline: '\n', ...options });
const mapCells = (rows, mapCell) => [rows[0], ...rows.slice(1).map((row) => row.map(mapCell))];
const replaceInCells = (rows, pattern, replacement) =>
  mapCells(rows, (cell) => cell.replace(pattern, replacement));
const AMOUNT = /^(-?)(\d*?)(\d{1,3})\.(\d\d)$/;
const DATE = /^(\d{4})-(\d\d)-(\d\d)$/;
const groupThousands =
  (group, separator, prefix = '') =>
  (_, sign, thousands, units, cents) =>
    `${sign}${prefix}${thousands && thousands + group}${units}${separator}${cents}`;

function toWorkbookCell(cell) {
  if (DATE.test(cell)) return new Date(`${cell}T00:00:00Z`);
  return /^-?[1-9][\d.]*$/.test(cell) ? Number(cell) : cell;
}

const VARIATIONS = {
  semicolons: (rows) => toCsv(rows, { delimiter: ';' }),
  tabs: (rows) => toCsv(rows, { delimiter: '\t' }),
  'quoted cells and CRLF': (rows) => toCsv(rows, { quotes: true, newline: '\r\n' }),
  'CR line ends': (rows) => toCsv(rows, { newline: '\r' }),
  'mixed line ends': (rows) => toCsv(rows).replace('\n', '\r\n'),
  'a byte order mark': (rows) => `\uFEFF${toCsv(rows)}`,
  'UTF-16LE': (rows) => Buffer.from(`\uFEFF${toCsv(rows, { delimiter: '\t' })}`, 'utf16le'),
  'UTF-16BE': (rows) => Buffer.from(`\uFEFF${toCsv(rows)}`, 'utf16le').swap16(),
  'upper-case headers': ([header, ...rows]) => toCsv([header.map((cell) => cell.toUpperCase()), ...rows]),
  'padded cells': (rows) => toCsv(rows.map((row) => row.map((cell) => ` ${cell}  `))),
  'a space before quoted cells': (rows) =>
    toCsv(rows.map((row) => row.map((cell) => (/[",\n]/.test(cell) ? cell : `<${cell}>`))))
      .replaceAll('<', ' "')
      .replaceAll('>', '"'),
  'title rows': (rows) => `sep=;\nMy stock, December\n\n${toCsv(rows, { delimiter: ';' })}`,
  'empty rows': (rows) => toCsv(rows.flatMap((row) => [row, [], row.map(() => '')])),
  'a repeated header': (rows) => toCsv([...rows.slice(0, 2), rows[0], ...rows.slice(2)]),
  'a totals row': (rows) => toCsv([...rows, ['Total:', '', '', '12']]),
  'reversed columns': (rows) => toCsv(rows.map((row) => row.toReversed())),
  'an unknown column': (rows) => toCsv(rows.map((row, index) => [index === 0 ? 'Shelf' : 'top', ...row])),
  'a delimiter after each data row': ([header, ...rows]) =>
    toCsv([header, ...rows.map((row) => [...row, ''])]),
  'decimal commas': (rows) =>
    toCsv(replaceInCells(rows, AMOUNT, groupThousands('.', ',')), { delimiter: ';' }),
  'spaces between thousands': (rows) => toCsv(replaceInCells(rows, AMOUNT, groupThousands('\u00A0', ','))),
  'currency symbols': (rows) => toCsv(replaceInCells(rows, AMOUNT, groupThousands(',', '.', '$'))),
  'day-first dates': (rows) => toCsv(replaceInCells(rows, DATE, '$3.$2.$1')),
  'month-first dates with a time': (rows) => toCsv(replaceInCells(rows, DATE, '$2/$3/$1 4:05 PM')),
  'a workbook': (rows) => writeXlsx({ sheets: [{ name: 'Sheet1', rows: mapCells(rows, toWorkbookCell) }] }),
};

describe.each([
  ['shops', openTestDatabase],
  ['products', openTestDatabase],
  ['opening-stock', openStockedDatabase, (text) => text.replaceAll('Harbor Books', 'Juniper & Co')],
  ['movements', openStockedDatabase],
  ['sales', openStockedDatabase],
])('a file of %s', (kind, openDatabase, editFixture = (text) => text) => {
  const text = editFixture(readFixture(`${kind}.csv`));
  let database;
  beforeAll(async () => {
    database = await openDatabase();
  });

  async function previewChanges(content) {
    const plan = await previewImport(database, kind, content, { shopId: '1', amountType: 'from-header' });
    const { questions, shops, products, movements } = plan;
    expect(plan.readyRowCount).toBeGreaterThan(0);
    return { questions, shops, products, movements };
  }

  it.each(Object.keys(VARIATIONS))('gives the same result with %s', async (name) => {
    const content = await VARIATIONS[name](Papa.parse(text.trim()).data);
    expect(await previewChanges(content)).toEqual(await previewChanges(text));
  });
});
