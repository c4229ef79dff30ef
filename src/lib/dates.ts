import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { DateRange, IsoDate } from './model';

// Calendar arithmetic runs in UTC, where every day has 24 hours.
dayjs.extend(utc);

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

export const EARLIEST_DATE: IsoDate = '1900-01-01';
export const ALL_TIME: DateRange = { from: EARLIEST_DATE, to: '9999-12-31' };

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Returns the device's calendar date at `instant`. */
export function toLocalDate(instant: Date): IsoDate {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

/** Returns local noon, which exists on every date whatever the daylight-saving rules. */
export function toLocalNoon(date: IsoDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function toLocalDayBounds(date: IsoDate): { start: Date; end: Date } {
  return { start: dayjs(date).startOf('day').toDate(), end: dayjs(date).endOf('day').toDate() };
}

export function isValidDate(text: string): boolean {
  const match = ISO_DATE_PATTERN.exec(text);
  if (!match || text < EARLIEST_DATE) return false;
  const monthIndex = Number(match[2]) - 1;
  // An out-of-range day or month carries over into another month.
  return new Date(Date.UTC(Number(match[1]), monthIndex, Number(match[3]))).getUTCMonth() === monthIndex;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return dayjs.utc(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Returns 0 for equal dates, and a negative count when `to` is earlier. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** Returns the whole calendar month or year that contains `date`. */
export function getCalendarRange(date: IsoDate, unit: 'month' | 'year'): DateRange {
  const day = dayjs.utc(date);
  return { from: day.startOf(unit).format(ISO_DATE_FORMAT), to: day.endOf(unit).format(ISO_DATE_FORMAT) };
}

/** A current period ends today. */
export function getPeriodRange(preset: PeriodPreset, today: IsoDate): DateRange {
  const monthStart = getCalendarRange(today, 'month').from;
  switch (preset) {
    case 'thisMonth':
      return { from: monthStart, to: today };
    case 'lastMonth':
      return getCalendarRange(addDays(monthStart, -1), 'month');
    case 'thisYear':
      return { from: getCalendarRange(today, 'year').from, to: today };
  }
}
