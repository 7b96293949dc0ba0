import type { MemberKind } from '../../model';
import { speciesById } from '../species';
import { languageOf } from '../text';
import type { SearchResult, SpeciesProfile } from '../types';
import { nameIndex } from './name-index';
import { contests, dangerOf, isDeadly, rank, type Candidate } from './rank';

const MAX_RESULTS = 30;

const differs = (rival: Candidate, leader: Candidate) =>
  rival.entry.kind === leader.entry.kind &&
  rival.entry.genus !== leader.entry.genus &&
  dangerOf(rival.entry) !== dangerOf(leader.entry);

function isAmbiguous([leader, ...others]: Candidate[]): boolean {
  if (!leader || leader.exact === 0) return false;
  const holdsTheSameWords = (rival: Candidate) => (leader.exact & ~rival.exact) === 0;
  return others.some(
    (rival) => (holdsTheSameWords(rival) || contests(rival, leader)) && differs(rival, leader),
  );
}

export function findSpecies(query: string, language: string, kind?: MemberKind): SearchResult {
  const ranked = rank(query, languageOf(language), kind);
  const matches = ranked.slice(0, MAX_RESULTS).flatMap(({ entry, name }) => {
    const species = speciesById(entry.id);
    return species ? { species, matchedName: name.text } : [];
  });
  return { matches, ambiguous: isAmbiguous(ranked) };
}

export function searchSpecies(query: string, language: string): SpeciesProfile[] {
  return findSpecies(query, language).matches.map((match) => match.species);
}

/**
 * The species to offer for a member that has only a name. It needs a whole name, spelt as listed. A name
 * that unrelated plants share gives none, unless one of them is deadly.
 */
export function matchMemberName(
  name: string,
  language: string,
  kind: MemberKind,
): SpeciesProfile | undefined {
  const named = rank(name, languageOf(language), kind).filter(
    (candidate) => candidate.whole && candidate.exact !== 0,
  );
  const [leader] = named;
  if (!leader) return undefined;
  const contenders = named.filter((rival) => contests(rival, leader));
  const deadly = contenders.find(isDeadly);
  if (deadly) return speciesById(deadly.entry.id);
  return contenders.some((rival) => differs(rival, leader)) ? undefined : speciesById(leader.entry.id);
}

/** Builds the search index ahead of the first keystroke. */
export function warmCatalog(): void {
  nameIndex();
}
