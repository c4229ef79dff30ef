import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createEditValues } from '@/components/movements/form/form-values';
import { MovementForm } from '@/components/movements/form/movement-form';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { useFormatter } from '@/context/settings-context';
import { useCatalogQuery, useEditableMovementQuery } from '@/hooks/use-movements';

export default function EditMovementScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const movementQuery = useEditableMovementQuery(id);
  const catalogQuery = useCatalogQuery('form');
  const { data: movement } = movementQuery;
  const { data: catalog } = catalogQuery;
  if (!movement || !catalog) {
    const query = {
      error: movementQuery.error ?? catalogQuery.error,
      refetch: () => Promise.all([movementQuery.refetch(), catalogQuery.refetch()]),
    };
    return <QueryFallbackScreen title={t('movements.edit')} leading="close" query={query} />;
  }
  return (
    <MovementForm catalog={catalog} initialValues={createEditValues(movement, formatter)} edited={movement} />
  );
}
