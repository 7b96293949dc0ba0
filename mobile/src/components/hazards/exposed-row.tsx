import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, Section } from '@/components/ui';

export function ExposedRow() {
  const { t } = useTranslation('hazards');
  const navigation = useNavigation();
  return (
    <Section tone="danger">
      <Row
        icon="call"
        tone="severe"
        title={t('exposed.title')}
        subtitle={t('exposed.subtitle')}
        onPress={() => navigation.navigate('Safety')}
      />
    </Section>
  );
}
