import { pickBy } from 'es-toolkit';
import { membershipOf, type Membership } from '../model';
import type { Actor } from '../sync/actor';
import { keyOf } from '../sync/merge';
import type { PushRequest } from '../sync/wire';
import type { HouseholdEdit } from './household-edit';

/**
 * A restore lets back in whoever was removed since the backup. The owner's device knows better, so for
 * each person and plan its view stands unless the server's is the newer. It never adds a person or
 * changes the owner.
 */
export function recoverAccess(edit: HouseholdEdit, actor: Actor, known: PushRequest['lastKnown']) {
  const { access, accessStamps = {}, accessKnownThrough = '', invites } = edit.head;
  if (!known || actor.role !== 'owner' || known.stamp <= accessKnownThrough) return;
  const changedSince = (type: string, id: string) => (accessStamps[keyOf({ type, id })] ?? '') > known.stamp;

  const people = access.people.flatMap((held): Membership | [] => {
    const later = membershipOf(known.access, held.personId);
    if (held.role === 'owner' || later?.role === 'owner' || changedSince('person', held.personId))
      return held;
    return later ?? [];
  });
  const isInUse = (planId: string) =>
    Object.hasOwn(access.awayTerms, planId) || people.some(({ awayPlanId }) => awayPlanId === planId);
  const laterTerms = pickBy(
    known.access.awayTerms,
    (_, planId) => isInUse(planId) && !changedSince('awayPlan', planId),
  );
  edit.update({
    access: { people, awayTerms: Object.assign({}, access.awayTerms, laterTerms) },
    accessKnownThrough: known.stamp,
    // Any that the device knew of may have been used or revoked after the backup.
    invites: invites.map((invite) =>
      (invite.stamp ?? '') > known.stamp ? invite : { ...invite, revoked: true },
    ),
  });
}
