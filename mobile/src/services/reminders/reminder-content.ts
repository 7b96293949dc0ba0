import { timeZoneOf, type Reminder, type ReminderResponse } from '@household-care/core/plan';
import { currentFormat, i18n } from '@/i18n';
import { replicaOf } from '@/stores/households';

export interface ReminderContent {
  id: string;
  at: string;
  kind: Reminder['kind'];
  title: string;
  body: string;
  /** What comes back with a tap. */
  payload: { householdId: string } & Partial<Omit<ReminderResponse, 'action'>>;
}

export function reminderContent(reminder: Reminder): ReminderContent {
  const t = i18n.getFixedT(null, 'routines', 'reminders');
  const format = currentFormat();
  const { id, at, kind, householdId } = reminder;
  const common = { id, at, kind, payload: { householdId } };
  if (reminder.kind === 'open-app') return { ...common, title: t('openAppTitle'), body: t('openAppBody') };
  if (reminder.kind === 'plants') {
    return {
      ...common,
      title: t('plants', { count: reminder.memberNames.length }),
      body: format.list(reminder.memberNames),
    };
  }
  const { task, memberName: member, title } = reminder;
  const view = replicaOf(householdId)?.snapshot.view;
  const time = format.timeAt(task.dueAt, view ? timeZoneOf(view) : 'UTC');
  return {
    ...common,
    payload: { householdId, task, at },
    title: t('heading', { member, title }),
    body:
      reminder.kind === 'medication'
        ? t('medicationBody', { dose: reminder.dose, time })
        : t('taskBody', { time }),
  };
}
