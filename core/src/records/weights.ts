import type { Entity, HouseholdView } from '../model';

export type Weight = NonNullable<Entity<'logEntry'>['weight']>;
export type WeightUnit = Weight['unit'];

const KG_PER: Record<WeightUnit, number> = { kg: 1, g: 0.001, lb: 0.45359237 };

/** Drops the noise that floats add, so 35 g is stored as exactly 0.035 kg. */
const tidy = (amount: number) => Number(amount.toPrecision(12));

export const weightOf = (amount: number, unit: WeightUnit): Weight => ({
  kg: tidy(amount * KG_PER[unit]),
  unit,
});

export const amountIn = ({ kg }: Weight, unit: WeightUnit) => tidy(kg / KG_PER[unit]);

/** Oldest first. */
export const weighings = (view: HouseholdView, memberId: string) =>
  view.ofMember('logEntry', memberId).flatMap(({ at, weight }) => (weight ? { at, weight } : []));
