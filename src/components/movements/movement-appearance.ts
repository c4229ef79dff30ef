import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { MovementType } from '@/lib/model';

/** Each type keeps one icon and one color on every screen. */
export const MOVEMENT_APPEARANCE: Record<MovementType, { icon: IconName; tone: Tone }> = {
  restock: { icon: 'arrow-up', tone: 'blue' },
  sale: { icon: 'pricetag', tone: 'green' },
  return: { icon: 'arrow-undo', tone: 'violet' },
  adjust: { icon: 'options', tone: 'amber' },
  loss: { icon: 'trending-down', tone: 'red' },
  refund: { icon: 'refresh', tone: 'neutral' },
};
