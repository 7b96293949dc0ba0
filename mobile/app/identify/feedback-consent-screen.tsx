import { useTranslation } from 'react-i18next';
import { ConsentForm } from '@/components/identify/consent-form';
import { SignInFirst } from '@/components/identify/sign-in-first';
import { useSession } from '@/hooks/use-household';
import type { ScreenProps } from '../navigation/route-types';

export function FeedbackConsentScreen({ navigation }: ScreenProps<'FeedbackConsent'>) {
  const { t } = useTranslation('identify');
  const session = useSession();
  if (!session) return <SignInFirst title={t('consent.title')} message={t('needsAccount')} />;
  return <ConsentForm session={session} onDone={() => navigation.goBack()} />;
}
