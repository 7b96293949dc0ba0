import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { NotificationPermission } from '@/services/reminders/notifications';

interface ReminderSettings {
  enabled: boolean;
  /** Whether the app has asked by itself, which it does once. Android reports "denied" before any question. */
  asked: boolean;
  permission: NotificationPermission | undefined;
}

export const useReminderSettings = create<ReminderSettings>()(
  persist((): ReminderSettings => ({ enabled: true, asked: false, permission: undefined }), {
    name: 'reminders',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ enabled, asked }) => ({ enabled, asked }),
  }),
);
