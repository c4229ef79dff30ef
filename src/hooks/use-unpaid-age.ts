import { useTranslation } from 'react-i18next';

import { useToday } from '@/context/settings-context';
import { OVERDUE_AFTER_DAYS } from '@/db/repos/alerts';
import { countDaysBetween } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';

/** Describes the age of the oldest unpaid sale. Returns null when there is none. */
export function useUnpaidAge(oldestUnpaidDate: IsoDate | null) {
  const { t } = useTranslation();
  const today = useToday();
  if (oldestUnpaidDate === null) return null;
  const dayCount = countDaysBetween(oldestUnpaidDate, today);
  return {
    label: dayCount > 0 ? t('payments.oldestUnpaid', { count: dayCount }) : t('payments.oldestUnpaidToday'),
    shortLabel:
      dayCount > 0 ? t('payments.oldestUnpaidShort', { count: dayCount }) : t('payments.oldestUnpaidToday'),
    isOverdue: dayCount > OVERDUE_AFTER_DAYS,
  };
}
