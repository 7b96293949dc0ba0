import type { FeedEntry } from '@household-care/core/household';
import { householdOf, type HouseholdView } from '@household-care/core/model';
import { View } from 'react-native';
import { joinDetails } from '@/components/join-details';
import { PersonAvatar, Text } from '@/components/ui';
import { personName } from '@/hooks/use-person-name';
import { useFormat } from '@/i18n';
import { feedText } from './feed-text';

export function FeedRow({ view, entry, time }: { view: HouseholdView; entry: FeedEntry; time?: string }) {
  const format = useFormat();
  const name = personName(view, entry.personId);
  const { text, details } = feedText(view, entry);
  const detail = joinDetails(...details);
  return (
    <View accessible testID="feed-entry" className="flex-row gap-3 py-2.5">
      <PersonAvatar name={name} size={36} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {name}
          </Text>
          <Text variant="caption" color="inkHint">
            {time ?? format.timeAt(entry.at, householdOf(view).timeZone)}
          </Text>
        </View>
        <Text>{text}</Text>
        {detail ? (
          <Text variant="small" color="inkQuiet" numberOfLines={4}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
