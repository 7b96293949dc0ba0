import { CareError } from '@household-care/core/model';
import { inviteStateOf } from '../households/invite-state';
import type { Services } from '../services';
import { hashToken } from './secrets';

/** Names what lets someone sign up on an invite-only server: an open invite, or being the first. */
export async function admissionFor({ db, hub }: Services, inviteToken: string | undefined) {
  if (inviteToken && (await inviteStateOf(hub, inviteToken)).state === 'open') return hashToken(inviteToken);
  if (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst())
    throw new CareError('invitedOnly');
  return 'first';
}
