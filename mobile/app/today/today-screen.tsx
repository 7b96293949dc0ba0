import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TodayList } from '@/components/today/today-list';
import { useDay } from '@/components/today/use-day';
import { HubHeader, IconButton, Screen } from '@/components/ui';
import { useFormat } from '@/i18n';

function partOfDay(hour: number) {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function TodayScreen() {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const format = useFormat();
  const day = useDay();
  const date = format.longDay(day.date);
  const header = (
    <HubHeader
      title={t(`greeting.${partOfDay(new Date(day.minute).getHours())}`)}
      subtitle={day.isAway ? t('atHome', { date, time: format.timeAt(day.minute, day.homeZone) }) : date}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t('comingUp.title')}
          onPress={() => navigation.navigate('ComingUp')}
        />
      }
    />
  );
  return (
    <Screen header={header} scroll={false}>
      <TodayList day={day} />
    </Screen>
  );
}
