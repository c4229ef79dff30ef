import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { type SwipeAction, SwipeRow } from '@/components/ui/swipe-row';
import { useFormatter } from '@/context/settings-context';
import type { MovementEntry } from '@/db/repos/movement-history';
import { joinParts } from '@/lib/text';

import { MOVEMENT_APPEARANCE } from './movement-appearance';

interface MovementRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  movement: MovementEntry;
  /** For a list with no date headings. */
  showsDate?: boolean;
}

function openMovement({ id }: MovementEntry): void {
  router.navigate(`/movements/${id}`);
}

/** A tap opens the movement's form, which can also delete it. */
export function MovementRow({ movement, showsDate, ...accessibilityProps }: MovementRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatRelativeDay } = useFormatter();
  const { type, quantity, revenue } = movement;
  const quantityText =
    (type === 'adjust' && quantity > 0 ? '+' : '') + formatQuantity(quantity, movement.unit);
  const detail = joinParts([revenue !== null && quantityText, showsDate && formatRelativeDay(movement.date)]);
  return (
    <ListRow
      {...accessibilityProps}
      leading={<IconTile {...MOVEMENT_APPEARANCE[type]} />}
      title={movement.productName}
      subtitle={joinParts([t(`movements.types.${type}`), movement.shopName, movement.note])}
      subtitleLineCount={2}
      value={revenue === null ? quantityText : formatMoney(revenue)}
      detail={detail || undefined}
      onPress={() => openMovement(movement)}
    />
  );
}

/** Offers Edit and Delete by swipe and as screen reader actions. */
export function SwipeableMovementRow({
  movement,
  onDelete,
}: {
  movement: MovementEntry;
  onDelete(movement: MovementEntry): void;
}) {
  const { t } = useTranslation();
  const actions: (SwipeAction & { name: string })[] = [
    {
      name: 'edit',
      label: t('common.edit'),
      icon: 'create-outline',
      color: 'info',
      onPress: () => openMovement(movement),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-outline',
      color: 'danger',
      onPress: () => onDelete(movement),
    },
  ];
  return (
    <SwipeRow recordId={movement.id} actions={actions}>
      <MovementRow
        movement={movement}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
      />
    </SwipeRow>
  );
}
