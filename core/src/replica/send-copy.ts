import { isStampedBy } from '../sync';
import { listRefused, refusedOf, saveState, type Exchange } from './exchange';
import { operationsToResend, pushBatches, uploadBatches } from './send-records';

async function* shelves({ copy, exclusively }: Exchange) {
  for (const shelf of await exclusively(() => copy.files.allShelves())) {
    yield await exclusively(() => copy.files.readShelf(shelf));
  }
}

/** Puts a household on a server that does not have it. */
export async function upload(exchange: Exchange) {
  const { transport } = exchange;
  const { householdId, state } = exchange.copy;
  const { open } = await transport.createHousehold({ householdId, personId: state.meId });
  if (!open) {
    let since: string | undefined;
    for await (const shelf of shelves(exchange)) {
      for (const records of uploadBatches(shelf)) {
        const { corrected, cursor } = await transport.upload(householdId, { records, since, done: false });
        since = cursor;
        if (corrected) await saveState(exchange, { scope: null });
      }
    }
    await transport.upload(householdId, { records: [], since, done: true });
  }
  // Open before this device got to it, it was restored, or uploaded by the owner's other phone.
  await saveState(exchange, { owes: open && state.syncedAt !== null ? 'resend' : null });
}

/** After a restore the server lacks recent edits, so each device sends what it has again and then merges. */
export async function resend(exchange: Exchange) {
  const { transport } = exchange;
  const { householdId: household, state, device } = exchange.copy;
  // First, so that nobody whom the restore let back in receives what follows.
  const lastKnown = state.lastStamp ? { access: state.access, stamp: state.lastStamp } : undefined;
  let since = (await transport.push({ household, operations: [], resend: true, lastKnown })).cursor;
  for await (const shelf of shelves(exchange)) {
    for (const operations of pushBatches(operationsToResend(shelf, state, device.newId))) {
      const answer = await transport.push({ household, since, operations, resend: true });
      since = answer.cursor;
      const refused = refusedOf(operations, answer)
        .filter(({ stamp }) => isStampedBy(stamp, state.meId))
        // Named after its record, so that sending it once more does not list it twice.
        .map((each) => ({ ...each, id: `${each.stamp}.${each.changes[0]?.id}` }));
      await listRefused(exchange, refused);
    }
  }
  await saveState(exchange, { owes: null, cursor: since });
}
