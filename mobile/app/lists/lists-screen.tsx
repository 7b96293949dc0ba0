import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroceryList } from '@/components/lists/grocery-list';
import { SupplyList } from '@/components/lists/supply-list';
import { EmptyState, HubHeader, Pager, Screen } from '@/components/ui';
import { useRole } from '@/hooks/use-household';

export function ListsScreen() {
  const { t } = useTranslation(['lists', 'common']);
  const [tab, setTab] = useState<'groceries' | 'supplies'>('groceries');
  const isSitter = useRole() === 'sitter';
  return (
    <Screen header={<HubHeader title={t('common:tabs.Lists')} />} scroll={isSitter}>
      {isSitter ? (
        <EmptyState icon="lock-closed-outline" title={t('notForSitters')} message={t('notForSittersHelp')} />
      ) : (
        <Pager
          value={tab}
          onChange={setTab}
          tabs={[
            { key: 'groceries', label: t('groceries.title'), content: <GroceryList /> },
            { key: 'supplies', label: t('supplies.title'), content: <SupplyList /> },
          ]}
        />
      )}
    </Screen>
  );
}
