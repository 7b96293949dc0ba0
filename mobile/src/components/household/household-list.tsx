import { membershipOf } from '@household-care/core/model';
import type { Replica } from '@household-care/core/replica';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Section, toast } from '@/components/ui';
import { useSnapshotOf } from '@/hooks/use-household';
import { openHousehold } from '@/services/navigation';
import { useHouseholds } from '@/stores/households';

export const householdNameOf = ({ householdId, snapshot: { view, status } }: Replica) =>
  view?.get('household', householdId)?.name ?? status.closure?.namesById[householdId];

function HouseholdRow({ replica, onChosen }: { replica: Replica; onChosen?: () => void }) {
  const { t } = useTranslation('household');
  const { view } = useSnapshotOf(replica);
  const isActive = useHouseholds(({ active }) => active === replica);
  const role = view && membershipOf(view.access, view.meId)?.role;
  const choose = () => {
    onChosen?.();
    openHousehold(replica.householdId).catch(toast.error);
  };
  return (
    <Row
      icon="home-outline"
      title={householdNameOf(replica) ?? t('switcher.notLoaded')}
      subtitle={role ? t(`roles.${role}`) : undefined}
      trailing={isActive && <Badge tone="brand" icon="checkmark" label={t('switcher.current')} />}
      onPress={isActive ? undefined : choose}
    />
  );
}

export function HouseholdList({
  title,
  replicas,
  onChosen,
}: {
  title?: string;
  replicas: Replica[];
  onChosen?: () => void;
}) {
  return (
    <Section title={title}>
      {replicas.map((replica) => (
        <HouseholdRow key={replica.householdId} replica={replica} onChosen={onChosen} />
      ))}
    </Section>
  );
}
