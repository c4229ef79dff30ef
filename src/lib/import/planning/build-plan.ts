import type { ProgressCallback } from '../../progress';
import type { ImportKind, ImportProfile } from '../answers';
import { resolveCellFormat } from '../cells/cell-format';
import { collectFieldValues } from '../cells/field-values';
import { createRowReader } from '../cells/row-reader';
import { createRowClassifier, type TableRow } from '../cells/table-rows';
import { forEachInChunks } from '../chunks';
import { type Field, isMapped, listMissingFields } from '../columns/fields';
import { detectLayout, type TableLayout } from '../columns/layout';
import { toProfileHeaderKeys } from '../columns/profile-columns';
import { type Cell, isFilledCell } from '../files/sheet';
import type { ImportPlan, ImportQuestion, ImportRequest, PlannedChanges, SkippedRow } from '../plan';
import type { StoredRecords } from '../stored-records';
import { planMovements } from './plan-movements';
import { planOpeningStock } from './plan-opening-stock';
import { planProducts } from './plan-products';
import { planSales } from './plan-sales';
import { planShops } from './plan-shops';
import { calculatePlanTotals } from './plan-totals';
import type { PlanningContext } from './planning-context';
import { splitPlanningProgress } from './planning-progress';

const PLANNERS: Record<ImportKind, (context: PlanningContext) => Promise<Partial<PlannedChanges>>> = {
  shops: planShops,
  products: planProducts,
  'opening-stock': planOpeningStock,
  movements: planMovements,
  sales: planSales,
};

const NO_CHANGES: PlannedChanges = {
  readyRowCount: 0,
  shops: { additions: [], updates: [] },
  products: { additions: [], updates: [] },
  changedRecordCount: 0,
  movements: [],
  reportedSales: [],
  comparison: [],
  missingStock: [],
};

/** Until these are answered, invalid rows and missing stock may be the result of a wrong cell format. */
const FORMAT_QUESTIONS: readonly ImportQuestion['type'][] = [
  'column',
  'dateOrder',
  'decimalSeparator',
  'period',
];

function listUnresolvedFields(
  { kind, shopId }: ImportRequest,
  { mapping, ambiguousFields }: TableLayout,
): Field[] {
  const lacksShop = kind === 'opening-stock' && shopId === undefined && !isMapped(mapping, 'shop');
  return [
    ...new Set([
      ...listMissingFields(kind, mapping),
      ...ambiguousFields,
      ...(lacksShop ? ['shop' as const] : []),
    ]),
  ];
}

async function separateDataRows(
  sheetRows: readonly Cell[][],
  layout: TableLayout,
  { products }: StoredRecords,
  onProgress: ProgressCallback,
) {
  const classifyRow = createRowClassifier(
    sheetRows,
    layout,
    products.map((product) => product.name),
  );
  const rows: TableRow[] = [];
  const skippedRows: SkippedRow[] = [];
  await forEachInChunks(sheetRows, onProgress, (cells, index) => {
    if (index === layout.headerRowIndex || !cells.some(isFilledCell)) return;
    const row = { rowNumber: index + 1, cells };
    const skippedRow = classifyRow(row);
    if (skippedRow) skippedRows.push(skippedRow);
    else rows.push(row);
  });
  return { rows, skippedRows };
}

function listQuestions(context: PlanningContext, isProvisional: boolean): ImportQuestion[] {
  const invalidRows = context.skippedRows.filter((row) => row.reason === 'invalid');
  const hasInvalidRows = invalidRows.length > 0 && !context.answers.skipInvalid && !isProvisional;
  const openItems = context.unmatchedItems.filter((item) => item.recordId === null && !item.isSkipped);
  return [
    ...context.questions.filter((question) => question.type !== 'missingStock'),
    ...openItems.map((item) => ({ type: 'unmatched', item }) as const),
    ...(hasInvalidRows ? [{ type: 'invalidRows', rows: invalidRows } as const] : []),
    ...context.questions.filter((question) => question.type === 'missingStock' && !isProvisional),
  ];
}

function buildProfile({ cellFormat, layout, file }: PlanningContext): ImportProfile {
  return {
    ...cellFormat,
    dateOrder: cellFormat.dateOrder ?? layout.profile?.dateOrder ?? null,
    headerKeys: toProfileHeaderKeys(layout.mapping, layout.headerKeys),
    encoding: file.encoding,
  };
}

/** Calculates everything that importing the file would write, skip or ask. It writes nothing. */
export async function buildImportPlan(
  request: ImportRequest,
  records: StoredRecords,
  onProgress?: ProgressCallback,
): Promise<ImportPlan> {
  const { kind, file, answers } = request;
  const { currencyDecimals, today } = records;
  const progress = splitPlanningProgress(onProgress);
  const layout = detectLayout(kind, file, answers, records.profile);
  const unresolvedFields = listUnresolvedFields(request, layout);
  const sheetRows = unresolvedFields.length > 0 ? [] : (file.sheets[layout.sheetIndex]?.rows ?? []);
  const { rows, skippedRows } = await separateDataRows(sheetRows, layout, records, progress.classifyRows);

  const fieldValues = await collectFieldValues(rows, layout.mapping, progress.collectValues);
  const format = resolveCellFormat({ fieldValues, layout, answers, currencyDecimals });
  const { cellFormat } = format;
  const context: PlanningContext = {
    ...request,
    records,
    layout,
    cellFormat,
    rows,
    fieldValues,
    reader: createRowReader({ ...format, layout, currencyDecimals, today }),
    progress,
    questions: [
      ...unresolvedFields.map((field) => ({ type: 'column', field }) as const),
      ...format.questions,
    ],
    skippedRows,
    unmatchedItems: [],
    notices: new Map(),
  };
  const changes =
    unresolvedFields.length > 0 ? NO_CHANGES : { ...NO_CHANGES, ...(await PLANNERS[kind](context)) };

  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  const isProvisional = context.questions.some((question) => FORMAT_QUESTIONS.includes(question.type));
  return {
    ...changes,
    kind,
    shopId: request.shopId ?? null,
    layout,
    cellFormat,
    totals: await calculatePlanTotals(changes.movements, progress.calculateTotals),
    questions: listQuestions(context, isProvisional),
    isProvisional,
    skippedRows,
    unmatchedItems: context.unmatchedItems,
    notices: context.notices,
    profile: kind === 'sales' ? buildProfile(context) : null,
    revision: records.revision,
  };
}
