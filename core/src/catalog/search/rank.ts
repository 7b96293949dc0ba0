import { memoize, sum } from 'es-toolkit';
import type { MemberKind } from '../../model';
import { checkPair } from '../check-pair';
import type { Language } from '../text';
import { matchNames, type NameMatch } from './match-names';
import type { Entry } from './name-index';

export interface Candidate extends NameMatch {
  entry: Entry;
  score: number;
  /** The query holds every telling word of the name. */
  whole: boolean;
}

const DANGER = { mild: 2, moderate: 3, severe: 4 };
export const SEVERE_DANGER = DANGER.severe;
const HARMS_ONLY_HORSES = 1;
/** A name with no better word than this shares only filler with the query. */
const FILLER_CREDIT = 0.15;

/** How bad it would be to mistake this plant for another. */
export const dangerOf = memoize(({ id, kind }: Entry): number => {
  if (kind === 'animal') return 0;
  const hazards = ['cat', 'dog'].flatMap((animal) => checkPair(id, animal).hazards);
  const toHorses = checkPair(id, 'horse').status === 'hazard' ? HARMS_ONLY_HORSES : 0;
  return Math.max(toHorses, ...hazards.map((hazard) => DANGER[hazard.severity]));
});

function candidateOf(match: NameMatch, language: Language): Candidate {
  const { name, credits } = match;
  const covered = sum(name.weights.filter((_, at) => credits[at])) / sum(name.weights);
  const whole = covered > 0.8;
  const isScientific = name.language === null || name.text === name.entry.genus;
  const score =
    sum(credits) *
    (0.3 + 0.7 * covered ** 2) *
    (isScientific && whole ? 1.2 : 1) *
    (isScientific || name.language === language ? 1 : 0.95) *
    (name.primary ? 1.02 : 1) *
    (name.entry.common ? 1.05 : 1);
  return { ...match, entry: name.entry, score, whole };
}

/** Each species' best name. Words that only its other names hold add a little: "dragon tree marginata". */
function bestPerSpecies(candidates: Candidate[]): Candidate[] {
  const best = new Map<Entry, Candidate>();
  for (const candidate of candidates) {
    if (candidate.score > (best.get(candidate.entry)?.score ?? 0)) best.set(candidate.entry, candidate);
  }
  for (const { entry, exact } of candidates) {
    const leader = best.get(entry);
    if (leader && exact & ~leader.used) {
      best.set(entry, { ...leader, score: leader.score + 0.3, used: leader.used | exact });
    }
  }
  return [...best.values()];
}

/** Whether the query names `rival` at least as plainly as it names `leader`, or names it as well. */
export function contests(rival: Candidate, leader: Candidate): boolean {
  if (rival.exact === 0) return false;
  const sameWords = (leader.exact & ~rival.exact) === 0;
  if (sameWords) return rival.whole || !leader.whole;
  const ownWords = (rival.exact & ~leader.used) !== 0;
  return ownWords && rival.whole && !(leader.whole && leader.name.language === null);
}

/** Best first, except that a harmless plant never leads while the same query also names a toxic one. */
export function rank(query: string, language: Language, kind?: MemberKind): Candidate[] {
  const ranked = bestPerSpecies(
    matchNames(query)
      .filter(({ name }) => !kind || name.entry.kind === kind)
      .filter(({ credits }) => credits.some((credit) => credit > FILLER_CREDIT))
      .map((match) => candidateOf(match, language)),
  ).sort((a, b) => b.score - a.score);

  const [leader] = ranked;
  if (!leader || leader.entry.kind === 'animal') return ranked;
  const leaderDanger = dangerOf(leader.entry);
  if (leaderDanger > HARMS_ONLY_HORSES) return ranked;
  const toxic = ranked.find((rival) => contests(rival, leader) && dangerOf(rival.entry) > leaderDanger);
  return toxic ? [toxic, ...ranked.filter((candidate) => candidate !== toxic)] : ranked;
}
