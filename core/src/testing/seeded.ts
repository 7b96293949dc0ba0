import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { idFromBytes, ID_BYTES } from '../model';

export function seededRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // The first draws of neighbouring seeds are alike.
  generator.jump();
  const between = (low: number, high: number) => uniformInt(generator, low, high);
  return {
    between,
    chance: (probability: number) => between(0, 9999) < probability * 10_000,
    pick: <Item>(items: readonly Item[]): Item | undefined =>
      items[between(0, Math.max(0, items.length - 1))],
    newId: () => idFromBytes(Uint8Array.from({ length: ID_BYTES }, () => between(0, 255))),
  };
}

export type SeededRandom = ReturnType<typeof seededRandom>;
