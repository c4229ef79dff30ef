import type { PreviewApp } from '../../browser/preview-app';
import type { Scene } from '../scene';

const SALES_URL = '/import?kind=sales&shopId=4';
const SALES_HEADER = 'Date,Item,Qty,Net Sales,Tax';

const REPORT_WITH_QUESTIONS = `January sales
${SALES_HEADER}
03/01/2026,Cedar mist,2,$48.00,$3.84
04/01/2026,Lip balm,1,$24.00,$1.92
04/01/2026,Fig candle 8oz,1,$24.00,$1.92
05/01/2026,Fig candle 8oz,3,$72.00,$5.76
Total,,7,$168.00,$13.44`;
const CLEAN_REPORT = `${SALES_HEADER}
2020-01-03,Cedar mist,1,$24.00,$1.92
2020-01-14,Lip balm,1,$21.60,$1.73
Total,,2,$45.60,$3.65`;
const FAULTY_REPORT = `${SALES_HEADER}
2020-01-03,Cedar mist,400,"$9,600.00",
2020-01-04,Lip balm,1.5,$24.00,
2020-02-30,Lip balm,1,$24.00,
2020-01-06,Lip balm,1,free,`;
const MIXED_REPORT = [
  SALES_HEADER,
  ...['Brass ring', 'Linocut print A4', 'Wool hat', 'Chili jam', 'Postcard set', 'Leather wallet'].map(
    (name) => `2020-01-03,${name},1,$12.00,`,
  ),
].join('\n');
const SUMMARY_REPORT = 'Item,Sold,Amount\nCedar mist,2,48.00\nLip balm,30,720.00\nWax melts,1,7.00';
const PRODUCTS = `Title,SKU,Price,Quantity
Cedar mist,,26.00,4
Pressed flower bookmark,BM-1,8.50,14
"Hand Thrown Speckled Stoneware Planter With Drainage Hole, Housewarming Gift For Plant Lovers",PL-1,34.00,3`;
const SHOPS =
  'Name,City,Commission %\nCorner Gallery,Leeds,35\nThe Paper Room,York,30\nMill Lane Deli,Otley,25';
const HISTORY = `Date,Type,Shop,Product,Quantity,Unit price
2020-01-02,Adjust,,Cedar mist,12,
2020-01-02,Restock,Juniper & Co,Cedar mist,12,
2020-01-20,Sale,Juniper & Co,Cedar mist,5,24.00
2020-01-31,Return,Juniper & Co,Cedar mist,2,`;
const THAI_IN_WINDOWS_874 = Buffer.from('aad7e8cd2cc3d2a4d20acad4b9a4e9d22c3530', 'hex');
const LARGE_FILE = `Name,Price\n${Array.from({ length: 200_000 }, (_, index) => `Product ${index},5`).join('\n')}`;

type Step = (app: PreviewApp) => Promise<unknown>;

function pickFile(name: string, content: string | Uint8Array): Step {
  return (app) => app.pickFile(app.t('import.chooseFile'), name, content);
}

function previewFile(name: string, content: string): Step {
  return async (app) => {
    await pickFile(name, content)(app);
    await app.waitForText(app.t('import.previewTitle'));
  };
}

function runSteps(...steps: Step[]): Step {
  return async (app) => {
    for (const step of steps) await step(app);
  };
}

const openAmountTypes: Step = ({ t, tap }) => tap(t('import.questions.amountType', { header: 'Net Sales' }));
const confirmAmounts = runSteps(openAmountTypes, ({ t, tap }) =>
  tap(t('import.amountTypes.line-total.title')),
);
const previewQuestions = previewFile('january-sales.csv', REPORT_WITH_QUESTIONS);
const previewCleanReport = runSteps(previewFile('january-sales.csv', CLEAN_REPORT), confirmAmounts);
const previewFaults = previewFile('january-sales.csv', FAULTY_REPORT);
const previewComparison = runSteps(previewFile('summary.csv', SUMMARY_REPORT), ({ t, tap }) =>
  tap(t('import.actions.usePeriod')),
);
const previewUpdates = runSteps(previewFile('listings.csv', PRODUCTS), ({ t, tap }) =>
  tap(t('import.update.title', { count: 1 })),
);
const tapCommit: Step = ({ t, tap }) => tap(t('import.kinds.sales.commit', { count: 2 }));
const commitReport = runSteps(previewCleanReport, tapCommit, ({ t, waitForText }) =>
  waitForText(t('import.result.paidQuestion')),
);
const openRows: Step = ({ t, tap }) => tap(t('import.actions.seeRows'));
const PRODUCTS_URL = '/import?kind=products';

export default [
  { name: 'import-start', url: '/import', data: 'empty' },
  { name: 'import-start-no-catalog', url: '/import?kind=movements', data: 'empty' },
  {
    name: 'import-start-no-shop',
    url: '/import?kind=sales',
    prepare: ({ t, tap }) => tap(t('import.chooseFile')),
  },
  { name: 'import-start-refused', url: SALES_URL, prepare: pickFile('report.pdf', '%PDF-1.7') },
  {
    name: 'import-start-progress',
    url: PRODUCTS_URL,
    prepare: runSteps(pickFile('products.csv', LARGE_FILE), ({ t, waitForText }) =>
      waitForText(t('import.checking')),
    ),
  },
  { name: 'import-encoding', url: PRODUCTS_URL, prepare: pickFile('products.csv', THAI_IN_WINDOWS_874) },
  { name: 'import-questions', url: SALES_URL, prepare: previewQuestions },
  {
    name: 'import-match',
    url: SALES_URL,
    prepare: runSteps(previewQuestions, ({ t, tap }) => tap(t('import.quoted', { text: 'Fig candle 8oz' }))),
  },
  {
    name: 'import-date-order',
    url: SALES_URL,
    prepare: runSteps(previewQuestions, ({ t, tap }) =>
      tap(t('import.questions.dateOrder', { example: '03/01/2026' })),
    ),
  },
  { name: 'import-amount-type', url: SALES_URL, prepare: runSteps(previewQuestions, openAmountTypes) },
  {
    name: 'import-separator',
    url: PRODUCTS_URL,
    prepare: runSteps(previewFile('products.csv', 'Name;Price\nQuilt;1.250'), ({ t, tap }) =>
      tap(t('import.questions.decimalSeparator', { example: '1.250' })),
    ),
  },
  { name: 'import-ready', url: SALES_URL, prepare: previewCleanReport, height: 1000 },
  {
    name: 'import-skipped-rows',
    url: SALES_URL,
    prepare: runSteps(previewCleanReport, ({ t, tap }) => tap(t('import.skipReasons.totals'))),
  },
  {
    name: 'import-extreme',
    url: '/import?kind=sales&shopId=1',
    data: 'extreme',
    prepare: previewFile(
      `${'consignment-sales-'.repeat(5)}.csv`,
      `${SALES_HEADER}\n2020-01-03,${'Hand thrown planter '.repeat(6)},999999,999989990000.01,`,
    ),
  },
  { name: 'import-faults', url: SALES_URL, prepare: previewFaults },
  {
    name: 'import-invalid-rows',
    url: SALES_URL,
    prepare: runSteps(previewFaults, ({ t, tap }) => tap(t('import.questions.invalidRows', { count: 3 }))),
  },
  {
    name: 'import-missing-stock',
    url: SALES_URL,
    prepare: runSteps(previewFaults, ({ t, tap }) => tap(t('import.questions.missingAtShop'))),
  },
  { name: 'import-many-unmatched', url: SALES_URL, prepare: previewFile('all-makers.csv', MIXED_REPORT) },
  {
    name: 'import-matches',
    url: SALES_URL,
    prepare: runSteps(previewFile('all-makers.csv', MIXED_REPORT), ({ t, tap }) =>
      tap(t('import.items.more', { count: 2 })),
    ),
  },
  { name: 'import-period', url: SALES_URL, prepare: previewFile('summary.csv', SUMMARY_REPORT) },
  { name: 'import-comparison', url: '/import?kind=sales&shopId=1', prepare: previewComparison },
  {
    name: 'import-comparison-all',
    url: '/import?kind=sales&shopId=1',
    prepare: runSteps(previewComparison, ({ t, tap }) => tap(t('common.seeAll'))),
  },
  {
    name: 'import-columns',
    url: PRODUCTS_URL,
    prepare: runSteps(previewFile('liste.csv', 'Artikel,Preis\nSchale,16.00'), ({ t, tap }) =>
      tap(t('import.actions.change')),
    ),
  },
  { name: 'import-products', url: PRODUCTS_URL, prepare: previewUpdates },
  { name: 'import-product-rows', url: PRODUCTS_URL, prepare: runSteps(previewUpdates, openRows) },
  {
    name: 'import-free-limit',
    url: '/import?kind=shops',
    data: 'empty',
    plan: 'free',
    prepare: previewFile('shops.csv', SHOPS),
  },
  {
    name: 'import-nothing-new',
    url: '/import?kind=shops',
    prepare: previewFile('shops.csv', 'Name\nJuniper & Co'),
  },
  {
    name: 'import-opening-stock',
    url: '/import?kind=opening-stock&shopId=4',
    prepare: previewFile('shelf.csv', 'Product,Quantity\nCedar mist,6\nFig candle,4'),
  },
  {
    name: 'import-history-rows',
    url: '/import?kind=movements',
    prepare: runSteps(previewFile('history.csv', HISTORY), openRows),
  },
  {
    name: 'import-failed',
    url: SALES_URL,
    modes: { sqlite: 'failWrites' },
    prepare: runSteps(previewCleanReport, tapCommit),
  },
  { name: 'import-result', url: SALES_URL, prepare: commitReport },
  {
    name: 'import-undo',
    url: SALES_URL,
    prepare: runSteps(
      commitReport,
      ({ t, tap }) => tap(t('import.result.markPaid')),
      ({ t, tap }) => tap(t('import.result.undo')),
    ),
  },
] satisfies Scene[];
