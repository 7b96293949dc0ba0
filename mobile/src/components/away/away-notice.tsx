import { awayState, refreshHandoffHazards } from '@household-care/core/away';
import { isSitter } from '@household-care/core/plan';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useView } from '@/hooks/use-household';
import { useRunOrToast } from '@/hooks/use-run';
import { useNow } from '@/stores/clock';
import { datesText } from './plan-text';

/** Also keeps each handoff's hazards current, as Today stays mounted while its household is open. */
export function AwayNotice() {
  const { t } = useTranslation('away');
  const navigation = useNavigation();
  const view = useView();
  const now = useNow();
  const run = useRunOrToast();
  const sitting = isSitter(view);
  const plans = view.all('awayPlan');

  const members = view.all('member');
  const included = plans.map(({ memberIds }) => memberIds.join()).join();
  useEffect(() => {
    if (included && !sitting) void run(refreshHandoffHazards);
  }, [members, included, sitting, run]);

  return plans
    .filter((plan) => sitting || awayState(view, plan, now) === 'active')
    .map(({ id, sitterName, dates }) => (
      <Banner
        key={id}
        tone="brand"
        icon="airplane-outline"
        title={sitting ? t('bannerForSitter') : t('banner', { name: sitterName })}
        message={datesText(dates)}
        action={{ label: t('openHandoff'), onPress: () => navigation.navigate('Handoff', { planId: id }) }}
      />
    ));
}
