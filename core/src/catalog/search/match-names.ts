import { nameIndex, type Name, type Place } from './name-index';
import { termOf, weightOf, wordsOf } from './words';

/** A label's name comes first, so whatever runs past this is left unread. It also fits a 32-bit mask. */
const MAX_WORDS = 24;
const MAX_LENGTH = 300;
const SHORTEST_TO_CORRECT = 4;
const LONG_ENOUGH_FOR_TWO_TYPOS = 7;
/** A cultivar such as 'Apricot Beauty' often borrows another plant's name. */
const CULTIVAR_WEIGHT = 0.4;
const QUOTED = /(?:^|\s)['‘’"“„][^'‘’"“”]+['‘’"“”](?=\W|$)/g;

export interface NameMatch {
  name: Name;
  /** What each of the name's words earned; 0 where the query lacks it. */
  credits: number[];
  /** Bit masks over the query's words: all that matched, and the telling ones that matched as typed. */
  used: number;
  exact: number;
}

interface QueryWord {
  text: string;
  weight: number;
}

function queryWords(query: string): QueryWord[] {
  const text = query.slice(0, MAX_LENGTH);
  const unquoted = new Set(wordsOf(text.replace(QUOTED, ' ')));
  const words = wordsOf(text)
    .slice(0, MAX_WORDS)
    .map((word) => ({ text: word, weight: weightOf(word) * (unquoted.has(word) ? 1 : CULTIVAR_WEIGHT) }));
  // Alone, "pot" is the start of "pothos" and "orange" is a tree.
  const heaviest = Math.max(...words.map((word) => word.weight));
  return words.map((word) => ({ ...word, weight: word.weight / heaviest }));
}

type Visit = (places: Place[], quality: number) => void;

function visitCompletions(term: string, visit: Visit) {
  for (const [found, places] of nameIndex().atPrefix(term)) {
    const singleWords = places.filter((place) => place.span === 1 || term.length > found.length / 2);
    if (found !== term) visit(singleWords, 0.5 + (0.3 * term.length) / found.length);
  }
}

function visitCorrections(term: string, visit: Visit) {
  const typos = term.length >= LONG_ENOUGH_FOR_TWO_TYPOS ? 2 : 1;
  for (const [places, distance] of nameIndex().fuzzyGet(term, typos).values()) {
    visit(places, 1 - (1.5 * distance) / term.length);
  }
}

/** German joins words: "Lilienstrauß" and "Zimmerefeu" each hold a name at one end. */
function visitCompoundParts(word: string, visit: Visit) {
  for (let length = SHORTEST_TO_CORRECT; length <= word.length - SHORTEST_TO_CORRECT; length++) {
    for (const part of [word.slice(0, length), word.slice(-length)]) {
      visit(nameIndex().get(termOf(part)) ?? [], 0.4 + (0.3 * length) / word.length);
    }
  }
}

/** Every name that shares a word with the query, allowing for typos and an unfinished word. */
export function matchNames(query: string): NameMatch[] {
  const matches = new Map<Name, NameMatch>();
  const words = queryWords(query);

  const visitor =
    (bits: number, weight: number): Visit =>
    (places, quality) => {
      for (const { name, start, span } of places) {
        const match = matches.get(name) ?? { name, credits: name.weights.map(() => 0), used: 0, exact: 0 };
        // One typed word must not earn twice, as "cat" would in "Cattleya cat".
        if (quality < 1 && match.used & bits) continue;
        matches.set(name, match);
        for (let at = start; at < start + span; at++) {
          const credit = quality * Math.min(weight, name.weights[at] ?? 0);
          match.credits[at] = Math.max(match.credits[at] ?? 0, credit);
        }
        match.used |= bits;
        if (quality === 1 && weight === 1) match.exact |= bits;
      }
    };

  words.forEach(({ text, weight }, at) => {
    const term = termOf(text);
    const visit = visitor(1 << at, weight);
    const places = nameIndex().get(term);
    const next = words[at + 1];
    visit(places ?? [], 1);
    if (next) {
      const joined = nameIndex().get(termOf(text + next.text)) ?? [];
      visitor(3 << at, Math.max(weight, next.weight))(
        joined.filter((place) => place.span === 1),
        1,
      );
    }
    if (weight < CULTIVAR_WEIGHT) return;
    if (!next || !places) visitCompletions(term, visit);
    if (!places && term.length >= SHORTEST_TO_CORRECT) {
      visitCorrections(term, visit);
      visitCompoundParts(text, visit);
    }
  });
  return [...matches.values()];
}
