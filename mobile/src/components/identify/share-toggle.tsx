import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section, SwitchRow } from '@/components/ui';
import { useFeedbackConsent } from '@/hooks/use-feedback';
import type { Session } from '@/stores/sessions';

/** It shows the stored consent: only the consent screen turns it on, and turning it off withdraws it. */
export function ShareToggle({ session }: { session: Session }) {
  const { t } = useTranslation('identify');
  const navigation = useNavigation();
  const { consented, setConsent } = useFeedbackConsent(session);
  return (
    <Section>
      <SwitchRow
        title={t('share.toggle')}
        subtitle={t('share.toggleHelp')}
        value={consented}
        onChange={(on) => (on ? navigation.navigate('FeedbackConsent') : setConsent(false))}
      />
    </Section>
  );
}
