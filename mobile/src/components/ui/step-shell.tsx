import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { IconButton } from './icon-button';
import { ProgressBar } from './progress-bar';
import { Screen, ScreenBody } from './screen';
import { Text } from './text';

interface StepShellProps {
  /** Counted from 1. */
  step: number;
  steps: number;
  title: string;
  helper?: string;
  /** Goes back one step, also from Android's back button. */
  onBack?: () => void;
  onClose?: () => void;
  footer?: ReactNode;
  /** Off when the step holds a list of its own. */
  scroll?: boolean;
  children?: ReactNode;
}

/** One question a page. */
export function StepShell({
  step,
  steps,
  title,
  helper,
  onBack,
  onClose,
  footer,
  scroll = true,
  children,
}: StepShellProps) {
  const { t } = useTranslation();

  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      return BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      }).remove;
    }, [onBack]),
  );

  const header = (
    <View className="flex-row items-center gap-3 p-2">
      <View className="h-11 w-11">
        {onBack && <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />}
      </View>
      <View className="flex-1">
        <ProgressBar value={step} max={steps} height={3} label={t('step', { step, steps })} />
      </View>
      <View className="h-11 w-11">
        {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
      </View>
    </View>
  );
  const question = (
    <View aria-live="polite" className="gap-2 py-2">
      <Text variant="display" level={1}>
        {title}
      </Text>
      {helper ? <Text color="inkQuiet">{helper}</Text> : null}
    </View>
  );

  return (
    <Screen header={header} footer={footer} scroll={false}>
      {scroll ? (
        <ScreenBody key={step}>
          {question}
          {children}
        </ScreenBody>
      ) : (
        <>
          <View className="px-5 py-2">{question}</View>
          {children}
        </>
      )}
    </Screen>
  );
}
