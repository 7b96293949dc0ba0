import { useTranslation } from 'react-i18next';
import { HubHeader, Screen } from '@/components/ui';

export function ListsScreen() {
  const { t } = useTranslation();
  return <Screen header={<HubHeader title={t('tabs.Lists')} />} />;
}
