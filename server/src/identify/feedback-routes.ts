import { feedbackKeySchema, feedbackListSchema, feedbackRequestSchema } from '@household-care/core/identify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { accountOf } from '../http/authentication';
import { noContent } from '../http/openapi';
import type { Services } from '../services';
import { deleteFeedback, listFeedback, loadFeedbackPhoto, saveFeedback } from './feedback-store';
import { pictureRouteOptions, readPicture } from './picture-requests';

const tags = ['Plant identification'];

export const feedbackRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  app.post(
    '/feedback',
    {
      ...pictureRouteOptions(services, 1),
      schema: {
        tags,
        summary: 'Say whether a match was right, with consent',
        body: feedbackRequestSchema,
        response: { 200: feedbackKeySchema },
      },
    },
    async (request) =>
      saveFeedback(services, accountOf(request), request.body, await readPicture(request.body.photo)),
  );

  app.get(
    '/feedback',
    {
      schema: {
        tags,
        summary: "List this account's feedback, newest first",
        response: { 200: feedbackListSchema },
      },
    },
    async (request) => ({ feedback: await listFeedback(services, accountOf(request)) }),
  );

  app.get(
    '/feedback/:cloudRecordId/photo',
    {
      schema: {
        tags,
        summary: 'Download the picture sent with feedback',
        params: feedbackKeySchema,
        produces: ['image/jpeg'],
        response: { 200: z.unknown().meta({ type: 'string', format: 'binary' }) },
      },
    },
    async (request, reply) => {
      const photo = await loadFeedbackPhoto(services, accountOf(request), request.params.cloudRecordId);
      return reply.type('image/jpeg').send(photo);
    },
  );

  app.delete(
    '/feedback/:cloudRecordId',
    {
      schema: {
        tags,
        summary: 'Delete feedback and its picture',
        params: feedbackKeySchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await deleteFeedback(services, accountOf(request), request.params.cloudRecordId);
      return reply.code(204).send();
    },
  );
};
