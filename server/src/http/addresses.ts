import type { FastifyRequest } from 'fastify';
import type { ServerOptions } from '../options';

export const APP_SCHEME = 'householdcare://';

/** The origin by which this request came. A proxy may have hidden that the public one is HTTPS. */
function requestOrigin(request: FastifyRequest, { publicUrl }: ServerOptions) {
  const isPublicHost = publicUrl !== undefined && new URL(publicUrl).host === request.host;
  return isPublicHost ? new URL(publicUrl).origin : `${request.protocol}://${request.host}`;
}

export const publicOrigin = (request: FastifyRequest, options: ServerOptions) =>
  options.publicUrl ? new URL(options.publicUrl).origin : requestOrigin(request, options);

export const allowedRedirects = (request: FastifyRequest, options: ServerOptions) => [
  `${APP_SCHEME}signed-in`,
  `${requestOrigin(request, options)}/signed-in`,
  `${publicOrigin(request, options)}/signed-in`,
  ...(options.developmentRedirects ?? []),
];
