// `npm run screens`. Options: LOCALE=de, WIDTH=320, HEIGHT=1600 and TEXT=200, each added to the file's name.
import { test } from '../support';
import { loadStops } from './stop';
import { setTextSize, switchTheme, visit } from './visit';

const { LOCALE, WIDTH, HEIGHT, TEXT } = process.env;
const variant = [LOCALE, WIDTH, HEIGHT, TEXT].filter(Boolean);

for (const stop of await loadStops()) {
  test(stop.name, async ({ page }) => {
    await page.setViewportSize({ width: Number(WIDTH ?? 390), height: Number(HEIGHT ?? 844) });
    await visit(page, stop, LOCALE as 'es' | 'de' | undefined);
    await page.mouse.move(0, 0);
    if (TEXT) await setTextSize(page, Number(TEXT));

    for (const theme of ['light', 'dark'] as const) {
      await switchTheme(page, theme);
      await page.screenshot({ path: `screens/${[stop.name, ...variant, theme].join('-')}.png` });
    }
  });
}
