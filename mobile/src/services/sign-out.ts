import { endSession } from '@/api/account';
import { forgetHousehold, useHouseholds } from '@/stores/households';
import { findSession, forgetSession, type Session } from '@/stores/sessions';
import { noop } from 'es-toolkit';

/** The account's households leave this device, apart from any that still hold unsent changes. */
export async function signOut(session: Session) {
  const synced = useHouseholds.getState().replicas.filter(({ snapshot: { status } }) => {
    return findSession([session], status.link) && status.state === 'synced';
  });
  // Signing out works offline too: the token is forgotten here, and can be revoked from another device.
  await endSession(session).catch(noop);
  await forgetSession(session.server);
  for (const replica of synced) await forgetHousehold(replica);
}
