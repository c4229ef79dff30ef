import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ImportButton } from '@/components/forms/import-button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { TextButton } from '@/components/ui/text-button';
import { useOpenNewRecord } from '@/hooks/use-open-new-record';

/** Shown until the seller has a shop and a product, which a first movement needs. */
export function FirstSteps({ hasShop, hasProduct }: { hasShop: boolean; hasProduct: boolean }) {
  const { t } = useTranslation();
  const openNewShop = useOpenNewRecord('shops');
  const openNewProduct = useOpenNewRecord('products');

  function getTitle(): string {
    if (hasShop) return t('home.firstProduct');
    return t(hasProduct ? 'home.firstShop' : 'home.firstShopAndProduct');
  }

  return (
    <EmptyState icon="storefront-outline" title={getTitle()} message={t('home.firstStepsMessage')}>
      <ButtonRow
        buttons={[
          {
            label: t('shops.add'),
            icon: 'add',
            variant: hasShop ? 'secondary' : 'primary',
            onPress: openNewShop,
          },
          {
            label: t('products.add'),
            icon: 'add',
            variant: hasProduct ? 'secondary' : 'primary',
            onPress: openNewProduct,
          },
        ]}
      />
      <ImportButton kind={hasShop ? 'products' : 'shops'} />
      {!hasShop && !hasProduct && (
        <TextButton label={t('backup.startup.action')} onPress={() => router.navigate('/data')} />
      )}
    </EmptyState>
  );
}
