import { useTranslation } from 'react-i18next';
import { HubHeader, Screen } from '@/components/ui';

export function MembersScreen() {
  const { t } = useTranslation();
  return <Screen header={<HubHeader title={t('tabs.Members')} />} />;
}
