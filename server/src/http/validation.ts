import { BackendError, backendErrorSchema } from '@household-care/core/sync';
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

/** A schema names its own refusal by giving a backend code as its message. */
function refusalFor({ issues: [issue] }: z.ZodError) {
  const code = backendErrorSchema.shape.code.catch('invalid').parse(issue?.message);
  return code === 'invalid'
    ? new InvalidRequestError(issue?.path.join('.').slice(0, 200) ?? '')
    : new BackendError(code);
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input, untilFirstFault);
    return error ? { error: refusalFor(error) } : { value: data };
  };
