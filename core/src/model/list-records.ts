import { z } from 'zod';
import { defineRecord } from './define-record';
import { idSchema, instantSchema, nameSchema, orNull, thousandthsSchema } from './values';

export const groceryItem = defineRecord({
  fixed: { supplyId: orNull(idSchema) },
  editable: {
    text: nameSchema,
    qtyThousandths: thousandthsSchema.positive('amountPositive'),
    checked: z.boolean().default(false),
  },
});

export const supply = defineRecord({
  fixed: {},
  editable: {
    name: nameSchema,
    unit: nameSchema,
    lowThousandths: thousandthsSchema.nonnegative('amountNegative'),
  },
});

/** A supply's quantity is its latest recount plus the changes after it. */
export const stockChange = defineRecord({
  fixed: {
    supplyId: idSchema,
    kind: z.enum(['recount', 'change']),
    thousandths: thousandthsSchema,
    personId: idSchema,
    at: instantSchema,
  },
  editable: {},
});
