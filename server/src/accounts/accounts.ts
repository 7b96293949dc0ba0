import { randomUUID } from 'node:crypto';
import { CareError, parseOrThrow } from '@household-care/core/model';
import { hash, verify } from '@node-rs/argon2';
import { minutes } from '../durations';
import type { Storage } from '../services';
import { type Credentials, credentialsSchema, tidy, usernameKey } from './credentials';
import { hashRecoveryCode, randomRecoveryCode } from './secrets';

const MAX_GUESSES = 10;
const GUESS_PAUSE = minutes(15);

/** No two accounts share an `admission`, so one invite lets one person sign up. */
export async function createAccount(storage: Storage, typed: Credentials, admission: string | null = null) {
  const { db, now } = storage;
  const { username, password } = parseOrThrow(credentialsSchema, typed);
  const recoveryCode = randomRecoveryCode();
  const created = await db
    .insertInto('accounts')
    .values({
      id: randomUUID(),
      username,
      username_key: usernameKey(username),
      password_hash: await hash(password),
      recovery_hash: hashRecoveryCode(recoveryCode),
      created_at: now(),
      admission,
      guesses: 0,
      last_guess_at: 0,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) return { accountId: created.id, recoveryCode };
  throw (await findAccount(storage, username))
    ? new CareError('usernameTaken', 'username')
    : new CareError('invitedOnly');
}

function findAccount({ db }: Storage, typed: string) {
  const { username } = parseOrThrow(credentialsSchema.pick({ username: true }), { username: typed });
  return db
    .selectFrom('accounts')
    .select(['id', 'password_hash'])
    .where('username_key', '=', usernameKey(username))
    .executeTakeFirst();
}

/** Counted before the password is checked, and in the database, so parallel guesses gain nothing. */
async function spendGuess({ db, now }: Storage, accountId: string) {
  const pauseStart = now() - GUESS_PAUSE;
  const { numUpdatedRows } = await db
    .updateTable('accounts')
    .set((eb) => ({
      guesses: eb
        .case()
        .when('last_guess_at', '<=', pauseStart)
        .then(1)
        .else(eb('guesses', '+', 1))
        .end(),
      last_guess_at: now(),
    }))
    .where('id', '=', accountId)
    .where((eb) => eb('guesses', '<', MAX_GUESSES).or('last_guess_at', '<=', pauseStart))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw new CareError('tooManyGuesses');
}

export async function checkPassword(storage: Storage, { username, password }: Credentials) {
  const account = await findAccount(storage, username);
  if (!account) throw new CareError('credentialsWrong');
  await spendGuess(storage, account.id);
  if (!(await verify(account.password_hash, tidy(password)))) throw new CareError('credentialsWrong');
  await storage.db.updateTable('accounts').set({ guesses: 0 }).where('id', '=', account.id).execute();
  return account.id;
}

/** Signs every device out and replaces the recovery code. Without `usedCode` it is the operator's reset. */
export async function replacePassword({ db }: Storage, typed: Credentials, usedCode?: string) {
  const { username, password } = parseOrThrow(credentialsSchema, typed);
  const recoveryCode = randomRecoveryCode();
  const secrets = { password_hash: await hash(password), recovery_hash: hashRecoveryCode(recoveryCode) };
  return db.transaction().execute(async (tx) => {
    const account = await tx
      .updateTable('accounts')
      .set({ ...secrets, guesses: 0 })
      .where('username_key', '=', usernameKey(username))
      .$if(usedCode !== undefined, (query) =>
        query.where('recovery_hash', '=', hashRecoveryCode(usedCode ?? '')),
      )
      .returning('id')
      .executeTakeFirst();
    if (!account) return undefined;
    await tx.deleteFrom('sessions').where('account_id', '=', account.id).execute();
    await tx.deleteFrom('authorization_codes').where('account_id', '=', account.id).execute();
    return { accountId: account.id, recoveryCode };
  });
}
