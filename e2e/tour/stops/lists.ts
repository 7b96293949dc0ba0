import type { Stop } from '../stop';

export const stops: Stop[] = [{ name: 'lists', route: 'Lists', path: '/lists' }];
