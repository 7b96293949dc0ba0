import { planReminders, respondToReminder } from '@household-care/core/plan';
import { debounce, Mutex } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from '@/components/ui';
import { isOpen } from '@/hooks/use-household-open';
import { i18n } from '@/i18n';
import { openHousehold } from '@/services/navigation';
import { replicaOf, useHouseholds } from '@/stores/households';
import { useReminderSettings } from '@/stores/reminders';
import {
  askPermission,
  onReminderTap,
  readPermission,
  setPendingReminders,
  type ReminderTap,
} from './notifications';
import { reminderContent } from './reminder-content';

const SETTLE_MS = 400;
const reconciling = new Mutex();

async function reconcile() {
  const now = new Date().toISOString();
  const views = useHouseholds
    .getState()
    .replicas.flatMap((replica) => (isOpen(replica, now) ? replica.view : []));
  const { enabled, asked } = useReminderSettings.getState();
  let permission = await readPermission();
  const mayAsk = enabled && !asked && (permission === 'unasked' || permission === 'denied');
  if (mayAsk && views.some((view) => view.all('routine').length > 0)) {
    permission = await askPermission();
    useReminderSettings.setState({ asked: true });
  }
  useReminderSettings.setState({ permission });
  await setPendingReminders(
    enabled && permission === 'granted' ? planReminders(views, now).map(reminderContent) : [],
  );
}

export async function reconcileReminders() {
  await reconciling.acquire();
  await reconcile()
    .catch(() => toast.error('remindersFailed'))
    .finally(() => reconciling.release());
}

async function answerTap({ householdId, task, at, action }: ReminderTap) {
  const replica = replicaOf(householdId);
  if (replica) await openHousehold(householdId);
  if (!task || !at || (action !== 'done' && action !== 'snooze')) return;
  if (!replica?.snapshot.view) return toast.error('reminderHouseholdClosed');
  const changes = await replica.run(respondToReminder({ task, at, action }));
  if (changes.length > 0) toast(i18n.t(`routines:reminders.${action === 'done' ? 'markedDone' : 'snoozed'}`));
}

/** Mounted once the stores have loaded, so a tap that started the app finds its household open. */
export function useReminders() {
  const replicas = useHouseholds((households) => households.replicas);
  const enabled = useReminderSettings((settings) => settings.enabled);

  useEffect(() => onReminderTap((tap) => void answerTap(tap).catch(toast.error)), []);

  useEffect(() => {
    const soon = debounce(() => void reconcileReminders(), SETTLE_MS);
    const stopReplicas = replicas.map((replica) => {
      let seen = replica.snapshot.view;
      return replica.subscribe(() => {
        if (replica.snapshot.view !== seen) soon();
        seen = replica.snapshot.view;
      });
    });
    // Timers stop in the background, and a dose just given must not keep its reminder.
    const appState = AppState.addEventListener('change', (state) =>
      state === 'active' ? soon() : soon.flush(),
    );
    i18n.on('languageChanged', soon);
    soon();
    return () => {
      stopReplicas.forEach((stop) => stop());
      appState.remove();
      i18n.off('languageChanged', soon);
      soon.cancel();
    };
  }, [replicas, enabled]);
}
