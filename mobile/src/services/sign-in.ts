import { OAUTH_CLIENT_ID } from '@household-care/core/account';
import { CareError } from '@household-care/core/model';
import { BackendError } from '@household-care/core/sync';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { useQuery } from '@tanstack/react-query';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { checkHealth, fetchAccount } from '@/api/account';
import { acceptInvite } from '@/api/households';
import { toast } from '@/components/ui';
import { currentLanguage, i18n } from '@/i18n';
import { replicaOf } from '@/stores/households';
import { usePreferences } from '@/stores/preferences';
import { saveSession, type Session } from '@/stores/sessions';
import { addAccountHouseholds, addJoinedHousehold, isFreeToLink, linkOf } from './account-households';
import { device } from './device';
import { navigationRef } from './navigation';
import { secrets } from './secrets';
import { redirectAddress, showSignInPage } from './sign-in-page';
import { restartSync } from './sync-loop';

export const BEGUN_SIGN_IN_KEY = 'begun-sign-in';

export interface SignInPurpose {
  server: string;
  newAccount?: boolean;
  /** The one household to put on this server. A sitter's own must never follow them to a friend's. */
  shareHouseholdId?: string;
  invite?: { token: string; displayName: string };
}

/** Kept outside memory, because a browser reloads the app on the way back and Android may restart it. */
interface BegunSignIn extends SignInPurpose {
  /** Missing while the server could not be reached. */
  proof?: { state: string; verifier: string };
}

const remember = (begun: BegunSignIn) => secrets.set(BEGUN_SIGN_IN_KEY, JSON.stringify(begun));
const recall = async () => JSON.parse((await secrets.get(BEGUN_SIGN_IN_KEY)) ?? 'null') as BegunSignIn | null;

export async function beginSignIn(purpose: SignInPurpose) {
  await remember(purpose);
  await checkHealth(purpose.server);
  const verifier = Array.from({ length: 4 }, device.newId).join('');
  const { theme } = usePreferences.getState();
  const request = new AuthRequest({
    clientId: OAUTH_CLIENT_ID,
    redirectUri: redirectAddress(),
    state: device.newId(),
    // The library's own PKCE needs Web Crypto, which a browser on a plain-HTTP home address lacks.
    usePKCE: false,
    extraParams: {
      code_challenge: base64urlnopad.encode(sha256(utf8ToBytes(verifier))),
      code_challenge_method: 'S256',
      lang: currentLanguage(),
      ...(theme !== 'system' && { theme }),
      ...(purpose.invite && { invite: purpose.invite.token }),
    },
  });
  await remember({ ...purpose, proof: { state: request.state, verifier } });
  const answer = await showSignInPage(
    request,
    `${purpose.server}/auth/${purpose.newAccount ? 'sign-up' : 'authorize'}`,
  );
  if (answer) navigationRef.navigate('SignedIn', { code: answer.code, state: answer.state });
}

/** Does what the person signed in for. Returns the household to open, if there is one. */
export async function fulfilPurpose(
  session: Session,
  { shareHouseholdId, invite }: Omit<SignInPurpose, 'server'>,
) {
  const joined = invite && (await acceptInvite(session, invite.token, invite.displayName));
  const replica = joined ? await addJoinedHousehold(session, joined) : replicaOf(shareHouseholdId ?? '');
  if (replica && (joined || (await isFreeToLink(replica, session)))) await replica.link(linkOf(session));
  if (replica) restartSync(replica.householdId);
  return replica?.householdId ?? (await addAccountHouseholds(session))[0]?.householdId;
}

export async function finishSignIn(code: string, state: string) {
  const begun = await recall();
  if (!begun?.proof || begun.proof.state !== state) throw new CareError('signInExpired');
  const { server } = begun;
  const exchange = {
    clientId: OAUTH_CLIENT_ID,
    code,
    redirectUri: redirectAddress(),
    extraParams: { code_verifier: begun.proof.verifier },
  };
  const { accessToken: token } = await exchangeCodeAsync(exchange, {
    tokenEndpoint: `${server}/auth/session`,
  }).catch((error: unknown) => {
    throw error instanceof TypeError ? new BackendError('unreachable') : new CareError('signInExpired');
  });
  const { id: accountId, username } = await fetchAccount({ server, token });
  const session = { server, token, accountId, username };
  await saveSession(session);
  await secrets.remove(BEGUN_SIGN_IN_KEY);
  return fulfilPurpose(session, begun);
}

async function offerUnreachableSignInAgain() {
  const begun = await recall();
  if (!begun || begun.proof) return null;
  await checkHealth(begun.server);
  await secrets.remove(BEGUN_SIGN_IN_KEY);
  const onPress = () => void beginSignIn(begun).catch(toast.error);
  toast(i18n.t('account:signIn.reachableAgain'), {
    action: { label: i18n.t('account:signIn.title'), onPress },
  });
  return null;
}

/** At launch, tries again a sign-in that the person began while the server was unreachable. */
export function useSignInRetry() {
  useQuery({
    queryKey: ['sign-in-retry'],
    queryFn: offerUnreachableSignInAgain,
    retry: false,
    staleTime: 'static',
  });
}
