import { groupBy } from 'es-toolkit';
import {
  inBatches,
  isStampedBy,
  jsonSize,
  LIMITS,
  stampOfField,
  type Operation,
  type StampedRecord,
} from '../sync';

export const pushBatches = (operations: readonly Operation[]) =>
  inBatches(operations, jsonSize, { maxSize: LIMITS.pushSize, maxCount: LIMITS.operationsPerPush });

export const uploadBatches = (records: readonly StampedRecord[]) =>
  inBatches(records, jsonSize, { maxSize: LIMITS.pushSize, maxCount: LIMITS.recordsPerPage });

/** What this person wrote and nobody has since overwritten, as operations under their original stamps. */
export function ownOperations(
  records: readonly StampedRecord[],
  personId: string,
  newId: () => string,
): Operation[] {
  return records.flatMap((record) => {
    const { type, id } = record;
    const fieldsByStamp = groupBy(Object.entries(record.values), ([field]) => stampOfField(record, field));
    return Object.entries(fieldsByStamp)
      .filter(([stamp]) => isStampedBy(stamp, personId))
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([stamp, fields]) => ({
        id: newId(),
        stamp,
        changes: [{ type, id, values: Object.fromEntries(fields) }],
      }));
  });
}
