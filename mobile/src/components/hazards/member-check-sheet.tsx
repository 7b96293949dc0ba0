import { needsAcknowledgment, type MemberCheck } from '@household-care/core/hazards';
import { useTranslation } from 'react-i18next';
import { IdentityNotes, PairNotes } from './check-notes';
import { HazardSheet, type GateActions } from './hazard-sheet';

interface MemberCheckSheetProps extends GateActions {
  check: MemberCheck;
  onMatch?: (speciesId: string) => void;
}

/** The gate for an add, a species change and a return from the archive. */
export function MemberCheckSheet({ check, onMatch, ...actions }: MemberCheckSheetProps) {
  const { t } = useTranslation('hazards');
  const confirmed = check.cards.filter(needsAcknowledgment).length;
  const warnings = check.cards.length - confirmed;
  const subtitle = [
    check.subject.name,
    confirmed > 0 && t('count.confirmed', { count: confirmed }),
    warnings > 0 && t('count.warnings', { count: warnings }),
  ];
  return (
    <HazardSheet
      cards={check.cards}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      before={<IdentityNotes check={check} onMatch={onMatch} />}
      after={<PairNotes check={check} />}
      {...actions}
    />
  );
}
