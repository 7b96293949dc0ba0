import { expect, it } from 'vitest';
import { create, remove } from '../model';
import { TestWorld } from '../testing';
import { activityFeed } from './feed';

const done =
  (id, memberId, values = {}) =>
  ({ view, now }) => [
    create('attempt', id, {
      routineId: 'r',
      memberId,
      dueAt: now,
      at: now,
      outcome: 'done',
      personId: view.meId,
      ...values,
    }),
  ];

it('keeps undone attempts, and filters by person or member', async () => {
  const world = new TestWorld();
  const a = await world.startHousehold();
  const b = await world.invite(a, 'Carer');
  world.nowMs += 1000;
  await a.run(done('for-b', 'cat', { doneBy: b.view.meId }));
  world.nowMs += 1000;
  await a.run(done('mistake', 'dog'));
  world.nowMs += 1000;
  await a.run((context) => [remove(context, 'attempt', 'mistake')]);

  const ids = (filter) => activityFeed(a.view, filter).map(({ id, record }) => record.actionKey ?? id);
  expect(ids({ memberId: 'dog' })).toEqual(['undo/mistake', 'attempt/mistake']);
  expect(ids({ personId: b.view.meId })).toEqual(['attempt/for-b', 'household.joined']);
  expect(ids({ afterMonth: '2027-01' })).toEqual([]);
});
