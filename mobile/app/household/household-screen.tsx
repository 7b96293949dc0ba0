import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncRow } from '@/components/account/sync-row';
import { PeopleSection } from '@/components/household/people-section';
import { RecentActivity } from '@/components/household/recent-activity';
import { SwitcherSheet } from '@/components/household/switcher-sheet';
import { HubHeader, IconButton, Row, Screen, Section } from '@/components/ui';
import { useHousehold } from '@/hooks/use-household';

export function HouseholdScreen() {
  const { t } = useTranslation(['household', 'common']);
  const navigation = useNavigation();
  const { name } = useHousehold();
  const [switching, setSwitching] = useState(false);
  const actions = (
    <>
      <IconButton icon="swap-horizontal" label={t('switcher.open')} onPress={() => setSwitching(true)} />
      <IconButton
        icon="settings-outline"
        label={t('links.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen header={<HubHeader title={name} subtitle={t('common:tabs.Household')} actions={actions} />}>
      <Section>
        <SyncRow onPress={() => navigation.navigate('Account')} />
      </Section>
      <PeopleSection />
      <Section>
        <Row
          icon="airplane-outline"
          title={t('links.away')}
          subtitle={t('links.awayHelp')}
          onPress={() => navigation.navigate('AwayPlans')}
        />
        <Row
          icon="warning-outline"
          title={t('links.hazards')}
          subtitle={t('links.hazardsHelp')}
          onPress={() => navigation.navigate('HazardOverview')}
        />
        <Row
          icon="medkit-outline"
          title={t('links.safety')}
          subtitle={t('links.safetyHelp')}
          onPress={() => navigation.navigate('Safety')}
        />
      </Section>
      <RecentActivity />
      <SwitcherSheet open={switching} onClose={() => setSwitching(false)} />
    </Screen>
  );
}
