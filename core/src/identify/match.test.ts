import { expect, it } from 'vitest';
import { isUncertain, scorePercent } from './match';

it.each([
  [0, true, 0],
  [0.29, true, 29],
  [0.2999, true, 29],
  [0.3, false, 30],
  [0.57, false, 57],
  [0.82, false, 82],
  [1, false, 100],
])('a score of %d is uncertain: %s, and shows as %d percent', (score, uncertain, percent) => {
  const match = { species: 'Ocimum basilicum', score };
  expect([isUncertain(match), scorePercent(match)]).toEqual([uncertain, percent]);
});
