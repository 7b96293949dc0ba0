import { chunk } from 'es-toolkit';
import { fromTable, fromTables, LIMITS, toTables, type RecordTable, type StampedRecord } from '../sync';

/** A file is a JSON list of tables. Format 1 listed the records one by one. */
export type FileEntry = RecordTable | StampedRecord;

export const recordsIn = (entry: FileEntry) => ('values' in entry ? [entry] : fromTable(entry));

export function textsWithinFileSize(tables: RecordTable[]): string[] {
  if (tables.length === 0) return [];
  const text = JSON.stringify(tables);
  if (text.length <= LIMITS.fileSize) return [text];
  const records = fromTables(tables);
  if (records.length === 1) return [text];
  const parts = Math.ceil(text.length / LIMITS.fileSize);
  return chunk(records, Math.ceil(records.length / parts))
    .map(toTables)
    .flatMap(textsWithinFileSize);
}
