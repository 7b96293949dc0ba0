import { Temporal } from 'temporal-polyfill';
import type { LifeStage } from '../model';
import { animals } from './records';

/** Null where the catalogue knows no ages, as for plants. */
export function lifeStageAt(speciesId: string | null, birthDate: string, today: string): LifeStage | null {
  const animal = animals().get(speciesId ?? '');
  if (!animal) return null;
  const [adultFrom, seniorFrom] = animal.stages;
  const { months } = Temporal.PlainDate.from(birthDate).until(today, { largestUnit: 'months' });
  if (months >= seniorFrom) return 'senior';
  return months >= adultFrom ? 'adult' : 'young';
}
