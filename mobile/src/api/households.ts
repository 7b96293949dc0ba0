import { createdInviteSchema } from '@household-care/core/account';
import type { AwayTerms } from '@household-care/core/model';
import {
  invitePreviewSchema,
  inviteSchema,
  joinedHouseholdSchema,
  type InviteRequest,
  type RoleChange,
} from '@household-care/core/sync';
import { z } from 'zod';
import { path, request, type Connection } from './client';

export const fetchHouseholds = (connection: Connection) =>
  request(connection, { url: '/households' }, z.array(joinedHouseholdSchema));

export const previewInvite = (server: string, token: string) =>
  request({ server }, { url: path`/invites/${token}/preview` }, invitePreviewSchema);

export const acceptInvite = (connection: Connection, token: string, displayName: string) =>
  request(
    connection,
    { method: 'POST', url: path`/invites/${token}/accept`, data: { displayName } },
    joinedHouseholdSchema,
  );

export function householdApi(connection: Connection, householdId: string) {
  const root = path`/households/${householdId}`;
  const send = (method: string, url: string, data?: unknown) =>
    request(connection, { method, url: root + url, data }, z.unknown());
  return {
    createInvite: (data: InviteRequest = {}) =>
      request(connection, { method: 'POST', url: `${root}/invites`, data }, createdInviteSchema),
    listInvites: () => request(connection, { url: `${root}/invites` }, z.array(inviteSchema)),
    revokeInvite: (inviteId: string) => send('DELETE', path`/invites/${inviteId}`),
    changeRole: (personId: string, change: RoleChange) => send('PUT', path`/people/${personId}`, change),
    removePerson: (personId: string) => send('DELETE', path`/people/${personId}`),
    setAwayTerms: (planId: string, terms: AwayTerms) => send('PUT', path`/away-plans/${planId}`, terms),
    deleteHousehold: () => send('DELETE', ''),
  };
}

export type HouseholdApi = ReturnType<typeof householdApi>;
