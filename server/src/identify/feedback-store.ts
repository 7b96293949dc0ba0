import type { FeedbackRequest, IdFeedback } from '@household-care/core/identify';
import { BackendError } from '@household-care/core/sync';
import { toInstant } from '../durations';
import type { Services } from '../services';

export const MAX_FEEDBACK_PER_ACCOUNT = 200;

// Every query here is bound to one account, so another's record looks the same as none.

export async function listFeedback({ db }: Services, accountId: string): Promise<IdFeedback[]> {
  const rows = await db
    .selectFrom('feedback')
    .select(['id', 'client_id', 'species_guess', 'correct', 'consent_at', 'submitted_at'])
    .where('account_id', '=', accountId)
    .orderBy('submitted_at', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    id: row.client_id,
    cloudRecordId: row.id,
    speciesGuess: row.species_guess,
    correct: row.correct === 1,
    consentAt: toInstant(row.consent_at),
    submittedAt: toInstant(row.submitted_at),
    photoRef: `/feedback/${row.id}/photo`,
  }));
}

export async function saveFeedback(
  services: Services,
  accountId: string,
  { id, speciesGuess, correct, consentAt }: FeedbackRequest,
  photo: Buffer,
) {
  const others = (await listFeedback(services, accountId)).filter((feedback) => feedback.id !== id);
  if (others.length >= MAX_FEEDBACK_PER_ACCOUNT) throw new BackendError('feedback-full');
  const { id: cloudRecordId } = await services.db
    .insertInto('feedback')
    .values({
      id: services.hub.newId(),
      account_id: accountId,
      client_id: id,
      species_guess: speciesGuess,
      correct: Number(correct),
      consent_at: Date.parse(consentAt),
      submitted_at: services.now(),
      photo,
    })
    // Changes nothing, but makes a repeated request return the first one's row.
    .onConflict((conflict) => conflict.columns(['account_id', 'client_id']).doUpdateSet({ client_id: id }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { cloudRecordId };
}

export async function loadFeedbackPhoto({ db }: Services, accountId: string, cloudRecordId: string) {
  const { photo } = await db
    .selectFrom('feedback')
    .select('photo')
    .where('account_id', '=', accountId)
    .where('id', '=', cloudRecordId)
    .executeTakeFirstOrThrow(() => new BackendError('not-found'));
  return photo;
}

export async function deleteFeedback({ db }: Services, accountId: string, cloudRecordId: string) {
  await db
    .deleteFrom('feedback')
    .where('account_id', '=', accountId)
    .where('id', '=', cloudRecordId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new BackendError('not-found'));
}
