import { StockTiles } from '@/components/products/stock-tiles';
import { Skeleton } from '@/components/ui/skeleton';

import { MonthHero } from './month-hero';

/** The layout of Home, with no figures yet. */
export function HomeSkeleton() {
  return (
    <Skeleton
      header={
        <>
          <MonthHero />
          <StockTiles />
        </>
      }
    />
  );
}
