import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';
import { Button } from './button';
import { Calendar, type CalendarProps } from './calendar';
import { FieldTrigger, type TriggerProps } from './field-trigger';
import { Sheet } from './sheet';

interface DateFieldProps extends TriggerProps, CalendarProps {
  /** Offers to remove the date. */
  onClear?: () => void;
}

export function DateField({ value, onChange, onClear, min, max, today, ...trigger }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  const clear = () => {
    setOpen(false);
    onClear?.();
  };
  const pick = (date: string) => {
    setOpen(false);
    onChange(date);
  };

  return (
    <>
      <FieldTrigger
        {...trigger}
        icon="calendar-outline"
        text={value ? format.date(value) : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={trigger.label}
        footer={
          onClear && value ? <Button variant="text" label={t('actions.clear')} onPress={clear} /> : null
        }
      >
        <Calendar {...{ value, min, max, today }} onChange={pick} />
      </Sheet>
    </>
  );
}
