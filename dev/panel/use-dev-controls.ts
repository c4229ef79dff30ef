import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useDatabase } from '@/context/database-context';
import { eraseRecords } from '@/db/erase';
import { useGetWriteContext, useUpdateSettingsMutation } from '@/hooks/use-database-mutation';
import { useInvalidateQueries } from '@/hooks/use-database-query';
import { addDays } from '@/lib/dates';
import { toCachedStatus } from '@/lib/entitlement';

import { seedDatabase } from '../bench/seed-data';
import type { DevEnvironment } from '../dev-services';
import { loadExtremeData } from '../extreme-data';
import { loadSampleData } from '../sample-data';
import type { DevControls } from './dev-controls';

const DAYS_SINCE_LAPSE = 10;

function publishControls(controls: DevControls): void {
  globalThis.devControls = controls;
}

export function useDevControls({ billing, fakes }: DevEnvironment, hidePanel: () => void): DevControls {
  const database = useDatabase();
  const getWriteContext = useGetWriteContext();
  const invalidateQueries = useInvalidateQueries();
  const { mutateAsync: updateSettings } = useUpdateSettingsMutation();

  const controls: DevControls = {
    async loadData(dataSet) {
      await eraseRecords(database);
      // Restarting the ids gives each data set the same routes every time.
      await database.run('DELETE FROM sqlite_sequence');
      if (dataSet === 'sample') await loadSampleData(database, getWriteContext());
      if (dataSet === 'extreme') await loadExtremeData(database, getWriteContext());
      if (dataSet === 'usual' || dataSet === 'large')
        await seedDatabase(database, dataSet, 1, getWriteContext());
      await invalidateQueries('all');
    },
    async setPlan(plan) {
      const { timestamp, today } = getWriteContext();
      billing.setPlan(plan === 'premium' ? 'yearly' : null);
      const lapse = {
        premiumPlan: 'yearly' as const,
        premiumExpiresAt: `${addDays(today, -DAYS_SINCE_LAPSE)}T12:00:00.000Z`,
      };
      const noPlan = { premiumPlan: null, premiumExpiresAt: null };
      const status = toCachedStatus(await billing.getStatus(), new Date(timestamp));
      await updateSettings({ ...noPlan, ...status, ...(plan === 'lapsed' && lapse) });
    },
    setMode: (name, mode) => fakes.find((fake) => fake.name === name)?.fake.setMode(mode),
    updateSettings,
    navigate: (url) => router.navigate(url as Href),
    hidePanel,
  };

  useEffect(() => publishControls(controls));
  return controls;
}
