import {
  accessEndsAt,
  awayState,
  deleteAwayPlan,
  endAwayPlan,
  isHeldByServer,
  sittersOf,
  type AwayPlan,
} from '@household-care/core/away';
import { activityFeed } from '@household-care/core/household';
import { timeZoneOf } from '@household-care/core/plan';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FeedRow } from '@/components/household/feed-row';
import { InviteSheet } from '@/components/household/invite-sheet';
import { Button, ConfirmDialog, PersonAvatar, Row, Section, toast } from '@/components/ui';
import { useRole, useSyncStatus, useView } from '@/hooks/use-household';
import { useHouseholdApi } from '@/hooks/use-household-api';
import { personName } from '@/hooks/use-person-name';
import { useRun } from '@/hooks/use-run';
import { useFormat } from '@/i18n';
import { useNow } from '@/stores/clock';

const ENTRIES_SHOWN = 5;

export function SitterSection({ plan }: { plan: AwayPlan }) {
  const { t } = useTranslation(['away', 'household']);
  const format = useFormat();
  const view = useView();
  const now = useNow();
  const isShared = useSyncStatus().state !== 'local';
  const canInvite = useRole() === 'owner' && isShared && awayState(view, plan, now) !== 'ended';
  const [inviting, setInviting] = useState(false);
  const sitters = sittersOf(view, plan.id);
  if (!canInvite && sitters.length === 0) return null;

  const entries = sitters.flatMap(({ personId }) => activityFeed(view, { personId }).slice(0, ENTRIES_SHOWN));
  return (
    <>
      <Section title={t('household:roles.sitter')}>
        {sitters.map(({ personId, lastSyncedAt }) => (
          <Row
            key={personId}
            leading={<PersonAvatar name={personName(view, personId)} />}
            title={personName(view, personId)}
            subtitle={
              lastSyncedAt
                ? t('lastSynced', { time: format.dateTimeAt(lastSyncedAt, timeZoneOf(view)) })
                : t('neverSynced')
            }
          />
        ))}
        {entries.map((entry) => (
          <View key={entry.id} className="px-4">
            <FeedRow view={view} entry={entry} time={format.ago(entry.at, now)} />
          </View>
        ))}
        {canInvite && (
          <Row
            icon="person-add-outline"
            title={t('household:invite.sitter')}
            onPress={() => setInviting(true)}
          />
        )}
      </Section>
      <InviteSheet awayPlanId={plan.id} open={inviting} onClose={() => setInviting(false)} />
    </>
  );
}

/** Ends a plan that is running or has had a sitter invited, and deletes any other. */
export function EndPlanButton({ plan }: { plan: AwayPlan }) {
  const { t } = useTranslation('away');
  const navigation = useNavigation();
  const view = useView();
  const isOwner = useRole() === 'owner';
  const run = useRun();
  const online = useHouseholdApi();
  const now = useNow();
  const [asking, setAsking] = useState(false);
  const held = isHeldByServer(view, plan.id);
  const action = held || awayState(view, plan, now) === 'active' ? 'endNow' : 'delete';

  const icon = action === 'delete' ? 'trash-outline' : 'stop-circle-outline';

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (held)
        await online((api) =>
          api.setAwayTerms(plan.id, { dates: plan.dates, memberIds: plan.memberIds, endedAt: now }),
        );
      else if (action === 'endNow') await run(endAwayPlan(plan.id));
      else await run(deleteAwayPlan(plan.id)).then(navigation.goBack);
    },
    onSettled: () => setAsking(false),
    onError: toast.error,
  });
  if (held && (!isOwner || plan.endedAt || now >= accessEndsAt(view, plan))) return null;
  return (
    <>
      <Button variant="danger-text" icon={icon} label={t(action)} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        open={asking}
        icon={icon}
        title={t(action)}
        message={held ? t('endWarning') : undefined}
        confirmLabel={t(action)}
        busy={isPending}
        onCancel={() => setAsking(false)}
        onConfirm={() => mutate()}
      />
    </>
  );
}
