import { needsAcknowledgment, tickOf, type HazardCard as Card } from '@household-care/core/hazards';
import { memo, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/ui';
import { HazardCard } from './hazard-card';
import { useNames } from './use-names';

interface GateCardProps {
  card: Card;
  folded: boolean;
  ticked: boolean;
  setTicks: Dispatch<SetStateAction<string[]>>;
}

/** A hazard with the box that it may need ticked. A tick redraws no other card. */
export const GateCard = memo(function GateCard({ card, folded, ticked, setTicks }: GateCardProps) {
  const { t } = useTranslation('hazards');
  const names = useNames();
  const tick = tickOf(card);
  return (
    <HazardCard card={card} folded={folded}>
      {needsAcknowledgment(card) && (
        <Checkbox
          card
          label={t('sheet.acknowledge', {
            source: names(card.sources, 2),
            affected: names(card.affected, 4),
            count: card.sources.length,
          })}
          value={ticked}
          onChange={(on) =>
            setTicks((before) => (on ? [...before, tick] : before.filter((other) => other !== tick)))
          }
        />
      )}
    </HazardCard>
  );
});
