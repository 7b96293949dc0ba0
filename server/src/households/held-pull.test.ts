import { create } from '@household-care/core/model';
import { delay } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { apiClient } from '../testing/api-client';
import {
  joinAs,
  newClient,
  operationOf,
  pullAll,
  sampleValues,
  uploadSampleHome,
} from '../testing/sample-home';
import { ENGINES, runOnPostgres, serverAt, TEST_START, testServer } from '../testing/test-server';

const addLitter = (client, household) =>
  client.push({
    household,
    operations: [operationOf(TEST_START, create('groceryItem', 'litter', sampleValues('cat').groceryItem))],
  });

/** The carer holds a pull on `waitsOn`, which may be a second server on the same database. */
async function heldPull(server, waitsOn = server) {
  const owner = await newClient(server);
  const household = await uploadSampleHome(owner);
  const carer = await joinAs(await newClient(waitsOn), owner, household);
  const { cursor } = await pullAll(carer, household);
  let answer;
  carer.pull({ household, since: cursor }, 30).then(
    (page) => (answer = page.records.map(({ id }) => id)),
    ({ code }) => (answer = code),
  );
  await delay(200);
  expect(answer).toBeUndefined();
  // Far less than the 30 seconds that it asked for, so only a wake-up can pass.
  const expectAnswer = (expected) => vi.waitFor(() => expect(answer).toEqual(expected), 15_000);
  return { owner, carer, household, cursor, expectAnswer };
}

describe.each(ENGINES)('a held pull on %s', (engine) => {
  test("is answered by another device's change", async () => {
    const { owner, household, expectAnswer } = await heldPull(await testServer(engine));
    await addLitter(owner, household);
    await expectAnswer(['litter']);
  });

  test('ends empty when its time is up', async () => {
    const { carer, household, cursor } = await heldPull(await testServer(engine));
    expect(await carer.pull({ household, since: cursor }, 0.05)).toMatchObject({ cursor, records: [] });
  });

  test('brings nothing to someone who was removed meanwhile', async () => {
    const { owner, carer, household, expectAnswer } = await heldPull(await testServer(engine));
    await owner.call('DELETE', `/households/${household}/people/${carer.personId}`);
    await expectAnswer('removed');
  });

  test('brings nothing to a device that was signed out meanwhile', async () => {
    const { owner, carer, household, expectAnswer } = await heldPull(await testServer(engine));
    await carer.call('DELETE', '/auth/session');
    await addLitter(owner, household);
    await expectAnswer('sign-in-required');
  });

  test('is answered when the server shuts down', async () => {
    const server = await testServer(engine);
    const { expectAnswer } = await heldPull(server);
    await server.close();
    await expectAnswer([]);
  });
});

describe.runIf(ENGINES.includes('PostgreSQL'))('two servers on one PostgreSQL', () => {
  async function twoServers() {
    const first = await testServer('PostgreSQL');
    return [first, await serverAt(first.location)];
  }

  test('share sessions and pictures, and a change through one wakes a device on the other', async () => {
    const [first, second] = await twoServers();
    const { owner, carer, household, expectAnswer } = await heldPull(first, second);
    await addLitter(owner, household);
    await expectAnswer(['litter']);
    expect((await carer.send('GET', `/media/cat-photo?household=${household}`)).status).toBe(200);
    const { token } = await first.createAccount('ana');
    expect(await apiClient(second.url, token).call('GET', '/account')).toMatchObject({ username: 'ana' });
  });

  test('carry on when the database drops every connection', async () => {
    const [first, second] = await twoServers();
    const { owner, household, expectAnswer } = await heldPull(first, second);
    const others = 'from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';
    await runOnPostgres(`select pg_terminate_backend(pid) ${others}`, first.location.databaseUrl);
    await vi.waitFor(() => addLitter(owner, household), 10_000);
    // Reconnecting wakes the pull, with or without the change, and it can always be asked again.
    await expectAnswer(expect.any(Array));

    const listeners = async () =>
      (await runOnPostgres(`select 1 ${others} and query like 'listen%'`, first.location.databaseUrl))
        .rowCount;
    await vi.waitFor(async () => expect(await listeners()).toBe(2), 10_000);
    const again = await heldPull(first, second);
    await addLitter(again.owner, again.household);
    await again.expectAnswer(['litter']);
  });
});
