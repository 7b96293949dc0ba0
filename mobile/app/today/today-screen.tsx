import { useTranslation } from 'react-i18next';
import { HubHeader, Screen } from '@/components/ui';

export function TodayScreen() {
  const { t } = useTranslation();
  return <Screen header={<HubHeader title={t('tabs.Today')} />} />;
}
