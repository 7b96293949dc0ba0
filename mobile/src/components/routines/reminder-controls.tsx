import { useTranslation } from 'react-i18next';
import { Banner, Row, Section, SwitchRow, toast } from '@/components/ui';
import { useFromView } from '@/hooks/use-household';
import { requestNotifications } from '@/services/reminders/permission';
import { isDenied, useReminderSettings } from '@/stores/reminders';

export function NotificationsDeniedBanner() {
  const { t } = useTranslation(['routines', 'common']);
  const settings = useReminderSettings();
  const hasRoutines = useFromView((view) => view.all('routine').length > 0);
  if (!settings.enabled || !isDenied(settings) || !hasRoutines) return null;
  const blocked = settings.permission === 'blocked';
  const allow = () => void requestNotifications().catch(toast.error);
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
  const settings = useReminderSettings();
  const { enabled, permission } = settings;
  const row = { icon: 'notifications-outline', title: t('reminders.title') } as const;
  const state = !enabled ? 'off' : isDenied(settings) ? 'blocked' : 'on';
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
