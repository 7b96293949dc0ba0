import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailHeader, EmptyState, Screen } from '@/components/ui';
import { useReplica } from '@/hooks/use-household';

interface SignInFirstProps {
  title: string;
  message?: string;
  /** The way on without an account. */
  children?: ReactNode;
}

export function SignInFirst({ title, message, children }: SignInFirstProps) {
  const { t } = useTranslation('identify');
  const navigation = useNavigation();
  const { householdId } = useReplica();
  const footer = (
    <>
      {children}
      <Button
        variant="outline"
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn', { householdId })}
      />
    </>
  );
  return (
    <Screen header={<DetailHeader />} footer={footer}>
      <EmptyState level={1} icon="cloud-offline-outline" title={title} message={message} />
    </Screen>
  );
}
