import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { ExportDataSet } from '@/lib/export/data-sets';

/** A data set has the same icon and color on the Import and Export screens. */
export const DATA_SET_APPEARANCE: Record<ExportDataSet, { icon: IconName; tone: Tone }> = {
  shops: { icon: 'storefront', tone: 'accent' },
  products: { icon: 'cube', tone: 'violet' },
  movements: { icon: 'swap-vertical', tone: 'blue' },
  stock: { icon: 'layers', tone: 'amber' },
  report: { icon: 'stats-chart', tone: 'red' },
  payments: { icon: 'cash', tone: 'green' },
};
