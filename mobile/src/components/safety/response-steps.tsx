import { responseSteps, responseStepsSource } from '@household-care/core/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Link, SectionTitle, Text } from '@/components/ui';

export function ResponseSteps() {
  const { t, i18n } = useTranslation('safety');
  return (
    <View className="gap-2.5">
      <SectionTitle title={t('steps')} />
      <Card className="pb-1">
        {responseSteps(i18n.language).map((step, index) => (
          <View key={step} accessible className="flex-row items-start gap-3">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-well">
              <Text variant="label">{index + 1}</Text>
            </View>
            <Text className="flex-1 pt-0.5">{step}</Text>
          </View>
        ))}
        <Link
          href={responseStepsSource.url}
          label={t('furtherReading', { publisher: responseStepsSource.publisher })}
        />
      </Card>
    </View>
  );
}
