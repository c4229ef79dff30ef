import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useFormatter } from '@/context/settings-context';
import type { ProductSales } from '@/lib/report';

import { RankedRow } from './ranked-row';

export function TopProducts({ products }: { products: readonly ProductSales[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <Section title={t('reports.topProducts')}>
      <RowGroup>
        {products.map(({ productId, name, revenue, unitsSold, unit }, index) => (
          <RankedRow
            key={productId}
            rank={index + 1}
            name={name}
            revenue={revenue}
            topRevenue={products[0]?.revenue ?? 0}
            caption={t('reports.sold', { quantity: formatQuantity(unitsSold, unit) })}
            onPress={() => router.navigate(`/products/${productId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
