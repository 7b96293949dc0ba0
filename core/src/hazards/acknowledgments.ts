import { groupBy } from 'es-toolkit';
import { hasRisen } from '../catalog';
import type { Entity, HouseholdView } from '../model';
import { needsAcknowledgment, type HazardCard } from './cards';
import { householdHazards } from './household-check';

type HazardAck = Entity<'hazardAck'>;

const indexes = new WeakMap<object, Record<string, HazardAck[]>>();

function acksOfHazard(view: HouseholdView, hazardId: string) {
  const acks = view.all('hazardAck');
  const index = indexes.get(acks) ?? groupBy(acks, (ack) => ack.hazardId);
  indexes.set(acks, index);
  return index[hazardId] ?? [];
}

/**
 * The acknowledgments that hold for a card, by source and then by affected member. The latest counts,
 * and one lapses when either level has risen since it was given.
 */
function acksByPair(view: HouseholdView, { hazard, sources, affected }: HazardCard) {
  const bySource = new Map(sources.map(({ id }) => [id, new Map<string, HazardAck>()]));
  const affectedIds = new Set(affected.map(({ id }) => id));
  for (const ack of acksOfHazard(view, hazard.id)) {
    const ofSource = bySource.get(ack.memberId);
    if (!ofSource || !affectedIds.has(ack.affectedMemberId) || hasRisen(ack, hazard)) continue;
    if (ack.ackAt >= (ofSource.get(ack.affectedMemberId)?.ackAt ?? ''))
      ofSource.set(ack.affectedMemberId, ack);
  }
  return bySource;
}

export const acknowledgmentsOf = (view: HouseholdView, card: HazardCard): HazardAck[] =>
  [...acksByPair(view, card).values()].flatMap((ofSource) => [...ofSource.values()]);

/** The card cut down to the members that still lack an acknowledgment. Null if none does. */
export function unacknowledgedPart(view: HouseholdView, card: HazardCard): HazardCard | null {
  if (!needsAcknowledgment(card)) return null;
  const acks = acksByPair(view, card);
  const isOpen = (sourceId: string, affectedId: string) =>
    sourceId !== affectedId && !acks.get(sourceId)?.has(affectedId);
  const sources = card.sources.filter((source) => card.affected.some(({ id }) => isOpen(source.id, id)));
  const affected = card.affected.filter((member) => sources.some(({ id }) => isOpen(id, member.id)));
  return sources.length > 0 ? { hazard: card.hazard, sources, affected } : null;
}

const known = new WeakMap<object, { acks: object; open: HazardCard[] }>();

/**
 * Confirmed hazards that came about with no gate: two offline adds, an import or a newer catalogue.
 * The list keeps its identity until a member, a pot or an acknowledgment changes.
 */
export function unacknowledgedHazards(view: HouseholdView): readonly HazardCard[] {
  const cards = householdHazards(view);
  const acks = view.all('hazardAck');
  const last = known.get(cards);
  if (last?.acks === acks) return last.open;
  const open = cards.flatMap((card) => unacknowledgedPart(view, card) ?? []);
  known.set(cards, { acks, open });
  return open;
}
