import { fork } from 'node:child_process';
import { once } from 'node:events';
import { MAX_PICTURE_BYTES } from '@household-care/core/identify';
import { expect, it, onTestFinished } from 'vitest';
import { apiClient } from '../testing/api-client';
import { BASIL_MATCH, plainPicture } from '../testing/plant-stand-in';
import { temporaryFolder } from '../testing/test-server';

const HEAP_CAP_MB = 192;
/** The heap cap does not see the decoder's memory. Decoding the large picture below would take 430 MB. */
const GROWTH_CAP_MB = 250;

const base64 = (content) => Buffer.from(content).toString('base64');

it('refuses each kind of bad input by name, in little memory, and then still works', async () => {
  const server = fork(new URL('../testing/stand-in-process.ts', import.meta.url), [await temporaryFolder()], {
    execArgv: ['--import', 'tsx', `--max-old-space-size=${HEAP_CAP_MB}`],
  });
  onTestFinished(() => void server.kill());
  const [{ url, token }] = await once(server, 'message');
  const peakMegabytes = async () => (server.send('peak'), (await once(server, 'message'))[0]);
  const identify = async (body) => {
    const response = await apiClient(url, token).send('POST', '/identify', body);
    const answer = await response.json();
    return [response.status, answer.code ?? answer];
  };

  const jpeg = await plainPicture('green', 640, 480).jpeg().toBuffer();
  const good = base64(jpeg);
  const manyPixels = await plainPicture('green', 12_000, 12_000).png({ progressive: true }).toBuffer();
  const manyBytes = Buffer.concat([jpeg], MAX_PICTURE_BYTES + 1);
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const before = await peakMegabytes();

  const cases = {
    'no field': [{}, 400, 'no-picture'],
    'no picture': [{ images: [] }, 400, 'no-picture'],
    'six pictures': [{ images: Array(6).fill(good) }, 400, 'too-many-pictures'],
    'an empty file': [{ images: [''] }, 400, 'not-a-picture'],
    'a text file': [{ images: [good, base64('Water on Mondays')] }, 400, 'not-a-picture'],
    'a drawing': [{ images: [base64(drawing)] }, 400, 'not-a-picture'],
    'half a file': [{ images: [base64(jpeg.subarray(0, jpeg.length / 2))] }, 400, 'not-a-picture'],
    'a number': [{ images: [7] }, 400, 'not-a-picture'],
    'too many bytes': [{ images: [base64(manyBytes)] }, 413, 'too-large'],
    'too many pixels': [{ images: [base64(manyPixels)] }, 413, 'too-many-pixels'],
    'millions of values': [{ images: Array(6_000_000).fill({}) }, 413, 'too-large'],
  };
  for (const [name, [body, ...refusal]] of Object.entries(cases)) {
    expect(await identify(body), name).toEqual(refusal);
  }

  const largest = base64(Buffer.concat([jpeg], MAX_PICTURE_BYTES));
  expect(await identify({ images: Array(5).fill(largest) })).toEqual([200, BASIL_MATCH]);
  expect((await peakMegabytes()) - before).toBeLessThan(GROWTH_CAP_MB);
});
