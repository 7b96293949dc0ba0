import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, Screen } from '@/components/ui';

/** For an address that leads nowhere: a deleted member, an unknown species or an editor opened by a sitter. */
export function UnavailableScreen({ reason }: { reason: 'member' | 'species' | 'sitter' }) {
  const { t } = useTranslation('members');
  return (
    <Screen header={<DetailHeader />}>
      <EmptyState
        level={1}
        icon={reason === 'sitter' ? 'lock-closed-outline' : 'help'}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
      />
    </Screen>
  );
}
