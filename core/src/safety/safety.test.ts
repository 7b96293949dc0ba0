import { expect, it } from 'vitest';
import { householdOf } from '../model';
import { TestWorld } from '../testing';
import { dialable, setVet, vetSchema } from '.';

it.each([
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['(020) 7946-0000', '02079460000'],
  ['+1 (202) 555.0100', '+12025550100'],
])('dials %s as %s', (phone, digits) => expect(dialable(phone)).toBe(digits));

it.each(['\u202d(202)\u00a0555\u20110100\u202c', '(202) 555–0100 ', '（202） 555-0100'])(
  'reads the pasted number %s',
  (phone) => expect(vetSchema.parse({ name: 'Sample vet', phone }).phone).toBe('(202) 555-0100'),
);

it('lets a carer set the vet for everyone, and refuses a number with no digits', async () => {
  const world = new TestWorld();
  const owner = await world.startHousehold();
  const carer = await world.invite(owner, 'Carer');
  for (const phone of ['', '(-)']) {
    await expect(carer.run(setVet({ name: 'Sample vet', phone }))).rejects.toMatchObject({
      code: 'phoneInvalid',
      field: 'phone',
    });
  }
  await carer.run(setVet({ name: ' Sample vet ', phone: '020 7946 0000' }));
  for (const phone of [carer, owner]) await phone.sync();
  expect(householdOf(owner.view).vet).toEqual({ name: 'Sample vet', phone: '020 7946 0000' });
});
