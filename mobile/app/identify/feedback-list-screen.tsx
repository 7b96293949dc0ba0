import { useTranslation } from 'react-i18next';
import { SignInFirst } from '@/components/identify/sign-in-first';
import { SubmissionList } from '@/components/identify/submission-list';
import { DetailHeader, Screen } from '@/components/ui';
import { useSession } from '@/hooks/use-household';

export function FeedbackListScreen() {
  const { t } = useTranslation('identify');
  const session = useSession();
  if (!session) return <SignInFirst title={t('submissions.title')} message={t('submissions.signedOut')} />;
  return (
    <Screen header={<DetailHeader title={t('submissions.title')} />}>
      <SubmissionList session={session} />
    </Screen>
  );
}
