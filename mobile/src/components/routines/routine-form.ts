import {
  nameSchema,
  openDateRangeSchema,
  parseAmount,
  routineTypeSchema,
  textSchema,
  timeOfDaySchema,
  type Repeat,
} from '@household-care/core/model';
import {
  recurrenceSchema,
  toRecurrence,
  toRepeat,
  weekdayOf,
  WEEKDAYS,
  type Recurrence,
} from '@household-care/core/plan';
import { z } from 'zod';
import { useZodForm } from '@/components/ui';
import { currentLanguage } from '@/i18n';

/** Null stands for a rule from a newer version, which has to be replaced before it can be saved. */
export type RepeatKind = Recurrence['kind'] | 'as-needed' | null;

const fieldsSchema = z.object({
  title: nameSchema,
  type: routineTypeSchema,
  dose: z.string(),
  notes: textSchema,
  kind: z.custom<RepeatKind>(),
  every: z.string(),
  weekdays: z.array(z.enum(WEEKDAYS)),
  times: z.array(timeOfDaySchema),
  dates: openDateRangeSchema,
  rota: z.array(z.string()),
});

export type RoutineValues = z.input<typeof fieldsSchema>;

export const readRecurrence = ({ kind, every, weekdays }: RoutineValues) =>
  recurrenceSchema.safeParse(
    kind === 'as-needed'
      ? { kind: 'daily', every: 1 }
      : { kind, every: parseAmount(every, currentLanguage()), weekdays },
    { error: () => 'repeatRequired' },
  );

export const routineFormSchema = fieldsSchema
  .superRefine((values, context) => {
    const dose = values.type === 'medicate' ? nameSchema.safeParse(values.dose).error : undefined;
    for (const { message } of dose?.issues ?? [])
      context.addIssue({ code: 'custom', message, path: ['dose'] });
    for (const { message, path } of readRecurrence(values).error?.issues ?? []) {
      context.addIssue({ code: 'custom', message, path });
    }
  })
  .transform((values) => {
    const { title, type, dose, notes, kind, times, dates, rota } = values;
    const repeat = toRepeat(recurrenceSchema.parse(readRecurrence(values).data));
    return { title, type, dose, notes, repeat, times: kind === 'as-needed' ? [] : times, dates, rota };
  });

export type RoutineDraft = z.output<typeof routineFormSchema>;

export const DAILY: Repeat = { kind: 'fixed', rrule: 'FREQ=DAILY' };

function valuesOf({ repeat, ...draft }: RoutineDraft): RoutineValues {
  const recurrence = toRecurrence(repeat, draft.dates.start);
  const asNeeded = draft.times.length === 0;
  return {
    ...draft,
    kind: asNeeded ? 'as-needed' : (recurrence?.kind ?? null),
    every: String(recurrence && 'every' in recurrence ? recurrence.every : 1),
    weekdays: recurrence?.kind === 'weekly' ? recurrence.weekdays : [weekdayOf(draft.dates.start)],
    times: asNeeded ? ['08:00'] : draft.times,
  };
}

export const newDraft = (today: string): RoutineDraft => ({
  title: '',
  type: 'other',
  dose: '',
  notes: '',
  repeat: DAILY,
  times: ['08:00'],
  dates: { start: today, end: null },
  rota: [],
});

/** Routines, medications and suggestions share this form, and each shows the fields that it needs. */
export const useRoutineForm = (draft: RoutineDraft) => useZodForm(routineFormSchema, valuesOf(draft));

export type RoutineForm = ReturnType<typeof useRoutineForm>;
