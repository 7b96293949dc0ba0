import type { Stop } from '../stop';

export const stops: Stop[] = [{ name: 'household', route: 'Household', path: '/household' }];
