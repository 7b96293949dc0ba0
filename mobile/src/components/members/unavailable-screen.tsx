import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, Screen } from '@/components/ui';

/** For an address that leads nowhere: something deleted, an unknown species or an editor that is not for this role. */
export function UnavailableScreen({
  reason,
}: {
  reason: 'member' | 'record' | 'species' | 'sitter' | 'owner';
}) {
  const { t } = useTranslation('members');
  return (
    <Screen header={<DetailHeader />}>
      <EmptyState
        level={1}
        icon={reason === 'sitter' || reason === 'owner' ? 'lock-closed-outline' : 'help'}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
      />
    </Screen>
  );
}
