import { fromTables, mergeVersions, type Page } from '../sync';
import { saveState, type Exchange } from './exchange';
import type { LocalCopy } from './local-copy';
import type { ReplicaState } from './replica-state';
import { isOfShortSeries, refillSeries } from './series-refill';

function stateAfter({ device, state }: LocalCopy, page: Page): Partial<ReplicaState> {
  const now = device.now();
  const { cursor, meId, access, lastStamp } = page;
  return {
    cursor,
    meId,
    access,
    lastStamp,
    syncedAt: page.current ? new Date(now).toISOString() : state.syncedAt,
    historyComplete: !page.more,
    clockOffsetMs: page.serverTime - now,
  };
}

/** Nothing shows until all that Today needs is here: half a snapshot would make a given dose look missed. */
async function pullRestOfSnapshot({ copy, transport }: Exchange, first: Page) {
  // A copy that was just uploaded may be the only other one, so it stays until all its history is back.
  const needsHistory = copy.state.scope === null && copy.state.copy !== null;
  let page = first;
  let { records } = first;
  while (!page.current || (needsHistory && page.more)) {
    const next = await transport.pull({ household: copy.householdId, since: page.cursor });
    records =
      next.scope === page.scope ? records.concat(next.records, fromTables(next.history)) : next.records;
    page = next;
  }
  return { records, last: page };
}

/** Takes a page that was asked for with `since`. Returns whether more is waiting. */
export async function takePage(exchange: Exchange, page: Page, since: string | null): Promise<boolean> {
  const { copy, exclusively } = exchange;
  const { state } = copy;
  if (state.cursor !== since) return true;
  const unlessOvertaken = (more: boolean, save: () => Promise<void>) =>
    exclusively(async () => {
      const now = copy.state;
      if (now.cursor !== since || now.generation !== state.generation || now.copy !== state.copy) return true;
      await save();
      return more;
    });

  if (page.scope === state.scope && page.meId === state.meId) {
    return unlessOvertaken(page.more, async () => {
      await refillSeries(copy, page.records);
      await copy.receive(page, isOfShortSeries(copy));
      await copy.saveState(stateAfter(copy, page));
    });
  }

  // The copy is to be replaced. The server starts a snapshot only for no cursor, or one of another scope.
  if (since !== null && (state.scope === null || state.scope === page.scope)) {
    await saveState(exchange, { cursor: null });
    return true;
  }
  const { records, last } = await pullRestOfSnapshot(exchange, page);
  const replacement = { ...stateAfter(copy, last), scope: last.scope, closure: null };
  return unlessOvertaken(last.more, () => copy.replace(mergeVersions(records), replacement));
}
