import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { temporaryFolder, testServer } from '../testing/test-server';

const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';

async function servedApp(options = {}) {
  const folder = await temporaryFolder();
  const webRoot = join(folder, 'web');
  await mkdir(webRoot);
  await writeFile(join(folder, 'private.txt'), 'private');
  await writeFile(join(webRoot, 'index.html'), 'the app');
  await writeFile(join(webRoot, SCRIPT), 'console.log(1);'.repeat(1000));
  await writeFile(join(webRoot, `${SCRIPT}.br`), brotliCompressSync('compressed by the build'));
  const { url } = await testServer('SQLite', { webRoot, ...options });
  return (path: string, headers = {}) => fetch(url + path, { headers });
}

test("any screen's address opens the app, but a missing file or call does not", async () => {
  const get = await servedApp();
  for (const path of ['/', '/join?token=a-b', '/signed-in?code=c', '/members/cat']) {
    const response = await get(path, { accept: 'text/html' });
    expect([response.status, response.headers.get('cache-control'), await response.text()]).toEqual([
      200,
      'no-cache',
      'the app',
    ]);
  }
  expect(await (await get('/missing.js')).json()).toEqual({ code: 'not-found' });
  expect((await get('/..%2fprivate.txt')).ok).toBe(false);
});

test('hashed files are compressed and cached for good', async () => {
  const { headers } = await (await servedApp())(`/${SCRIPT}`, { 'accept-encoding': 'gzip' });
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
});

test('a copy that the build compressed is sent as it is', async () => {
  const response = await (await servedApp())(`/${SCRIPT}`, { 'accept-encoding': 'gzip, br' });
  expect(await response.text()).toBe('compressed by the build');
  expect(response.headers.get('content-type')).toContain('javascript');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('pages cannot be framed, and nothing in their headers breaks sign-in on plain HTTP', async () => {
  const { headers } = await (await servedApp())('/');
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(headers.get('content-security-policy')).not.toMatch(/upgrade-insecure-requests|form-action/);
  expect(headers.get('cross-origin-opener-policy')).toBeNull();
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});

test("only a development build's origin may call the API from another address", async () => {
  const get = await servedApp({
    developmentRedirects: ['http://localhost:8081/signed-in', 'exp://localhost:8081/--/signed-in'],
  });
  const allowed = async (origin) =>
    (await get('/health', { origin })).headers.get('access-control-allow-origin');
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect([await allowed('https://elsewhere.example'), await allowed('null')]).toEqual([null, null]);
});
