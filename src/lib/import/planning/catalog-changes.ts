import { FREE_RECORD_LIMITS } from '@/constants/limits';

import type { Id } from '../../model';
import type { TableRow } from '../cells/table-rows';
import type { CatalogChanges } from '../plan';
import { type PlanningContext, rejectRow, skipRow } from './planning-context';

/** One row of a shops or products file. */
export interface CatalogEntry<Input> {
  row: TableRow;
  /** Equal for rows that describe the same record. */
  identityKey: string;
  /** The validated record, with defaults for empty cells. */
  input: Input;
  /** The fields that an update may overwrite: an empty cell never erases a stored value. */
  filledFields: (keyof Input)[];
  /** The stored records that the row may describe. */
  matches: readonly (Input & { id: Id })[];
}

export function listFilledFields<Values extends object>(values: Values): (keyof Values)[] {
  return (Object.keys(values) as (keyof Values)[]).filter((field) => values[field] !== null);
}

function removeRepeatedEntries<Input>(context: PlanningContext, entries: readonly CatalogEntry<Input>[]) {
  const firstInputs = new Map<string, Input>();
  return entries.filter(({ row, identityKey, input, matches: [match, otherMatch] }) => {
    const key = match && !otherMatch ? `id:${match.id}` : identityKey;
    const firstInput = firstInputs.get(key);
    if (firstInput === undefined) firstInputs.set(key, input);
    else if (JSON.stringify(firstInput) === JSON.stringify(input)) skipRow(context, row, 'repeated');
    else rejectRow(context, row, context.reader.createError(row, 'name', 'conflictsWithEarlierRow'));
    return firstInput === undefined;
  });
}

/** A row that may describe several records changes none of them. */
function getChanges<Input>({ input, filledFields, matches }: CatalogEntry<Input>): Partial<Input> | null {
  const [stored, otherMatch] = matches;
  const changedFields =
    stored && !otherMatch ? filledFields.filter((field) => input[field] !== stored[field]) : [];
  if (changedFields.length === 0) return null;
  return Object.fromEntries(changedFields.map((field) => [field, input[field]])) as Partial<Input>;
}

/** Sorts rows into additions, updates and skipped rows, within the free plan's limit. */
export function planCatalogChanges<Input extends { archived: boolean }>(
  context: PlanningContext,
  table: 'shops' | 'products',
  entries: readonly CatalogEntry<Input>[],
) {
  const { records, answers } = context;
  const activeCount = records[table].filter((record) => !record.archived).length;
  let freeSlotCount = records.isPremium ? Infinity : Math.max(0, FREE_RECORD_LIMITS[table] - activeCount);
  const changes: CatalogChanges<Input> = { additions: [], updates: [] };
  let changedRecordCount = 0;

  for (const entry of removeRepeatedEntries(context, entries)) {
    const [stored] = entry.matches;
    const recordChanges = getChanges(entry);
    if (recordChanges) changedRecordCount += 1;
    if (stored && !(recordChanges && answers.updateExisting)) {
      skipRow(context, entry.row, 'exists');
      continue;
    }

    const isActivated = stored ? recordChanges?.archived === false : !entry.input.archived;
    if (isActivated) freeSlotCount -= 1;
    if (isActivated && freeSlotCount < 0) skipRow(context, entry.row, 'overLimit');
    else if (stored && recordChanges) changes.updates.push({ id: stored.id, changes: recordChanges });
    else changes.additions.push(entry.input);
  }

  if (freeSlotCount < 0 && !answers.skipOverLimit) {
    context.questions.push({ type: 'freeLimit', table, excessCount: -freeSlotCount });
  }
  return { changes, changedRecordCount, readyRowCount: changes.additions.length + changes.updates.length };
}
