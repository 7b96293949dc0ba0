import { expect, test } from '../support';
import { accessibilityFaults, brightShare, cutOff, settle, smallTargets, withoutPhotos } from './inspect';
import { registeredRoutes } from './registered-routes';
import { loadStops } from './stop';
import { setTextSize, switchTheme, visit } from './visit';

const stops = await loadStops();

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
    expect(crashes).toEqual([]);
  });
}
