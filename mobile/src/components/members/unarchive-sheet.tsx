import { checkSavedMember, unarchiveMember } from '@household-care/core/members';
import type { Entity } from '@household-care/core/model';
import { useTranslation } from 'react-i18next';
import { MemberCheckSheet } from '@/components/hazards/member-check-sheet';
import { toast } from '@/components/ui';
import { useView } from '@/hooks/use-household';
import { useRun } from '@/hooks/use-run';

export function UnarchiveSheet({ member, onClose }: { member: Entity<'member'>; onClose: () => void }) {
  const { t } = useTranslation('members');
  const run = useRun();
  const check = checkSavedMember(useView(), member);

  const save = async (ticks: string[]) => {
    await run(unarchiveMember(member.id, ticks));
    onClose();
    toast(t('archive.restored', { name: member.name }));
  };
  return <MemberCheckSheet check={check} onSave={save} onClose={onClose} />;
}
