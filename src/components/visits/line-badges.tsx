import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/theme';
import type { SalesSource } from '@/lib/model';
import type { VisitLine } from '@/lib/visits/model';

const QUANTITY_TONES = {
  soldQuantity: 'green',
  refillQuantity: 'blue',
  returnedQuantity: 'violet',
  lostQuantity: 'red',
  deliveredQuantity: 'blue',
  refundedQuantity: 'amber',
  correctedQuantity: 'amber',
} satisfies Partial<Record<keyof VisitLine, Tone>>;

type BadgeQuantity = keyof typeof QUANTITY_TONES;

interface LineBadgesProps {
  line: VisitLine;
  salesSource: SalesSource;
  /** For a row whose refill has its own cell. */
  isRefillHidden?: boolean;
}

/** One badge for each thing that happens to the product. The parent lays them out. */
export function LineBadges({ line, salesSource, isRefillHidden }: LineBadgesProps) {
  const { t } = useTranslation();
  return (Object.keys(QUANTITY_TONES) as BadgeQuantity[])
    .filter((quantity) => line[quantity] > 0 && !(isRefillHidden && quantity === 'refillQuantity'))
    .map((quantity) => {
      const isUnreported = quantity === 'soldQuantity' && salesSource === 'reports';
      const label = t(`visits.quantities.${isUnreported ? 'unreportedQuantity' : quantity}`, {
        quantity: line[quantity],
      });
      return (
        <Badge key={quantity} label={label} tone={isUnreported ? 'neutral' : QUANTITY_TONES[quantity]} />
      );
    });
}
