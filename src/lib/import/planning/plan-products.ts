import { sumBy } from '../../collections';
import type { Product, ProductInput } from '../../model';
import { parseRecord } from '../../schemas/fields';
import { productSchema } from '../../schemas/product';
import { toSearchKey } from '../../text';
import type { TableRow } from '../cells/table-rows';
import { toHeaderKey } from '../columns/header-key';
import type { PlannedChanges } from '../plan';
import { type CatalogEntry, listFilledFields, planCatalogChanges } from './catalog-changes';
import { createProductIndex } from './catalog-index';
import { fitProductName, joinProductName, toNameKey } from './names';
import { addNotice, type PlanningContext, readRows } from './planning-context';

/** Square's and Loyverse's price of an item whose price is entered at each sale. */
const VARIABLE_PRICE = 'variable';

/** Returns a reader of a row's title. Some vendors give it on only one of a product's variant rows. */
function createTitleReader({ layout, rows, reader }: PlanningContext) {
  const groupHeader = layout.format?.groupHeader;
  const groupIndex = groupHeader === undefined ? -1 : layout.headerKeys.indexOf(toHeaderKey(groupHeader));
  const titlesByGroup = new Map(
    rows
      .filter((row) => row.cells[groupIndex] && reader.readText(row, 'name') !== null)
      .map((row) => [row.cells[groupIndex], reader.readText(row, 'name')]),
  );
  return (row: TableRow) =>
    reader.requireValue(
      row,
      'name',
      reader.readText(row, 'name') ?? titlesByGroup.get(row.cells[groupIndex]) ?? null,
    );
}

/** Returns a lookup by SKU and then by name. A name never matches a product that has another SKU. */
function createProductFinder({ records, rows, reader }: PlanningContext) {
  const { findBySku, findByTitle } = createProductIndex(records.products);
  const skuMatches = new Set(rows.map((row) => findBySku(reader.readText(row, 'sku'))));
  return (sku: string | null, title: string, variant: string | null): Product[] => {
    const skuMatch = findBySku(sku);
    if (skuMatch) return [skuMatch];
    return findByTitle(title, variant).filter(
      (product) => product.sku === null || (sku === null && !skuMatches.has(product)),
    );
  };
}

function readSellPrice({ reader }: PlanningContext, row: TableRow): number {
  if (reader.readText(row, 'sellPrice')?.toLowerCase() === VARIABLE_PRICE) {
    throw reader.createError(row, 'sellPrice', 'variablePrice');
  }
  return reader.requireValue(row, 'sellPrice', reader.readNumber(row, 'sellPrice'));
}

export async function planProducts(context: PlanningContext): Promise<Partial<PlannedChanges>> {
  const { reader } = context;
  const readTitle = createTitleReader(context);
  const findProducts = createProductFinder(context);

  const entries = await readRows(context, (row): CatalogEntry<ProductInput> => {
    const title = readTitle(row);
    const variant = reader.readVariant(row);
    const fullName = joinProductName(title, variant);
    const name = fitProductName(title, variant);
    const notes = [name === fullName ? null : fullName, reader.readText(row, 'notes')];
    const stockLevels = reader.readNumbers(row, 'openingOnHand');
    const values = {
      name,
      sku: reader.readIdentifier(row, 'sku'),
      unit: reader.readText(row, 'unit'),
      costPrice: reader.readNumber(row, 'costPrice'),
      sellPrice: readSellPrice(context, row),
      lowStockThreshold: reader.readNumber(row, 'lowStockThreshold'),
      notes: notes.filter((line) => line !== null).join('\n') || null,
      archived: reader.readBoolean(row, 'archived'),
    };
    const input = parseRecord(productSchema, {
      ...values,
      costPrice: values.costPrice ?? 0,
      lowStockThreshold: values.lowStockThreshold ?? 0,
      archived: values.archived ?? false,
      // An update leaves this alone: the file's quantity already reflects the recorded movements.
      openingOnHand: sumBy(stockLevels, (level) => Math.max(level, 0)),
    });

    const matches = findProducts(values.sku, title, variant);
    if (matches.length === 0 && values.costPrice === null) addNotice(context, 'noCost', row.rowNumber);
    if (name !== fullName) addNotice(context, 'shortenedName', row.rowNumber);
    if (stockLevels.some((level) => level < 0)) addNotice(context, 'negativeStock', row.rowNumber);
    return {
      row,
      identityKey: values.sku === null ? `name:${toNameKey(fullName)}` : `sku:${toSearchKey(values.sku)}`,
      input,
      filledFields: listFilledFields(values),
      matches,
    };
  });

  const { changes, ...counts } = planCatalogChanges(context, 'products', entries);
  return { products: changes, ...counts };
}
