import { isEqual } from 'es-toolkit';
import { recordDefinitions, type Access, type Entity, type HouseholdView, type RecordType } from '../model';
import { mergeRecords, stampChange, type Operation, type RecordKey, type StampedRecord } from '../sync';

type AnyEntity = Readonly<{ id: string; deletedAt: string | null }>;

interface Slot {
  confirmed?: StampedRecord;
  unsent?: { operationId: string; record: StampedRecord }[];
  /** `confirmed` with the unsent edits over it. */
  shown?: StampedRecord;
  /** Parsed on first use, and null if this version of the app cannot read it. */
  entity?: AnyEntity | null;
}

interface Group {
  slots: Set<Slot>;
  withDeleted?: readonly AnyEntity[];
  live?: readonly AnyEntity[];
}

const NONE: readonly never[] = [];

const groupKeysOf = ({ type, values: { memberId, routineId } }: StampedRecord) => [
  type,
  ...(memberId ? [`${type} member ${memberId}`] : NONE),
  ...(routineId ? [`${type} routine ${routineId}`] : NONE),
];

const orderOf = ({ id, stamp, values }: StampedRecord) =>
  `${values.at ?? values.effectiveAt ?? values.createdAt ?? ''}${stamp}${id}`;

/** The records in memory. A change touches only its own lists, and each list is rebuilt when next read. */
export class RecordIndex {
  private readonly slotsByType = new Map<string, Map<string, Slot>>();
  private readonly groups = new Map<string, Group>();
  private awayTerms: Access['awayTerms'] = {};
  /** Kept until a record or the access changes, so that an idle sync redraws nothing. */
  private currentView?: HouseholdView;

  confirmed = (key: RecordKey) => this.find(key)?.confirmed;
  shown = (key: RecordKey) => this.find(key)?.shown;

  confirmedOfType(type: string) {
    return [...(this.slotsByType.get(type)?.values() ?? NONE)].flatMap((slot) => slot.confirmed ?? NONE);
  }

  merge(records: readonly StampedRecord[], { olderThanMemory = false } = {}) {
    for (const record of records) {
      const slot = this.slotFor(record);
      const known = slot.confirmed;
      slot.confirmed = known && olderThanMemory ? mergeRecords(record, known) : mergeRecords(known, record);
      this.refresh(slot);
    }
  }

  addUnsent({ id: operationId, stamp, changes }: Operation) {
    for (const change of changes) {
      const slot = this.slotFor(change);
      (slot.unsent ??= []).push({ operationId, record: stampChange(change, stamp) });
      this.refresh(slot);
    }
  }

  dropUnsent({ id, changes }: Operation) {
    for (const change of changes) {
      const slot = this.slotFor(change);
      slot.unsent = slot.unsent?.filter(({ operationId }) => operationId !== id);
      this.refresh(slot);
    }
  }

  view(householdId: string, meId: string, access: Access): HouseholdView {
    if (this.currentView?.meId === meId && this.currentView.access === access) return this.currentView;
    if (!isEqual(access.awayTerms, this.awayTerms)) {
      this.awayTerms = access.awayTerms;
      for (const slot of this.slotsByType.get('awayPlan')?.values() ?? NONE)
        this.show(slot, slot.shown, undefined);
    }
    const live = <Type extends RecordType>(groupKey: string) =>
      this.live(groupKey) as readonly Entity<Type>[];
    this.currentView = {
      householdId,
      meId,
      access,
      get: <Type extends RecordType>(type: Type, id: string) =>
        (this.entityOf(this.find({ type, id })) ?? undefined) as Entity<Type> | undefined,
      all: (type) => live(type),
      allWithDeleted: <Type extends RecordType>(type: Type) =>
        this.withDeleted(type) as readonly Entity<Type>[],
      ofMember: (type, memberId) => live(`${type} member ${memberId}`),
      ofRoutine: (type, routineId) => live(`${type} routine ${routineId}`),
      unreadable: (type) =>
        [...(this.groups.get(type)?.slots ?? NONE)].flatMap((slot) =>
          slot.shown && !this.entityOf(slot) ? [slot.shown.values] : [],
        ),
    };
    return this.currentView;
  }

  private find({ type, id }: RecordKey) {
    return this.slotsByType.get(type)?.get(id);
  }

  private slotFor(key: RecordKey): Slot {
    const known = this.find(key);
    if (known) return known;
    const slot = {};
    const slots = this.slotsByType.get(key.type) ?? new Map<string, Slot>();
    this.slotsByType.set(key.type, slots.set(key.id, slot));
    return slot;
  }

  private refresh(slot: Slot) {
    const before = slot.shown;
    let shown = slot.confirmed;
    for (const { record } of slot.unsent ?? NONE) shown = mergeRecords(shown, record);
    const sameValues = before !== undefined && isEqual(before.values, shown?.values);
    if (sameValues && before.stamp === shown?.stamp) slot.shown = shown;
    else this.show(slot, shown, sameValues ? slot.entity : undefined);
  }

  private show(slot: Slot, shown: Slot['shown'], entity: Slot['entity']) {
    for (const key of slot.shown ? groupKeysOf(slot.shown) : NONE) this.changedGroup(key).slots.delete(slot);
    for (const key of shown ? groupKeysOf(shown) : NONE) this.changedGroup(key).slots.add(slot);
    slot.shown = shown;
    slot.entity = entity;
    this.currentView = undefined;
  }

  private changedGroup(key: string) {
    const group = this.groups.get(key) ?? { slots: new Set() };
    group.withDeleted = group.live = undefined;
    this.groups.set(key, group);
    return group;
  }

  private entityOf(slot: Slot | undefined) {
    if (!slot?.shown) return null;
    if (slot.entity !== undefined) return slot.entity;
    const { type, id, values } = slot.shown;
    const current = type === 'awayPlan' ? { ...values, ...this.awayTerms[id] } : values;
    const parsed = recordDefinitions[type as RecordType].schema.safeParse(current);
    return (slot.entity = parsed.success ? Object.assign(parsed.data, { id }) : null);
  }

  private withDeleted(groupKey: string) {
    const group = this.groups.get(groupKey);
    if (!group) return NONE;
    group.withDeleted ??= [...group.slots]
      .map((slot) => ({ slot, order: slot.shown ? orderOf(slot.shown) : '' }))
      .sort((a, b) => (a.order < b.order ? -1 : 1))
      .flatMap(({ slot }) => this.entityOf(slot) ?? NONE);
    return group.withDeleted;
  }

  private live(groupKey: string) {
    const group = this.groups.get(groupKey);
    if (!group) return NONE;
    return (group.live ??= this.withDeleted(groupKey).filter((entity) => entity.deletedAt === null));
  }
}
