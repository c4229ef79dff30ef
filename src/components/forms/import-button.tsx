import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

/** The way from an empty state to the import of that kind of record. */
export function ImportButton({ kind }: { kind: 'shops' | 'products' | 'movements' }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.importSpreadsheet')}
      icon="document-attach-outline"
      variant="secondary"
      onPress={() => router.navigate({ pathname: '/import', params: { kind } })}
    />
  );
}
