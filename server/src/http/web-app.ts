import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

export const wantsPage = (request: FastifyRequest) => Boolean(request.headers.accept?.includes('text/html'));

export async function registerWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    preCompressed: true,
    setHeaders: (reply, path) => {
      const isHashed = CONTENT_HASH.test(path.slice(root.length));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
