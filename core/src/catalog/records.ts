import { groupBy, once } from 'es-toolkit';
import { animalRecords } from './data/animals';
import { plantRecords } from './data/plants';
import type { AnimalRecord, PlantRecord } from './data/schema';
import type { AnimalGroup } from './text';

export const plantId = (scientificName: string) =>
  scientificName
    .toLowerCase()
    .replace(/'/g, '')
    .replace(/[^a-z]+/g, '-');

export const genusOf = (scientificName: string) => scientificName.replace(/ .*/, '');

export const plants = once(
  () => new Map<string, PlantRecord>(plantRecords().map((plant) => [plantId(plant.name), plant])),
);

export const animals = once(
  () => new Map<string, AnimalRecord>(animalRecords().map((animal) => [animal.id, animal])),
);

const plantsByGenus = once(() => groupBy([...plants().values()], (plant) => genusOf(plant.name)));

export const animalsIn = (group: AnimalGroup): string[] =>
  [...animals().values()].filter((animal) => animal.group === group).map((animal) => animal.id);

/** The entries whose hazards cover a plant, narrowest first: its species if a cultivar, genus and family. */
export function broaderThan(plant: PlantRecord): PlantRecord[] {
  return [...new Set([plant.name.replace(/ '.*/, ''), genusOf(plant.name), plant.within])]
    .flatMap((name) => (name && plants().get(plantId(name))) || [])
    .filter((broader) => broader !== plant);
}

/** The other species of a plant's genus. For a genus these are its members. */
export function relativesOf(plant: PlantRecord): PlantRecord[] {
  const genus = genusOf(plant.name);
  return (plantsByGenus()[genus] ?? []).filter((other) => other !== plant && other.name !== genus);
}
