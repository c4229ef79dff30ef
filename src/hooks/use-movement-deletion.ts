import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/settings-context';
import type { MovementEntry } from '@/db/repos/movement-history';
import { joinParts } from '@/lib/text';

import { useConfirm } from './use-confirm';
import { useDeleteMovementMutation } from './use-movements';
import { useNotifySaved } from './use-notify-saved';

export function useMovementDeletion() {
  const { t } = useTranslation();
  const { formatQuantity, formatDay } = useFormatter();
  const confirm = useConfirm();
  const notifySaved = useNotifySaved();
  const { mutateAsync: deleteStoredMovement } = useDeleteMovementMutation();

  function confirmDeletion({
    type,
    productName,
    quantity,
    unit,
    shopName,
    date,
  }: MovementEntry): Promise<boolean> {
    const summary = joinParts([
      t(`movements.types.${type}`),
      productName,
      formatQuantity(quantity, unit),
      shopName,
      formatDay(date),
    ]);
    return confirm({
      title: t('movements.delete.title'),
      message: t('movements.delete.message', { summary }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  async function deleteMovement({ id }: MovementEntry): Promise<void> {
    await deleteStoredMovement(id);
    notifySaved(t('movements.delete.done'));
  }

  return { confirmDeletion, deleteMovement };
}
