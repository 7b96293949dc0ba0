import { checkPair, compareHazards, type Hazard, type PairCheck } from '../catalog';
import type { Resident, SpeciesGroup } from './residents';

/** One hazard, with everyone it comes from and everyone it may harm. */
export interface HazardCard {
  hazard: Hazard;
  sources: Resident[];
  affected: Resident[];
}

/** Gathers the hazards found between species into one card each. */
export class CardCollector {
  private readonly byHazard = new Map<string, HazardCard>();

  /** One direction. The card of a hazard takes its sources once, since a hazard has one source species. */
  add(source: SpeciesGroup, affected: SpeciesGroup): PairCheck {
    const check = checkPair(source.speciesId ?? '', affected.speciesId ?? '');
    for (const hazard of check.hazards) {
      const exposed = hazard.plantLocation
        ? affected.residents.filter(({ location }) => location === hazard.plantLocation)
        : affected.residents;
      if (exposed.length === 0) continue;
      const card = this.byHazard.get(hazard.id);
      if (card) card.affected.push(...exposed);
      else this.byHazard.set(hazard.id, { hazard, sources: source.residents, affected: [...exposed] });
    }
    return check;
  }

  get cards() {
    return [...this.byHazard.values()];
  }
}

export const worstFirst = (cards: HazardCard[]) => cards.sort((a, b) => compareHazards(a.hazard, b.hazard));

export const needsAcknowledgment = ({ hazard }: HazardCard) => hazard.evidence === 'confirmed';
