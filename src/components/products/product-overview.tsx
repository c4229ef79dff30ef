import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { LabeledText } from '@/components/ui/labeled-text';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { ValueRow } from '@/components/ui/value-row';
import { useFormatter } from '@/context/settings-context';
import type { ProductDetail } from '@/db/screens/products';
import { sumBy } from '@/lib/collections';
import { calculatePercentage } from '@/lib/money';
import { getTotalStock, needsRestocking } from '@/lib/product-list';
import { joinParts } from '@/lib/text';

import { StockTiles } from './stock-tiles';

export function ProductOverview({ detail }: { detail: ProductDetail }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatInteger } = useFormatter();
  const { product, unitsOnHand, unitsAtShops, shelves } = detail;
  const margin = product.sellPrice - product.costPrice;
  const marginPercent = calculatePercentage(margin, product.sellPrice);
  return (
    <>
      {needsRestocking({ ...product, unitsOnHand, unitsAtShops }) && (
        <Notice
          kind="warning"
          message={t('products.lowStockNotice', {
            quantity: formatQuantity(getTotalStock(detail), product.unit),
          })}
        />
      )}
      <StockTiles unitsOnHand={unitsOnHand} unitsAtShops={unitsAtShops} />
      <RowGroup>
        <ValueRow label={t('products.fields.sellPrice')} value={formatMoney(product.sellPrice)} />
        <ValueRow label={t('products.fields.costPrice')} value={formatMoney(product.costPrice)} />
        <ValueRow
          label={t('products.margin')}
          value={joinParts([
            formatMoney(margin),
            marginPercent !== null && `${formatInteger(marginPercent)}%`,
          ])}
          valueColor={margin < 0 ? 'danger' : 'success'}
        />
        <ValueRow
          label={t('products.soldToDate')}
          value={formatQuantity(
            sumBy(shelves, (shelf) => shelf.soldQuantity),
            product.unit,
          )}
        />
      </RowGroup>
      {product.notes !== null && (
        <Card>
          <LabeledText label={t('products.fields.notes')} text={product.notes} />
        </Card>
      )}
    </>
  );
}
