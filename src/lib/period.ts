import { EARLIEST_DATE, getPeriodRange, type PeriodPreset } from './dates';
import type { DateRange, IsoDate } from './model';

export type PeriodKind = PeriodPreset | 'allTime' | 'custom';

/** A preset follows the current date, and a custom period keeps its range. */
export type Period = { kind: Exclude<PeriodKind, 'custom'> } | { kind: 'custom'; range: DateRange };

export function resolvePeriod(period: Period, today: IsoDate): DateRange {
  if (period.kind === 'custom') return period.range;
  if (period.kind === 'allTime') return { from: EARLIEST_DATE, to: today };
  return getPeriodRange(period.kind, today);
}

/** A custom period starts from the range that was showing, or from this month when that was unbounded. */
export function changePeriodKind(period: Period, kind: PeriodKind, today: IsoDate): Period {
  if (kind !== 'custom') return { kind };
  return { kind, range: resolvePeriod(period.kind === 'allTime' ? { kind: 'thisMonth' } : period, today) };
}
