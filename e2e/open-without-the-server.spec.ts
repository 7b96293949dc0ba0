import { execFileSync } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { test, type Page } from '@playwright/test';
import {
  addMemberByHand,
  dialog,
  expect,
  onboard,
  reachHazardSheet,
  startBackend,
  today,
  turnSyncOn,
  WEB_ROOT,
} from './support';

test.use({ serviceWorkers: 'allow' });

const untilKept = (page: Page) => page.evaluate(async () => void (await navigator.serviceWorker.ready));

test('once opened, the app starts and checks hazards while its server is down', async ({ page }) => {
  const backend = await startBackend();
  await onboard(page, { address: backend.url });
  await untilKept(page);
  await page.reload();
  await turnSyncOn(page);
  await addMemberByHand(page, { kind: 'Animal', search: 'Cat', name: 'Miso' });
  await backend.close();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await page.goto(`${backend.url}/members`);
  await reachHazardSheet(page, { kind: 'Plant', search: 'Lilium', name: 'Bouquet' });
  await expect(dialog(page).getByRole('checkbox', { name: /Miso/ })).toBeVisible();
  await expect(dialog(page).locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);

  const proxy = createServer((_request, response) => response.writeHead(502).end('Bad gateway'));
  proxy.listen(Number(new URL(backend.url).port), '127.0.0.1');
  await page.goto(backend.url).finally(() => proxy.close());
  await expect(today(page)).toBeVisible();
});

test('a new release opens at once, and then replaces the kept one', async ({ page }, {
  outputDir: webRoot,
}) => {
  await cp(WEB_ROOT, webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$|service-worker/.test(path) });
  const index = await readFile(join(webRoot, 'index.html'), 'utf8');
  const release = async (name: string) => {
    await writeFile(join(webRoot, 'index.html'), index.replace('<body>', `<body id="${name}">`));
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/finish-web-export.ts', webRoot]);
  };
  await release('first');
  const backend = await startBackend({ webRoot });
  await onboard(page, { address: backend.url });
  await untilKept(page);

  await release('second');
  await page.addInitScript(() =>
    navigator.serviceWorker.addEventListener(
      'controllerchange',
      () => (document.body.dataset.replaced = 'yes'),
    ),
  );
  await page.reload();
  await expect(page.locator('body')).toHaveId('second');
  await expect(page.locator('body')).toHaveAttribute('data-replaced', 'yes', { timeout: 30_000 });

  await backend.close();
  await page.reload();
  await expect(today(page)).toBeVisible();
  await expect(page.locator('body')).toHaveId('second');
});
