import { sortBy } from 'es-toolkit';
import {
  create,
  edit,
  liveRecord,
  logActivity,
  remove,
  toThousandths,
  type Command,
  type Entity,
  type HouseholdView,
} from '../model';

export interface MealInput {
  food: string;
  amount: number;
  unit: string;
  time: string;
}

export const mealsOf = (view: HouseholdView, memberId: string) =>
  sortBy(view.ofMember('mealItem', memberId), ['time']);

export const saveMeal =
  (memberId: string, { food, amount, unit, time }: MealInput, before?: Entity<'mealItem'>): Command =>
  (context) => {
    liveRecord(context.view, 'member', memberId);
    if (before) liveRecord(context.view, 'mealItem', before.id);
    const values = { food, time, portion: { thousandths: toThousandths(amount), unit } };
    const changes = before
      ? edit('mealItem', before, values)
      : [create('mealItem', context.newId(), { memberId, ...values })];
    return changes.length > 0
      ? [...changes, logActivity(context, 'records.mealSaved', { memberId, params: { food: food.trim() } })]
      : [];
  };

export const removeMeal =
  (id: string): Command =>
  (context) => {
    const { memberId, food } = liveRecord(context.view, 'mealItem', id);
    return [
      remove(context, 'mealItem', id),
      logActivity(context, 'records.mealRemoved', { memberId, params: { food } }),
    ];
  };
