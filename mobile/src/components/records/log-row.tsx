import type { HouseholdView } from '@household-care/core/model';
import { doerOf, isSitter, timeZoneOf } from '@household-care/core/plan';
import type { LogLine } from '@household-care/core/records';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/components/ui';
import { personName } from '@/hooks/use-person-name';
import { useFormat } from '@/i18n';
import type { LogDraft } from './log-entry-sheet';
import { LOG_ICONS, weightText } from './log-text';

interface LogRowProps {
  view: HouseholdView;
  line: LogLine;
  flush?: boolean;
  onEdit: (draft: LogDraft) => void;
}

export function LogRow({ view, line: { kind, record }, flush, onEdit }: LogRowProps) {
  const { t } = useTranslation(['records', 'household']);
  const format = useFormat();
  const by = personName(view, kind === 'log' ? record.personId : doerOf(record));
  const subtitle = `${format.dateTimeAt(record.at, timeZoneOf(view))} · ${by}`;
  const words = kind === 'log' ? record.text : record.note;
  const body = words ? <Text>{words}</Text> : null;

  if (kind === 'attempt') {
    const done = record.outcome === 'done';
    const what = t(`household:feed.attempt.${record.outcome}`, {
      title: view.get('routine', record.routineId)?.title ?? '',
    });
    return (
      <Row
        {...{ flush, subtitle }}
        icon={done ? 'checkmark' : 'remove'}
        tone={done ? 'done' : 'neutral'}
        title={[what, record.dose].filter(Boolean).join(' · ')}
      >
        {body}
      </Row>
    );
  }
  const { memberId, type, weight, dose, medicationId, personId } = record;
  const details = [
    weight && weightText(weight),
    medicationId && view.get('medication', medicationId)?.name,
    dose,
  ];
  const editable = !isSitter(view) || personId === view.meId;
  return (
    <Row
      {...{ flush, subtitle }}
      icon={LOG_ICONS[type]}
      title={[t(`log.types.${type}`), ...details].filter(Boolean).join(' · ')}
      onPress={editable ? () => onEdit({ memberId, type, entry: record }) : undefined}
    >
      {body}
    </Row>
  );
}
