import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/columns';
import { StatTile } from '@/components/ui/stat-tile';
import { useFormatter } from '@/context/settings-context';
import type { StockTotals } from '@/db/repos/stock';

export function StockTiles({ unitsOnHand, unitsAtShops }: StockTotals) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  return (
    <Columns>
      <StatTile icon="home" tone="blue" label={t('common.onHand')} value={formatInteger(unitsOnHand)} />
      <StatTile icon="storefront" label={t('common.atShops')} value={formatInteger(unitsAtShops)} />
    </Columns>
  );
}
