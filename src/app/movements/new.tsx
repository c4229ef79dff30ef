import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createNewValues, type MovementPreset } from '@/components/movements/form/form-values';
import { MovementForm } from '@/components/movements/form/movement-form';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { useSettings, useToday } from '@/context/settings-context';
import { useCatalogQuery } from '@/hooks/use-movements';

export default function NewMovementScreen() {
  const { t } = useTranslation();
  const preset = useLocalSearchParams<MovementPreset>();
  const settings = useSettings();
  const today = useToday();
  const query = useCatalogQuery('form');
  if (!query.data) return <QueryFallbackScreen title={t('movements.record')} leading="close" query={query} />;
  return (
    <MovementForm catalog={query.data} initialValues={createNewValues(preset, query.data, settings, today)} />
  );
}
