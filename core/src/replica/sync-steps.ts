import { membershipOf } from '../model';
import {
  BackendError,
  fromTables,
  isStampedBy,
  mergeVersions,
  type BackendCode,
  type Operation,
  type Page,
  type PushResponse,
  type StampedRecord,
  type SyncTransport,
} from '../sync';
import type { LocalCopy } from './local-copy';
import type { RefusedOperation } from './operation-folder';
import type { ReplicaState } from './replica-state';
import { operationsToResend, pushBatches, uploadBatches } from './send-records';
import { isOfShortSeries, refillSeries } from './series-refill';

/** Runs one change to the local copy, with no edit in between, and tells the screen. */
export type Exclusively = <Result>(work: () => Promise<Result>) => Promise<Result>;

const CLEARS_THE_COPY: readonly string[] = ['removed', 'access-ended', 'household-deleted'];

const refusedOf = (operations: Operation[], { results }: PushResponse): RefusedOperation[] =>
  operations.flatMap((operation, position) => {
    const refusal = results[position]?.refusal;
    return refusal ? { ...operation, refusal } : [];
  });

/** The protocol, from the device's side. Each step can be cut short anywhere and simply run again. */
export class SyncSteps {
  constructor(
    private readonly copy: LocalCopy,
    private readonly exclusively: Exclusively,
    private readonly transport: SyncTransport,
  ) {}

  /** One exchange with the server. Returns whether another should follow at once. */
  async next(): Promise<boolean> {
    const { state, outbox } = this.copy;
    try {
      if (state.owes === 'upload') return await this.upload();
      if (state.owes === 'resend') return await this.resend();
      if (state.cursor && outbox.entries.length > 0) return await this.push();
      return (await this.pull()) || outbox.entries.length > 0;
    } catch (error) {
      if (error instanceof BackendError && (await this.recoverFrom(error))) return true;
      throw error;
    }
  }

  /** Takes a page that was asked for with `since`. Returns whether more is waiting. */
  async takePage(first: Page, since: string | null): Promise<boolean> {
    const { state } = this.copy;
    if (state.cursor !== since) return true;
    const isSameScope = first.scope === state.scope;
    if (since !== null && (state.scope === null || (isSameScope && first.meId !== state.meId))) {
      // The copy is due to be replaced, and a page that follows a cursor may not be a whole snapshot.
      await this.saveState({ cursor: null });
      return true;
    }
    const unlessOvertaken = (more: boolean, save: () => Promise<void>) =>
      this.exclusively(async () => {
        const now = this.copy.state;
        if (now.cursor !== since || now.generation !== state.generation || now.copy !== state.copy)
          return true;
        await save();
        return more;
      });
    if (isSameScope && first.meId === state.meId) {
      return unlessOvertaken(first.more, async () => {
        await refillSeries(this.copy, first.records);
        await this.copy.receive(first, isOfShortSeries(this.copy));
        await this.copy.saveState(this.stateAfter(first));
      });
    }

    // Nothing shows until all that Today needs is here: half a snapshot would make a given dose look missed.
    let page = first;
    let records: StampedRecord[] = first.records;
    // A copy that was just uploaded may be the only other one, so it stays until all its history is back.
    const needsHistory = state.scope === null && state.copy !== null;
    while (!page.current || (needsHistory && page.more)) {
      const next = await this.transport.pull({ household: this.copy.householdId, since: page.cursor });
      records =
        next.scope === page.scope ? records.concat(next.records, fromTables(next.history)) : next.records;
      page = next;
    }
    const replacement = { ...this.stateAfter(page), scope: page.scope, closure: null };
    return unlessOvertaken(page.more, () => this.copy.replace(mergeVersions(records), replacement));
  }

  private stateAfter(page: Page): Partial<ReplicaState> {
    const now = this.copy.device.now();
    const { cursor, meId, access, lastStamp } = page;
    const syncedAt = page.current ? new Date(now).toISOString() : this.copy.state.syncedAt;
    return {
      cursor,
      meId,
      access,
      lastStamp,
      syncedAt,
      historyComplete: !page.more,
      clockOffsetMs: page.serverTime - now,
    };
  }

  private request() {
    return { household: this.copy.householdId, since: this.copy.state.cursor ?? undefined };
  }

  private async pull() {
    const since = this.copy.state.cursor;
    return this.takePage(await this.transport.pull(this.request()), since);
  }

  private async push() {
    const since = this.copy.state.cursor;
    const [operations = []] = pushBatches(this.copy.outbox.entries);
    const answer = await this.transport.push({ ...this.request(), operations });
    const { page } = answer;
    if (!page) throw new BackendError('unreachable');
    const more = await this.takePage(page, since);
    // The operations go only once their outcome is on disk. Until then, sending them again is harmless.
    if (this.copy.state.cursor !== page.cursor) return true;
    await this.listRefused(refusedOf(operations, answer));
    await this.exclusively(() => this.copy.settle(operations));
    return more || this.copy.outbox.entries.length > 0;
  }

  private async *shelves() {
    for (const shelf of await this.exclusively(() => this.copy.files.allShelves())) {
      yield await this.exclusively(() => this.copy.files.readShelf(shelf));
    }
  }

  private saveState(patch: Partial<ReplicaState>) {
    return this.exclusively(() => this.copy.saveState(patch));
  }

  private async upload() {
    const { householdId, state } = this.copy;
    const { open } = await this.transport.createHousehold({ householdId, personId: state.meId });
    if (!open) {
      let since: string | undefined;
      for await (const shelf of this.shelves()) {
        for (const records of uploadBatches(shelf)) {
          const { corrected, cursor } = await this.transport.upload(householdId, {
            records,
            since,
            done: false,
          });
          since = cursor;
          if (corrected) await this.saveState({ scope: null });
        }
      }
      await this.transport.upload(householdId, { records: [], since, done: true });
    }
    // Open before this device got to it, it was restored, or uploaded by the owner's other phone.
    await this.saveState({ owes: open && state.syncedAt !== null ? 'resend' : null });
    return true;
  }

  /** After a restore the server lacks recent edits, so each device sends what it has again and then merges. */
  private async resend() {
    const { householdId, state, device } = this.copy;
    // First, so that nobody whom the restore let back in receives what follows.
    const lastKnown = state.lastStamp ? { access: state.access, stamp: state.lastStamp } : undefined;
    const opening = { household: householdId, operations: [], resend: true, lastKnown };
    let since = (await this.transport.push(opening)).cursor;
    for await (const shelf of this.shelves()) {
      for (const operations of pushBatches(operationsToResend(shelf, state, device.newId))) {
        const answer = await this.transport.push({ household: householdId, since, operations, resend: true });
        since = answer.cursor;
        const refused = refusedOf(operations, answer).filter(({ stamp }) => isStampedBy(stamp, state.meId));
        // Named after its record, so that sending it once more does not list it twice.
        await this.listRefused(
          refused.map((each) => ({ ...each, id: `${each.stamp}.${each.changes[0]?.id}` })),
        );
      }
    }
    await this.saveState({ owes: null, cursor: since });
    return true;
  }

  private listRefused(operations: RefusedOperation[]) {
    return this.exclusively(async () => {
      for (const operation of operations) await this.copy.refused.add(operation);
    });
  }

  private async recoverFrom({ code }: BackendError): Promise<boolean> {
    const { state } = this.copy;
    const ownsACopy = state.copy !== null && membershipOf(state.access, state.meId)?.role === 'owner';
    if (code === 'server-restored') {
      await this.saveState({ owes: 'resend', cursor: null });
      return true;
    }
    if (
      (code === 'household-unknown' || code === 'upload-unfinished') &&
      ownsACopy &&
      state.owes !== 'upload'
    ) {
      await this.saveState({ owes: 'upload', cursor: null });
      return true;
    }
    // Others' changes still arrive while this device's own have to wait.
    if (code === 'household-full' && state.owes === null) await this.pull();
    if (CLEARS_THE_COPY.includes(code)) await this.exclusively(() => this.close(code as BackendCode));
    return false;
  }

  private async close(code: BackendCode) {
    const { index, outbox, state, householdId } = this.copy;
    const unsent = outbox.entries.flatMap((operation) => operation.changes);
    const named = [
      { type: 'household', id: householdId },
      ...unsent.map(({ values }) => ({ type: 'member', id: String(values.memberId) })),
      ...unsent.map(({ values }) => ({ type: 'routine', id: String(values.routineId) })),
    ].flatMap((key) => index.shown(key) ?? []);
    const namesById = Object.fromEntries(
      named.map(({ id, values }) => [id, String(values.name ?? values.title)]),
    );
    const access = { people: [], awayTerms: {} };
    await this.copy.replace([], {
      scope: null,
      cursor: null,
      owes: null,
      access,
      closure: state.closure ?? { code, namesById },
    });
  }
}
