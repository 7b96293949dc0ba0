import { pickBy } from 'es-toolkit';
import { membershipOf, type Membership } from '../model';
import type { Actor } from '../sync/actor';
import type { PushRequest } from '../sync/wire';
import type { HouseholdEdit } from './household-edit';

/**
 * A restore lets back in whoever was removed since the backup. The owner's device knows better, so
 * its view stands unless the server's is the newer. It never adds a person or changes the owner.
 */
export function recoverAccess(edit: HouseholdEdit, actor: Actor, known: PushRequest['lastKnown']) {
  const { access, accessStamp = '', invites } = edit.head;
  if (!known || actor.role !== 'owner' || known.stamp <= accessStamp) return;

  const people = access.people.flatMap((held): Membership | [] => {
    const later = membershipOf(known.access, held.personId);
    if (held.role === 'owner' || later?.role === 'owner') return held;
    return later ?? [];
  });
  const isInUse = (planId: string) =>
    Object.hasOwn(access.awayTerms, planId) || people.some(({ awayPlanId }) => awayPlanId === planId);
  const laterTerms = pickBy(known.access.awayTerms, (_, planId) => isInUse(planId));
  edit.update({
    access: { people, awayTerms: Object.assign({}, access.awayTerms, laterTerms) },
    accessStamp: known.stamp,
    // Any of them may have been used or revoked since.
    invites: invites.map((invite) => ({ ...invite, revoked: true })),
  });
}
