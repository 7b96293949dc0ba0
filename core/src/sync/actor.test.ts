import { expect, it } from 'vitest';
import { sitterAccessEndsAt } from './actor';

const terms = (end: string, endedAt: string | null) => ({
  dates: { start: '2027-03-01', end },
  endedAt,
  memberIds: [],
});

it('lasts through the day after the plan, across a clock change', () => {
  expect(sitterAccessEndsAt(terms('2027-03-27', null), 'Europe/Berlin')).toBe('2027-03-28T22:00:00.000Z');
});

it.each(['2027-03-27', '9999-12-31'])('ends at once when a plan to %s is ended early', (end) => {
  const endedAt = '2027-03-02T10:00:00.000Z';
  expect(sitterAccessEndsAt(terms(end, endedAt), 'Europe/Berlin')).toBe(endedAt);
});
