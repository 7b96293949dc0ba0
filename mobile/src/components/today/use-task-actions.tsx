import type { Command } from '@household-care/core/model';
import {
  completeTask,
  doseWarning,
  undoAttempts,
  type CompleteOptions,
  type DoseWarning,
  type TaskInstance,
} from '@household-care/core/plan';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconCircle, Sheet, Text, toast } from '@/components/ui';
import { useReplica } from '@/hooks/use-household';
import { usePersonName } from '@/hooks/use-person-name';
import { useRunOrToast } from '@/hooks/use-run';
import { haptics } from '@/services/haptics';
import type { Day } from './use-day';
import { doneVerb, useTaskText } from './use-task-text';

type Question = { task: TaskInstance } & (
  { warning: DoseWarning; options: CompleteOptions } | { warning?: undefined }
);

export interface TaskActions {
  /** Runs a command that records attempts, and offers to take them back. */
  answer(command: Command, confirmation: string): Promise<void>;
  complete(task: TaskInstance, options?: CompleteOptions): Promise<void>;
  undo(task: TaskInstance, options?: { confirmed: boolean }): Promise<void>;
}

/** `dialog` asks before a dose that is too soon or too early, and before a given dose is taken back. */
export function useTaskActions(day: Day, onSaved?: () => void) {
  const { t } = useTranslation('today');
  const replica = useReplica();
  const run = useRunOrToast();
  const [question, setQuestion] = useState<Question>();

  const actions = useMemo<TaskActions>(() => {
    async function answer(command: Command, confirmation: string) {
      const changes = await run(command);
      if (!changes) return;
      onSaved?.();
      if (changes.length === 0) return;
      haptics.tick();
      toast(confirmation, { onUndo: () => void run(undoAttempts(...changes.map(({ id }) => id))) });
    }
    return {
      answer,
      async complete(task, options = {}) {
        const { view } = replica;
        const now = new Date().toISOString();
        const warning = options.confirmed ? null : doseWarning(view, task, options.at ?? now, now);
        if (warning) return setQuestion({ task, warning, options });
        const names = { title: task.routine.title, member: view.get('member', task.routine.memberId)?.name };
        await answer(completeTask(task, options), t(`saved.${doneVerb(task)}`, names));
      },
      async undo(task, options) {
        if (!task.attempt) return;
        if (task.routine.medicationId && task.completedAt && !options?.confirmed)
          return setQuestion({ task });
        if (await run(undoAttempts(task.attempt.id))) onSaved?.();
      },
    };
  }, [replica, run, t, onSaved]);

  const dialog = question && (
    <DoseQuestion question={question} day={day} actions={actions} onClose={() => setQuestion(undefined)} />
  );
  return { actions, dialog };
}

interface DoseQuestionProps {
  question: Question;
  day: Day;
  actions: TaskActions;
  onClose: () => void;
}

function DoseQuestion({ question, day, actions, onClose }: DoseQuestionProps) {
  const { t } = useTranslation('today');
  const text = useTaskText(day);
  const personName = usePersonName();
  const { task, warning } = question;
  const { title } = task.routine;

  function confirm() {
    onClose();
    if (question.warning) void actions.complete(task, { ...question.options, confirmed: true });
    else void actions.undo(task, { confirmed: true });
  }

  function message() {
    if (!warning) return t('ask.undo.message', { outcome: text.outcome(task) });
    if (warning.kind === 'early') return t('ask.early.message', { title, when: text.when(task.dueAt) });
    return t('ask.too-soon.message', {
      title,
      when: text.when(warning.other.at),
      name: personName(warning.other.givenBy),
    });
  }

  const kind = warning?.kind ?? 'undo';
  return (
    <Sheet
      open
      onClose={onClose}
      title={t(`ask.${kind}.title`)}
      leading={<IconCircle name="warning" tone="danger" />}
      footer={
        <>
          {/* The safe answer is the one that a sleepy thumb finds. */}
          <Button label={t('ask.goBack')} onPress={onClose} />
          <Button compact variant="danger-text" label={t(`ask.${kind}.confirm`)} onPress={confirm} />
        </>
      }
    >
      <Text>{message()}</Text>
    </Sheet>
  );
}
