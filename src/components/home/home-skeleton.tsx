import { StockTiles } from '@/components/products/stock-tiles';
import { Skeleton } from '@/components/ui/skeleton';

import { MonthHero } from './month-hero';

/** Home with no figures yet, so that nothing moves when they arrive. */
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
