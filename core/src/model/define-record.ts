import { z } from 'zod';
import { idSchema, instantSchema, orNull } from './values';

const deletion = { deletedAt: orNull(instantSchema), deletedBy: orNull(idSchema) };

/**
 * `fixed` fields are written once and `editable` ones merge by stamp. An event is a record whose
 * fields are all fixed. A `personId` field names the author, and the server fills it in.
 */
export function defineRecord<Fixed extends z.ZodRawShape, Editable extends z.ZodRawShape>(fields: {
  fixed: Fixed;
  editable: Editable;
}) {
  return {
    schema: z.object({ ...fields.fixed, ...fields.editable, ...deletion }),
    editSchema: z.object({ ...fields.editable, ...deletion }),
    fixedFields: new Set(Object.keys(fields.fixed)),
  };
}
