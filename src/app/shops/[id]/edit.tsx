import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ShopForm } from '@/components/shops/shop-form';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { useEditableShopQuery } from '@/hooks/use-shops';

export default function EditShopScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableShopQuery(id);
  if (!query.isSuccess) return <QueryFallbackScreen title={t('shops.edit')} leading="close" query={query} />;
  return <ShopForm edited={query.data} />;
}
