import {
  pageSchema,
  pushResponseSchema,
  uploadResponseSchema,
  type PullRequest,
  type SyncTransport,
} from '@household-care/core/sync';
import { z } from 'zod';
import { path, request, type Connection } from './client';

const HOLD_SECONDS = 25;

export const syncTransport = (connection: Connection): SyncTransport => ({
  push: (data) => request(connection, { method: 'POST', url: '/sync', data }, pushResponseSchema),
  pull: (params) => request(connection, { url: '/sync', params }, pageSchema),
  createHousehold: (data) =>
    request(connection, { method: 'POST', url: '/households', data }, z.object({ open: z.boolean() })),
  upload: (id, data) =>
    request(connection, { method: 'POST', url: path`/households/${id}/upload`, data }, uploadResponseSchema),
});

/** The server answers as soon as anything changes. */
export const heldPull = (connection: Connection, signal: AbortSignal) => (pull: PullRequest) =>
  request(connection, { url: '/sync', params: { ...pull, wait: HOLD_SECONDS }, signal }, pageSchema);
