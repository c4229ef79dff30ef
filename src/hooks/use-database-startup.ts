import { useEffect, useEffectEvent, useState } from 'react';

import { useAppearance } from '@/context/appearance-context';
import { useServices } from '@/context/services-context';
import type { Database } from '@/db/connection';
import { openDatabase } from '@/db/open-database';
import { getSettings } from '@/db/repos/settings';
import { getRegionCurrency } from '@/lib/device-locale';
import type { Settings } from '@/lib/settings';

type StartupState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; database: Database; settings: Settings };

/** Opens and migrates the database after the first render, and closes it on unmount. */
export function useDatabaseStartup() {
  const { sqlite, files } = useServices();
  const { preferences, deviceLocale } = useAppearance();
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  // Null keeps the database closed.
  const [attemptCount, setAttemptCount] = useState<number | null>(0);

  const connect = useEffectEvent(async (): Promise<StartupState> => {
    const initialSettings = { ...preferences, ...getRegionCurrency(deviceLocale) };
    const database = await openDatabase(await sqlite.openDriver(), initialSettings);
    const settings = await getSettings(database).catch(async (error: unknown) => {
      await database.close();
      throw error;
    });
    return { status: 'ready', database, settings };
  });

  useEffect(() => {
    if (attemptCount === null) return;
    const attempt = connect().catch((error: unknown): StartupState => ({ status: 'failed', error }));
    void attempt.then(setState);
    return () => {
      void attempt.then((result) => (result.status === 'ready' ? result.database.close() : undefined));
    };
  }, [attemptCount]);

  useEffect(() => {
    // Files that cannot be deleted now are tried again at the next launch.
    files.deleteCachedFiles().catch(() => undefined);
  }, [files]);

  function retryStartup(): void {
    setState({ status: 'opening' });
    setAttemptCount((attemptCount ?? 0) + 1);
  }

  function abandonDatabase(error: unknown): void {
    setState({ status: 'failed', error });
    setAttemptCount(null);
  }

  return { state, retryStartup, abandonDatabase };
}
