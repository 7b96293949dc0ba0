import {
  dateSchema,
  nameSchema,
  textSchema,
  timeOfDaySchema,
  typedAmountSchema,
  weightSchema,
  type Entity,
  type LogType,
} from '@household-care/core/model';
import { dayOf, instantAt, timeOf, timeZoneOf } from '@household-care/core/plan';
import {
  addLogEntry,
  amountIn,
  correctLogEntry,
  removeLogEntry,
  weighings,
  weightOf,
} from '@household-care/core/records';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Bound,
  Button,
  DateField,
  FormField,
  Segmented,
  Sheet,
  TimeField,
  useZodForm,
} from '@/components/ui';
import { useView } from '@/hooks/use-household';
import { useRun } from '@/hooks/use-run';
import { useFormat } from '@/i18n';
import { useNow } from '@/stores/clock';
import { RemoveButton } from './remove-button';

const unitSchema = weightSchema.shape.unit;

const entrySchema = (type: LogType, language: string) =>
  z
    .object({
      text: textSchema,
      date: dateSchema,
      time: timeOfDaySchema,
      unit: unitSchema,
      dose: type === 'medication-dose' ? nameSchema : z.string().transform(() => undefined),
      amount: type === 'weight' ? typedAmountSchema(language) : z.string().transform(() => null),
    })
    .transform(({ amount, unit, ...rest }) => ({
      ...rest,
      weight: amount === null ? undefined : weightOf(amount, unit),
    }))
    .refine(({ weight }) => weightSchema.optional().safeParse(weight).success, {
      error: 'weightRange',
      path: ['amount'],
    });

export interface LogDraft {
  memberId: string;
  type: LogType;
  entry?: Entity<'logEntry'>;
}

export function LogEntrySheet({
  draft: { memberId, type, entry },
  onClose,
}: {
  draft: LogDraft;
  onClose: () => void;
}) {
  const { t } = useTranslation(['records', 'common']);
  const format = useFormat();
  const view = useView();
  const now = useNow();
  const run = useRun();
  const timeZone = timeZoneOf(view);
  const weight = entry?.weight;
  const form = useZodForm(entrySchema(type, format.language), {
    text: entry?.text ?? '',
    dose: entry?.dose ?? '',
    date: dayOf(entry?.at ?? now, timeZone),
    time: timeOf(entry?.at ?? now, timeZone),
    unit: (weight ?? weighings(view, memberId).at(-1)?.weight)?.unit ?? 'kg',
    amount: weight ? format.inputNumber(amountIn(weight, weight.unit)) : '',
  });
  const { dirtyFields } = form.formState;
  const save = form.submit(async ({ date, time, ...values }) => {
    // The fields round to minutes and three decimals, so what was not touched is not written back.
    const input = {
      ...values,
      at: dirtyFields.date || dirtyFields.time ? instantAt(date, time, timeZone) : undefined,
      weight: dirtyFields.amount || dirtyFields.unit ? values.weight : undefined,
    };
    await run(entry ? correctLogEntry(entry, input) : addLogEntry(memberId, type, input));
    onClose();
  });
  const prompt = type === 'symptom' || type === 'vet-visit' || type === 'note' ? type : undefined;

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={form.dirty}
      title={t(`log.types.${type}`)}
      subtitle={view.get('member', memberId)?.name}
      footer={<Button label={t('common:actions.save')} busy={form.busy} onPress={save} />}
    >
      {type === 'weight' && (
        <>
          <FormField form={form} name="amount" label={t('log.types.weight')} inputMode="decimal" />
          <Bound form={form} name="unit">
            {(input) => (
              <Segmented
                label={t('unit')}
                options={unitSchema.options.map((value) => ({ value, label: value }))}
                {...input}
              />
            )}
          </Bound>
        </>
      )}
      {type === 'medication-dose' && (
        <FormField form={form} name="dose" label={t('log.types.medication-dose')} />
      )}
      <FormField
        form={form}
        name="text"
        label={t(`log.prompts.${prompt ?? 'note'}`)}
        optional={!prompt}
        multiline
      />
      <Bound form={form} name="date">
        {(input) => (
          <DateField
            label={t('log.day')}
            today={dayOf(now, timeZone)}
            max={dayOf(now, timeZone)}
            {...input}
          />
        )}
      </Bound>
      <Bound form={form} name="time">
        {(input) => <TimeField label={t('common:clock.time')} {...input} />}
      </Bound>
      {entry && (
        <RemoveButton
          label={t('common:actions.remove')}
          question={t(entry.photoId ? 'photos.deleteQuestion' : 'log.removeQuestion')}
          command={removeLogEntry(entry.id)}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
