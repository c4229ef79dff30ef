import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodPicker } from '@/components/forms/period-picker';
import { StatementList } from '@/components/statements/statement-list';
import { Button } from '@/components/ui/button';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/context/settings-context';
import { useStatementQuery } from '@/hooks/use-payments';
import { useShareStatement } from '@/hooks/use-share-statement';
import { type Period, resolvePeriod } from '@/lib/period';

export default function StatementScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [period, setPeriod] = useState<Period>({ kind: 'thisMonth' });
  const query = useStatementQuery(id, resolvePeriod(period, useToday()));
  const shareStatement = useShareStatement();
  const header = { leading: 'back', title: t('statements.title') } as const;
  if (!query.isSuccess) return <QueryFallbackScreen query={query} {...header} />;

  return (
    <Screen
      {...header}
      subtitle={query.data.shopName}
      action={{
        label: t('statements.export'),
        icon: 'share-outline',
        onPress: () => shareStatement(query.data),
      }}
      toolbar={<PeriodPicker period={period} onChange={setPeriod} />}
      footer={
        <Button
          label={t('payments.add')}
          icon="cash-outline"
          onPress={() => router.navigate({ pathname: '/payments/new', params: { shopId: id } })}
        />
      }
    >
      <StatementList statement={query.data} />
    </Screen>
  );
}
