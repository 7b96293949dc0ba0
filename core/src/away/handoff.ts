import { sortBy, union } from 'es-toolkit';
import { compareHazards, hazardById } from '../catalog';
import { activeMembers, type HouseholdView } from '../model';
import { dayOf, isSitter, timeZoneOf } from '../plan';
import { mealsOf } from '../records';
import { listMedications, listRoutines } from '../routines';
import { hazardIdsThreatening, type AwayPlan } from './plans';

/** What the sitter needs for each included member, animals first. */
export function handoffMembers(view: HouseholdView, { memberIds, hazardIds }: AwayPlan, now: string) {
  const hazards = union(hazardIdsThreatening(view, memberIds), isSitter(view) ? hazardIds : [])
    .flatMap((id) => hazardById(id) ?? [])
    .sort(compareHazards);
  const included = activeMembers(view).filter(({ id }) => memberIds.includes(id));
  return sortBy(included, [({ identity }) => identity.kind]).map((member) => ({
    member,
    medications: listMedications(view, member.id, now).filter(({ isOver }) => !isOver),
    routines: listRoutines(view, member.id, dayOf(now, timeZoneOf(view))).filter(
      ({ state }) => state === 'running',
    ),
    meals: mealsOf(view, member.id),
    hazards:
      member.identity.kind === 'plant'
        ? []
        : hazards.filter(({ affectedSpeciesIds }) =>
            affectedSpeciesIds.some((id) => id === member.identity.speciesId),
          ),
  }));
}

export type HandoffMember = ReturnType<typeof handoffMembers>[number];
