import { groupBy, once } from 'es-toolkit';
import { animalHazardRecords } from './data/animal-hazards';
import type { AnimalHazardRecord } from './data/schema';
import { urlOf } from './links';
import { animals, plants } from './records';
import type { Action, Sign } from './text';
import type { Hazard } from './types';

type Advice = { action: Action; signs: Sign[] };

const injury: Advice = { action: 'separate', signs: ['wounds', 'hiding', 'appetite-loss', 'shock'] };
const chestInfection: Advice = {
  action: 'house-apart',
  signs: ['sneezing', 'breathing-trouble', 'appetite-loss'],
};
const gutInfection: Advice = {
  action: 'house-apart',
  signs: ['diarrhea', 'vomiting', 'appetite-loss', 'lethargy'],
};
const fleaTreatment: Advice = {
  action: 'check-label',
  signs: ['tremors', 'seizures', 'drooling', 'lethargy'],
};
const plantDamage: Advice = { action: 'protect-plant', signs: ['damaged-leaves'] };

const ADVICE: Record<AnimalHazardRecord['reason'], Advice> = {
  predation: injury,
  bite: injury,
  bullying: { action: 'house-apart', signs: ['wounds', 'hiding'] },
  fear: { action: 'separate', signs: ['hiding', 'appetite-loss'] },
  distemper: { ...chestInfection, action: 'vaccinate' },
  bordetella: chestInfection,
  pasteurella: chestInfection,
  salmonella: gutInfection,
  amoebae: gutInfection,
  'feather-dust': { action: 'ventilate', signs: ['breathing-trouble'] },
  'skin-toxin': {
    action: 'rinse',
    signs: ['drooling', 'vomiting', 'weakness', 'seizures', 'heart-effects', 'paralysis'],
  },
  permethrin: fleaTreatment,
  fipronil: fleaTreatment,
  'garden-damage': plantDamage,
  digging: plantDamage,
  chewing: plantDamage,
};

/** "Parrot" also means the African grey, the cockatoo and the macaw. */
const withNarrower = (ids: string[]) =>
  [...animals().values()]
    .filter(({ id, within = id }) => ids.includes(id) || ids.includes(within))
    .map(({ id }) => id);

function hazardsOf({ key, from, to, links, ...facts }: AnimalHazardRecord): Hazard[] {
  const harmsPlants = typeof to === 'string';
  const affectedSpeciesIds = harmsPlants ? [...plants().keys()] : withNarrower(to);
  return withNarrower(from).map((sourceSpeciesId) => ({
    id: `${sourceSpeciesId}:${key}`,
    sourceSpeciesId,
    affectedSpeciesIds,
    ...facts,
    ...ADVICE[facts.reason],
    sources: links.map(urlOf),
    disputedBy: [],
    basis: facts.evidence === 'confirmed' ? 'reported' : 'suggested',
    toxins: [],
    signsBorrowed: false,
    plantLocation: harmsPlants ? to : null,
  }));
}

const bySource = once(() =>
  groupBy(animalHazardRecords().flatMap(hazardsOf), (hazard) => hazard.sourceSpeciesId),
);

export const hazardsCausedBy = (animalId: string): Hazard[] => bySource()[animalId] ?? [];
