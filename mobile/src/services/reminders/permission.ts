import { Linking } from 'react-native';
import { useReminderSettings } from '@/stores/reminders';
import { notifier } from './notifier';

export async function readPermission() {
  useReminderSettings.setState({ permission: await notifier.permission() });
}

/** In this order, because noting the permission also saves the settings. */
export async function loadReminderSettings() {
  await useReminderSettings.persist.rehydrate();
  await readPermission();
}

export async function askPermission() {
  // Android puts its question only once a channel exists.
  await notifier.prepare();
  useReminderSettings.setState({ permission: await notifier.askPermission(), asked: true });
}

/** The system's question if it may still be put, or else the system's settings. */
export const requestNotifications = () =>
  useReminderSettings.getState().permission === 'askable' ? askPermission() : Linking.openSettings();
