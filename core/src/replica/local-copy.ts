import { difference, isEqual, partition, retry } from 'es-toolkit';
import { firstRecentMonth, keyOf, mergeVersions, type Operation, type StampedRecord } from '../sync';
import { VanishedKeyError, type KeyValueStore } from './key-value-store';
import { OperationFolder, type RefusedOperation } from './operation-folder';
import { RecordFiles, shelfMonth, shelfOf } from './record-files';
import { RecordIndex } from './record-index';
import { folderOf, readState, writeState, type ReplicaState } from './replica-state';

export interface DeviceServices {
  storage: KeyValueStore;
  now(): number;
  newId(): string;
}

/** More than this is not worth passing through the journal. */
const MAX_RECORDS_JOURNALLED = 50;

export const recordsFolder = (householdId: string, copy: string | null) =>
  `${folderOf(householdId)}records/${copy}/`;

/** One household's data on this device, kept the same on disk and in memory. Disk always goes first. */
export class LocalCopy {
  index = new RecordIndex();
  files: RecordFiles;
  readonly outbox: OperationFolder<Operation>;
  readonly refused: OperationFolder<RefusedOperation>;
  /** Tells this tab's files and stamps from another's. */
  readonly writerId: string;
  private readonly recentMonth: string;
  private readonly olderShelvesLoaded = new Set<string>();
  private shownUnsent: readonly Operation[] = [];

  constructor(
    readonly device: DeviceServices,
    readonly householdId: string,
    public state: ReplicaState,
  ) {
    this.writerId = device.newId();
    this.recentMonth = firstRecentMonth(device.now());
    this.files = this.filesOf(state.copy);
    this.outbox = new OperationFolder(device.storage, `${folderOf(householdId)}outbox/`);
    this.refused = new OperationFolder(device.storage, `${folderOf(householdId)}refused/`);
  }

  /** Reads what is on disk and not yet in memory: at start-up, or after another tab wrote. */
  load() {
    const attempt = async () => {
      const state = await readState(this.device.storage, this.householdId);
      const keys = await this.device.storage.keys();
      const files = state.copy === this.state.copy ? this.files : this.filesOf(state.copy);
      files.list(keys);
      await this.outbox.load(keys);
      await this.refused.load(keys);
      const records = await files.readNew(this.isLoaded);
      if (files !== this.files) this.switchTo(files);
      this.index.merge(records);
      this.adopt(state);
      this.showUnsent();
    };
    return retry(attempt, { retries: 5, shouldRetry: (error) => error instanceof VanishedKeyError });
  }

  async saveState(patch: Partial<ReplicaState>) {
    const state = { ...this.state, ...patch };
    await writeState(this.device.storage, this.householdId, state);
    this.adopt(state);
  }

  async queue(operation: Operation) {
    await this.outbox.add(operation);
    this.showUnsent();
  }

  async settle(operations: Operation[]) {
    await this.outbox.remove(operations);
    this.showUnsent();
  }

  /** Saves whole records, all or none. */
  async append(records: StampedRecord[]) {
    await this.files.append(records);
    this.index.merge(records);
  }

  /** Saves records from the server. Old `history` stays on disk until someone looks that far back. */
  async receive(received: StampedRecord[], history: StampedRecord[]) {
    const [known, unseen] = partition(history, (record) => this.index.confirmed(record) !== undefined);
    const changed = mergeVersions([...received, ...known]).filter(
      (record) => !isEqual(this.index.confirmed(record), record),
    );
    if (changed.length > MAX_RECORDS_JOURNALLED) {
      await this.files.checkpoint();
      await this.files.shelve(changed);
      this.index.merge(changed);
    } else if (changed.length > 0) {
      await this.append(changed);
    }
    await this.files.shelve(unseen, { superseded: true });
    this.index.merge(unseen.filter((record) => this.isLoaded(shelfOf(record))));
  }

  /** Swaps every record for these, and keeps the outbox. The old ones show until the new are on disk. */
  async replace(records: StampedRecord[], state: Partial<ReplicaState> & Pick<ReplicaState, 'copy'>) {
    const files = this.filesOf(state.copy);
    files.list(await this.device.storage.keys());
    await files.shelve(records);
    await this.saveState(state);
    this.switchTo(files);
    this.index.merge(records);
    this.showUnsent();
    await this.removeOtherCopies();
  }

  async removeOtherCopies() {
    const keys = await this.device.storage.keys();
    const all = `${folderOf(this.householdId)}records/`;
    const stale = keys.filter((key) => key.startsWith(all) && !key.startsWith(this.files.prefix));
    if (stale.length > 0) await this.device.storage.removeMany(stale);
  }

  /** Newest first. */
  unloadedShelves(types: readonly string[]) {
    const shelves = this.files
      .shelves()
      .filter((shelf) => !this.isLoaded(shelf) && types.some((type) => shelf.startsWith(`${type}.`)));
    return shelves.sort((a, b) => `${shelfMonth(b)}`.localeCompare(`${shelfMonth(a)}`));
  }

  async loadShelves(shelves: string[]) {
    const records = await this.files.readNew((shelf) => shelves.includes(shelf));
    this.index.merge(mergeVersions(records), { olderThanMemory: true });
    for (const shelf of shelves) this.olderShelvesLoaded.add(shelf);
  }

  /** The unsent edits by record, for reading alongside `files.everything()`. */
  unsentRecords() {
    const versions = this.outbox.entries.flatMap(({ stamp, changes }) =>
      changes.map((change) => ({ ...change, stamp })),
    );
    return new Map(mergeVersions(versions).map((record) => [keyOf(record), record]));
  }

  private isLoaded = (shelf: string) =>
    (shelfMonth(shelf) ?? this.recentMonth) >= this.recentMonth || this.olderShelvesLoaded.has(shelf);

  private filesOf(copy: string | null) {
    return new RecordFiles(this.device.storage, recordsFolder(this.householdId, copy), this.writerId);
  }

  private switchTo(files: RecordFiles) {
    this.files = files;
    this.index = new RecordIndex();
    this.shownUnsent = [];
  }

  private adopt(state: ReplicaState) {
    this.state = isEqual(state.access, this.state.access) ? { ...state, access: this.state.access } : state;
  }

  private showUnsent() {
    const { entries } = this.outbox;
    for (const operation of difference(this.shownUnsent, entries)) this.index.dropUnsent(operation);
    for (const operation of difference(entries, this.shownUnsent)) this.index.addUnsent(operation);
    this.shownUnsent = entries;
  }
}
