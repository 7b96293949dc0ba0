import { z } from 'zod';
import { defineRecord } from './define-record';
import {
  idSchema,
  instantSchema,
  nameSchema,
  orNull,
  textSchema,
  thousandthsSchema,
  timeOfDaySchema,
} from './values';

const MAX_WEIGHT_KG = 500;

const logTypeSchema = z.enum([
  'note',
  'symptom',
  'medication-dose',
  'vet-visit',
  'weight',
  'watering',
  'repot',
  'photo',
]);

export const weightSchema = z.object({
  kg: z.number('amountInvalid').positive('weightRange').max(MAX_WEIGHT_KG, 'weightRange'),
  /** The unit it was entered in. */
  unit: z.enum(['kg', 'g', 'lb']),
});

/** `at` can be corrected, so history is filed under `createdAt`. */
export const logEntry = defineRecord({
  fixed: {
    memberId: idSchema,
    type: logTypeSchema,
    personId: idSchema,
    createdAt: instantSchema,
    medicationId: orNull(idSchema),
    photoId: orNull(idSchema),
  },
  editable: {
    at: instantSchema,
    text: textSchema.default(''),
    weight: orNull(weightSchema),
    dose: orNull(nameSchema),
  },
});

/** Its id names the JPEG file, on the device and at `/media/{id}`. */
export const photo = defineRecord({
  fixed: { memberId: idSchema, personId: idSchema, createdAt: instantSchema },
  editable: { caption: textSchema.default('') },
});

export const mealItem = defineRecord({
  fixed: { memberId: idSchema },
  editable: {
    food: nameSchema,
    portion: z.object({ thousandths: thousandthsSchema.positive('amountPositive'), unit: nameSchema }),
    time: timeOfDaySchema,
  },
});

export type LogType = z.infer<typeof logTypeSchema>;
