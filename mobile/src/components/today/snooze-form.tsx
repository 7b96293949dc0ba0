import { MAX_SNOOZE_HOURS, snoozeEnd, type TaskInstance } from '@household-care/core/plan';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup } from '@/components/ui';
import type { Day } from './use-day';
import { useTaskText } from './use-task-text';

interface SnoozeFormProps {
  task: TaskInstance;
  maxHours: number;
  day: Day;
  onSnooze: (hours: number, confirmation: string) => void;
}

export function SnoozeForm({ task, maxHours, day, onSnooze }: SnoozeFormProps) {
  const { t } = useTranslation('today');
  const text = useTaskText(day);
  const [hours, setHours] = useState(1);
  const when = text.when(snoozeEnd(task, hours, day.minute));
  return (
    <>
      <ChipGroup
        label={t('snooze.hours')}
        hint={maxHours < MAX_SNOOZE_HOURS ? t('snooze.beforeNextDose') : undefined}
        value={hours}
        onChange={setHours}
        options={range(1, maxHours + 1).map((count) => ({
          value: count,
          label: String(count),
          description: t('snooze.length', { count }),
        }))}
      />
      <Button
        label={t('snooze.confirm', { when })}
        onPress={() => onSnooze(hours, t('badge.snoozed', { when }))}
      />
    </>
  );
}
