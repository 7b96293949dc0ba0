import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogDestination {
  write(line: string): void;
}

/**
 * Logs are built from a list of what is allowed. Addresses carry invite tokens, so only the route's pattern
 * is kept. Error messages can quote stored values, so only an error's kind and call stack are kept.
 */
export const loggerFor = (
  stream: LogDestination | undefined,
  level = 'info',
): FastifyServerOptions['logger'] =>
  stream !== undefined && {
    stream,
    level,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: '',
        stack: (error.stack ?? '').replace(error.message, ''),
      }),
    },
  };
