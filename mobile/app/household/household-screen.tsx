import { useTranslation } from 'react-i18next';
import { HubHeader, Screen } from '@/components/ui';

export function HouseholdScreen() {
  const { t } = useTranslation();
  return <Screen header={<HubHeader title={t('tabs.Household')} />} />;
}
