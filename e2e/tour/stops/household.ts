import type { Page } from '@playwright/test';
import { currentBackend } from '../../support';
import { tap, type Stop, type Translate } from '../stop';

const inHousehold = (name: string, steps?: Stop['steps']): Stop => ({
  name,
  route: 'Household',
  path: '/household',
  steps,
});

async function nameTheHousehold(page: Page, t: Translate) {
  await page.getByLabel(t('household:setup.householdName')).fill('Sample home');
  await tap(page, t('actions.continue'));
}

export const stops: Stop[] = [
  { name: 'welcome', route: 'Onboarding', fresh: true },
  { name: 'welcome-your-name', route: 'Onboarding', fresh: true, steps: nameTheHousehold },
  { name: 'new-household', route: 'NewHousehold', path: '/new-household' },
  { name: 'sign-in', route: 'SignIn', path: '/sign-in', fresh: true },
  {
    name: 'sign-in-expired',
    route: 'SignedIn',
    path: '/signed-in?code=old&state=old',
    fresh: true,
    steps: (page, t) => page.getByText(t('account:signIn.failed')).waitFor(),
  },
  { name: 'join', route: 'Join', path: '/join', fresh: true },
  {
    name: 'join-offer',
    route: 'Join',
    fresh: true,
    async steps(page, t) {
      const { owner } = await currentBackend().seedHousehold();
      const { token } = await owner.api.invite(owner.replica.householdId);
      await page.goto(`/join?token=${token}`);
      await page.getByLabel(t('household:setup.yourName')).waitFor();
    },
  },
  inHousehold('household'),
  inHousehold('household-switcher', (page, t) => tap(page, t('household:switcher.open'))),
  inHousehold('household-me', (page) => tap(page, 'Alex')),
  inHousehold('household-person', (page) => tap(page, 'Sam')),
  inHousehold('household-invite', async (page, t) => {
    await tap(page, t('household:invite.carer'));
    await tap(page, t('household:invite.create'));
    await page.getByText(t('household:invite.open')).waitFor();
  }),
  { name: 'activity', route: 'Activity', path: '/activity' },
  {
    name: 'account',
    route: 'Account',
    path: '/settings/account',
    steps: (page, t) => page.getByText(t('account:devices.current')).waitFor(),
  },
];
