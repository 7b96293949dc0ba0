import type { FastifyInstance } from 'fastify';
import { seconds } from '../durations';

const GRACE = seconds(3);

/** Lets running requests finish, without waiting for kept-alive or stalled connections. */
export function drainOnClose(app: FastifyInstance) {
  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
    setTimeout(() => app.server.closeAllConnections(), GRACE).unref();
  });
  app.addHook('onSend', async (_request, reply) => {
    if (closing) reply.header('connection', 'close');
  });
}
