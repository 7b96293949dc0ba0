import { activityFeed } from '@household-care/core/household';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Section } from '@/components/ui';
import { useView } from '@/hooks/use-household';
import { useFormat } from '@/i18n';
import { useNow } from '@/stores/clock';
import { FeedRow } from './feed-row';

const LINES_SHOWN = 3;

export function RecentActivity() {
  const { t } = useTranslation('household');
  const navigation = useNavigation();
  const format = useFormat();
  const view = useView();
  const now = useNow();
  // A hidden tab stays mounted, and must not make each tap on Today sort the feed.
  const isFocused = useIsFocused();
  const entries = useMemo(
    () => (isFocused ? activityFeed(view).slice(0, LINES_SHOWN) : []),
    [view, isFocused],
  );
  return (
    <Section title={t('feed.title')}>
      {entries.map((entry) => (
        <View key={entry.id} className="px-4">
          <FeedRow view={view} entry={entry} time={format.ago(entry.at, now)} />
        </View>
      ))}
      <Row icon="time-outline" title={t('feed.seeAll')} onPress={() => navigation.navigate('Activity')} />
    </Section>
  );
}
