import type { Page } from '@playwright/test';
import { expect, openDemo } from '../support';
import { settle } from './inspect';
import type { Stop } from './stop';
import { translator } from './translate';

export async function visit(page: Page, stop: Stop, language: 'en' | 'es' | 'de' = 'en') {
  if (!stop.fresh) await openDemo(page);
  await page.addInitScript(
    (state) => {
      localStorage.preferences ??= JSON.stringify({ state, version: 0 });
    },
    { theme: 'system', language },
  );
  await page.goto(stop.path ?? '/');
  await stop.steps?.(page, translator(language));
  await expect(page.getByTestId(`route-${stop.route}`).last()).toBeVisible();
  await settle(page);
}

export async function switchTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveAttribute('data-theme', colorScheme);
  await settle(page);
}

export async function setTextSize(page: Page, percent: number) {
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), `${percent}%`);
  await settle(page);
}
