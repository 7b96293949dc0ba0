import { once } from 'es-toolkit';

const SHORTEST_STEM = 3;

/** Lower case with no accents or apostrophes. Anything with a digit in it is a size or a price. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[\u0300-\u036f'’`´]/g, '')
    .replace(/(\d)[ -]inch/g, '$1')
    .replace(/\bx-?mas\b/g, 'christmas')
    .split(/[^a-z\d]+/)
    .filter((word) => /^[a-z]+$/.test(word));
}

/** One spelling for the ways a word is written: no doubled letters, no y, and no e of a written-out umlaut. */
export function spellingOf(word: string): string {
  return word
    .replace(/([aou])e/g, '$1')
    .replace(/y/g, 'i')
    .replace(/(.)\1+/g, '$1');
}

/** Also drops English, Spanish and German plural endings, so "lilly", "lilies" and "Lilien" are all "lili". */
export function termOf(word: string): string {
  const spelling = spellingOf(word);
  return spelling.slice(0, SHORTEST_STEM) + spelling.slice(SHORTEST_STEM).replace(/(en|e|s)+$/, '');
}

const FILLER = `a an and the of on in with for x cm mm l ltr litre gal pot pots potted plant plants houseplant
  stem stems stalks sprig sprigs branch branches bunch bouquet bulb bulbs seeds hanging basket mix mixed assorted organic fresh cut live gift box
  xl large medium mini my our other species spp sp var cv hybrid hybrids
  de del la el los las en con y otras otros maceta ramo rama ramas planta plantas colgante tallos
  der die das im mit und andere topf strauss bund stuck stueck pflanze zimmerpflanze ampel bio
  zimmer garten zwiebeln zweig zweige`;

const DESCRIPTIVE = `tree flower flowers leaf bush vine common dwarf giant variegated
  red pink white yellow orange purple blue green black gold golden silver
  rojo roja blanco blanca amarillo amarilla azul flor arbol rot rote weiss weisse gelb gelbe blau blaue`;

const weighted = (list: string, weight: number) => list.split(/\s+/).map((word) => [word, weight] as const);

const weights = once(() => new Map([...weighted(FILLER, 0.1), ...weighted(DESCRIPTIVE, 0.5)]));

/** How much a word says about which plant is meant, from 0 to 1. */
export const weightOf = (word: string): number => weights().get(word) ?? 1;
