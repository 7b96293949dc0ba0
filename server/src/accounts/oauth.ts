import { OAUTH_CLIENT_ID } from '@household-care/core/account';
import OAuth2Server from '@node-oauth/oauth2-server';
import { z } from 'zod';
import type { Storage } from '../services';
import { hashToken } from './secrets';
import { createSession } from './sessions';

export const authorizationSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string().max(500),
  state: z.string().regex(/^[ -~]{1,500}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export type Authorization = z.infer<typeof authorizationSchema>;

type Model = OAuth2Server.AuthorizationCodeModel;

/** The library reads the system clock, so its expiry dates are moved onto ours and back. */
function createModel(storage: Storage, redirectUris: string[], deviceName: string | null) {
  const { db, now } = storage;
  const client = { id: OAUTH_CLIENT_ID, grants: ['authorization_code'], redirectUris };
  const clockLead = now() - Date.now();
  return {
    getClient: async (id) => id === OAUTH_CLIENT_ID && client,
    async saveAuthorizationCode(code, _client, user) {
      await db.deleteFrom('authorization_codes').where('expires_at', '<', now()).execute();
      await db
        .insertInto('authorization_codes')
        .values({
          code_hash: hashToken(code.authorizationCode),
          account_id: user.id,
          redirect_uri: code.redirectUri,
          code_challenge: code.codeChallenge ?? '',
          expires_at: code.expiresAt.getTime() + clockLead,
        })
        .execute();
      return { ...code, client, user };
    },
    async getAuthorizationCode(authorizationCode) {
      const row = await db
        .selectFrom('authorization_codes')
        .selectAll()
        .where('code_hash', '=', hashToken(authorizationCode))
        .executeTakeFirst();
      return (
        row && {
          authorizationCode,
          client,
          user: { id: row.account_id },
          redirectUri: row.redirect_uri,
          codeChallenge: row.code_challenge,
          codeChallengeMethod: 'S256',
          expiresAt: new Date(row.expires_at - clockLead),
        }
      );
    },
    // Only the request whose DELETE removes the row gets a token, which makes a code single-use.
    async revokeAuthorizationCode({ authorizationCode }) {
      const { numDeletedRows } = await db
        .deleteFrom('authorization_codes')
        .where('code_hash', '=', hashToken(authorizationCode))
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },
    async saveToken(_token, _client, user) {
      return { accessToken: await createSession(storage, user.id, deviceName), client, user };
    },
    // Bearer tokens are checked by `findSession`, not by this library.
    getAccessToken: async () => null,
  } satisfies Model;
}

const createServer = (model: Model) =>
  new OAuth2Server({ model, requirePKCE: true, requireClientAuthentication: { authorization_code: false } });

/** Returns the app's address with a single-use code. The caller has checked `redirect_uri`. */
export async function issueCode(storage: Storage, query: Authorization, accountId: string, lifetime: number) {
  const response = new OAuth2Server.Response();
  await createServer(createModel(storage, [query.redirect_uri], null)).authorize(
    new OAuth2Server.Request({ method: 'GET', headers: {}, query }),
    response,
    {
      authenticateHandler: { handle: () => ({ id: accountId }) },
      authorizationCodeLifetime: lifetime / 1000,
    },
  );
  return String(response.get('location'));
}

interface TokenRequest {
  headers: Record<string, string>;
  body: unknown;
  deviceName: string | null;
}

export async function exchangeCode(storage: Storage, { headers, body, deviceName }: TokenRequest) {
  const { accessToken } = await createServer(createModel(storage, [], deviceName)).token(
    new OAuth2Server.Request({ method: 'POST', headers, query: {}, body }),
    new OAuth2Server.Response(),
  );
  return accessToken;
}
