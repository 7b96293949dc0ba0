import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmDialog, EmptyState, Section, Skeleton, toast } from '@/components/ui';
import { useDeleteSubmission, useSubmissions } from '@/hooks/use-feedback';
import type { Session } from '@/stores/sessions';
import { SubmissionRow } from './submission-row';

export function SubmissionList({ session }: { session: Session }) {
  const { t } = useTranslation(['identify', 'common']);
  const { data: submissions, isPending, isError, refetch } = useSubmissions(session);
  const deletion = useDeleteSubmission(session);
  const [chosenId, setChosenId] = useState<string>();

  const report = (gone: boolean) =>
    gone
      ? toast(t('submissions.deleted'))
      : toast(t('submissions.deleteLater'), { tone: 'moderate', message: t('submissions.deleteLaterHelp') });

  return (
    <>
      {isPending && <Skeleton className="h-16 rounded-card" />}
      {isError && (
        <Banner
          alert
          tone="moderate"
          message={t('submissions.loadFailed')}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      )}
      {submissions?.length === 0 && (
        <EmptyState icon="leaf-outline" title={t('submissions.empty')} message={t('submissions.emptyHelp')} />
      )}
      {submissions?.length ? (
        <Section>
          {submissions.map((submission) => (
            <SubmissionRow
              key={submission.cloudRecordId}
              session={session}
              submission={submission}
              onDelete={() => setChosenId(submission.cloudRecordId)}
            />
          ))}
        </Section>
      ) : null}
      {chosenId !== undefined && (
        <ConfirmDialog
          open
          destructive
          title={t('submissions.confirmTitle')}
          message={t('submissions.confirmText')}
          confirmLabel={t('common:actions.delete')}
          busy={deletion.isPending}
          onConfirm={() =>
            deletion.mutate(chosenId, { onSuccess: report, onSettled: () => setChosenId(undefined) })
          }
          onCancel={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}
