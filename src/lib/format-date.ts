import dayjs from 'dayjs';
import 'dayjs/locale/th';
import 'dayjs/locale/zh-cn';
import buddhistEra from 'dayjs/plugin/buddhistEra';

import type { Language } from '@/locales';

import type { DateRange, IsoDate } from './model';

dayjs.extend(buddhistEra);

export type DateStyle = 'short' | 'shortWithYear' | 'long' | 'longWithYear' | 'weekday' | 'shortMonth';

export interface DateLocale {
  dayjsLocale: string;
  patterns: Record<DateStyle, string>;
}

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const MONTH_FIRST_ENGLISH: DateLocale = {
  dayjsLocale: 'en',
  patterns: {
    short: 'MMM D',
    shortWithYear: 'MMM D, YYYY',
    long: 'MMMM D',
    longWithYear: 'MMMM D, YYYY',
    weekday: 'dddd, MMMM D',
    shortMonth: 'MMM YYYY',
  },
};

const DATE_LOCALES: Record<Language, DateLocale> = {
  en: {
    dayjsLocale: 'en',
    patterns: {
      short: 'D MMM',
      shortWithYear: 'D MMM YYYY',
      long: 'D MMMM',
      longWithYear: 'D MMMM YYYY',
      weekday: 'dddd D MMMM',
      shortMonth: 'MMM YYYY',
    },
  },
  // BBBB is the Buddhist year.
  th: {
    dayjsLocale: 'th',
    patterns: {
      short: 'D MMM',
      shortWithYear: 'D MMM BBBB',
      long: 'D MMMM',
      longWithYear: 'D MMMM BBBB',
      weekday: 'วันddddที่ D MMMM',
      shortMonth: 'MMM BBBB',
    },
  },
  zh: {
    dayjsLocale: 'zh-cn',
    patterns: {
      short: 'M月D日',
      shortWithYear: 'YYYY年M月D日',
      long: 'M月D日',
      longWithYear: 'YYYY年M月D日',
      weekday: 'M月D日 dddd',
      shortMonth: 'YYYY年M月',
    },
  },
};

export function getDateLocale(language: Language, regionCode: string | null): DateLocale {
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGIONS.includes(regionCode ?? '');
  return isMonthFirst ? MONTH_FIRST_ENGLISH : DATE_LOCALES[language];
}

export function formatDate(date: IsoDate, style: DateStyle, locale: DateLocale): string {
  return dayjs(date).locale(locale.dayjsLocale).format(locale.patterns[style]);
}

export function isSameYear(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** States a shared year once, at the end of the range where the language writes it. */
export function formatDateRange({ from, to }: DateRange, locale: DateLocale): string {
  if (from === to) return formatDate(from, 'longWithYear', locale);
  const sharesYear = isSameYear(from, to);
  const isYearFirst = locale.patterns.shortWithYear.startsWith('YYYY');
  const fromStyle = sharesYear && !isYearFirst ? 'short' : 'shortWithYear';
  const toStyle = sharesYear && isYearFirst ? 'short' : 'shortWithYear';
  return `${formatDate(from, fromStyle, locale)} – ${formatDate(to, toStyle, locale)}`;
}
