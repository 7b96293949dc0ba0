import { taps, type Stop } from '../stop';

const optionsFor = (title: string, member: string): [string, object] => [
  'today:optionsFor',
  { title, member },
];
const walk = optionsFor('Morning walk', 'Bruno');
const today = (name: string, steps?: Stop['steps']): Stop => ({ name, route: 'Today', steps });

export const stops: Stop[] = [
  today('today'),
  today('today-task', taps(walk)),
  today('today-snooze', taps(walk, 'today:sheet.snooze')),
  today('today-done-earlier', taps(walk, 'today:sheet.otherTime.done')),
  today('today-dose', taps(optionsFor('Insulin', 'Miso'))),
  today('today-several-plants', taps('today:plants.several')),
  { name: 'coming-up', route: 'ComingUp', path: '/coming-up' },
  {
    name: 'today-empty',
    route: 'Today',
    fresh: true,
    async steps(page, t) {
      await page.getByLabel(t('household:setup.householdName')).fill('Sample home');
      await taps('common:actions.continue')(page, t);
      await page.getByLabel(t('household:setup.yourName')).fill('Alex');
      await taps('household:setup.finish')(page, t);
    },
  },
];
