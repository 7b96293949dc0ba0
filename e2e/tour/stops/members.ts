import type { Stop } from '../stop';

export const stops: Stop[] = [{ name: 'members', route: 'Members', path: '/members' }];
