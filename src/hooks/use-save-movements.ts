import { useTranslation } from 'react-i18next';

import { useShowDialog } from '@/context/dialog-context';
import { useFormatter } from '@/context/settings-context';
import type { MovementSaveResult } from '@/db/repos/movements';
import { InsufficientStockError } from '@/lib/errors';
import type { Id, MovementInput } from '@/lib/model';
import { type MovementFormOutput, toMovementInputs } from '@/lib/schemas/movement-form';

import { useConfirm } from './use-confirm';
import {
  useRecordMovementsMutation,
  useUndoMovementsMutation,
  useUpdateMovementMutation,
} from './use-movements';
import { useNotifySaved } from './use-notify-saved';

/** Returns the Movement form's save, which resolves to false when the seller chooses not to go on. */
export function useSaveMovements(editedId: Id | undefined): (values: MovementFormOutput) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatInteger, formatDay } = useFormatter();
  const confirm = useConfirm();
  const showDialog = useShowDialog();
  const notifySaved = useNotifySaved();
  const { mutateAsync: recordMovements } = useRecordMovementsMutation();
  const { mutateAsync: updateMovement } = useUpdateMovementMutation();
  const { mutateAsync: undoMovements } = useUndoMovementsMutation();

  /** A restock beyond on-hand stock can add the missing units in the same batch. */
  async function offerMissingUnits(
    { type, date }: MovementFormOutput,
    movements: MovementInput[],
    error: unknown,
  ) {
    if (type !== 'restock' || !(error instanceof InsufficientStockError)) throw error;
    const lines = error.shortages.map(
      ({ productName, missingQuantity }) => `${productName}: +${formatInteger(missingQuantity)}`,
    );
    const isConfirmed = await confirm({
      title: t('movements.missingUnits.title'),
      message: [t('movements.missingUnits.message'), '', ...lines].join('\n'),
      confirmLabel: t('movements.missingUnits.confirm'),
    });
    if (!isConfirmed) return null;
    const adjustments = error.shortages.map(({ productId, missingQuantity }): MovementInput => ({
      type: 'adjust',
      shopId: null,
      productId,
      quantity: missingQuantity,
      date,
    }));
    return recordMovements([...adjustments, ...movements]);
  }

  function reportNegativeStockDay({ negativeStockDay: day }: MovementSaveResult): void {
    if (day === null) return;
    const message = t(
      day.shopName === null ? 'movements.negativeDay.onHand' : 'movements.negativeDay.atShop',
      {
        date: formatDay(day.date, 'long'),
        product: day.productName,
        shop: day.shopName,
        missing: formatInteger(-day.closingQuantity),
      },
    );
    void showDialog({ title: t('movements.negativeDay.title'), message, actions: [] });
  }

  return async (values) => {
    const movements = toMovementInputs(values);
    const result =
      editedId === undefined
        ? await recordMovements(movements).catch((error: unknown) =>
            offerMissingUnits(values, movements, error),
          )
        : await updateMovement({ id: editedId, changes: movements[0] ?? {} });
    if (result === null) return false;
    notifySaved(
      t(`movements.saved.${values.type}`),
      editedId === undefined ? () => undoMovements(result.batchId) : undefined,
    );
    reportNegativeStockDay(result);
    return true;
  };
}
