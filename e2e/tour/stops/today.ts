import type { Stop } from '../stop';

export const stops: Stop[] = [{ name: 'today', route: 'Today', path: '/' }];
