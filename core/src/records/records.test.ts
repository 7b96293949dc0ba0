import { expect, it } from 'vitest';
import { addMember, deleteMember } from '../members';
import { TestWorld } from '../testing';
import {
  addLogEntry,
  addPhoto,
  amountIn,
  choosePicture,
  correctLogEntry,
  deletePhoto,
  memberLog,
  pictureIdOf,
  weighings,
  weightOf,
} from '.';

async function homeWithCat() {
  const world = new TestWorld();
  const a = await world.startHousehold();
  await a.run(addMember({ id: 'cat', kind: 'animal', speciesId: 'cat', name: 'Cat' }));
  return { world, a };
}

it('stores a 35 g bird as 0.035 kg, gives pounds back as typed, and refuses 4500 kg', async () => {
  const { a } = await homeWithCat();
  await a.run(addLogEntry('cat', 'weight', { text: '', weight: weightOf(35, 'g') }));
  expect(weighings(a.view, 'cat')).toMatchObject([{ weight: { kg: 0.035, unit: 'g' } }]);
  expect(amountIn(weightOf(9.7, 'lb'), 'lb')).toBe(9.7);
  await expect(
    a.run(addLogEntry('cat', 'weight', { text: '', weight: weightOf(4500, 'kg') })),
  ).rejects.toThrow('weightRange');
});

it('orders the log by when things happened, also after a correction, and refuses the future', async () => {
  const { world, a } = await homeWithCat();
  await a.run(addLogEntry('cat', 'note', { text: 'first' }));
  world.nowMs += 1000;
  await a.run(addLogEntry('cat', 'symptom', { text: 'second' }));
  const [{ record }] = memberLog(a.view, 'cat');
  await a.run(correctLogEntry(record, { text: 'second', at: '2025-01-01T00:00:00.000Z' }));
  await a.restart();
  expect(memberLog(a.view, 'cat').map((line) => line.record.text)).toEqual(['first', 'second']);
  await expect(
    a.run(addLogEntry('cat', 'note', { text: 'x', at: '2030-01-01T00:00:00.000Z' })),
  ).rejects.toThrow('timeInFuture');
});

it('keeps both photos when two people each add one offline, and deletes them with the member', async () => {
  const { world, a } = await homeWithCat();
  const b = await world.invite(a, 'Carer');
  await a.run(addPhoto('cat', 'first'));
  world.nowMs += 1000;
  await b.run(addPhoto('cat', 'second'));
  for (const phone of [a, b, a]) await phone.sync();
  expect(a.view.all('photo').map(({ id }) => id)).toEqual(['first', 'second']);

  await a.run(choosePicture('second'));
  expect(pictureIdOf(a.view, 'cat')).toBe('second');
  await a.run(deletePhoto('second'));
  expect(pictureIdOf(a.view, 'cat')).toBe('first');
  await a.run(deleteMember('cat'));
  expect(a.view.all('photo')).toEqual([]);
});
