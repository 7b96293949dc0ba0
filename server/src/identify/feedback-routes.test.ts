import { feedbackListSchema } from '@household-care/core/identify';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { apiClient } from '../testing/api-client';
import { phonePicture } from '../testing/plant-stand-in';
import { ENGINES, testServer } from '../testing/test-server';
import { MAX_FEEDBACK_PER_ACCOUNT } from './feedback-store';

const photo = (await phonePicture(64, 48)).toString('base64');
const answer = {
  id: 'one',
  speciesGuess: 'Ocimum basilicum',
  correct: false,
  consentAt: '2027-03-10T11:59:00.000Z',
};

describe.each(ENGINES)('feedback on %s', (engine) => {
  async function setUp() {
    const server = await testServer(engine, { rateLimits: { identify: 1000 } });
    const as = async (name) => {
      const client = apiClient(server.url, (await server.createAccount(name)).token);
      return {
        ...client,
        share: (changes = {}) => client.call('POST', '/feedback', { ...answer, photo, ...changes }),
        list: async () => feedbackListSchema.parse(await client.call('GET', '/feedback')).feedback,
      };
    };
    const rows = () => server.services.db.selectFrom('feedback').selectAll().execute();
    return { ana: await as('ana'), ben: await as('ben'), rows };
  }

  it('is stored once, with its picture but not where that was taken', async () => {
    const { ana } = await setUp();
    const { cloudRecordId } = await ana.share();
    expect(await ana.share()).toEqual({ cloudRecordId });

    const photoRef = `/feedback/${cloudRecordId}/photo`;
    expect(await ana.list()).toEqual([
      { ...answer, cloudRecordId, photoRef, submittedAt: '2027-03-10T12:00:00.000Z' },
    ]);
    const { width, exif } = await sharp(await (await ana.send('GET', photoRef)).arrayBuffer()).metadata();
    expect({ width, exif }).toEqual({ width: 48, exif: undefined });
  });

  it.each([
    [{ consentAt: undefined }, 'consent-required'],
    [{ consentAt: 'yes' }, 'consent-required'],
    [{ photo: 'bm8gcGljdHVyZQ==' }, 'not-a-picture'],
    [{ speciesGuess: 'a\0b' }, 'invalid'],
  ])('with %j is refused', async (changes, code) => {
    const { ana, rows } = await setUp();
    await expect(ana.share(changes)).rejects.toMatchObject({ code });
    expect(await rows()).toEqual([]);
  });

  it('can be seen and deleted only by the account that sent it', async () => {
    const { ana, ben, rows } = await setUp();
    const path = `/feedback/${(await ana.share()).cloudRecordId}`;
    expect(await ben.list()).toEqual([]);
    await expect(ben.call('GET', `${path}/photo`)).rejects.toMatchObject({ code: 'not-found' });
    await expect(ben.call('DELETE', path)).rejects.toMatchObject({ code: 'not-found' });
    expect(await ana.list()).toHaveLength(1);

    await ana.call('DELETE', path);
    expect(await rows()).toEqual([]);
    await expect(ana.call('GET', `${path}/photo`)).rejects.toMatchObject({ code: 'not-found' });
  });

  it('goes with a deleted account', async () => {
    const { ana, ben, rows } = await setUp();
    await ana.share();
    const kept = await ben.share();
    await ana.call('DELETE', '/account');
    expect((await rows()).map((row) => row.id)).toEqual([kept.cloudRecordId]);
  });

  it('is limited for each account', async () => {
    const { ana, ben } = await setUp();
    for (let count = 0; count < MAX_FEEDBACK_PER_ACCOUNT; count++) await ana.share({ id: `n${count}` });
    await expect(ana.share()).rejects.toMatchObject({ code: 'feedback-full' });
    await expect(ben.share()).resolves.toHaveProperty('cloudRecordId');
  });
});
