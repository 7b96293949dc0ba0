import { z } from 'zod';
import { path, request, type Connection } from './client';

const signedInDeviceSchema = z.object({
  id: z.string(),
  label: z.string().nullable(),
  lastUsedAt: z.string(),
  current: z.boolean(),
});

export const checkHealth = (server: string) => request({ server }, { url: '/health', timeout: 8000 }, z.object({}));

export const fetchAccount = (connection: Connection) =>
  request(connection, { url: '/account' }, z.object({ id: z.string(), username: z.string() }));

export const fetchSignedInDevices = (connection: Connection) =>
  request(connection, { url: '/account/sessions' }, z.array(signedInDeviceSchema));

const remove = (connection: Connection, url: string) => request(connection, { method: 'DELETE', url }, z.unknown());

export const signOutDevice = (connection: Connection, id: string) => remove(connection, path`/account/sessions/${id}`);
export const endSession = (connection: Connection) => remove(connection, '/auth/session');
export const deleteAccount = (connection: Connection) => remove(connection, '/account');
