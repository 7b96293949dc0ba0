import { useTranslation } from 'react-i18next';
import { Button, DetailHeader, Row, Screen, Section } from '@/components/ui';
import { useFeedbackConsent } from '@/hooks/use-feedback';
import type { Session } from '@/stores/sessions';

export function ConsentForm({ session, onDone }: { session: Session; onDone: () => void }) {
  const { t } = useTranslation('identify');
  const { setConsent } = useFeedbackConsent(session);
  const choose = (agreed: boolean) => () => setConsent(agreed, { onSuccess: onDone });
  const footer = (
    <>
      <Button label={t('consent.agree')} onPress={choose(true)} />
      <Button variant="text" label={t('consent.decline')} onPress={choose(false)} />
    </>
  );
  return (
    <Screen header={<DetailHeader modal title={t('consent.title')} />} footer={footer}>
      <Section>
        <Row icon="image-outline" title={t('consent.what')} subtitle={t('consent.whatText')} />
        <Row icon="eye-outline" title={t('consent.who')} subtitle={t('consent.whoText')} />
        <Row icon="trash-outline" title={t('consent.undo')} subtitle={t('consent.undoText')} />
      </Section>
    </Screen>
  );
}
