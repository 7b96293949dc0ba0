import { mapValues } from 'es-toolkit';
import { CareError, soleOwnerAccess } from '../model';
import { BackendError } from '../sync/backend-error';
import { LIMITS } from '../sync/limits';
import { newestStamp, stampOfField, withFieldStamps, type StampedRecord } from '../sync/merge';
import type { JoinedHousehold } from '../sync/people-wire';
import { originOf } from '../sync/stamp';
import { assertValidValues } from '../sync/validate-values';
import type { CreateHouseholdRequest, UploadRequest, UploadResponse } from '../sync/wire';
import { markOnlyCursor, readCursor } from './cursor';
import { isTooFarAhead, withoutFutureTimes } from './future-times';
import { editAsMember, editHousehold, type HouseholdEdit } from './household-edit';
import type { HouseholdHead, HouseholdWriter, HubContext } from './hub-store';
import { checkMembership, householdDetails, requireOwner } from './membership-check';

const blankHead: HouseholdHead = {
  state: 'deleted',
  seq: 0,
  mark: '',
  lastStamp: '',
  size: 0,
  access: { people: [], awayTerms: {} },
  accessStamps: {},
  accounts: {},
  invites: [],
};

/** The households that this account can open now. */
export async function householdsOf(hub: HubContext, accountId: string): Promise<JoinedHousehold[]> {
  const joined: JoinedHousehold[] = [];
  for (const householdId of await hub.store.householdIdsOf(accountId)) {
    const household = hub.store.reader(householdId);
    try {
      const { actor } = await checkMembership(household, householdId, accountId, hub.now());
      const { name } = await householdDetails(household, householdId);
      joined.push({ householdId, personId: actor.personId, role: actor.role, name });
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
    }
  }
  return joined;
}

export async function createHousehold(
  hub: HubContext,
  accountId: string,
  { householdId, personId }: CreateHouseholdRequest,
) {
  const joined = await hub.store.householdIdsOf(accountId);
  const enter = async (household: HouseholdWriter) => {
    if (await household.head()) return checkMembership(household, householdId, accountId, hub.now());
    if (joined.length >= LIMITS.householdsPerAccount) throw new BackendError('limit-reached');
    const access = soleOwnerAccess(personId, new Date(hub.now()).toISOString());
    return {
      head: { ...blankHead, state: 'uploading' as const, access, accounts: { [accountId]: personId } },
    };
  };
  return editHousehold(hub, householdId, enter, async (edit) => {
    await edit.household.setAccountLinked(accountId, true);
    return { open: edit.head.state === 'open' };
  });
}

function withoutFuture(edit: HouseholdEdit, record: StampedRecord, nowMs: number) {
  const values = withoutFutureTimes(record.values, nowMs);
  const newest = newestStamp(record);
  if (values === record.values && !isTooFarAhead(newest, nowMs)) return record;
  const arrival = edit.nextStamp(originOf(newest));
  const stamps = mapValues(values, (_, field) => {
    const stamp = stampOfField(record, field);
    return isTooFarAhead(stamp, nowMs) ? arrival : stamp;
  });
  return withFieldStamps(record, values, stamps);
}

/** A device-only household arrives under its own ids and authors. This closes before anyone else can join. */
export async function upload(
  hub: HubContext,
  accountId: string,
  householdId: string,
  { records, done, since }: UploadRequest,
): Promise<UploadResponse> {
  const { corrected, edit } = await editAsMember(
    hub,
    accountId,
    householdId,
    async (edit, { head, actor }) => {
      requireOwner(actor);
      if (head.state !== 'uploading') throw new BackendError('forbidden');
      await readCursor(edit.household, head, since);
      edit.assertRoom();
      try {
        records.forEach(assertValidValues);
      } catch (error) {
        throw error instanceof CareError ? new BackendError('invalid') : error;
      }
      await edit.load(records);
      const accepted = records.map((record) => withoutFuture(edit, record, hub.now()));
      for (const record of accepted) edit.merge(record);
      if (done) edit.update({ state: 'open' });
      return { corrected: accepted.some((record, position) => record !== records[position]), edit };
    },
  );
  return { corrected, cursor: markOnlyCursor(edit.head.mark) };
}

/** The head stays as a tombstone, so that a stale phone cannot upload the household again. */
export async function eraseHousehold(edit: HouseholdEdit) {
  await edit.household.erase();
  edit.update(blankHead);
}

export function deleteHousehold(hub: HubContext, accountId: string, householdId: string) {
  return editAsMember(hub, accountId, householdId, (edit, { actor }) => {
    requireOwner(actor);
    return eraseHousehold(edit);
  });
}
