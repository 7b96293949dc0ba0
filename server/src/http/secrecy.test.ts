import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { TABLE_NAMES } from '../database/tables';
import { apiClient } from '../testing/api-client';
import { newClient, operationOf, sampleValues, uploadSampleHome } from '../testing/sample-home';
import { signInFlow } from '../testing/sign-in-flow';
import { ENGINES, TEST_START, testServer } from '../testing/test-server';

describe.each(ENGINES)('secrets on %s', (engine) => {
  async function busyServer() {
    const lines = [];
    const server = await testServer(engine, { log: { write: (line) => lines.push(line) } });
    const typed = { username: 'anastasia', password: 'a secret phrase' };
    const flow = signInFlow(server.url);
    const { code, recoveryCode } = await flow.submit('sign-up', typed);
    const { token } = await flow.exchange(code);
    const unusedCode = (await flow.submit('authorize', typed)).code;
    const owner = apiClient(server.url, token);
    const household = await uploadSampleHome(owner);
    const invite = await owner.invite(household);
    await signInFlow(server.url, { invite: invite.token }).open('sign-up');
    for (const path of [
      `/invites/${invite.token}`,
      `/join?token=${invite.token}`,
      `/invites/${invite.token}%zz`,
    ]) {
      await owner.send('GET', path);
    }
    await (await newClient(server)).accept(invite.token, 'Benedict');
    const secrets = [
      typed.password,
      code,
      unusedCode,
      recoveryCode,
      recoveryCode.replaceAll('-', ''),
      token,
      invite.token.split('-')[1],
    ];
    return { db: server.services.db, owner, household, secrets, log: () => lines.join('') };
  }

  test('are stored only as hashes', async () => {
    const { db, secrets } = await busyServer();
    const stored = JSON.stringify(
      await Promise.all(TABLE_NAMES.map((table) => db.selectFrom(table).selectAll().execute())),
    );
    expect(stored).toContain('$argon2id$');
    expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
  });

  test('stay out of the log with all care data, and a database failure shows no SQL', async () => {
    const { db, owner, household, secrets, log } = await busyServer();
    // PostgreSQL's error for this quotes the row that it refused.
    await sql`alter table records add column broken text check (broken is not null or key not like '%/refused')`.execute(
      db,
    );
    const operations = [
      operationOf(TEST_START, { type: 'medication', id: 'refused', values: sampleValues('cat').medication }),
    ];
    const failed = await owner.send('POST', '/sync', { household, operations });
    expect([failed.status, await failed.text()]).toEqual([500, '{"code":"server-error"}']);

    expect(log()).toContain('"route":"/invites/:token/accept"');
    expect(log()).toContain('request failed');
    const personal = ['anastasia', 'Benedict', 'Insulin', 'Sample home', household];
    expect([...secrets, ...personal].filter((text) => log().includes(text))).toEqual([]);
  });
});
