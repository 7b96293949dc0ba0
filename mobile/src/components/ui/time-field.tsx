import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText, useFormat } from '@/i18n';
import { parseTime } from '@/i18n/parse-time';
import { Button } from './button';
import { Field } from './field';
import { FieldFrame } from './field-frame';
import { FieldTrigger, type TriggerProps } from './field-trigger';
import { GridCell } from './grid-cell';
import { Sheet } from './sheet';

interface TimeProps {
  /** `HH:mm`. */
  value: string | null | undefined;
  onChange: (time: string) => void;
}

const twoDigits = (number: number) => String(number).padStart(2, '0');
const HOURS = range(24).map(twoDigits);
const MINUTES = range(0, 60, 5).map(twoDigits);

export function TimeField({ value, onChange, ...trigger }: TriggerProps & TimeProps) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldTrigger
        {...trigger}
        icon="time-outline"
        text={value ? format.time(value) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TimeSheet title={trigger.label} value={value} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function TimeSheet({ title, value, onChange, onClose }: TimeProps & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState(value ? format.time(value) : '');
  const [submitted, setSubmitted] = useState(false);
  const parsed = parseTime(text, format.twelveHour);
  const [hour, minute] = 'time' in parsed ? parsed.time.split(':') : [];

  const submit = () => {
    setSubmitted(true);
    if ('error' in parsed) return;
    onClose();
    onChange(parsed.time);
  };

  return (
    <Sheet
      open
      onClose={onClose}
      title={title}
      footer={<Button label={t('actions.done')} onPress={submit} />}
    >
      <Field
        hideLabel
        icon="time-outline"
        label={t('clock.time')}
        value={text}
        onChange={setText}
        onSubmitEditing={submit}
        error={submitted && 'error' in parsed ? errorText(parsed.error) : undefined}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
      />
      <FieldFrame label={t('clock.hour')}>
        <View role="radiogroup" aria-label={t('clock.hour')} className="flex-row flex-wrap">
          {HOURS.map((option) => (
            <GridCell
              key={option}
              columns={format.twelveHour ? 4 : 6}
              text={format.twelveHour ? format.pattern(`2000-01-01T${option}`, 'h aaa') : option}
              chosen={option === hour}
              onPress={() => setText(format.time(`${option}:${minute ?? '00'}`))}
            />
          ))}
        </View>
      </FieldFrame>
      <FieldFrame label={t('clock.minute')}>
        <View role="radiogroup" aria-label={t('clock.minute')} className="flex-row flex-wrap">
          {MINUTES.map((option) => (
            <GridCell
              key={option}
              columns={6}
              text={`:${option}`}
              chosen={option === minute}
              disabled={!hour}
              onPress={() => setText(format.time(`${hour}:${option}`))}
            />
          ))}
        </View>
      </FieldFrame>
    </Sheet>
  );
}
