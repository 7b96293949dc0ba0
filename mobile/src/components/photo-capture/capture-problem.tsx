import { CareError } from '@household-care/core/model';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/ui';
import { errorText } from '@/i18n';

const DENIALS = ['cameraDenied', 'galleryDenied'];

export function CaptureProblem({ error, onDismiss }: { error: unknown; onDismiss: () => void }) {
  const { t } = useTranslation(['identify', 'common']);
  const banner = { alert: true, tone: 'moderate', onDismiss } as const;

  if (!(error instanceof CareError && DENIALS.includes(error.code))) {
    return <Banner {...banner} message={errorText(error)} />;
  }
  // A page cannot link to the browser's settings.
  if (Platform.OS === 'web') {
    return <Banner {...banner} message={`${errorText(error)} ${t('capture.allowInBrowser')}`} />;
  }
  const action = { label: t('common:actions.openSettings'), onPress: () => void openSettings() };
  return <Banner {...banner} message={errorText(error)} action={action} />;
}
