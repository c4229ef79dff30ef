import { sumBy } from './collections';
import { addDays, countDaysBetween, getCalendarRange } from './dates';
import type { DateRange, IsoDate, MinorUnits } from './model';
import type { DailyRevenue } from './report';

const MAX_DAILY_DAY_COUNT = 366;
const MAX_MONTHLY_DAY_COUNT = 30 * 366;
const MAX_AXIS_SECTION_COUNT = 4;
const MAX_LABEL_COUNT = 3;

export type SeriesInterval = 'day' | 'month' | 'year';

export interface RevenuePoint extends DateRange {
  revenue: MinorUnits;
}

export interface RevenueSeries {
  interval: SeriesInterval;
  /** They cover the whole range, so an interval with no sales is a zero. */
  points: RevenuePoint[];
}

export interface RevenueAxis {
  minimum: MinorUnits;
  maximum: MinorUnits;
  /** From `maximum` down to `minimum` in equal steps. Zero is always one of them. */
  ticks: MinorUnits[];
}

/** Beyond a year there are more days than a phone's screen has room for. */
function chooseInterval({ from, to }: DateRange): SeriesInterval {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAX_MONTHLY_DAY_COUNT ? 'month' : 'year';
}

function getIntervalEnd(date: IsoDate, interval: SeriesInterval, range: DateRange): IsoDate {
  const end = interval === 'day' ? date : getCalendarRange(date, interval).to;
  return end < range.to ? end : range.to;
}

export function buildRevenueSeries(days: readonly DailyRevenue[], range: DateRange): RevenueSeries {
  const interval = chooseInterval(range);
  const points: RevenuePoint[] = [];
  let from = range.from;
  while (from <= range.to) {
    const to = getIntervalEnd(from, interval, range);
    const intervalDays = days.filter(({ date }) => date >= from && date <= to);
    points.push({ from, to, revenue: sumBy(intervalDays, (day) => day.revenue) });
    from = addDays(to, 1);
  }
  return { interval, points };
}

/** Returns an axis whose step is 1, 2 or 5 times a power of ten, and at least `minimumStep`. */
export function calculateRevenueAxis(points: readonly RevenuePoint[], minimumStep: MinorUnits): RevenueAxis {
  const revenues = points.map((point) => point.revenue);
  const lowest = Math.min(0, ...revenues);
  const highest = Math.max(minimumStep, ...revenues);
  for (let magnitude = minimumStep; ; magnitude *= 10) {
    for (const step of [magnitude, 2 * magnitude, 5 * magnitude]) {
      const maximum = Math.ceil(highest / step) * step;
      const minimum = Math.floor(lowest / step) * step;
      const sectionCount = (maximum - minimum) / step;
      if (sectionCount > MAX_AXIS_SECTION_COUNT) continue;
      const ticks = Array.from({ length: sectionCount + 1 }, (_, index) => maximum - index * step);
      return { minimum, maximum, ticks };
    }
  }
}

/** Returns the points that label the date axis: the first, the middle and the last. */
export function selectLabelPoints(points: readonly RevenuePoint[]): RevenuePoint[] {
  if (points.length <= MAX_LABEL_COUNT) return [...points];
  const lastIndex = points.length - 1;
  const indexes = [0, Math.round(lastIndex / 2), lastIndex];
  return points.filter((_, index) => indexes.includes(index));
}

/** Returns the earliest point with the highest revenue, unless no point has any. */
export function findPeakPoint(points: readonly RevenuePoint[]): RevenuePoint | undefined {
  const highest = Math.max(...points.map((point) => point.revenue));
  return highest > 0 ? points.find((point) => point.revenue === highest) : undefined;
}
