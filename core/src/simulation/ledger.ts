import type { Role } from '../model';
import { keyOf, type RecordKey } from '../sync';

/** Who may see what, kept apart from the hub so that it can judge the hub. */
export interface Standing {
  roles: Record<string, Role | 'removed'>;
  sitting: { memberIds: string[]; endsAtMs: number };
}

/** One field that someone set. No two edits write the same value. */
export interface Edit extends RecordKey {
  accountId: string;
  field: string;
  value: unknown;
  /** The value that its author saw there. */
  replaced: unknown;
  /** The app told its author that it was saved. */
  confirmed: boolean;
}

interface Arrival {
  accountId: string;
  keys: string[];
  moment: number;
}

/** What really happened in a simulation, to check the devices and the server against. */
export class Ledger {
  standing: Standing = { roles: {}, sitting: { memberIds: [], endsAtMs: 0 } };
  readonly edits: Edit[] = [];
  restored = false;
  private moment = 0;
  private readonly lastChangeOfRights = new Map<string, number>();
  private readonly arrivals: Arrival[] = [];
  /** Arrivals that a restore erased, with the moment of its backup. */
  private readonly erased: Arrival[] = [];

  accountsWith(role: Role) {
    return Object.keys(this.standing.roles).filter((accountId) => this.standing.roles[accountId] === role);
  }

  noteChangeOfRights(accountId: string) {
    this.lastChangeOfRights.set(accountId, ++this.moment);
  }

  rightsEverChanged(accountId: string) {
    return this.lastChangeOfRights.has(accountId);
  }

  noteArrival(accountId: string, records: RecordKey[]) {
    this.arrivals.push({ accountId, keys: records.map(keyOf), moment: ++this.moment });
  }

  /** Returns the function that restores this moment. */
  backUp() {
    const standing = JSON.stringify(this.standing);
    const moment = ++this.moment;
    return () => {
      this.standing = JSON.parse(standing) as Standing;
      this.restored = true;
      for (const arrival of this.arrivals)
        if (arrival.moment > moment) this.erased.push({ ...arrival, moment });
    };
  }

  /** Records that a restore took from the server, and whose author may no longer hold them or may not send them. */
  orphanedKeys() {
    const orphaned = this.erased.filter(
      ({ accountId, moment }) => (this.lastChangeOfRights.get(accountId) ?? 0) > moment,
    );
    return new Set(orphaned.flatMap(({ keys }) => keys));
  }
}
