import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

export class InvalidRequestError extends Error {
  readonly statusCode = 400;

  constructor(readonly field: string) {
    super('invalid');
  }
}

// Listing every fault in a large, malformed body takes hundreds of megabytes.
const untilFirstFault: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input, untilFirstFault);
    return error
      ? { error: new InvalidRequestError(error.issues[0]?.path.join('.').slice(0, 200) ?? '') }
      : { value: data };
  };
