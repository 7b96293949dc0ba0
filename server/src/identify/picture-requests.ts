import { MAX_PICTURE_CHARACTERS } from '@household-care/core/identify';
import { BackendError } from '@household-care/core/sync';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import type { Services } from '../services';
import { normalizePicture } from './pictures';

const MAX_JSON_VALUES = 100;
const ROOM_FOR_OTHER_FIELDS = 10_000;

/** A body large enough for five pictures could instead hold millions of values, and fill the heap as it is parsed. */
export function acceptOnlyFlatJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body.split(/[,[{]/, MAX_JSON_VALUES).length === MAX_JSON_VALUES) done(new BackendError('too-large'));
    else void parseJson(request, body, done);
  });
}

export const pictureRouteOptions = ({ rateLimits }: Services, pictures: number) =>
  ({
    bodyLimit: pictures * MAX_PICTURE_CHARACTERS + ROOM_FOR_OTHER_FIELDS,
    config: { rateLimit: { max: rateLimits.identify } },
  }) satisfies RouteShorthandOptions;

export const readPicture = (base64: string) => normalizePicture(Buffer.from(base64, 'base64'));
