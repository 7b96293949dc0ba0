import { expect, test } from 'vitest';
import { testServer } from '../testing/test-server';

test('docs/openapi.json is what the server publishes (refresh it with `npx vitest run openapi -u`)', async () => {
  const published = await (await fetch(`${(await testServer()).url}/openapi.json`)).json();
  await expect(`${JSON.stringify(published, null, 2)}\n`).toMatchFileSnapshot('../../../docs/openapi.json');
});
