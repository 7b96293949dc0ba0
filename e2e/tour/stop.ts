import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';

/** Looks up a message, such as `members:add`, so that a stop works in every language. */
export type Translate = (key: string, values?: object) => string;

export interface Stop {
  /** Names the pictures: `screens/NAME-light.png` and `screens/NAME-dark.png`. */
  name: string;
  /** The route that is on screen at the end. */
  route: string;
  /** Where to start. */
  path?: string;
  /** Starts on a fresh install instead of in the demo household. */
  fresh?: boolean;
  steps?(page: Page, t: Translate): Promise<unknown>;
}

/** Every file in `stops/` exports `stops`. */
export async function loadStops(): Promise<Stop[]> {
  const files = readdirSync(new URL('stops', import.meta.url));
  const areas = await Promise.all(files.map((file) => import(`./stops/${file}`)));
  return areas.flatMap((area) => area.stops);
}

export const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

/** Steps that tap these buttons in turn. Each is a message key, or plain text that has no colon. */
export const taps =
  (...buttons: (string | [key: string, values: object])[]): NonNullable<Stop['steps']> =>
  async (page, t) => {
    for (const button of buttons) {
      const [key, values] = Array.isArray(button) ? button : [button];
      await tap(page, key.includes(':') ? t(key, values) : key);
    }
  };
