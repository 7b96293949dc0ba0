import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

/** A sitter's own check cannot see the lily that was left out of the plan. The handoff names it. */
export function SitterHazardsNotice() {
  const { t } = useTranslation(['away', 'hazards']);
  const navigation = useNavigation();
  return (
    <Banner
      tone="moderate"
      message={`${t('hazards:profile.sitter')} ${t('otherHazards')}`}
      action={{ label: t('openHandoff'), onPress: () => navigation.navigate('AwayPlans') }}
    />
  );
}
