import type { AddressInfo } from 'node:net';
import { createAccount } from './accounts/accounts';
import { randomToken } from './accounts/secrets';
import { createSession } from './accounts/sessions';
import { createApp, registerRoutes } from './app';
import { acceptsPlainHttp, lanAddress } from './lan-address';
import type { ServerOptions } from './options';
import { openServices } from './services';

export type { ServerOptions } from './options';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

export async function startServer(given: ServerOptions) {
  const options = { ...given };
  const { port = 0, host = '127.0.0.1' } = options;
  const app = createApp(options);
  const services = await openServices(app, options);
  try {
    await registerRoutes(app, services);
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw error;
  }

  const urlAt = (name: string) =>
    `http://${name.includes(':') ? `[${name}]` : name}:${(app.server.address() as AddressInfo).port}`;
  const listensEverywhere = EVERY_ADDRESS.includes(host);
  const address = listensEverywhere ? lanAddress() : undefined;
  // An owner who browses to localhost still needs invite links that open on someone else's phone.
  if (address && acceptsPlainHttp(address)) options.publicUrl ??= urlAt(address);

  return {
    url: urlAt(listensEverywhere ? 'localhost' : host),
    publicUrl: options.publicUrl,
    services,
    close: () => app.close(),
    /** Skips the sign-in pages, for tests, benchmarks and the sample household. */
    async createAccount(username: string, password = randomToken()) {
      const { accountId, recoveryCode } = await createAccount(services, { username, password });
      return {
        accountId,
        username,
        password,
        recoveryCode,
        token: await createSession(services, accountId, null),
      };
    },
  };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
