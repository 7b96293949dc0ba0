import type { StampedRecord } from '../sync';

export type AnyEntity = Readonly<{ id: string; deletedAt: string | null }>;

const orderOf = ({ id, stamp, values }: StampedRecord) =>
  `${values.at ?? values.effectiveAt ?? values.createdAt ?? ''}${stamp}${id}`;

/** Records in the order that screens show them. It is sorted again only when read after a change. */
export class RecordList<Slot extends { shown?: StampedRecord }> {
  readonly slots = new Set<Slot>();
  private sorted?: readonly AnyEntity[];
  private sortedLive?: readonly AnyEntity[];

  constructor(private readonly entityOf: (slot: Slot) => AnyEntity | null) {}

  add(slot: Slot) {
    this.slots.add(slot);
    this.sorted = this.sortedLive = undefined;
  }

  delete(slot: Slot) {
    this.slots.delete(slot);
    this.sorted = this.sortedLive = undefined;
  }

  get withDeleted() {
    return (this.sorted ??= [...this.slots]
      .map((slot) => ({ slot, order: slot.shown ? orderOf(slot.shown) : '' }))
      .sort((a, b) => (a.order < b.order ? -1 : 1))
      .flatMap(({ slot }) => this.entityOf(slot) ?? []));
  }

  get live() {
    return (this.sortedLive ??= this.withDeleted.filter((entity) => entity.deletedAt === null));
  }
}
