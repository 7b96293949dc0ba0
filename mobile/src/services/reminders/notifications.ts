import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n';
import type { ReminderContent } from './reminder-content';

export type NotificationPermission = 'granted' | 'unasked' | 'denied' | 'blocked' | 'unavailable';
export type ReminderTap = ReminderContent['payload'] & { action: string };

const CHANNELS = ['medication', 'task', 'plants'] as const;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. Running this again renames them. */
async function describeChannelsAndButtons() {
  const t = i18n.getFixedT(null, 'routines', 'reminders');
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const id of CHANNELS) {
    await Notifications.setNotificationChannelAsync(id, {
      name: t(`channels.${id}`),
      importance: id === 'plants' ? DEFAULT : HIGH,
    });
  }
  // A button that left the app closed would run no code, and the tap would be lost.
  const button = (identifier: 'done' | 'snooze') => ({
    identifier,
    buttonTitle: t(identifier),
    options: { opensAppToForeground: true },
  });
  await Notifications.setNotificationCategoryAsync('task', [button('done'), button('snooze')]);
  await Notifications.setNotificationCategoryAsync('medication', [button('snooze')]);
}

function permissionOf({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
}

export const readPermission = async () => permissionOf(await Notifications.getPermissionsAsync());

export async function askPermission() {
  await describeChannelsAndButtons();
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** Makes the pending notifications these, and leaves alone the ones that are already right. */
export async function setPendingReminders(wanted: ReminderContent[]) {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const wantedById = new Map(wanted.map((reminder) => [reminder.id, reminder]));
  for (const { identifier, content } of pending) {
    const reminder = wantedById.get(identifier);
    if (reminder?.title === content.title && reminder.body === content.body) wantedById.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (wantedById.size > 0) await describeChannelsAndButtons();
  for (const { id, at, kind, title, body, payload } of wantedById.values()) {
    const hasButtons = kind === 'task' || kind === 'medication';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: payload, ...(hasButtons && { categoryIdentifier: kind }) },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: kind === 'open-app' ? 'task' : kind,
      },
    });
  }
}

/** Includes the tap that started the app, which may then be delivered twice. */
export function onReminderTap(listener: (tap: ReminderTap) => void) {
  const deliver = ({ actionIdentifier, notification: { request } }: Notifications.NotificationResponse) => {
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after one of its buttons is pressed.
    void Notifications.dismissNotificationAsync(request.identifier);
    listener({ ...(request.content.data as ReminderContent['payload']), action: actionIdentifier });
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) deliver(launchedBy);
  return () => subscription.remove();
}
