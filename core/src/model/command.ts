import { isEqual } from 'es-toolkit';
import { parseOrThrow } from './care-error';
import {
  recordDefinitions,
  type EditedValues,
  type Entity,
  type NewValues,
  type RecordType,
} from './records';
import type { HouseholdView } from './view';

export type Values = Record<string, unknown>;

export interface Change {
  type: string;
  id: string;
  values: Values;
}

export interface CommandContext {
  view: HouseholdView;
  now: string;
  newId(): string;
}

/** One user action. Its changes are saved and synced together; a thrown `CareError` saves nothing. */
export type Command = (context: CommandContext) => Change[];

export function create<Type extends RecordType>(type: Type, id: string, input: NewValues<Type>): Change {
  const parsed: Values = parseOrThrow(recordDefinitions[type].schema, input);
  // Defaults stay unwritten: they cost no bytes, and cannot undo another person's edit or deletion.
  const given: Values = input;
  const written = Object.entries(parsed).filter(([field]) => given[field] !== undefined);
  return { type, id, values: Object.fromEntries(written) };
}

/** Only the fields that differ, so an edit never overwrites what someone else changed meanwhile. */
export function edit<Type extends RecordType>(
  type: Type,
  before: Entity<Type>,
  input: EditedValues<Type>,
): Change[] {
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  const current: Values = before;
  const parsed: Values = parseOrThrow(recordDefinitions[type].editSchema, {
    ...current,
    ...Object.fromEntries(given),
  });
  const changed = given.map(([field]) => field).filter((field) => !isEqual(parsed[field], current[field]));
  if (changed.length === 0) return [];
  return [
    { type, id: before.id, values: Object.fromEntries(changed.map((field) => [field, parsed[field]])) },
  ];
}

export const remove = ({ view, now }: CommandContext, type: RecordType, id: string): Change => ({
  type,
  id,
  values: { deletedAt: now, deletedBy: view.meId },
});

/** `actionKey` is `area.what`, which the app renders from that area's `activity.what` message. */
export function logActivity(
  { view, now, newId }: CommandContext,
  actionKey: `${string}.${string}`,
  details: Pick<NewValues<'activity'>, 'memberId' | 'params'> = {},
): Change {
  return create('activity', newId(), { personId: view.meId, at: now, actionKey, ...details });
}
