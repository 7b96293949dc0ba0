import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { brightShare, settle } from './tour/inspect';

const chooseTheme = (page: Page, theme: string) =>
  page.addInitScript((state) => localStorage.setItem('preferences', JSON.stringify({ state, version: 0 })), {
    theme,
  });

const brightness = async (page: Page) => brightShare(await page.screenshot());

async function open(page: Page) {
  await page.goto('/');
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await settle(page);
}

for (const [theme, system, painted] of [
  ['dark', 'light', 0],
  ['system', 'dark', 0],
  ['light', 'dark', 1],
] as const) {
  test(`with the app on ${theme} and the system ${system}, the page has its colour before the app loads`, async ({
    page,
  }) => {
    await chooseTheme(page, theme);
    await page.emulateMedia({ colorScheme: system });
    await page.route('**/_expo/static/js/**', (route) => route.abort());
    await page.goto('/');
    expect(await brightness(page)).toBe(painted);
  });
}

test('a dark app on a light system shows no light frame while it reloads', async ({ page }) => {
  await chooseTheme(page, 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await open(page);

  const frames: Buffer[] = [];
  const browser = await page.context().newCDPSession(page);
  browser.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(Buffer.from(data, 'base64'));
    // The last frame may arrive after the page has closed.
    browser.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
  });
  await browser.send('Page.startScreencast', { format: 'png' });
  await open(page);
  await expect.poll(() => frames.length).toBeGreaterThan(1);

  expect(Math.max(...(await Promise.all(frames.map(brightShare))))).toBeLessThan(0.15);
});

test('the app follows the system theme while it is open', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await open(page);
  expect(await brightness(page)).toBeGreaterThan(0.5);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => brightness(page)).toBeLessThan(0.15);
});
