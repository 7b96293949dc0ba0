import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Banner, Row, Section, SwitchRow, toast } from '@/components/ui';
import { askPermission } from '@/services/reminders/notifications';
import { reconcileReminders } from '@/services/reminders/use-reminders';
import { useReminderSettings } from '@/stores/reminders';

export function NotificationsDeniedBanner() {
  const { t } = useTranslation(['routines', 'common']);
  const { enabled, asked, permission } = useReminderSettings();
  const blocked = permission === 'blocked';
  if (!enabled || !(blocked || (asked && permission === 'denied'))) return null;
  const allow = () =>
    void (blocked ? openSettings() : askPermission().then(reconcileReminders)).catch(toast.error);
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('reminders.bannerTitle')}
      message={t('reminders.bannerMessage')}
      action={{ label: t(blocked ? 'common:actions.openSettings' : 'reminders.allow'), onPress: allow }}
    />
  );
}

export function ReminderSettings() {
  const { t } = useTranslation('routines');
  const { enabled, permission } = useReminderSettings();
  const row = { icon: 'notifications-outline', title: t('reminders.title') } as const;
  const state = !enabled ? 'off' : permission === 'blocked' ? 'blocked' : 'on';
  return (
    <>
      <Section>
        {permission === 'unavailable' ? (
          <Row {...row} subtitle={t('reminders.unavailable')} />
        ) : (
          <SwitchRow
            {...row}
            subtitle={t(`reminders.${state}`)}
            value={enabled}
            onChange={(value) => useReminderSettings.setState({ enabled: value })}
          />
        )}
      </Section>
      <NotificationsDeniedBanner />
    </>
  );
}
