import sharp from 'sharp';
import { expect, it } from 'vitest';
import { apiClient } from '../testing/api-client';
import { BASIL_MATCH, phonePicture, plainPicture, PlantStandIn } from '../testing/plant-stand-in';
import { testServer } from '../testing/test-server';

const picture = await plainPicture().jpeg().toBuffer();

async function signedIn(options = {}) {
  const standIn = new PlantStandIn();
  const server = await testServer('SQLite', { plantIdentifier: standIn, ...options });
  const as = async (name) => {
    const client = apiClient(server.url, (await server.createAccount(name)).token);
    return async (...files) => {
      const response = await client.send('POST', '/identify', {
        images: files.map((file) => file.toString('base64')),
      });
      return [response.status, await response.json()];
    };
  };
  return { standIn, as, identify: await as('ana') };
}

it('answers one match for up to five JPEG, PNG or WebP pictures', async () => {
  const { identify, standIn } = await signedIn();
  const others = [await plainPicture().png().toBuffer(), await plainPicture().webp().toBuffer()];
  expect(await identify(picture, picture, picture, ...others)).toEqual([200, BASIL_MATCH]);
  expect(standIn.requests.map((pictures) => pictures.length)).toEqual([5]);
});

it('shows the model a small, upright picture without metadata', async () => {
  const { identify, standIn } = await signedIn();
  await identify(await phonePicture());
  const { width, height, exif } = await sharp(standIn.requests[0][0]).metadata();
  expect({ width, height, exif }).toEqual({ width: 768, height: 1024, exif: undefined });
});

it('answers 503, never a match, while no model is installed', async () => {
  const { identify } = await signedIn({ plantIdentifier: undefined });
  expect(await identify(picture)).toEqual([503, { code: 'model-missing' }]);
});

it('answers 503 when the model fails, and keeps the reason to itself', async () => {
  const { identify, standIn } = await signedIn();
  standIn.answer = new Error('out of memory');
  expect(await identify(picture)).toEqual([503, { code: 'unavailable' }]);
});

it('allows each account ten requests a minute', async () => {
  const { identify, as } = await signedIn();
  for (let count = 0; count < 10; count++) expect(await identify(picture)).toEqual([200, BASIL_MATCH]);
  expect(await identify(picture)).toEqual([429, { code: 'rate-limited' }]);
  expect(await (await as('ben'))(picture)).toEqual([200, BASIL_MATCH]);
});
