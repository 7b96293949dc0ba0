import { handoffMembers, medicatedAndLeftOut } from '@household-care/core/away';
import { isSitter } from '@household-care/core/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPicture } from '@/components/art';
import { contactLines, handoffAsText, memberLines, type HandoffLine } from '@/components/away/handoff-text';
import { EndPlanButton, SitterSection } from '@/components/away/plan-controls';
import { datesText } from '@/components/away/plan-text';
import { LogEntrySheet, type LogDraft } from '@/components/records/log-entry-sheet';
import { dial } from '@/components/safety/dial';
import {
  Banner,
  Button,
  Card,
  DetailHeader,
  EmptyState,
  IconButton,
  Row,
  Screen,
  Section,
  Text,
  toast,
} from '@/components/ui';
import { useView } from '@/hooks/use-household';
import { useFormat } from '@/i18n';
import { shareText } from '@/services/share-text';
import { useNow } from '@/stores/clock';
import type { ScreenProps } from '../navigation/route-types';

function Line({ line: { title, details, icon, tone, phone } }: { line: HandoffLine }) {
  const { t } = useTranslation('safety');
  const call = phone ? (
    <IconButton
      variant="wash"
      icon="call"
      label={t('vet.call', { name: title })}
      onPress={() => dial(phone)}
    />
  ) : undefined;
  return <Row {...{ title, icon, tone }} subtitle={details.join('\n')} action={call} />;
}

const rowsOf = (lines: HandoffLine[]) => lines.map((line, position) => <Line key={position} line={line} />);

export function HandoffScreen({ route, navigation }: ScreenProps<'Handoff'>) {
  const { t } = useTranslation(['away', 'routines']);
  const format = useFormat();
  const view = useView();
  const now = useNow();
  const [note, setNote] = useState<LogDraft>();
  const plan = view.get('awayPlan', route.params.planId);
  if (!plan || plan.deletedAt) {
    return (
      <Screen header={<DetailHeader />}>
        <EmptyState
          level={1}
          icon="help"
          title={t('routines:editor.goneTitle')}
          message={t('routines:editor.goneMessage')}
        />
      </Screen>
    );
  }

  const sitting = isSitter(view);
  const leftOut = medicatedAndLeftOut(view, plan.memberIds, now).map(({ name }) => name);
  const edit = !sitting && !plan.endedAt && (
    <IconButton
      icon="create-outline"
      label={t('edit')}
      onPress={() => navigation.navigate('AwayEditor', { planId: plan.id })}
    />
  );
  return (
    <Screen
      header={
        <DetailHeader
          title={t('handoffFor', { name: plan.sitterName })}
          subtitle={datesText(plan.dates)}
          actions={edit}
        />
      }
    >
      {leftOut.length > 0 && (
        <Banner
          tone="moderate"
          message={t('leftOut', { names: format.list(leftOut), count: leftOut.length })}
        />
      )}
      {!sitting && <SitterSection plan={plan} />}
      {plan.instructions ? (
        <Card>
          <Text variant="overline" color="brandInk" level={2}>
            {t('instructions')}
          </Text>
          <Text selectable>{plan.instructions}</Text>
        </Card>
      ) : null}
      {handoffMembers(view, plan, now).map((each) => {
        const { id: memberId, name } = each.member;
        const addNote = (
          <IconButton
            icon="create-outline"
            color="brandInk"
            label={t('addNote', { name })}
            onPress={() => setNote({ memberId, type: 'note' })}
          />
        );
        return (
          <Section key={memberId}>
            <Row
              leading={<MemberPicture member={each.member} size={48} />}
              title={name}
              action={addNote}
              onPress={() => navigation.navigate('MemberDetail', { memberId })}
            />
            {rowsOf(memberLines(view, each, now))}
          </Section>
        );
      })}
      <Section title={t('contacts')}>{rowsOf(contactLines(view, now))}</Section>
      <Button
        variant="outline"
        icon="share-outline"
        label={t('share')}
        onPress={() => void shareText(handoffAsText(view, plan, now)).catch(toast.error)}
      />
      {!sitting && <EndPlanButton plan={plan} />}
      {note && <LogEntrySheet draft={note} onClose={() => setNote(undefined)} />}
    </Screen>
  );
}
