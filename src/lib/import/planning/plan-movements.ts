import { hasUnitPrice } from '../../model';
import { hasUnmappedMoney } from '../cells/unmapped-money';
import { forEachInChunks } from '../chunks';
import type { PlannedChanges } from '../plan';
import { findDuplicateEntries } from './history-duplicates';
import { type HistoryEntry, readHistoryRows } from './history-rows';
import { type PlanningContext, skipRow } from './planning-context';
import { fillPriceSnapshots } from './price-snapshots';
import { sortByDate } from './sort-by-date';
import { projectStock } from './stock-projection';

function askAboutPrices({ layout, questions }: PlanningContext, entries: readonly HistoryEntry[]): void {
  if (layout.mapping.unitPrice !== undefined || layout.mapping.amount !== undefined) return;
  const pricedRows = entries.filter((entry) => hasUnitPrice(entry.type)).map((entry) => entry.row);
  if (hasUnmappedMoney(pricedRows, layout)) questions.push({ type: 'column', field: 'unitPrice' });
}

export async function planMovements(context: PlanningContext): Promise<Partial<PlannedChanges>> {
  const entries = await sortByDate(await readHistoryRows(context), context.progress.sortRows);
  askAboutPrices(context, entries);

  const duplicates = await findDuplicateEntries(context, entries);
  for (const { row } of duplicates) skipRow(context, row, 'duplicate');
  const newEntries = entries.filter((entry) => !duplicates.has(entry));
  const { acceptedEntries, missingStock, coveringMovements } = await projectStock(context, newEntries);
  const movements = [...coveringMovements];
  await forEachInChunks(acceptedEntries, context.progress.buildMovements, (entry) =>
    movements.push(...entry.movements),
  );
  return {
    readyRowCount: acceptedEntries.length,
    missingStock,
    movements: await fillPriceSnapshots(context, movements),
  };
}
