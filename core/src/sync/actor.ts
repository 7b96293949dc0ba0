import { Temporal } from 'temporal-polyfill';
import { membershipOf, type Access, type AwayTerms, type Role } from '../model';

/** Someone acting in a household, with what their role needs in order to be judged. */
export interface Actor {
  householdId: string;
  personId: string;
  role: Role;
  access: Access;
  awayPlanId: string | null;
  /** Sitters only. */
  terms: AwayTerms | undefined;
}

export function actorIn(householdId: string, access: Access, personId: string): Actor | undefined {
  const membership = membershipOf(access, personId);
  if (!membership) return undefined;
  const { role, awayPlanId } = membership;
  const terms = awayPlanId === null ? undefined : access.awayTerms[awayPlanId];
  return { householdId, personId, role, access, awayPlanId, terms };
}

export const looksAfter = ({ terms }: Actor, memberId: unknown) =>
  terms?.memberIds.some((id) => id === memberId) ?? false;

/** A sitter keeps access through the whole day after the plan's last, in the home zone, unless it is ended early. */
export function sitterAccessEndsAt({ dates, endedAt }: AwayTerms, timeZone: string): string {
  const midnight = Temporal.PlainDate.from(dates.end).add({ days: 2 }).toZonedDateTime(timeZone);
  const planned = new Date(midnight.epochMilliseconds).toISOString();
  return endedAt !== null && endedAt < planned ? endedAt : planned;
}
