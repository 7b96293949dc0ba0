import { CareError, create, logActivity, type Change, type Command, type CommandContext } from '../model';
import { unacknowledgedPart } from './acknowledgments';
import { needsAcknowledgment, type HazardCard } from './cards';
import { NEWCOMER_ID } from './member-check';
import type { Resident } from './residents';

const describe = (residents: Resident[]) =>
  residents.map(({ id, identity }) => `${id}=${identity.speciesId}`).sort();

/**
 * Names exactly what a person saw when ticking a card's box. Another species, a higher level or a
 * kitten that arrives by sync while the sheet is open all make it a different tick.
 */
export const tickOf = ({ hazard, sources, affected }: HazardCard) =>
  [hazard.id, hazard.severity, hazard.evidence, ...describe(sources), '>', ...describe(affected)].join(' ');

/** The cards that keep Save disabled. */
export function untickedCards(cards: readonly HazardCard[], ticks: readonly string[]) {
  const ticked = new Set(ticks);
  return cards.filter((card) => needsAcknowledgment(card) && !ticked.has(tickOf(card)));
}

function requireTicks(cards: readonly HazardCard[], ticks: readonly string[]) {
  if (untickedCards(cards, ticks).length > 0) throw new CareError('hazardsUnacknowledged');
}

/** One acknowledgment for each confirmed pair, or a refusal if any box is not ticked. */
export function passGate(
  { view, now, newId }: CommandContext,
  cards: readonly HazardCard[],
  ticks: readonly string[],
  newcomerId = NEWCOMER_ID,
): Change[] {
  requireTicks(cards, ticks);
  const savedId = ({ id }: Resident) => (id === NEWCOMER_ID ? newcomerId : id);
  return cards.filter(needsAcknowledgment).flatMap(({ hazard, sources, affected }) =>
    sources.flatMap((source) =>
      affected.map((member) =>
        create('hazardAck', newId(), {
          hazardId: hazard.id,
          memberId: savedId(source),
          affectedMemberId: savedId(member),
          severity: hazard.severity,
          evidence: hazard.evidence,
          personId: view.meId,
          ackAt: now,
        }),
      ),
    ),
  );
}

const NAMES_IN_FEED = 3;

function namesForFeed(residents: Resident[]) {
  const names = residents.slice(0, NAMES_IN_FEED).map(({ name }) => name);
  return [...names, ...(residents.length > names.length ? ['…'] : [])].join(', ');
}

/** Keeps an operation within its limits. A shelter's cats and plants can make thousands of pairs. */
const PAIRS_AT_ONCE = 500;

function firstPairs(cards: readonly HazardCard[]) {
  let room = PAIRS_AT_ONCE;
  return cards.flatMap((card) => {
    if (room <= 0) return [];
    const sources = card.sources.slice(0, Math.ceil(room / card.affected.length));
    room -= sources.length * card.affected.length;
    return { ...card, sources };
  });
}

/**
 * For members already in the home. It covers only the pairs on the cards that the person was shown.
 * Run it until it changes nothing.
 */
export const acknowledgeHazards =
  (shown: readonly HazardCard[], ticks: readonly string[]): Command =>
  (context) => {
    requireTicks(shown, ticks);
    const open = firstPairs(shown.flatMap((card) => unacknowledgedPart(context.view, card) ?? []));
    return [
      ...passGate(context, open, open.map(tickOf)),
      ...open.map(({ sources, affected }) =>
        logActivity(context, 'hazards.acknowledged', {
          memberId: affected[0]?.id,
          params: { source: namesForFeed(sources), affected: namesForFeed(affected) },
        }),
      ),
    ];
  };
