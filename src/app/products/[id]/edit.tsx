import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProductForm } from '@/components/products/product-form';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { useEditableProductQuery } from '@/hooks/use-products';

export default function EditProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableProductQuery(id);
  if (!query.isSuccess)
    return <QueryFallbackScreen title={t('products.edit')} leading="close" query={query} />;
  return <ProductForm edited={query.data} />;
}
