import { z } from 'zod';
import { defineRecord } from './define-record';
import {
  idSchema,
  instantSchema,
  nameSchema,
  openDateRangeSchema,
  orNull,
  textSchema,
  timeOfDaySchema,
} from './values';

export const routineTypeSchema = z.enum([
  'feed',
  'water',
  'soil-check',
  'medicate',
  'groom',
  'clean',
  'other',
]);

export const repeatSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fixed'), rrule: z.string().max(200) }),
  z.object({
    kind: z.literal('after-done'),
    days: z.int().min(1, 'intervalRange').max(730, 'intervalRange'),
  }),
  z.object({ kind: z.literal('soil') }),
]);

export const scheduleSchema = z.object({
  repeat: repeatSchema,
  timeOfDay: timeOfDaySchema,
  dates: openDateRangeSchema,
  /** Nobody means anyone, one person is the assignee, and several take turns. */
  rota: z.array(idSchema).max(20),
  active: z.boolean(),
});

export const routine = defineRecord({
  fixed: { memberId: idSchema, medicationId: orNull(idSchema), createdAt: instantSchema },
  editable: { title: nameSchema, type: routineTypeSchema, notes: textSchema.default('') },
});

/** A routine's whole schedule from `effectiveAt` on. Earlier instances keep the version they fell under. */
export const scheduleVersion = defineRecord({
  fixed: { routineId: idSchema, memberId: idSchema, effectiveAt: instantSchema, schedule: scheduleSchema },
  editable: {},
});

/** One tap on a task. It is also the feed line, the dose log and the watering. Undo deletes it. */
export const attempt = defineRecord({
  fixed: {
    routineId: idSchema,
    memberId: idSchema,
    dueAt: instantSchema,
    outcome: z.enum(['done', 'skipped', 'snoozed', 'still-moist']),
    at: instantSchema,
    personId: idSchema,
    /** Set when the author logged it for someone else. */
    doneBy: orNull(idSchema),
    snoozedUntil: orNull(instantSchema),
    dose: orNull(nameSchema),
  },
  editable: { note: orNull(textSchema) },
});

export const medication = defineRecord({
  fixed: { memberId: idSchema, createdAt: instantSchema },
  editable: { name: nameSchema, dose: nameSchema, dates: openDateRangeSchema },
});

/** Someone's answer to two completions of one dose. */
export const doseReview = defineRecord({
  fixed: {
    memberId: idSchema,
    medicationId: idSchema,
    doseIds: z.array(idSchema).min(2).max(50),
    answer: z.enum(['same-dose', 'given-twice']),
    personId: idSchema,
    at: instantSchema,
  },
  editable: {},
});

export type RoutineType = z.infer<typeof routineTypeSchema>;
export type Repeat = z.infer<typeof repeatSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
