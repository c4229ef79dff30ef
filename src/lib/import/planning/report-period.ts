import { getPeriodRange, isValidDate } from '../../dates';
import { ImportError } from '../../errors';
import type { DateRange } from '../../model';
import { isMapped } from '../columns/fields';
import type { PlanningContext } from './planning-context';

/** Returns the days that a sales report covers: the seller's answer, widened to the dates of its rows. */
export function resolveReportPeriod(context: PlanningContext): DateRange {
  const { answers, layout, reader, records } = context;
  const { today } = records;
  const { period } = answers;
  if (
    period &&
    !([period.from, period.to].every(isValidDate) && period.from <= period.to && period.from <= today)
  ) {
    throw new ImportError('invalidPeriod', { ...period });
  }
  if (!period && !isMapped(layout.mapping, 'date')) {
    context.questions.push({ type: 'period' });
    return getPeriodRange('lastMonth', today);
  }

  const rowDates = Array.from(context.fieldValues.get('date') ?? [], reader.parseDate);
  const periodDates = period ? [period.from, period.to < today ? period.to : today] : [];
  const dates = [...rowDates, ...periodDates].filter((date) => date !== null && date <= today).sort();
  return { from: dates[0] ?? today, to: dates.at(-1) ?? today };
}
