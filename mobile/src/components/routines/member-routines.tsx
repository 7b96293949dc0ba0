import type { RoutineSuggestion } from '@household-care/core/catalog';
import { addSuggestedRoutines, isSitter } from '@household-care/core/plan';
import { listRoutines, openSuggestions, type ListedRoutine } from '@household-care/core/routines';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, Row, Section, Sheet, Text } from '@/components/ui';
import { useHomeDate } from '@/hooks/use-home-date';
import { useView } from '@/hooks/use-household';
import { usePersonName } from '@/hooks/use-person-name';
import { useRunOrToast } from '@/hooks/use-run';
import { currentLanguage } from '@/i18n';
import { languages } from '@/stores/preferences';
import { describeDates, describeRota, describeSchedule } from './describe-schedule';
import { routineIcons } from './routine-icons';
import { SuggestedRoutines } from './suggested-routines';

export function MemberRoutines({ memberId }: { memberId: string }) {
  const { t } = useTranslation('routines');
  const navigation = useNavigation();
  const view = useView();
  const today = useHomeDate();
  const [suggesting, setSuggesting] = useState(false);
  const member = view.get('member', memberId);
  const routines = listRoutines(view, memberId, today);
  const canEdit = !isSitter(view);
  const suggestions =
    member && canEdit && !member.archived
      ? openSuggestions(view, member, today, [currentLanguage(), ...languages])
      : [];
  const openEditor = (routineId?: string) => navigation.navigate('RoutineEditor', { memberId, routineId });

  return (
    <>
      {routines.length === 0 ? (
        <EmptyState icon="repeat" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      ) : (
        <Section>
          {routines.map((listed) => (
            <RoutineRow
              key={listed.routine.id}
              {...listed}
              onPress={canEdit ? () => openEditor(listed.routine.id) : undefined}
            />
          ))}
        </Section>
      )}
      {suggestions.length > 0 && (
        <Section>
          <Row
            icon="bulb-outline"
            tone="mild"
            title={t('suggestions.count', { count: suggestions.length })}
            subtitle={suggestions.map(({ title }) => title).join(', ')}
            onPress={() => setSuggesting(true)}
          />
        </Section>
      )}
      {canEdit && <Button variant="outline" icon="add" label={t('list.add')} onPress={() => openEditor()} />}
      {suggesting && (
        <SuggestionsSheet
          memberId={memberId}
          suggestions={suggestions}
          onClose={() => setSuggesting(false)}
        />
      )}
    </>
  );
}

export function RoutineRow({ routine, schedule, state, onPress }: ListedRoutine & { onPress?: () => void }) {
  const { t } = useTranslation('routines');
  const nameOf = usePersonName();
  const today = useHomeDate();
  const details = schedule
    ? [
        schedule.rota.length > 0 && describeRota(schedule.rota.map(nameOf)),
        describeDates(schedule.dates, today),
      ]
    : [];
  return (
    <Row
      icon={routineIcons[routine.type]}
      tone={state === 'running' ? undefined : 'neutral'}
      title={routine.title}
      subtitle={
        schedule
          ? describeSchedule(schedule.repeat, schedule.dates.start, [schedule.timeOfDay])
          : t('rule.unreadable')
      }
      trailing={
        state !== 'running' && <Badge label={t(state === 'paused' ? 'editor.paused' : 'list.ended')} />
      }
      onPress={onPress}
    >
      <QuietLines lines={[details.filter(Boolean).join(' · '), routine.notes]} />
    </Row>
  );
}

export function QuietLines({ lines }: { lines: string[] }) {
  return lines.filter(Boolean).map((line, index) => (
    <Text key={index} variant="small" color="inkHint">
      {line}
    </Text>
  ));
}

interface SuggestionsSheetProps {
  memberId: string;
  suggestions: RoutineSuggestion[];
  onClose: () => void;
}

function SuggestionsSheet({ memberId, suggestions, onClose }: SuggestionsSheetProps) {
  const { t } = useTranslation('routines');
  const run = useRunOrToast();
  const [ticked, setTicked] = useState<RoutineSuggestion[]>([]);
  const [busy, setBusy] = useState(false);

  async function add() {
    setBusy(true);
    if (await run(addSuggestedRoutines(memberId, ticked))) onClose();
    else setBusy(false);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={ticked.length > 0}
      title={t('suggestions.title')}
      footer={
        <Button
          label={t('suggestions.add')}
          disabled={ticked.length === 0}
          busy={busy}
          onPress={() => void add()}
        />
      }
    >
      <SuggestedRoutines suggestions={suggestions} value={ticked} onChange={setTicked} />
    </Sheet>
  );
}
