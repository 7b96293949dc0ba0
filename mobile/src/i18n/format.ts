import type { Day, Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { Temporal } from 'temporal-polyfill';
import type { Language } from '@/stores/preferences';
import { i18n } from './instance';

export interface Region {
  regionCode: string | null;
  uses24hourClock: boolean | null;
}

const dayPatterns = { en: 'EEE d MMM', es: 'EEE d MMM', de: 'EEE, d. MMM' };
const longDayPatterns = { en: 'EEEE d MMMM', es: "EEEE, d 'de' MMMM", de: 'EEEE, d. MMMM' };
const A_SUNDAY_IN_JANUARY_2000 = 2;

/** Dates are `YYYY-MM-DD`, times `HH:mm`, and instants ISO strings shown in the zone given. */
export function createFormat(language: Language, { regionCode, uses24hourClock }: Region) {
  const american = language === 'en' && (regionCode ?? 'US') === 'US';
  const locale: Locale = { en: american ? enUS : enGB, es, de }[language];
  const twelveHour = language === 'en' && !(uses24hourClock ?? !american);
  const t = i18n.getFixedT(language);
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 3 });
  const inputNumbers = new Intl.NumberFormat(language, { maximumFractionDigits: 3, useGrouping: false });

  const pattern = (date: string, tokens: string) => format(parseISO(date), tokens, { locale });
  // A fixed winter day, so the device's own clock changes cannot shift a wall time.
  const time = (timeOfDay: string) => pattern(`2000-01-01T${timeOfDay}`, twelveHour ? 'h:mm a' : 'HH:mm');
  const day = (date: string) => pattern(date, american ? 'EEE, MMM d' : dayPatterns[language]);
  const date = (value: string) => pattern(value, language === 'de' ? 'd. MMM y' : 'PP');
  const wallTime = (instant: string, timeZone: string) =>
    Temporal.Instant.from(instant).toZonedDateTimeISO(timeZone).toPlainDateTime().toString();
  const dateOf = (instant: string, timeZone: string) => wallTime(instant, timeZone).slice(0, 10);
  const timeAt = (instant: string, timeZone: string) => time(wallTime(instant, timeZone).slice(11, 16));

  return {
    language,
    twelveHour,
    weekStartsOn: (locale.options?.weekStartsOn ?? 1) satisfies Day,
    pattern,
    time,
    date,
    day,
    longDay: (value: string) => pattern(value, american ? 'EEEE, MMMM d' : longDayPatterns[language]),
    relativeDay(value: string, today: string) {
      const offset = differenceInCalendarDays(parseISO(value), parseISO(today));
      const name = (['yesterday', 'today', 'tomorrow'] as const)[offset + 1];
      if (name) return t(`days.${name}`);
      return value.slice(0, 4) === today.slice(0, 4) ? day(value) : date(value);
    },
    /** 0 is Sunday. */
    weekday: (index: number, width: 'narrow' | 'short' | 'long' = 'short') =>
      format(
        new Date(2000, 0, A_SUNDAY_IN_JANUARY_2000 + index),
        { narrow: 'ccccc', short: 'ccc', long: 'cccc' }[width],
        { locale },
      ),
    dateOf,
    timeAt,
    dateAt: (instant: string, timeZone: string) => date(dateOf(instant, timeZone)),
    dateTimeAt: (instant: string, timeZone: string) =>
      `${date(dateOf(instant, timeZone))}, ${timeAt(instant, timeZone)}`,
    // Screens redraw once a minute, so seconds would be stale.
    ago: (instant: string, now: string) =>
      differenceInMinutes(now, instant) < 1
        ? t('justNow')
        : formatDistanceStrict(instant, now, { locale, addSuffix: true }),
    number: (value: number) => numbers.format(value),
    /** Without separators between thousands, so it reads back the same from a field. */
    inputNumber: (value: number) => inputNumbers.format(value),
    list: (items: readonly string[]) =>
      items.length < 2
        ? items.join('')
        : t('listPair', { first: items.slice(0, -1).join(', '), last: items.at(-1) }),
  };
}

export type Format = ReturnType<typeof createFormat>;
