import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Temporal } from 'temporal-polyfill';
import { useFormat } from '@/i18n';
import { Field } from './field';
import { GridCell } from './grid-cell';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Tappable } from './tappable';
import { Text } from './text';

export interface CalendarProps {
  value: string | null | undefined;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  /** Today in the home zone, if that may differ from the device's. */
  today?: string;
}

type Month = Temporal.PlainYearMonth;
type Limits = { min: string; max: string };

const inRange = (month: Month, { min, max }: Limits) =>
  month.toString() >= min.slice(0, 7) && month.toString() <= max.slice(0, 7);

export function Calendar({
  value,
  onChange,
  min = '1900-01-01',
  max = '2100-12-31',
  today = Temporal.Now.plainDateISO().toString(),
}: CalendarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const start = value || (today < min ? min : today > max ? max : today);
  const [month, setMonth] = useState(() => Temporal.PlainYearMonth.from(start));
  const [jumping, setJumping] = useState(false);
  const title = format.pattern(month.toString(), 'LLLL y');
  const blanks = (month.toPlainDate({ day: 1 }).dayOfWeek - format.weekStartsOn + 7) % 7;

  const stepButton = (months: -1 | 1) => (
    <IconButton
      icon={months < 0 ? 'chevron-back' : 'chevron-forward'}
      label={t(months < 0 ? 'calendar.previousMonth' : 'calendar.nextMonth')}
      disabled={jumping || !inRange(month.add({ months }), { min, max })}
      onPress={() => setMonth(month.add({ months }))}
    />
  );

  return (
    <View className="-mx-3.5 gap-1">
      <View className="flex-row items-center">
        <View className="flex-1 items-start">
          <Tappable
            aria-label={t('calendar.jump', { month: title })}
            aria-expanded={jumping}
            className="max-w-full flex-row items-center gap-1.5 px-3.5"
            onPress={() => setJumping(!jumping)}
          >
            <Text variant="action" color="brandInk" className="shrink">
              {title}
            </Text>
            <Icon name={jumping ? 'chevron-up' : 'chevron-down'} size={16} color="brandInk" />
          </Tappable>
        </View>
        {stepButton(-1)}
        {stepButton(1)}
      </View>
      {jumping ? (
        <MonthJump
          {...{ month, min, max }}
          onPick={(picked) => {
            setMonth(picked);
            setJumping(false);
          }}
        />
      ) : (
        <>
          <View aria-hidden className="flex-row py-1">
            {range(7).map((column) => (
              <Text key={column} variant="badge" color="inkHint" className="flex-1 text-center">
                {format.weekday((column + format.weekStartsOn) % 7, 'narrow')}
              </Text>
            ))}
          </View>
          {/* Always six weeks high, so the arrows stay under the thumb from month to month. */}
          <View role="radiogroup" aria-label={title} className="min-h-66 flex-row flex-wrap content-start">
            <View style={{ width: `${blanks * 14.28}%` }} />
            {range(1, month.daysInMonth + 1).map((day) => {
              const date = month.toPlainDate({ day }).toString();
              return (
                <GridCell
                  key={date}
                  columns={7}
                  text={String(day)}
                  label={format.pattern(date, 'PPPP')}
                  chosen={date === value}
                  outlined={date === today}
                  disabled={date < min || date > max}
                  onPress={() => onChange(date)}
                />
              );
            })}
          </View>
        </>
      )}
    </View>
  );
}

/** A typed year and a tapped month reach a tortoise's birthday in two steps. */
function MonthJump({ month, min, max, onPick }: Limits & { month: Month; onPick: (month: Month) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState(String(month.year));
  const [first, last] = [min.slice(0, 4), max.slice(0, 4)];
  const year = text.trim();
  const valid = /^\d{4}$/.test(year) && year >= first && year <= last;
  const yearRange = t('errors.yearRange', { first, last });

  return (
    <View className="gap-3 px-3.5">
      <Field
        label={t('calendar.year')}
        value={text}
        onChange={setText}
        inputMode="numeric"
        selectTextOnFocus
        hint={valid ? undefined : yearRange}
        error={!valid && year.length >= 4 ? yearRange : undefined}
      />
      <View role="radiogroup" aria-label={t('calendar.month')} className="flex-row flex-wrap">
        {range(1, 13).map((number) => {
          const option = month.with({ month: number, year: valid ? Number(year) : month.year });
          return (
            <GridCell
              key={number}
              columns={3}
              text={format.pattern(option.toString(), 'LLL')}
              label={format.pattern(option.toString(), 'LLLL')}
              chosen={valid && option.equals(month)}
              disabled={!valid || !inRange(option, { min, max })}
              onPress={() => onPick(option)}
            />
          );
        })}
      </View>
    </View>
  );
}
