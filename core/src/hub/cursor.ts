import { BackendError } from '../sync/backend-error';
import { markReceiptId } from './household-edit';
import type { HouseholdHead, HouseholdReader } from './hub-store';

/** Where a device stands. It holds counters, never times, so a late upload reaches everyone. */
export interface Cursor {
  mark: string;
  scope: string;
  /** Changes up to here have been sent, apart from the old history that the snapshot skipped. */
  after: number;
  snapshotSeq: number;
  recentMonth: string;
  /** Old history below this is still to be sent; 0 when none is. */
  historyBefore: number;
}

const CURSOR = /^(\w+)~([\w-]*)~(\d{1,15})~(\d{1,15})~([\d-]*)~(\d{1,15})$/;

export const writeCursor = ({ mark, scope, after, snapshotSeq, recentMonth, historyBefore }: Cursor) =>
  [mark, scope, after, snapshotSeq, recentMonth, historyBefore].join('~');

/** Matches no scope, so the next pull starts a snapshot, but still detects a restore. */
export const markOnlyCursor = (mark: string) =>
  writeCursor({ mark, scope: '', after: 0, snapshotSeq: 0, recentMonth: '', historyBefore: 0 });

export async function readCursor(household: HouseholdReader, head: HouseholdHead, since: string | undefined) {
  if (!since) return undefined;
  const [, mark, scope = '', after, snapshotSeq, recentMonth = '', historyBefore] = CURSOR.exec(since) ?? [];
  if (!mark) throw new BackendError('invalid');
  if (mark !== head.mark && (await household.receipts([markReceiptId(mark)])).length === 0) {
    throw new BackendError('server-restored');
  }
  return {
    mark,
    scope,
    after: Number(after),
    snapshotSeq: Number(snapshotSeq),
    recentMonth,
    historyBefore: Number(historyBefore),
  } satisfies Cursor;
}
