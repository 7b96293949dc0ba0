import type * as phone from './notifications';

// A browser cannot schedule a notification for when its page is closed.

export const readPermission: typeof phone.readPermission = async () => 'unavailable';
export const askPermission = readPermission;
export const setPendingReminders: typeof phone.setPendingReminders = async () => undefined;
export const onReminderTap: typeof phone.onReminderTap = () => () => undefined;
