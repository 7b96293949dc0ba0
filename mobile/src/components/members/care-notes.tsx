import { careNotesFor, type SpeciesProfile } from '@household-care/core/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Link, Section, Text } from '@/components/ui';

export function CareNotes({ species: { id, baseWaterDays } }: { species: SpeciesProfile }) {
  const { t, i18n } = useTranslation('members');
  const notes = careNotesFor(id, i18n.language);
  if (notes.length === 0 && !baseWaterDays) return null;
  return (
    <Section title={t('profile.care')}>
      {notes.map(({ text, sourceUrl, publisher, furtherReading }) => (
        <View key={text} className="px-4 pt-4">
          <Text>{text}</Text>
          <Link
            href={sourceUrl}
            label={t(furtherReading ? 'profile.furtherReading' : 'profile.source', { publisher })}
          />
        </View>
      ))}
      {baseWaterDays ? <Text className="p-4">{t('profile.waterDays', { count: baseWaterDays })}</Text> : null}
    </Section>
  );
}
