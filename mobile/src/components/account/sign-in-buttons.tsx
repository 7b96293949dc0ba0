import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

/** Both lead to the server's own page, so the app never sees a password. */
export function SignInButtons({ busy, onPress }: { busy: boolean; onPress: (newAccount: boolean) => void }) {
  const { t } = useTranslation('account');
  return (
    <>
      <Button label={t('signIn.title')} busy={busy} onPress={() => onPress(false)} />
      <Button
        variant="outline"
        label={t('signIn.createAccount')}
        disabled={busy}
        onPress={() => onPress(true)}
      />
    </>
  );
}
