import { sourceLink, type HotlineEntry } from '@household-care/core/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Link, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { dial } from './dial';

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-start gap-2">
      <Icon name={icon} size={16} color="inkQuiet" />
      <Text variant="small" color="inkQuiet" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function HotlineCard({ hotline }: { hotline: HotlineEntry }) {
  const { t } = useTranslation('safety');
  const format = useFormat();
  return (
    <Card className="pb-1">
      <View>
        <Text variant="heading" level={2}>
          {hotline.name}
        </Text>
        <Text variant="title" selectable>
          {hotline.phone}
        </Text>
      </View>
      <Button
        variant="danger"
        icon="call"
        label={t('callHotline')}
        aria-label={`${t('callHotline')}: ${hotline.name}`}
        onPress={() => dial(hotline.dial)}
      />
      <View className="gap-1.5">
        <Detail icon="time-outline" text={hotline.hours} />
        <Detail icon="card-outline" text={hotline.fee} />
        {hotline.note ? <Detail icon="information-circle-outline" text={hotline.note} /> : null}
        <Link
          href={hotline.url}
          label={t('verified', {
            date: format.date(hotline.verifiedAt),
            publisher: sourceLink(hotline.url).publisher,
          })}
        />
      </View>
    </Card>
  );
}
