import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/context/database-context';
import { useShowDialog } from '@/context/dialog-context';
import { useServices } from '@/context/services-context';
import { useSettings } from '@/context/settings-context';
import { isUpdateCheckDue } from '@/lib/update-schedule';

import { useConfirm } from './use-confirm';
import { useUpdateSettingsMutation } from './use-database-mutation';

/** Each outcome is a key of the `updates` translations. */
export type UpdateOutcome = 'disabled' | 'failed' | 'upToDate' | 'ready';

export function useUpdateCheck() {
  const { t } = useTranslation();
  const { updates, clock } = useServices();
  const database = useDatabase();
  const confirm = useConfirm();
  const showDialog = useShowDialog();
  const { mutateAsync: saveSettings } = useUpdateSettingsMutation();

  async function downloadUpdate(): Promise<UpdateOutcome> {
    const isReady = await updates.downloadUpdate();
    await saveSettings({ lastUpdateCheckAt: clock.now().toISOString() });
    return isReady ? 'ready' : 'upToDate';
  }

  /** Never rejects. A failure is not recorded as a check, so the next launch tries again. */
  async function checkForUpdate(): Promise<UpdateOutcome> {
    if (!updates.isEnabled()) return 'disabled';
    return downloadUpdate().catch(() => 'failed');
  }

  async function restartApp(): Promise<void> {
    // Closing waits for running writes. On Android, a handle left open breaks the next runtime's.
    await database.close();
    await updates.reloadApp();
  }

  async function offerRestart(): Promise<void> {
    const isAccepted = await confirm({
      title: t('updates.ready'),
      message: t('updates.readyMessage'),
      confirmLabel: t('updates.restart'),
      dismissLabel: t('updates.later'),
    });
    if (!isAccepted) return;
    await restartApp().catch(() =>
      showDialog({
        title: t('updates.restartFailedTitle'),
        message: t('updates.restartFailedMessage'),
        actions: [],
      }),
    );
  }

  return { checkForUpdate, offerRestart };
}

/** Checks once after the first render, when a check is due. Only a ready update is reported. */
export function useLaunchUpdateCheck(): void {
  const { clock } = useServices();
  const { lastUpdateCheckAt } = useSettings();
  const { checkForUpdate, offerRestart } = useUpdateCheck();

  const checkIfDue = useEffectEvent(async () => {
    if (!isUpdateCheckDue(lastUpdateCheckAt, clock.now())) return;
    if ((await checkForUpdate()) === 'ready') await offerRestart();
  });

  useEffect(() => {
    void checkIfDue();
  }, []);
}
