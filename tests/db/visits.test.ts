import { getMovementPage } from '@/db/repos/movement-history';
import { updateMovement } from '@/db/repos/movements';
import { updateProduct } from '@/db/repos/products';
import { getReceivableBalance } from '@/db/repos/receivable-balances';
import { setShopPrice } from '@/db/repos/shop-prices';
import { listDraftEntries, replaceVisitDraft } from '@/db/repos/visits/drafts';
import { undoVisit } from '@/db/repos/visits/records';
import { getVisitSheet } from '@/db/repos/visits/sheet';
import { getVisitSummary } from '@/db/repos/visits/summary';
import { InsufficientStockError } from '@/lib/errors';
import { createEmptyEntry } from '@/lib/visits/model';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import {
  addMovements,
  addShop,
  addStockedShelf,
  dumpDatabase,
  getOnHandQuantity,
  getShelfQuantity,
  openTestDatabase,
  runWrite,
  TODAY,
} from '../support/test-database';
import { addVisit, getVisitProduct } from '../support/visits';

describe.each(['integer', 'real'])('visits with numbers bound as %s', (numberBinding) => {
  let database;
  let shelf;

  beforeEach(async () => {
    database = await openTestDatabase(openNodeDriver(':memory:', numberBinding));
    shelf = await addStockedShelf(database, {
      quantity: 10,
      date: '2026-06-01',
      shop: { commissionBasisPoints: 3000 },
    });
  });

  const addShelfVisit = (values) => addVisit(database, shelf, values);
  const undoSavedVisit = (id) =>
    runWrite(database, (transaction, context) => undoVisit(transaction, id, context));
  const getBalance = () => getReceivableBalance(database, shelf.shopId);
  const listOfType = async (type) => (await getMovementPage(database, { type })).entries;
  const listSheetProductIds = async () =>
    (await getVisitSheet(database, shelf.shopId, TODAY)).listedProductIds;
  const changeProduct = (changes) =>
    runWrite(database, (transaction, context) =>
      updateProduct(transaction, shelf.productId, changes, context),
    );
  const saveDraft = async (values) => {
    const entry = { ...createEmptyEntry(await getVisitProduct(database, shelf)), ...values };
    await database.transaction((transaction) => replaceVisitDraft(transaction, shelf.shopId, [entry]));
    return entry;
  };

  describe('saving', () => {
    it('sells the expected units that were neither counted nor lost', async () => {
      await addShelfVisit({ countedQuantity: 4, lostQuantity: 1 });
      expect(await listOfType('sale')).toMatchObject([{ quantity: 5, unitPrice: 10000 }]);
    });

    it('sells nothing when the count is empty', async () => {
      await addShelfVisit({ refillQuantity: 2 });
      expect(await getShelfQuantity(database, shelf)).toBe(12);
    });

    it('treats returned units as part of the count', async () => {
      await addShelfVisit({ countedQuantity: 4, returnedQuantity: 3 });
      expect(await listOfType('sale')).toMatchObject([{ quantity: 6 }]);
      expect(await getShelfQuantity(database, shelf)).toBe(1);
    });

    it('sells at the shop price', async () => {
      await runWrite(database, (transaction) => setShopPrice(transaction, { ...shelf, sellPrice: 12000 }));
      await addShelfVisit({ countedQuantity: 9 });
      expect(await listOfType('sale')).toMatchObject([{ unitPrice: 12000 }]);
    });

    it('sells at a price entered for this visit', async () => {
      await addShelfVisit({ countedQuantity: 9, unitPrice: 8000 });
      expect(await listOfType('sale')).toMatchObject([{ unitPrice: 8000 }]);
    });

    it('asks 4.51 and then 4.52 for two sales of 6.45 at 30%', async () => {
      await changeProduct({ sellPrice: 645 });
      const ids = [await addShelfVisit({ countedQuantity: 9 }), await addShelfVisit({ countedQuantity: 8 })];
      const summaries = await Promise.all(ids.map((id) => getVisitSummary(database, id)));
      expect(summaries.map(({ totals }) => totals.sellerShare)).toEqual([451, 452]);
    });

    it.each([
      ['a refill above on-hand stock', { refillQuantity: 11 }, 'refillExceedsOnHand'],
      ['a return above the count', { countedQuantity: 2, returnedQuantity: 3 }, 'returnExceedsShelf'],
      ['an uncounted loss above the expected quantity', { lostQuantity: 11 }, 'lossExceedsShelf'],
      ['a surplus with no reason', { countedQuantity: 11 }, 'unexplainedSurplus'],
      [
        'a miscount with no earlier sale',
        { countedQuantity: 11, surplusReason: 'miscount' },
        'correctionExceedsSale',
      ],
      [
        'a refund with no earlier sale',
        { countedQuantity: 11, surplusReason: 'refund' },
        'refundExceedsSales',
      ],
      [
        'a delivery above on-hand stock',
        { countedQuantity: 21, surplusReason: 'delivery' },
        'deliveryExceedsOnHand',
      ],
      ['a count made before a stock change', { countedQuantity: 4, expectedQuantity: 9 }, 'staleCount'],
    ])('rejects %s', async (_, values, problem) => {
      await expect(addShelfVisit(values)).rejects.toMatchObject({ details: { problem } });
    });

    it('writes nothing when the payment is invalid', async () => {
      const expectedDump = await dumpDatabase(database);
      await expect(addShelfVisit({ countedQuantity: 4, paymentAmount: -1 })).rejects.toThrow();
      expect(await dumpDatabase(database)).toEqual(expectedDump);
    });
  });

  describe('a count above the expected quantity', () => {
    beforeEach(() => addShelfVisit({ countedQuantity: 6, today: '2027-01-14' }));

    it("reduces the previous visit's sale after a miscount", async () => {
      await addShelfVisit({ countedQuantity: 7, surplusReason: 'miscount' });
      expect(await listOfType('sale')).toMatchObject([{ quantity: 3, date: '2027-01-14' }]);
    });

    it('reports the correction as a negative share', async () => {
      const id = await addShelfVisit({ countedQuantity: 7, surplusReason: 'miscount' });
      expect((await getVisitSummary(database, id)).totals.sellerShare).toBe(-7000);
    });

    it('takes an unrecorded delivery from on-hand stock', async () => {
      await addShelfVisit({ countedQuantity: 8, surplusReason: 'delivery' });
      expect(await getOnHandQuantity(database, shelf.productId)).toBe(8);
    });

    it('keeps an unrecorded delivery apart from the refill in the summary', async () => {
      const id = await addShelfVisit({ countedQuantity: 8, surplusReason: 'delivery', refillQuantity: 3 });
      expect((await getVisitSummary(database, id)).lines).toMatchObject([
        { deliveredQuantity: 2, refillQuantity: 3 },
      ]);
    });

    it('refunds at the price of the latest sale', async () => {
      await changeProduct({ sellPrice: 99900 });
      await addShelfVisit({ countedQuantity: 7, surplusReason: 'refund' });
      expect(await getBalance()).toBe(21000);
    });
  });

  describe('undoing', () => {
    it('removes the movements, the counts and the payment', async () => {
      const { sqlite_sequence: _, ...expectedDump } = await dumpDatabase(database);
      await undoSavedVisit(
        await addShelfVisit({ countedQuantity: 4, refillQuantity: 6, lostQuantity: 1, paymentAmount: 100 }),
      );
      expect(await dumpDatabase(database)).toMatchObject(expectedDump);
    });

    it.each([
      ['reduced', 7],
      ['deleted', 10],
    ])('restores a sale that a correction %s', async (_, countedQuantity) => {
      await addShelfVisit({ countedQuantity: 6, unitPrice: 9000, today: '2027-01-14' });
      const [{ batchId }] = await listOfType('sale');
      await changeProduct({ costPrice: 1 });
      await undoSavedVisit(await addShelfVisit({ countedQuantity, surplusReason: 'miscount' }));
      expect(await listOfType('sale')).toMatchObject([
        { batchId, quantity: 4, unitPrice: 9000, unitCost: 5000, date: '2027-01-14' },
      ]);
    });

    it('returns corrected units to the visited shop after their sale was moved to another', async () => {
      const shopId = await addShop(database, { name: 'Shop B', commissionBasisPoints: 3000 });
      await addMovements(database, { type: 'restock', ...shelf, shopId, quantity: 5 });
      await addShelfVisit({ countedQuantity: 6, today: '2027-01-14' });
      const id = await addShelfVisit({ countedQuantity: 7, surplusReason: 'miscount' });
      const [sale] = await listOfType('sale');
      await runWrite(database, (transaction, context) =>
        updateMovement(transaction, { id: sale.id, changes: { shopId } }, context),
      );

      await undoSavedVisit(id);

      expect(await listOfType('sale')).toMatchObject([
        { shopId: shelf.shopId, quantity: 1 },
        { shopId, quantity: 3 },
      ]);
    });

    it('is refused while the shop has a later visit', async () => {
      const id = await addShelfVisit({ countedQuantity: 6 });
      await addShelfVisit({ countedQuantity: 5 });
      await expect(undoSavedVisit(id)).rejects.toMatchObject({ reason: 'laterVisitExists' });
    });

    it('is refused when the refill has since been sold', async () => {
      const id = await addShelfVisit({ refillQuantity: 5 });
      await addMovements(database, { type: 'sale', ...shelf, quantity: 12 });
      await expect(undoSavedVisit(id)).rejects.toThrow(InsufficientStockError);
    });
  });

  describe('the sheet', () => {
    it('lists a product that sold out recently', async () => {
      await addShelfVisit({ countedQuantity: 0, today: '2027-01-01' });
      expect(await listSheetProductIds()).toEqual([shelf.productId]);
    });

    it('omits a product that sold out long ago', async () => {
      await addShelfVisit({ countedQuantity: 0, today: '2026-07-01' });
      expect(await listSheetProductIds()).toEqual([]);
    });

    it('omits a product whose last units were taken back', async () => {
      await addShelfVisit({ countedQuantity: 4, returnedQuantity: 4 });
      expect(await listSheetProductIds()).toEqual([]);
    });

    it('returns the stored draft', async () => {
      const entry = await saveDraft({ countedQuantity: 0, refillQuantity: 3, unitPrice: 50 });
      expect((await getVisitSheet(database, shelf.shopId, TODAY)).draftEntries).toEqual([entry]);
    });

    it('has no draft after the visit is saved', async () => {
      await addShelfVisit(await saveDraft({ countedQuantity: 3 }));
      expect(await listDraftEntries(database, shelf.shopId)).toEqual([]);
    });
  });
});
