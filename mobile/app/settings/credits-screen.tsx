import { catalogCredits, catalogNotice } from '@household-care/core/catalog';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Banner, Card, DetailHeader, Link, Screen, SectionTitle, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  const { language } = useFormat();
  return (
    <Screen
      header={
        <DetailHeader
          title={t('credits.title')}
          subtitle={t('credits.version', { version: Constants.expoConfig?.version })}
        />
      }
    >
      <Banner message={catalogNotice(language)} />
      <Text color="inkQuiet">{t('credits.software')}</Text>
      <SectionTitle title={t('credits.publishers')} />
      <Card>
        {catalogCredits().map(({ name, url }) => (
          <Link key={name} href={url} label={name} />
        ))}
      </Card>
    </Screen>
  );
}
