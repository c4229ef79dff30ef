import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/settings-context';
import type { MovementEntry } from '@/db/repos/movement-history';
import { joinParts } from '@/lib/text';

import { useConfirm } from './use-confirm';
import { useDeleteMovementMutation } from './use-movements';
import { useNotifySaved } from './use-notify-saved';

/** Returns a function that asks, deletes, and resolves to whether it deleted. */
export function useConfirmDeleteMovement(): (movement: MovementEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatQuantity, formatDay } = useFormatter();
  const confirm = useConfirm();
  const notifySaved = useNotifySaved();
  const { mutateAsync: deleteMovement } = useDeleteMovementMutation();

  return async ({ id, type, productName, quantity, unit, shopName, date }) => {
    const summary = joinParts([
      t(`movements.types.${type}`),
      productName,
      formatQuantity(quantity, unit),
      shopName,
      formatDay(date),
    ]);
    const isConfirmed = await confirm({
      title: t('movements.delete.title'),
      message: t('movements.delete.message', { summary }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deleteMovement(id);
    notifySaved(t('movements.delete.done'));
    return true;
  };
}
