import { join } from 'node:path';
import * as hubCalls from '@household-care/core/hub';
import { create, edit, remove } from '@household-care/core/model';
import { LIMITS } from '@household-care/core/sync';
import { StandInBackend } from '@household-care/core/testing';
import { chunk } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { backUp, restore } from './database/backup';
import { days, minutes, toInstant } from './durations';
import { newClient, operationOf, pullAll, sampleValues } from './testing/sample-home';
import { completeFirstTask, newId, phoneOf, shareCatPlan, tasksOn } from './testing/shared-plan';
import { ENGINES, TEST_START, testServer } from './testing/test-server';

// One suite over every backend: the in-memory stand-in, and the server on each engine over HTTP.

function standIn() {
  const clock = { now: TEST_START };
  const backend = new StandInBackend({ now: () => clock.now, newId });
  const { hub } = backend;
  return {
    clock,
    backUp: async () => backend.store.backUp(),
    async newClient() {
      const account = newId();
      return {
        ...backend.transportFor(account),
        invite: (householdId) => hubCalls.createInvite(hub, account, householdId, {}),
        accept: (token, name) => hubCalls.acceptInvite(hub, account, token, name),
        removePerson: (householdId, personId) => hubCalls.removePerson(hub, account, householdId, personId),
        deleteAccount: () => hubCalls.forgetAccount(hub, account),
      };
    },
  };
}

async function realServer(engine) {
  const server = await testServer(engine);
  return {
    clock: server.clock,
    async backUp() {
      const file = join(server.location.dataDir, 'backup.sqlite');
      await backUp(server.location, file);
      return () => restore(server.location, file, { replace: true });
    },
    async newClient() {
      const client = await newClient(server);
      return {
        ...client,
        removePerson: (householdId, personId) =>
          client.call('DELETE', `/households/${householdId}/people/${personId}`),
        deleteAccount: () => client.call('DELETE', '/account'),
      };
    },
  };
}

const rename =
  (name) =>
  ({ view }) =>
    edit('member', view.get('member', 'cat'), { name });
const grocery = (id) => create('groceryItem', id, sampleValues('cat').groceryItem);

describe.each(['the stand-in', ...ENGINES])('the sync contract on %s', (name) => {
  async function sharedHome() {
    const backend = name === 'the stand-in' ? standIn() : await realServer(name);
    const now = () => backend.clock.now;
    const [ana, ben] = [await backend.newClient(), await backend.newClient()];
    return { ...backend, now, ana, ben, ...(await shareCatPlan(ana, ben, now)) };
  }

  test('of two completions the first stands, and both are kept', async () => {
    const { clock, owner, carer } = await sharedHome();
    await completeFirstTask(carer);
    clock.now += minutes(1);
    await completeFirstTask(owner);
    await carer.sync();
    for (const phone of [owner, carer]) {
      expect(tasksOn(phone)).toMatchObject([{ status: 'done', completedBy: carer.view.meId }]);
      expect(phone.view.all('attempt')).toHaveLength(2);
    }
  });

  test("edits merge by field, and Monday's edit uploaded on Friday reaches everyone", async () => {
    const { clock, owner, carer } = await sharedHome();
    await owner.run(({ view }) =>
      edit('member', view.get('member', 'cat'), { name: 'Monday', lifeStage: 'senior' }),
    );
    clock.now += days(2);
    await carer.run(rename('Wednesday 🐈'));
    await carer.sync();
    clock.now += days(2);
    await owner.sync();
    await carer.sync();
    for (const { view } of [owner, carer]) {
      expect(view.get('member', 'cat')).toMatchObject({ name: 'Wednesday 🐈', lifeStage: 'senior' });
    }
  });

  test('a clock that is a year fast does not win for ever', async () => {
    const { clock, now, ana, householdId, owner, carer } = await sharedHome();
    const changes = [{ type: 'member', id: 'cat', values: { name: 'Fast' } }];
    await ana.push({ household: householdId, operations: [operationOf(now() + days(365), ...changes)] });
    clock.now += minutes(1);
    await carer.run(rename('Later'));
    await carer.sync();
    await owner.sync();
    expect(owner.view.get('member', 'cat').name).toBe('Later');
  });

  test('a deletion reaches everyone, and a later edit does not undo it', async () => {
    const { clock, owner, carer } = await sharedHome();
    await owner.run((context) => [remove(context, 'member', 'cat')]);
    await owner.sync();
    clock.now += minutes(1);
    await carer.run(rename('Too late'));
    await carer.sync();
    await owner.sync();
    expect([owner.view.all('member'), carer.view.all('member')]).toEqual([[], []]);
  });

  test('a repeated push changes nothing, and a refusal blocks no other operation', async () => {
    const { now, ben, householdId: household } = await sharedHome();
    const forbidden = { type: 'household', id: household, values: { name: 'Mine now' } };
    const operations = [operationOf(now(), grocery('half'), forbidden), operationOf(now(), grocery('kept'))];
    const first = await ben.push({ household, operations: [...operations, operations[1]] });
    expect(first.results.map(({ refusal }) => refusal)).toEqual(['forbidden', null, null]);

    const { records, cursor } = await pullAll(ben, household);
    expect(records.filter(({ type }) => type === 'groceryItem')).toMatchObject([{ id: 'kept' }]);
    expect((await ben.push({ household, operations })).results).toEqual(first.results.slice(0, 2));
    expect((await ben.pull({ household, since: cursor })).records).toEqual([]);
  });

  test("a newer app's records come back exactly, whatever their text holds", async () => {
    const { now, ana, ben, householdId: household } = await sharedHome();
    const values = { text: "'); drop table records; -- \0 \ud83d 🐈", nested: { list: [1.5, null, true] } };
    await ana.push({
      household,
      operations: [operationOf(now(), { type: 'fromTheFuture', id: 'x', values })],
    });
    expect((await pullAll(ben, household)).records.find(({ id }) => id === 'x').values).toEqual(values);
  });

  test('a reader that follows eight writers at once misses nothing', async () => {
    const { now, ana, ben, householdId: household } = await sharedHome();
    let { cursor } = await pullAll(ben, household);
    const seen = new Set();
    let writing = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async () => {
        for (let count = 0; count < 10; count++) {
          await ana.push({ household, since: cursor, operations: [operationOf(now(), grocery(newId()))] });
        }
      }),
    ).finally(() => (writing = false));
    for (let last = false; !last;) {
      last = !writing;
      const page = await ben.pull({ household, since: cursor });
      page.records.forEach(({ id }) => seen.add(id));
      cursor = page.cursor;
    }
    await writers;
    expect(seen.size).toBe(80);
  });

  test('a new device gets what Today needs first, and then all of the history in pages', async () => {
    const { now, ana, ben, householdId: household } = await sharedHome();
    const count = LIMITS.recordsPerPage + 100;
    const attempts = Array.from({ length: count }, (_, age) =>
      create('attempt', `old-${age}`, {
        ...sampleValues('cat').attempt,
        at: toInstant(now() - days(100 + age)),
      }),
    );
    for (const changes of chunk(attempts, 1000))
      await ana.push({ household, operations: [operationOf(now(), ...changes)] });

    const first = await ben.pull({ household });
    const attemptIds = (records) =>
      new Set(records.filter(({ type }) => type === 'attempt').map(({ id }) => id));
    expect(first).toMatchObject({ current: true, more: true });
    expect(attemptIds(first.records)).toEqual(new Set(['old-0', 'old-1', 'old-2']));
    expect(attemptIds((await pullAll(ben, household)).records).size).toBe(count);
  });

  test('an invite admits one of several people who accept at once, and lasts seven days', async () => {
    const { clock, ana, householdId, newClient } = await sharedHome();
    const guests = [await newClient(), await newClient(), await newClient()];
    const { token } = await ana.invite(householdId);
    const answers = await Promise.all(
      guests.map((guest) =>
        guest.accept(token, 'Guest').then(
          ({ role }) => role,
          ({ code }) => code,
        ),
      ),
    );
    expect(answers.sort()).toEqual(['carer', 'invite-used', 'invite-used']);

    const late = await ana.invite(householdId);
    clock.now += days(7);
    await expect((await newClient()).accept(late.token, 'Late')).rejects.toThrow('invite-expired');
  });

  test('a removed person is refused at once', async () => {
    const { ana, ben, householdId, carer } = await sharedHome();
    await ana.removePerson(householdId, carer.view.meId);
    await expect(ben.pull({ household: householdId })).rejects.toThrow('removed');
  });

  test("a carer's deleted account leaves their entries, without their name", async () => {
    const { ben, owner, carer } = await sharedHome();
    await completeFirstTask(carer);
    await ben.deleteAccount();
    await owner.sync();
    expect(tasksOn(owner)).toMatchObject([{ completedBy: carer.view.meId }]);
    expect(owner.view.get('person', carer.view.meId).displayName).toBeNull();
  });

  test("an owner's deleted account takes the household, which no stale phone can bring back", async () => {
    const { ana, ben, householdId } = await sharedHome();
    await ana.deleteAccount();
    await expect(ben.pull({ household: householdId })).rejects.toThrow('household-deleted');
    await expect(ben.createHousehold({ householdId, personId: 'ben' })).rejects.toThrow('household-deleted');
  });

  test('after a restore from backup, devices send again what the server lost', async () => {
    const { now, ana, householdId, owner, carer, backUp } = await sharedHome();
    const restoreBackup = await backUp();
    await completeFirstTask(carer);
    await owner.run(rename('After the backup'));
    await owner.sync();

    await restoreBackup();
    expect((await pullAll(ana, householdId)).records.some(({ type }) => type === 'attempt')).toBe(false);
    for (const phone of [owner, carer, owner]) await phone.sync();

    const newPhone = await phoneOf(ana, { householdId, personId: owner.view.meId }, now);
    for (const phone of [owner, carer, newPhone]) {
      expect(tasksOn(phone)).toMatchObject([{ completedBy: carer.view.meId }]);
      expect(phone.view.get('member', 'cat').name).toBe('After the backup');
    }
  });
});
