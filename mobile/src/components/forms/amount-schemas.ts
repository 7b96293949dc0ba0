import { thousandthsSchema, toThousandths, typedAmountSchema } from '@household-care/core/model';
import type { z } from 'zod';

/** Checks a typed amount by the rule that its stored thousandths must meet, so the error lands beside its field. */
const amountMeeting = (language: string, rule: z.ZodType<number, number>) =>
  typedAmountSchema(language)
    .transform(toThousandths)
    .pipe(rule)
    .transform((thousandths) => thousandths / 1000);

export const positiveAmount = (language: string) =>
  amountMeeting(language, thousandthsSchema.positive('amountPositive'));
export const amountFromZero = (language: string) =>
  amountMeeting(language, thousandthsSchema.nonnegative('amountNegative'));
