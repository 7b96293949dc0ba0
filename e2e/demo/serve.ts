import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seedDemo } from '.';
import { startBackend, WEB_ROOT, type Person } from '../support/backend';

// `npm run demo`. Its data is thrown away, and a free port gives it a browser origin apart from real data.

const webRoot = await mkdtemp(join(tmpdir(), 'household-care-demo-'));
await cp(WEB_ROOT, webRoot, { recursive: true });
const backend = await startBackend({ webRoot });
const demo = await seedDemo(
  backend,
  new Date().toISOString(),
  Intl.DateTimeFormat().resolvedOptions().timeZone,
);
backend.setTime(undefined);

async function signInPage({ session }: Person) {
  const name = `demo-${session.username}`;
  const script = `localStorage.sessions = ${JSON.stringify(JSON.stringify([session]))}; location.replace('/');`;
  await writeFile(join(webRoot, `${name}.js`), script);
  await writeFile(
    join(webRoot, `${name}.html`),
    `<!doctype html><meta name="color-scheme" content="light dark"><script src="/${name}.js"></script>`,
  );
  return `${backend.url}/${name}.html`;
}

console.log(`A sample household, gone when you press Ctrl+C.

  As Alex, the owner:                 ${await signInPage(demo.owner)}
  As Sam, in a private window too:    ${await signInPage(demo.carer)}
`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await backend.close();
    await rm(webRoot, { recursive: true });
  });
}
