import { PHOTO_LIMITS } from '@household-care/core/account';
import { idSchema } from '@household-care/core/model';
import { BackendError } from '@household-care/core/sync';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import sharp from 'sharp';
import { z } from 'zod';
import { accountOf } from '../http/authentication';
import { noContent } from '../http/openapi';
import type { Services } from '../services';
import { listPhotos, loadPhoto, savePhoto } from './photo-store';

const JPEG = 'image/jpeg';
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const jpegSchema = z
  .unknown()
  .refine((body) => Buffer.isBuffer(body) && JPEG_START.equals(body.subarray(0, JPEG_START.length)))
  .meta({ type: 'string', format: 'binary' }) as z.ZodType<Buffer, Buffer>;

/** Reads only the header. A small file can still hold more pixels than a phone can show. */
async function checkDimensions(jpeg: Buffer) {
  const { width, height } = await sharp(jpeg, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(new BackendError('invalid')));
  if (Math.max(width, height) > PHOTO_LIMITS.pixelsPerSide) throw new BackendError('too-large');
}

export const mediaRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const photo = {
    tags: ['Media'],
    params: z.object({ photoId: idSchema }),
    querystring: z.object({ household: idSchema }),
  };
  app.addContentTypeParser(
    JPEG,
    { parseAs: 'buffer', bodyLimit: PHOTO_LIMITS.bytes },
    (_request, body, done) => done(null, body),
  );

  app.get(
    '/media',
    {
      schema: {
        tags: photo.tags,
        querystring: photo.querystring,
        summary: 'The ids of the pictures that the server holds',
        response: { 200: z.array(idSchema) },
      },
    },
    (request) => listPhotos(services, accountOf(request), request.query.household),
  );

  app.put(
    '/media/:photoId',
    {
      schema: {
        ...photo,
        summary: 'Upload the picture of a photo record that has synced',
        consumes: [JPEG],
        body: jpegSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await checkDimensions(request.body);
      const key = { householdId: request.query.household, photoId: request.params.photoId };
      await savePhoto(services, accountOf(request), key, request.body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/media/:photoId',
    { schema: { ...photo, summary: 'Download a picture', produces: [JPEG], response: { 200: jpegSchema } } },
    async (request, reply) => {
      const key = { householdId: request.query.household, photoId: request.params.photoId };
      const content = await loadPhoto(services, accountOf(request), key);
      return reply.type(JPEG).send(content);
    },
  );
};
