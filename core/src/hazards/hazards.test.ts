import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allAnimals, allPlants, checkPair } from '../catalog';
import { addMember, archiveMember, checkNewMember, deleteMember } from '../members';
import { create } from '../model';
import { TestWorld } from '../testing';
import {
  acknowledgeHazards,
  acknowledgmentsOf,
  householdHazards,
  tickOf,
  unacknowledgedHazards,
  uncheckedPairs,
  untickedCards,
  verdictLines,
} from '.';

const animal = (name, speciesId) => ({ id: name, name, kind: 'animal', speciesId });
const plant = (name, speciesId, more = {}) => ({
  id: name,
  name,
  kind: 'plant',
  speciesId,
  baseWaterDays: 7,
  ...more,
});
const cat = animal('Miso', 'cat');
const kitten = animal('Kitten', 'cat');
const lily = plant('Lily', 'lilium');
const fern = plant('Fern', 'nephrolepis-exaltata');

const ticksFor = (phone, input) => checkNewMember(phone.view, input).cards.map(tickOf);
const names = (residents) => residents.map(({ name }) => name);
const summary = (cards) =>
  cards.map(({ hazard, sources, affected }) => [hazard.id, names(sources), names(affected)]);

async function homeWith(...members) {
  const world = new TestWorld();
  const phone = await world.startHousehold();
  for (const member of members) await phone.run(addMember(member, ticksFor(phone, member)));
  return { world, phone };
}

/** As an import or another phone would: with no gate. */
const arriveUnchecked = (phone, ...members) =>
  phone.run(({ now }) =>
    members.map(({ id, name, kind, speciesId }) =>
      create('member', id, { name, identity: { kind, speciesId }, createdAt: now }),
    ),
  );

describe('checking a newcomer', () => {
  it('names every cat on one card for a lily, and every lily on one card for a cat', async () => {
    const cats = await homeWith(cat, kitten);
    expect(summary(checkNewMember(cats.phone.view, lily).cards)).toEqual([
      ['lilium:cat', ['Lily'], ['Miso', 'Kitten']],
    ]);
    const lilies = await homeWith(lily, plant('Bouquet', 'lilium', { cutFlowers: true }));
    expect(summary(checkNewMember(lilies.phone.view, cat).cards)).toEqual([
      ['lilium:cat', ['Lily', 'Bouquet'], ['Miso']],
    ]);
  });

  it('puts the lily first when a cat meets many plants', async () => {
    const others = ['nerium-oleander', 'cycas-revoluta', 'aloe-vera', 'monstera-deliciosa', 'tulipa'];
    const { phone } = await homeWith(...others.map((id) => plant(id, id)), lily, fern);
    const check = checkNewMember(phone.view, cat);
    expect(check.cards).toHaveLength(6);
    expect(check.cards[0].hazard.id).toBe('lilium:cat');
    expect(check.noneKnown.flatMap(({ residents }) => names(residents))).toEqual(['Fern']);
    expect(check.noneKnown[0].sources).not.toEqual([]);
  });

  it('leaves out archived and deleted members', async () => {
    const { phone } = await homeWith(cat, kitten);
    await phone.run(archiveMember('Miso'));
    await phone.run(deleteMember('Kitten'));
    expect(checkNewMember(phone.view, lily).cards).toEqual([]);
  });

  it('names the pairs that could not be checked, and never clears them', async () => {
    const { phone } = await homeWith(cat, animal('Axolotl', null), plant('Cutting', null));
    const listed = checkNewMember(phone.view, fern);
    expect([listed.listed, names(listed.notReviewed)]).toEqual([true, ['Axolotl']]);
    const unlisted = checkNewMember(phone.view, plant('Gift', null));
    expect([unlisted.listed, names(unlisted.notReviewed), unlisted.noneKnown]).toEqual([
      false,
      ['Miso', 'Axolotl'],
      [],
    ]);
    expect(uncheckedPairs(phone.view).map(({ animal, others }) => [animal.name, names(others)])).toEqual([
      ['Miso', ['Axolotl', 'Cutting']],
      ['Axolotl', ['Miso', 'Cutting']],
    ]);
  });

  it('treats a species from a newer catalogue as not reviewed', async () => {
    const { phone } = await homeWith();
    await arriveUnchecked(phone, plant('Novelty', 'not-yet-listed'));
    expect(names(checkNewMember(phone.view, cat).notReviewed)).toEqual(['Novelty']);
  });

  it('warns of digging only outdoors, and does not let that pass for a verdict on the plant', async () => {
    const unreviewed = allPlants().find(({ id }) => checkPair(id, 'dog').status === 'not-reviewed').id;
    const { phone } = await homeWith(animal('Rex', 'dog'));
    expect(checkNewMember(phone.view, plant('Shrub', unreviewed)).cards).toEqual([]);
    const outdoors = checkNewMember(phone.view, plant('Shrub', unreviewed, { pot: { location: 'outdoor' } }));
    expect(summary(outdoors.cards)).toEqual([['dog:garden-damage:plants', ['Rex'], ['Shrub']]]);
    expect(names(outdoors.notReviewed)).toEqual(['Rex']);
    expect(verdictLines(outdoors)).toEqual([]);
  });

  it('sums up each direction, naming a member only at its worst', async () => {
    const { phone } = await homeWith(lily, animal('Pip', 'budgerigar'));
    const lines = verdictLines(checkNewMember(phone.view, cat));
    expect(lines.map(({ direction, severity, others }) => [direction, severity, names(others)])).toEqual([
      ['at-risk', 'severe', ['Lily']],
      ['harms', 'severe', ['Pip']],
    ]);
  });
});

describe('the gate', () => {
  it('saves nothing until every confirmed hazard is ticked', async () => {
    const { phone } = await homeWith(lily, plant('Aloe', 'aloe-vera'));
    const ticks = ticksFor(phone, cat);
    for (const some of [[], [ticks[0]], [ticks[1]], ['lilium:cat', 'aloe-vera:cat']]) {
      await expect(phone.run(addMember(cat, some))).rejects.toMatchObject({ code: 'hazardsUnacknowledged' });
    }
    expect(phone.view.get('member', 'Miso')).toBeUndefined();
    expect(phone.view.all('hazardAck')).toEqual([]);
  });

  it('stores the hazard, both members, the levels, who and when', async () => {
    const { world, phone } = await homeWith(cat);
    const input = { ...lily, id: undefined };
    await phone.run(addMember(input, ticksFor(phone, input)));
    await phone.restart();
    expect(phone.view.all('hazardAck')).toMatchObject([
      {
        hazardId: 'lilium:cat',
        memberId: phone.view.all('member').find(({ name }) => name === 'Lily').id,
        affectedMemberId: 'Miso',
        severity: 'severe',
        evidence: 'confirmed',
        personId: phone.view.meId,
        ackAt: world.now,
      },
    ]);
    expect(unacknowledgedHazards(phone.view)).toEqual([]);
  });

  it('only warns of a possible hazard', async () => {
    const { phone } = await homeWith(cat);
    const croton = plant('Croton', 'codiaeum-variegatum');
    expect(checkNewMember(phone.view, croton).cards.map(({ hazard }) => hazard.evidence)).toEqual([
      'possible',
    ]);
    await phone.run(addMember(croton));
    expect([phone.view.all('hazardAck'), unacknowledgedHazards(phone.view)]).toEqual([[], []]);
  });

  it('voids a tick when the species changes or a kitten arrives meanwhile', async () => {
    const { phone } = await homeWith(cat);
    const ticks = ticksFor(phone, lily);
    const daylily = checkNewMember(phone.view, { ...lily, speciesId: 'hemerocallis' });
    expect(untickedCards(daylily.cards, ticks)).toHaveLength(1);
    await arriveUnchecked(phone, kitten);
    await expect(phone.run(addMember(lily, ticks))).rejects.toMatchObject({ code: 'hazardsUnacknowledged' });
  });

  it('asks again for a kitten, though the lily was acknowledged for the cat', async () => {
    const { phone } = await homeWith(cat, lily);
    await expect(phone.run(addMember(kitten))).rejects.toMatchObject({ code: 'hazardsUnacknowledged' });
  });
});

describe('afterwards', () => {
  it('shows a cat and a lily that were added offline as unacknowledged on both phones', async () => {
    const { world, phone: a } = await homeWith();
    const b = await world.invite(a, 'Carer');
    await a.run(addMember(cat));
    await b.run(addMember(lily));
    for (const phone of [a, b, a]) await phone.sync();
    for (const phone of [a, b]) {
      expect(summary(unacknowledgedHazards(phone.view))).toEqual([['lilium:cat', ['Lily'], ['Miso']]]);
    }

    const shown = unacknowledgedHazards(b.view);
    await expect(b.run(acknowledgeHazards(shown, []))).rejects.toMatchObject({
      code: 'hazardsUnacknowledged',
    });
    await b.run(acknowledgeHazards(shown, shown.map(tickOf)));
    expect(await b.run(acknowledgeHazards(shown, shown.map(tickOf)))).toEqual([]);
    for (const phone of [b, a]) await phone.sync();
    expect(unacknowledgedHazards(a.view)).toEqual([]);
    expect(acknowledgmentsOf(a.view, householdHazards(a.view)[0])).toMatchObject([{ personId: b.view.meId }]);
  });

  it('acknowledges more pairs than one operation holds', async () => {
    const { phone } = await homeWith();
    const many = (member) => Array.from({ length: 50 }, (_, n) => ({ ...member, id: member.id + n }));
    await arriveUnchecked(phone, ...many(cat), ...many(lily));
    const shown = unacknowledgedHazards(phone.view);
    while ((await phone.run(acknowledgeHazards(shown, shown.map(tickOf)))).length > 0);
    expect(unacknowledgedHazards(phone.view)).toEqual([]);
    expect(phone.view.all('hazardAck')).toHaveLength(2500);
  });

  it('acknowledges only the members that were shown', async () => {
    const { phone } = await homeWith(lily);
    await arriveUnchecked(phone, cat);
    const shown = unacknowledgedHazards(phone.view);
    await arriveUnchecked(phone, kitten);
    await phone.run(acknowledgeHazards(shown, shown.map(tickOf)));
    expect(summary(unacknowledgedHazards(phone.view))).toEqual([['lilium:cat', ['Lily'], ['Kitten']]]);
  });

  it.each([
    ['mild', 'confirmed', 1],
    ['moderate', 'possible', 1],
    ['severe', 'uncertain', 1],
    ['moderate', 'confirmed', 0],
    ['severe', 'confirmed', 0],
  ])(
    'a moderate, confirmed hazard once acknowledged as %s and %s leaves %i open',
    async (severity, evidence, open) => {
      const { phone } = await homeWith();
      await arriveUnchecked(phone, cat, plant('Aloe', 'aloe-vera'));
      const pair = { hazardId: 'aloe-vera:cat', memberId: 'Aloe', affectedMemberId: 'Miso' };
      await phone.run(({ view, now }) => [
        create('hazardAck', 'old', { ...pair, severity, evidence, personId: view.meId, ackAt: now }),
      ]);
      expect(unacknowledgedHazards(phone.view)).toHaveLength(open);
    },
  );
});

it('finds exactly the catalogue’s pairs in any home, and gated adds leave none open', async () => {
  const species = fc.oneof(fc.constantFrom(...allAnimals()), fc.constantFrom(...allPlants()));
  const home = fc.array(fc.tuple(species, fc.constantFrom('indoor', 'outdoor'), fc.boolean()), {
    maxLength: 12,
    size: 'max',
  });
  const property = fc.asyncProperty(home, async (picks) => {
    const members = picks
      .flatMap((pick) => (pick[2] ? [pick, pick] : [pick]))
      .map(([{ id, kind }, location], n) => ({ ...plant(`m${n}`, id, { pot: { location } }), kind }));
    const { phone } = await homeWith(...members);
    const expected = members.flatMap((source) =>
      members.flatMap((affected) =>
        checkPair(source.speciesId, affected.speciesId)
          .hazards.filter(({ plantLocation }) => !plantLocation || plantLocation === affected.pot.location)
          .map(({ id }) => `${id} ${source.id} ${affected.id}`),
      ),
    );
    const found = householdHazards(phone.view).flatMap(({ hazard, sources, affected }) =>
      sources.flatMap((source) => affected.map(({ id }) => `${hazard.id} ${source.id} ${id}`)),
    );
    expect(found.sort()).toEqual(expected.sort());
    expect(unacknowledgedHazards(phone.view)).toEqual([]);
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});
