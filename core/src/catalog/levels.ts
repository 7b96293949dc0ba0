import type { Evidence, Severity } from '../model';
import type { Publisher } from './data/publishers';
import type { AnimalGroup, Sign, Toxin } from './text';
import type { Hazard } from './types';

const severityRank: Record<Severity, number> = { mild: 0, moderate: 1, severe: 2 };
const evidenceRank: Record<Evidence, number> = { uncertain: 0, possible: 1, confirmed: 2 };

const SEVERE: readonly (Toxin | Sign)[] = [
  'brunfelsamidine',
  'cardiac-glycosides',
  'cicutoxin',
  'colchicine',
  'cycasin',
  'cytisine',
  'daphnetoxin',
  'diterpene-alkaloids',
  'gelsemine',
  'grayanotoxins',
  'meliatoxins',
  'nicotine',
  'opiates',
  'pyrogallol',
  'pyrrolizidine-alkaloids',
  'tartaric-acid',
  'taxine',
  'toxalbumins',
  'tremetol',
  'tropane-alkaloids',
  'coma',
  'death',
];

const MILD: readonly (Toxin | Sign)[] = [
  'essential-oils',
  'irritants',
  'saponins',
  'terpenoids',
  'abdominal-pain',
  'appetite-loss',
  'diarrhea',
  'drooling',
  'lethargy',
  'nausea',
  'skin-irritation',
  'stomach-upset',
  'vomiting',
];

const levelOf = (clue: Toxin | Sign): Severity =>
  SEVERE.includes(clue) ? 'severe' : MILD.includes(clue) ? 'mild' : 'moderate';

/**
 * The worst of the sources' ratings and the level of each toxin and sign. With no toxin or sign to
 * go on it is at least moderate, because some sources rate too low.
 */
export function severityOf(ratings: Severity[], clues: (Toxin | Sign)[]): Severity {
  const levels = [...ratings, ...clues.map(levelOf)];
  return levels.reduce(
    (worst, level) => (severityRank[level] > severityRank[worst] ? level : worst),
    clues.length > 0 ? 'mild' : 'moderate',
  );
}

const WELL_STUDIED: readonly AnimalGroup[] = ['cat', 'dog', 'horse'];
const VETERINARY_SOURCES_TO_CONFIRM = 3;

/** How far the publishers that call a plant toxic to a group can be relied on, before any dispute. */
export function evidenceOf(group: AnimalGroup, naming: Publisher[], namingRelatives: Publisher[]): Evidence {
  if (WELL_STUDIED.includes(group)) {
    const authority = [...naming, ...namingRelatives].some(({ standing }) => standing === 'authority');
    return naming.length > 0 && authority ? 'confirmed' : 'possible';
  }
  const qualified = (sources: Publisher[]) => new Set(sources.filter(({ standing }) => standing)).size;
  if (qualified(naming) >= VETERINARY_SOURCES_TO_CONFIRM) return 'confirmed';
  return qualified([...naming, ...namingRelatives]) > 0 ? 'possible' : 'uncertain';
}

type Levels = Pick<Hazard, 'severity' | 'evidence'>;

export const hasRisen = (before: Levels, now: Levels) =>
  severityRank[now.severity] > severityRank[before.severity] ||
  evidenceRank[now.evidence] > evidenceRank[before.evidence];

/** Worst first. Among the severe, a plant that kills by its pollen alone leads. */
export function compareHazards(a: Hazard, b: Hazard): number {
  return (
    severityRank[b.severity] - severityRank[a.severity] ||
    Number(b.action === 'remove') - Number(a.action === 'remove') ||
    evidenceRank[b.evidence] - evidenceRank[a.evidence]
  );
}
