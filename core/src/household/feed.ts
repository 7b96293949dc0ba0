import type { Entity, HouseholdView } from '../model';

type FeedRecord =
  | { kind: 'activity'; record: Entity<'activity'> }
  | { kind: 'attempt'; record: Entity<'attempt'> }
  | { kind: 'undo'; record: Entity<'attempt'> }
  | { kind: 'log'; record: Entity<'logEntry'> };

export type FeedEntry = FeedRecord & { id: string; at: string; personId: string; memberId: string | null };

export interface FeedFilter {
  personId?: string;
  memberId?: string;
  /** `YYYY-MM`: the newest month that is not loaded. Stray entries from then or before would hide the gaps. */
  afterMonth?: string;
}

function entry(feedRecord: FeedRecord, at: string, personId: string): FeedEntry {
  const { kind, record } = feedRecord;
  return { ...feedRecord, id: `${kind}/${record.id}`, at, personId, memberId: record.memberId };
}

/** Newest first. Every attempt stays, also one that lost to an earlier completion or was undone. */
export function activityFeed(
  view: HouseholdView,
  { personId, memberId, afterMonth = '' }: FeedFilter = {},
): FeedEntry[] {
  const entries = [
    ...view.all('activity').map((record) => entry({ kind: 'activity', record }, record.at, record.personId)),
    ...view
      .all('logEntry')
      .map((record) => entry({ kind: 'log', record }, record.createdAt, record.personId)),
    ...view.allWithDeleted('attempt').flatMap((record) => {
      const made = entry({ kind: 'attempt', record }, record.loggedAt ?? record.at, record.personId);
      const { deletedAt, deletedBy } = record;
      return deletedAt
        ? [made, entry({ kind: 'undo', record }, deletedAt, deletedBy ?? record.personId)]
        : made;
    }),
  ];
  const involvesPerson = (each: FeedEntry) =>
    !personId || each.personId === personId || (each.kind === 'attempt' && each.record.doneBy === personId);
  return entries
    .filter(
      (each) =>
        involvesPerson(each) && (!memberId || each.memberId === memberId) && each.at.slice(0, 7) > afterMonth,
    )
    .reverse()
    .sort((a, b) => Number(a.at < b.at) - Number(a.at > b.at));
}
