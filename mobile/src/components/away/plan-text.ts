import type { DateRange } from '@household-care/core/model';
import { currentFormat, i18n } from '@/i18n';

export function datesText({ start, end }: DateRange) {
  const { date } = currentFormat();
  return i18n.t('routines:dates.range', { start: date(start), end: date(end) });
}
