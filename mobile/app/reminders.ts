import { useEffect } from 'react';
import { keepReminders } from '@/services/reminders/keep-reminders';
import { answerReminders } from '@/services/reminders/responses';

let markShown: () => void;

// The app is shown only after its stores have loaded, and an answer's result needs a screen to appear on.
answerReminders(new Promise<void>((resolve) => (markShown = resolve)));

export function useReminders() {
  useEffect(() => {
    markShown();
    return keepReminders();
  }, []);
}
