import { omit } from 'es-toolkit';
import { create, membershipOf, type Membership } from '../model';
import { BackendError } from '../sync/backend-error';
import type { RoleChange } from '../sync/people-wire';
import { takeOverTerms } from './away-terms';
import { editAsMember, editAsOwner, editHousehold, type HouseholdEdit } from './household-edit';
import { eraseHousehold } from './households';
import type { HouseholdWriter, HubContext } from './hub-store';
import { existingHead, requireOwner } from './membership-check';

function changePeople(edit: HouseholdEdit, change: (membership: Membership) => Membership | []) {
  const { access } = edit.head;
  edit.update({ access: { ...access, people: access.people.flatMap(change) } });
}

const dropPerson = (edit: HouseholdEdit, personId: string) =>
  changePeople(edit, (membership) => (membership.personId === personId ? [] : membership));

export function changeRole(
  hub: HubContext,
  accountId: string,
  householdId: string,
  personId: string,
  change: RoleChange,
) {
  return editAsOwner(hub, accountId, householdId, async (edit, { head, actor }) => {
    if (!membershipOf(head.access, personId)) throw new BackendError('not-found');
    if (personId === actor.personId) throw new BackendError('owner-must-hand-over');
    const { role } = change;
    const awayPlanId = change.role === 'sitter' ? change.awayPlanId : null;
    if (awayPlanId) await takeOverTerms(edit, awayPlanId);
    changePeople(edit, (membership) => {
      if (membership.personId === personId) return { ...membership, role, awayPlanId, lastSyncedAt: null };
      return role === 'owner' && membership.role === 'owner' ? { ...membership, role: 'carer' } : membership;
    });
    await edit.logAccessChange(actor.personId, 'household.roleChanged', { targetId: personId, role });
  });
}

/** The owner removes anyone else, and anyone else may leave. */
export function removePerson(hub: HubContext, accountId: string, householdId: string, personId: string) {
  return editAsMember(hub, accountId, householdId, async (edit, { head, actor }) => {
    const leaving = personId === actor.personId;
    if (!leaving) requireOwner(actor);
    else if (actor.role === 'owner') throw new BackendError('owner-must-hand-over');
    if (!membershipOf(head.access, personId)) throw new BackendError('not-found');
    dropPerson(edit, personId);
    await edit.logAccessChange(actor.personId, leaving ? 'household.left' : 'household.removed', {
      targetId: personId,
    });
  });
}

/** Households that the account owns go with it. In the others its entries stay, without its name. */
export async function forgetAccount(hub: HubContext, accountId: string) {
  const enter = async (household: HouseholdWriter) => ({ head: await existingHead(household) });
  for (const householdId of await hub.store.householdIdsOf(accountId)) {
    await editHousehold(hub, householdId, enter, async (edit, { head }) => {
      const personId = head.accounts[accountId];
      if (personId === undefined) return;
      if (membershipOf(head.access, personId)?.role === 'owner') return eraseHousehold(edit);
      dropPerson(edit, personId);
      edit.update({ accounts: omit(head.accounts, [accountId]) });
      await edit.household.setAccountLinked(accountId, false);
      await edit.writeAs(personId, create('person', personId, { displayName: null }));
    });
  }
}
