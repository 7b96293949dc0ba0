import swagger from '@fastify/swagger';
import { backendErrorSchema } from '@household-care/core/sync';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../package.json';

export const noContent = { 204: z.undefined().describe('Done') };

const refusal = { description: 'A refusal', $ref: '#/components/schemas/Refusal' };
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
