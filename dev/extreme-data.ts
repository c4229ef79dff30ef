import { MAX_NAME_LENGTH, MAX_PRICE, MAX_QUANTITY } from '@/constants/limits';
import type { Database } from '@/db/connection';
import { recordMovements } from '@/db/repos/movements';
import { createProducts } from '@/db/repos/products';
import { createShops } from '@/db/repos/shops';
import { type WriteContext, writeRecords } from '@/db/write';
import { addDays } from '@/lib/dates';
import type { MovementInput } from '@/lib/model';

const NAME_PARTS = [
  'Hand-poured midnight fig and cedar ',
  'เทียนหอมกลิ่นมะลิน้ำผึ้งป่า',
  '手工浇注午夜无花果雪松香薰',
];
const LONGEST_NAMES = NAME_PARTS.map((part) => part.repeat(10).slice(0, MAX_NAME_LENGTH));

/** Loads the longest names and the largest amounts, in all three scripts, for checking layouts. */
export function loadExtremeData(database: Database, context: WriteContext): Promise<void> {
  return writeRecords(database, context, async (transaction) => {
    const shops = LONGEST_NAMES.slice(0, 2).map((name) => ({
      name,
      contactName: name,
      phone: '+1 555 0100',
      email: 'a.very.long.mailbox.name@subdomain.example.com',
      addressLine1: name,
      addressLine2: null,
      city: name.slice(0, 30),
      commissionBasisPoints: 3333,
      salesSource: 'counts' as const,
      notes: name,
      archived: false,
    }));
    const products = LONGEST_NAMES.map((name, index) => ({
      name,
      sku: `EXTRA-LONG-SKU-000000${index}`,
      unit: 'gift boxes',
      costPrice: 12_345_678,
      sellPrice: MAX_PRICE,
      openingOnHand: MAX_QUANTITY,
      lowStockThreshold: MAX_QUANTITY,
      notes: name,
      archived: false,
    }));
    const shopIds = await createShops(transaction, shops, context);
    const productIds = await createProducts(transaction, products, context);
    const movements = shopIds.flatMap((shopId) =>
      productIds.flatMap((productId): MovementInput[] => [
        { type: 'restock', shopId, productId, quantity: 499_999, date: addDays(context.today, -45) },
        { type: 'sale', shopId, productId, quantity: 1, date: addDays(context.today, -40) },
        { type: 'sale', shopId, productId, quantity: 333_333, date: context.today, note: LONGEST_NAMES[0] },
      ]),
    );
    await recordMovements(transaction, movements, context);
  });
}
