import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/columns';
import { NO_FIGURE } from '@/components/ui/no-figure';
import { StatTile } from '@/components/ui/stat-tile';
import { useFormatter } from '@/context/settings-context';
import type { StockTotals } from '@/db/repos/stock';

export function StockTiles({ unitsOnHand, unitsAtShops }: Partial<StockTotals>) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  const formatUnits = (count: number | undefined) => (count === undefined ? NO_FIGURE : formatInteger(count));
  return (
    <Columns>
      <StatTile icon="home" tone="blue" label={t('common.onHand')} value={formatUnits(unitsOnHand)} />
      <StatTile icon="storefront" label={t('common.atShops')} value={formatUnits(unitsAtShops)} />
    </Columns>
  );
}
