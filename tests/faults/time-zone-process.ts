// Prints, as JSON, what the date logic makes of the instants in argv in this process's time zone.
import {
  addDays,
  countDaysBetween,
  getPeriodRange,
  toLocalDate,
  toLocalDayBounds,
  toLocalNoon,
} from '@/lib/dates';
import { formatDate, getDateLocale } from '@/lib/format-date';

const FIRST_DATE = '2027-01-01';

function isConsistentDate(date, index) {
  const { start, end } = toLocalDayBounds(date);
  const isShownAsItself =
    formatDate(date, 'short', getDateLocale('zh', null)) ===
    `${Number(date.slice(5, 7))}月${Number(date.slice(8))}日`;
  const isPickedAsItself = [start, toLocalNoon(date), end].every((instant) => toLocalDate(instant) === date);
  return isShownAsItself && isPickedAsItself && countDaysBetween(FIRST_DATE, date) === index;
}

const yearDates = Array.from({ length: 365 }, (_, index) => addDays(FIRST_DATE, index));
const instants = process.argv.slice(2).map((instant) => {
  const today = toLocalDate(new Date(instant));
  return [instant, getPeriodRange('thisMonth', today)];
});

console.log(
  JSON.stringify({
    monthRanges: Object.fromEntries(instants),
    lastDate: yearDates.at(-1),
    inconsistentDates: yearDates.filter((date, index) => !isConsistentDate(date, index)),
  }),
);
