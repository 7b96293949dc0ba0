import type { PlantRecord } from '../schema';
import { a } from './a';
import { b } from './b';
import { c } from './c';
import { d } from './d';
import { e } from './e';
import { f } from './f';
import { g } from './g';
import { h } from './h';
import { i } from './i';
import { j } from './j';
import { k } from './k';
import { l } from './l';
import { m } from './m';
import { n } from './n';
import { o } from './o';
import { p } from './p';
import { q } from './q';
import { r } from './r';
import { s } from './s';
import { t } from './t';
import { u } from './u';
import { v } from './v';
import { w } from './w';
import { y } from './y';
import { z } from './z';

/** The records sit inside functions so that importing the catalogue builds none of them. */
export const plantRecords = (): PlantRecord[] =>
  [a, b, c, d, e, f, g, h, i, j, k, l, m, n, o, p, q, r, s, t, u, v, w, y, z].flatMap((letter) => letter());
