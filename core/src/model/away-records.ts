import { z } from 'zod';
import { defineRecord } from './define-record';
import { dateRangeSchema, idSchema, instantSchema, nameSchema, orNull, textSchema } from './values';

/** What decides a sitter's access. Once one is invited, the server holds these (see `access.ts`). */
export const awayTermsSchema = z.object({
  dates: dateRangeSchema,
  memberIds: z.array(idSchema).min(1, 'membersRequired').max(1000),
  endedAt: orNull(instantSchema),
});

export const awayPlan = defineRecord({
  fixed: { createdAt: instantSchema },
  editable: {
    sitterName: nameSchema,
    instructions: textSchema.default(''),
    /** What threatens the included members, also from members that the sitter does not receive. */
    hazardIds: z.array(idSchema).default([]),
    ...awayTermsSchema.shape,
  },
});

export type AwayTerms = z.infer<typeof awayTermsSchema>;
