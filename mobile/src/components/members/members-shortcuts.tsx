import { householdHazards, unacknowledgedHazards, uncheckedPairs } from '@household-care/core/hazards';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/components/join-details';
import { Row, Section } from '@/components/ui';
import { useFromView } from '@/hooks/use-household';

export function MembersShortcuts() {
  const { t } = useTranslation(['members', 'hazards']);
  const navigation = useNavigation();
  const hazards = useFromView(householdHazards);
  const open = useFromView(unacknowledgedHazards).length;
  const [worst] = hazards;
  // "No hazards found" alone would pass for a verdict on pairs that nobody has reviewed.
  const partlyUnchecked = useFromView((view) => !worst && uncheckedPairs(view).length > 0);
  const summary = [
    worst ? t('hazards:count.hazards', { count: hazards.length }) : t('hazards:overview.emptyTitle'),
    partlyUnchecked && t('list.partlyUnchecked'),
    open > 0 && t('list.toAcknowledge', { count: open }),
  ];

  return (
    <Section>
      <Row
        icon="search"
        title={t('hazards:checkPlant.title')}
        subtitle={t('list.checkPlantNote')}
        onPress={() => navigation.navigate('CheckPlant')}
      />
      <Row
        icon={worst ? 'warning' : 'list'}
        tone={worst?.hazard.severity ?? 'neutral'}
        title={t('hazards:overview.title')}
        subtitle={joinDetails(...summary)}
        onPress={() => navigation.navigate('HazardOverview')}
      />
    </Section>
  );
}
