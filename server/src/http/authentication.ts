import { BackendError } from '@household-care/core/sync';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findSession, type Session } from '../accounts/sessions';
import type { Storage } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

export async function identify(storage: Storage, request: FastifyRequest) {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.session = token ? await findSession(storage, token) : null;
}

export function sessionOf(request: FastifyRequest): Session {
  if (!request.session) throw new BackendError('sign-in-required');
  return request.session;
}

export const accountOf = (request: FastifyRequest) => sessionOf(request).accountId;

/** Refuses before the body is read, and after the rate limit has counted the request. */
export function requireSessions(scope: FastifyInstance) {
  scope.addHook('preParsing', async (request) => void sessionOf(request));
}
