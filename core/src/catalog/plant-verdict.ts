import { partition, uniq, uniqBy } from 'es-toolkit';
import type { Severity } from '../model';
import type { Finding, PlantRecord } from './data/schema';
import { evidenceOf, severityOf } from './levels';
import { publisherOf, urlOf } from './links';
import { animalsIn, broaderThan, genusOf, plantId, relativesOf } from './records';
import type { Action, AnimalGroup, Basis } from './text';
import type { Hazard, PairCheck } from './types';

const ACTIONS: Record<Severity, Action> = { mild: 'watch', moderate: 'call', severe: 'emergency' };
const KIDNEY_LILIES = ['Lilium', 'Hemerocallis'];

const findingsOf = (plants: PlantRecord[]) => plants.flatMap((plant) => plant.findings ?? []);
const signsOf = (findings: Finding[]) => uniq(findings.flatMap((finding) => finding.signs ?? []));
const publisher = (finding: Finding) => publisherOf(urlOf(finding.link));
const firstFilled = <Item>(...lists: Item[][]) => lists.find((list) => list.length > 0) ?? [];

/** One link for each publisher, with poison centres and vets ahead of general lists. */
function onePerPublisher(findings: Finding[]): string[] {
  const distinct = uniqBy(findings, (finding) => publisher(finding).name);
  return partition(distinct, (finding) => publisher(finding).standing !== undefined)
    .flat()
    .map((finding) => urlOf(finding.link));
}

/** Whether a page calls the plant toxic to the group, or to a wider class that holds it. */
function warns({ toxic = [] }: Finding, group: AnimalGroup): boolean {
  return (
    toxic.includes(group) ||
    (toxic.includes('pet') && group !== 'horse') ||
    (toxic.includes('small-pet') && (group === 'rabbit' || group === 'guinea-pig'))
  );
}

/** What the sources say about one plant and one group of animals. */
function gather(plant: PlantRecord, group: AnimalGroup) {
  const lineage = [plant, ...broaderThan(plant)];
  const relatives = relativesOf(plant);
  const warnings = (plants: PlantRecord[]) => findingsOf(plants).filter((finding) => warns(finding, group));
  const clearances = (plants: PlantRecord[]) =>
    findingsOf(plants).filter((finding) => finding.nonToxic?.includes(group));
  return {
    lineage,
    relatives,
    isGenus: plant.name === genusOf(plant.name),
    ownWarnings: warnings([plant]),
    warnings: warnings(lineage),
    relativeWarnings: warnings(relatives),
    ownClearances: clearances([plant]),
    clearances: clearances(lineage),
  };
}

type Facts = ReturnType<typeof gather>;

function weigh(facts: Facts, group: AnimalGroup): Pick<Hazard, 'evidence' | 'basis'> {
  const naming = (findings: Finding[]) =>
    findings.filter(({ toxic }) => toxic?.includes(group)).map(publisher);
  const evidence = evidenceOf(group, naming(facts.warnings), naming(facts.relativeWarnings));
  if (facts.clearances.length > 0) return { evidence: 'possible', basis: 'disputed' };
  let basis: Basis = 'listed';
  if (facts.warnings.length === 0) basis = 'relative';
  else if (facts.ownWarnings.length === 0) basis = 'group';
  else if (evidence === 'confirmed')
    basis = naming(facts.ownWarnings).some(({ standing }) => standing) ? 'named' : 'group';
  return { evidence, basis };
}

function hazardOf(plant: PlantRecord, group: AnimalGroup, facts: Facts): Hazard {
  const { lineage, relatives, warnings, relativeWarnings, clearances } = facts;
  // A genus stands for any of its species, so the worst of them counts.
  const counted = facts.isGenus
    ? [...warnings, ...relativeWarnings]
    : firstFilled(warnings, relativeWarnings);
  const toxins = uniq(
    firstFilled(...[lineage, relatives].map((plants) => plants.flatMap((each) => each.toxins ?? []))),
  );
  const reported = signsOf(warnings);
  // Where a source clears this animal, what the plant does to others says nothing about it.
  const borrowed =
    clearances.length > 0
      ? []
      : firstFilled(signsOf(findingsOf(lineage)), signsOf(relativeWarnings), signsOf(findingsOf(relatives)));
  const signs = firstFilled(reported, borrowed).filter((sign) => sign !== 'laminitis' || group === 'horse');
  const severity = severityOf(
    counted.flatMap((finding) => finding.rating ?? []),
    [...toxins, ...signs, ...signsOf(counted)],
  );
  const killsByPollen = group === 'cat' && KIDNEY_LILIES.includes(genusOf(plant.name));

  return {
    id: `${plantId(plant.name)}:${group}`,
    sourceSpeciesId: plantId(plant.name),
    affectedSpeciesIds: animalsIn(group),
    route: 'ingestion',
    severity,
    ...weigh(facts, group),
    sources: onePerPublisher([...warnings, ...relativeWarnings.filter(backsEvidence(warnings))]),
    disputedBy: onePerPublisher(clearances),
    reason: killsByPollen ? 'lily-poisoning' : 'poisoning',
    toxins,
    signs,
    signsBorrowed: reported.length === 0 && signs.length > 0,
    action: killsByPollen ? 'remove' : ACTIONS[severity],
    condition: null,
    plantLocation: null,
  };
}

/** A relative's page is cited only where the evidence level leans on it. */
function backsEvidence(warnings: Finding[]) {
  const standsAlone = warnings.some((finding) => publisher(finding).standing);
  return (finding: Finding) => warnings.length === 0 || (!standsAlone && publisher(finding).standing);
}

export function plantVerdict(plant: PlantRecord, group: AnimalGroup): PairCheck {
  const facts = gather(plant, group);
  // A species' own "non-toxic" outweighs a sister species, but never a warning about the plant or its genus.
  const cleared = facts.ownClearances.length > 0;
  const inferred = facts.relativeWarnings.length > 0 && (facts.isGenus || !cleared);
  if (facts.warnings.length > 0 || inferred) {
    return { status: 'hazard', hazards: [hazardOf(plant, group, facts)], sources: [] };
  }
  return {
    status: cleared ? 'none-known' : 'not-reviewed',
    hazards: [],
    sources: onePerPublisher(facts.ownClearances),
  };
}
