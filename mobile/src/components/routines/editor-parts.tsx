import { useNavigation } from '@react-navigation/native';
import type { Command } from '@household-care/core/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, DetailHeader, EmptyState, Screen, type IconName } from '@/components/ui';
import { useRunOrToast } from '@/hooks/use-run';

/** Stands in for a screen whose record a link names but the household does not have. */
export function GoneScreen() {
  const { t } = useTranslation(['routines', 'common']);
  const navigation = useNavigation();
  return (
    <Screen header={<DetailHeader />}>
      <EmptyState
        level={1}
        icon="help"
        title={t('editor.goneTitle')}
        message={t('editor.goneMessage')}
        action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

interface ConfirmedCommandProps {
  label: string;
  icon: IconName;
  title: string;
  message: string;
  command: Command;
  onDone: () => void;
}

/** A destructive button that asks first. */
export function ConfirmedCommand({ label, icon, title, message, command, onDone }: ConfirmedCommandProps) {
  const run = useRunOrToast();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    setAsking(false);
    if (await run(command)) onDone();
  }

  return (
    <>
      <Button variant="danger-text" icon={icon} label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        open={asking}
        confirmLabel={label}
        onConfirm={() => void confirm()}
        onCancel={() => setAsking(false)}
        {...{ icon, title, message }}
      />
    </>
  );
}
