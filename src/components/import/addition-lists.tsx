import { useTranslation } from 'react-i18next';

import { MOVEMENT_APPEARANCE } from '@/components/movements/movement-appearance';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/context/settings-context';
import { indexBy } from '@/lib/collections';
import type { CatalogChanges } from '@/lib/import/plan';
import { UNIT_EFFECTS } from '@/lib/import/planning/stock-projection';
import type { Id } from '@/lib/model';
import { joinParts } from '@/lib/text';

import { usePreview } from './preview-context';

interface RecordListProps<Input> {
  changes: CatalogChanges<Input>;
  storedRecords: readonly (Input & { id: Id })[];
  describeRecord(record: Input): { subtitle: string; value: string };
}

/** Shows each record as it will be, and an updated one with its previous value where that differs. */
function RecordList<Input extends { name: string }>({
  changes,
  storedRecords,
  describeRecord,
}: RecordListProps<Input>) {
  const { t } = useTranslation();
  const storedById = indexBy(storedRecords, (record) => record.id);
  const updates = changes.updates.flatMap(({ id, changes: values }) => {
    const previous = storedById.get(id);
    return previous ? [{ record: { ...previous, ...values }, previous }] : [];
  });
  const additions = changes.additions.map((record) => ({ record, previous: null }));

  return (
    <GroupedList
      items={[...updates, ...additions].map((item, index) => ({ ...item, index }))}
      getKey={({ index }) => String(index)}
      getGroupTitle={({ previous }) => t(previous ? 'import.summary.updated' : 'import.summary.new')}
      renderRow={({ record, previous }) => {
        const { subtitle, value } = describeRecord(record);
        const previousValue = previous ? describeRecord(previous).value : value;
        const detail =
          previousValue === value ? undefined : t('import.summary.previous', { value: previousValue });
        return <ListRow title={record.name} subtitle={subtitle} value={value} detail={detail} />;
      }}
    />
  );
}

function MovementList() {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatter();
  const { plan, catalog } = usePreview();
  const shopsById = indexBy(catalog.shops, (shop) => shop.id);
  const productsById = indexBy(catalog.products, (product) => product.id);
  return (
    <GroupedList
      items={plan.movements.map((movement, index) => ({ movement, index }))}
      getKey={({ index }) => String(index)}
      renderRow={({ movement: { type, shopId, productId, quantity, unitPrice, date } }) => (
        <ListRow
          leading={<IconTile {...MOVEMENT_APPEARANCE[type]} />}
          title={productsById.get(productId)?.name ?? ''}
          subtitle={joinParts([
            t(`movements.types.${type}`),
            formatDay(date),
            shopId !== plan.shopId && shopsById.get(shopId ?? '')?.name,
          ])}
          value={t('common.units', { count: quantity })}
          detail={
            unitPrice === null ? undefined : formatMoney(UNIT_EFFECTS[type].unitsSold * quantity * unitPrice)
          }
        />
      )}
    />
  );
}

export function AdditionList() {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatInteger } = useFormatter();
  const { plan, catalog } = usePreview();
  if (plan.kind === 'shops') {
    return (
      <RecordList
        changes={plan.shops}
        storedRecords={catalog.shops}
        describeRecord={(shop) => ({
          subtitle: joinParts([shop.city, shop.contactName, shop.phone]),
          value: formatPercent(shop.commissionBasisPoints),
        })}
      />
    );
  }
  if (plan.kind !== 'products') return <MovementList />;
  return (
    <RecordList
      changes={plan.products}
      storedRecords={catalog.products}
      describeRecord={({ sku, costPrice, sellPrice, openingOnHand }) => ({
        subtitle: joinParts([
          sku,
          t('import.summary.productFigures', {
            cost: formatMoney(costPrice),
            quantity: formatInteger(openingOnHand),
          }),
        ]),
        value: formatMoney(sellPrice),
      })}
    />
  );
}
