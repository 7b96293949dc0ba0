import { expect, test } from 'vitest';
import { days } from '../durations';
import { newClient, operationOf, uploadSampleHome } from '../testing/sample-home';
import { signInFlow } from '../testing/sign-in-flow';
import { TEST_START, testServer } from '../testing/test-server';

async function homeWithInvite(options = {}) {
  const server = await testServer('SQLite', options);
  const owner = await newClient(server);
  const household = await uploadSampleHome(owner);
  async function open(token: string) {
    const response = await fetch(`${server.url}/invites/${token}`);
    return { status: response.status, html: await response.text() };
  }
  return { server, owner, household, open, invite: await owner.invite(household) };
}

test('a link carries the public address, offers the browser and the app, and survives being opened', async () => {
  const { server, invite, open } = await homeWithInvite({ publicUrl: 'https://care.example.org/' });
  expect(invite.url).toBe(`https://care.example.org/invites/${invite.token}`);
  const { html } = await open(invite.token);
  expect(html).toContain(`href="/join?token=${invite.token}"`);
  expect(html).toContain(
    `href="householdcare://join?server=https%3A%2F%2Fcare.example.org&amp;token=${invite.token}"`,
  );
  expect(await (await newClient(server)).accept(invite.token, 'Ben')).toMatchObject({ role: 'carer' });
});

test("a household's name stays text", async () => {
  const { owner, household, invite, open } = await homeWithInvite();
  const rename = { type: 'household', id: household, values: { name: '<script>alert("home")</script>' } };
  await owner.push({ household, operations: [operationOf(TEST_START, rename)] });
  expect((await open(invite.token)).html).toContain('&lt;script&gt;alert(&quot;home&quot;)&lt;/script&gt;');
});

test('a closed link says why, and no longer names the household', async () => {
  const { server, owner, household, invite: used, open } = await homeWithInvite();
  const [revoked, expired] = [await owner.invite(household), await owner.invite(household)];
  await (await newClient(server)).accept(used.token, 'Ben');
  await owner.call('DELETE', `/households/${household}/invites/${revoked.id}`);
  server.clock.now += days(7);
  for (const [token, status, title] of [
    [used.token, 410, 'has been used'],
    [revoked.token, 410, 'was withdrawn'],
    [expired.token, 410, 'has expired'],
    [used.token.slice(0, -1), 404, 'was not found'],
    ['%00', 404, 'was not found'],
  ]) {
    const page = await open(token);
    expect(page).toEqual({ status, html: expect.stringContaining(title) });
    expect(page.html).not.toMatch(/Sample home|\/join/);
  }
});

test('an invite-only server admits its first account, and then only people with an open invite', async () => {
  const signUp = async (url, username, extra = {}) =>
    (await signInFlow(url, extra).submit('sign-up', { username, password: 'a long password' })).status;
  const empty = await testServer('SQLite', { inviteOnly: true });
  const racers = await Promise.all(['a', 'b', 'c'].map((name) => signUp(empty.url, name)));
  expect(racers.sort()).toEqual([200, 403, 403]);

  const { server, owner, household, invite } = await homeWithInvite({ inviteOnly: true });
  expect(await signUp(server.url, 'stranger')).toBe(403);
  expect(await signUp(server.url, 'stranger', { invite: `${household}-guessed` })).toBe(403);
  expect(await signUp(server.url, 'ben', { invite: invite.token })).toBe(200);
  expect(await signUp(server.url, 'friend of ben', { invite: invite.token })).toBe(403);

  const revoked = await owner.invite(household);
  await owner.call('DELETE', `/households/${household}/invites/${revoked.id}`);
  expect(await signUp(server.url, 'stranger', { invite: revoked.token })).toBe(403);
});
