import { taps, type Stop } from '../stop';

const supplies = (name: string, steps?: Stop['steps']): Stop => ({
  name,
  route: 'Lists',
  path: '/lists',
  async steps(page, t) {
    await page.getByRole('tab', { name: t('lists:supplies.title') }).click();
    await steps?.(page, t);
  },
});

export const stops: Stop[] = [
  { name: 'groceries', route: 'Lists', path: '/lists' },
  {
    name: 'grocery-item',
    route: 'Lists',
    path: '/lists',
    steps: taps(['lists:editNamed', { name: 'Cat litter' }]),
  },
  supplies('supplies'),
  supplies('supply-stock', taps('Dog food')),
  supplies('supply-editor', taps(['lists:editNamed', { name: 'Hay' }])),
];
