import type { ShopInput } from '../../model';
import { parseRecord } from '../../schemas/fields';
import { shopSchema } from '../../schemas/shop';
import type { PlannedChanges } from '../plan';
import { type CatalogEntry, listFilledFields, planCatalogChanges } from './catalog-changes';
import { createNameIndex } from './catalog-index';
import { toNameKey } from './names';
import { addNotice, type PlanningContext, readRows } from './planning-context';

export async function planShops(context: PlanningContext): Promise<Partial<PlannedChanges>> {
  const { reader } = context;
  const findShops = createNameIndex(context.records.shops);

  const entries = await readRows(context, (row): CatalogEntry<ShopInput> => {
    const name = reader.requireValue(row, 'name', reader.readText(row, 'name'));
    const values = {
      contactName: reader.readText(row, 'contact'),
      phone: reader.readIdentifier(row, 'phone'),
      email: reader.readText(row, 'email'),
      addressLine1: reader.readText(row, 'address1'),
      addressLine2: reader.readText(row, 'address2'),
      city: reader.readText(row, 'city'),
      commissionBasisPoints: reader.readCommission(row),
      notes: reader.readText(row, 'notes'),
      archived: reader.readBoolean(row, 'archived'),
    };
    const input = parseRecord(shopSchema, {
      ...values,
      name,
      commissionBasisPoints: values.commissionBasisPoints ?? 0,
      archived: values.archived ?? false,
      salesSource: 'counts',
    });
    const matches = findShops(name);
    if (matches.length === 0 && values.commissionBasisPoints === null)
      addNotice(context, 'noCommission', row.rowNumber);
    return {
      row,
      identityKey: `name:${toNameKey(name)}`,
      input,
      filledFields: listFilledFields(values),
      matches,
    };
  });

  const { changes, ...counts } = planCatalogChanges(context, 'shops', entries);
  return { shops: changes, ...counts };
}
