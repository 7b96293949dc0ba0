import { hotlinesFor } from '@household-care/core/catalog';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeDate } from '@/hooks/use-home-date';
import { HotlineCard } from '@/components/safety/hotline-card';
import { ResponseSteps } from '@/components/safety/response-steps';
import { VetSection } from '@/components/safety/vet-section';
import { Banner, DetailHeader, PickerField, Screen } from '@/components/ui';
import { useHousehold } from '@/hooks/use-household';
import { useFormat } from '@/i18n';
import { countryOptions } from '@/i18n/countries';
import { deviceCountry } from '@/services/device';

export function SafetyScreen() {
  const { t } = useTranslation('safety');
  const { language } = useFormat();
  const household = useHousehold();
  const [picked, setPicked] = useState<string | null>(null);
  // The home's country comes first, since a sitter's phone may be set to another.
  const country = picked ?? household.country ?? deviceCountry();
  const countries = useMemo(() => countryOptions(language), [language]);
  const hotlines = hotlinesFor(country, useHomeDate(), language);

  return (
    <Screen header={<DetailHeader title={t('title')} subtitle={t('subtitle')} />}>
      <Banner tone="danger" title={t('notice.title')} message={t('notice.message')} />
      <PickerField label={t('country')} options={countries} value={country} onChange={setPicked} />
      {hotlines.map((hotline) => (
        <HotlineCard key={hotline.dial} hotline={hotline} />
      ))}
      {hotlines.length === 0 && (
        <Banner icon="help-circle-outline" title={t('noNumber.title')} message={t('noNumber.message')} />
      )}
      <VetSection />
      <ResponseSteps />
    </Screen>
  );
}
