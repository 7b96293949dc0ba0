import swagger from '@fastify/swagger';
import { backendErrorSchema } from '@household-care/core/sync';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../package.json' with { type: 'json' };

const { version } = manifest;

export const noContent = { 204: z.undefined().describe('Done') };

export const htmlPage: Pick<FastifySchema, 'produces' | 'response'> = {
  produces: ['text/html'],
  response: { '2xx': z.string().describe('A page') },
};

const refusal = {
  description: 'A refusal',
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Refusal' } } },
};
const refusalSchema = backendErrorSchema.extend({ field: z.string().optional() });

export async function registerOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Household Care', version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
        schemas: { Refusal: z.toJSONSchema(refusalSchema) as object },
      },
      security: [{ session: [] }],
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: { ...schema, response: { ...(schema?.response as object), default: refusal } } };
    },
  });
}
