import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import { accessibilityFaults, brightShare, cutOff, settle, smallTargets, withoutPhotos } from './inspect';
import { registeredRoutes } from './registered-routes';
import { loadStops } from './stop';
import { setTextSize, switchTheme, visit } from './visit';

const stops = await loadStops();

async function expectDialogToHoldFocus(page: Page) {
  const name = await page.getByRole('dialog').getAttribute('aria-label');
  const dialog = page.getByRole('dialog', { name: name!, exact: true });
  for (const key of ['Shift+Tab', 'Shift+Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(dialog.locator(':focus'), `focus after ${key}`).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
}

test('the tour stops at every registered route', async () => {
  const visited = new Set(stops.map((stop) => stop.route));
  expect((await registeredRoutes()).filter((route) => !visited.has(route))).toEqual([]);
});

for (const stop of stops) {
  test(`tour: ${stop.name}`, async ({ page }) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await visit(page, stop);

    for (const theme of ['light', 'dark'] as const) {
      await switchTheme(page, theme);
      expect.soft(await accessibilityFaults(page), `accessibility in ${theme}`).toEqual([]);
    }
    expect.soft(await brightShare(await withoutPhotos(page)), 'bright share in dark').toBeLessThan(0.03);
    expect.soft(await smallTargets(page), 'targets under 44 points').toEqual([]);

    await setTextSize(page, 200);
    expect.soft(await cutOff(page), 'cut off at 200% text').toEqual([]);

    await setTextSize(page, 100);
    await page.setViewportSize({ width: 320, height: 568 });
    await settle(page);
    expect.soft(await cutOff(page), 'cut off at 320 wide').toEqual([]);

    if (await page.getByRole('dialog').count()) await expectDialogToHoldFocus(page);
    expect(crashes).toEqual([]);
  });
}
