import { join } from 'node:path';
import { create } from '@household-care/core/model';
import { delay } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { apiClient } from './testing/api-client';
import { runCommand, serveByCommand } from './testing/command';
import { operationOf, pullAll, sampleValues, uploadSampleHome } from './testing/sample-home';
import { newId } from './testing/shared-plan';
import { signInFlow, signUp } from './testing/sign-in-flow';
import { emptyLocation, ENGINES, serverAt, testServer } from './testing/test-server';

describe.each(ENGINES)('the server process on %s', (engine) => {
  test('loses nothing that it confirmed to kill -9, and keeps no half of an operation', async () => {
    const location = await emptyLocation(engine);
    const confirmed = [];
    let token, household;
    for (let round = 1; round <= 3; round++) {
      const server = await serveByCommand(location);
      token ??= await signUp(server.url, 'ana');
      const client = apiClient(server.url, token);
      household ??= await uploadSampleHome(client);
      const writeUntilKilled = async () => {
        for (;;) {
          const id = newId();
          const { attempt, activity } = sampleValues('cat');
          const operations = [
            operationOf(Date.now(), create('attempt', id, attempt), create('activity', id, activity)),
          ];
          const { results } = await client.push({ household, operations, resend: true });
          if (results[0].refusal === null) confirmed.push(id);
        }
      };
      const writers = Promise.allSettled(Array.from({ length: 4 }, writeUntilKilled));
      await vi.waitFor(() => expect(confirmed.length).toBeGreaterThan(round * 40), 60_000);
      await server.stop('SIGKILL');
      await writers;
    }

    const { url } = await serverAt(location, { now: Date.now });
    const { records } = await pullAll(apiClient(url, token), household);
    const idsOf = (type) =>
      new Set(records.filter((each) => each.type === type && !each.id.includes('-')).map(({ id }) => id));
    expect([...idsOf('attempt')]).toEqual(expect.arrayContaining(confirmed));
    expect(idsOf('activity')).toEqual(idsOf('attempt'));
  });

  test('listens on loopback, and on SIGTERM answers held pulls and exits cleanly', async () => {
    const server = await serveByCommand(await emptyLocation(engine));
    expect(new URL(server.url).hostname).toBe('127.0.0.1');
    const client = apiClient(server.url, await signUp(server.url, 'ana'));
    const household = await uploadSampleHome(client);
    const { cursor } = await pullAll(client, household);
    const held = client.pull({ household, since: cursor }, 30);
    await delay(500);
    expect(await server.stop('SIGTERM')).toBe(0);
    expect(await held).toMatchObject({ cursor });
  });
});

test('the operator resets a password while the server runs', async () => {
  const server = await testServer();
  const { token } = await server.createAccount('Ana');
  const { stdout } = runCommand(server.location, 'reset-password', ' ANA');
  const password = /Password: (\S+)/.exec(stdout)[1];
  expect((await signInFlow(server.url).submit('authorize', { username: 'ana', password })).status).toBe(303);
  expect((await apiClient(server.url, token).send('GET', '/account')).status).toBe(401);
  expect(runCommand(server.location, 'reset-password', 'ben')).toMatchObject({
    status: 1,
    stderr: 'error: No account is named "ben".\n',
  });
});

test('the operator backs up a running server and restores it elsewhere', async () => {
  const [server, elsewhere] = [await testServer(), await emptyLocation()];
  const { token } = await server.createAccount('Ana');
  const file = join(elsewhere.dataDir, 'a backup.sqlite');
  expect(runCommand(server.location, 'backup', file).status).toBe(0);
  expect(runCommand(elsewhere, 'restore', file).status).toBe(0);
  expect(await apiClient((await serverAt(elsewhere)).url, token).call('GET', '/account')).toMatchObject({
    username: 'Ana',
  });
});

test('bad options are refused with their cause', async () => {
  const { location, url } = await testServer();
  for (const [args, cause] of [
    [['--port', '80a'], 'a number from 0 to 65535'],
    [['--public-url', 'https://example.org/care'], 'an address with no path'],
    [['--public-url', 'http://example.org'], 'only on a home network'],
    [['--host', ''], 'an address such as'],
    [['--data=~/care'], 'without ~'],
    [['--port', new URL(url).port], 'address already in use'],
  ]) {
    expect(runCommand(location, ...args)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(cause),
    });
  }
});
